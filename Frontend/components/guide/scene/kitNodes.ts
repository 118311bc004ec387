import { toDegrees } from '../../../services/alignment';
import { UNIT_CENTRE_RADIUS, UNIT_OFFSET_X } from '../../../services/guide/layout';
import {
  BEAM_LENGTH,
  BEAM_OFFSETS_Y,
  CHAIN_ANCHOR_Y,
  createBracket,
  createChain,
  createLaserFan,
  createMovableUnit,
  createStationaryUnit,
  createThumbNut,
  TENSION_NUT_POSITION,
  UNIT_FACE_X,
} from '../model/kit';
import { computeArrivalPose, getClockRotation, type SceneNode } from './sceneNode';

type UnitSide = 'stationary' | 'movable';

const BRACKET_APPROACH = [0, 130, 0] as const;
const UNIT_APPROACH = [0, 150, 0] as const;
const SLACK_CHAIN_STRETCH = 0.3;

const AIMING_WHEEL_NODE: SceneNode = {
  name: 'aimingWheel',
  model: createThumbNut,
  material: 'fading',
  getPose: ({ movableUnit, movableBeamErrorMm }) => ({
    ...computeArrivalPose(movableUnit, UNIT_APPROACH),
    position: [4, 59, 0],
    rotationDeg: [0, 20 * movableBeamErrorMm, 0],
  }),
};

function createUnitNode(side: UnitSide): SceneNode {
  const isMovable = side === 'movable';
  const beamNode: SceneNode = {
    name: `${side}Beam`,
    model: createLaserFan,
    material: 'glow',
    getPose: ({ lasers, movableBeamErrorMm }) => {
      const slope = isMovable ? movableBeamErrorMm / BEAM_LENGTH : 0;
      return {
        position: [UNIT_FACE_X, BEAM_OFFSETS_Y[side], 0],
        rotationDeg: [0, 0, toDegrees(Math.atan(slope))],
        scale: [Math.hypot(1, slope), 1, 1],
        opacity: lasers,
      };
    },
  };
  return {
    name: `${side}UnitSeat`,
    getPose: (values) => ({
      position: [0, UNIT_CENTRE_RADIUS + values[`${side}RaiseMm`], 0],
      rotationDeg: [0, isMovable ? 180 : 0, 0],
    }),
    children: [
      {
        name: `${side}Unit`,
        model: isMovable ? createMovableUnit : createStationaryUnit,
        material: 'fading',
        getPose: (values) => computeArrivalPose(values[`${side}Unit`], UNIT_APPROACH),
        children: isMovable ? [beamNode, AIMING_WHEEL_NODE] : [beamNode],
      },
    ],
  };
}

/** The bracket, chain and measuring unit on one shaft, in that shaft's rotating frame. */
export function createKitNode(side: UnitSide): SceneNode {
  const chainNode: SceneNode = {
    name: `${side}Chain`,
    model: createChain,
    getPose: (values) => ({
      position: [0, CHAIN_ANCHOR_Y, 0],
      scale: [1, 1 + SLACK_CHAIN_STRETCH * (1 - values[`${side}ChainTension`]), 1],
      drawFraction: values.chains,
    }),
  };
  const tensionNutNode: SceneNode = {
    name: `${side}TensionNut`,
    model: createThumbNut,
    material: 'fading',
    getPose: (values) => ({
      ...computeArrivalPose(values.brackets, BRACKET_APPROACH),
      position: TENSION_NUT_POSITION,
      rotationDeg: [0, -400 * values[`${side}ChainTension`], 0],
    }),
  };
  return {
    name: `${side}Kit`,
    getPose: ({ movableAngleErrorDeg }) =>
      side === 'movable'
        ? { position: [UNIT_OFFSET_X, 0, 0], rotationDeg: getClockRotation(movableAngleErrorDeg) }
        : { position: [-UNIT_OFFSET_X, 0, 0] },
    children: [
      {
        name: `${side}Bracket`,
        model: createBracket,
        material: 'fading',
        getPose: ({ brackets }) => computeArrivalPose(brackets, BRACKET_APPROACH),
        children: [chainNode, tensionNutNode, createUnitNode(side)],
      },
    ],
  };
}
