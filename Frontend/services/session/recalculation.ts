import {
  type AlignmentEstimate,
  areDistancesEqual,
  type InstrumentDistances,
  type Measurement,
  type MeasurementSource,
} from '../domain';

// STUB
function evaluateSource(source: MeasurementSource, distances: InstrumentDistances): AlignmentEstimate {
  throw new Error(`Cannot evaluate source.method = ${source.method} for instrument = ${distances.instrument}`);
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
