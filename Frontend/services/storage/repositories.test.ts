import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { readLibrary, storeSampleLibrary } from '../../../dev/storage/sampleLibrary';
import { createLaserEvent, createTestReport, MISALIGNED_BEAMS } from '../../../dev/testing/reportFixtures';
import { LONGEST_NOTES, SPECIAL_TEXT } from '../../../dev/testing/reportJobs';
import { openTestStorage } from '../../../dev/testing/testStorage';
import { DEFAULT_SETTINGS } from '../domain';
import { createSession } from '../session/createSession';
import { clearAllData } from './clearAllData';
import { DuplicateQrValueError } from './errors';

const IMAGE_BYTES = Uint8Array.of(1, 2, 3);

function createDatedReport(machineId, startedAt, events) {
  const { report } = createTestReport({ machine: { id: machineId }, events });
  return { ...report, snapshot: { ...report.snapshot, session: { ...report.snapshot.session, startedAt } } };
}

test('records, settings, flags and media survive a restart', async () => {
  const device = await openTestStorage();
  const { machine, report } = await storeSampleLibrary(device.storage);
  await device.storage.flags.updateFlags({ isDemoMode: true });
  const expected = await readLibrary(device);

  const storage = await device.reopenStorage();
  expect(await readLibrary({ ...device, storage })).toEqual(expected);
  expect(await storage.machines.findById(machine.id)).toEqual({ ...machine, name: SPECIAL_TEXT, notes: LONGEST_NOTES });
  expect(await storage.reports.findById(report.id)).toEqual(report);
  expect(await storage.sessions.findById(report.sessionId)).toEqual(report.snapshot.session);
  expect(storage.flags.getFlags()).toEqual({ isDemoMode: true, hasSeenFirstRun: false });
});

test('a record with NaN is refused, and the stored one stays', async () => {
  const { storage } = await openTestStorage();
  const { machine } = createTestReport();
  const session = createSession(randomUUID(), machine, DEFAULT_SETTINGS, 0);
  await storage.sessions.save(session, { machine });
  const readings = [{ index: 1, takenAt: 0, angleDeg: 0, sMm: NaN, mMm: 0 }];

  await expect(
    storage.sessions.save({ ...session, readings }, { machine: { ...machine, tag: 'new' } }),
  ).rejects.toThrow('sMm');
  expect(await storage.sessions.listOpen(false)).toEqual([{ session, machineName: machine.name }]);
  expect(await storage.machines.findById(machine.id)).toEqual(machine);
});

test('a QR value is normalised, unique, and exact unless case is ignored', async () => {
  const { storage } = await openTestStorage();
  const { machine } = createTestReport({ machine: { qrValue: ' O\u0308L-42\n' } });
  await storage.machines.save(machine);

  expect(await storage.machines.findByQrValue('ÖL-42 ')).toEqual({ ...machine, qrValue: 'ÖL-42' });
  expect(await storage.machines.findByQrValue('öl-42')).toBeNull();
  expect(await storage.machines.listByQrValueIgnoringCase('öl-42')).toHaveLength(1);
  const saving = storage.machines.save({ ...machine, id: randomUUID(), name: 'Other' });
  await expect(saving).rejects.toThrow(DuplicateQrValueError);
  await expect(saving).rejects.toMatchObject({ machineId: machine.id, machineName: machine.name });
});

test('the last result follows the last-started measured session', async () => {
  const device = await openTestStorage();
  const { machine } = createTestReport();
  await device.storage.machines.save(machine);
  const failed = createDatedReport(machine.id, 2000, [createLaserEvent(MISALIGNED_BEAMS)]);
  const passed = createDatedReport(machine.id, 1000, undefined);
  const unmeasured = createDatedReport(machine.id, 3000, []);
  for (const report of [failed, passed, unmeasured]) await device.storage.reports.save(report);
  const readEntry = async () => (await readLibrary(device)).machines[0];

  expect(await readEntry()).toMatchObject({
    summary: {
      lastStatus: 'fail',
      lastBasis: 'unchanged',
      lastAlignedAt: failed.snapshot.session.measurements[0].takenAt,
    },
    reports: [unmeasured, failed, passed].map(({ id }) => ({ id })),
  });
  await device.storage.reports.remove(failed.id);
  expect((await readEntry()).summary).toMatchObject({ lastStatus: 'ok', lastBasis: 'remeasured' });
  await device.storage.reports.remove(passed.id);
  expect((await readEntry()).summary).toMatchObject({ lastStatus: null, lastAlignedAt: null });
  expect(await device.storage.reports.countByMachine(machine.id)).toBe(1);
});

test('an abandoned job replaces an earlier pass in the row and the filter', async () => {
  const { storage } = await openTestStorage();
  const { machine } = createTestReport();
  await storage.machines.save(machine);
  await storage.reports.save(createDatedReport(machine.id, 1000, undefined));
  const report = createDatedReport(machine.id, 2000, [createLaserEvent(MISALIGNED_BEAMS)]);
  const listFailingMachines = () =>
    storage.machines.list({ searchText: '', kind: 'all', isOutOfToleranceOnly: true }, { offset: 0, limit: 10 });

  await storage.sessions.save({ ...report.snapshot.session, state: 'results' });
  expect(await listFailingMachines()).toEqual([]);
  await storage.sessions.save({ ...report.snapshot.session, state: 'abandoned' });
  expect(await listFailingMachines()).toMatchObject([{ lastStatus: 'fail', lastBasis: 'unchanged' }]);
  await storage.reports.save(report);
  await storage.reports.remove(report.id);
  expect(await listFailingMachines()).toEqual([]);
});

test('a session abandoned with nothing measured is not listed', async () => {
  const { storage } = await openTestStorage();
  const { machine } = createTestReport();
  await storage.sessions.save(
    { ...createSession(randomUUID(), machine, DEFAULT_SETTINGS, 0), state: 'abandoned' },
    { machine },
  );
  expect(await storage.sessions.listUnfinished(machine.id)).toEqual([]);
});

test('removing a machine removes its reports, sessions, drafts, media and exported files', async () => {
  const { storage, controls } = await openTestStorage();
  const { machine, report } = createTestReport({ machine: { photoUri: await storage.media.add(IMAGE_BYTES, 'jpg') } });
  const session = createSession(randomUUID(), machine, DEFAULT_SETTINGS, 0);
  await storage.sessions.save(session, { machine, report });
  for (const ownerId of [machine.id, report.id, report.sessionId, session.id]) {
    await storage.drafts.write({ kind: 'test', ownerId }, 'text', [await storage.media.add(IMAGE_BYTES, 'jpg')]);
  }
  expect(await controls.countRows()).toMatchObject({ machines: 1, reports: 1, sessions: 1, drafts: 4 });
  await storage.writeExportFile('Report.pdf', IMAGE_BYTES);

  await storage.machines.remove(machine.id);
  await storage.drafts.write({ kind: 'lateAutosave', ownerId: report.id }, 'text');
  expect(new Set(Object.values(await controls.countRows()))).toEqual(new Set([0]));
  expect(await controls.listFiles('media')).toEqual([]);
  expect(await controls.listFiles('exports')).toEqual([]);
});

test('a file stays until its last reference goes', async () => {
  const { storage } = await openTestStorage();
  const photoUri = await storage.media.add(IMAGE_BYTES, 'jpg');
  const { machine, report } = createTestReport({ machine: { photoUri }, content: { pictureUri: photoUri } });
  await storage.sessions.save(report.snapshot.session, { machine, report });

  await storage.machines.save({ ...machine, photoUri: null });
  await storage.reports.save({ ...report, notes: 'edited' });
  expect(await storage.media.readBytes(photoUri)).toEqual(IMAGE_BYTES);
  await storage.reports.remove(report.id);
  expect(await storage.media.readBytes(photoUri)).toBeNull();
  expect(await storage.media.resolveUri(photoUri)).toBeNull();
});

test('an unsaved file lasts for its process, and longer only in a draft', async () => {
  const { storage, controls, reopenStorage } = await openTestStorage();
  const draftKey = { kind: 'form', ownerId: null };
  await storage.media.add(IMAGE_BYTES, 'jpg');
  const draftUri = await storage.media.add(IMAGE_BYTES, 'jpg');
  await storage.drafts.write(draftKey, draftUri, [draftUri]);
  expect(await controls.listFiles('media')).toHaveLength(2);

  const restarted = await reopenStorage();
  await restarted.settings.updateSettings({ theme: 'dark' });
  expect(await controls.listFiles('media')).toEqual([await restarted.drafts.read(draftKey, z.string())]);
  expect(await restarted.drafts.read(draftKey, z.number())).toBeNull();
});

test('concurrent writes are all kept, and a failing one undoes no other', async () => {
  const { storage, reopenStorage } = await openTestStorage();
  const topics = new Set();
  storage.subscribeToChanges((topic) => topics.add(topic));
  const results = await Promise.allSettled([
    storage.settings.updateSettings({ theme: 'dark' }),
    storage.reports.save(createTestReport().report),
    storage.settings.updateSettings({ lengthUnit: 'mil' }),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(topics).toEqual(new Set(['settings']));
  expect(storage.settings.getSettings()).toMatchObject({ theme: 'dark', lengthUnit: 'mil' });
  expect((await reopenStorage()).settings.getSettings()).toEqual(storage.settings.getSettings());
});

test('clearing leaves no row, file, flag or deleted text', async () => {
  const { storage, controls, exportDatabase } = await openTestStorage();
  await storeSampleLibrary(storage);
  await storage.drafts.write({ kind: 'form', ownerId: null }, 'PMP-0042');
  await storage.media.add(IMAGE_BYTES, 'jpg');
  await storage.writeExportFile('Report.pdf', IMAGE_BYTES);
  await storage.flags.updateFlags({ hasSeenFirstRun: true });

  await clearAllData(storage);
  expect(new Set(Object.values(await controls.countRows()))).toEqual(new Set([0]));
  expect([...(await controls.listFiles('media')), ...(await controls.listFiles('exports'))]).toEqual([]);
  expect(storage.settings.getSettings()).toEqual(DEFAULT_SETTINGS);
  expect(storage.flags.getFlags().hasSeenFirstRun).toBe(false);
  expect(Buffer.from(exportDatabase()).includes('PMP-0042')).toBe(false);
});
