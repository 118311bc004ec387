import { extent } from 'simple-statistics';

import type { Distances, LaserSweepSource, SweepSample, SweepWarning } from '../../domain';
import { computeAngleDifference } from '../angles';
import { MIN_SPACING_DEG, MIN_SPAN_DEG } from './angleRules';
import { evaluateBeamFit, fitBeams, type LaserEstimate } from './beamFit';
import type { StepLimits } from './beamStep';
import { createNoiseEstimator } from './residualNoise';
import { countSwings, unwrapAngles } from './series';
import { createSinusoidDesign, SingularFitError } from './sinusoidFit';
import { computeSweptArc, isUsableSample, screenSweep } from './sweepScreening';

const SWEEP_STEP_LIMITS: StepLimits = { minMm: 0.012, largeMm: 0.03 };
/** Higher than a sweep's: a bracket that flexes only while the shaft is being turned does not affect the readings. */
const READINGS_STEP_LIMITS: StepLimits = { minMm: 0.02, largeMm: 0.2 };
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

/** `allSamples` are in time order. Throws `SingularFitError`. */
export function createSweepSource(allSamples: readonly SweepSample[]): LaserSweepSource {
  const { samples, unitAngleDifferenceDeg, outlierFraction, hasBacklash, hasSlip } = screenSweep(
    allSamples,
    SWEEP_STEP_LIMITS,
  );
  const anglesDeg = unwrapAngles(samples);
  const { degreesOfFreedom, estimateCovariance } = createNoiseEstimator(createSinusoidDesign(anglesDeg));
  const covariance = estimateCovariance(
    samples.map(({ sMm }) => sMm),
    samples.map(({ mMm }) => mMm),
  );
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
    ...fitBeams(samples.map((sample) => ({ ...sample, covariance }))),
    degreesOfFreedom,
    warnings: conditions.filter(([, isPresent]) => isPresent).map(([warning]) => warning),
  };
}

/** The eight values and their 95% half-widths from one turn of the shaft. Throws `SingularFitError`. */
export function computeSweepAlignment(samples: readonly SweepSample[], distances: Distances): SweepAlignment {
  const source = createSweepSource(samples);
  return { ...evaluateBeamFit(source, distances), warnings: source.warnings };
}

/** Whether the samples from the turns between readings show a slip, which three readings alone never can. */
export function hasSlipBetweenReadings(samples: readonly SweepSample[]): boolean {
  try {
    return screenSweep(samples, READINGS_STEP_LIMITS).hasSlip;
  } catch (error) {
    if (error instanceof SingularFitError) return false;
    throw error;
  }
}
