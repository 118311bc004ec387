import { useEffect, useRef, useState } from 'react';

import type { ProgressListener } from '../services/storage/progress';
import { useKeepAwakeWhileFocused } from './useKeepAwakeWhileFocused';
import { useServices } from './useServices';

export interface TaskProgress {
  label: string;
  fraction: number;
}

interface ProgressTask {
  /** Null while no task runs. */
  progress: TaskProgress | null;
  /** Resolves to null when the task is cancelled, which unmounting also does. */
  runTask: <Result>(label: string, task: (onProgress: ProgressListener) => Promise<Result>) => Promise<Result | null>;
  cancelTask: () => void;
}

const RENDER_INTERVAL_MS = 100;

/** Runs one long storage operation at a time, with the screen awake. */
export function useProgressTask(): ProgressTask {
  const { clock } = useServices();
  const [progress, setProgress] = useState<TaskProgress | null>(null);
  const isCancelledRef = useRef(false);
  useKeepAwakeWhileFocused(progress !== null);

  function cancelTask(): void {
    isCancelledRef.current = true;
  }
  useEffect(() => cancelTask, []);

  const runTask: ProgressTask['runTask'] = async (label, task) => {
    let renderedAt = clock.getTimeMs();
    isCancelledRef.current = false;
    setProgress({ label, fraction: 0 });
    try {
      return await task(async (fraction) => {
        if (clock.getTimeMs() - renderedAt >= RENDER_INTERVAL_MS) {
          setProgress({ label, fraction });
          // Native file access is synchronous, so without a timer no touch or render would be handled.
          await new Promise<void>((resolve) => clock.scheduleTimeout(resolve, 0));
          renderedAt = clock.getTimeMs();
        }
        if (isCancelledRef.current) throw new Error(`The task with label = ${label} was cancelled`);
      });
    } catch (error) {
      if (isCancelledRef.current) return null;
      throw error;
    } finally {
      setProgress(null);
    }
  };

  return { progress, runTask, cancelTask };
}
