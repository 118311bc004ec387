import { z } from 'zod';

export const idSchema = z.uuid();

/** Milliseconds since the Unix epoch, within the range of `Date`. */
export const timestampSchema = z.number().min(0).max(8.64e15);

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 2000;
export const notesSchema = z.string().max(MAX_NOTES_LENGTH);

/** A file name relative to the media directory. Absolute URIs do not survive an iOS update. */
export const mediaUriSchema = z.string().regex(/^[\w-]+\.(jpg|png)$/);

export const lengthUnitSchema = z.enum(['mm', 'mil']);
export type LengthUnit = z.infer<typeof lengthUnitSchema>;

export const MM_PER_INCH = 25.4;
export const MM_PER_MIL = MM_PER_INCH / 1000;

/** Floating-point error that rounding and grading absorb, in storage units (mm or mm/100 mm). */
export const EPSILON_MM = 1e-6;
