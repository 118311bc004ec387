import { getGuideStep, GUIDE_STEP_IDS, type GuideStepId } from './guideSteps';
import { type Cue, getStepDuration, type GuideStep, type Scheduled, scheduleItems } from './timeline';

export const VIDEO_IDS = ['setup', 'laserAdjustment', 'measurement', 'correction'] as const;
export type VideoId = (typeof VIDEO_IDS)[number];

export const VIDEO_SIZE = { width: 1280, height: 720 } as const;
export const TITLE_CARD_DURATION_S = 3;

const STEP_VIDEO_IDS: Record<GuideStepId, VideoId> = {
  lockOut: 'setup',
  mountUnits: 'setup',
  matchAngles: 'laserAdjustment',
  aimLasers: 'laserAdjustment',
  distances: 'measurement',
  measure: 'measurement',
  shim: 'correction',
  moveSideways: 'correction',
  tighten: 'correction',
  refitGuard: 'correction',
};

export type Chapter = Scheduled<{ stepId: GuideStepId; step: GuideStep; durationS: number; cues: Scheduled<Cue>[] }>;

export function parseVideoId(text: string): VideoId | undefined {
  return VIDEO_IDS.find((videoId) => videoId === text);
}

export function getVideoId(stepId: GuideStepId): VideoId {
  return STEP_VIDEO_IDS[stepId];
}

/** A video is its title card followed by one chapter for each of its guide steps. */
export function listChapters(videoId: VideoId): Chapter[] {
  const chapters = GUIDE_STEP_IDS.filter((stepId) => getVideoId(stepId) === videoId).map((stepId) => {
    const step = getGuideStep(stepId);
    return { stepId, step, durationS: getStepDuration(step) };
  });
  return scheduleItems(chapters, TITLE_CARD_DURATION_S).map((chapter) => ({
    ...chapter,
    cues: scheduleItems(chapter.step.cues, chapter.startS),
  }));
}

export function getVideoDuration(videoId: VideoId): number {
  return Math.max(...listChapters(videoId).map(({ endS }) => endS));
}
