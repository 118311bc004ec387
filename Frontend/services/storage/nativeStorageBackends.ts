import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';

import { DATABASE_FILE_NAME, type StorageBackends } from './backends';
import { openExpoSqliteConnection } from './expoSqliteConnection';
import { createNativeFileStore, getFile } from './nativeFileStore';

/** The main file comes last, so that an interrupted move never leaves a log beside a new database. */
const DATABASE_FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

function getDatabaseFile(suffix: string): File {
  return new File(Paths.document, 'SQLite', DATABASE_FILE_NAME + suffix);
}

export function createNativeStorageBackends(): StorageBackends {
  const files = createNativeFileStore();
  return {
    openConnection: openExpoSqliteConnection,
    getDatabaseUri: async () => getDatabaseFile('').uri,
    async quarantineDatabase(prefix) {
      await files.createDirectory('recovery');
      for (const file of DATABASE_FILE_SUFFIXES.map(getDatabaseFile)) {
        if (file.exists) await file.move(getFile('recovery', prefix + file.name));
      }
    },
    files,
    keyValues: AsyncStorage,
  };
}
