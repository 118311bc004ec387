import { diagnoseMove, getFootPositions, type MoveDiagnosis, type PlanRequest } from '../alignment';
import type { AlignmentResult, AlignmentSession, CorrectionLog, Measurement, Settings } from '../domain';
import { listRuns } from './sessionResults';

export interface PlanInputs extends Pick<AlignmentSession, 'correctionSetup' | 'tolerance'> {
  correctionLog: Pick<CorrectionLog, 'originPose' | 'movedSupports' | 'pendingShimChanges'>;
}

/** The planner's input for a session's last `measurement`. */
export function createPlanRequest(
  { correctionSetup, correctionLog, tolerance }: PlanInputs,
  measurement: Pick<Measurement, 'values' | 'distances'>,
  { lengthUnit, shimSets }: Pick<Settings, 'lengthUnit' | 'shimSets'>,
): PlanRequest {
  return {
    pose: correctionLog.originPose ?? measurement.values,
    feet: getFootPositions(measurement.distances),
    setup: correctionSetup,
    tolerance,
    movedSupports: correctionLog.movedSupports,
    unit: lengthUnit,
    shimSizesMm: shimSets[lengthUnit],
    fittedShimChanges: correctionLog.pendingShimChanges,
  };
}

/** Compares a re-measure, graded as `result`, with the prediction of the correction before it. */
export function checkMove(
  session: AlignmentSession,
  measurement: Measurement,
  result: AlignmentResult,
): MoveDiagnosis | null {
  const { prediction, movedSupports } = session.correctionLog;
  const before = listRuns(session, measurement.correctionCount - 1).at(-1);
  if (!before || prediction?.correctionCount !== measurement.correctionCount) return null;
  return diagnoseMove({
    before,
    after: result,
    distances: measurement.distances,
    stationaryDistances: session.correctionSetup.stationaryDistances,
    prediction,
    movedSupports,
    tolerance: session.tolerance,
  });
}
