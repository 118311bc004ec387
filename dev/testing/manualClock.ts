import type { Clock, Unsubscribe } from '../../Frontend/services/device/clock';

export interface ManualClock extends Clock {
  /** Runs the timers that are due within `durationMs`, in order. */
  advanceTime: (durationMs: number) => void;
  /** Like `advanceTime`, and lets promise callbacks run between timers. */
  advanceTimeAsync: (durationMs: number) => Promise<void>;
  /** Advances the time without running timers, as when the app is suspended. */
  skipTime: (durationMs: number) => void;
  getTimerCount: () => number;
}

interface Timer {
  callback: () => void;
  dueMs: number;
  periodMs: number | null;
}

/** Upper bound on the length of the promise chains that settle between two timers. */
const MICROTASK_FLUSH_COUNT = 30;

async function flushMicrotasks(): Promise<void> {
  for (let index = 0; index < MICROTASK_FLUSH_COUNT; index += 1) await Promise.resolve();
}

export function createManualClock(startMs = Date.UTC(2027, 0, 4, 8)): ManualClock {
  let timeMs = startMs;
  const timers = new Set<Timer>();

  function addTimer(timer: Timer): Unsubscribe {
    timers.add(timer);
    return () => timers.delete(timer);
  }

  /** Runs the earliest timer that is due by `endMs`. Without one, sets the time to `endMs` and returns false. */
  function runNextTimer(endMs: number): boolean {
    let next: Timer | undefined;
    for (const timer of timers) {
      if (timer.dueMs <= endMs && (!next || timer.dueMs < next.dueMs)) next = timer;
    }
    timeMs = Math.max(timeMs, next?.dueMs ?? endMs);
    if (!next) return false;
    if (next.periodMs === null) timers.delete(next);
    else next.dueMs = timeMs + next.periodMs;
    next.callback();
    return true;
  }

  return {
    getTimeMs: () => timeMs,
    scheduleTimeout: (callback, delayMs) => addTimer({ callback, dueMs: timeMs + delayMs, periodMs: null }),
    scheduleInterval: (callback, periodMs) => addTimer({ callback, dueMs: timeMs + periodMs, periodMs }),
    advanceTime(durationMs) {
      const endMs = timeMs + durationMs;
      while (runNextTimer(endMs));
    },
    async advanceTimeAsync(durationMs) {
      const endMs = timeMs + durationMs;
      do await flushMicrotasks();
      while (runNextTimer(endMs));
    },
    skipTime(durationMs) {
      timeMs += durationMs;
    },
    getTimerCount: () => timers.size,
  };
}
