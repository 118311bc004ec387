export function toRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function toDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

/** Maps `angleDeg` into [0, 360). */
export function normalizeAngle(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Shortest rotation from `fromDeg` to `toDeg`, in [-180, 180); clockwise is positive. */
export function computeAngleDifference(fromDeg: number, toDeg: number): number {
  return normalizeAngle(toDeg - fromDeg + 180) - 180;
}
