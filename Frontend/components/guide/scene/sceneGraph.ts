import { ANGULARITY_BASE_MM, computeShaftLine, toDegrees } from '../../../services/alignment';
import { DISTANCE_KEYS, FEET, FOOT_PAIRS } from '../../../services/domain';
import {
  DIMENSIONS,
  FOOT_X,
  getClockPoint,
  ISOLATOR_POSITION,
  READING_ANGLES_DEG,
  SIDE_SIGNS,
  SWEEP_ARC_RADIUS,
} from '../../../services/guide/layout';
import type { SceneValues } from '../../../services/guide/sceneValues';
import { clampNumber } from '../../../services/utils/numbers';
import {
  createArcSectors,
  createDimensionLine,
  createReadingMarker,
  createSweepArc,
  createSweepArrowhead,
} from '../model/annotations';
import { createBaseplate, createShadows } from '../model/baseplate';
import { createGuard, createMotorShaft, createPumpShaft, HUB_CENTRE_X } from '../model/coupling';
import { createCable, createIsolator, createIsolatorHandle, createLock } from '../model/isolator';
import { createMotor } from '../model/motor';
import { createPump } from '../model/pump';
import { createStrapWrench } from '../model/tools';
import { createFootNodes, createMoveArrowNodes } from './footNodes';
import { createKitNode } from './kitNodes';
import { computeArrivalPose, getClockRotation, type Pose, type SceneNode } from './sceneNode';

const [SWEEP_START_DEG, , SWEEP_END_DEG] = READING_ANGLES_DEG;
/** Keeps the wrench's handle out of the beams. */
const STRAP_WRENCH_LEAD_DEG = 95;

function computeMotorPose(values: SceneValues): Pose {
  const line = computeShaftLine(
    { axialMm: FOOT_X.front, verticalMm: values.frontVMm, horizontalMm: values.frontHMm },
    { axialMm: FOOT_X.rear, verticalMm: values.rearVMm, horizontalMm: values.rearHMm },
  );
  const toSlopeDeg = (angularity: number): number => toDegrees(Math.asin(angularity / ANGULARITY_BASE_MM));
  return {
    position: [0, line.vOffsetMm, SIDE_SIGNS.right * line.hOffsetMm],
    rotationDeg: [0, toSlopeDeg(line.hAngle), toSlopeDeg(line.vAngle)],
  };
}

function computeShaftPose({ shaftAngleDeg }: SceneValues): Pose {
  return { rotationDeg: getClockRotation(shaftAngleDeg) };
}

const ISOLATOR_NODE: SceneNode = {
  name: 'isolator',
  model: createIsolator,
  getPose: () => ({ position: ISOLATOR_POSITION }),
  children: [
    {
      name: 'isolatorHandle',
      model: createIsolatorHandle,
      getPose: ({ isolatorOff }) => ({ rotationDeg: [0, 0, 90 * isolatorOff] }),
    },
    {
      name: 'lock',
      model: createLock,
      material: 'fading',
      getPose: ({ lock }) => computeArrivalPose(lock, [40, 0, 170]),
    },
  ],
};

const STRAP_WRENCH_NODE: SceneNode = {
  name: 'strapWrench',
  model: createStrapWrench,
  material: 'fading',
  getPose: ({ strapWrench }) => ({
    position: [-HUB_CENTRE_X - 8, 0, 0],
    rotationDeg: getClockRotation(STRAP_WRENCH_LEAD_DEG),
    opacity: strapWrench,
  }),
};

const SWEEP_NODES: SceneNode[] = [
  {
    name: 'sweepArc',
    model: createSweepArc,
    getPose: ({ sweepArc, shaftAngleDeg }) => ({
      opacity: sweepArc,
      drawFraction: (shaftAngleDeg - SWEEP_START_DEG) / (SWEEP_END_DEG - SWEEP_START_DEG),
    }),
  },
  {
    name: 'sweepArrowhead',
    model: createSweepArrowhead,
    material: 'fading',
    getPose: (values) => ({ ...computeShaftPose(values), opacity: values.sweepArc }),
  },
  {
    name: 'arcSectors',
    model: createArcSectors,
    material: 'glow',
    getPose: ({ arcSectors }) => ({ drawFraction: arcSectors }),
  },
  ...READING_ANGLES_DEG.map((angleDeg, index): SceneNode => ({
    name: `readingMarker${index + 1}`,
    model: createReadingMarker,
    material: 'fading',
    getPose: ({ readingCount }) => ({
      position: getClockPoint(0, SWEEP_ARC_RADIUS, angleDeg),
      opacity: clampNumber(readingCount - index, 0, 1),
    }),
  })),
];

const DIMENSION_NODES = DISTANCE_KEYS.laser.map((key): SceneNode => ({
  name: `${key}Dimension`,
  model: () => createDimensionLine(DIMENSIONS[key]),
  getPose: (values) => ({ drawFraction: values[`${key}Dimension`] }),
}));

/** The one scene behind every guide step and video. Each visible node with a model costs one draw call. */
export const SCENE_GRAPH: SceneNode = {
  name: 'pumpSet',
  children: [
    { name: 'baseplate', model: createBaseplate },
    { name: 'shadows', model: createShadows, material: 'shadow' },
    { name: 'pump', model: createPump },
    {
      name: 'pumpShaft',
      model: createPumpShaft,
      getPose: computeShaftPose,
      children: [createKitNode('stationary'), STRAP_WRENCH_NODE],
    },
    {
      name: 'motor',
      model: createMotor,
      getPose: computeMotorPose,
      children: [
        {
          name: 'motorShaft',
          model: createMotorShaft,
          getPose: computeShaftPose,
          children: [createKitNode('movable')],
        },
      ],
    },
    {
      name: 'guard',
      model: createGuard,
      material: 'fading',
      getPose: ({ guard }) => computeArrivalPose(guard, [0, 460, 0]),
    },
    ISOLATOR_NODE,
    {
      name: 'cable',
      model: createCable,
      getPose: ({ frontVMm, rearVMm }) => ({ position: [0, (frontVMm + rearVMm) / 2, 0] }),
    },
    ...FEET.flatMap(createFootNodes),
    ...FOOT_PAIRS.flatMap(createMoveArrowNodes),
    ...SWEEP_NODES,
    ...DIMENSION_NODES,
  ],
};
