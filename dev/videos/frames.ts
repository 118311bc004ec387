import { type CameraView, interpolateView } from '../../Frontend/services/guide/camera';
import { getGuideStep, type GuideStepId } from '../../Frontend/services/guide/guideSteps';
import { VIEWS } from '../../Frontend/services/guide/steps/views';
import {
  computeProgress,
  computeSceneState,
  findCurrentItem,
  type SceneState,
} from '../../Frontend/services/guide/timeline';
import { type Chapter, listChapters, TITLE_CARD_DURATION_S, type VideoId } from '../../Frontend/services/guide/videos';
import { videosText } from '../../Frontend/services/i18n/videos';

export const FRAMES_PER_SECOND = 24;

/** Everything that determines one image. */
export type Frame =
  | { kind: 'poster'; scene: SceneState }
  | { kind: 'title'; scene: SceneState; title: string; summary: string }
  | { kind: 'chapter'; scene: SceneState; sceneOpacity: number };

const FADE_S = 0.3;
const TITLE_VIEW: CameraView = { ...VIEWS.overviewFromPump, azimuthDeg: -56, elevationDeg: 12 };

const POSTER_MOMENTS: Record<VideoId, { stepId: GuideStepId; timeS: number }> = {
  setup: { stepId: 'lockOut', timeS: 0 },
  laserAdjustment: { stepId: 'aimLasers', timeS: 16 },
  measurement: { stepId: 'measure', timeS: 17 },
  correction: { stepId: 'shim', timeS: 7.9 },
};

/** The scene jumps between two chapters, so the video fades through the background there. */
function isSceneCut(before: Chapter | undefined, after: Chapter | undefined): boolean {
  if (!before || !after) return false;
  const serializePose = ({ values, view }: SceneState): string => JSON.stringify([values, view]);
  return (
    serializePose(computeSceneState(before.step, before.durationS)) !== serializePose(computeSceneState(after.step, 0))
  );
}

export function computeFrame(videoId: VideoId, timeS: number): Frame {
  const chapters = listChapters(videoId);
  const chapter = findCurrentItem(chapters, Math.max(timeS, TITLE_CARD_DURATION_S));
  if (!chapter) throw new Error(`Video "${videoId}" has no chapter at timeS=${timeS}`);
  const scene = computeSceneState(chapter.step, timeS - chapter.startS);
  if (timeS < TITLE_CARD_DURATION_S) {
    const view = interpolateView(TITLE_VIEW, scene.view, computeProgress(timeS, 1, TITLE_CARD_DURATION_S));
    return { kind: 'title', scene: { ...scene, view }, ...videosText.videos[videoId] };
  }
  const index = chapters.indexOf(chapter);
  const fadeIn = isSceneCut(chapters[index - 1], chapter)
    ? computeProgress(timeS, chapter.startS, chapter.startS + FADE_S)
    : 1;
  const fadeOut = isSceneCut(chapter, chapters[index + 1])
    ? computeProgress(timeS, chapter.endS - FADE_S, chapter.endS)
    : 0;
  return { kind: 'chapter', scene, sceneOpacity: fadeIn - fadeOut };
}

export function computePosterFrame(videoId: VideoId): Frame {
  const { stepId, timeS } = POSTER_MOMENTS[videoId];
  return { kind: 'poster', scene: computeSceneState(getGuideStep(stepId), timeS) };
}
