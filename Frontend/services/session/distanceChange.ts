import { evaluateLaserSource, evaluateManualSource } from '../alignment';
import {
  type AlignmentEstimate,
  type AlignmentSession,
  areDistancesEqual,
  type InstrumentDistances,
  type Measurement,
  type MeasurementSource,
} from '../domain';
import { hasPartialMeasurement } from './sessionResults';

/** `typo`: the instrument's position is unchanged. `remount`: it was moved, and earlier readings keep their distances. */
export type DistanceChangeCause = 'typo' | 'remount';

/** Whether `distances` replace ones with which readings were taken, so that only the user knows what they mean. */
export function needsChangeCause(session: AlignmentSession, distances: InstrumentDistances): boolean {
  const previous = session.distances;
  // Typed results have no mounting: their distances are dimensions of the machine.
  if (!previous || previous.instrument === 'typed' || areDistancesEqual(previous, distances)) return false;
  return (
    hasPartialMeasurement(session) ||
    session.measurements.some((measurement) => areDistancesEqual(measurement.distances, previous))
  );
}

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
  function correctDistances(distances: InstrumentDistances): InstrumentDistances {
    if (areDistancesEqual(distances, mistyped)) return corrected;
    // The foot spacing belongs to the machine, so an earlier mounting had the same typo.
    if (distances.frontToRearFeet !== mistyped.frontToRearFeet) return distances;
    return { ...distances, frontToRearFeet: corrected.frontToRearFeet };
  }
  return measurements.map((measurement) => {
    const distances = correctDistances(measurement.distances);
    if (areDistancesEqual(distances, measurement.distances)) return measurement;
    const { values, uncertainty } = evaluateSource(measurement.source, distances);
    return { ...measurement, values, uncertainty, distances };
  });
}
