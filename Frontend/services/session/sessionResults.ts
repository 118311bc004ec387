import {
  computeTargetValues,
  getFootPositions,
  gradeAlignment,
  listRunDifferences,
  markPassesInconclusive,
  type RunDifference,
} from '../alignment';
import { findDialDefect } from '../dials/dialMeasurement';
import {
  type AlignmentResult,
  type AlignmentSession,
  COUPLING_KEYS,
  type Measurement,
  type SessionOutcome,
} from '../domain';

/** The measurements taken after `correctionCount` corrections, oldest first; several are repeats. */
export function listRuns(session: AlignmentSession, correctionCount: number): Measurement[] {
  return session.measurements.filter((measurement) => measurement.correctionCount === correctionCount);
}

/** Null when `measurement` is the first run since the machine was last moved. */
export function compareWithPreviousRun(session: AlignmentSession, measurement: Measurement): RunDifference[] | null {
  const runs = listRuns(session, measurement.correctionCount);
  const previousRun = runs[runs.indexOf(measurement) - 1];
  return previousRun ? listRunDifferences(previousRun.values, measurement.values, session.tolerance) : null;
}

/**
 * Grades one of `session.measurements`, or live `values` that have it as their reference, against the session's
 * tolerance and target. A value that does not repeat, or whose dial readings fail the validity rule, cannot pass.
 */
export function gradeMeasurement(
  session: AlignmentSession,
  measurement: Measurement,
  values = measurement.values,
): AlignmentResult {
  const target = computeTargetValues(session.correctionSetup, getFootPositions(measurement.distances));
  const result = gradeAlignment({ values, uncertainty: measurement.uncertainty }, session.tolerance, target);
  if (findDialDefect(measurement) === 'validityFailed') return markPassesInconclusive(result, COUPLING_KEYS);
  return markPassesInconclusive(result, compareWithPreviousRun(session, measurement)?.map(({ key }) => key) ?? []);
}

/** The last run before any correction. */
export function findAsFoundMeasurement(session: AlignmentSession): Measurement | undefined {
  return listRuns(session, 0).at(-1);
}

/** Whether a correction was started after the last measurement. */
export function hasUnmeasuredCorrection(session: AlignmentSession): boolean {
  return session.correctionCount > (session.measurements.at(-1)?.correctionCount ?? 0);
}

/** Whether the session holds readings of a measurement that is not complete. */
export function hasPartialMeasurement({ readings, manualEntry }: AlignmentSession): boolean {
  return readings.length > 0 || manualEntry !== null;
}

/** Whether `manualEntry` is the reopened entry of the last measurement. */
export function isEditingMeasurement({ isExtendingMeasurement, instrument }: AlignmentSession): boolean {
  return isExtendingMeasurement && instrument !== 'laser';
}

/** Whether the session holds anything that the user measured. */
export function hasMeasuredData(session: AlignmentSession): boolean {
  return session.measurements.length > 0 || hasPartialMeasurement(session);
}

/** Returns null when the session has no measurement. */
export function computeSessionOutcome(session: AlignmentSession): SessionOutcome | null {
  const asFoundMeasurement = findAsFoundMeasurement(session);
  const lastMeasurement = session.measurements.at(-1);
  if (!asFoundMeasurement || !lastMeasurement) return null;

  const asFound = gradeMeasurement(session, asFoundMeasurement);
  const asLeft = gradeMeasurement(session, lastMeasurement, session.liveValues ?? lastMeasurement.values);
  if (session.liveValues) return { asFound, asLeft, asLeftBasis: 'live' };
  if (hasUnmeasuredCorrection(session)) return { asFound, asLeft, asLeftBasis: 'unverified' };
  return { asFound, asLeft, asLeftBasis: lastMeasurement === asFoundMeasurement ? 'unchanged' : 'remeasured' };
}

/** Whether the session would combine earlier readings with new ones from the same mounting. */
export function dependsOnMounting(session: AlignmentSession): boolean {
  if (session.instrument === 'typed' || isEditingMeasurement(session)) return false;
  const hasLiveReference =
    session.instrument === 'laser' && session.measurements.length > 0 && !session.isReferenceLost;
  return hasPartialMeasurement(session) || hasLiveReference;
}
