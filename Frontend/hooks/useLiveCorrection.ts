import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useLayoutEffect, useMemo, useState } from 'react';

import type { CorrectionPlan, LiveSource } from '../services/alignment';
import { createLiveCorrection, type LiveCorrection } from '../services/corrections/liveCorrection';
import { startMoveAnnouncer } from '../services/corrections/moveAnnouncer';
import { createProgressRecorder } from '../services/corrections/progressRecorder';
import { speakText, stopSpeech } from '../services/device/speech';
import type { Measurement } from '../services/domain';
import { useServices } from './useServices';
import { useSession } from './useSession';
import { useSettings } from './useSettings';

interface LiveCorrectionOptions {
  measurement: Measurement;
  plan: CorrectionPlan;
  source: LiveSource | null;
  onSaveError: (error: unknown) => void;
}

/** Tracks, saves and speaks the correction in progress. Components subscribe to `view` themselves. */
export function useLiveCorrection({ measurement, plan, source, onSaveError }: LiveCorrectionOptions): {
  view: LiveCorrection['view'];
  saveProgress: () => Promise<void>;
} {
  const { clock } = useServices();
  const { session, dispatchEvent } = useSession();
  const { isHandsFree, lengthUnit: unit } = useSettings();
  const { correctionPlane: plane, correctionCount } = session;
  const { uncertainty } = measurement;

  const [correction] = useState(() =>
    createLiveCorrection({
      inputs: { plan, plane, uncertainty },
      savedPose: session.correctionLog.trackedPose,
      measuresAngle: measurement.distances.instrument === 'laser',
    }),
  );
  useLayoutEffect(
    () => correction.startTracking(source, { plan, plane, uncertainty }),
    [correction, source, plan, plane, uncertainty],
  );

  const recorder = useMemo(
    () => createProgressRecorder({ getProgress: correction.getProgress, dispatchEvent, correctionCount, clock }),
    [correction, dispatchEvent, correctionCount, clock],
  );
  useEffect(() => recorder.startRecording(onSaveError), [recorder, onSaveError]);

  useFocusEffect(
    useCallback(() => {
      if (!isHandsFree) return undefined;
      const stopAnnouncer = startMoveAnnouncer({ getView: correction.view.getState, speakText, clock, unit });
      return () => {
        stopAnnouncer();
        stopSpeech();
      };
    }, [isHandsFree, correction, clock, unit]),
  );

  return { view: correction.view, saveProgress: recorder.saveProgress };
}
