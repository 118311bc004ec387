import { useEffect, useState } from 'react';

import type * as GuideCanvasModule from './GuideCanvas';

type CanvasModule = typeof GuideCanvasModule;

/** Covers the screen's transition, and the tap with which an experienced user passes Setup. */
const FIRST_LOAD_DELAY_MS = 900;

let preparedModule: CanvasModule | null = null;

function yieldToEventLoop(): Promise<unknown> {
  return new Promise((resolve) => setTimeout(resolve));
}

async function loadCanvasModule(signal: AbortSignal): Promise<CanvasModule | null> {
  if (preparedModule) return preparedModule;
  const canvasModule = await import('./GuideCanvas');
  for (const runTask of canvasModule.listPreparationTasks()) {
    await yieldToEventLoop();
    if (signal.aborted) return null;
    runTask();
  }
  preparedModule = canvasModule;
  return canvasModule;
}

/** Loads three and builds the meshes after the screen has painted, yielding to input. Null until then. */
export function useCanvasModule(onFailure: () => void): CanvasModule | null {
  const [canvasModule, setCanvasModule] = useState<CanvasModule | null>(null);
  useEffect(() => {
    const controller = new AbortController();
    const handle = setTimeout(
      () => void loadCanvasModule(controller.signal).then(setCanvasModule, onFailure),
      preparedModule ? 0 : FIRST_LOAD_DELAY_MS,
    );
    return () => {
      clearTimeout(handle);
      controller.abort();
    };
  }, [onFailure]);
  return canvasModule;
}
