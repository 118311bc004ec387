import { evaluateLaserSource, evaluateManualSource } from '../alignment';
import {
  type AlignmentEstimate,
  areDistancesEqual,
  type InstrumentDistances,
  type Measurement,
  type MeasurementSource,
} from '../domain';

function evaluateSource(source: MeasurementSource, distances: InstrumentDistances): AlignmentEstimate {
  if (source.method !== 'laserReadings' && source.method !== 'laserSweep')
    return evaluateManualSource(source, distances);
  if (distances.instrument === 'laser') return evaluateLaserSource(source, distances);
  throw new TypeError(`source.method = ${source.method} does not match distances.instrument = ${distances.instrument}`);
}

/** Evaluates again, with `corrected`, every measurement that used the `mistyped` distances. */
export function recalculateMeasurements(
  measurements: readonly Measurement[],
  mistyped: InstrumentDistances,
  corrected: InstrumentDistances,
): Measurement[] {
  return measurements.map((measurement) => {
    if (!areDistancesEqual(measurement.distances, mistyped)) return measurement;
    const { values, uncertainty } = evaluateSource(measurement.source, corrected);
    return { ...measurement, values, uncertainty, distances: corrected };
  });
}
