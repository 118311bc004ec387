import { toRadians } from '../alignment';
import { type Distances, type Foot, type FootPair, getFootPair } from '../domain';
import type { Vector } from '../utils/vector';

/**
 * Right-handed scene coordinates in mm, from the coupling centre: x toward the motor, y up, and z to the
 * left as seen from behind the motor. A camera on +z therefore has the pump on its left.
 */
export type Point = Vector;

/** Sign of z on each side of the machine, as seen from behind the motor. */
export const SIDE_SIGNS = { left: 1, right: -1 } as const;

export const SHAFT_RADIUS = 28;
/** Axial distance from the coupling centre to the rods of either unit. */
export const UNIT_OFFSET_X = 135;
export const UNIT_CENTRE_RADIUS = 165;
export const ROD_TIP_RADIUS = 255;
export const ROD_OFFSET_Z = 30;
export const SWEEP_ARC_RADIUS = 290;
export const READING_ANGLES_DEG = [-90, 0, 90] as const;

export const FOOT_X: Record<FootPair, number> = { front: 335, rear: 655 };
export const FOOT_BOLT_Z = 182;
export const FOOT_EDGE_Z = 240;
export const FOOT_TOP_Y = -174;
export const FOOT_BOTTOM_Y = -200;
/** Height of the shims under an aligned foot. Shims and moves are exaggerated so that they can be seen. */
export const SHIM_STACK_HEIGHT = 12;
export const PAD_TOP_Y = FOOT_BOTTOM_Y - SHIM_STACK_HEIGHT;
export const BASEPLATE_TOP_Y = -255;
export const FLOOR_Y = -400;
/** Centre of the isolator's handle, on its front face. */
export const ISOLATOR_POSITION: Point = [1170, 110, -400];

export function getSideSign(foot: Foot): number {
  return foot.endsWith('Left') ? SIDE_SIGNS.left : SIDE_SIGNS.right;
}

export function getFootPoint(foot: Foot, y: number, lateralDistance: number): Point {
  return [FOOT_X[getFootPair(foot)], y, getSideSign(foot) * lateralDistance];
}

/** `angleDeg` is 0 at 12 o'clock and runs clockwise as seen from behind the motor. */
export function getClockPoint(x: number, radius: number, angleDeg: number): Point {
  const angleRad = toRadians(angleDeg);
  return [x, radius * Math.cos(angleRad), SIDE_SIGNS.right * radius * Math.sin(angleRad)];
}

/** A dimension line parallel to the shafts at `y` and `z`, with extension lines to the features `from` and `to`. */
export interface Dimension {
  from: Point;
  to: Point;
  y: number;
  z: number;
}

const FRONT_BOLT = getFootPoint('frontLeft', FOOT_TOP_Y, FOOT_BOLT_Z);
const REAR_BOLT = getFootPoint('rearLeft', FOOT_TOP_Y, FOOT_BOLT_Z);
const MOVABLE_ROD_TIP: Point = [UNIT_OFFSET_X, ROD_TIP_RADIUS, ROD_OFFSET_Z];

export const DIMENSIONS: Record<keyof Distances, Dimension> = {
  sToM: { from: [-UNIT_OFFSET_X, ROD_TIP_RADIUS, ROD_OFFSET_Z], to: MOVABLE_ROD_TIP, y: 290, z: ROD_OFFSET_Z },
  couplingToM: { from: [0, 50, ROD_OFFSET_Z], to: MOVABLE_ROD_TIP, y: 290, z: ROD_OFFSET_Z },
  mToFrontFeet: { from: [UNIT_OFFSET_X, 90, ROD_OFFSET_Z], to: FRONT_BOLT, y: 90, z: FOOT_BOLT_Z },
  frontToRearFeet: { from: FRONT_BOLT, to: REAR_BOLT, y: -95, z: FOOT_BOLT_Z },
};
