import { expectAccessible } from './support/accessibility';
import {
  expectScreen,
  getButton,
  getField,
  getText,
  openApp,
  pressButton,
  readSession,
  seedMachine,
  STANDARD_DISTANCES,
} from './support/app';
import { expect, test } from './support/fixtures';
import {
  createMachineWithForm,
  expectMachineScreen,
  getMachineRows,
  loadSampleData,
  readMachine,
  SPECIAL_NAME,
} from './support/machines';
import { createPhoneJpeg, listMediaFiles } from './support/photos';

test('acceptance 1: a fresh library is empty and offers Create machine', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Machine library');
  await expect(getText(page, 'No machines yet')).toBeVisible();
  await pressButton(page, 'Create machine');
  await expectScreen(page, 'New machine');
});

test('acceptance 12: deleting a machine removes its reports and their files', async ({ page }) => {
  const countRows = () => page.evaluate(() => window.collinear.storageFaults.countRows());
  await openApp(page);
  const keptFiles = await page.evaluate(
    async (jpegBytes) => {
      const { storage, sessionStore } = window.collinear.services;
      const addPhoto = () => storage.media.add(Uint8Array.from(jpegBytes), 'jpg');
      async function seedReports(name: string, reportCount: number) {
        const mediaUris = [await addPhoto()];
        const machineId = await window.collinear.seedMachine({ name, photoUri: mediaUris[0] });
        while (mediaUris.length <= reportCount) {
          const report = await sessionStore.finishSession((await sessionStore.startSession(machineId)).id);
          mediaUris.push(await addPhoto());
          await storage.reports.save({ ...report, pictureUri: mediaUris.at(-1) });
        }
        return mediaUris;
      }
      await seedReports('Scrapped pump', 2);
      return seedReports('Kept pump', 1);
    },
    [...(await createPhoneJpeg(page))],
  );

  await pressButton(page, 'Machine library');
  await getMachineRows(page, 'Scrapped pump').click();
  await expect(getButton(page, /^Report of /)).toHaveCount(2);
  await pressButton(page, 'Edit');
  await pressButton(page, 'Delete machine');
  await expect(page.getByRole('dialog')).toContainText('Its 2 reports will be deleted too.');
  await pressButton(page, 'Cancel');
  expect(await countRows()).toMatchObject({ machines: 2, reports: 3 });
  expect(await listMediaFiles(page)).toHaveLength(5);

  await getField(page, 'Location').fill('An unsaved edit');
  await pressButton(page, 'Delete machine');
  await pressButton(page, 'Delete');
  await expectScreen(page, 'Machine library');
  await expect(getMachineRows(page)).toHaveText([/Kept pump/]);
  expect(await countRows()).toMatchObject({ machines: 1, reports: 1, sessions: 0, drafts: 0 });
  expect((await listMediaFiles(page)).sort()).toEqual(keptFiles.sort());
  await pressButton(page, 'Back');
  await expectScreen(page, 'Collinear');
});

test('search takes text literally, ignores case and accents, and the list loads page by page', async ({ page }) => {
  await openApp(page);
  await page.evaluate(async () => {
    for (let number = 1; number <= 90; number += 1) await window.collinear.seedMachine({ name: `Fan ${number}` });
  });
  await seedMachine(page, { name: SPECIAL_NAME, tag: 'K-77', location: 'Chaufferie Nº2', qrValue: 'ASSET/991' });
  await pressButton(page, 'Machine library');
  await getMachineRows(page, 'Fan 2').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getMachineRows(page, 'Fan 90')).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await getMachineRows(page).count()).toBeLessThan(40);

  for (const searchText of [
    'OLPUMPE',
    '%',
    '_',
    `d'eau "100`,
    '<b>',
    '冷却',
    '🔧',
    'k-77',
    'chaufferie',
    'asset/991',
  ]) {
    await getField(page, 'Search machines').pressSequentially(searchText);
    await expect(getField(page, 'Search machines')).toHaveValue(searchText);
    await expect(getMachineRows(page)).toHaveCount(1);
    await expect(getMachineRows(page, SPECIAL_NAME)).toBeInViewport();
    await pressButton(page, 'Clear search');
    await expect(getMachineRows(page, 'Fan 1')).toBeInViewport();
  }
  await getField(page, 'Search machines').fill('compressor');
  await expect(getText(page, 'No machine matches')).toBeVisible();
  await getField(page, 'Search machines').clear();
  await expect(getMachineRows(page, 'Fan 1')).toBeVisible();
  await expect(getField(page, 'Search machines')).toBeFocused();
});

test('the picker keeps real and demo machines apart, and leaves the stack once a job starts', async ({ page }) => {
  await openApp(page);
  await seedMachine(page, { name: 'Real pump' });
  await seedMachine(page, { name: 'Practice pump', demo: true, distances: STANDARD_DISTANCES });
  await pressButton(page, 'New alignment');
  await expect(getMachineRows(page)).toHaveText([/Real pump/]);
  await pressButton(page, 'Back');

  await pressButton(page, 'Demo mode');
  await createMachineWithForm(page, 'Practice fan');
  await expectScreen(page, 'Setup');
  expect(await readMachine(page, (await readSession(page)).machineId)).toMatchObject({
    name: 'Practice fan',
    demo: true,
  });
  await expect(page.locator('h1')).toHaveText(['Collinear', 'Setup']);
  await pressButton(page, 'Back');

  await pressButton(page, 'New alignment');
  await getField(page, 'Search machines').fill('pump');
  await expect(getMachineRows(page)).toHaveText([/Practice pump/]);
  await getMachineRows(page).click();
  await pressButton(page, 'Machine is locked out');
  await expect(getField(page, 'S unit to M unit')).toHaveValue('300');

  await pressButton(page, 'Leave demo');
  await pressButton(page, 'Machine library');
  await expect(getMachineRows(page)).toHaveCount(3);
  await page.getByRole('checkbox', { name: 'Hide demo' }).click();
  await expect(getMachineRows(page)).toHaveText([/Real pump/]);
});

test('an abandoned job can get its report, and an unfinished one resumes', async ({ page }) => {
  await openApp(page, '/machines');
  const idsByTag = await loadSampleData(page);
  await getMachineRows(page, 'Condensate pump').click();
  await expect(getText(page, 'Abandoned job')).toBeVisible();
  await pressButton(page, 'Create report');
  await expectScreen(page, 'Report');
  await pressButton(page, 'Back');
  await expectMachineScreen(page, 'Condensate pump');
  await expect(getButton(page, /^Report of .*, Slightly out$/)).toBeVisible();
  await expect(getText(page, 'Abandoned job')).toBeHidden();

  await page.evaluate((id) => window.collinear.services.sessionStore.startSession(id), idsByTag['P-120']);
  await pressButton(page, 'Resume');
  await expectScreen(page, 'Setup');
});

test('a supervisor finds the machines left out of tolerance, and the one that keeps drifting', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openApp(page);
  await loadSampleData(page);
  await pressButton(page, 'Machine library');
  await expect(getMachineRows(page, 'Hot oil pump')).toContainText('In tolerance, not re-measured');
  await expect(getMachineRows(page, 'Fire water pump')).toContainText('Not aligned yet');
  await page.getByRole('checkbox', { name: 'Out of tolerance' }).click();
  await expect(getMachineRows(page)).toHaveCount(3);
  await expect(getMachineRows(page, 'Condensate pump')).toContainText('Slightly out');
  await expect(getMachineRows(page, 'Cooling water pump 1')).toContainText(/Slightly out\d+ \w+ \d{4}/);
  await expect(getMachineRows(page, 'Induced draught fan')).toContainText('Out of tolerance');
  await page.getByRole('checkbox', { name: 'Out of tolerance' }).click();

  await getMachineRows(page, 'Boiler feed pump B').click();
  await expect(getText(page, 'No clear movement in 182 days')).toHaveCount(2);
  await expect(getText(page, 'This machine keeps drifting')).toBeHidden();

  await getMachineRows(page, 'Boiler feed pump A').click();
  await expectScreen(page, 'Machine library');
  await expect(getText(page, 'This machine keeps drifting')).toBeInViewport();
  await expect(getText(page, '4 times in a row. Each time the motor moved down')).toBeVisible();
  await expect(
    page.getByRole('img', { name: 'Vertical offset as found and as left at the last 5 jobs' }),
  ).toBeInViewport();
  const latestJob = page.getByTestId('history-item').filter({ hasText: 'Motor moved down 0.31 mm' });
  await expect(latestJob).toContainText('Drifted out of tolerance in 91 days');
  await expect(latestJob).toContainText(/0\.28Motor low0\.02Motor high/);
  await expectAccessible(page);
  await latestJob.getByRole('button').click();
  await expectScreen(page, 'Report');
  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Boiler feed pump A' })).toBeVisible();
});
