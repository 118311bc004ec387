import {
  addCovariances,
  areReadingsConsistent,
  createReadingsSource,
  createSweepSource,
  evaluateLaserSource,
  inspectTrace,
  SingularFitError,
} from '../alignment';
import { type Distances, type LaserSource, MIN_READING_COUNT, type Reading } from '../domain';
import type { SessionEvent } from '../session/sessionReducer';
import { type CaptureBlocker, computeRotation, findReadingBlocker, findSweepEndBlocker } from './captureRules';
import type { SampleTrace } from './sampleTrace';
import type { WindowSnapshot } from './sampleWindow';
import type { StableReading } from './stability';

/** Longer than the pause that it takes to change grip on the shaft. */
const HANDS_FREE_SWEEP_REST_MS = 3000;

export type CaptureTask = 'reading' | 'sweepStart' | 'sweepEnd';

export interface CaptureContext {
  task: CaptureTask;
  readings: readonly Reading[];
  trace: SampleTrace;
  distances: Distances;
}

export type Refusal = 'bracketSlip' | 'readingsDisagree' | 'narrowSpread';

export type CaptureOutcome =
  | { kind: 'accepted'; event: SessionEvent }
  | { kind: 'refused'; refusal: Refusal; event: SessionEvent }
  | { kind: 'sweepStarted' };

export function findCaptureBlocker(
  { task, readings, trace }: CaptureContext,
  snapshot: WindowSnapshot,
): CaptureBlocker | null {
  return task === 'sweepEnd'
    ? findSweepEndBlocker(snapshot, trace.getSweptSector())
    : findReadingBlocker(snapshot, readings, trace.getRotationDeg());
}

export function isHandsFreeCaptureDue(context: CaptureContext, snapshot: WindowSnapshot): boolean {
  if (!snapshot.stableReading || findCaptureBlocker(context, snapshot)) return false;
  return context.task !== 'sweepEnd' || snapshot.restMs >= HANDS_FREE_SWEEP_REST_MS;
}

/**
 * A slip also invalidates the previous measurement as a reference for live values. An added reading that
 * disagrees invalidates the measurement itself, because any of its readings may be the wrong one.
 */
const REFUSAL_EVENTS: Record<Refusal, SessionEvent> = {
  narrowSpread: { type: 'readingsDiscarded' },
  bracketSlip: { type: 'instrumentMoved' },
  readingsDisagree: { type: 'measurementRejected' },
};

function refuseMeasurement(refusal: Refusal): CaptureOutcome {
  return { kind: 'refused', refusal, event: REFUSAL_EVENTS[refusal] };
}

function acceptMeasurement(source: LaserSource, distances: Distances): CaptureOutcome {
  return {
    kind: 'accepted',
    event: { type: 'measurementCompleted', source, estimate: evaluateLaserSource(source, distances) },
  };
}

function captureReading(
  { readings, trace, distances }: CaptureContext,
  means: StableReading,
  takenAt: number,
): CaptureOutcome {
  const rotationDeg = computeRotation(readings, means.angleDeg, trace.getRotationDeg());
  const reading: Reading = { ...means, index: readings.length + 1, takenAt, rotationDeg };
  if (reading.index === 1) {
    trace.restart(reading);
  } else {
    const { hasSlip, stepCovariance } = inspectTrace(trace.getSamples());
    if (hasSlip) return refuseMeasurement('bracketSlip');
    reading.covariance = addCovariances(means.covariance, stepCovariance);
  }
  if (reading.index < MIN_READING_COUNT) return { kind: 'accepted', event: { type: 'readingCaptured', reading } };

  const allReadings = [...readings, reading];
  if (!areReadingsConsistent(allReadings)) return refuseMeasurement('readingsDisagree');
  return acceptMeasurement(createReadingsSource(allReadings), distances);
}

function finishSweep({ trace, distances }: CaptureContext): CaptureOutcome {
  const source = createSweepSource(trace.getSamples());
  if (source.warnings.includes('bracketSlip')) return refuseMeasurement('bracketSlip');
  if (source.warnings.includes('shortArc')) return refuseMeasurement('narrowSpread');
  return acceptMeasurement(source, distances);
}

/** Applies the capture rules again, because the values may have changed since they were drawn. Null when blocked. */
export function runCaptureTask(
  context: CaptureContext,
  snapshot: WindowSnapshot,
  timeMs: number,
): CaptureOutcome | null {
  if (!snapshot.stableReading || findCaptureBlocker(context, snapshot)) return null;
  if (context.task === 'sweepStart') {
    context.trace.restart();
    return { kind: 'sweepStarted' };
  }
  try {
    return context.task === 'reading' ? captureReading(context, snapshot.stableReading, timeMs) : finishSweep(context);
  } catch (error) {
    if (error instanceof SingularFitError) return refuseMeasurement('narrowSpread');
    throw error;
  }
}
