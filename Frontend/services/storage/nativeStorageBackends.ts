import AsyncStorage from '@react-native-async-storage/async-storage';

import type { StorageBackends } from './backends';
import { DATABASE_NAME, openExpoSqliteConnection } from './expoSqliteConnection';
import { createNativeFileStore } from './nativeFileStore';

export function createNativeStorageBackends(): StorageBackends {
  return {
    openConnection: () => openExpoSqliteConnection(DATABASE_NAME),
    files: createNativeFileStore(),
    keyValues: AsyncStorage,
  };
}
