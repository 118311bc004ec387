import type { StorageBackends } from '../../Frontend/services/storage/openStorage';

export type StorageFaults = object;

// STUB
export function createBrowserStorage(): { backends: StorageBackends; faults: StorageFaults } {
  return { backends: {}, faults: {} };
}
