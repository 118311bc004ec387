import { randomUUID } from 'node:crypto';

import initSqlJs, { type Database } from 'sql.js';

import {
  DATABASE_FILE_NAME,
  type FileDirectory,
  type SqlConnection,
  type SqlValue,
  type StorageBackends,
} from '../../Frontend/services/storage/backends';
import { writeFile } from '../../Frontend/services/storage/files';
import { openStorage, type Storage } from '../../Frontend/services/storage/openStorage';
import { instrumentBackends, type StorageControls } from '../storage/instrumentBackends';
import { createMemoryFileStore, type MemoryFileStore } from '../storage/memoryFileStore';

export interface TestBackends {
  /** Opening them again simulates a restart: only committed data remains. */
  backends: StorageBackends;
  controls: StorageControls;
  files: MemoryFileStore;
  /** Ends the open connection and returns the database file. */
  exportDatabase: () => Uint8Array | undefined;
}

function createSqlJsConnection(database: Database, close: () => void): SqlConnection {
  return {
    executeScript: async (script) => void database.exec(script),
    async executeQuery<Row>(text: string, parameters: readonly SqlValue[]) {
      const statement = database.prepare(text, [...parameters]);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    close: async () => close(),
  };
}

/** Backends on real SQLite (sql.js) and in-memory files, optionally starting from a database file. */
export function createTestBackends(initialDatabaseBytes?: Uint8Array): TestBackends {
  const files = createMemoryFileStore();
  const valuesByKey = new Map<string, string>();
  let databaseBytes = initialDatabaseBytes;
  let database: Database | null = null;

  function exportDatabase(): Uint8Array | undefined {
    try {
      // The savepoint makes the rollback valid when no transaction is open.
      databaseBytes = database?.run('SAVEPOINT closing; ROLLBACK').export() ?? databaseBytes;
    } catch {
      // sql.js cannot export a corrupt file, so its initial bytes stand.
    }
    database?.close();
    database = null;
    return databaseBytes;
  }

  function copyDatabase(directory: FileDirectory, fileName: string): Promise<string> {
    return writeFile(files, directory, fileName, exportDatabase() ?? new Uint8Array());
  }

  const backends: StorageBackends = {
    async openConnection() {
      const sqlJs = await initSqlJs();
      database = new sqlJs.Database(Uint8Array.from(exportDatabase() ?? []));
      return createSqlJsConnection(database, exportDatabase);
    },
    getDatabaseUri: () => copyDatabase('exports', DATABASE_FILE_NAME),
    async quarantineDatabase(prefix) {
      await copyDatabase('recovery', prefix + DATABASE_FILE_NAME);
      databaseBytes = undefined;
    },
    files,
    keyValues: {
      getItem: async (key) => valuesByKey.get(key) ?? null,
      setItem: async (key, value) => void valuesByKey.set(key, value),
    },
  };
  return { ...instrumentBackends(backends, files.listFiles), files, exportDatabase };
}

export interface TestStorage extends TestBackends {
  storage: Storage;
  /** Simulates a restart. */
  reopenStorage: () => Promise<Storage>;
}

interface TestStorageOptions {
  generateId?: () => string;
  databaseBytes?: Uint8Array;
}

/** Opens the production storage layer on `createTestBackends`. */
export async function openTestStorage(options: TestStorageOptions = {}): Promise<TestStorage> {
  const { generateId = randomUUID, databaseBytes } = options;
  const testBackends = createTestBackends(databaseBytes);
  const reopenStorage = (): Promise<Storage> => openStorage({ backends: testBackends.backends, generateId });
  return { ...testBackends, storage: await reopenStorage(), reopenStorage };
}
