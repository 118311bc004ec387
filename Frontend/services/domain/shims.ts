import { z } from 'zod';

import { lengthUnitSchema, MM_PER_MIL } from './primitives';

/** Available shim thicknesses in mm, one set for each display unit. */
export const shimSetsSchema = z.record(lengthUnitSchema, z.array(z.number().positive()).min(1));
export type ShimSets = z.infer<typeof shimSetsSchema>;

export const DEFAULT_SHIM_SETS: ShimSets = {
  mm: [0.05, 0.1, 0.2, 0.25, 0.4, 0.5, 0.7, 1, 2, 3],
  mil: [1, 2, 3, 4, 5, 10, 15, 20, 25, 50, 75, 100, 125].map((sizeMil) => sizeMil * MM_PER_MIL),
};
