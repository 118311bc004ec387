import { z } from 'zod';

import { timestampSchema } from './primitives';
import { planeSchema } from './result';

/** `sMm` is the S unit's beam on the M unit; `mMm` is the M unit's beam on the S unit. */
const beamReadingSchema = z.object({ angleDeg: z.number(), sMm: z.number(), mMm: z.number() });
export type BeamReading = z.infer<typeof beamReadingSchema>;

const backlashStateSchema = z.object({
  /** Angle of the M unit relative to the S unit. */
  unitAngleDifferenceDeg: z.number(),
  /** The rise that this angle causes on both detectors, at the nominal bracket height. */
  backlashShiftMm: z.number(),
});
export type BacklashState = z.infer<typeof backlashStateSchema>;

export interface SweepSample extends BeamReading, Partial<BacklashState> {
  timeMs: number;
  isOutOfRange?: boolean;
}

/** Covariance of two lengths, in mm². For the laser kit, `first` is `sMm` and `second` is `mMm`. */
const pairCovarianceSchema = z.object({
  first: z.number().nonnegative(),
  second: z.number().nonnegative(),
  cross: z.number(),
});
export type PairCovariance = z.infer<typeof pairCovarianceSchema>;

/** Covariance of the vertical coefficients of two sinusoids, and of their horizontal coefficients. */
const fitCovarianceSchema = z.record(planeSchema, pairCovarianceSchema);
export type FitCovariance = z.infer<typeof fitCovarianceSchema>;

/** The mean of one stable window. `index` starts at 1. */
export const readingSchema = beamReadingSchema.extend({
  ...backlashStateSchema.partial().shape,
  index: z.int().positive(),
  takenAt: timestampSchema,
  /** Rotation since reading 1 along the way turned; clockwise is positive. */
  rotationDeg: z.number().optional(),
  /** Covariance of the two means, from the scatter in the window. */
  covariance: pairCovarianceSchema.optional(),
});
export type Reading = z.infer<typeof readingSchema>;

export const MIN_READING_COUNT = 3;

/** Coefficients of `r(θ) = constantMm + verticalMm·cos θ + horizontalMm·sin θ`. */
const sinusoidSchema = z.object({ constantMm: z.number(), verticalMm: z.number(), horizontalMm: z.number() });
export type Sinusoid = z.infer<typeof sinusoidSchema>;

const beamFitSchema = z.object({ s: sinusoidSchema, m: sinusoidSchema });
export type BeamFit = z.infer<typeof beamFitSchema>;

export const laserReadingsSourceSchema = z.object({
  method: z.literal('laserReadings'),
  readings: z.array(readingSchema).min(MIN_READING_COUNT),
  fit: beamFitSchema,
});
export type LaserReadingsSource = z.infer<typeof laserReadingsSourceSchema>;

/** `bracketSlip` and `shortArc` make a sweep unusable. The others say what the fit allowed for. */
const sweepWarningSchema = z.enum(['bracketSlip', 'shortArc', 'backlash', 'reversal', 'gap', 'outliers']);
export type SweepWarning = z.infer<typeof sweepWarningSchema>;

export const laserSweepSourceSchema = z.object({
  method: z.literal('laserSweep'),
  /** The samples that the fit used. */
  sampleCount: z.int().positive(),
  arcDeg: z.number(),
  unitAngleDifferenceDeg: z.number(),
  fit: beamFitSchema,
  covariance: fitCovarianceSchema,
  degreesOfFreedom: z.number().positive(),
  warnings: z.array(sweepWarningSchema),
});
export type LaserSweepSource = z.infer<typeof laserSweepSourceSchema>;

export type LaserSource = LaserReadingsSource | LaserSweepSource;
