export type Unsubscribe = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. It advances while the app is suspended, which timers do not. */
  getTimeMs: () => number;
  scheduleTimeout: (callback: () => void, delayMs: number) => Unsubscribe;
  scheduleInterval: (callback: () => void, periodMs: number) => Unsubscribe;
}

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  scheduleTimeout(callback, delayMs) {
    const handle = setTimeout(callback, delayMs);
    return () => clearTimeout(handle);
  },
  scheduleInterval(callback, periodMs) {
    const handle = setInterval(callback, periodMs);
    return () => clearInterval(handle);
  },
};
