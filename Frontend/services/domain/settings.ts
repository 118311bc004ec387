import { z } from 'zod';

import { instrumentSchema } from './distances';
import { lengthUnitSchema, MAX_NAME_LENGTH, mediaUriSchema, notesSchema } from './primitives';
import { DEFAULT_SHIM_SETS, shimSetsSchema } from './shims';
import { DEFAULT_TOLERANCE_ROWS, toleranceRowSchema } from './tolerance';

export const companySchema = z.object({ name: z.string().max(MAX_NAME_LENGTH), logoUri: mediaUriSchema.nullable() });

export const settingsSchema = z.object({
  lengthUnit: lengthUnitSchema,
  tolerances: z.array(toleranceRowSchema).refine((rows) => rows.some((row) => row.rpmMax === null), {
    error: 'tolerances needs a row with rpmMax = null',
  }),
  defaultNotes: notesSchema,
  company: companySchema,
  /** The name on the last saved report, offered on the next one. */
  technicianLabel: z.string().max(MAX_NAME_LENGTH),
  theme: z.enum(['system', 'light', 'dark']),
  instrument: instrumentSchema,
  isHandsFree: z.boolean(),
  shimSets: shimSetsSchema,
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  lengthUnit: 'mm',
  tolerances: [...DEFAULT_TOLERANCE_ROWS],
  defaultNotes: '',
  company: { name: '', logoUri: null },
  technicianLabel: '',
  theme: 'system',
  instrument: 'laser',
  isHandsFree: false,
  shimSets: DEFAULT_SHIM_SETS,
};
