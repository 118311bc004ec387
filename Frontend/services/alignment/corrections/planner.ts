import {
  type AlignmentResult,
  type AlignmentValues,
  type CorrectionSetup,
  type CouplingValues,
  EPSILON_MM,
  type LengthUnit,
  type Plane,
  type ShimChange,
  type Support,
  type SupportLimits,
  type SupportPair,
  type Tolerance,
} from '../../domain';
import { getDisplayUnit, roundToDisplay } from '../../units';
import { clampNumber } from '../../utils/numbers';
import { computeFootMove, type SupportMove } from '../footMoves';
import { type FootPositions, projectToFeet } from '../geometry';
import { gradeAlignment } from '../grading';
import { AIMED_TOLERANCE_USAGE, findSmallestMove, type MoveProblem, type MoveRange } from './boundedMove';
import { listShimChanges } from './shimChanges';
import {
  addLines,
  computeMoveEffect,
  computeToleranceUsage,
  getPlaneLine,
  isLineInTolerance,
  mapPair,
  type Pair,
  type PlaneLine,
  replacePlaneLine,
  solveMoves,
  subtractLines,
  type SupportLayout,
  ZERO_LINE,
} from './supports';
import { computeTargetValues } from './targets';

export interface PlanRequest {
  /** The pose as measured, at which `setup.limits` hold. */
  pose: CouplingValues;
  feet: FootPositions;
  setup: CorrectionSetup;
  tolerance: Tolerance;
  movedSupports: Record<Plane, SupportPair>;
  unit: LengthUnit;
  shimSizesMm: readonly number[];
  /** Changes already made, which the plan keeps. */
  fittedShimChanges?: readonly ShimChange[];
}

export interface PlannedMove extends SupportMove {
  /** Positive is up or right. */
  moveMm: number;
}

export interface PlanePlan {
  supports: SupportPair;
  moves: Pair<PlannedMove>;
  ranges: Pair<MoveRange>;
  /** The shaft as it will measure after the moves. */
  goal: PlaneLine;
  /** The deviation from the target that the moves leave. */
  residual: PlaneLine;
  /** The plane is in tolerance before the moves. */
  isAligned: boolean;
  /** The full correction would exceed a limit. */
  isLimited: boolean;
  reachesTolerance: boolean;
  /** Null unless the moves are made of shim packs. */
  shimChanges: Pair<ShimChange> | null;
}

export interface CorrectionPlan extends Record<Plane, PlanePlan> {
  request: PlanRequest;
  /** The pose as it will measure after all moves. */
  goalPose: CouplingValues;
}

/** Packs that leave at most this fraction of the tolerance count as equally good, and the nearest is taken. */
const SUFFICIENT_PACK_USAGE = 0.25;
const PACK_CANDIDATE_COUNT = 40;
/** Display steps on either side of the ideal move; enough to cancel the lever of the other pair's rounding. */
const ROUNDING_STEP_RADIUS = 8;

export function getSupportLayout({ feet, setup }: Pick<PlanRequest, 'feet' | 'setup'>): SupportLayout {
  return { feet, stationaryDistances: setup.stationaryDistances };
}

/** The worded amount stays within `range`, even where a shim's thickness would round up past it. */
export function createPlannedMove(
  support: Support,
  moveMm: number,
  { minMm, maxMm }: MoveRange,
  plane: Plane,
  unit: LengthUnit,
): PlannedMove {
  return { support, moveMm, move: computeFootMove(-clampNumber(moveMm, minMm, maxMm), plane, unit) };
}

export function getMoveRange(limits: SupportLimits, plane: Plane): MoveRange {
  if (plane === 'vertical') return { minMm: -(limits.shimsMm ?? Infinity), maxMm: Infinity };
  return { minMm: -(limits.leftRoomMm ?? Infinity), maxMm: limits.rightRoomMm ?? Infinity };
}

export function isMoveInRange(moveMm: number, { minMm, maxMm }: MoveRange): boolean {
  return moveMm >= minMm - EPSILON_MM && moveMm <= maxMm + EPSILON_MM;
}

function getDisplayStep(unit: LengthUnit): number {
  const { scale, decimalCount } = getDisplayUnit('length', unit);
  return scale / 10 ** decimalCount;
}

/** Narrows `range` to whole display steps, so that rounding cannot carry a move past a limit. */
function narrowRange({ minMm, maxMm }: MoveRange, stepMm: number): MoveRange {
  const floorToStep = (valueMm: number): number => Math.floor((valueMm + EPSILON_MM) / stepMm) * stepMm;
  return { minMm: -floorToStep(-minMm), maxMm: floorToStep(maxMm) };
}

function computeResidual({ layout, supports, deviation }: MoveProblem, movesMm: Pair<number>): PlaneLine {
  return addLines(deviation, computeMoveEffect(layout, supports, movesMm));
}

/**
 * Chooses both moves together, because the coupling magnifies the difference between their errors. Among the
 * pairs that leave at most `sufficientUsage` of the tolerance, the one nearest to `idealMm` wins.
 */
function chooseCandidates<Candidate extends { changeMm: number }>(
  problem: MoveProblem,
  candidates: Pair<Candidate[]>,
  idealMm: Pair<number>,
  sufficientUsage: number,
): Pair<Candidate> {
  return candidates[0]
    .flatMap((first) =>
      candidates[1].map((second) => {
        const residual = computeResidual(problem, [first.changeMm, second.changeMm]);
        const usage = Math.max(computeToleranceUsage(residual, problem.tolerance), sufficientUsage);
        const distanceMm = Math.hypot(first.changeMm - idealMm[0], second.changeMm - idealMm[1]);
        return { pair: [first, second] as const, cost: usage + distanceMm * EPSILON_MM };
      }),
    )
    .reduce((best, option) => (option.cost < best.cost ? option : best)).pair;
}

function chooseShimChanges(
  { setup, shimSizesMm, fittedShimChanges = [] }: PlanRequest,
  problem: MoveProblem,
  idealMm: Pair<number>,
  sufficientUsage: number,
): Pair<ShimChange> {
  const candidates = mapPair(problem.supports, (support, index) => {
    const fitted = fittedShimChanges.filter((change) => change.support === support);
    if (fitted.length > 0) return fitted;
    return listShimChanges(setup, support, shimSizesMm)
      .sort((first, second) => Math.abs(first.changeMm - idealMm[index]) - Math.abs(second.changeMm - idealMm[index]))
      .slice(0, PACK_CANDIDATE_COUNT);
  });
  return chooseCandidates(problem, candidates, idealMm, sufficientUsage);
}

/** Returns `idealMm` itself when its displayed values are good enough, and otherwise better display values. */
function chooseDisplayedMoves(problem: MoveProblem, idealMm: Pair<number>, unit: LengthUnit): Pair<number> {
  const roundedMm = mapPair(idealMm, (moveMm) => roundToDisplay(moveMm, 'length', unit));
  const usage = computeToleranceUsage(computeResidual(problem, roundedMm), problem.tolerance);
  if (usage <= AIMED_TOLERANCE_USAGE) return idealMm;
  const candidates = mapPair(roundedMm, (moveMm, index) =>
    Array.from({ length: 2 * ROUNDING_STEP_RADIUS + 1 }, (_, stepIndex) => ({
      changeMm: moveMm + (stepIndex - ROUNDING_STEP_RADIUS) * getDisplayStep(unit),
    })).filter(({ changeMm }) => isMoveInRange(changeMm, problem.ranges[index])),
  );
  return mapPair(chooseCandidates(problem, candidates, idealMm, AIMED_TOLERANCE_USAGE), ({ changeMm }) => changeMm);
}

export function planPlane(request: PlanRequest, plane: Plane, supports = request.movedSupports[plane]): PlanePlan {
  const { pose, feet, setup, tolerance, unit } = request;
  const layout = getSupportLayout(request);
  const target = computeTargetValues(setup, feet);
  const targetLine = target ? getPlaneLine(target, plane) : ZERO_LINE;
  const deviation = subtractLines(getPlaneLine(pose, plane), targetLine);
  const ranges = mapPair(supports, (support) =>
    narrowRange(getMoveRange(setup.limits[support], plane), getDisplayStep(unit)),
  );
  const problem = { layout, supports, ranges, deviation, tolerance };

  const fullMm = solveMoves(layout, supports, subtractLines(ZERO_LINE, deviation));
  const isLimited = !isMoveInRange(fullMm[0], ranges[0]) || !isMoveInRange(fullMm[1], ranges[1]);
  const usesPacks = plane === 'vertical' && setup.usesShimPacks;
  let idealMm = isLimited ? findSmallestMove(problem) : fullMm;
  let sufficientUsage = isLimited ? AIMED_TOLERANCE_USAGE : SUFFICIENT_PACK_USAGE;
  const isAligned = isLineInTolerance(deviation, tolerance);
  const needsNoMove = isAligned && (isLimited || usesPacks);
  if (needsNoMove) [idealMm, sufficientUsage] = [[0, 0], 1];

  const shimChanges = usesPacks ? chooseShimChanges(request, problem, idealMm, sufficientUsage) : null;
  let movesMm = idealMm;
  if (shimChanges) movesMm = mapPair(shimChanges, ({ changeMm }) => changeMm);
  else if (!needsNoMove) movesMm = chooseDisplayedMoves(problem, idealMm, unit);

  const residual = computeResidual(problem, movesMm);
  return {
    supports,
    moves: mapPair(supports, (support, index) =>
      createPlannedMove(support, movesMm[index], ranges[index], plane, unit),
    ),
    ranges,
    goal: addLines(targetLine, residual),
    residual,
    isAligned,
    isLimited,
    reachesTolerance: isLineInTolerance(residual, tolerance),
    shimChanges,
  };
}

/** The only source of advised moves: it applies the target, the limits, the locked feet and the shim sizes. */
export function planCorrection(request: PlanRequest): CorrectionPlan {
  const vertical = planPlane(request, 'vertical');
  const horizontal = planPlane(request, 'horizontal');
  const shimmedPose = replacePlaneLine(request.pose, 'vertical', vertical.goal);
  return { request, vertical, horizontal, goalPose: replacePlaneLine(shimmedPose, 'horizontal', horizontal.goal) };
}

/** The pose after `supports` move by `movesMm` in `plane`. */
export function predictPose(
  request: Pick<PlanRequest, 'pose' | 'feet' | 'setup'>,
  plane: Plane,
  supports: SupportPair,
  movesMm: Pair<number>,
): CouplingValues {
  const effect = computeMoveEffect(getSupportLayout(request), supports, movesMm);
  return replacePlaneLine(request.pose, plane, addLines(getPlaneLine(request.pose, plane), effect));
}

/** Grades `pose` against the request's tolerance and target. */
export function gradePose(
  { pose, feet, setup, tolerance }: PlanRequest,
  uncertainty: AlignmentValues | null = null,
): AlignmentResult {
  return gradeAlignment(
    { values: projectToFeet(pose, feet), uncertainty },
    tolerance,
    computeTargetValues(setup, feet),
  );
}
