/** Receives the completed fraction of a long operation. The operation awaits it, and a rejection cancels it. */
export type ProgressListener = (fraction: number) => Promise<void> | void;

export type ProgressCounter = (completedCount: number) => Promise<void>;

/** Returns a function that adds to the completed units of work, out of `totalCount`. */
export function createProgressCounter(totalCount: number, onProgress?: ProgressListener): ProgressCounter {
  let completedTotal = 0;
  return async function advanceProgress(completedCount) {
    completedTotal += completedCount;
    await onProgress?.(completedTotal / Math.max(totalCount, completedTotal, 1));
  };
}
