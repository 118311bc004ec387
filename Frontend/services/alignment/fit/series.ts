import { computeAngleDifference } from '../angles';

/** Continues each angle from the one before it, so that the series has no jump at 0°. */
export function unwrapAngles(samples: readonly { angleDeg: number }[]): number[] {
  let unwrappedDeg = samples[0]?.angleDeg ?? 0;
  return samples.map(({ angleDeg }) => (unwrappedDeg += computeAngleDifference(unwrappedDeg, angleDeg)));
}

/** Counts the alternating rises and falls of at least `minSwing`. */
export function countSwings(values: readonly number[], minSwing: number): number {
  let swingCount = 0;
  let direction = 0;
  let minimum = Infinity;
  let maximum = -Infinity;
  for (const value of values) {
    minimum = Math.min(minimum, value);
    maximum = Math.max(maximum, value);
    const hasRisen = direction <= 0 && value - minimum >= minSwing;
    const hasFallen = direction >= 0 && maximum - value >= minSwing;
    if (!hasRisen && !hasFallen) continue;
    swingCount += 1;
    direction = hasRisen ? 1 : -1;
    minimum = value;
    maximum = value;
  }
  return swingCount;
}
