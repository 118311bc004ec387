import { computeAngleDifference, normalizeAngle } from '../alignment/angles';
import { type KitSample, MAX_SAMPLE_AGE_MS, type UnitRole, type UnitSample } from './KitLink';
import type { SampleTime } from './unitClock';

export interface TimedSample {
  time: SampleTime;
  sample: UnitSample;
  /** The unit's preceding sample, taken `intervalMs` earlier. */
  previous: UnitSample;
  intervalMs: number;
  /** The unit's sampling period; less than `intervalMs` after lost packets. */
  periodMs: number;
}

/** Beyond half a period the next sample is the nearer partner; the excess keeps the choice from alternating. */
const MAX_SKEW_PERIODS = 0.6;
const MIN_SKEW_LIMIT_MS = 3;
/** Rotation between two samples below which the shaft is at rest: under 1 µm for each mm of misalignment. */
const MAX_REST_ROTATION_DEG = 0.05;
const MAX_INTERPOLATION_INTERVAL_MS = 160;

/**
 * The unit's sample as of `skewMs` earlier, or null when it cannot be known. At rest this is the sample
 * itself, which adds no delay and leaves the noise as measured.
 */
function estimateEarlierSample({ sample, previous, intervalMs }: TimedSample, skewMs: number): UnitSample | null {
  if (skewMs < 1) return sample;
  if (skewMs > intervalMs) return null;
  const rotationDeg = computeAngleDifference(previous.angleDeg, sample.angleDeg);
  if (Math.abs(rotationDeg) <= MAX_REST_ROTATION_DEG) return sample;
  if (intervalMs > MAX_INTERPOLATION_INTERVAL_MS) return null;
  const weight = skewMs / intervalMs;
  return {
    angleDeg: normalizeAngle(sample.angleDeg - weight * rotationDeg),
    detectorMm: sample.detectorMm - weight * (sample.detectorMm - previous.detectorMm),
    isOutOfRange: sample.isOutOfRange || previous.isOutOfRange,
  };
}

/**
 * Returns a function that takes the samples of both units, which have unrelated phases and may arrive in bursts.
 * Each sample is paired with the other unit's nearest in time, as soon as both have arrived.
 */
export function createSamplePairer(onPair: (pair: KitSample) => void): (role: UnitRole, sample: TimedSample) => void {
  /** Unpaired samples, oldest first. They are all from `pendingRole`. */
  const pending: TimedSample[] = [];
  let pendingRole: UnitRole = 'S';

  function emitPair(earlier: TimedSample, later: TimedSample, earlierRole: UnitRole): void {
    const laterSample = estimateEarlierSample(later, later.time.latestMs - earlier.time.latestMs);
    if (!laterSample) return;
    const [stationary, movable] = earlierRole === 'S' ? [earlier.sample, laterSample] : [laterSample, earlier.sample];
    onPair({ timeMs: Math.min(earlier.time.earliestMs, later.time.earliestMs), stationary, movable });
  }

  return function addSample(role, incoming) {
    while (pending[0] && role !== pendingRole) {
      const queued = pending[0];
      const skewMs = incoming.time.latestMs - queued.time.latestMs;
      const earlier = skewMs >= 0 ? queued : incoming;
      const isMatch = Math.abs(skewMs) <= Math.max(MAX_SKEW_PERIODS * earlier.periodMs, MIN_SKEW_LIMIT_MS);
      if (!isMatch && earlier === incoming) return;
      pending.shift();
      if (!isMatch) continue;
      if (earlier === queued) emitPair(queued, incoming, pendingRole);
      else emitPair(incoming, queued, role);
      return;
    }
    pendingRole = role;
    pending.push(incoming);
    while (pending[0] && Math.abs(incoming.time.latestMs - pending[0].time.latestMs) >= MAX_SAMPLE_AGE_MS)
      pending.shift();
  };
}
