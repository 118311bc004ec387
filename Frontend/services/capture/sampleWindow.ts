import type { Clock, Unsubscribe } from '../device/clock';
import { type KitLink, MAX_SAMPLE_AGE_MS } from '../kit/KitLink';
import { createEmitter } from '../utils/emitter';
import { type BeamSample, subscribeToBeamSamples } from './beamSample';
import { addSampleToBins, type SampleBin } from './sampleBins';
import { analyzeWindow, type WindowAnalysis } from './stability';

/** Shorter than a packet period at 20 Hz, so that only faster packets wait. */
const MIN_NOTIFICATION_INTERVAL_MS = 35;

export type WindowSnapshot =
  /** `angleDeg` is the angle to display: the mean at rest, and the newest sample's while the shaft turns. */
  | (WindowAnalysis & { angleDeg: number })
  | { state: 'outOfRange'; angleDeg: number; live: null; stableReading: null }
  | { state: 'disconnected' | 'stale'; angleDeg: null; live: null; stableReading: null };

export type WindowState = WindowSnapshot['state'];

/** The latest samples of a `KitLink`. It collects them only while it has a listener. */
export interface SampleWindow {
  /** Checks the age of the samples on every call. Returns the same object until something changes. */
  getSnapshot: () => WindowSnapshot;
  /** `listener` is also called when the samples go stale or the link's state changes. */
  subscribe: (listener: () => void) => Unsubscribe;
}

const STALE: WindowSnapshot = { state: 'stale', angleDeg: null, live: null, stableReading: null };
const DISCONNECTED: WindowSnapshot = { ...STALE, state: 'disconnected' };

function createSnapshot(bins: readonly SampleBin[], { angleDeg, isOutOfRange }: BeamSample): WindowSnapshot {
  if (isOutOfRange) return { state: 'outOfRange', angleDeg, live: null, stableReading: null };
  const analysis = analyzeWindow(bins);
  return {
    ...analysis,
    angleDeg: analysis.state === 'turning' ? angleDeg : (analysis.stableReading ?? analysis.live).angleDeg,
  };
}

export function createSampleWindow({ kitLink, clock }: { kitLink: KitLink; clock: Clock }): SampleWindow {
  const changes = createEmitter();
  const bins: SampleBin[] = [];
  let newestSample: BeamSample | null = null;
  let cachedSnapshot: WindowSnapshot | null = null;
  let notifiedAtMs = -Infinity;
  let cancelNotification: Unsubscribe | null = null;
  let cancelExpiry: Unsubscribe | null = null;
  let linkSubscriptions: Unsubscribe[] = [];

  function clearSamples(): void {
    bins.length = 0;
    newestSample = null;
  }

  function cancelTimers(): void {
    cancelNotification?.();
    cancelNotification = null;
    cancelExpiry?.();
  }

  function expireSamples(): void {
    // A pending notification means that a newer sample has arrived since the timer was set.
    if (!cancelNotification) clearSamples();
    notifyListeners();
  }

  function notifyListeners(): void {
    cancelTimers();
    notifiedAtMs = clock.getTimeMs();
    if (newestSample) {
      const ageMs = Math.abs(notifiedAtMs - newestSample.timeMs);
      cancelExpiry = clock.scheduleTimeout(expireSamples, Math.max(MAX_SAMPLE_AGE_MS - ageMs, 0));
    }
    changes.emit();
  }

  function handleSample(sample: BeamSample): void {
    if (sample.isOutOfRange) clearSamples();
    else addSampleToBins(bins, sample, newestSample?.timeMs ?? sample.timeMs);
    newestSample = sample;
    cachedSnapshot = null;
    const delayMs = MIN_NOTIFICATION_INTERVAL_MS - Math.abs(clock.getTimeMs() - notifiedAtMs);
    if (delayMs <= 0) notifyListeners();
    else cancelNotification ??= clock.scheduleTimeout(notifyListeners, delayMs);
  }

  function handleStateChange(): void {
    if (kitLink.getState().phase !== 'connected') clearSamples();
    notifyListeners();
  }

  return {
    getSnapshot() {
      if (kitLink.getState().phase !== 'connected') return DISCONNECTED;
      // The age is negative after the system time is set back.
      if (!newestSample || Math.abs(clock.getTimeMs() - newestSample.timeMs) >= MAX_SAMPLE_AGE_MS) return STALE;
      cachedSnapshot ??= createSnapshot(bins, newestSample);
      return cachedSnapshot;
    },
    subscribe(listener) {
      if (changes.getListenerCount() === 0) {
        linkSubscriptions = [
          subscribeToBeamSamples(kitLink, handleSample),
          kitLink.subscribeToState(handleStateChange),
        ];
      }
      const removeListener = changes.subscribe(listener);
      return () => {
        removeListener();
        if (changes.getListenerCount() > 0) return;
        linkSubscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
        cancelTimers();
        clearSamples();
      };
    },
  };
}
