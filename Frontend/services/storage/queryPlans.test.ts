import { readLibrary, storeSampleLibrary } from '../../../dev/storage/sampleLibrary';
import { openTestStorage } from '../../../dev/testing/testStorage';

test('no everyday query scans a table that grows with the library', async () => {
  const device = await openTestStorage();
  const { storage } = device;
  const connection = device.controls.getConnection();
  const executeQuery = jest.spyOn(connection, 'executeQuery');

  const { machine, report } = await storeSampleLibrary(storage);
  await readLibrary(device);
  await storage.machines.list(
    { searchText: 'feed pump', kind: 'real', isOutOfToleranceOnly: true },
    { offset: 0, limit: 30 },
  );
  await storage.machines.findByQrValue('PMP-0042');
  await storage.machines.listByQrValueIgnoringCase('pmp-0042');
  await storage.sessions.listOpen(false);
  await storage.sessions.findById(report.sessionId);
  await storage.reports.countByMachine(machine.id);
  await storage.drafts.write({ kind: 'report', ownerId: report.id }, 'text');
  await storage.reports.remove(report.id);
  await storage.machines.remove(machine.id);

  const scans = new Set();
  for (const [text, parameters] of new Map(executeQuery.mock.calls)) {
    for (const { detail } of await connection.executeQuery(`EXPLAIN QUERY PLAN ${text}`, parameters)) {
      if (/^SCAN (machines|sessions|reports|drafts|media_references)/.test(detail)) scans.add(detail);
    }
  }
  expect([...scans]).toEqual(['SCAN machines USING INDEX machines_by_name']);
});
