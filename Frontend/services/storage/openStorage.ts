import type { Clock } from '../device/clock';
import type { Repositories } from './repositories';

export type StorageBackends = object;

export interface Storage extends Repositories {
  /** Writes a file for the share sheet into the cache, replacing one of the same name, and returns its URI. */
  writeExportFile: (fileName: string, bytes: Uint8Array) => Promise<string>;
}

export interface StorageDependencies {
  backends: StorageBackends;
  clock: Clock;
  generateId: () => string;
}

export function openStorage(_dependencies: StorageDependencies): Promise<Storage> {
  return Promise.reject(new Error('STUB'));
}
