import { parse } from 'papaparse';

import { createLaserEvent, createTestReport, MISALIGNED_BEAMS } from '../../../dev/testing/reportFixtures';
import { LONGEST_NOTES, SPECIAL_TEXT } from '../../../dev/testing/reportJobs';
import { openTestStorage } from '../../../dev/testing/testStorage';
import { exportHistoryCsv } from './historyCsv';

async function exportJob(job, { lengthUnit = 'mm', hasDecimalComma = false } = {}) {
  const { storage, files } = await openTestStorage();
  const { machine, report } = createTestReport(job);
  await storage.machines.save(machine);
  await storage.reports.save({ ...report, snapshot: { ...report.snapshot, utcOffsetMinutes: 90 } });
  await storage.settings.updateSettings({ lengthUnit });
  const uri = await exportHistoryCsv(storage, { fileName: 'history.csv', hasDecimalComma });
  const text = Buffer.from(await files.readUri(uri)).toString();
  const { data } = parse(text, {
    header: true,
    skipEmptyLines: true,
    delimiter: hasDecimalComma ? ';' : ',',
    newline: '\r\n',
  });
  expect(data).toHaveLength(1);
  return { text, row: data[0] };
}

test('a row has signed values, and text survives', async () => {
  const { text, row } = await exportJob({ machine: { name: SPECIAL_TEXT }, content: { notes: LONGEST_NOTES } });
  expect(text[0]).toBe('\ufeff');
  expect(row).toMatchObject({
    'Job started': '2026-03-12 10:30',
    Machine: SPECIAL_TEXT,
    Notes: LONGEST_NOTES,
    Method: 'Laser kit',
    'As found': 'Out of tolerance',
    'As left': 'In tolerance',
    'As found vertical offset (mm, + is motor high)': '0.13',
    'As found horizontal offset (mm, + is motor right)': '-0.30',
    'As left vertical offset (mm, + is motor high)': '-0.02',
    'Offset tolerance (mm)': '0.07',
  });
});

test('values follow the unit setting and the decimal separator', async () => {
  const { row } = await exportJob({}, { lengthUnit: 'mil', hasDecimalComma: true });
  expect(row).toMatchObject({
    'As found horizontal offset (mil, + is motor right)': '-11,8',
    'As found vertical angularity (mil/in, + is rear high)': '0,5',
  });
});

test('a correction without values has no as-left values', async () => {
  const { row } = await exportJob({ events: [createLaserEvent(MISALIGNED_BEAMS), { type: 'correctionStarted' }] });
  expect(row).toMatchObject({ 'As left': 'Not re-measured', 'As left vertical offset (mm, + is motor high)': '' });
});

test("a pass that is too close to call carries the PDF's caution", async () => {
  const { row } = await exportJob({ events: [createLaserEvent([0.069, 0, 0.069, 0])] });
  expect(row).toMatchObject({
    'As left': 'In tolerance',
    'As left basis': expect.stringContaining('too close to its limit'),
  });
});

test.each(['=1+1', '+1', '-2+3', '@SUM(A1)', ' =1', '\t=1', '=1\nsecond line', '＝1'])(
  '%j cannot become a formula',
  async (text) => {
    const { row } = await exportJob({
      machine: { name: text, tag: text, location: text, qrValue: text },
      content: { notes: text, technicianLabel: text },
    });
    expect([row.Machine, row.Tag, row.Location, row['QR value'], row.Notes, row.Technician]).toEqual(
      Array(6).fill(`'${text}`),
    );
  },
);

test("a formula after another region's separator is disarmed, and a list is left alone", async () => {
  const { row } = await exportJob({ content: { notes: 'a;=1+1;@SUM(A1);-A1\n=2\n- shims, -0.05 mm' } });
  expect(row.Notes).toBe("a;'=1+1;'@SUM(A1);'-A1\n'=2\n- shims, -0.05 mm");
});
