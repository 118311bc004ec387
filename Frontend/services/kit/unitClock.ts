/** Largest relative rate error between a unit's clock and the phone's. */
const MAX_DRIFT = 500e-6;
/** Both clocks count whole milliseconds. */
const QUANTIZATION_MS = 2;

/** Bounds, on the app's clock, on the time at which a sample was taken. */
export interface SampleTime {
  /** Never later than the true time, however late packets arrive, so it decides freshness. */
  earliestMs: number;
  /** Late by the fastest delivery seen. That is nearly the same for both units, so it decides pairing. */
  latestMs: number;
}

/** Maps a unit's 32-bit clock, which is unrelated to the app's and drifts, to the app's clock. */
export interface UnitClock {
  /** The unit's clock read `unitTimeMs` at some time from `requestTimeMs` to `responseTimeMs`. */
  recordClockRead: (unitTimeMs: number, requestTimeMs: number, responseTimeMs: number) => void;
  /** Returns null before the first clock read, and for a sample that arrived before it can have been taken. */
  mapSampleTime: (unitTimeMs: number, arrivalTimeMs: number) => SampleTime | null;
}

/** Signed difference of two readings of a clock that wraps at 2^32. */
export function computeElapsedUnitTime(fromMs: number, toMs: number): number {
  return (toMs - fromMs) | 0;
}

export function createUnitClock(): UnitClock {
  let reference: (SampleTime & { unitTimeMs: number }) | null = null;

  /** Intersects `observed` with the bounds extrapolated from the reference; null when they contradict each other. */
  function narrowBounds(unitTimeMs: number, observed: SampleTime): SampleTime | null {
    if (!reference) return null;
    const elapsedMs = computeElapsedUnitTime(reference.unitTimeMs, unitTimeMs);
    const driftMs = Math.abs(elapsedMs) * MAX_DRIFT;
    const earliestMs = Math.max(observed.earliestMs, reference.earliestMs + elapsedMs - driftMs);
    const latestMs = Math.min(observed.latestMs, reference.latestMs + elapsedMs + driftMs);
    if (earliestMs > latestMs + QUANTIZATION_MS) return null;
    if (elapsedMs >= 0) reference = { unitTimeMs, earliestMs, latestMs };
    return { earliestMs, latestMs };
  }

  return {
    recordClockRead(unitTimeMs, requestTimeMs, responseTimeMs) {
      const observed = { earliestMs: requestTimeMs, latestMs: responseTimeMs };
      // A contradiction means that one of the clocks was set.
      if (!narrowBounds(unitTimeMs, observed)) reference = { unitTimeMs, ...observed };
    },
    mapSampleTime: (unitTimeMs, arrivalTimeMs) =>
      narrowBounds(unitTimeMs, { earliestMs: -Infinity, latestMs: arrivalTimeMs }),
  };
}
