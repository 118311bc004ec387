import { randomUUID } from 'node:crypto';

import { createMemorySource } from '../../../../dev/storage/memoryFileStore';
import { readLibrary, storeSampleLibrary } from '../../../../dev/storage/sampleLibrary';
import { seedLibrary } from '../../../../dev/storage/seedLibrary';
import { createTestReport } from '../../../../dev/testing/reportFixtures';
import { SPECIAL_TEXT } from '../../../../dev/testing/reportJobs';
import { createBackupBytes, restoreBackupBytes } from '../../../../dev/testing/testBackups';
import { openTestStorage } from '../../../../dev/testing/testStorage';
import { systemClock } from '../../device/clock';
import { DEFAULT_SETTINGS } from '../../domain';
import { clearAllData } from '../clearAllData';
import { writeFile } from '../files';
import { BACKUP_LIMITS } from './backupFormat';
import { createBackup } from './createBackup';
import { previewRestore, restoreBackup } from './restoreBackup';

const SAMPLE_COUNTS = { machines: 8, reports: 8, sessions: 3 };
const NO_RECORDS = { machines: 0, reports: 0, sessions: 0 };

async function openSampleDevice() {
  const device = await openTestStorage();
  return { ...device, ...(await storeSampleLibrary(device.storage)), clock: systemClock };
}

test('backup, clearing and restore give back identical rows and media', async () => {
  const device = await openSampleDevice();
  const { storage, controls } = device;
  await seedLibrary(
    { storage, generateId: randomUUID },
    { machineCount: 120, reportCount: 250, photoCount: 2, photoBytes: 200_000 },
  );
  const zipSignatures = Uint8Array.from(Buffer.from('PK\x03\x04PK\x07\x08PK\x01\x02PK\x05\x06'.repeat(20), 'latin1'));
  await storage.machines.save({ ...device.machine, photoUri: await storage.media.add(zipSignatures, 'jpg') });
  const expected = [await readLibrary(device), await controls.countRows()];

  const bytes = await createBackupBytes(storage);
  await clearAllData(storage);
  await restoreBackupBytes(storage, bytes);
  expect([await readLibrary(device), await controls.countRows()]).toEqual(expected);
});

test('the preview writes nothing, and states what the restore then does', async () => {
  const { storage: sourceStorage } = await openSampleDevice();
  const draftUri = await sourceStorage.media.add(Uint8Array.of(1), 'jpg');
  await sourceStorage.drafts.write({ kind: 'form', ownerId: null }, 'text', [draftUri]);
  const bytes = await createBackupBytes(sourceStorage);
  const { storage, controls } = await openTestStorage();
  const onWrite = jest.fn();
  const fractions = [];
  controls.interceptWrites(onWrite);
  const preview = await previewRestore(storage, createMemorySource(bytes), (fraction) => fractions.push(fraction));

  expect(onWrite).not.toHaveBeenCalled();
  expect(preview.archive.mediaUris).not.toContain(draftUri);
  expect(fractions).toEqual([1, 2, 3, 4, 5, 6].map((stepNumber) => stepNumber / 6));
  const expected = { addedCounts: SAMPLE_COUNTS, unchangedCount: 0, conflicts: [] };
  expect(preview).toMatchObject({ ...expected, hasDifferentSettings: true, isDeviceUnused: true });
  expect(await restoreBackupBytes(storage, bytes)).toEqual(expected);
  expect(await restoreBackupBytes(storage, bytes)).toEqual({
    addedCounts: NO_RECORDS,
    unchangedCount: 19,
    conflicts: [],
  });
});

test('records that differ are reported, and the device keeps its own', async () => {
  const device = await openSampleDevice();
  const { storage, machine, report } = device;
  const bytes = await createBackupBytes(storage);
  const [{ session: editedSession }, { session: finishedSession }] = await storage.sessions.listOpen(false);
  await storage.machines.save({ ...machine, name: 'Renamed', photoUri: null });
  await storage.reports.save({ ...report, notes: 'Edited' });
  await storage.sessions.save({ ...editedSession, state: 'abandoned' });
  await storage.reports.save({ ...report, id: randomUUID(), sessionId: finishedSession.id });
  await storage.settings.updateSettings(DEFAULT_SETTINGS);
  const expected = await readLibrary(device);

  expect(await restoreBackupBytes(storage, bytes, false)).toMatchObject({
    addedCounts: NO_RECORDS,
    conflicts: [
      { kind: 'machineDiffers', machineName: SPECIAL_TEXT },
      { kind: 'reportDiffers', machineName: SPECIAL_TEXT },
      { kind: 'sessionDiffers' },
    ],
  });
  expect(await readLibrary(device)).toEqual(expected);
});

test('a machine whose QR value is taken is added without it', async () => {
  const source = await openSampleDevice();
  const { storage } = await openTestStorage();
  const { machine } = createTestReport({ machine: { name: 'Local pump', qrValue: 'PMP-0042' } });
  await storage.machines.save(machine);

  expect(await restoreBackupBytes(storage, await createBackupBytes(source.storage))).toMatchObject({
    addedCounts: SAMPLE_COUNTS,
    conflicts: [{ kind: 'qrValueTaken', machineName: SPECIAL_TEXT, qrValue: 'PMP-0042', ownerName: 'Local pump' }],
  });
  expect(await storage.machines.findByQrValue('PMP-0042')).toEqual(machine);
  expect(await storage.machines.findById(source.machine.id)).toEqual({ ...source.machine, qrValue: null });
});

test('a session that is unfinished here and finished in the backup is kept beside the report', async () => {
  const { machine, report, storage: sourceStorage } = await openSampleDevice();
  const { storage } = await openTestStorage();
  const session = { ...report.snapshot.session, state: 'results' };
  await storage.sessions.save(session, { machine });

  const { conflicts } = await restoreBackupBytes(storage, await createBackupBytes(sourceStorage));
  expect(conflicts).toMatchObject([{ kind: 'sessionFinished' }]);
  expect(await storage.reports.findById(report.id)).toEqual(report);
  expect(await storage.sessions.listUnfinished(machine.id)).toContainEqual({
    ...session,
    id: expect.not.stringMatching(session.id),
  });
});

test('cancelling a restore at its last step changes nothing', async () => {
  const bytes = await createBackupBytes((await openSampleDevice()).storage);
  const device = await openTestStorage();
  const preview = await previewRestore(device.storage, createMemorySource(bytes));
  const onProgress = (fraction) => (fraction === 1 ? Promise.reject(new Error('cancelled')) : undefined);

  await expect(
    restoreBackup({ ...device, generateId: randomUUID }, preview, { replacesSettings: true, onProgress }),
  ).rejects.toThrow('cancelled');
  expect(await readLibrary(device)).toEqual({ settings: DEFAULT_SETTINGS, machines: [], media: {} });
});

describe('a backup that would be refused is never written', () => {
  test('a missing photo and a damaged record are left out', async () => {
    const device = await openSampleDevice();
    await device.files.deleteFile('media', device.machine.photoUri);
    await device.controls.getConnection().executeScript(`UPDATE machines SET record = '{' WHERE demo = 1`);

    const { uri, omittedRecordCount } = await createBackup(device, 'backup.zip');
    expect(omittedRecordCount).toBe(2);
    const { addedCounts } = await restoreBackupBytes(
      (await openTestStorage()).storage,
      await device.files.readUri(uri),
    );
    expect(addedCounts).toEqual({ machines: 7, reports: 7, sessions: 3 });
  });

  test('an oversized file stops the backup', async () => {
    const device = await openSampleDevice();
    await writeFile(device.files, 'media', device.machine.photoUri, new Uint8Array(BACKUP_LIMITS.entryBytes + 1));
    await expect(createBackup(device, 'backup.zip')).rejects.toMatchObject({ reason: 'oversized' });
    expect(await device.files.listFiles('backups')).toEqual([]);
  });
});
