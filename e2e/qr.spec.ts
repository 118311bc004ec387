import { expectAccessible } from './support/accessibility';
import {
  expectScreen,
  getButton,
  getField,
  getText,
  navigateTo,
  openApp,
  pressButton,
  seedMachine,
} from './support/app';
import { test } from './support/camera';
import { expect } from './support/fixtures';
import { expectMachineScreen, readMachine, SPECIAL_NAME } from './support/machines';
import { shareReportPdf } from './support/report';

test('acceptance 8: scanning a known code opens its machine', async ({ page, camera }) => {
  await camera.showQrCode('PMP-0042');
  const decoderUrls: string[] = [];
  page.on('request', (request) => /zxing|barcode-detector/.test(request.url()) && decoderUrls.push(request.url()));
  await openApp(page);
  await seedMachine(page, { name: 'Other pump', qrValue: 'PMP-004' });
  await seedMachine(page, { name: 'Feed pump 42', qrValue: 'PMP-0042' });
  expect(decoderUrls).toEqual([]);

  await pressButton(page, 'Scan QR');
  await expectMachineScreen(page, 'Feed pump 42');
  expect(decoderUrls).not.toEqual([]);
  await expect(page.locator('video')).toHaveCount(0);
  await pressButton(page, 'Back');
  await expectScreen(page, 'Collinear');
});

test('acceptance 9: an unknown code offers a machine with the code prefilled', async ({ page, camera }) => {
  await camera.showQrCode('XYZ-1');
  await openApp(page);
  await pressButton(page, 'Scan QR');
  await expect(page.getByRole('dialog')).toContainText('XYZ-1');
  await pressButton(page, 'Create machine with this code');
  await expect(getField(page, 'QR value')).toHaveValue('XYZ-1');
  await getField(page, 'Name').fill('New fan');
  await pressButton(page, 'Save');
  await expectMachineScreen(page, 'New fan');

  await pressButton(page, 'Back');
  await pressButton(page, 'Scan QR');
  await expectMachineScreen(page, 'New fan');
});

test('a scanned URL reaches the form unchanged, and a duplicate names its machine', async ({ page, camera }) => {
  const qrValue = 'https://example.com/a%20b?tag=Öl+冷&load=100%25#<1>';
  await camera.showQrCode(qrValue);
  await openApp(page);
  await pressButton(page, 'New alignment');
  await pressButton(page, 'Scan QR');
  await pressButton(page, 'Create machine with this code');
  await expect(getField(page, 'QR value')).toHaveValue(qrValue);
  await getField(page, 'Name').fill('Oil pump');
  await pressButton(page, 'Save');
  await expectScreen(page, 'Connect kit');
  await pressButton(page, 'Back');
  await expectScreen(page, 'Collinear');

  await navigateTo(page, '/machines/new');
  await getField(page, 'Name').fill('Second pump');
  await pressButton(page, 'Scan QR value');
  await expect(getField(page, 'QR value')).toHaveValue(qrValue);
  await pressButton(page, 'Save');
  await expect(getText(page, 'Already used by “Oil pump”')).toBeVisible();
});

test('a printed label generates a code, and scanning the PDF opens the machine', async ({ page, camera }) => {
  await openApp(page);
  const machineId = await seedMachine(page, { name: SPECIAL_NAME, tag: 'P&ID-7' });
  await navigateTo(page, `/machines/${machineId}`);
  const label = await shareReportPdf(page, 'Print QR label');
  const { qrValue } = await readMachine(page, machineId);
  expect(qrValue).toMatch(/^CL-[\dA-F]{8}$/);
  await expect(getText(page, qrValue)).toBeVisible();
  expect(label.fileName).toBe('QR label - b Ölpumpe b 100 d eau 2 冷却泵.pdf');
  expect(label.pageTexts).toHaveLength(1);
  for (const text of [`<b>Ölpumpe</b> "100%" d'eau_2`, 'P&ID-7', qrValue]) expect(label.text).toContain(text);

  await camera.showPdf(label.path);
  await pressButton(page, 'Back');
  await pressButton(page, 'Scan QR');
  await expectMachineScreen(page, SPECIAL_NAME);
});

test('without camera access, a typed code finds the machine in any case', async ({ page, context }) => {
  await context.grantPermissions([]);
  await openApp(page);
  await seedMachine(page, { name: 'Feed pump 42', qrValue: 'PMP-0042' });
  await pressButton(page, 'Scan QR');
  await expect(getText(page, 'Camera access is off')).toBeVisible();
  await pressButton(page, 'Find machine');
  await expect(getText(page, 'Type the code first')).toBeVisible();
  await expectAccessible(page);

  await getField(page, 'Code on the label').fill('PMP-0024');
  await pressButton(page, 'Find machine');
  await expect(getButton(page, 'Create machine with this code')).toBeVisible();
  await pressButton(page, 'Cancel');
  await getField(page, 'Code on the label').fill(' pmp-0042 ');
  await pressButton(page, 'Find machine');
  await expectMachineScreen(page, 'Feed pump 42');
});
