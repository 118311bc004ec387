import { expectScreen, getButton, getField, getText, openApp, pressButton, updateSettings } from './support/app';
import { test } from './support/camera';
import { correctMachine, expectGuidance } from './support/correct';
import { expect } from './support/fixtures';
import { connectFakeKit } from './support/kit';
import { expectMachineScreen, loadSampleData, openTab, readMachine } from './support/machines';
import { takeReadings } from './support/measure';
import { finishJob, shareReportPdf } from './support/report';

const METRIC_VALUE = /\d ?mm\b/;

test('a technician repeats a job from a QR label, in mil', async ({ page, camera }) => {
  await camera.showQrCode('PMP-0101');
  await openApp(page);
  const { 'P-101A': machineId } = await loadSampleData(page);
  const { distances } = await readMachine(page, machineId);
  const pose = { vOffsetMm: -0.254, vAngle: -0.05, hOffsetMm: 0.16, hAngle: 0.02 };
  await page.evaluate((machine) => window.collinear.bluetooth.simulator.applyChanges({ machine }), { distances, pose });
  await updateSettings(page, { lengthUnit: 'mil' });
  await connectFakeKit(page);

  await pressButton(page, 'Scan QR');
  await expectMachineScreen(page, 'Boiler feed pump A');
  await expect(getText(page, 'Grout is cracked')).toBeInViewport();
  await expect(getText(page, 'Motor moved down 12.2 mil')).toBeVisible();
  await openTab(page, 'Details');
  await expect(getText(page, '11.024 in')).toBeVisible();
  await openTab(page, 'History');

  await pressButton(page, 'Start alignment');
  await pressButton(page, 'Machine is locked out');
  await expect(getField(page, 'S unit to M unit')).toHaveValue('11.024');
  await pressButton(page, 'Next');
  await takeReadings(page);
  await expectGuidance(page, /Out of tolerance/);
  await correctMachine(page);
  await pressButton(page, 'Re-measure');
  await takeReadings(page);
  await expectGuidance(page, /In tolerance/);
  await finishJob(page);
  const { text } = await shareReportPdf(page);
  expect(text).toContain('11.024 in');
  expect(text).not.toMatch(METRIC_VALUE);

  await pressButton(page, 'Back');
  await expectMachineScreen(page, 'Boiler feed pump A');
  await expect(getText(page, 'Drifted out of tolerance 5 times in a row')).toBeVisible();
  await expect(getText(page, 'Drifted out of tolerance in 6 days')).toBeVisible();
  await expect(getButton(page, 'Resume')).toBeHidden();
  expect((await readMachine(page, machineId)).distances).toEqual(distances);
  await pressButton(page, 'Back');
  await expectScreen(page, 'Collinear');
});
