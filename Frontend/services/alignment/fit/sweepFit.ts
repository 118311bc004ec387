import { extent } from 'simple-statistics';

import type { Distances, LaserSweepSource, PairCovariance, SweepSample, SweepWarning } from '../../domain';
import { computeAngleDifference } from '../angles';
import { MIN_SPACING_DEG, MIN_SPAN_DEG } from './angleRules';
import { estimateDriftErrors } from './beamDrift';
import { evaluateBeamFit, fitBeams, type LaserEstimate } from './beamFit';
import type { BeamStep } from './beamStep';
import { createJointCovariance, ZERO_COVARIANCE } from './covariance';
import { createNoiseEstimator } from './residualNoise';
import { countSwings, unwrapAngles } from './series';
import { addSystematicError, createSinusoidDesign, type PairObservation, SingularFitError } from './sinusoidFit';
import { computeSweptArc, isUsableSample, screenSweep, type StepLimits } from './sweepScreening';

const SWEEP_STEP_LIMITS: StepLimits = { slipMm: 0.012, largeMm: 0.03 };
/** Higher than a sweep's: a bracket that flexes only while the shaft is being turned does not affect the readings. */
const READINGS_STEP_LIMITS: StepLimits = { slipMm: 0.02, largeMm: 0.2 };
const MIN_REVERSAL_DEG = 3;
const MIN_GAP_MS = 500;
const MIN_GAP_DEG = 3;
const MAX_OUTLIER_FRACTION = 0.02;

export interface SweepAlignment extends LaserEstimate {
  warnings: SweepWarning[];
}

function hasGap(samples: readonly SweepSample[]): boolean {
  return samples.some((sample, index) => {
    const previous = samples[index - 1] ?? sample;
    const rotationDeg = Math.abs(computeAngleDifference(previous.angleDeg, sample.angleDeg));
    return !isUsableSample(sample) || (sample.timeMs - previous.timeMs >= MIN_GAP_MS && rotationDeg >= MIN_GAP_DEG);
  });
}

/** Whether three of the angles would meet the rules for three readings. */
function hasSufficientSpread(unwrappedAnglesDeg: number[]): boolean {
  const [minDeg, maxDeg] = extent(unwrappedAnglesDeg);
  return (
    Math.round(maxDeg - minDeg) >= MIN_SPAN_DEG &&
    unwrappedAnglesDeg.some((angleDeg) => Math.min(angleDeg - minDeg, maxDeg - angleDeg) >= MIN_SPACING_DEG)
  );
}

function listStepErrors(anglesDeg: readonly number[], step: BeamStep | null): PairObservation[] {
  return anglesDeg.map((angleDeg, index) =>
    !step || index < step.index
      ? { angleDeg, firstMm: 0, secondMm: 0 }
      : { angleDeg, firstMm: step.sMm, secondMm: step.mMm },
  );
}

/** `allSamples` are in time order. Throws `SingularFitError`. */
export function createSweepSource(allSamples: readonly SweepSample[]): LaserSweepSource {
  const { samples, unitAngleDifferenceDeg, outlierFraction, hasBacklash, hasSlip, step } = screenSweep(
    allSamples,
    SWEEP_STEP_LIMITS,
  );
  const anglesDeg = unwrapAngles(samples);
  const design = createSinusoidDesign(anglesDeg);
  const noiseEstimator = createNoiseEstimator(design);
  const noise = noiseEstimator.estimateCovariance(
    samples.map(({ sMm }) => sMm),
    samples.map(({ mMm }) => mMm),
  );
  const { fit, covariance } = fitBeams(samples.map((sample) => ({ ...sample, covariance: noise })));
  const systematicErrors = [listStepErrors(anglesDeg, step), estimateDriftErrors(samples, design, noiseEstimator)];
  const conditions: [SweepWarning, boolean][] = [
    ['bracketSlip', hasSlip],
    ['shortArc', !hasSufficientSpread(anglesDeg)],
    ['backlash', hasBacklash],
    ['reversal', countSwings(unwrapAngles(allSamples.filter(isUsableSample)), MIN_REVERSAL_DEG) > 1],
    ['gap', hasGap(allSamples)],
    ['outliers', outlierFraction > MAX_OUTLIER_FRACTION],
  ];
  return {
    method: 'laserSweep',
    sampleCount: samples.length,
    arcDeg: computeSweptArc(samples),
    unitAngleDifferenceDeg,
    fit,
    covariance: systematicErrors.reduce(addSystematicError, covariance),
    degreesOfFreedom: noiseEstimator.degreesOfFreedom,
    warnings: conditions.filter(([, isPresent]) => isPresent).map(([warning]) => warning),
  };
}

/** The eight values and their 95% half-widths from one turn of the shaft. Throws `SingularFitError`. */
export function computeSweepAlignment(samples: readonly SweepSample[], distances: Distances): SweepAlignment {
  const source = createSweepSource(samples);
  return { ...evaluateBeamFit(source, distances), warnings: source.warnings };
}

/**
 * Looks for a step in the samples between readings, which three readings alone can never show.
 * `stepCovariance` is the error to allow for when the step is too small to count as a slip.
 */
export function inspectTrace(samples: readonly SweepSample[]): { hasSlip: boolean; stepCovariance: PairCovariance } {
  try {
    const { hasSlip, step } = screenSweep(samples, READINGS_STEP_LIMITS);
    return { hasSlip, stepCovariance: step ? createJointCovariance(step.sMm, step.mMm) : ZERO_COVARIANCE };
  } catch (error) {
    if (error instanceof SingularFitError) return { hasSlip: false, stepCovariance: ZERO_COVARIANCE };
    throw error;
  }
}
