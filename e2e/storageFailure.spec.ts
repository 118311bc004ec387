import { readFile } from 'node:fs/promises';

import { getText, openApp, pressButton, seedMachine, waitForApp } from './support/app';
import { expect, test } from './support/fixtures';
import { downloadFile } from './support/settings';

function countRows(page) {
  return page.evaluate(() => window.collinear.storageFaults.countRows());
}

async function reloadAfterScript(page, script) {
  await page.evaluate((text) => window.collinear.storageFaults.getConnection().executeScript(text), script);
  await page.reload();
}

test('a second tab is told to close the first, and then opens the data', async ({ page, context }) => {
  await openApp(page);
  await seedMachine(page);
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await getText(secondPage, 'Collinear is open in another tab').waitFor();

  await page.close();
  await pressButton(secondPage, 'Try again');
  await waitForApp(secondPage);
  expect(await countRows(secondPage)).toMatchObject({ machines: 1 });
});

test('a newer database asks for an update', async ({ page }) => {
  await openApp(page);
  await reloadAfterScript(page, 'PRAGMA user_version = 999');
  await expect(getText(page, 'Update Collinear to open your data')).toBeVisible();
});

test('a damaged database is kept, can be shared, and is set aside only on confirmation', async ({ page }) => {
  await openApp(page);
  await seedMachine(page, { name: 'Sole copy' });
  await reloadAfterScript(page, 'DROP TABLE settings');
  await pressButton(page, 'Start with an empty library');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Try again');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeEnabled();
  await expect(getText(page, 'Your data could not be opened')).toBeVisible();

  const download = await downloadFile(page, 'Share a copy of the data file');
  expect((await readFile(await download.path())).includes('Sole copy')).toBe(true);
  await pressButton(page, 'Start with an empty library');
  await pressButton(page, 'Start empty');
  await waitForApp(page);
  expect(await countRows(page)).toMatchObject({ machines: 0 });
  expect(await page.evaluate(() => window.collinear.storageFaults.listFiles('recovery'))).toHaveLength(1);
});
