import { extractImages, getResolvedPDFJS } from 'unpdf';

import { FULL_JOB, LIVE_JOB } from '../dev/testing/reportJobs';
import { expectAccessible } from './support/accessibility';
import {
  getButton,
  getField,
  getText,
  openApp,
  openMeasure,
  pressButton,
  reloadApp,
  updateSettings,
} from './support/app';
import { correctMachine } from './support/correct';
import { expect, test } from './support/fixtures';
import { takeReadings } from './support/measure';
import { choosePhoto, createPhoneJpeg } from './support/photos';
import { finishJob, openTestReport, shareReportPdf, signReport } from './support/report';

function readReport(page, reportId = page.url().split('/').at(-1)) {
  return page.evaluate((id) => window.collinear.services.storage.reports.findById(id), reportId);
}

/** The first point of each vector path on the last page, in the coordinates of its SVG. */
async function listPathStarts({ document }) {
  const { OPS } = await getResolvedPDFJS();
  const { fnArray, argsArray } = await (await document.getPage(document.numPages)).getOperatorList();
  const paths = argsArray.filter((_, index) => fnArray[index] === OPS.constructPath).map(([, [path]]) => path ?? []);
  return paths.map(([, x, y]) => [x, y]);
}

async function readPaperSize({ document }) {
  const [, , width, height] = (await document.getPage(1)).view;
  return { width, height };
}

test.beforeEach(({ page }) => openApp(page));

test('acceptance 10: the shared PDF holds the note, photo, signature and both results', async ({ page }) => {
  const readOffset = () => page.getByTestId('result-vOffsetMm-value').textContent();
  await openMeasure(page, { demo: true });
  await takeReadings(page);
  const asFoundOffset = await readOffset();
  await correctMachine(page);
  await pressButton(page, 'Re-measure');
  await takeReadings(page);
  const asLeftOffset = await readOffset();
  await finishJob(page);

  await getField(page, 'Notes').fill('Renewed the rear shims.');
  await choosePhoto(page, await createPhoneJpeg(page));
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await signReport(page, 'Day shift');
  const pdf = await shareReportPdf(page);

  expect(pdf.fileName).toMatch(/^DEMO Alignment report - Feed pump 2 - \d{4}-\d\d-\d\d \d{4}\.pdf$/);
  expect(await readPaperSize(pdf)).toEqual({ width: expect.closeTo(595, -0.5), height: expect.closeTo(842, -0.5) });
  expect(pdf.text).toContain('As left In tolerance Re-measured after the last correction. As found Out of tolerance');
  expect(pdf.text).toMatch(new RegExp(`Vertical offset 0.07 mm ${asFoundOffset} ±\\S+ mm \\D+ ${asLeftOffset} ±`));
  expect(pdf.text).toContain('Renewed the rear shims.');
  expect(pdf.text).toMatch(/Technician Day shift Signed \d/);
  const [, x, y] = /^M([\d.]+) ([\d.]+)Q/.exec((await readReport(page)).signatureSvg).map(Number);
  expect(await listPathStarts(pdf)).toContainEqual([expect.closeTo(x, 1), expect.closeTo(y, 1)]);
  const images = await extractImages(pdf.document, pdf.document.numPages);
  expect(images.map(({ width, height }) => width / height)).toEqual([expect.closeTo(4 / 3, 2)]);

  await pressButton(page, 'Done');
  await expect(getButton(page, 'New alignment')).toBeVisible();
});

test('a report signed first and filled in afterwards survives a restart, and is saved on leaving', async ({ page }) => {
  const { report } = await openTestReport(page, LIVE_JOB);
  await expect(page.getByTestId('verdict')).toHaveText('In tolerance, not re-measured');
  await signReport(page);
  await getField(page, 'Technician').fill('Night shift');
  await getField(page, 'Notes').pressSequentially('Guard refitted');
  const readDraft = () => window.collinear.storageFaults.getConnection().executeQuery('select * from drafts', []);
  await expect.poll(async () => JSON.stringify(await page.evaluate(readDraft))).toContain('Guard refitted');

  await reloadApp(page);
  await expect(getField(page, 'Notes')).toHaveValue('Guard refitted');
  await expectAccessible(page);
  await pressButton(page, 'Sign again');
  await expect(getButton(page, 'Use signature')).toBeDisabled();
  await expectAccessible(page);
  await pressButton(page, 'Back');

  await pressButton(page, 'Go to Home');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Go to Home');
  await pressButton(page, 'Save changes');
  await expect(page).toHaveURL('/');
  expect(await readReport(page, report.id)).toMatchObject({
    notes: 'Guard refitted',
    technicianLabel: 'Night shift',
    signatureSvg: expect.stringMatching(/^M/),
  });
});

test('editing a signed report warns first, and clears the signature', async ({ page }) => {
  const { report } = await openTestReport(page, FULL_JOB);
  await expect(getField(page, 'Notes')).toBeHidden();
  await expectAccessible(page);
  await pressButton(page, 'Edit report');
  await expect(getText(page, 'Editing removes the signature.')).toBeVisible();
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Edit report');
  await pressButton(page, 'Remove signature and edit');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');
  await expect(page).toHaveURL('/');
  expect(await readReport(page, report.id)).toMatchObject(FULL_JOB.content);

  await openApp(page, `/reports/${report.id}`);
  expect(await listPathStarts(await shareReportPdf(page))).toContainEqual([60, 160]);
  await pressButton(page, 'Edit report');
  await pressButton(page, 'Remove signature and edit');
  await getField(page, 'Notes').fill('Corrected note');
  const pdf = await shareReportPdf(page);
  expect(pdf.text).toMatch(/Corrected note.*Not signed/);
  expect(await listPathStarts(pdf)).not.toContainEqual([60, 160]);
  expect(await readReport(page)).toMatchObject({ signatureSvg: null, signedAt: null });
});

test('later edits of the machine, settings and time zone leave a saved report unchanged', async ({ page }) => {
  const { machine } = await openTestReport(page, FULL_JOB);
  const captureReport = async () => ({
    pdf: await shareReportPdf(page).then(({ fileName, pageTexts }) => ({ fileName, pageTexts })),
    screenText: await page.getByRole('main').innerText(),
    record: await readReport(page),
  });
  const expected = await captureReport();

  const edits = {
    name: 'Renamed',
    tag: '',
    rpm: 900,
    distances: null,
    toleranceOverride: { offsetMm: 1, angleMmPer100: 1 },
  };
  await page.evaluate((edited) => window.collinear.services.storage.machines.save(edited), { ...machine, ...edits });
  await updateSettings(page, {
    lengthUnit: 'mil',
    company: { name: 'Another company', logoUri: null },
    tolerances: [{ id: 'all', rpmMax: null, offsetMm: 0.01, angleMmPer100: 0.01 }],
  });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Pago_Pago' });
  await reloadApp(page);

  expect(await page.evaluate(() => new Date().getTimezoneOffset())).toBe(660);
  expect(await captureReport()).toEqual(expected);
});

test('overlong notes and a full disk are explained, and lose nothing', async ({ page }) => {
  await openTestReport(page);
  await getField(page, 'Notes').fill('x'.repeat(2005));
  await pressButton(page, 'Share PDF');
  await expect(page.getByRole('dialog')).toContainText('Too long by 5. The limit is 2000 characters.');
  await pressButton(page, 'OK');

  await page.evaluate(() => window.collinear.storageFaults.setDiskFull(true));
  await getField(page, 'Notes').fill('Short note');
  await expect(getText(page, 'Your changes could not be stored.')).toBeVisible();
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('That did not work');
  await pressButton(page, 'OK');

  await page.evaluate(() => window.collinear.storageFaults.setDiskFull(false));
  await getButton(page, 'Save').dblclick();
  await expect(getText(page, 'Report saved')).toBeVisible();
  expect((await readReport(page)).notes).toBe('Short note');
});

test('deleting a report asks first, and keeps the machine', async ({ page }) => {
  const { report } = await openTestReport(page);
  await getField(page, 'Notes').fill('Unsaved');
  await pressButton(page, 'Delete report');
  await pressButton(page, 'Delete');
  await expect(page).toHaveURL('/');
  const rowCounts = await page.evaluate(() => window.collinear.storageFaults.countRows());
  expect(rowCounts).toMatchObject({ machines: 1, reports: 0, drafts: 0 });
  await openApp(page, `/reports/${report.id}`);
  await expect(getText(page, 'Not found')).toBeVisible();
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('a report in mil prints on Letter paper', async ({ page }) => {
    await openTestReport(page, { settings: { lengthUnit: 'mil' } });
    const pdf = await shareReportPdf(page);
    expect(await readPaperSize(pdf)).toEqual({ width: 612, height: 792 });
    expect(pdf.text).toContain('Front feet, shims Remove 11.8 mil');
  });
});
