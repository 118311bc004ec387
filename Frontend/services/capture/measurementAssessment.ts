import { findMinimumVarianceAngle, type MeasurementRating, rateMeasurement, type RunDifference } from '../alignment';
import { type DialDefect, findDialDefect } from '../dials/dialMeasurement';
import type { AlignmentSession, Measurement } from '../domain';
import { compareWithPreviousRun, gradeMeasurement } from '../session/sessionResults';

export interface MeasurementAssessment extends Omit<MeasurementRating, 'verdict'> {
  /** A defect of dial readings comes first, because the ± does not cover it. */
  verdict: MeasurementRating['verdict'] | DialDefect;
  /** Comparison with the run before; null when `measurement` is the first since the machine was last moved. */
  runDifferences: RunDifference[] | null;
}

export function assessMeasurement(session: AlignmentSession, measurement: Measurement): MeasurementAssessment {
  const runDifferences = compareWithPreviousRun(session, measurement);
  const rating = rateMeasurement(gradeMeasurement(session, measurement), session.tolerance, runDifferences ?? []);
  return { ...rating, verdict: findDialDefect(measurement) ?? rating.verdict, runDifferences };
}

/** Where to add a reading to `measurement`; null unless it consists of laser readings. */
export function suggestReadingAngle(session: AlignmentSession, measurement: Measurement): number | null {
  if (measurement.source.method !== 'laserReadings') return null;
  return findMinimumVarianceAngle(
    measurement.source.readings.map(({ angleDeg }) => angleDeg),
    assessMeasurement(session, measurement).undecidedKeys,
  );
}
