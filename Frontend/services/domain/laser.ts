import { z } from 'zod';

import { timestampSchema } from './primitives';

/** `sMm` is the S unit's beam on the M unit; `mMm` is the M unit's beam on the S unit. */
export const beamReadingSchema = z.object({ angleDeg: z.number(), sMm: z.number(), mMm: z.number() });
export type BeamReading = z.infer<typeof beamReadingSchema>;

export interface SweepSample extends BeamReading {
  timeMs: number;
}

/** The mean of one stable window. `index` starts at 1. */
export const readingSchema = beamReadingSchema.extend({ index: z.int().positive(), takenAt: timestampSchema });
export type Reading = z.infer<typeof readingSchema>;

/** Coefficients of `r(θ) = constantMm + verticalMm·cos θ + horizontalMm·sin θ`. */
export const sinusoidSchema = z.object({ constantMm: z.number(), verticalMm: z.number(), horizontalMm: z.number() });
export type Sinusoid = z.infer<typeof sinusoidSchema>;

export const beamFitSchema = z.object({ s: sinusoidSchema, m: sinusoidSchema });
export type BeamFit = z.infer<typeof beamFitSchema>;

export const laserReadingsSourceSchema = z.object({
  method: z.literal('laserReadings'),
  readings: z.array(readingSchema).min(3),
  fit: beamFitSchema,
});

export const laserSweepSourceSchema = z.object({
  method: z.literal('laserSweep'),
  sampleCount: z.int().positive(),
  arcDeg: z.number(),
  fit: beamFitSchema,
});
