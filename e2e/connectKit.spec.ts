import { expectAccessible } from './support/accessibility';
import {
  expectScreen,
  getButton,
  getText,
  navigateTo,
  openApp,
  pressButton,
  readSession,
  reloadApp,
  seedMachine,
  STANDARD_DISTANCES,
} from './support/app';
import { correctMachine } from './support/correct';
import { expect, test } from './support/fixtures';
import { clearFaults, connectKitOnScreen, readBluetoothActivity, setPhoneState, setUnitFaults } from './support/kit';
import { getMachineRows } from './support/machines';
import { takeReadings } from './support/measure';
import { finishJob, shareReportPdf } from './support/report';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function startAlignment(page) {
  await pressButton(page, 'New alignment');
  await getMachineRows(page, 'Feed pump 2').click();
}

test('a real machine is aligned over Bluetooth, and the kit reconnects by itself at the next start', async ({
  page,
}) => {
  await openApp(page);
  await seedMachine(page, { distances: STANDARD_DISTANCES });
  await expect(getButton(page, 'Kit connection')).toContainText('Not connected');
  expect((await readBluetoothActivity(page)).permissionCallCount).toBe(0);

  await startAlignment(page);
  await expect(getButton(page, 'Continue')).toBeDisabled();
  await connectKitOnScreen(page);
  await pressButton(page, 'Machine is locked out');
  await pressButton(page, 'Next');
  await takeReadings(page);
  await correctMachine(page);
  await pressButton(page, 'Re-measure');
  await takeReadings(page, [90, 180, 270]);
  await finishJob(page);
  const { text } = await shareReportPdf(page);
  expect(text).toMatch(/In tolerance/i);
  expect(text).not.toContain('DEMO');
  const truePose = await page.evaluate(() => window.collinear.bluetooth.simulator.state.getState().machine.pose);
  expect(Math.max(...Object.values(truePose).map(Math.abs))).toBeLessThan(0.03);

  await openApp(page);
  await expect(getButton(page, 'Kit connection')).toContainText('Connected · S 80% · M 80%');
  await setUnitFaults(page, 'M', { batteryPct: 9 });
  await expect(getButton(page, 'Kit connection')).toContainText('M 9% · Battery low');
  await startAlignment(page);
  await expectScreen(page, 'Setup');
  expect((await readBluetoothActivity(page)).scanStartCount).toBe(0);

  await pressButton(page, 'Back');
  await pressButton(page, 'Demo mode');
  await expectScreen(page, 'Choose machine');
  expect((await readBluetoothActivity(page)).openResourceCount).toBe(0);
  await reloadApp(page);
  await navigateTo(page, '/connect');
  await expect(getText(page, 'Demo mode needs no kit')).toBeVisible();
  expect((await readBluetoothActivity(page)).permissionCallCount).toBe(0);
});

test('Connect kit leads out of every obstacle', async ({ page }) => {
  await openApp(page);
  await setPhoneState(page, { permission: 'denied', isLocationOff: true });
  await setUnitFaults(page, 'M', { isAbsent: true, refusesPairing: true });
  await setUnitFaults(page, 'S2', { isAbsent: false });
  await pressButton(page, 'Kit connection');
  await expect(getText(page, 'Bluetooth permission needed')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Reverse dial' })).toBeVisible();

  await setPhoneState(page, { permission: 'blocked' });
  await pressButton(page, 'Try again');
  await expect(getText(page, 'Bluetooth permission is off')).toBeVisible();
  await pressButton(page, 'Open settings');
  await expect(getText(page, 'Location is off')).toBeVisible();
  await pressButton(page, 'Open settings');
  await expect(getText(page, 'These are all S units')).toBeVisible();
  await setPhoneState(page, { radio: 'off' });
  await expect(getText(page, 'Bluetooth is off')).toBeVisible();
  await setUnitFaults(page, 'M', { isAbsent: false });
  await pressButton(page, 'Open settings');
  await expect(getText(page, 'More than one kit is in range')).toBeVisible();

  const getUnitRow = (kitName, unitName) =>
    page.getByRole('group', { name: kitName }).getByRole('button', { name: unitName });
  await expect(getUnitRow('Kit 2117 · C20', 'S unit')).toContainText('Weak signal');
  await expect(getUnitRow('Kit 1042 · C30', 'S unit')).toContainText('Strong signal');
  await getUnitRow('Kit 1042', 'S unit').click();
  await getUnitRow('Kit 1042', 'M unit').click();
  await expect(getUnitRow('Kit 1042', 'M unit')).toContainText('Pairing was refused');
  await expect(getUnitRow('Kit 1042', 'S unit')).toContainText('Battery 80%');
  await expect(getButton(page, 'Continue')).toBeDisabled();
  await expectAccessible(page);

  await clearFaults(page);
  await getUnitRow('Kit 1042', 'M unit').click();
  await pressButton(page, 'Continue');
  await expect(getButton(page, 'Kit connection')).toContainText('Connected');
  expect(await readBluetoothActivity(page)).toMatchObject({
    openedSettingsPages: ['app', 'location', 'bluetooth'],
    violations: [],
  });
});

test('without a kit, the job continues with another instrument', async ({ page }) => {
  await openApp(page);
  await seedMachine(page, { distances: STANDARD_DISTANCES });
  await setUnitFaults(page, 'S', { isAbsent: true });
  await setUnitFaults(page, 'M', { isAbsent: true });
  await startAlignment(page);
  await expect(getButton(page, 'No laser kit?')).toBeVisible();

  await expect(getText(page, 'No units found')).toBeVisible({ timeout: 60_000 });
  await expect(getButton(page, 'Demo mode')).toBeVisible();
  await pressButton(page, 'Search again');
  await pressButton(page, 'No laser kit?');
  await page.getByRole('radio', { name: 'Reverse dial' }).click();
  await expectScreen(page, 'Setup');
  expect((await readSession(page)).instrument).toBe('reverseDial');
});
