import { getFootPositions, type PlanRequest } from '../alignment';
import type { AlignmentSession, CorrectionLog, Measurement, Settings } from '../domain';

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
