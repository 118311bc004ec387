import type { PairCovariance } from '../../domain';

export const ZERO_COVARIANCE: PairCovariance = { first: 0, second: 0, cross: 0 };

/** Returns `total + term * factor`. */
export function addCovariances(total: PairCovariance, term: PairCovariance, factor = 1): PairCovariance {
  return {
    first: total.first + term.first * factor,
    second: total.second + term.second * factor,
    cross: total.cross + term.cross * factor,
  };
}

/** Covariance of one error source that shifts both values at once, by the given standard deviations. */
export function createJointCovariance(firstMm: number, secondMm: number): PairCovariance {
  return { first: firstMm ** 2, second: secondMm ** 2, cross: firstMm * secondMm };
}

export function sumProducts(first: readonly number[], second: readonly number[]): number {
  return first.reduce((total, value, index) => total + value * (second[index] ?? NaN), 0);
}

/** The `cosineCount` slowest orthonormal cosines over `length` samples, without the constant. */
export function createCosineBasis(length: number, cosineCount: number): number[][] {
  const amplitude = Math.sqrt(2 / length);
  return Array.from({ length: cosineCount }, (_, order) =>
    Array.from({ length }, (__, index) => amplitude * Math.cos((Math.PI * (order + 1) * (index + 0.5)) / length)),
  );
}

/**
 * Long-run covariance of two residual series, by the equal-weighted cosine estimator: the covariance that
 * independent samples would need to disturb a slow fit as much as these correlated ones do.
 */
export function estimateLongRunCovariance(
  firstResidualsMm: readonly number[],
  secondResidualsMm: readonly number[],
  basis: readonly (readonly number[])[],
  degreesOfFreedom: number,
): PairCovariance {
  return basis
    .map((cosine) =>
      createJointCovariance(sumProducts(cosine, firstResidualsMm), sumProducts(cosine, secondResidualsMm)),
    )
    .reduce((total, term) => addCovariances(total, term, 1 / degreesOfFreedom), ZERO_COVARIANCE);
}
