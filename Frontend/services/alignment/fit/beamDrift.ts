import { variance } from 'simple-statistics';

import type { SweepSample } from '../../domain';
import type { BeamKey } from './beamFit';
import { sumProducts } from './covariance';
import type { NoiseEstimator } from './residualNoise';
import type { PairObservation, SinusoidDesign } from './sinusoidFit';

const MIN_DRIFT_STANDARD_ERRORS = 4;
/** At a constant speed over a short arc, less than this share of a drift's variance stays in the residuals. */
const MIN_VISIBLE_FRACTION = 0.002;

/** The drift, linear in time, of each beam at each sample; zero where it does not stand clear of the noise. */
export function estimateDriftErrors(
  samples: readonly SweepSample[],
  design: SinusoidDesign,
  noise: NoiseEstimator,
): PairObservation[] {
  const elapsedTimesMs = samples.map(({ timeMs }) => timeMs - (samples[0]?.timeMs ?? 0));
  const visibleTimesMs = design.computeResiduals(elapsedTimesMs);
  const visibleSumOfSquares = sumProducts(visibleTimesMs, visibleTimesMs);
  const isVisible = variance(visibleTimesMs) > MIN_VISIBLE_FRACTION * variance(elapsedTimesMs);

  function estimateRate(key: BeamKey): number {
    const valuesMm = samples.map((sample) => sample[key]);
    const rate = sumProducts(visibleTimesMs, valuesMm) / visibleSumOfSquares;
    const driftlessMm = valuesMm.map((valueMm, index) => valueMm - rate * (elapsedTimesMs[index] ?? NaN));
    const standardError = Math.sqrt(noise.estimateCovariance(driftlessMm, driftlessMm).first / visibleSumOfSquares);
    return isVisible && Math.abs(rate) >= MIN_DRIFT_STANDARD_ERRORS * standardError ? rate : 0;
  }

  const [sRate, mRate] = [estimateRate('sMm'), estimateRate('mMm')];
  return samples.map(({ angleDeg }, index) => {
    const elapsedMs = elapsedTimesMs[index] ?? NaN;
    return { angleDeg, firstMm: sRate * elapsedMs, secondMm: mRate * elapsedMs };
  });
}
