import { computeAngleDifference, normalizeAngle } from '../angles';

export const MIN_SPACING_DEG = 10;
export const MIN_SPAN_DEG = 40;

/** Rounds to the displayed resolution of 0.1°, at which the angle rules apply. */
export function roundAngle(angleDeg: number): number {
  return Math.round(angleDeg * 10) / 10;
}

/** Shortest rotation between two angles as they are displayed. */
export function computeDisplayedDifference(fromDeg: number, toDeg: number): number {
  return roundAngle(computeAngleDifference(roundAngle(fromDeg), roundAngle(toDeg)));
}

export function areAnglesTooClose(firstDeg: number, secondDeg: number): boolean {
  return Math.abs(computeDisplayedDifference(firstDeg, secondDeg)) < MIN_SPACING_DEG;
}

/** The smallest arc that holds all of `anglesDeg` as they are displayed. */
export function computeEnclosingArc(anglesDeg: readonly number[]): number {
  const computeClockwiseArc = (startDeg: number): number =>
    Math.max(...anglesDeg.map((angleDeg) => normalizeAngle(computeDisplayedDifference(startDeg, angleDeg))));
  return roundAngle(Math.min(...anglesDeg.map(computeClockwiseArc)));
}
