export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function interpolateNumber(from: number, to: number, fraction: number): number {
  return from * (1 - fraction) + to * fraction;
}
