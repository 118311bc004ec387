import { checkDialValidity } from '../alignment';
import { DIAL_SLOTS, type DialDistances, type DialSource, type Measurement } from '../domain';
import { isSagMissing } from './dialSetup';

export type DialMeasurement = Measurement & { source: DialSource; distances: DialDistances };

export function isDialMeasurement(measurement: Measurement): measurement is DialMeasurement {
  return 'setup' in measurement.source && measurement.source.method === measurement.distances.instrument;
}

export type DialDefect = 'validityFailed' | 'sagMissing';

/** A known reason why the ± of a dial measurement may understate its error. */
export function findDialDefect(measurement: Measurement): DialDefect | undefined {
  if (!isDialMeasurement(measurement)) return undefined;
  const { method, setup, readings } = measurement.source;
  if (DIAL_SLOTS.some((slot) => checkDialValidity(readings[slot], setup.resolutionMm)?.isValid === false)) {
    return 'validityFailed';
  }
  return isSagMissing(method, setup) ? 'sagMissing' : undefined;
}
