import { z } from 'zod';

import { couplingValuesSchema } from './result';

export const targetSpecSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('coupling'), values: couplingValuesSchema }),
]);
export type TargetSpec = z.infer<typeof targetSpecSchema>;

/** Optional correction inputs. A session starts with the machine's, and writes every change back. */
export const correctionSetupSchema = z.object({
  target: targetSpecSchema.nullable(),
  couplingDiameterMm: z.number().positive().nullable(),
});
export type CorrectionSetup = z.infer<typeof correctionSetupSchema>;

export const DEFAULT_CORRECTION_SETUP: CorrectionSetup = { target: null, couplingDiameterMm: null };

/** What was checked and changed during one session. */
export const correctionLogSchema = z.object({ completedPreChecks: z.array(z.string()) });
export type CorrectionLog = z.infer<typeof correctionLogSchema>;

export const EMPTY_CORRECTION_LOG: CorrectionLog = { completedPreChecks: [] };
