import type { SupportPair, Tolerance } from '../../domain';
import { clampNumber } from '../../utils/numbers';
import {
  computeToleranceUsage,
  mapPair,
  type Pair,
  type PlaneLine,
  solveMoves,
  subtractLines,
  type SupportLayout,
} from './supports';

/** The moves that a support allows, positive up or right. It always includes 0; either end may be infinite. */
export interface MoveRange {
  minMm: number;
  maxMm: number;
}

export interface MoveProblem {
  layout: SupportLayout;
  supports: SupportPair;
  ranges: Pair<MoveRange>;
  deviation: PlaneLine;
  tolerance: Tolerance;
}

/** A limited move aims at this fraction of the tolerance, which leaves the rest for measurement and handling. */
export const AIMED_TOLERANCE_USAGE = 0.5;

const BISECTION_COUNT = 40;
const CORNER_SIGNS: Pair<number>[] = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
];

/** The moves of both supports, as a point in the plane. */
type Point = Pair<number>;

function interpolatePoints(start: Point, end: Point, fraction: number): Point {
  return mapPair(start, (value, axis) => value + fraction * (end[axis] - value));
}

function listEdges(polygon: Point[]): Pair<Point>[] {
  return polygon.map((start, index) => [start, polygon[(index + 1) % polygon.length] ?? start]);
}

/** Sutherland–Hodgman: keeps the part of a convex `polygon` where `sign * (point[axis] - bound) >= 0`. */
function clipPolygon(polygon: Point[], axis: 0 | 1, bound: number, sign: 1 | -1): Point[] {
  const isInside = (point: Point): boolean => sign * (point[axis] - bound) >= 0;
  return listEdges(polygon).flatMap(([start, end]) => {
    const kept = isInside(start) ? [start] : [];
    if (isInside(start) === isInside(end)) return kept;
    const crossing = interpolatePoints(start, end, (bound - start[axis]) / (end[axis] - start[axis]));
    // The exact bound keeps the crossing inside a range of zero width.
    return [...kept, mapPair(crossing, (value, index) => (index === axis ? bound : value))];
  });
}

/** The moves within the ranges that leave at most `usage` of the tolerance. */
function computeFeasiblePolygon(
  { layout, supports, ranges, deviation, tolerance }: MoveProblem,
  usage: number,
): Point[] {
  let polygon = CORNER_SIGNS.map(([offsetSign, angleSign]) => {
    const residual = {
      offsetMm: offsetSign * usage * tolerance.offsetMm,
      angularity: angleSign * usage * tolerance.angleMmPer100,
    };
    return solveMoves(layout, supports, subtractLines(residual, deviation));
  });
  for (const axis of [0, 1] as const) {
    polygon = clipPolygon(clipPolygon(polygon, axis, ranges[axis].minMm, 1), axis, ranges[axis].maxMm, -1);
  }
  return polygon;
}

function findPointNearestOrigin(polygon: Point[]): Point {
  return listEdges(polygon)
    .map(([start, end]) => {
      const [runX, runY] = mapPair(end, (value, axis) => value - start[axis]);
      const fraction = -(start[0] * runX + start[1] * runY) / (runX ** 2 + runY ** 2 || 1);
      return interpolatePoints(start, end, clampNumber(fraction, 0, 1));
    })
    .reduce((nearest, point) => (Math.hypot(...point) < Math.hypot(...nearest) ? point : nearest));
}

/**
 * Returns the smallest moves (Euclidean norm) within the ranges that leave `AIMED_TOLERANCE_USAGE`, or else
 * the smallest of those that leave the least.
 */
export function findSmallestMove(problem: MoveProblem): Pair<number> {
  let lowUsage = AIMED_TOLERANCE_USAGE;
  let highUsage = computeToleranceUsage(problem.deviation, problem.tolerance);
  let polygon: Point[] = [[0, 0]];
  for (let index = 0; index < BISECTION_COUNT && lowUsage < highUsage; index += 1) {
    const usage = (lowUsage + highUsage) / 2;
    const candidate = computeFeasiblePolygon(problem, usage);
    if (candidate.length === 0) lowUsage = usage;
    else [highUsage, polygon] = [usage, candidate];
  }
  return findPointNearestOrigin(polygon);
}
