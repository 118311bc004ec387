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

/** Everything that a report states, copied at Finish so that later edits cannot change it. */
export const reportSnapshotSchema = z.object({
  machine: machineSchema.pick({ name: true, tag: true, location: true, qrValue: true }),
  session: alignmentSessionSchema,
  /** Null when the session has no measurement. */
  outcome: sessionOutcomeSchema.nullable(),
  lengthUnit: lengthUnitSchema,
  company: companySchema,
});
export type ReportSnapshot = z.infer<typeof reportSnapshotSchema>;

export const reportSchema = z.object({
  id: idSchema,
  machineId: idSchema,
  sessionId: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  notes: notesSchema,
  pictureUri: mediaUriSchema.nullable(),
  /** SVG path data, without markup. */
  signatureSvg: z
    .string()
    .regex(/^[MLQCZ\d\s.,-]+$/)
    .nullable(),
  signedAt: timestampSchema.nullable(),
  technicianLabel: z.string().max(MAX_NAME_LENGTH),
  snapshot: reportSnapshotSchema,
});
export type Report = z.infer<typeof reportSchema>;
