import { type Foot, type FootPair, getFootPair } from '../../../services/domain';
import {
  FOOT_BOLT_Z,
  FOOT_BOTTOM_Y,
  FOOT_EDGE_Z,
  FOOT_TOP_Y,
  FOOT_X,
  getFootPoint,
  getSideSign,
  PAD_TOP_Y,
  SIDE_SIGNS,
} from '../../../services/guide/layout';
import { createMoveArrow } from '../model/annotations';
import {
  createActiveShim,
  createFootBolt,
  createJackScrew,
  createLiftingScrew,
  createShimStack,
  JACK_SCREW_Y,
} from '../model/baseplate';
import { createTorqueWrench } from '../model/tools';
import { computeArrivalPose, getClockRotation, type SceneNode } from './sceneNode';

/** Threads are right-handed: a screw turns anticlockwise, seen from its head, as it backs out. */
const SCREW_DEG_PER_MM = 10;
const SHIM_APPROACH = [150, 0, 0] as const;

/** The shims, bolt, jack screws and wrench at one foot of the motor. */
export function createFootNodes(foot: Foot): SceneNode[] {
  const pair = getFootPair(foot);
  const outwardDeg = getSideSign(foot) > 0 ? 0 : 180;
  // Shims enter along the shaft, from the nearer end of the motor, because the jack screws block the sides.
  const shimRotationDeg = [0, pair === 'front' ? 180 : 0, 0] as const;
  return [
    {
      name: `${foot}ShimStack`,
      model: createShimStack,
      getPose: (values) => ({
        position: getFootPoint(foot, PAD_TOP_Y, FOOT_BOLT_Z),
        rotationDeg: shimRotationDeg,
        scale: [1, values[`${pair}StackMm`], 1],
      }),
    },
    {
      name: `${foot}ShimSeat`,
      getPose: (values) => ({
        position: getFootPoint(foot, PAD_TOP_Y + values[`${pair}StackMm`], FOOT_BOLT_Z),
        rotationDeg: shimRotationDeg,
        scale: [1, values[`${pair}ShimMm`], 1],
      }),
      children: [
        {
          name: `${foot}Shim`,
          model: createActiveShim,
          material: 'fading',
          getPose: (values) => computeArrivalPose(values[`${pair}Shim`], SHIM_APPROACH),
        },
      ],
    },
    {
      name: `${foot}Bolt`,
      model: createFootBolt,
      getPose: (values) => ({
        position: getFootPoint(foot, FOOT_TOP_Y + values[`${foot}BoltMm`], FOOT_BOLT_Z),
        rotationDeg: [0, outwardDeg - 30 + SCREW_DEG_PER_MM * values[`${foot}BoltMm`], 0],
      }),
      children: [
        {
          name: `${foot}Wrench`,
          model: createTorqueWrench,
          material: 'fading',
          getPose: (values) => ({ opacity: values[`${foot}Wrench`] }),
        },
      ],
    },
    {
      name: `${foot}JackScrew`,
      model: createJackScrew,
      getPose: (values) => ({
        position: getFootPoint(foot, JACK_SCREW_Y, FOOT_EDGE_Z + values[`${foot}JackMm`]),
        rotationDeg: [0, outwardDeg, 2 * SCREW_DEG_PER_MM * values[`${foot}JackMm`]],
      }),
    },
    {
      name: `${foot}LiftingScrew`,
      model: createLiftingScrew,
      getPose: (values) => {
        const soleY = FOOT_BOTTOM_Y + values[`${pair}VMm`];
        const protrusionMm = (soleY - PAD_TOP_Y) * values.liftingScrews;
        const [x, y, z] = getFootPoint(foot, soleY - protrusionMm, FOOT_EDGE_Z - 12);
        return {
          position: [x + (pair === 'front' ? 33 : -33), y, z + SIDE_SIGNS.right * values[`${pair}HMm`]],
          rotationDeg: [0, -2 * SCREW_DEG_PER_MM * protrusionMm, 0],
        };
      },
    },
  ];
}

export function createMoveArrowNodes(pair: FootPair): SceneNode[] {
  return [
    {
      name: `${pair}VerticalArrow`,
      model: createMoveArrow,
      getPose: (values) => ({
        position: [FOOT_X[pair], -55, FOOT_EDGE_Z],
        rotationDeg: getClockRotation(values[`${pair}VerticalArrow`] > 0 ? 0 : 180),
        opacity: Math.abs(values[`${pair}VerticalArrow`]),
      }),
    },
    {
      name: `${pair}HorizontalArrow`,
      model: createMoveArrow,
      getPose: (values) => {
        const arrowSign = Math.sign(values[`${pair}HorizontalArrow`]);
        const size = 2 * Math.abs(values[`${pair}HorizontalArrow`]);
        // The arrow stands behind the jack screw that pushes.
        return {
          position: [FOOT_X[pair], JACK_SCREW_Y, -arrowSign * SIDE_SIGNS.right * (FOOT_EDGE_Z + 220)],
          rotationDeg: getClockRotation(90 * arrowSign),
          scale: [size, size, size],
          opacity: Math.abs(arrowSign),
        };
      },
    },
  ];
}
