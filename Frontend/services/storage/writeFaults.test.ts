import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { throwDiskFull } from '../../../dev/storage/instrumentBackends';
import { SAMPLE_READING } from '../../../dev/storage/sampleJobs';
import { readLibrary, storeSampleLibrary } from '../../../dev/storage/sampleLibrary';
import { createTestReport } from '../../../dev/testing/reportFixtures';
import { createBackupBytes, restoreBackupBytes } from '../../../dev/testing/testBackups';
import { openTestStorage } from '../../../dev/testing/testStorage';
import { DEFAULT_SETTINGS } from '../domain';
import { createReport } from '../report/createReport';
import { createSession } from '../session/createSession';
import { clearAllData } from './clearAllData';
import { exportHistoryCsv } from './historyCsv';

const { machine, report } = createTestReport({
  machine: { photoUri: 'id-2.jpg' },
  content: { pictureUri: 'id-3.jpg' },
});
const session = createSession(randomUUID(), machine, DEFAULT_SETTINGS, 0);
const finishedSession = { ...session, state: 'done' };
const secondReport = createReport(randomUUID(), finishedSession, machine, DEFAULT_SETTINGS);
const draftKey = { kind: 'report', ownerId: report.id };
let backupBytes;

beforeAll(async () => {
  const { storage } = await openTestStorage();
  await storeSampleLibrary(storage);
  backupBytes = await createBackupBytes(storage);
});

function addImage(storage) {
  return storage.media.add(Uint8Array.of(1, 2, 3), 'jpg');
}

async function openDevice() {
  let idCount = 0;
  const device = await openTestStorage({ generateId: () => `id-${(idCount += 1)}` });
  await addImage(device.storage);
  await addImage(device.storage);
  await device.storage.sessions.save(session, { machine, report });
  await device.storage.drafts.write(draftKey, 'first', [await addImage(device.storage)]);
  return device;
}

/** The state that the next process finds, once its first transaction has collected media. */
async function readStateAfterRestart({ controls, reopenStorage }) {
  controls.interceptWrites(null);
  const storage = await reopenStorage();
  await storage.drafts.remove({ kind: 'absent', ownerId: null });
  return {
    ...(await readLibrary({ storage, controls })),
    draft: await storage.drafts.read(draftKey, z.string()),
    rowCounts: await controls.countRows(),
  };
}

const OPERATIONS = {
  'saving a reading': (storage) => storage.sessions.save({ ...session, readings: [SAMPLE_READING] }),
  'saving distances': (storage) =>
    storage.sessions.save({ ...session, state: 'measuring' }, { machine: { ...machine, distances: null } }),
  'finishing a session': (storage) => storage.sessions.save(finishedSession, { report: secondReport }),
  'replacing a photo': async (storage) =>
    storage.machines.save({ ...machine, name: 'New', photoUri: await addImage(storage) }),
  'editing a report': async (storage) => storage.reports.save({ ...report, pictureUri: await addImage(storage) }),
  'writing a draft': async (storage) => storage.drafts.write(draftKey, 'second', [await addImage(storage)]),
  'removing a draft': (storage) => storage.drafts.remove(draftKey),
  'setting a logo': async (storage) =>
    storage.settings.updateSettings({ company: { name: 'A', logoUri: await addImage(storage) } }),
  'removing a report': (storage) => storage.reports.remove(report.id),
  'removing a machine': (storage) => storage.machines.remove(machine.id),
  'creating a backup': createBackupBytes,
  'exporting history': (storage) => exportHistoryCsv(storage, { fileName: 'history.csv', hasDecimalComma: false }),
  'restoring a backup': (storage) => restoreBackupBytes(storage, backupBytes),
  'clearing all data': clearAllData,
};

const FAULTS = {
  'a full disk': throwDiskFull,
  'the end of the process'(_, device) {
    device.exportDatabase();
    throw new Error('The process has ended');
  },
};

describe.each(Object.entries(FAULTS))('%s at each write', (faultName, injectFault) => {
  test.each(Object.entries(OPERATIONS))('%s happens whole or rejects', async (_, runOperation) => {
    const stateBefore = await readStateAfterRestart(await openDevice());
    const referenceDevice = await openDevice();
    let writeCount = 0;
    referenceDevice.controls.interceptWrites(() => (writeCount += 1));
    await runOperation(referenceDevice.storage);
    const stateAfter = await readStateAfterRestart(referenceDevice);
    expect(writeCount).toBeGreaterThan(0);

    for (let failingIndex = 0; failingIndex < writeCount; failingIndex += 1) {
      const device = await openDevice();
      let writeIndex = -1;
      device.controls.interceptWrites((kind) => (writeIndex += 1) >= failingIndex && injectFault(kind, device));
      const [{ status }] = await Promise.allSettled([runOperation(device.storage)]);
      const shownSettings = device.storage.settings.getSettings();
      const state = await readStateAfterRestart(device);

      // Clearing also rejects when only the steps after its commit fail.
      const statesAfterRejection = runOperation === clearAllData ? [stateBefore, stateAfter] : [stateBefore];
      expect(status === 'fulfilled' ? [stateAfter] : statesAfterRejection).toContainEqual(state);
      expect(shownSettings).toEqual(state.settings);
      if (faultName === 'a full disk' && status === 'rejected') {
        expect([...(await device.files.listFiles('backups')), ...(await device.files.listFiles('exports'))]).toEqual(
          [],
        );
      }
    }
  });
});

test("SQLite's own disk-full error rolls a restore back, and the connection stays usable", async () => {
  const device = await openDevice();
  const expected = await readLibrary(device);
  await device.controls.getConnection().executeScript('PRAGMA max_page_count = 1');
  await expect(restoreBackupBytes(device.storage, backupBytes)).rejects.toThrow('database or disk is full');
  expect(await readLibrary(device)).toEqual(expected);

  await device.controls.getConnection().executeScript('PRAGMA max_page_count = 100000');
  expect((await restoreBackupBytes(device.storage, backupBytes)).addedCounts.machines).toBe(8);
});
