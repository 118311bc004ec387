import { randomUUID } from 'node:crypto';

import { openTestStorage } from '../../../dev/testing/testStorage';
import { createMachine } from '../domain';
import { ensureQrValue, listMachinesByCode } from './qrCodes';
import { renderQrLabelHtml } from './qrLabel';

const UNLABELLED_ID = '0a1b2c3d-0000-4000-8000-000000000000';

async function openMachines(qrValues) {
  const { machines } = (await openTestStorage()).storage;
  for (const qrValue of [null, ...qrValues]) {
    await machines.save(
      createMachine({ id: qrValue ? randomUUID() : UNLABELLED_ID, name: 'Pump', qrValue, demo: false, createdAt: 0 }),
    );
  }
  return machines;
}

test('a generated value is stored, and a second label keeps it', async () => {
  const machines = await openMachines([]);
  await ensureQrValue(machines, UNLABELLED_ID, 5);
  expect(await ensureQrValue(machines, UNLABELLED_ID, 9)).toMatchObject({ qrValue: 'CL-0A1B2C3D', updatedAt: 5 });
});

test('a generated value that is taken is replaced by a longer one', async () => {
  const machines = await openMachines(['cl-0a1b2c3d']);
  expect((await ensureQrValue(machines, UNLABELLED_ID, 5)).qrValue).toBe('CL-0A1B2C3D-0000-4000-8000-000000000000');
});

test.each([
  ['aB', 'keyboard', ['aB']],
  ['AB', 'keyboard', ['Ab', 'aB']],
  ['pmp-1', 'keyboard', ['PMP-1']],
  ['pmp-1', 'camera', []],
])('code %s from the %s matches %j', async (qrValue, source, expected) => {
  const matches = await listMachinesByCode(await openMachines(['aB', 'Ab', 'PMP-1']), qrValue, source);
  expect(matches.map((machine) => machine.qrValue).sort()).toEqual(expected);
});

test('a label escapes every text, marks a demo machine, and takes the longest value', () => {
  const markup = '<script>';
  const label = renderQrLabelHtml({
    name: markup,
    tag: markup,
    location: markup,
    qrValue: markup.padEnd(500, '泵'),
    demo: true,
  });
  expect(label).not.toContain(markup);
  expect(label).toContain('&lt;script&gt; · &lt;script&gt;');
  expect(label).toContain('>DEMO<');
});
