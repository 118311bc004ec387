import { useEffect, useState } from 'react';

import { subscribeToBeamSamples } from '../services/capture/beamSample';
import { type CaptureContext, type Refusal, runCaptureTask } from '../services/capture/captureTasks';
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
  selectSweep: (isSweep: boolean) => void;
  cancelSweep: () => void;
  dismissRefusal: () => void;
}

export function useLaserCapture(distances: Distances): LaserCapture {
  const { clock } = useServices();
  const { session, dispatchEvent } = useSession();
  const { readings, lastActivityAt } = session;
  const kitLink = useSessionKitLink();
  const [trace] = useState(() => createSampleTrace(readings.at(-1)));
  // Subscribed before the window, so that the trace is up to date when the window notifies.
  useEffect(() => subscribeToBeamSamples(kitLink, trace.addSample), [kitLink, trace]);
  const sampleWindow = useSampleWindow();
  const [isSweep, selectSweep] = useState(session.measurements.at(-1)?.source.method === 'laserSweep');
  // Any session event, such as `instrumentMoved`, changes `lastActivityAt` and so cancels the sweep.
  const [sweepActivityAt, setSweepActivityAt] = useState<number | null>(null);
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  const sweepTask = sweepActivityAt === lastActivityAt ? 'sweepEnd' : 'sweepStart';
  const context: CaptureContext = {
    task: isSweep && readings.length === 0 ? sweepTask : 'reading',
    readings,
    trace,
    distances,
  };

  async function runTask(): Promise<void> {
    const outcome = runCaptureTask(context, sampleWindow.getSnapshot(), clock.getTimeMs());
    if (!outcome) return;
    if (outcome.kind === 'sweepStarted') setSweepActivityAt(lastActivityAt);
    if (outcome.kind === 'refused') setRefusal(outcome.refusal);
    if ('event' in outcome) await dispatchEvent(outcome.event);
    playHapticCue(outcome.kind === 'refused' ? 'error' : 'success');
  }

  return {
    sampleWindow,
    context,
    refusal,
    runTask,
    selectSweep,
    cancelSweep: () => setSweepActivityAt(null),
    dismissRefusal: () => setRefusal(null),
  };
}
