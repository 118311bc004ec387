import AsyncStorage from '@react-native-async-storage/async-storage';

import type { StorageBackends } from '../../Frontend/services/storage/backends';
import { DATABASE_NAME, openExpoSqliteConnection } from '../../Frontend/services/storage/expoSqliteConnection';
import { createBrowserFileStore, listBrowserFiles } from './browserFileStore';
import { instrumentBackends, type StorageControls } from './instrumentBackends';

export type StorageFaults = StorageControls;

export function createBrowserStorage(): { backends: StorageBackends; faults: StorageFaults } {
  const { backends, controls } = instrumentBackends(
    {
      openConnection: () => openExpoSqliteConnection(DATABASE_NAME),
      files: createBrowserFileStore(),
      keyValues: AsyncStorage,
    },
    listBrowserFiles,
  );
  return { backends, faults: controls };
}
