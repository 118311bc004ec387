import { useEffect, useState } from 'react';

import { subscribeToBeamSamples } from '../services/capture/beamSample';
import { type CaptureContext, type CaptureTask, type Refusal, runCaptureTask } from '../services/capture/captureTasks';
import { createSampleTrace } from '../services/capture/sampleTrace';
import type { SampleWindow } from '../services/capture/sampleWindow';
import { playHapticCue } from '../services/device/haptics';
import type { Distances } from '../services/domain';
import { useSampleWindow } from './useSampleWindow';
import { useServices } from './useServices';
import { useSession, useSessionKitLink } from './useSession';

export interface LaserCapture {
  sampleWindow: SampleWindow;
  context: CaptureContext;
  /** Why the last measurement was refused, until the user dismisses it. */
  refusal: Refusal | null;
  runTask: () => Promise<void>;
  /** Also cancels a sweep in progress. */
  selectMethod: (isSweep: boolean) => void;
  dismissRefusal: () => void;
}

export function useLaserCapture(distances: Distances): LaserCapture {
  const { clock } = useServices();
  const { session, dispatchEvent } = useSession();
  const { readings } = session;
  const kitLink = useSessionKitLink();
  const [trace] = useState(() => createSampleTrace(readings.at(-1)));
  // Subscribed before the window, so that the trace is up to date when the window notifies.
  useEffect(() => subscribeToBeamSamples(kitLink, trace.addSample), [kitLink, trace]);
  const sampleWindow = useSampleWindow();
  const isLastSweep = session.measurements.at(-1)?.source.method === 'laserSweep';
  const [task, setTask] = useState<CaptureTask>(isLastSweep && readings.length === 0 ? 'sweepStart' : 'reading');
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  const context: CaptureContext = { task: readings.length > 0 ? 'reading' : task, readings, trace, distances };
  const selectMethod = (isSweep: boolean): void => setTask(isSweep ? 'sweepStart' : 'reading');

  async function runTask(): Promise<void> {
    const outcome = runCaptureTask(context, sampleWindow.getSnapshot(), clock.getTimeMs());
    if (!outcome) return;
    if (outcome.kind === 'sweepStarted') setTask('sweepEnd');
    if (outcome.kind === 'refused') {
      setRefusal(outcome.refusal);
      selectMethod(context.task !== 'reading');
    }
    if ('event' in outcome) await dispatchEvent(outcome.event);
    playHapticCue(outcome.kind === 'refused' ? 'error' : 'success');
  }

  return {
    sampleWindow,
    context,
    refusal,
    runTask,
    selectMethod,
    dismissRefusal: () => setRefusal(null),
  };
}
