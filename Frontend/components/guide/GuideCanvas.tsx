import { Canvas, useThree } from '@react-three/fiber';
import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import type { Playback } from '../../services/guide/playback';
import { getMeshData } from './model/meshData';
import { PumpSetScene, RENDER_SETTINGS } from './scene/PumpSetScene';
import { SCENE_GRAPH } from './scene/sceneGraph';
import { listModels } from './scene/sceneNode';

interface GuideCanvasProps {
  playback: Playback;
  backgroundColor: string;
  onContextLost: () => void;
}

/** Limits playback to about 30 frames a second on any display. */
const MIN_FRAME_INTERVAL_MS = 28;
/** A stalled thread slows the animation instead of skipping part of it. */
const MAX_FRAME_INTERVAL_MS = 250;

/** One task for each mesh. Running them before mounting lets input be handled in between. */
export function listPreparationTasks(): (() => unknown)[] {
  return listModels(SCENE_GRAPH).map((model) => () => getMeshData(model));
}

/** Advances `playback` once the renderer exists, and requests a frame whenever the scene changes. */
function FrameScheduler({ playback, onContextLost }: Omit<GuideCanvasProps, 'backgroundColor'>): null {
  const invalidate = useThree((root) => root.invalidate);
  const canvas = useThree((root) => root.gl.domElement);
  const isPlaying = useStore(playback.state, ({ status }) => status === 'playing');

  useEffect(() => {
    invalidate();
    return playback.state.subscribe((state, previous) => {
      if (state.scene !== previous.scene) invalidate();
    });
  }, [playback, invalidate]);

  useEffect(() => {
    if (!isPlaying) return undefined;
    let previousMs: number | undefined;
    let handle = requestAnimationFrame(function handleFrame(timeMs) {
      handle = requestAnimationFrame(handleFrame);
      previousMs ??= timeMs;
      if (timeMs - previousMs < MIN_FRAME_INTERVAL_MS) return;
      playback.advanceTime(Math.min(timeMs - previousMs, MAX_FRAME_INTERVAL_MS) / 1000);
      previousMs = timeMs;
    });
    return () => cancelAnimationFrame(handle);
  }, [playback, isPlaying]);

  useEffect(() => {
    canvas.addEventListener('webglcontextlost', onContextLost);
    return () => canvas.removeEventListener('webglcontextlost', onContextLost);
  }, [canvas, onContextLost]);

  return null;
}

/** Importing this module evaluates three: load it only through `useCanvasModule`. */
export function GuideCanvas({ playback, backgroundColor, onContextLost }: GuideCanvasProps): ReactElement {
  return (
    <Canvas {...RENDER_SETTINGS} frameloop="demand">
      <PumpSetScene getState={() => playback.state.getState().scene} backgroundColor={backgroundColor} />
      <FrameScheduler playback={playback} onContextLost={onContextLost} />
    </Canvas>
  );
}
