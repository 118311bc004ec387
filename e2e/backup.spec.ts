import { readFile } from 'node:fs/promises';

import { parse } from 'papaparse';

import { getButton, getField, getText, navigateTo, openApp, pressButton, reloadApp, seedMachine } from './support/app';
import { expect, test } from './support/fixtures';
import {
  chooseFile,
  downloadFile,
  expectDiskFullFailure,
  openSettingsScreen,
  readLibrary,
  storeSampleLibrary,
} from './support/settings';

const BACKUP_PATH = 'dev/fixtures/formats/database-1-backup-1/backup.zip';

test('backup, Clear all data and restore give back identical rows and media', async ({ page }) => {
  await openApp(page, '/settings');
  await storeSampleLibrary(page);
  const expected = await readLibrary(page);
  await openSettingsScreen(page, 'Back up');
  await expectDiskFullFailure(page, 'Create backup');
  const download = await downloadFile(page, 'Create backup');
  expect(download.suggestedFilename()).toMatch(/^Collinear backup - \d{4}-\d\d-\d\d \d{4}\.zip$/);
  const backupPath = await download.path();

  await pressButton(page, 'Back');
  await pressButton(page, 'Clear all data');
  await getField(page, 'Type DELETE to confirm').fill('DELET');
  await expect(getButton(page, 'Delete everything')).toBeDisabled();
  await getField(page, 'Type DELETE to confirm').fill('DELETE ');
  await pressButton(page, 'Delete everything');
  await expect(getButton(page, 'Settings')).toBeVisible();
  const rowCounts = await page.evaluate(() => window.collinear.storageFaults.countRows());
  expect(new Set(Object.values(rowCounts))).toEqual(new Set([0]));
  expect((await readLibrary(page)).media).toEqual({});
  expect(await page.evaluate(() => window.collinear.storageFaults.listFiles('backups'))).toEqual([]);

  await navigateTo(page, '/settings/restore');
  await chooseFile(page, 'Choose backup file', backupPath);
  await expect(page.getByRole('checkbox', { name: 'Use the backup’s settings' })).toBeChecked();
  await pressButton(page, 'Restore backup');
  await expect(getText(page, 'Backup restored')).toBeVisible();
  await reloadApp(page);
  expect(await readLibrary(page)).toEqual(expected);
});

test('a refused file, a full disk and a restart during a restore change nothing', async ({ page }) => {
  await openApp(page, '/settings/restore');
  await seedMachine(page, { name: 'Local pump', qrValue: 'PMP-0042' });
  const expected = await readLibrary(page);
  const truncatedBytes = (await readFile(BACKUP_PATH)).subarray(0, 3000);
  await chooseFile(page, 'Choose backup file', {
    name: 'backup.zip',
    mimeType: 'application/zip',
    buffer: truncatedBytes,
  });
  await expect(getText(page, 'It is incomplete or damaged')).toBeVisible();

  await chooseFile(page, 'Choose another file', BACKUP_PATH);
  await expect(getText(page, 'belongs to Local pump here')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Use the backup’s settings' })).not.toBeChecked();
  await expectDiskFullFailure(page, 'Restore backup');
  expect(await readLibrary(page)).toEqual(expected);

  await page.evaluate(() => {
    const connection = window.collinear.storageFaults.getConnection();
    const { executeScript } = connection;
    connection.executeScript = (script) =>
      script === 'COMMIT' ? new Promise(() => (window.hasReachedCommit = true)) : executeScript(script);
  });
  await pressButton(page, 'Restore backup');
  await page.waitForFunction(() => window.hasReachedCommit);
  await expect(page.getByRole('progressbar', { name: 'Restoring' })).toBeVisible();
  await reloadApp(page);
  await page.evaluate(() => window.collinear.services.storage.settings.updateSettings({}));
  expect(await readLibrary(page)).toEqual(expected);
});

test('the history is shared as CSV', async ({ page }) => {
  await openApp(page, '/settings');
  const { machine, report } = await storeSampleLibrary(page);
  await openSettingsScreen(page, 'Export history');
  const download = await downloadFile(page, 'Export CSV');
  const { data } = parse(await readFile(await download.path(), 'utf8'), { header: true, skipEmptyLines: true });
  expect(data).toHaveLength(8);
  expect(data.find((row) => row['Report ID'] === report.id)).toMatchObject({
    Machine: machine.name,
    Notes: report.notes,
    'As found vertical offset (mil, + is motor high)': '4.9',
  });
});
