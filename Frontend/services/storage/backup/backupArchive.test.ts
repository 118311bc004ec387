import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { createMemorySource } from '../../../../dev/storage/memoryFileStore';
import { readLibrary, storeSampleLibrary } from '../../../../dev/storage/sampleLibrary';
import { createBackupBytes, restoreBackupBytes } from '../../../../dev/testing/testBackups';
import { openTestStorage } from '../../../../dev/testing/testStorage';
import { BACKUP_LIMITS, BackupError, MANIFEST_PATH } from './backupFormat';
import { previewRestore } from './restoreBackup';

let backupBytes;
let expectedLibrary;

beforeAll(async () => {
  const device = await openTestStorage();
  await storeSampleLibrary(device.storage);
  backupBytes = await createBackupBytes(device.storage);
  expectedLibrary = await readLibrary(device);
});

/** Unzips the backup and zips it again. `mapPath` drops an entry by returning null. */
function rezipBackup({ mapPath = (path) => path, extraEntries = {}, level = 6 }) {
  const entries = Object.entries(unzipSync(backupBytes)).map(([path, bytes]) => [mapPath(path), bytes]);
  return zipSync({ ...Object.fromEntries(entries.filter(([path]) => path).reverse()), ...extraEntries }, { level });
}

function editJson(path, editValue) {
  const value = editValue(JSON.parse(strFromU8(unzipSync(backupBytes)[path])));
  return rezipBackup({ extraEntries: { [path]: strToU8(JSON.stringify(value)) } });
}

/** Overwrites a field of the last central directory header, which is the manifest's. */
function editHeader(fieldOffset, byteLength, value) {
  const buffer = Buffer.from(backupBytes);
  buffer.writeUIntLE(value, buffer.lastIndexOf('PK\x01\x02') + fieldOffset, byteLength);
  return buffer;
}

const TEXT_BYTES = strToU8('not a backup');

test.each([
  [
    'Finder',
    {
      mapPath: (path) => `Sicherung März/${path}`,
      extraEntries: {
        'Sicherung März/': new Uint8Array(),
        'Sicherung März/media/.DS_Store': TEXT_BYTES,
        [`__MACOSX/Sicherung März/._${MANIFEST_PATH}`]: TEXT_BYTES,
      },
    },
  ],
  ['Explorer', { extraEntries: { 'media/Thumbs.db': TEXT_BYTES, 'desktop.ini': TEXT_BYTES } }],
  ['Windows PowerShell', { mapPath: (path) => `backup/${path}`.replaceAll('/', '\\') }],
  ['bsdtar without compression', { mapPath: (path) => `./${path}`, level: 0 }],
])('a backup zipped again in the layout of %s restores whole', async (_, layout) => {
  const device = await openTestStorage();
  await restoreBackupBytes(device.storage, rezipBackup(layout));
  expect(await readLibrary(device)).toEqual(expectedLibrary);
});

test.each([
  ['an empty file', 'damaged', () => new Uint8Array()],
  ['a truncated file', 'damaged', () => backupBytes.subarray(0, backupBytes.length / 2)],
  ['a file without its last byte', 'damaged', () => backupBytes.subarray(0, -1)],
  ['a text file', 'foreign', () => TEXT_BYTES],
  ['another zip', 'foreign', () => zipSync({ 'notes.txt': TEXT_BYTES })],
  ['a zip of the backup', 'foreign', () => zipSync({ 'backup.zip': backupBytes }, { level: 0 })],
  ['a newer version', 'newerVersion', () => editJson(MANIFEST_PATH, ({ format }) => ({ format, formatVersion: 99 }))],
  ['an oversized entry', 'oversized', () => editHeader(24, 4, BACKUP_LIMITS.entryBytes + 1)],
  ['an understated size', 'damaged', () => editHeader(24, 4, 10)],
  ['a password', 'unsupportedZip', () => editHeader(8, 2, 1)],
  ['Deflate64', 'unsupportedZip', () => editHeader(10, 2, 9)],
  ['two backups', 'multipleBackups', () => rezipBackup({ extraEntries: { [`old/${MANIFEST_PATH}`]: TEXT_BYTES } })],
  ...['../a.jpg', 'media/../../a.jpg', '..\\a.jpg', '/a.jpg', 'C:\\a.jpg'].map((path) => [
    `the path ${path}`,
    'unsafePath',
    () => rezipBackup({ extraEntries: { [path]: TEXT_BYTES } }),
  ]),
  [
    'a photo path that escapes',
    'damaged',
    () => editJson('machines/1.json', (machines) => machines.map((machine) => ({ ...machine, photoUri: '../a.jpg' }))),
  ],
  ['a missing part', 'damaged', () => rezipBackup({ mapPath: (path) => (path.startsWith('reports') ? null : path) })],
  ['missing media', 'damaged', () => rezipBackup({ mapPath: (path) => (path.startsWith('media') ? null : path) })],
  ['a report without its machine', 'damaged', () => editJson('machines/1.json', (machines) => machines.slice(1))],
  ['a duplicate record', 'damaged', () => editJson('reports/1.json', (reports) => [...reports, reports[0]])],
])('%s is refused as %s, without a write', async (_, reason, createBytes) => {
  const { storage, controls } = await openTestStorage();
  const onWrite = jest.fn();
  controls.interceptWrites(onWrite);
  await expect(restoreBackupBytes(storage, createBytes())).rejects.toMatchObject({ name: 'BackupError', reason });
  expect(onWrite).not.toHaveBeenCalled();
});

test('a changed byte is refused, or leaves the content as it was', async () => {
  const { storage } = await openTestStorage();
  async function readContent(bytes) {
    const { archive, addedCounts } = await previewRestore(storage, createMemorySource(bytes));
    const media = await Promise.all([...archive.mediaUris].map(archive.readMedia));
    return { addedCounts, media, settings: archive.settings, reports: await archive.readPart('reports', 1) };
  }
  const expected = await readContent(backupBytes);
  const distanceFromEnd = fc.oneof(fc.nat(800), fc.nat(backupBytes.length - 1));

  await fc.assert(
    fc.asyncProperty(distanceFromEnd, fc.integer({ min: 1, max: 255 }), async (distance, mask) => {
      const bytes = backupBytes.slice();
      bytes[bytes.length - 1 - distance] ^= mask;
      const result = await readContent(bytes).catch((error) => error);
      expect(result).toEqual(result instanceof Error ? expect.any(BackupError) : expected);
    }),
    { seed: 4, numRuns: 400 },
  );
});
