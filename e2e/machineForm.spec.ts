import { expectAccessible } from './support/accessibility';
import {
  expectScreen,
  getButton,
  getField,
  getText,
  navigateTo,
  openApp,
  pressButton,
  reloadApp,
  seedMachine,
  updateSettings,
} from './support/app';
import { fillLaserDistances } from './support/demo';
import { expect, test } from './support/fixtures';
import {
  createMachineWithForm,
  expectMachineScreen,
  fillFields,
  getMachineRows,
  openMachineForm,
  readMachine,
  SPECIAL_NAME,
} from './support/machines';
import { choosePhoto, createPhoneJpeg, inspectStoredPhoto, listMediaFiles } from './support/photos';

test('acceptance 2: a blank name blocks Save', async ({ page }) => {
  await openApp(page, '/machines');
  await createMachineWithForm(page, '  ');
  await expect(getText(page, 'Name required')).toBeVisible();
  await expect(getField(page, 'Name')).toBeFocused();
  expect(await page.evaluate(() => window.collinear.storageFaults.countRows())).toMatchObject({ machines: 0 });
});

test('the form saves every field, and a failed save loses nothing', async ({ page }) => {
  await openApp(page, '/machines');
  await pressButton(page, 'Create machine');
  await fillFields(page, {
    Name: SPECIAL_NAME,
    'Tag or asset ID': 'P-7',
    Location: 'Bay 3',
    Speed: '1,480',
    'QR value': 'PMP-7',
    Notes: 'Line 1\nLine 2',
  });
  await expect(getText(page, 'The table gives 0.10 mm and 0.08 mm/100 mm.')).toBeVisible();
  await choosePhoto(page, Buffer.from('not an image'));
  await expect(getText(page, 'That picture could not be read')).toBeVisible();
  await choosePhoto(page, await createPhoneJpeg(page));
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await fillLaserDistances(page, ['300', '350', '200', '400,5']);
  await page.getByRole('switch', { name: 'Own tolerance' }).click();
  await pressButton(page, 'Save');
  await expect(getText(page, 'Not saved. Check: Distances, Tolerance')).toBeVisible();
  await expectAccessible(page);
  await expect(getText(page, 'Must be less than S unit to M unit')).toBeVisible();
  await fillFields(page, { 'Coupling centre to M unit': '150', 'Offset limit': '0,04', 'Angularity limit': '0.03' });
  await expect(getText(page, 'Not saved')).toBeHidden();

  await page.evaluate(() => window.collinear.storageFaults.setDiskFull(true));
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('That did not work');
  await pressButton(page, 'OK');
  await page.evaluate(() => window.collinear.storageFaults.setDiskFull(false));
  await getButton(page, 'Save').dblclick();

  await expectMachineScreen(page, SPECIAL_NAME);
  await expect(getText(page, 'Tolerance set for this machine.')).toBeVisible();
  const machine = await page.evaluate(() => window.collinear.services.storage.machines.findByQrValue('PMP-7'));
  expect(machine).toMatchObject({
    name: SPECIAL_NAME,
    tag: 'P-7',
    location: 'Bay 3',
    rpm: 1480,
    notes: 'Line 1\nLine 2',
    demo: false,
    distances: { sToM: 300, couplingToM: 150, mToFrontFeet: 200, frontToRearFeet: 400.5 },
    toleranceOverride: { offsetMm: 0.04, angleMmPer100: 0.03 },
  });
  expect(await inspectStoredPhoto(page, machine.photoUri)).toEqual({
    width: 1600,
    height: 1200,
    hasExif: false,
    topRight: 'red',
    bottomLeft: 'blue',
  });
  expect(await page.evaluate(() => window.collinear.storageFaults.countRows())).toMatchObject({
    machines: 1,
    drafts: 0,
  });
  await pressButton(page, 'Back');
  await expect(getMachineRows(page, SPECIAL_NAME)).toBeVisible();
});

test('editing in mil changes only the edited field, and leaving asks first', async ({ page }) => {
  await openApp(page);
  const machineId = await seedMachine(page, {
    distances: { sToM: 300, couplingToM: 151.3, mToFrontFeet: 200, frontToRearFeet: 400 },
    otherDistances: [{ instrument: 'typed', couplingToFrontFeet: 351, frontToRearFeet: 400 }],
    toleranceOverride: { offsetMm: 0.07, angleMmPer100: 0.065 },
  });
  const stored = await readMachine(page, machineId);
  await updateSettings(page, { lengthUnit: 'mil' });
  await openMachineForm(page, machineId);
  await expect(getField(page, 'S unit to M unit')).toHaveValue('11.811');
  await getField(page, 'Location').fill('Discarded');
  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');
  await expect(getField(page, 'Location')).toHaveValue('Discarded');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await pressButton(page, 'Edit');
  await expect(getField(page, 'Location')).toHaveValue('');
  await getField(page, 'Front feet to rear feet').fill('15 1/2');
  await pressButton(page, 'Save');
  await expect(getText(page, '15.5 in')).toBeVisible();
  expect(await readMachine(page, machineId)).toEqual({
    ...stored,
    distances: { ...stored.distances, frontToRearFeet: 393.7 },
    updatedAt: expect.any(Number),
  });
});

test('the form reopens with its draft when the app ends while the camera is open', async ({ page }) => {
  await openApp(page);
  await navigateTo(page, '/machines/new');
  await fillFields(page, { Name: 'Half-entered fan', 'S unit to M unit': '28' });
  await choosePhoto(page, await createPhoneJpeg(page));
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Take photo');
  await chooser;

  await openApp(page);
  await expectScreen(page, 'New machine');
  await expect(getField(page, 'Name')).toHaveValue('Half-entered fan');
  await expect(getField(page, 'S unit to M unit')).toHaveValue('28');
  await expect(page.getByRole('img', { name: 'Photo', exact: true })).toBeVisible();
  expect(await listMediaFiles(page)).toHaveLength(1);

  await pressButton(page, 'Discard changes');
  await expect.poll(() => listMediaFiles(page)).toEqual([]);
  await reloadApp(page);
  await expect(getField(page, 'Name')).toHaveValue('');
});
