import { subscribeToBeamSamples } from '../../Frontend/services/capture/beamSample';
import type { CaptureBlocker } from '../../Frontend/services/capture/captureRules';
import {
  type CaptureContext,
  type CaptureOutcome,
  type CaptureTask,
  findCaptureBlocker,
  runCaptureTask,
} from '../../Frontend/services/capture/captureTasks';
import { BIN_MS } from '../../Frontend/services/capture/sampleBins';
import { createSampleTrace } from '../../Frontend/services/capture/sampleTrace';
import { createSampleWindow } from '../../Frontend/services/capture/sampleWindow';
import type { Reading } from '../../Frontend/services/domain';
import type { TestKit } from './testKit';

const CAPTURE_TIMEOUT_MS = 60_000;

export interface CaptureDriver {
  readings: Reading[];
  turnShaft: (rotationDeg: number, durationMs?: number) => void;
  findBlocker: (task?: CaptureTask) => CaptureBlocker | null;
  /** Advances the clock until the rules permit `task`, and runs it. */
  captureWhenReady: (task?: CaptureTask) => CaptureOutcome;
}

/** Runs the capture services as the Measure screen does, on a manual clock and without a session. */
export function createCaptureDriver({ clock, simulator, kitLink }: TestKit, readings: Reading[] = []): CaptureDriver {
  const trace = createSampleTrace(readings.at(-1));
  subscribeToBeamSamples(kitLink, trace.addSample);
  const sampleWindow = createSampleWindow({ kitLink, clock });
  sampleWindow.subscribe(() => undefined);
  const getContext = (task: CaptureTask = 'reading'): CaptureContext => ({
    task,
    readings,
    trace,
    distances: simulator.state.getState().machine.distances,
  });
  const findBlocker: CaptureDriver['findBlocker'] = (task) =>
    findCaptureBlocker(getContext(task), sampleWindow.getSnapshot());

  return {
    readings,
    findBlocker,
    turnShaft(rotationDeg, durationMs = 2000) {
      simulator.sweepShaftBy(rotationDeg, durationMs);
      clock.advanceTime(durationMs + BIN_MS);
    },
    captureWhenReady(task) {
      for (let elapsedMs = 0; elapsedMs < CAPTURE_TIMEOUT_MS; elapsedMs += BIN_MS) {
        clock.advanceTime(BIN_MS);
        const outcome = runCaptureTask(getContext(task), sampleWindow.getSnapshot(), clock.getTimeMs());
        if (outcome?.kind === 'accepted' && outcome.event.type === 'readingCaptured')
          readings.push(outcome.event.reading);
        if (outcome) return outcome;
      }
      throw new Error(`Capture is still blocked after ${CAPTURE_TIMEOUT_MS} ms: ${JSON.stringify(findBlocker(task))}`);
    },
  };
}
