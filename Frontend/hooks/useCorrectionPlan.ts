import { useMemo } from 'react';

import { type CorrectionPlan, planCorrection, type PlanRequest } from '../services/alignment';
import type { Measurement } from '../services/domain';
import { createPlanRequest } from '../services/session/correctionPlan';
import { getPresentCorrectionData } from '../services/session/correctionProgress';
import { useSession } from './useSession';
import { useSettings } from './useSettings';

/** The advised moves for the session's last `measurement`. */
export function useCorrectionPlan(measurement: Measurement): CorrectionPlan {
  const { correctionSetup, correctionLog, tolerance } = useSession().session;
  const { originPose, movedSupports, pendingShimChanges } = correctionLog;
  const settings = useSettings();
  return useMemo(() => {
    const inputs = { correctionSetup, tolerance, correctionLog: { originPose, movedSupports, pendingShimChanges } };
    return planCorrection(createPlanRequest(inputs, measurement, settings));
  }, [correctionSetup, tolerance, originPose, movedSupports, pendingShimChanges, measurement, settings]);
}

/** The planner's input for the machine as it stands, part-way through a correction too. Null before a measurement. */
export function usePresentPlanRequest(): PlanRequest | null {
  const { session } = useSession();
  const settings = useSettings();
  return useMemo(() => {
    const measurement = session.measurements.at(-1);
    if (!measurement) return null;
    const { setup, log } = getPresentCorrectionData(session);
    return createPlanRequest(
      { correctionSetup: setup, correctionLog: log, tolerance: session.tolerance },
      measurement,
      settings,
    );
  }, [session, settings]);
}
