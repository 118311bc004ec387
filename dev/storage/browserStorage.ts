import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { DATABASE_FILE_NAME, type FileDirectory, type StorageBackends } from '../../Frontend/services/storage/backends';
import { DatabaseLockedError } from '../../Frontend/services/storage/errors';
import { openExpoSqliteConnection } from '../../Frontend/services/storage/expoSqliteConnection';
import { writeFile } from '../../Frontend/services/storage/files';
import { createBrowserFileStore, listBrowserFiles } from './browserFileStore';
import { instrumentBackends, type StorageControls } from './instrumentBackends';
import type * as LibraryTools from './libraryTools';

export interface StorageFaults extends StorageControls {
  loadLibraryTools: () => Promise<typeof LibraryTools>;
}

/** A page that is being reloaded releases its lock within this time. */
const LOCK_TIMEOUT_MS = 2000;

/** Resolves to whether the lock was granted. A granted lock is held until the page closes. */
function requestDatabaseLock(options: LockOptions): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request(DATABASE_FILE_NAME, options, (lock) => {
        resolve(lock !== null);
        return lock && new Promise(() => undefined);
      })
      .catch(() => resolve(false));
  });
}

function createBrowserBackends(): StorageBackends {
  const files = createBrowserFileStore();
  let hasLock = false;

  async function copyDatabase(directory: FileDirectory, fileName: string): Promise<string> {
    const database = await openDatabaseAsync(DATABASE_FILE_NAME);
    const bytes = await database.serializeAsync().finally(() => database.closeAsync());
    return writeFile(files, directory, fileName, bytes);
  }

  return {
    async openConnection() {
      // The SQLite worker cannot recover once it has found its files in use by another tab.
      hasLock ||= await requestDatabaseLock({ ifAvailable: true });
      hasLock ||= await requestDatabaseLock({ signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) });
      if (!hasLock) throw new DatabaseLockedError(`Another tab has opened ${DATABASE_FILE_NAME}`);
      return openExpoSqliteConnection();
    },
    getDatabaseUri: () => copyDatabase('exports', DATABASE_FILE_NAME),
    async quarantineDatabase(prefix) {
      await copyDatabase('recovery', prefix + DATABASE_FILE_NAME);
      await deleteDatabaseAsync(DATABASE_FILE_NAME);
    },
    files,
    keyValues: AsyncStorage,
  };
}

export function createBrowserStorage(): { backends: StorageBackends; faults: StorageFaults } {
  const { backends, controls } = instrumentBackends(createBrowserBackends(), listBrowserFiles);
  return { backends, faults: { ...controls, loadLibraryTools: () => import('./libraryTools') } };
}
