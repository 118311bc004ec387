import type { FileStore, SqlConnection, StorageBackends } from './backends';
import { createDatabase, type Database } from './database';
import { createDraftRepository } from './draftRepository';
import { writeFile } from './files';
import { createFlagRepository, readFlags } from './flagRepository';
import { createMachineRepository } from './machineRepository';
import { createMediaRepository } from './mediaRepository';
import { migrateDatabase } from './migrations';
import { createReportRepository } from './reportRepository';
import type { Repositories } from './repositories';
import { createSessionRepository } from './sessionRepository';
import { loadSettingsRepository, type SettingsCache } from './settingsRepository';

export type { StorageBackends };

export interface Storage extends Repositories {
  settings: SettingsCache;
  /** For the operations on the whole library, which are separate modules so that start-up does not load them. */
  database: Database;
  files: FileStore;
  /**
   * Writes a file for the share sheet into the cache, replacing one of the same name, and returns its URI.
   * `fileName` comes from `buildFileName`.
   */
  writeExportFile: (fileName: string, bytes: Uint8Array) => Promise<string>;
}

export interface StorageDependencies {
  backends: StorageBackends;
  generateId: () => string;
}

/**
 * A page holds whole reports, and the cache holds the indexes of 10,000 machines and 50,000 reports.
 * `synchronous = FULL` keeps a committed reading when the battery runs flat.
 */
const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA page_size = 16384;
  PRAGMA cache_size = -24000;
  PRAGMA journal_mode = WAL;
  PRAGMA journal_size_limit = 8000000;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
`;

async function loadStorage(connection: SqlConnection, { backends, generateId }: StorageDependencies): Promise<Storage> {
  const { files, keyValues } = backends;
  const [storedFlags] = await Promise.all([readFlags(keyValues), connection.executeScript(CONNECTION_PRAGMAS)]);
  await migrateDatabase(connection);
  const database = createDatabase(connection, files, generateId());
  const reports = createReportRepository(database);
  return {
    database,
    files,
    machines: createMachineRepository(database),
    sessions: createSessionRepository(database, reports),
    reports,
    settings: await loadSettingsRepository(database),
    drafts: createDraftRepository(database),
    media: createMediaRepository(database, files, generateId),
    flags: createFlagRepository(keyValues, storedFlags, () => database.publishChanges(['flags'])),
    subscribeToChanges: database.subscribeToChanges,
    writeExportFile: (fileName, bytes) => writeFile(files, 'exports', fileName, bytes),
  };
}

/** Opens and migrates the database. A failure leaves the stored data as it was. */
export async function openStorage(dependencies: StorageDependencies): Promise<Storage> {
  const connection = await dependencies.backends.openConnection();
  try {
    return await loadStorage(connection, dependencies);
  } catch (error) {
    await Promise.allSettled([connection.close()]);
    throw error;
  }
}
