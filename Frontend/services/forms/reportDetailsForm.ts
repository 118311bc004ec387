import { z } from 'zod';

import { companySchema, MAX_NAME_LENGTH } from '../domain';
import { createLineSchema, notesTextSchema } from './textFields';

export const reportDetailsFormSchema = z.object({
  company: companySchema.extend({ name: createLineSchema(MAX_NAME_LENGTH) }),
  defaultNotes: notesTextSchema,
});
