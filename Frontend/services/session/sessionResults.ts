import { computeTargetValues, getFootPositions, gradeAlignment } from '../alignment';
import type { AlignmentResult, AlignmentSession, Measurement, SessionOutcome } from '../domain';

/** Grades `measurement` against the session's tolerance and target. */
export function gradeMeasurement(
  session: AlignmentSession,
  measurement: Pick<Measurement, 'values' | 'uncertainty' | 'distances'>,
): AlignmentResult {
  const target = computeTargetValues(session.correctionSetup, getFootPositions(measurement.distances));
  return gradeAlignment(measurement, session.tolerance, target);
}

/** The measurements taken after `correctionCount` corrections, oldest first; several are repeats. */
export function listRuns(session: AlignmentSession, correctionCount: number): Measurement[] {
  return session.measurements.filter((measurement) => measurement.correctionCount === correctionCount);
}

/** The last run before any correction. */
export function findAsFoundMeasurement(session: AlignmentSession): Measurement | undefined {
  return listRuns(session, 0).at(-1);
}

/** Whether a correction was started after the last measurement. */
export function hasUnmeasuredCorrection(session: AlignmentSession): boolean {
  return session.correctionCount > (session.measurements.at(-1)?.correctionCount ?? 0);
}

/** Whether the session holds anything that the user measured. */
export function hasMeasuredData(session: AlignmentSession): boolean {
  return session.readings.length > 0 || session.measurements.length > 0 || session.manualEntry !== null;
}

/** Returns null when the session has no measurement. */
export function computeSessionOutcome(session: AlignmentSession): SessionOutcome | null {
  const asFoundMeasurement = findAsFoundMeasurement(session);
  const lastMeasurement = session.measurements.at(-1);
  if (!asFoundMeasurement || !lastMeasurement) return null;

  const asFound = gradeMeasurement(session, asFoundMeasurement);
  const asLeft = gradeMeasurement(session, {
    ...lastMeasurement,
    values: session.liveValues ?? lastMeasurement.values,
  });
  if (session.liveValues) return { asFound, asLeft, asLeftBasis: 'live' };
  if (hasUnmeasuredCorrection(session)) return { asFound, asLeft, asLeftBasis: 'unverified' };
  return { asFound, asLeft, asLeftBasis: lastMeasurement === asFoundMeasurement ? 'unchanged' : 'remeasured' };
}

/** Whether the session would combine earlier readings with new ones from the same mounting. */
export function dependsOnMounting(session: AlignmentSession): boolean {
  if (session.instrument === 'typed') return false;
  const hasLiveReference =
    session.instrument === 'laser' && session.measurements.length > 0 && !session.isReferenceLost;
  return session.readings.length > 0 || session.manualEntry !== null || hasLiveReference;
}
