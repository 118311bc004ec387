import type { Clock, Unsubscribe } from '../device/clock';
import { COUPLING_KEYS, type CouplingValues } from '../domain';
import type { SessionEvent } from '../session/sessionReducer';
import type { CorrectionProgress } from './liveCorrection';

export interface ProgressRecorder {
  /** Saves each change once the values are steady, until the returned function is called. */
  startRecording: (onError: (error: unknown) => void) => Unsubscribe;
  /** Saves any change at once. */
  saveProgress: () => Promise<void>;
}

interface RecorderDependencies {
  getProgress: () => CorrectionProgress;
  dispatchEvent: (event: SessionEvent) => Promise<void>;
  correctionCount: number;
  clock: Clock;
}

const POLL_PERIOD_MS = 400;
/** In mm and mm/100 mm: under half a displayed digit. */
const MIN_SAVED_CHANGE = 0.004;
/** Change within one poll above which the machine is being moved, or a bracket is coming off. */
const MAX_STEADY_CHANGE = 0.02;

function computePoseDistance(first: CouplingValues, second: CouplingValues): number {
  return Math.max(...COUPLING_KEYS.map((key) => Math.abs(first[key] - second[key])));
}

/** The parts of `progress` in which any change must be saved. */
function serializeDiscreteState({
  trackedPose,
  goalPose,
  confirmedPlanes,
  reportableValues,
}: CorrectionProgress): string {
  return JSON.stringify([trackedPose.basis, goalPose, confirmedPlanes, reportableValues === null]);
}

export function createProgressRecorder({
  getProgress,
  dispatchEvent,
  correctionCount,
  clock,
}: RecorderDependencies): ProgressRecorder {
  let saved: CorrectionProgress | null = null;

  async function saveProgress(): Promise<void> {
    const progress = getProgress();
    if (!hasUnsavedChange(progress)) return;
    const { trackedPose, goalPose, confirmedPlanes, reportableValues } = progress;
    const log = { trackedPose, prediction: { correctionCount, goalPose, confirmedPlanes } };
    await Promise.all([
      dispatchEvent({ type: 'liveValuesRecorded', values: reportableValues }),
      dispatchEvent({ type: 'correctionDataChanged', log }),
    ]);
    saved = progress;
  }

  function hasUnsavedChange(progress: CorrectionProgress): boolean {
    if (!saved || serializeDiscreteState(saved) !== serializeDiscreteState(progress)) return true;
    return computePoseDistance(saved.trackedPose.pose, progress.trackedPose.pose) >= MIN_SAVED_CHANGE;
  }

  return {
    saveProgress,
    startRecording(onError) {
      let previousPose = getProgress().trackedPose.pose;
      let isSaving = false;
      let hasFailed = false;

      // A save that keeps failing is retried on every poll, and reported once.
      async function attemptSave(): Promise<void> {
        isSaving = true;
        try {
          await saveProgress();
          hasFailed = false;
        } catch (error) {
          if (!hasFailed) onError(error);
          hasFailed = true;
        }
        isSaving = false;
      }

      return clock.scheduleInterval(() => {
        const progress = getProgress();
        const isSteady = computePoseDistance(previousPose, progress.trackedPose.pose) <= MAX_STEADY_CHANGE;
        previousPose = progress.trackedPose.pose;
        if (!isSaving && (isSteady || !progress.reportableValues)) void attemptSave();
      }, POLL_PERIOD_MS);
    },
  };
}
