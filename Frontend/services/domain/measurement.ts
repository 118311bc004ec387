import { z } from 'zod';

import { manualSourceSchemas } from './dials';
import { instrumentDistancesSchema } from './distances';
import { laserReadingsSourceSchema, laserSweepSourceSchema } from './laser';
import { timestampSchema } from './primitives';
import { alignmentValuesSchema } from './result';

/** What the instrument gave, independent of the distances, so that a mistyped distance can be corrected. */
export const measurementSourceSchema = z.discriminatedUnion('method', [
  laserReadingsSourceSchema,
  laserSweepSourceSchema,
  ...manualSourceSchemas,
]);
export type MeasurementSource = z.infer<typeof measurementSourceSchema>;

const alignmentEstimateSchema = z.object({
  values: alignmentValuesSchema,
  /** Half-widths of the 95% intervals; null where the method gives none. */
  uncertainty: alignmentValuesSchema.nullable(),
});
export type AlignmentEstimate = z.infer<typeof alignmentEstimateSchema>;

export const measurementSchema = alignmentEstimateSchema.extend({
  takenAt: timestampSchema,
  /** Corrections started before this measurement: 0 is as found, and equal counts are repeats. */
  correctionCount: z.int().nonnegative(),
  distances: instrumentDistancesSchema,
  source: measurementSourceSchema,
});
export type Measurement = z.infer<typeof measurementSchema>;
