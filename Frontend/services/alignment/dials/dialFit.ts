import { sum } from 'simple-statistics';

import { type ClockReadings, listClockReadings, type Sinusoid } from '../../domain';
import { createSinusoidDesign } from '../fit/sinusoidFit';
import type { ShaftPosition } from '../geometry';
import { CLOCK_ANGLES_DEG } from './clockPositions';

export interface DialFit {
  /** What the dial would read on a rigid bracket. */
  sinusoid: Sinusoid;
  /** Variances of the two amplitudes, in mm². */
  variance: ShaftPosition;
}

/** Adds the effect of a sag that lowers the bottom reading by `sagMm` and each side by half of it. */
export function addSag(sinusoid: Sinusoid, sagMm: number): Sinusoid {
  return { ...sinusoid, constantMm: sinusoid.constantMm - sagMm / 2, verticalMm: sinusoid.verticalMm + sagMm / 2 };
}

/**
 * Fits three or four readings. A reading's variance is that of rounding to `resolutionMm` or, where it is
 * larger, the scatter that the validity residual shows. Throws `SingularFitError` with fewer than three.
 */
export function fitDial(readings: ClockReadings, sagMm: number, resolutionMm: number): DialFit {
  const observations = listClockReadings(readings);
  const invalid = observations.find(({ valueMm }) => !Number.isFinite(valueMm));
  if (invalid) throw new RangeError(`The reading at position = ${invalid.position} is not finite`);

  const valuesMm = observations.map(({ valueMm }) => valueMm);
  const design = createSinusoidDesign(observations.map(({ position }) => CLOCK_ANGLES_DEG[position]));
  const roundingVariance = resolutionMm ** 2 / 12;
  // The sag was read from the same dial, and half of it enters the vertical amplitude.
  const sagVariance = sagMm === 0 ? 0 : roundingVariance / 4;
  const residualVariance = sum(design.computeResiduals(valuesMm).map((residualMm) => residualMm ** 2));
  const readingVariance = Math.max(roundingVariance, residualVariance);
  const getVariance = (key: keyof Sinusoid): number =>
    readingVariance * sum(design.rows.map(({ influence }) => influence[key] ** 2));
  return {
    sinusoid: addSag(design.fitValues(valuesMm), -sagMm),
    variance: { verticalMm: getVariance('verticalMm') + sagVariance, horizontalMm: getVariance('horizontalMm') },
  };
}
