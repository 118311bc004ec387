import type { StorageBackends } from './openStorage';

export function createNativeStorageBackends(): StorageBackends {
  throw new Error('STUB');
}
