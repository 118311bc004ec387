import type { DialDistances, DialSource, Measurement } from '../domain';

export type DialMeasurement = Measurement & { source: DialSource; distances: DialDistances };

export function isDialMeasurement(measurement: Measurement): measurement is DialMeasurement {
  return 'setup' in measurement.source && measurement.source.method === measurement.distances.instrument;
}
