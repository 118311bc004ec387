import { type AlignmentResult, type AlignmentStatus, type Plane, PLANE_KEYS } from '../../domain';
import {
  adjustClearance,
  computeMoveNoise,
  createPlannedMove,
  getPlaneLine,
  getSupportLayout,
  gradePose,
  mapPair,
  type Pair,
  type PlaneLine,
  type PlannedMove,
  replacePlaneLine,
  solveMoves,
  subtractLines,
} from '../corrections';
import { getPlaneStatus, markPassesInconclusive } from '../grading';
import type { LiveReading } from './liveReading';
import type { LiveMode, TrackerInputs, TrackerState } from './poseTracker';

/** Everything that the Correct screen shows and speaks for one plane. */
export interface CorrectionView {
  plane: Plane;
  mode: LiveMode;
  reading: LiveReading | null;
  /** Graded so that only live values of `plane` can be `ok`. */
  result: AlignmentResult;
  status: AlignmentStatus;
  /** The shown values are within the tolerance, whether or not they are live or conclusive. */
  isWithinTolerance: boolean;
  /** The moves that remain. */
  moves: Pair<PlannedMove>;
}

function computeRemainingMoves(line: PlaneLine, { plan, plane, uncertainty }: TrackerInputs): Pair<PlannedMove> {
  const { supports, moves, ranges } = plan[plane];
  const change = subtractLines(line, getPlaneLine(plan.request.pose, plane));
  const madeMm = solveMoves(getSupportLayout(plan.request), supports, change);
  const noiseMm = computeMoveNoise(uncertainty, plane);
  return mapPair(moves, ({ support, moveMm }, index) => {
    const minMm = -adjustClearance(-ranges[index].minMm, madeMm[index], noiseMm);
    const maxMm = adjustClearance(ranges[index].maxMm, -madeMm[index], noiseMm);
    return createPlannedMove(support, moveMm - madeMm[index], { minMm, maxMm }, plane, plan.request.unit);
  });
}

export function computeCorrectionView(
  { mode, shownLines }: TrackerState,
  reading: LiveReading | null,
  inputs: TrackerInputs,
): CorrectionView {
  const { plane } = inputs;
  // The measurement's ± does not cover what leaks into an estimate from the other plane.
  const uncertainty = mode === 'estimate' ? null : inputs.uncertainty;
  const { request } = inputs.plan;
  const line = shownLines[plane] ?? getPlaneLine(request.pose, plane);
  const graded = gradePose({ ...request, pose: replacePlaneLine(request.pose, plane, line) }, uncertainty);
  const result =
    mode === 'live' ? graded : markPassesInconclusive(graded, [PLANE_KEYS[plane].offset, PLANE_KEYS[plane].angle]);
  const status = getPlaneStatus(result, plane);
  return {
    plane,
    mode,
    reading,
    result: { ...result, status },
    status,
    isWithinTolerance: status === 'ok' || status === 'inconclusive',
    moves: computeRemainingMoves(line, inputs),
  };
}
