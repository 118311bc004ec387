import { type Clock, systemClock, type Unsubscribe } from '../Frontend/services/device/clock';

export interface DevClock extends Clock {
  /** Runs `durationMs` of timers as fast as the app can handle them, then continues in real time. */
  fastForward: (durationMs: number) => Promise<void>;
}

interface Timer {
  callback: () => void;
  dueMs: number;
  periodMs: number | null;
  cancelSystemTimer?: Unsubscribe;
}

/** Lets pending renders and promise callbacks run; unlike a timeout, a message has no minimum delay. */
function yieldToEventLoop(channel: MessageChannel): Promise<unknown> {
  return new Promise((resolve) => {
    channel.port1.onmessage = resolve;
    channel.port2.postMessage(null);
  });
}

/** The system clock, with a way to simulate a long period of streaming. */
export function createDevClock(): DevClock {
  const timers = new Set<Timer>();
  let offsetMs = 0;
  let simulatedTimeMs: number | null = null;
  const getTimeMs = (): number => simulatedTimeMs ?? systemClock.getTimeMs() + offsetMs;

  function runTimer(timer: Timer): void {
    if (timer.periodMs === null) timers.delete(timer);
    else timer.dueMs = getTimeMs() + timer.periodMs;
    timer.callback();
  }

  function startSystemTimer(timer: Timer): void {
    timer.cancelSystemTimer =
      timer.periodMs === null
        ? systemClock.scheduleTimeout(() => runTimer(timer), timer.dueMs - getTimeMs())
        : systemClock.scheduleInterval(() => runTimer(timer), timer.periodMs);
  }

  function addTimer(callback: () => void, delayMs: number, periodMs: number | null): Unsubscribe {
    const timer: Timer = { callback, dueMs: getTimeMs() + delayMs, periodMs };
    timers.add(timer);
    if (simulatedTimeMs === null) startSystemTimer(timer);
    return () => {
      timers.delete(timer);
      timer.cancelSystemTimer?.();
    };
  }

  return {
    getTimeMs,
    scheduleTimeout: (callback, delayMs) => addTimer(callback, delayMs, null),
    scheduleInterval: (callback, periodMs) => addTimer(callback, periodMs, periodMs),
    async fastForward(durationMs) {
      const channel = new MessageChannel();
      simulatedTimeMs = getTimeMs();
      const endMs = simulatedTimeMs + durationMs;
      timers.forEach((timer) => timer.cancelSystemTimer?.());
      for (;;) {
        const [next] = [...timers].sort((first, second) => first.dueMs - second.dueMs);
        if (!next || next.dueMs > endMs) break;
        simulatedTimeMs = Math.max(simulatedTimeMs, next.dueMs);
        runTimer(next);
        await yieldToEventLoop(channel);
      }
      offsetMs = endMs - systemClock.getTimeMs();
      simulatedTimeMs = null;
      timers.forEach(startSystemTimer);
    },
  };
}
