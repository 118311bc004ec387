import { randomUUID } from 'node:crypto';

import { systemClock } from '../../Frontend/services/device/clock';
import { createBackup } from '../../Frontend/services/storage/backup/createBackup';
import type { MergeSummary } from '../../Frontend/services/storage/backup/mergePlan';
import { previewRestore, restoreBackup } from '../../Frontend/services/storage/backup/restoreBackup';
import type { Storage } from '../../Frontend/services/storage/openStorage';
import { createMemorySource } from '../storage/memoryFileStore';

export async function createBackupBytes(storage: Storage): Promise<Uint8Array> {
  await createBackup({ storage, clock: systemClock }, 'backup.zip');
  return storage.files.readFile('backups', 'backup.zip');
}

export async function restoreBackupBytes(
  storage: Storage,
  bytes: Uint8Array,
  replacesSettings = true,
): Promise<MergeSummary> {
  const preview = await previewRestore(storage, createMemorySource(bytes));
  return restoreBackup({ storage, generateId: randomUUID }, preview, { replacesSettings });
}
