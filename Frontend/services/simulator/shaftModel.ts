import { z } from 'zod';

import { clampNumber } from '../utils/numbers';

export const shaftModelSchema = z.object({
  /** Rotation of the stationary shaft; not wrapped to 360°. */
  angleDeg: z.number(),
  /** Total free play in the coupling. */
  backlashDeg: z.number(),
  /** Angle of the movable shaft relative to the stationary one, within ±`backlashDeg` / 2. */
  movableLeadDeg: z.number(),
  /** Range of `angleDeg` that obstructions leave; null for a full turn. */
  limits: z.object({ minDeg: z.number(), maxDeg: z.number() }).nullable(),
});
export type ShaftModel = z.infer<typeof shaftModelSchema>;

export const DEFAULT_SHAFT_MODEL: ShaftModel = { angleDeg: 0, backlashDeg: 0, movableLeadDeg: 0, limits: null };

/** Turns the stationary shaft clockwise by `rotationDeg`. The movable shaft follows once the play is taken up. */
export function rotateShaft(shaft: ShaftModel, rotationDeg: number): ShaftModel {
  const { minDeg = -Infinity, maxDeg = Infinity } = shaft.limits ?? {};
  const angleDeg = clampNumber(shaft.angleDeg + rotationDeg, minDeg, maxDeg);
  const halfPlayDeg = shaft.backlashDeg / 2;
  const leadDeg = shaft.movableLeadDeg - (angleDeg - shaft.angleDeg);
  return { ...shaft, angleDeg, movableLeadDeg: clampNumber(leadDeg, -halfPlayDeg, halfPlayDeg) };
}
