import { clampNumber, interpolateNumber } from '../utils/numbers';
import { type CameraView, interpolateView } from './camera';
import type { Point } from './layout';
import { DEFAULT_SCENE_VALUES, type SceneValues } from './sceneValues';

export interface SceneLabel {
  text: string;
  /** A smaller line above `text`. */
  heading?: string;
  /** The label is centred on this point. */
  position: Point;
  /** Marks an action or a measured quantity, as opposed to the name of a part. */
  isAccent?: boolean;
}

/** Eases to `targets` between two times, counted from the start of the cue. */
export type Tween = readonly [startS: number, endS: number, targets: Partial<SceneValues>];

/** One caption and its animation. Its last frame is the still image shown under reduced motion. */
export interface Cue {
  caption: string;
  /** Replaces `caption` in a job that uses another instrument. */
  captionWithoutKit?: string;
  durationS: number;
  /** The camera moves here at the start of the cue. */
  view?: CameraView;
  /** Tweens of the same value must be in chronological order. */
  tweens: readonly Tween[];
  getLabels?: (values: SceneValues) => SceneLabel[];
}

export interface GuideStep {
  title: string;
  initialView: CameraView;
  initialValues: Partial<SceneValues>;
  cues: readonly Cue[];
}

export interface SceneState {
  values: SceneValues;
  view: CameraView;
  labels: SceneLabel[];
  cueIndex: number;
  caption: string;
}

export type Scheduled<Item> = Item & { startS: number; endS: number };

export const CAMERA_MOVE_S = 1.6;

/** Lays `items` end to end from `startS`. */
export function scheduleItems<Item extends { durationS: number }>(
  items: readonly Item[],
  startS = 0,
): Scheduled<Item>[] {
  let endS = startS;
  return items.map((item) => {
    endS += item.durationS;
    return { ...item, startS: endS - item.durationS, endS };
  });
}

/** The last of `items` that has started at `timeS`. */
export function findCurrentItem<Item extends { startS: number }>(
  items: readonly Item[],
  timeS: number,
): Item | undefined {
  return items.filter(({ startS }) => startS <= timeS).at(-1);
}

export function getStepDuration(step: GuideStep): number {
  return step.cues.reduce((totalS, cue) => totalS + cue.durationS, 0);
}

/** Smoothstep from 0 at `startS` to 1 at `endS`. */
export function computeProgress(timeS: number, startS: number, endS: number): number {
  const fraction = clampNumber((timeS - startS) / (endS - startS), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

export function computeSceneState(step: GuideStep, timeS: number): SceneState {
  const values = { ...DEFAULT_SCENE_VALUES, ...step.initialValues };
  const state: SceneState = { values, view: step.initialView, labels: [], cueIndex: 0, caption: '' };
  for (const [cueIndex, cue] of scheduleItems(step.cues).entries()) {
    const cueTimeS = timeS - cue.startS;
    if (cueTimeS < 0) break;
    for (const [startS, endS, targets] of cue.tweens) {
      const progress = computeProgress(cueTimeS, startS, endS);
      for (const [key, target] of Object.entries(targets) as [keyof SceneValues, number][]) {
        values[key] = interpolateNumber(values[key], target, progress);
      }
    }
    if (cue.view) state.view = interpolateView(state.view, cue.view, computeProgress(cueTimeS, 0, CAMERA_MOVE_S));
    // Labels are positioned for the cue's own view, and would overlap on the way there.
    const isCameraMoving = cue.view !== undefined && cueTimeS < CAMERA_MOVE_S;
    state.labels = isCameraMoving ? [] : (cue.getLabels?.(values) ?? []);
    state.cueIndex = cueIndex;
    state.caption = cue.caption;
  }
  return state;
}
