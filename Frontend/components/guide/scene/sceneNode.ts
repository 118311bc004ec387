import type { Object3D } from 'three';

import { toRadians } from '../../../services/alignment';
import type { Point } from '../../../services/guide/layout';
import type { SceneValues } from '../../../services/guide/sceneValues';
import { scaleVector } from '../../../services/utils/vector';
import type { Model } from '../model/meshData';
import { ORIGIN } from '../model/solids';

/** A node's state relative to its parent. */
export interface Pose {
  position?: Point;
  /** Euler angles by the right-hand rule, applied about z, then y, then x. */
  rotationDeg?: Point;
  scale?: Point;
  /** Applies to the node's own model; 0 also hides its children. */
  opacity?: number;
  /** Share of the model's triangles to draw, in the order of its solids. */
  drawFraction?: number;
}

export interface SceneNode {
  /** Unique among its siblings. */
  name: string;
  model?: Model;
  /** `opaque`, the default, ignores opacity. `shadow` and `glow` are unlit and hide nothing behind them. */
  material?: 'opaque' | 'shadow' | 'fading' | 'glow';
  getPose?: (values: SceneValues) => Pose;
  children?: readonly SceneNode[];
}

const FADE_FRACTION = 0.25;

/** Fades a part in at `startOffset` and moves it to its parent's origin as `progress` runs from 0 to 1. */
export function computeArrivalPose(progress: number, startOffset: Point): Pose {
  return { position: scaleVector(startOffset, 1 - progress), opacity: Math.min(progress / FADE_FRACTION, 1) };
}

/** The rotation that takes 12 o'clock to `angleDeg`, clockwise as seen from behind the motor. */
export function getClockRotation(angleDeg: number): Point {
  return [-angleDeg, 0, 0];
}

export function applyPose(object: Object3D, pose: Pose): void {
  const { position = ORIGIN, rotationDeg = ORIGIN, scale = [1, 1, 1], opacity = 1, drawFraction = 1 } = pose;
  object.position.set(...position);
  object.rotation.set(toRadians(rotationDeg[0]), toRadians(rotationDeg[1]), toRadians(rotationDeg[2]));
  object.scale.set(...scale);
  object.visible = opacity > 0 && drawFraction > 0;
}

export function listModels({ model, children = [] }: SceneNode): Model[] {
  return [...new Set([...(model ? [model] : []), ...children.flatMap(listModels)])];
}
