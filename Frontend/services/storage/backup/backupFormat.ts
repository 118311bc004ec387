import { z } from 'zod';

import {
  type AlignmentSession,
  alignmentSessionSchema,
  type Machine,
  machineSchema,
  mediaUriSchema,
  type Report,
  reportSchema,
  timestampSchema,
} from '../../domain';
import { MAX_MEDIA_BYTES } from '../mediaRepository';

export const BACKUP_FORMAT = 'collinear-backup';
export const BACKUP_FORMAT_VERSION = 1;

export const MANIFEST_PATH = 'collinear-backup.json';
export const SETTINGS_PATH = 'settings.json';
export const MEDIA_PATH_PREFIX = 'media/';

export interface RecordsByKind {
  machines: Machine;
  reports: Report;
  sessions: AlignmentSession;
}
export type RecordKind = keyof RecordsByKind;

/** In dependency order. */
export const RECORD_KINDS = ['machines', 'reports', 'sessions'] as const satisfies RecordKind[];

export const RECORD_SCHEMAS: { [Kind in RecordKind]: z.ZodType<RecordsByKind[Kind]> } = {
  machines: machineSchema,
  reports: reportSchema,
  sessions: alignmentSessionSchema,
};

/** A part is a JSON array of records. `partNumber` starts at 1. */
export function getPartPath(kind: RecordKind, partNumber: number): string {
  return `${kind}/${partNumber}.json`;
}

/** The fields that every version of the manifest has. */
export const manifestHeaderSchema = z.object({ format: z.literal(BACKUP_FORMAT), formatVersion: z.int().positive() });

export const manifestSchema = manifestHeaderSchema.extend({
  createdAt: timestampSchema,
  partCounts: z.record(z.enum(RECORD_KINDS), z.int().nonnegative()),
  /** Files that records refer to, and that the device no longer had. */
  missingMediaUris: z.array(mediaUriSchema),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** Writing and reading enforce the same limits. Sizes are uncompressed. */
export const BACKUP_LIMITS = {
  recordCount: 500_000,
  entryCount: 100_000,
  entryBytes: MAX_MEDIA_BYTES,
  totalBytes: 50e9,
} as const;

export type BackupFailureReason =
  'foreign' | 'damaged' | 'newerVersion' | 'oversized' | 'unsafePath' | 'unsupportedZip' | 'multipleBackups';

export class BackupError extends Error {
  override name = 'BackupError';
  readonly reason: BackupFailureReason;

  constructor(reason: BackupFailureReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

export function assertWithinLimit(limitName: keyof typeof BACKUP_LIMITS, value: number): void {
  const limit = BACKUP_LIMITS[limitName];
  if (value > limit) throw new BackupError('oversized', `${limitName} = ${value} exceeds ${limit}`);
}

export function assertIntact(condition: unknown, message: string): asserts condition {
  if (!condition) throw new BackupError('damaged', message);
}
