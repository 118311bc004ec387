import { expect, type Page } from '@playwright/test';

import { expectScreen, pressButton } from './app';

export function storeSampleLibrary(page: Page) {
  return page.evaluate(async () => {
    const { services, storageFaults } = window.collinear;
    return (await storageFaults.loadLibraryTools()).storeSampleLibrary(services.storage);
  });
}

/** Every record and media file. */
export function readLibrary(page: Page) {
  return page.evaluate(async () => {
    const { services, storageFaults } = window.collinear;
    return (await storageFaults.loadLibraryTools()).readLibrary({ storage: services.storage, controls: storageFaults });
  });
}

export function readSettings(page: Page) {
  return page.evaluate(() => window.collinear.services.storage.settings.getSettings());
}

async function setDiskFull(page: Page, isFull: boolean) {
  await page.evaluate((value) => window.collinear.storageFaults.setDiskFull(value), isFull);
}

/** Presses a button on a full disk, and closes the failure dialog. */
export async function expectDiskFullFailure(page: Page, buttonName: string) {
  await setDiskFull(page, true);
  await pressButton(page, buttonName);
  await expect(page.getByRole('heading', { name: 'That did not work' })).toBeVisible();
  await pressButton(page, 'OK');
  await setDiskFull(page, false);
}

/** From Settings. */
export async function openSettingsScreen(page: Page, title: string) {
  await pressButton(page, title);
  await expectScreen(page, title);
}

export async function downloadFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, buttonName)]);
  return download;
}

export async function chooseFile(page: Page, buttonName: string | RegExp, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, buttonName)]);
  await chooser.setFiles(file);
}
