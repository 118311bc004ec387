import fontUrl from '@expo-google-fonts/ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf';
import { advance, type Catalogue, createRoot, extend } from '@react-three/fiber';
import * as three from 'three';

import { PumpSetScene, RENDER_SETTINGS } from '../../Frontend/components/guide/scene/PumpSetScene';
import { fontFamilies, lightTheme } from '../../Frontend/components/ui/tokens';
import type { Size } from '../../Frontend/services/guide/camera';
import type { SceneState } from '../../Frontend/services/guide/timeline';
import { VIDEO_SIZE } from '../../Frontend/services/guide/videos';
import { computePosterFrame, type Frame } from './frames';
import { BAND_HEIGHT, drawCaption, drawLabel, drawTitle, SCENE_SIZE } from './overlay';

/** Returns the image as a JPEG data URL. */
type FrameRenderer = (frame: Frame, quality: number) => string;

declare global {
  interface Window {
    frameRenderer: Promise<FrameRenderer>;
  }
}

const BACKGROUND_COLOR = lightTheme.colors.surfaceMuted;

async function createSceneRenderer(size: Size): Promise<(scene: SceneState) => HTMLCanvasElement> {
  const canvas = document.createElement('canvas');
  let currentScene = computePosterFrame('setup').scene;
  const root = await createRoot(canvas).configure({
    ...RENDER_SETTINGS,
    frameloop: 'never',
    dpr: 1,
    size: { ...size, top: 0, left: 0 },
  });
  const store = root.render(<PumpSetScene getState={() => currentScene} backgroundColor={BACKGROUND_COLOR} />);
  return (scene) => {
    currentScene = scene;
    advance(0, false, store.getState());
    return canvas;
  };
}

async function createFrameRenderer(): Promise<FrameRenderer> {
  extend(three as unknown as Catalogue);
  document.fonts.add(await new FontFace(fontFamilies.semibold, `url(${fontUrl})`).load());
  const renderScene = await createSceneRenderer(SCENE_SIZE);
  const renderPoster = await createSceneRenderer(VIDEO_SIZE);
  const canvas = Object.assign(document.createElement('canvas'), VIDEO_SIZE);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('getContext("2d") returned null');

  return (frame, quality) => {
    if (frame.kind === 'poster') return renderPoster(frame.scene).toDataURL('image/jpeg', quality);
    context.drawImage(renderScene(frame.scene), 0, BAND_HEIGHT);
    if (frame.kind === 'title') {
      drawTitle(context, frame.title, frame.summary);
    } else {
      for (const label of frame.scene.labels) drawLabel(context, label, frame.scene);
      context.globalAlpha = 1 - frame.sceneOpacity;
      context.fillStyle = BACKGROUND_COLOR;
      context.fillRect(0, BAND_HEIGHT, SCENE_SIZE.width, SCENE_SIZE.height);
      context.globalAlpha = 1;
      drawCaption(context, frame.scene.caption);
    }
    return canvas.toDataURL('image/jpeg', quality);
  };
}

window.frameRenderer = createFrameRenderer();
