import { sum } from 'simple-statistics';

import type { PairCovariance } from '../../domain';
import { createCosineBasis, estimateLongRunCovariance, sumProducts } from './covariance';
import type { SinusoidDesign } from './sinusoidFit';

/** Over a 10 s sweep these reach 0.45 Hz, which is within the band of air turbulence. */
const COSINE_COUNT = 9;

export interface NoiseEstimator {
  degreesOfFreedom: number;
  /** Long-run covariance of two series of values about their fitted sinusoids. */
  estimateCovariance: (firstMm: readonly number[], secondMm: readonly number[]) => PairCovariance;
}

/** `design` has its rows in time order. */
export function createNoiseEstimator({ rows, computeResiduals }: SinusoidDesign): NoiseEstimator {
  const basis = createCosineBasis(rows.length, Math.min(COSINE_COUNT, rows.length - 1));
  // The fit absorbs part of each cosine, and the noise in that part with it.
  const degreesOfFreedom = Math.max(sum(basis.map((cosine) => sumProducts(cosine, computeResiduals(cosine)))), 1);
  return {
    degreesOfFreedom,
    estimateCovariance: (firstMm, secondMm) =>
      estimateLongRunCovariance(computeResiduals(firstMm), computeResiduals(secondMm), basis, degreesOfFreedom),
  };
}
