import { version } from '../package.json';
import { expectScreen, getField, getText, openApp, pressButton, reloadApp } from './support/app';
import { expect, test } from './support/fixtures';
import { chooseFile, expectDiskFullFailure, openSettingsScreen, readLibrary, readSettings } from './support/settings';

function getToleranceField(page, rowNumber, label) {
  return page.getByRole('group', { name: `Row ${rowNumber}` }).getByRole('textbox', { name: label });
}

test('preferences survive a reload, and the version and privacy statement are shown', async ({ page }) => {
  await openApp(page, '/settings');
  await page.getByRole('combobox', { name: 'Units' }).selectOption('mil');
  await page.getByRole('switch', { name: 'Hands-free' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();

  await reloadApp(page);
  expect(await readSettings(page)).toMatchObject({ lengthUnit: 'mil', isHandsFree: true, theme: 'dark' });
  await expect(getText(page, version)).toBeVisible();
  await openSettingsScreen(page, 'Tolerances');
  await expect(getToleranceField(page, 1, 'Offset')).toHaveValue('5.12');
  await pressButton(page, 'Back');
  await openSettingsScreen(page, 'Privacy');
  await expect(getText(page, 'cannot verify that the link to a laser kit is encrypted')).toBeVisible();
});

test('the tolerance table validates, saves and resets', async ({ page }) => {
  await openApp(page, '/settings');
  const { tolerances: standardRows } = await readSettings(page);
  await openSettingsScreen(page, 'Tolerances');
  await pressButton(page, 'Remove row 1');
  await pressButton(page, 'Add a speed');
  await getToleranceField(page, 4, 'Speed up to').fill('2000');
  await getToleranceField(page, 4, 'Offset').fill('0,11');
  await pressButton(page, 'Save');
  await expect(getText(page, 'Another row has this speed')).toBeVisible();
  await expect(getText(page, 'Enter a value')).toBeVisible();

  await getToleranceField(page, 4, 'Speed up to').fill('1,500');
  await getToleranceField(page, 4, 'Angularity').fill('0.009');
  await pressButton(page, 'Save');
  await expect(getText(page, 'A faster speed has a looser limit')).toBeVisible();
  await pressButton(page, 'Keep editing');
  await getToleranceField(page, 4, 'Angularity').fill('0.09');
  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');
  await expectDiskFullFailure(page, 'Save');
  expect((await readSettings(page)).tolerances).toEqual(standardRows);

  await pressButton(page, 'Save');
  await expectScreen(page, 'Settings');
  expect((await readSettings(page)).tolerances).toMatchObject([
    { rpmMax: 1500, offsetMm: 0.11, angleMmPer100: 0.09 },
    ...standardRows.slice(1),
  ]);

  await openSettingsScreen(page, 'Tolerances');
  await pressButton(page, 'Reset to standard');
  await pressButton(page, 'Save');
  await expectScreen(page, 'Settings');
  expect((await readSettings(page)).tolerances).toEqual(standardRows);
});

test('company name, logo and default notes are saved', async ({ page }) => {
  await openApp(page, '/settings');
  await openSettingsScreen(page, 'Report details');
  await getField(page, 'Company name').fill(' Müller & Söhne ');
  await getField(page, 'Default notes').fill('x'.repeat(2001));
  await expect(getText(page, 'Too long')).toBeVisible();
  await getField(page, 'Default notes').fill('Guard refitted.');
  await chooseFile(page, 'Choose logo', 'Frontend/assets/icons/icon.png');
  await expect(page.getByRole('img', { name: 'Company logo' })).toBeVisible();
  await pressButton(page, 'Save');
  await expectScreen(page, 'Settings');

  await reloadApp(page);
  const { settings, media } = await readLibrary(page);
  expect(settings).toMatchObject({ company: { name: 'Müller & Söhne' }, defaultNotes: 'Guard refitted.' });
  expect(Object.keys(media)).toEqual([settings.company.logoUri]);
});
