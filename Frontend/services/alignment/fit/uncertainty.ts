import { type AlignmentValues, type FitCovariance, PLANES } from '../../domain';
import { buildAlignmentValues, type ShaftPosition } from '../geometry';

/** Series in 1/ν for the 97.5% quantile of Student's t distribution; within 0.1% from ν = 4. */
const T_QUANTILE_SERIES = [1.959964, 2.372272, 2.822499, 2.555851, 1.589535];

const ORIGIN: ShaftPosition = { verticalMm: 0, horizontalMm: 0 };

/** Half-width of a 95% interval, in standard errors. */
export function computeCoverageFactor(degreesOfFreedom: number): number {
  return T_QUANTILE_SERIES.reduce((total, coefficient, power) => total + coefficient / degreesOfFreedom ** power, 0);
}

/**
 * Half-widths of the 95% intervals of the eight values. `computeValues` must be linear in the two fitted
 * sinusoids. `degreesOfFreedom` is that of the scatter from which `covariance` was estimated.
 */
export function propagateUncertainty(
  covariance: FitCovariance,
  computeValues: (first: ShaftPosition, second: ShaftPosition) => AlignmentValues,
  degreesOfFreedom = Infinity,
): AlignmentValues {
  const terms = PLANES.map((plane) => {
    const unitShift = { ...ORIGIN, [`${plane}Mm`]: 1 };
    return {
      ...covariance[plane],
      firstGain: computeValues(unitShift, ORIGIN),
      secondGain: computeValues(ORIGIN, unitShift),
    };
  });
  return buildAlignmentValues((key) => {
    const variance = terms.reduce(
      (total, { first, second, cross, firstGain, secondGain }) =>
        total +
        first * firstGain[key] ** 2 +
        second * secondGain[key] ** 2 +
        2 * cross * firstGain[key] * secondGain[key],
      0,
    );
    return computeCoverageFactor(degreesOfFreedom) * Math.sqrt(Math.max(variance, 0));
  });
}
