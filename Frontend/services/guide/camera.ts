import { toRadians } from '../alignment';
import { clampNumber, interpolateNumber } from '../utils/numbers';
import { computeDotProduct, subtractVectors, translatePoint } from '../utils/vector';
import type { Point } from './layout';

export interface CameraView {
  target: Point;
  /** 0 has the pump on the left and the motor on the right; 90 is behind the motor. */
  azimuthDeg: number;
  elevationDeg: number;
  /** Height at `target` of a frame with `FRAME_ASPECT_RATIO` that every viewport contains. */
  frameHeightMm: number;
}

export type Orbit = Pick<CameraView, 'azimuthDeg' | 'elevationDeg'>;

export const FIELD_OF_VIEW_DEG = 18;
export const FRAME_ASPECT_RATIO = 1.6;
const MIN_ELEVATION_DEG = 2;
const MAX_ELEVATION_DEG = 80;

export function interpolateView(from: CameraView, to: CameraView, fraction: number): CameraView {
  return {
    target: translatePoint(from.target, subtractVectors(to.target, from.target), fraction),
    azimuthDeg: interpolateNumber(from.azimuthDeg, to.azimuthDeg, fraction),
    elevationDeg: interpolateNumber(from.elevationDeg, to.elevationDeg, fraction),
    frameHeightMm: interpolateNumber(from.frameHeightMm, to.frameHeightMm, fraction),
  };
}

/** Adds the user's `orbit` to `view`, keeping the camera above the floor and short of the zenith. */
export function applyOrbit(view: CameraView, orbit: Orbit): CameraView {
  return {
    ...view,
    azimuthDeg: view.azimuthDeg + orbit.azimuthDeg,
    elevationDeg: clampNumber(view.elevationDeg + orbit.elevationDeg, MIN_ELEVATION_DEG, MAX_ELEVATION_DEG),
  };
}

function computeDirection(azimuthDeg: number, elevationDeg: number): Point {
  const azimuthRad = toRadians(azimuthDeg);
  const elevationRad = toRadians(elevationDeg);
  const horizontal = Math.cos(elevationRad);
  return [horizontal * Math.sin(azimuthRad), Math.sin(elevationRad), horizontal * Math.cos(azimuthRad)];
}

function computeVisibleHeight(depthMm: number): number {
  return 2 * depthMm * Math.tan(toRadians(FIELD_OF_VIEW_DEG / 2));
}

export function computeCameraPosition(view: CameraView, aspectRatio: number): Point {
  const visibleHeightMm = view.frameHeightMm * Math.max(1, FRAME_ASPECT_RATIO / aspectRatio);
  const direction = computeDirection(view.azimuthDeg, view.elevationDeg);
  return translatePoint(view.target, direction, visibleHeightMm / computeVisibleHeight(1));
}

/** Position of `point` in the viewport, as fractions of its width and height from the top left corner. */
export function projectPoint(point: Point, view: CameraView, aspectRatio: number): { x: number; y: number } {
  const offset = subtractVectors(point, computeCameraPosition(view, aspectRatio));
  const depthMm = -computeDotProduct(offset, computeDirection(view.azimuthDeg, view.elevationDeg));
  const rightMm = computeDotProduct(offset, computeDirection(view.azimuthDeg + 90, 0));
  const upMm = computeDotProduct(offset, computeDirection(view.azimuthDeg, view.elevationDeg + 90));
  const heightMm = computeVisibleHeight(depthMm);
  return { x: 0.5 + rightMm / (heightMm * aspectRatio), y: 0.5 - upMm / heightMm };
}

export interface Size {
  width: number;
  height: number;
}

/** Top left corner of a label centred on `point`, moved as far as needed to lie inside `viewport`. */
export function computeLabelOrigin(
  point: Point,
  label: Size,
  view: CameraView,
  viewport: Size,
): { left: number; top: number } {
  const { x, y } = projectPoint(point, view, viewport.width / viewport.height);
  const margin = viewport.height / 50;
  return {
    left: clampNumber(x * viewport.width - label.width / 2, margin, viewport.width - label.width - margin),
    top: clampNumber(y * viewport.height - label.height / 2, margin, viewport.height - label.height - margin),
  };
}
