import { createMoveSidewaysStep, createShimStep, type JobMoves, TIGHTEN_STEP } from './steps/correctionSteps';
import { DISTANCES_STEP, MEASURE_STEP } from './steps/measurementSteps';
import {
  AIM_LASERS_STEP,
  LOCK_OUT_STEP,
  MATCH_ANGLES_STEP,
  MOUNT_UNITS_STEP,
  REFIT_GUARD_STEP,
} from './steps/setupSteps';
import type { GuideStep } from './timeline';

export type { JobMoves };

export const SETUP_STEP_IDS = ['lockOut', 'mountUnits', 'matchAngles', 'aimLasers'] as const;
export const GUIDE_STEP_IDS = [
  ...SETUP_STEP_IDS,
  'distances',
  'measure',
  'shim',
  'moveSideways',
  'tighten',
  'refitGuard',
] as const;
export type GuideStepId = (typeof GUIDE_STEP_IDS)[number];

const FIXED_STEPS = {
  lockOut: LOCK_OUT_STEP,
  mountUnits: MOUNT_UNITS_STEP,
  matchAngles: MATCH_ANGLES_STEP,
  aimLasers: AIM_LASERS_STEP,
  distances: DISTANCES_STEP,
  measure: MEASURE_STEP,
  tighten: TIGHTEN_STEP,
  refitGuard: REFIT_GUARD_STEP,
};

/** `job` holds vertical moves for `shim` and horizontal moves for `moveSideways`; other steps ignore it. */
export function getGuideStep(stepId: GuideStepId, job?: JobMoves): GuideStep {
  if (stepId === 'shim') return createShimStep(job);
  if (stepId === 'moveSideways') return createMoveSidewaysStep(job);
  return FIXED_STEPS[stepId];
}

/** Adapts a correction step to a job that is not measured with the laser kit. */
export function removeLaserKit(step: GuideStep): GuideStep {
  return {
    ...step,
    initialValues: { ...step.initialValues, brackets: 0 },
    cues: step.cues.map((cue) => ({ ...cue, caption: cue.captionWithoutKit ?? cue.caption })),
  };
}
