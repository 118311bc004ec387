import { z } from 'zod';

import { couplingValuesSchema } from './result';

/** Dial readings or typed results that are being entered; saved with the session on every change. */
export const manualEntrySchema = z.record(z.string(), z.string());
export type ManualEntry = z.infer<typeof manualEntrySchema>;

export const manualSourceSchemas = [z.object({ method: z.literal('typed'), values: couplingValuesSchema })] as const;
