import { z } from 'zod';

import { machineSchema } from './machine';
import {
  idSchema,
  lengthUnitSchema,
  MAX_NAME_LENGTH,
  mediaUriSchema,
  notesSchema,
  timestampSchema,
} from './primitives';
import { alignmentResultSchema } from './result';
import { alignmentSessionSchema } from './session';
import { companySchema } from './settings';

export const sessionOutcomeSchema = z.object({
  asFound: alignmentResultSchema,
  asLeft: alignmentResultSchema,
  /**
   * Origin of `asLeft`. `remeasured`: a measurement after the last correction. `live`: live values, not
   * re-measured. `unchanged`: no correction, so it equals `asFound`. `unverified`: the last measurement,
   * which precedes a correction that gave no values.
   */
  asLeftBasis: z.enum(['remeasured', 'live', 'unchanged', 'unverified']),
});
export type SessionOutcome = z.infer<typeof sessionOutcomeSchema>;

const MAX_UTC_OFFSET_MINUTES = 18 * 60;

/** Everything that a report states, copied at Finish so that later edits cannot change it. */
export const reportSnapshotSchema = z.object({
  machine: machineSchema.pick({ name: true, tag: true, location: true, qrValue: true }),
  session: alignmentSessionSchema,
  /** Null when the session has no measurement. */
  outcome: sessionOutcomeSchema.nullable(),
  lengthUnit: lengthUnitSchema,
  company: companySchema,
  /** Local time minus UTC at Finish. Every time in the report is stated with this offset. */
  utcOffsetMinutes: z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES),
});
export type ReportSnapshot = z.infer<typeof reportSnapshotSchema>;

export const SIGNATURE_SIZE = { width: 600, height: 200 } as const;

const PATH_NUMBER = String.raw`-?\d{1,4}(?:\.\d+)?`;
const PATH_POINT = `${PATH_NUMBER} ${PATH_NUMBER}`;
const PATH_SEGMENT = new RegExp(`[ML]${PATH_POINT}|Q${PATH_POINT} ${PATH_POINT}|Z`, 'g');

/** The native SVG parsers throw on an incomplete command, which ends the app. */
function isSignaturePath(pathData: string): boolean {
  return pathData.startsWith('M') && pathData.replace(PATH_SEGMENT, '') === '';
}

export const reportSchema = z.object({
  id: idSchema,
  machineId: idSchema,
  sessionId: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  notes: notesSchema,
  pictureUri: mediaUriSchema.nullable(),
  /** SVG path data within `SIGNATURE_SIZE`, without markup. */
  signatureSvg: z.string().refine(isSignaturePath).nullable(),
  signedAt: timestampSchema.nullable(),
  technicianLabel: z.string().max(MAX_NAME_LENGTH),
  snapshot: reportSnapshotSchema,
});
export type Report = z.infer<typeof reportSchema>;

/** The fields of a report that the user edits. */
export const reportContentSchema = reportSchema.pick({
  notes: true,
  pictureUri: true,
  technicianLabel: true,
  signatureSvg: true,
  signedAt: true,
});
export type ReportContent = z.infer<typeof reportContentSchema>;
