import {
  type AlignmentResult,
  type DistanceKey,
  type InstrumentDistances,
  type Measurement,
  type MovePrediction,
  type Plane,
  PLANE_KEYS,
  PLANES,
  type StationaryDistances,
  type SupportPair,
  type Tolerance,
} from '../../domain';
import { ANGULARITY_BASE_MM, getFootPositions } from '../geometry';
import { computeMoveNoise } from './limitTracking';
import {
  computeToleranceUsage,
  getPlaneLine,
  isLineInTolerance,
  mapPair,
  type Pair,
  type PlaneLine,
  solveMoves,
  subtractLines,
} from './supports';

export interface MoveCheckInput {
  before: Pick<Measurement, 'values' | 'uncertainty'>;
  after: AlignmentResult;
  distances: InstrumentDistances;
  stationaryDistances: StationaryDistances | null;
  prediction: Omit<MovePrediction, 'correctionCount'>;
  movedSupports: Record<Plane, SupportPair>;
  tolerance: Tolerance;
}

export type MoveCause =
  { cause: 'wrongWay' | 'swapped' | 'incomplete' | 'softFoot' } | { cause: 'distance'; distanceKey: DistanceKey };

export type MoveDiagnosis = MoveCause & { plane: Plane; expectedMm: Pair<number>; actualMm: Pair<number> };

interface PlaneComparison {
  plane: Plane;
  expected: PlaneLine;
  actual: PlaneLine;
  toMoves: (change: PlaneLine) => Pair<number>;
  noiseMm: number;
  isConfirmed: boolean;
  disagrees: boolean;
}

/** Error of a move made by hand: half of the thinnest common shim. */
const HANDLING_ERROR_MM = 0.025;
const HANDLING_ERROR_RATIO = 0.1;
/** The largest error at a foot that is put down to a soft foot when a wrong distance would fit too. */
const MAX_SOFT_FOOT_ERROR_MM = 0.12;

function comparePlane(input: MoveCheckInput, plane: Plane): PlaneComparison {
  const { before, after, prediction, tolerance, stationaryDistances } = input;
  const layout = { feet: getFootPositions(input.distances), stationaryDistances };
  const start = getPlaneLine(before.values, plane);
  const expected = subtractLines(getPlaneLine(prediction.goalPose, plane), start);
  const actual = subtractLines(getPlaneLine(after.measured, plane), start);
  const combineUncertainty = (part: 'offset' | 'angle'): number =>
    Math.hypot(before.uncertainty?.[PLANE_KEYS[plane][part]] ?? 0, after.uncertainty?.[PLANE_KEYS[plane][part]] ?? 0);
  const band = {
    offsetMm: Math.max(combineUncertainty('offset'), tolerance.offsetMm / 2),
    angleMmPer100: Math.max(combineUncertainty('angle'), tolerance.angleMmPer100 / 2),
  };
  return {
    plane,
    expected,
    actual,
    toMoves: (change) => solveMoves(layout, input.movedSupports[plane], change),
    noiseMm: computeMoveNoise(after.uncertainty, plane) + HANDLING_ERROR_MM,
    isConfirmed: prediction.confirmedPlanes.includes(plane),
    // The user is told to stop once in tolerance, so a shortfall within it is no fault.
    disagrees:
      !isLineInTolerance(getPlaneLine(after.deviation, plane), tolerance) &&
      computeToleranceUsage(subtractLines(actual, expected), band) > 1,
  };
}

function findHandlingError({ expected, actual, toMoves, noiseMm }: PlaneComparison): MoveCause | null {
  const [firstMm, secondMm] = toMoves(expected);
  const actualMm = toMoves(actual);
  const isWithinHandlingError = (valueMm: number, referenceMm: number): boolean =>
    Math.abs(valueMm - referenceMm) <= noiseMm + HANDLING_ERROR_RATIO * Math.abs(referenceMm);
  const matchesMoves = (movesMm: Pair<number>): boolean =>
    isWithinHandlingError(actualMm[0], movesMm[0]) && isWithinHandlingError(actualMm[1], movesMm[1]);
  const isReversed = (valueMm: number, referenceMm: number): boolean =>
    valueMm * referenceMm < 0 && Math.min(Math.abs(valueMm), Math.abs(referenceMm)) > noiseMm;

  if (matchesMoves([0, 0])) return { cause: 'incomplete' };
  const isFirstReversed = isReversed(actualMm[0], firstMm);
  const isSecondReversed = isReversed(actualMm[1], secondMm);
  if (
    (isFirstReversed && isSecondReversed) ||
    matchesMoves([-firstMm, -secondMm]) ||
    (isFirstReversed && (matchesMoves([-firstMm, secondMm]) || isWithinHandlingError(actualMm[1], 0))) ||
    (isSecondReversed && (matchesMoves([firstMm, -secondMm]) || isWithinHandlingError(actualMm[0], 0)))
  ) {
    return { cause: 'wrongWay' };
  }
  if (matchesMoves([firstMm, secondMm])) return null;
  if (matchesMoves([secondMm, firstMm])) return { cause: 'swapped' };
  return matchesMoves([firstMm, 0]) || matchesMoves([0, secondMm]) ? { cause: 'incomplete' } : null;
}

interface DistanceHypothesis {
  distanceKey: DistanceKey;
  /** How an exact move would have measured with that distance wrong. */
  distort: (change: PlaneLine) => PlaneLine;
}

/** Each wrong distance distorts a move in its own way. The size of the error is fitted to `expected` and `actual`. */
function listDistanceHypotheses(
  distances: InstrumentDistances,
  { expected, actual }: PlaneComparison,
): DistanceHypothesis[] {
  const slopeRatio = actual.angularity / expected.angularity;
  if (!(slopeRatio > 0 && Number.isFinite(slopeRatio))) return [];
  const { frontMm } = getFootPositions(distances);
  const scaleSlopeAbout = (pivotMm: number) => (change: PlaneLine) => ({
    offsetMm: change.offsetMm + ((1 - slopeRatio) * change.angularity * pivotMm) / ANGULARITY_BASE_MM,
    angularity: slopeRatio * change.angularity,
  });
  const hypotheses: DistanceHypothesis[] = [{ distanceKey: 'frontToRearFeet', distort: scaleSlopeAbout(frontMm) }];
  if (distances.instrument !== 'typed') {
    const distanceKey = distances.instrument === 'rimFace' ? 'faceDiameter' : 'sToM';
    hypotheses.push({ distanceKey, distort: scaleSlopeAbout(distances.couplingToM) });
  }
  const excessMm = ((actual.offsetMm - expected.offsetMm) / expected.angularity) * ANGULARITY_BASE_MM;
  // A dropped digit makes a distance at most ten times too short.
  if (excessMm < frontMm && excessMm > -9 * frontMm) {
    hypotheses.push({
      distanceKey: distances.instrument === 'typed' ? 'couplingToFrontFeet' : 'mToFrontFeet',
      distort: (change) => ({
        ...change,
        offsetMm: change.offsetMm + (change.angularity * excessMm) / ANGULARITY_BASE_MM,
      }),
    });
  }
  return hypotheses;
}

function computeFootError({ actual, toMoves }: PlaneComparison, predicted: PlaneLine): number {
  return Math.max(...toMoves(subtractLines(actual, predicted)).map(Math.abs));
}

/** A wrong distance must explain every plane that was moved by the computed amounts; live values cancel it. */
function findDistanceError(
  distances: InstrumentDistances,
  worst: PlaneComparison,
  comparisons: PlaneComparison[],
): MoveCause | null {
  const evidence = comparisons.filter((comparison) => !comparison.isConfirmed && !findHandlingError(comparison));
  const isOnlyVertical = comparisons.every(({ plane, disagrees }) => disagrees === (plane === 'vertical'));
  if (isOnlyVertical && computeFootError(worst, worst.expected) <= MAX_SOFT_FOOT_ERROR_MM) return null;
  const [best] = listDistanceHypotheses(distances, worst)
    .map(({ distanceKey, distort }) => ({
      distanceKey,
      misfit: Math.max(...evidence.map((item) => computeFootError(item, distort(item.expected)) / item.noiseMm)),
    }))
    .sort((first, second) => first.misfit - second.misfit);
  return best && best.misfit <= 1 ? { cause: 'distance', distanceKey: best.distanceKey } : null;
}

/** Every move lies between zero and its advised amount, and one falls short by more than a soft foot explains. */
function detectPartialMove({ expected, actual, toMoves, noiseMm }: PlaneComparison): MoveCause | null {
  const actualMm = toMoves(actual);
  const moves = mapPair(toMoves(expected), (expectedMm, index) => {
    const completedMm = actualMm[index] * (expectedMm < 0 ? -1 : 1);
    return { completedMm, missingMm: Math.abs(expectedMm) - completedMm };
  });
  const isPartial = moves.every(({ completedMm, missingMm }) => completedMm >= -noiseMm && missingMm >= -noiseMm);
  return isPartial && moves.some(({ missingMm }) => missingMm > MAX_SOFT_FOOT_ERROR_MM)
    ? { cause: 'incomplete' }
    : null;
}

/** Names the likely cause when a re-measure differs from the prediction by more than the uncertainty explains. */
export function diagnoseMove(input: MoveCheckInput): MoveDiagnosis | null {
  const comparisons = PLANES.map((plane) => comparePlane(input, plane));
  const [worst] = comparisons
    .filter(({ disagrees }) => disagrees)
    .sort((first, second) => computeFootError(second, second.expected) - computeFootError(first, first.expected));
  if (!worst) return null;
  // Live values that were in tolerance rule out the move itself: the machine shifted afterwards.
  const cause = worst.isConfirmed
    ? null
    : (findHandlingError(worst) ?? findDistanceError(input.distances, worst, comparisons) ?? detectPartialMove(worst));
  const { plane, expected, actual, toMoves } = worst;
  return { ...(cause ?? { cause: 'softFoot' }), plane, expectedMm: toMoves(expected), actualMm: toMoves(actual) };
}
