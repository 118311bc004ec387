import type { Generated } from 'kysely';
import type { z } from 'zod';

import type { AlignmentStatus, SessionOutcome } from '../domain';

/** `record` is the JSON of a domain object; the other columns are derived from it for queries. */
export interface RecordRow {
  id: string;
  record: string;
}

/** The state in which a job left its machine; null while it is open, or if it has no measurement. */
export interface ResultColumns {
  started_at: number;
  status: AlignmentStatus | null;
  basis: SessionOutcome['asLeftBasis'] | null;
  aligned_at: number | null;
}

export interface Tables {
  machines: RecordRow & {
    qr_value: string | null;
    lowercase_qr_value: string | null;
    demo: number;
    sort_key: string;
    search_text: string;
    /** Triggers on `reports` and `sessions` maintain the `last_` columns. */
    last_status: Generated<AlignmentStatus | null>;
    last_basis: Generated<SessionOutcome['asLeftBasis'] | null>;
    last_aligned_at: Generated<number | null>;
  };
  /** Unfinished sessions. A finished one is stored once, in its report's snapshot. */
  sessions: RecordRow & ResultColumns & { machine_id: string; demo: number; is_open: number; last_activity_at: number };
  reports: RecordRow & ResultColumns & { machine_id: string; session_id: string };
  settings: RecordRow;
  drafts: RecordRow & { owner_id: string | null };
  media_references: { owner_id: string; media_uri: string };
  /** Files to delete. The process named by `process_id` has just added the file, and keeps it. */
  unreferenced_media: { media_uri: string; process_id: string | null };
}

export const PRIMARY_KEYS = {
  machines: ['id'],
  sessions: ['id'],
  reports: ['id'],
  settings: ['id'],
  drafts: ['id'],
  media_references: ['owner_id', 'media_uri'],
  unreferenced_media: ['media_uri'],
} as const satisfies { [Table in keyof Tables]: readonly (keyof Tables[Table])[] };

export function parseRecord<Value>(schema: z.ZodType<Value>, row: Pick<RecordRow, 'record'>): Value {
  return schema.parse(JSON.parse(row.record));
}
