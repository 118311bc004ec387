import { randomUUID } from 'node:crypto';

import { createManualClock } from '../testing/manualClock';
import { openTestStorage } from '../testing/testStorage';
import { loadSampleData } from './loadSampleData';
import { SAMPLE_PLANT } from './samplePlant';

test('the sample reports measure the stated poses, and loading twice adds nothing', async () => {
  const { storage, controls } = await openTestStorage();
  const services = { storage, clock: createManualClock(), generateId: randomUUID };
  await loadSampleData(services);
  const idsByTag = await loadSampleData(services);
  expect(await controls.countRows()).toMatchObject({ machines: 7, reports: 12, sessions: 1 });

  for (const { fields, jobs } of SAMPLE_PLANT) {
    const reports = await storage.reports.listByMachine(idsByTag[fields.tag], { offset: 0, limit: 10 });
    for (const [index, { snapshot }] of reports.reverse().entries()) {
      const { asFound, asLeft = asFound } = jobs[index];
      for (const key of Object.keys(asFound)) {
        expect(snapshot.outcome.asFound.measured[key]).toBeCloseTo(asFound[key], 2);
        expect(snapshot.outcome.asLeft.measured[key]).toBeCloseTo(asLeft[key], 2);
      }
    }
  }
});
