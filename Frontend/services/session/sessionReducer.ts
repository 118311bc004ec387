import { hasMeasuredSpans } from '../dials/dialSetup';
import {
  type AlignmentEstimate,
  type AlignmentSession,
  type AlignmentValues,
  areDistancesEqual,
  type CorrectionLog,
  type CorrectionSetup,
  type DistanceEntry,
  type Instrument,
  type InstrumentDistances,
  isSessionOpen,
  type ManualEntry,
  type MeasurementSource,
  type Plane,
  type Reading,
} from '../domain';
import { hasRecordedMove, propagateCorrectionData } from './correctionProgress';
import { type DistanceChangeCause, needsChangeCause, recalculateMeasurements } from './distanceChange';
import { hasUnmeasuredCorrection, isEditingMeasurement } from './sessionResults';

/** What live correction had recorded at one moment. */
export type LiveProgress = Pick<AlignmentSession, 'liveValues' | 'correctionLog'>;

export type SessionEvent =
  /** `distances` are the machine's stored distances for `instrument`. */
  | { type: 'instrumentSelected'; instrument: Instrument; distances: InstrumentDistances | null }
  /** Distances that a tool opened from Setup has asked for. */
  | { type: 'distancesEntered'; distances: InstrumentDistances }
  | { type: 'lockoutConfirmed' }
  | { type: 'distanceEntryChanged'; distanceEntry: DistanceEntry }
  /** Ignored without a `cause` where `needsChangeCause` asks for one. */
  | { type: 'distancesConfirmed'; distances: InstrumentDistances; cause?: DistanceChangeCause }
  /** Ignored unless `reading.index` is the next index. The last reading of a set goes in `measurementCompleted`. */
  | { type: 'readingCaptured'; reading: Reading }
  | { type: 'readingsDiscarded' }
  | { type: 'manualEntryChanged'; manualEntry: ManualEntry | null }
  | { type: 'measurementCompleted'; source: MeasurementSource; estimate: AlignmentEstimate }
  | { type: 'extraReadingRequested' }
  /** `manualEntry` is that of the last measurement, which the next `measurementCompleted` replaces. */
  | { type: 'manualEntryReopened'; manualEntry: ManualEntry }
  /** A repeat, or a re-measure if a correction was started since the last measurement. */
  | { type: 'measurementRequested' }
  /** The user states that the machine was moved before the last measurement, which was taken as a repeat. */
  | { type: 'moveDeclared' }
  | { type: 'correctionStarted' }
  /** The user states that the machine was not moved since the last measurement. */
  | { type: 'correctionCancelled' }
  | { type: 'correctionPlaneSelected'; plane: Plane }
  | { type: 'liveValuesRecorded'; values: AlignmentValues | null }
  /** The instrument was re-aimed or remounted: partial readings and the live reference no longer hold. */
  | { type: 'instrumentMoved' }
  /** The readings contradict each other, which also invalidates a measurement that they were to extend. */
  | { type: 'measurementRejected' }
  | { type: 'correctionDataChanged'; setup?: Partial<CorrectionSetup>; log?: Partial<CorrectionLog> }
  | { type: 'distancesReopened' }
  | { type: 'steppedBack' }
  /** `progress` replaces whatever was recorded after it. */
  | { type: 'finished'; progress?: LiveProgress }
  | { type: 'abandoned' };

type SessionChanges = Partial<AlignmentSession>;

const NO_PARTIAL_MEASUREMENT = {
  readings: [],
  isExtendingMeasurement: false,
  manualEntry: null,
} satisfies SessionChanges;

function getBackChanges(session: AlignmentSession): SessionChanges | null {
  const hasMeasurement = session.measurements.length > 0;
  switch (session.state) {
    case 'distances':
      return { state: hasMeasurement ? 'results' : 'setup' };
    case 'measuring':
      if (session.isExtendingMeasurement) return { state: 'results', ...NO_PARTIAL_MEASUREMENT };
      return { state: hasMeasurement ? 'results' : 'distances' };
    case 'correcting':
      return { state: 'results' };
    default:
      return null;
  }
}

export function canStepBack(session: AlignmentSession): boolean {
  return getBackChanges(session) !== null;
}

function getDistanceChanges(
  session: AlignmentSession,
  distances: InstrumentDistances,
  cause: DistanceChangeCause | undefined,
): SessionChanges | null {
  if (!cause && needsChangeCause(session, distances)) return null;
  const changes = { distances, distanceEntry: null };
  if (cause === 'remount') return { ...changes, ...NO_PARTIAL_MEASUREMENT, isReferenceLost: true, state: 'measuring' };

  const measurements = recalculateMeasurements(session.measurements, session.distances ?? distances, distances);
  const isRecalculated = measurements.some((measurement, index) => measurement !== session.measurements[index]);
  const lastMeasurement = measurements.at(-1);
  const hasResult = lastMeasurement && areDistancesEqual(lastMeasurement.distances, distances);
  return {
    ...changes,
    ...(isRecalculated && { measurements, liveValues: null }),
    state: hasResult ? 'results' : 'measuring',
  };
}

function getEventChanges(session: AlignmentSession, event: SessionEvent, timeMs: number): SessionChanges | null {
  const { state, measurements, distances, correctionCount } = session;
  const lastMeasurement = measurements.at(-1);
  switch (event.type) {
    case 'instrumentSelected':
      if (event.instrument === session.instrument) return null;
      return {
        ...NO_PARTIAL_MEASUREMENT,
        state: state === 'setup' ? 'setup' : 'distances',
        instrument: event.instrument,
        distances: event.distances,
        distanceEntry: null,
        isReferenceLost: true,
      };
    case 'distancesEntered':
      if (state !== 'setup' || event.distances.instrument !== session.instrument) return null;
      return { distances: event.distances, distanceEntry: null };
    case 'lockoutConfirmed':
      return state === 'setup' ? { state: 'distances' } : null;
    case 'distanceEntryChanged':
      return state === 'distances' ? { distanceEntry: event.distanceEntry } : null;
    case 'distancesConfirmed':
      if (state !== 'distances' || event.distances.instrument !== session.instrument) return null;
      return getDistanceChanges(session, event.distances, event.cause);
    case 'readingCaptured':
      if (state !== 'measuring' || event.reading.index !== session.readings.length + 1) return null;
      return { readings: [...session.readings, event.reading] };
    case 'readingsDiscarded':
      return NO_PARTIAL_MEASUREMENT;
    case 'manualEntryChanged':
      return state === 'measuring' ? { manualEntry: event.manualEntry } : null;
    case 'measurementCompleted': {
      if (state !== 'measuring' || !distances) return null;
      const { values, uncertainty } = event.estimate;
      if (lastMeasurement && isEditingMeasurement(session)) {
        // Nothing was measured again, so `takenAt` and `isReferenceLost` are unchanged.
        const edited = { ...lastMeasurement, values, uncertainty, source: event.source };
        return { ...NO_PARTIAL_MEASUREMENT, state: 'results', measurements: [...measurements.slice(0, -1), edited] };
      }
      const measurement = { values, uncertainty, source: event.source, distances, correctionCount, takenAt: timeMs };
      return {
        ...NO_PARTIAL_MEASUREMENT,
        state: 'results',
        measurements: [...(session.isExtendingMeasurement ? measurements.slice(0, -1) : measurements), measurement],
        liveValues: null,
        isReferenceLost: false,
        correctionPlane: 'vertical',
      };
    }
    case 'extraReadingRequested':
      if (state !== 'results' || lastMeasurement?.source.method !== 'laserReadings') return null;
      if (session.isReferenceLost || lastMeasurement.correctionCount < correctionCount) return null;
      return { state: 'measuring', readings: lastMeasurement.source.readings, isExtendingMeasurement: true };
    case 'manualEntryReopened':
      if (state !== 'results' || lastMeasurement?.source.method !== event.manualEntry.method) return null;
      if (hasUnmeasuredCorrection(session) || !hasMeasuredSpans(session)) return null;
      return { state: 'measuring', manualEntry: event.manualEntry, isExtendingMeasurement: true };
    case 'measurementRequested':
      if (state !== 'results' && state !== 'correcting') return null;
      return { state: distances ? 'measuring' : 'distances' };
    case 'moveDeclared':
      if (state !== 'results' || !lastMeasurement || measurements.at(-2)?.correctionCount !== correctionCount)
        return null;
      return {
        correctionCount: correctionCount + 1,
        measurements: [...measurements.slice(0, -1), { ...lastMeasurement, correctionCount: correctionCount + 1 }],
      };
    case 'correctionStarted':
      if (state !== 'results' || !lastMeasurement) return null;
      // Readings from before a move cannot be combined with readings from after it.
      return { ...NO_PARTIAL_MEASUREMENT, state: 'correcting', correctionCount: lastMeasurement.correctionCount + 1 };
    case 'correctionCancelled':
      if (!lastMeasurement || !hasUnmeasuredCorrection(session) || hasRecordedMove(session, lastMeasurement))
        return null;
      return {
        state: 'results',
        correctionCount: lastMeasurement.correctionCount,
        correctionPlane: 'vertical',
        liveValues: null,
        correctionLog: { ...session.correctionLog, trackedPose: null, prediction: null },
      };
    case 'correctionPlaneSelected':
      return state === 'correcting' ? { correctionPlane: event.plane } : null;
    case 'liveValuesRecorded':
      return state === 'correcting' ? { liveValues: event.values } : null;
    case 'instrumentMoved':
      return { ...NO_PARTIAL_MEASUREMENT, isReferenceLost: true };
    case 'measurementRejected':
      if (state !== 'measuring') return null;
      return {
        ...NO_PARTIAL_MEASUREMENT,
        isReferenceLost: true,
        measurements: session.isExtendingMeasurement ? measurements.slice(0, -1) : measurements,
      };
    case 'correctionDataChanged':
      return {
        // An unchanged setup keeps its identity, on which the plan and the machine's copy depend.
        correctionSetup: event.setup ? { ...session.correctionSetup, ...event.setup } : session.correctionSetup,
        correctionLog: { ...session.correctionLog, ...event.log },
      };
    case 'distancesReopened':
      return state === 'results' ? { state: 'distances' } : null;
    case 'steppedBack':
      return getBackChanges(session);
    case 'finished':
      return { ...event.progress, state: 'done' };
    case 'abandoned':
      return { state: 'abandoned' };
  }
}

export function acceptsEvent(session: AlignmentSession, event: SessionEvent): boolean {
  return reduceSession(session, event, session.lastActivityAt) !== session;
}

/** Returns `session` itself when `event` does not apply in its state, which makes repeated events harmless. */
export function reduceSession(session: AlignmentSession, event: SessionEvent, timeMs: number): AlignmentSession {
  // An abandoned session keeps its time, so that its report is dated when the work was done.
  if (session.state === 'abandoned' && event.type === 'finished') return { ...session, state: 'done' };
  if (!isSessionOpen(session)) return session;
  const changes = getEventChanges(session, event, timeMs);
  return changes ? propagateCorrectionData(session, { ...session, ...changes, lastActivityAt: timeMs }) : session;
}
