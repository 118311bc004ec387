import { strToU8 } from 'fflate';

import type { Clock } from '../../device/clock';
import { streamFile } from '../files';
import { countRows, type QueryBuilder } from '../kysely';
import type { Storage } from '../openStorage';
import { createProgressCounter, type ProgressCounter, type ProgressListener } from '../progress';
import { readSettings } from '../settingsRepository';
import { parseRecord, type RecordRow } from '../tables';
import {
  assertWithinLimit,
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  getPartPath,
  type Manifest,
  MANIFEST_PATH,
  MEDIA_PATH_PREFIX,
  RECORD_KINDS,
  RECORD_SCHEMAS,
  type RecordKind,
  SETTINGS_PATH,
} from './backupFormat';
import { createZipWriter, type ZipWriter } from './zipWriter';

interface CreatedBackup {
  uri: string;
  /** Stored records that fail validation, with those that depend on them. A restore would refuse them. */
  omittedRecordCount: number;
}

interface BackupContext {
  builder: QueryBuilder;
  zip: ZipWriter;
  advanceProgress: ProgressCounter;
  omittedIds: Set<string>;
}

const PAGE_ROW_COUNT = 100;
/** A part ends with the record that takes it past this many characters. */
const PART_LENGTH = 500_000;

function writeJson(zip: ZipWriter, path: string, value: unknown): Promise<void> {
  return zip.writeEntry(path, strToU8(JSON.stringify(value, null, 2)), 1);
}

function isRestorable(kind: RecordKind, row: RecordRow, omittedIds: ReadonlySet<string>): boolean {
  try {
    const record = parseRecord<{ id: string; machineId?: string }>(RECORD_SCHEMAS[kind], row);
    return record.id === row.id && !omittedIds.has(record.machineId ?? '');
  } catch {
    return false;
  }
}

/** Returns the number of parts. */
async function writeRecords(
  { builder, zip, advanceProgress, omittedIds }: BackupContext,
  kind: RecordKind,
): Promise<number> {
  let partCount = 0;
  let partText = '';
  async function flushPart(): Promise<void> {
    await zip.writeEntry(getPartPath(kind, (partCount += 1)), strToU8(`[\n${partText}\n]\n`), 1);
    partText = '';
  }

  for (let lastId: string | undefined = ''; lastId !== undefined;) {
    const rows: RecordRow[] = await builder
      .selectFrom(kind)
      .select(['id', 'record'])
      .where('id', '>', lastId)
      .orderBy('id')
      .limit(PAGE_ROW_COUNT)
      .execute();
    for (const row of rows) {
      if (isRestorable(kind, row, omittedIds)) partText += partText === '' ? row.record : `,\n${row.record}`;
      else omittedIds.add(row.id);
      if (partText.length > PART_LENGTH) await flushPart();
    }
    await advanceProgress(rows.length);
    lastId = rows.at(-1)?.id;
  }
  if (partText !== '') await flushPart();
  return partCount;
}

/** Returns the referenced files that are missing. */
async function writeMedia(
  { zip, advanceProgress }: BackupContext,
  files: Storage['files'],
  mediaUris: readonly string[],
): Promise<string[]> {
  const missingMediaUris: string[] = [];
  for (const mediaUri of mediaUris) {
    if (await files.hasFile('media', mediaUri)) {
      await zip.writeEntry(MEDIA_PATH_PREFIX + mediaUri, await files.readFile('media', mediaUri), 0);
    } else {
      missingMediaUris.push(mediaUri);
    }
    await advanceProgress(1);
  }
  return missingMediaUris;
}

/** Streams every record and media file into a zip in the cache, replacing the previous backup there. */
export function createBackup(
  { storage: { database, files }, clock }: { storage: Storage; clock: Clock },
  fileName: string,
  onProgress?: ProgressListener,
): Promise<CreatedBackup> {
  return database.runExclusive(async (builder) => {
    let recordCount = 0;
    for (const kind of RECORD_KINDS) recordCount += await countRows(builder, kind);
    assertWithinLimit('recordCount', recordCount);
    const mediaRows = await builder
      .selectFrom('media_references')
      .select('media_uri')
      .distinct()
      .where('owner_id', 'not in', builder.selectFrom('drafts').select('id'))
      .execute();
    const mediaUris = mediaRows.map((row) => row.media_uri);
    const advanceProgress = createProgressCounter(recordCount + mediaUris.length, onProgress);
    const omittedIds = new Set<string>();

    await files.deleteDirectory('backups');
    const uri = await streamFile(files, 'backups', fileName, async (appendBytes) => {
      const zip = createZipWriter(appendBytes);
      const context = { builder, zip, advanceProgress, omittedIds };
      const partCounts = { machines: 0, reports: 0, sessions: 0 };
      for (const kind of RECORD_KINDS) partCounts[kind] = await writeRecords(context, kind);
      await writeJson(zip, SETTINGS_PATH, await readSettings(builder));
      await writeJson(zip, MANIFEST_PATH, {
        format: BACKUP_FORMAT,
        formatVersion: BACKUP_FORMAT_VERSION,
        createdAt: clock.getTimeMs(),
        partCounts,
        missingMediaUris: await writeMedia(context, files, mediaUris),
      } satisfies Manifest);
      await zip.writeCentralDirectory();
    });
    return { uri, omittedRecordCount: omittedIds.size };
  });
}
