import { strFromU8 } from 'fflate';
import { z } from 'zod';

import { mediaUriSchema, type Settings, settingsSchema } from '../../domain';
import type { FileSource } from '../backends';
import {
  assertIntact,
  assertWithinLimit,
  BACKUP_FORMAT_VERSION,
  BackupError,
  getPartPath,
  type Manifest,
  MANIFEST_PATH,
  manifestHeaderSchema,
  manifestSchema,
  MEDIA_PATH_PREFIX,
  RECORD_SCHEMAS,
  type RecordKind,
  type RecordsByKind,
  SETTINGS_PATH,
} from './backupFormat';
import { readZipDirectory, readZipEntry, type ZipEntry } from './zipReader';

/** Every read rejects with `BackupError` when the entry is missing or invalid. */
export interface BackupArchive {
  manifest: Manifest;
  settings: Settings;
  mediaUris: ReadonlySet<string>;
  readPart: <Kind extends RecordKind>(kind: Kind, partNumber: number) => Promise<RecordsByKind[Kind][]>;
  readMedia: (mediaUri: string) => Promise<Uint8Array>;
}

const UNSAFE_PATH = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;
/** Directory entries and resource forks, which file managers add when a backup is zipped again. */
const IGNORED_PATH = /\/$|(^|\/)__MACOSX\//;

function indexEntries(allEntries: readonly ZipEntry[]): Map<string, ZipEntry> {
  const entriesByPath = new Map<string, ZipEntry>();
  let totalBytes = 0;
  for (const entry of allEntries) {
    if (IGNORED_PATH.test(entry.path)) continue;
    if (UNSAFE_PATH.test(entry.path)) throw new BackupError('unsafePath', `path = ${entry.path} leaves the archive`);
    assertIntact(!entriesByPath.has(entry.path), `path = ${entry.path} occurs twice`);
    entriesByPath.set(entry.path, entry);
    totalBytes += entry.sizeBytes;
  }
  assertWithinLimit('entryCount', entriesByPath.size);
  assertWithinLimit('totalBytes', totalBytes);
  return entriesByPath;
}

/** The directory of the manifest: empty, unless the backup's unpacked directory was zipped again. */
function findRootPath(paths: readonly string[]): string {
  const [manifestPath, ...otherPaths] = paths.filter((path) => `/${path}`.endsWith(`/${MANIFEST_PATH}`));
  if (manifestPath === undefined) throw new BackupError('foreign', `The archive has no ${MANIFEST_PATH}`);
  if (otherPaths.length > 0) throw new BackupError('multipleBackups', `The archive has several ${MANIFEST_PATH}`);
  return manifestPath.slice(0, -MANIFEST_PATH.length);
}

/** Reads the directory, manifest and settings of a backup. Entries that the format does not define are ignored. */
export async function openBackupArchive(source: FileSource): Promise<BackupArchive> {
  const entriesByPath = indexEntries(await readZipDirectory(source));
  const paths = [...entriesByPath.keys()];
  const rootPath = findRootPath(paths);

  function readEntry(path: string): Promise<Uint8Array> {
    const entry = entriesByPath.get(rootPath + path);
    assertIntact(entry, `path = ${path} is missing`);
    assertWithinLimit('entryBytes', entry.sizeBytes);
    return readZipEntry(source, entry);
  }

  async function readJson<Value>(path: string, schema: z.ZodType<Value>): Promise<Value> {
    const bytes = await readEntry(path);
    try {
      return schema.parse(JSON.parse(strFromU8(bytes)));
    } catch (error) {
      throw new BackupError('damaged', `path = ${path} is invalid: ${String(error)}`);
    }
  }

  const { formatVersion } = await readJson(MANIFEST_PATH, manifestHeaderSchema);
  if (formatVersion > BACKUP_FORMAT_VERSION) {
    throw new BackupError('newerVersion', `formatVersion = ${formatVersion} exceeds ${BACKUP_FORMAT_VERSION}`);
  }
  const mediaPath = rootPath + MEDIA_PATH_PREFIX;
  const mediaNames = paths.filter((path) => path.startsWith(mediaPath)).map((path) => path.slice(mediaPath.length));
  return {
    manifest: await readJson(MANIFEST_PATH, manifestSchema),
    settings: await readJson(SETTINGS_PATH, settingsSchema),
    mediaUris: new Set(mediaNames.filter((name) => mediaUriSchema.safeParse(name).success)),
    readPart: (kind, partNumber) => readJson(getPartPath(kind, partNumber), z.array(RECORD_SCHEMAS[kind])),
    readMedia: async (mediaUri) => readEntry(MEDIA_PATH_PREFIX + mediaUri),
  };
}
