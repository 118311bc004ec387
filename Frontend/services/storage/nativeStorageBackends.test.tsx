import { randomUUID } from 'node:crypto';

import { Directory, File, Paths } from 'expo-file-system';

import { storeSampleLibrary } from '../../../dev/storage/sampleLibrary';
import { createTestBackends } from '../../../dev/testing/testStorage';
import { systemClock } from '../device/clock';
import { createBackup } from './backup/createBackup';
import { previewRestore, restoreBackup } from './backup/restoreBackup';
import { clearAllData } from './clearAllData';
import { createNativeStorageBackends } from './nativeStorageBackends';
import { openStorage } from './openStorage';

// The file system is the in-memory mock that expo-file-system ships for jest-expo.
jest.mock('expo-sqlite', () => ({}));

function createFile(...segments) {
  const file = new File(...segments);
  file.create({ intermediates: true });
  return file;
}

test('media, backup, restore and clearing work through expo-file-system', async () => {
  const { files, keyValues } = createNativeStorageBackends();
  const dependencies = {
    backends: { ...createTestBackends().backends, files, keyValues },
    clock: systemClock,
    generateId: randomUUID,
  };
  const storage = await openStorage(dependencies);
  const { machine } = await storeSampleLibrary(storage);
  const photoBytes = await storage.media.readBytes(machine.photoUri);
  expect(photoBytes.length).toBeGreaterThan(0);
  expect(await storage.media.resolveUri(machine.photoUri)).toBe(
    new File(Paths.document, 'media', machine.photoUri).uri,
  );

  const { uri } = await createBackup({ ...dependencies, storage }, 'Collinear backup.zip');
  await storage.machines.remove(machine.id);
  expect(await storage.media.readBytes(machine.photoUri)).toBeNull();
  const source = await files.openPickedFile(uri);
  await restoreBackup({ ...dependencies, storage }, await previewRestore(storage, source), { replacesSettings: false });
  await source.close();
  expect(await storage.media.readBytes(machine.photoUri)).toEqual(photoBytes);

  createFile(Paths.cache, 'ImagePicker', 'original.jpg');
  const printedFile = createFile(Paths.cache, 'Print', 'report.pdf');
  await files.clearCaches('images');
  expect([new Directory(Paths.cache, 'ImagePicker').exists, printedFile.exists]).toEqual([false, true]);
  await clearAllData(storage);
  expect([...Paths.document.list(), ...Paths.cache.list()]).toEqual([]);
});

test('a database is set aside together with its log', async () => {
  createFile(Paths.document, 'SQLite', 'collinear.db');
  createFile(Paths.document, 'SQLite', 'collinear.db-wal');
  await createNativeStorageBackends().quarantineDatabase('1-');

  const listNames = (name) => new Directory(Paths.document, name).list().map((file) => file.name);
  expect(listNames('SQLite')).toEqual([]);
  expect(listNames('recovery').sort()).toEqual(['1-collinear.db', '1-collinear.db-wal']);
});
