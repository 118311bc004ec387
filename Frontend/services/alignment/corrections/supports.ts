import {
  type CouplingValues,
  type Plane,
  PLANE_KEYS,
  type StationaryDistances,
  type Support,
  type SupportPair,
  type Tolerance,
} from '../../domain';
import { ANGULARITY_BASE_MM, type FootPositions } from '../geometry';
import { gradeValue } from '../grading';

/** Offset and angularity (mm/100 mm) in one plane. */
export interface PlaneLine {
  offsetMm: number;
  angularity: number;
}

/** One value for each support of a `SupportPair`. */
export type Pair<Value> = readonly [Value, Value];

export interface SupportLayout {
  feet: FootPositions;
  stationaryDistances: StationaryDistances | null;
}

export const ZERO_LINE: PlaneLine = { offsetMm: 0, angularity: 0 };

export const MOVABLE_SUPPORTS: SupportPair = ['front', 'rear'];
export const STATIONARY_SUPPORTS: SupportPair = ['stationaryFront', 'stationaryRear'];

export function mapPair<Value, Result>(
  pair: Pair<Value>,
  transform: (value: Value, index: 0 | 1) => Result,
): Pair<Result> {
  return [transform(pair[0], 0), transform(pair[1], 1)];
}

export function isStationarySupport(support: Support): boolean {
  return STATIONARY_SUPPORTS.includes(support);
}

/** Distance in mm from the coupling centre; negative on the stationary machine. */
function getSupportPosition({ feet, stationaryDistances }: SupportLayout, support: Support): number {
  if (support === 'front') return feet.frontMm;
  if (support === 'rear') return feet.rearMm;
  if (!stationaryDistances) throw new RangeError(`support = ${support} requires stationaryDistances`);
  const { couplingToFrontFeet, frontToRearFeet } = stationaryDistances;
  return -(couplingToFrontFeet + (support === 'stationaryRear' ? frontToRearFeet : 0));
}

export function getPlaneLine(pose: CouplingValues, plane: Plane): PlaneLine {
  return { offsetMm: pose[PLANE_KEYS[plane].offset], angularity: pose[PLANE_KEYS[plane].angle] };
}

export function replacePlaneLine(pose: CouplingValues, plane: Plane, line: PlaneLine): CouplingValues {
  const { vOffsetMm, vAngle, hOffsetMm, hAngle } = pose;
  const keys = PLANE_KEYS[plane];
  return { vOffsetMm, vAngle, hOffsetMm, hAngle, [keys.offset]: line.offsetMm, [keys.angle]: line.angularity };
}

/** Returns `first + factor * second`. */
export function addLines(first: PlaneLine, second: PlaneLine, factor = 1): PlaneLine {
  return {
    offsetMm: first.offsetMm + factor * second.offsetMm,
    angularity: first.angularity + factor * second.angularity,
  };
}

export function subtractLines(first: PlaneLine, second: PlaneLine): PlaneLine {
  return addLines(first, second, -1);
}

/** The larger of offset and angularity as a fraction of its tolerance; 1 is the limit. */
export function computeToleranceUsage({ offsetMm, angularity }: PlaneLine, tolerance: Tolerance): number {
  return Math.max(Math.abs(offsetMm) / tolerance.offsetMm, Math.abs(angularity) / tolerance.angleMmPer100);
}

export function isLineInTolerance({ offsetMm, angularity }: PlaneLine, tolerance: Tolerance): boolean {
  return (
    gradeValue(offsetMm, tolerance.offsetMm).status === 'ok' &&
    gradeValue(angularity, tolerance.angleMmPer100).status === 'ok'
  );
}

/** Raising the stationary machine lowers the movable shaft relative to it. */
function getRelativeSign(support: Support): number {
  return isStationarySupport(support) ? -1 : 1;
}

/** The change at the coupling when `supports` move up or right by `movesMm` and the other two stay. */
export function computeMoveEffect(layout: SupportLayout, supports: SupportPair, movesMm: Pair<number>): PlaneLine {
  const [first, second] = mapPair(supports, (support, index) => {
    const [front, rear] = isStationarySupport(support) ? STATIONARY_SUPPORTS : MOVABLE_SUPPORTS;
    const pivotMm = getSupportPosition(layout, support === front ? rear : front);
    const slope = (getRelativeSign(support) * movesMm[index]) / (getSupportPosition(layout, support) - pivotMm);
    return { offsetMm: -slope * pivotMm, angularity: slope * ANGULARITY_BASE_MM };
  });
  return addLines(first, second);
}

/** The inverse of `computeMoveEffect`. Two supports never share a pivot, so a solution always exists. */
export function solveMoves(layout: SupportLayout, supports: SupportPair, change: PlaneLine): Pair<number> {
  const first = computeMoveEffect(layout, supports, [1, 0]);
  const second = computeMoveEffect(layout, supports, [0, 1]);
  const determinant = first.offsetMm * second.angularity - second.offsetMm * first.angularity;
  return [
    (change.offsetMm * second.angularity - second.offsetMm * change.angularity) / determinant,
    (first.offsetMm * change.angularity - change.offsetMm * first.angularity) / determinant,
  ];
}
