import type { BeamFit, BeamReading, CouplingValues, Distances, Plane } from '../../domain';
import { computeAngleDifference, normalizeAngle, toRadians } from '../angles';
import { addLines, getPlaneLine, type PlaneLine, ZERO_LINE } from '../corrections';
import { computeTwoPlaneValues } from '../geometry';

/** The movable shaft at the coupling, projected on the clock direction `angleDeg`: `vertical·cos θ + horizontal·sin θ`. */
export interface ShaftProjection {
  angleDeg: number;
  line: PlaneLine;
}

export type LiveFault = 'stale' | 'turning' | 'outOfRange' | 'backlash' | 'invalid';

export type LiveReading =
  | ({ state: 'ready' } & ShaftProjection)
  /** `angleDeg` lets the screen guide a turning shaft to its clock position. */
  | { state: 'unavailable'; reason: LiveFault; angleDeg?: number };

/** An instrument that follows the shaft during a correction. */
export interface LiveSource {
  getReading: () => LiveReading;
  /** Calls `listener` whenever the reading may have changed, which includes its going stale. */
  subscribe: (listener: () => void) => () => void;
}

/** Largest distance from a plane's clock positions at which its values are live. */
const MAX_LIVE_ANGLE_DEG = 2;
export const MAX_ESTIMATE_ANGLE_DEG = 45;

/** The nearer of a plane's two clock positions, and the clockwise rotation to it in whole degrees. */
export function findClockPosition(angleDeg: number, plane: Plane): { positionDeg: number; rotationDeg: number } {
  const firstDeg = plane === 'vertical' ? 0 : 90;
  const isNearFirst = Math.round(Math.abs(computeAngleDifference(angleDeg, firstDeg))) <= 90;
  const positionDeg = normalizeAngle(firstDeg + (isNearFirst ? 0 : 180));
  return { positionDeg, rotationDeg: Math.round(computeAngleDifference(angleDeg, positionDeg)) };
}

/** Whether `angleDeg` is within `maxAngleDeg` of a clock position of `plane`, at a resolution of 0.1°. */
export function isNearClockPosition(angleDeg: number, plane: Plane, maxAngleDeg = MAX_LIVE_ANGLE_DEG): boolean {
  const { positionDeg } = findClockPosition(angleDeg, plane);
  return Math.round(10 * Math.abs(computeAngleDifference(angleDeg, positionDeg))) <= 10 * maxAngleDeg;
}

export function getOtherPlane(plane: Plane): Plane {
  return plane === 'vertical' ? 'horizontal' : 'vertical';
}

function getPlaneWeight(angleDeg: number, plane: Plane): number {
  return plane === 'vertical' ? Math.cos(toRadians(angleDeg)) : Math.sin(toRadians(angleDeg));
}

export function projectPose(pose: CouplingValues, angleDeg: number): PlaneLine {
  const vertical = addLines(ZERO_LINE, getPlaneLine(pose, 'vertical'), getPlaneWeight(angleDeg, 'vertical'));
  return addLines(vertical, getPlaneLine(pose, 'horizontal'), getPlaneWeight(angleDeg, 'horizontal'));
}

/** Solves `projection` for `plane`, given the line in the other plane. */
export function solveProjection({ angleDeg, line }: ShaftProjection, plane: Plane, otherLine: PlaneLine): PlaneLine {
  const remainder = addLines(line, otherLine, -getPlaneWeight(angleDeg, getOtherPlane(plane)));
  return addLines(ZERO_LINE, remainder, 1 / getPlaneWeight(angleDeg, plane));
}

/** The projection of the shaft's displacement between the beam values `reference` and `reading`. */
export function projectBeamChange(
  reading: BeamReading,
  reference: Pick<BeamReading, 'sMm' | 'mMm'>,
  distances: Distances,
): ShaftProjection {
  const values = computeTwoPlaneValues(
    { verticalMm: reading.sMm - reference.sMm, horizontalMm: 0 },
    { verticalMm: reading.mMm - reference.mMm, horizontalMm: 0 },
    distances,
  );
  return { angleDeg: reading.angleDeg, line: getPlaneLine(values, 'vertical') };
}

/** The fitted constants are the only reference: nothing is re-zeroed during a correction. */
export function projectBeams(reading: BeamReading, fit: BeamFit, distances: Distances): ShaftProjection {
  return projectBeamChange(reading, { sMm: fit.s.constantMm, mMm: fit.m.constantMm }, distances);
}
