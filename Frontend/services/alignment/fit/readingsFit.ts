import { mean } from 'simple-statistics';

import {
  type BeamReading,
  type LaserReadingsSource,
  MIN_READING_COUNT,
  type PairCovariance,
  type Reading,
} from '../../domain';
import { clampNumber } from '../../utils/numbers';
import { type BeamKey, type BeamObservation, fitBeams, type UncertainBeamFit } from './beamFit';
import {
  addCovariances,
  createCosineBasis,
  estimateLongRunCovariance,
  sumProducts,
  ZERO_COVARIANCE,
} from './covariance';
import { createSinusoidDesign } from './sinusoidFit';

/** Degrees of freedom of one reading's scatter. Faster cosines would miss most of the air turbulence. */
const READING_COSINE_COUNT = 2;
/** Rounding variance of a detector with 1 µm steps, which a window without scatter does not average away. */
const MIN_READING_VARIANCE = 0.001 ** 2 / 12;
const MAX_CORRELATION = 0.6;
const MAX_RESIDUAL_MM = 0.02;
const MAX_RESIDUAL_STANDARD_ERRORS = 5;

function computeDeviations(samples: readonly Pick<BeamReading, BeamKey>[], key: BeamKey): number[] {
  const meanMm = mean(samples.map((sample) => sample[key]));
  return samples.map((sample) => sample[key] - meanMm);
}

/** Correlation between consecutive deviations; 0 for a series without scatter. */
function computeAutocorrelation(deviationsMm: readonly number[]): number {
  return sumProducts(deviationsMm.slice(1), deviationsMm) / sumProducts(deviationsMm, deviationsMm) || 0;
}

/** Covariance of the means of `samples`, which are in time order and at one shaft angle. */
export function estimateMeanCovariance(samples: readonly Pick<BeamReading, BeamKey>[]): PairCovariance {
  const deviationsMm = [computeDeviations(samples, 'sMm'), computeDeviations(samples, 'mMm')] as const;
  const basis = createCosineBasis(samples.length, READING_COSINE_COUNT);
  const { first, second, cross } = estimateLongRunCovariance(...deviationsMm, basis, READING_COSINE_COUNT);
  // Correlated noise also has components slower than the window, which no cosine within the window measures.
  const correlation = clampNumber(mean(deviationsMm.map(computeAutocorrelation)), 0, MAX_CORRELATION);
  const effectiveCount = samples.length * (1 - correlation);
  return {
    first: Math.max(first / effectiveCount, MIN_READING_VARIANCE),
    second: Math.max(second / effectiveCount, MIN_READING_VARIANCE),
    cross: cross / effectiveCount,
  };
}

/** For each beam, the variance of the readings about the fit, and the variance that their scatter explains. */
function compareVariances(
  readings: readonly BeamObservation[],
): Record<BeamKey, { residual: number; scatter: number }> {
  const { computeResiduals } = createSinusoidDesign(readings.map(({ angleDeg }) => angleDeg));
  const compareBeam = (key: BeamKey, term: keyof PairCovariance): { residual: number; scatter: number } => {
    const residualsMm = computeResiduals(readings.map((reading) => reading[key]));
    return {
      residual: sumProducts(residualsMm, residualsMm) / Math.max(readings.length - MIN_READING_COUNT, 1),
      scatter: mean(readings.map(({ covariance = ZERO_COVARIANCE }) => covariance[term])),
    };
  };
  return { sMm: compareBeam('sMm', 'first'), mMm: compareBeam('mMm', 'second') };
}

/** False when no sinusoid passes near all of the readings. Three readings always agree. */
export function areReadingsConsistent(readings: readonly BeamObservation[]): boolean {
  return Object.values(compareVariances(readings)).every(
    ({ residual, scatter }) => residual <= Math.max(MAX_RESIDUAL_MM ** 2, MAX_RESIDUAL_STANDARD_ERRORS ** 2 * scatter),
  );
}

/** Fits `readings`. Disagreement between them beyond their own scatter widens the covariance. */
export function fitReadings(readings: readonly BeamObservation[]): UncertainBeamFit {
  const variances = compareVariances(readings);
  const getExcess = (key: BeamKey): number => Math.max(variances[key].residual - variances[key].scatter, 0);
  const excess = { first: getExcess('sMm'), second: getExcess('mMm'), cross: 0 };
  return {
    ...fitBeams(
      readings.map((reading) => ({
        ...reading,
        covariance: addCovariances(reading.covariance ?? ZERO_COVARIANCE, excess),
      })),
    ),
    degreesOfFreedom: READING_COSINE_COUNT * readings.length,
  };
}

/** Throws `SingularFitError`. */
export function createReadingsSource(readings: readonly Reading[]): LaserReadingsSource {
  return { method: 'laserReadings', readings: [...readings], fit: fitBeams(readings).fit };
}
