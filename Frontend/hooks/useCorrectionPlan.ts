import { useMemo } from 'react';

import { type CorrectionPlan, planCorrection } from '../services/alignment';
import type { Measurement } from '../services/domain';
import { createPlanRequest } from '../services/session/correctionPlan';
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
