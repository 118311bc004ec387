import { z } from 'zod';

import { SUPPORTS } from './feet';
import { lengthUnitSchema, MM_PER_MIL } from './primitives';

/** A taller stack acts as a spring, and makes a soft foot. */
export const MAX_SHIMS_PER_FOOT = 4;
/** Most shims that a stack found under a foot may list. */
export const MAX_STACK_LENGTH = 12;
export const MAX_SHIM_SET_LENGTH = 20;
export const MIN_SHIM_SIZE_MM = 0.01;
export const MAX_SHIM_SIZE_MM = 25;

const shimSizeSchema = z.number().positive().max(MAX_SHIM_SIZE_MM);

/** Thicknesses in mm, thickest first. */
export const shimStackSchema = z.array(shimSizeSchema).max(MAX_STACK_LENGTH);

/** Available shim thicknesses in mm, one set for each display unit. */
export const shimSetsSchema = z.record(lengthUnitSchema, z.array(shimSizeSchema).min(1).max(MAX_SHIM_SET_LENGTH));
export type ShimSets = z.infer<typeof shimSetsSchema>;

export const DEFAULT_SHIM_SETS: ShimSets = {
  mm: [0.05, 0.1, 0.2, 0.25, 0.4, 0.5, 0.7, 1, 2, 3],
  mil: [1, 2, 3, 4, 5, 10, 15, 20, 25, 50, 75, 100, 125].map((sizeMil) => sizeMil * MM_PER_MIL),
};

/** The shims to exchange under each foot of one pair. */
export const shimChangeSchema = z.object({
  support: z.enum(SUPPORTS),
  /** Net change of thickness; positive raises the feet. */
  changeMm: z.number(),
  removedMm: shimStackSchema,
  /** Thickness of a stack of unknown sizes that comes out whole; 0 when `removedMm` lists what comes out. */
  removedStackMm: z.number().nonnegative(),
  addedMm: shimStackSchema,
  /** The resulting stack; null when shims of unknown sizes stay in it. */
  stackMm: shimStackSchema.nullable(),
});
export type ShimChange = z.infer<typeof shimChangeSchema>;
