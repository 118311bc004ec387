import { variance } from 'simple-statistics';

import type { SweepSample } from '../../domain';
import { toRadians } from '../angles';
import type { BeamKey } from './beamFit';
import { createNoiseEstimator } from './residualNoise';
import { addSinusoids, createSinusoidDesign, type SinusoidDesign, ZERO_SINUSOID } from './sinusoidFit';

const MIN_STEP_MM = 0.003;
const MIN_STEP_STANDARD_ERRORS = 5;
/** Vibration adds almost nothing to the long-run variance, but half a cycle of it resembles a step. */
const VIBRATION_VARIANCE_FACTOR = 2.5;
/** Below this, a sinusoid can take the shape of the step, as when the samples lie at three angles only. */
const MIN_EFFECTIVE_SAMPLE_COUNT = 0.2;

/** A lasting change in the beams, from sample `index` on. */
export interface BeamStep extends Record<BeamKey, number> {
  index: number;
  /** The variance of one sample, divided by the variance of the step's estimate. */
  effectiveSampleCount: number;
}

/** Fits a sinusoid plus a step at every index, by running sums, and returns the step that explains most. */
function scanForStep(samples: readonly SweepSample[], { rows, computeResiduals }: SinusoidDesign): BeamStep | null {
  const sResidualsMm = computeResiduals(samples.map(({ sMm }) => sMm));
  const mResidualsMm = computeResiduals(samples.map(({ mMm }) => mMm));
  const totals = { sMm: 0, mMm: 0, cosine: 0, sine: 0, influence: ZERO_SINUSOID };
  let bestStep: BeamStep | null = null;
  let bestScore = 0;
  for (const [rowIndex, { angleDeg, influence }] of rows.entries()) {
    totals.sMm += sResidualsMm[rowIndex] ?? NaN;
    totals.mMm += mResidualsMm[rowIndex] ?? NaN;
    totals.cosine += Math.cos(toRadians(angleDeg));
    totals.sine += Math.sin(toRadians(angleDeg));
    totals.influence = addSinusoids(totals.influence, influence);

    const index = rowIndex + 1;
    const { constantMm, verticalMm, horizontalMm } = totals.influence;
    const effectiveSampleCount = index - (constantMm * index + verticalMm * totals.cosine + horizontalMm * totals.sine);
    const score = (totals.sMm ** 2 + totals.mMm ** 2) / effectiveSampleCount;
    if (effectiveSampleCount < MIN_EFFECTIVE_SAMPLE_COUNT || score <= bestScore) continue;
    bestScore = score;
    bestStep = {
      index,
      effectiveSampleCount,
      sMm: -totals.sMm / effectiveSampleCount,
      mMm: -totals.mMm / effectiveSampleCount,
    };
  }
  return bestStep;
}

/**
 * `samples` are in time order and free of outliers. Returns null when no step stands clear of the residuals.
 * From `largeMm` on, slow residuals cannot hide a step: they may be a second slip.
 */
export function findBeamStep(samples: readonly SweepSample[], largeMm: number): BeamStep | null {
  const design = createSinusoidDesign(samples.map(({ angleDeg }) => angleDeg));
  const step = scanForStep(samples, design);
  if (!step) return null;
  const key = Math.abs(step.sMm) > Math.abs(step.mMm) ? 'sMm' : 'mMm';
  const sizeMm = Math.abs(step[key]);
  if (sizeMm < MIN_STEP_MM) return null;

  const steplessMm = samples.map((sample, index) => sample[key] - (index < step.index ? 0 : step[key]));
  const residualVariance = variance(design.computeResiduals(steplessMm));
  const longRunVariance =
    sizeMm >= largeMm ? 0 : createNoiseEstimator(design).estimateCovariance(steplessMm, steplessMm).first;
  const noiseVariance = Math.max(longRunVariance, VIBRATION_VARIANCE_FACTOR * residualVariance);
  return sizeMm >= MIN_STEP_STANDARD_ERRORS * Math.sqrt(noiseVariance / step.effectiveSampleCount) ? step : null;
}
