import { z } from 'zod';

import { MAX_NOTES_LENGTH } from '../domain';
import { machineFormText } from '../i18n/machines';
import { normalizeLine } from '../storage/textKeys';

export function createLineSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(normalizeLine).max(maxLength, machineFormText.formatTooLong(maxLength));
}

export const notesTextSchema = z.string().trim().max(MAX_NOTES_LENGTH, machineFormText.formatTooLong(MAX_NOTES_LENGTH));
