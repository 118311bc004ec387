import { toRadians } from '../alignment';
import type { CouplingValues } from '../domain';
import { computeDotProduct, normalizeVector, scaleVector, translatePoint, type Vector } from '../utils/vector';

// The simulator's vectors are `[axial, up, right]` in mm. The axial direction runs from the coupling toward the movable machine.

/** Orthonormal frame of a shaft, with its origin in the plane of the coupling centre. */
export interface ShaftFrame {
  origin: Vector;
  axis: Vector;
  up: Vector;
  right: Vector;
}

export const STATIONARY_FRAME: ShaftFrame = { origin: [0, 0, 0], axis: [1, 0, 0], up: [0, 1, 0], right: [0, 0, 1] };

function orthonormalizeVector(vector: Vector, basis: readonly Vector[]): Vector {
  return normalizeVector(
    basis.reduce((remainder, unit) => translatePoint(remainder, unit, -computeDotProduct(remainder, unit)), vector),
  );
}

export function createMovableFrame(pose: CouplingValues): ShaftFrame {
  const axis = normalizeVector([100, pose.vAngle, pose.hAngle]);
  const up = orthonormalizeVector(STATIONARY_FRAME.up, [axis]);
  const right = orthonormalizeVector(STATIONARY_FRAME.right, [axis, up]);
  return { origin: [0, pose.vOffsetMm, pose.hOffsetMm], axis, up, right };
}

export function getAxisPoint(frame: ShaftFrame, axialMm: number): Vector {
  return translatePoint(frame.origin, frame.axis, axialMm);
}

/** Unit vector from the shaft's axis toward the clock position `angleDeg`. */
export function getRadialDirection(frame: ShaftFrame, angleDeg: number): Vector {
  const angleRad = toRadians(angleDeg);
  return translatePoint(scaleVector(frame.up, Math.cos(angleRad)), frame.right, Math.sin(angleRad));
}
