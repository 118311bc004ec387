import { z } from 'zod';

import { correctionLogSchema, correctionSetupSchema } from './correction';
import { manualEntrySchema } from './dials';
import { distanceEntrySchema, instrumentDistancesSchema, instrumentSchema } from './distances';
import { readingSchema } from './laser';
import { measurementSchema } from './measurement';
import { idSchema, timestampSchema } from './primitives';
import { alignmentValuesSchema, planeSchema } from './result';
import { appliedToleranceSchema, rpmSchema } from './tolerance';

export const OPEN_SESSION_STATES = ['setup', 'distances', 'measuring', 'results', 'correcting'] as const;
export type OpenSessionState = (typeof OPEN_SESSION_STATES)[number];

/** Inactivity after which an open session counts as abandoned. */
export const SESSION_TIMEOUT_MS = 24 * 60 * 60 * 1000;

export const alignmentSessionSchema = z.object({
  id: idSchema,
  machineId: idSchema,
  demo: z.boolean(),
  state: z.enum([...OPEN_SESSION_STATES, 'done', 'abandoned']),
  instrument: instrumentSchema,
  distances: instrumentDistancesSchema.nullable(),
  /** Text typed on Distances and not confirmed yet. */
  distanceEntry: distanceEntrySchema.nullable(),
  rpm: rpmSchema.nullable(),
  tolerance: appliedToleranceSchema,
  /** Laser readings of the measurement in progress. */
  readings: z.array(readingSchema),
  /** The measurement in progress extends or edits the last one, and will replace it. */
  isExtendingMeasurement: z.boolean(),
  manualEntry: manualEntrySchema.nullable(),
  /** Completed measurements, oldest first. */
  measurements: z.array(measurementSchema),
  /** Corrections started so far. Above the last measurement's count, the machine may have moved since. */
  correctionCount: z.int().nonnegative(),
  correctionPlane: planeSchema,
  /** Last live values since the last measurement, as measured (not relative to the target). */
  liveValues: alignmentValuesSchema.nullable(),
  /** The instrument was re-aimed or remounted since the last measurement, so its fit gives no live values. */
  isReferenceLost: z.boolean(),
  correctionSetup: correctionSetupSchema,
  correctionLog: correctionLogSchema,
  startedAt: timestampSchema,
  lastActivityAt: timestampSchema,
});
export type AlignmentSession = z.infer<typeof alignmentSessionSchema>;

export function isSessionOpen(session: AlignmentSession): boolean {
  return session.state !== 'done' && session.state !== 'abandoned';
}
