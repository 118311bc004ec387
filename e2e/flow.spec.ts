import type { Page } from '@playwright/test';

import {
  advanceToMeasure,
  expectScreen,
  getButton,
  getElement,
  getField,
  getText,
  navigateTo,
  openApp,
  openMeasure,
  openNewSession,
  pressButton,
  readSession,
  reloadApp,
  seedMachine,
  STANDARD_DISTANCES,
  updateSettings,
} from './support/app';
import { expectGuidance, expectLiveMode, openHorizontal, readMoves } from './support/correct';
import { applyTrainerMoves, fillLaserDistances, readDemoTrueValues, stepDemoShaft } from './support/demo';
import { expect, test } from './support/fixtures';
import { createMachineWithForm, readMachine } from './support/machines';
import { expectShaftAngle, takeReading, takeReadings } from './support/measure';
import { finishJob, shareReportPdf } from './support/report';

test.beforeEach(({ page }) => openApp(page));

async function measureWithSteppers(page: Page, startDeg: number, stepDeg: number) {
  for (const index of [0, 1, 2]) {
    if (index > 0) await stepDemoShaft(page, stepDeg);
    await expectShaftAngle(page, startDeg + index * stepDeg);
    await takeReading(page);
  }
  await expectScreen(page, 'Results');
}

test('acceptance 3: a coupling beyond the units shows an error and keeps Next disabled', async ({ page }) => {
  await openNewSession(page, { demo: true, distances: null });
  await pressButton(page, 'Machine is locked out');
  await pressButton(page, 'Next');
  await expect(getText(page, 'Enter a value')).toHaveCount(4);

  await fillLaserDistances(page, ['300', '350', '200', '400']);
  await expect(getText(page, 'Must be less than S unit to M unit')).toBeVisible();
  await expect(getButton(page, 'Next')).toBeDisabled();

  await getField(page, 'Coupling centre to M unit').fill('150');
  await expect(page.getByRole('img', { name: /highlighting Coupling centre to M unit/ })).toBeVisible();
  await expect(getButton(page, 'Next')).toBeEnabled();
});

test('acceptance 4: readings at 0°, 20° and 40° in Demo mode give four numbers and a status', async ({ page }) => {
  await pressButton(page, 'Demo mode');
  await createMachineWithForm(page, 'Practice pump');
  await pressButton(page, 'Machine is locked out');
  await fillLaserDistances(page, ['300', '150', '200', '400']);
  await pressButton(page, 'Next');
  await measureWithSteppers(page, 0, 20);

  const trueValues = await readDemoTrueValues(page);
  for (const key of ['vOffsetMm', 'vAngle', 'hOffsetMm', 'hAngle']) {
    const displayed = Number(await page.getByTestId(`result-${key}-value`).textContent());
    expect(Math.abs(displayed - Math.abs(trueValues[key]))).toBeLessThan(0.025);
  }
  await expect(getElement(page, 'verdict')).toHaveText('Out of tolerance');
  await expect(getElement(page, 'demo-ribbon')).toContainText('DEMO');
});

test('a trainee aligns the demo machine from red to green with the trainer, and shares its PDF', async ({ page }) => {
  await pressButton(page, 'Try Demo mode');
  await pressButton(page, 'Basic alignment');
  await advanceToMeasure(page);
  const { distances } = await readSession(page);
  expect(distances.couplingToM).not.toBe(distances.sToM / 2);
  await measureWithSteppers(page, 0, 90);
  await expect(getElement(page, 'verdict')).toHaveText('Out of tolerance');

  await pressButton(page, 'Correct');
  for (const plane of ['vertical', 'horizontal'] as const) {
    if (plane === 'horizontal') await openHorizontal(page);
    await pressButton(page, `Turn the shaft to ${plane === 'vertical' ? 12 : 3} o’clock`);
    await expectLiveMode(page, 'Live');
    await applyTrainerMoves(page, plane, await readMoves(page));
    await expectGuidance(page, 'In tolerance');
  }
  await pressButton(page, 'Re-measure');
  await measureWithSteppers(page, 90, 90);
  await expect(getElement(page, 'verdict')).toHaveText('In tolerance');

  await finishJob(page);
  const { text } = await shareReportPdf(page);
  expect(text).toMatch(/As found.*Out of tolerance/i);
  expect(text).toMatch(/As left.*In tolerance/i);
  expect(text).toContain('DEMO');

  await pressButton(page, 'Leave demo');
  await expectScreen(page, 'Collinear');
  await expect(page.getByTestId('demo-ribbon')).toHaveCount(0);
});

test('dragging on the dial turns the demo shaft clockwise', async ({ page }) => {
  await openMeasure(page, { demo: true });
  const dial = page.getByTestId('shaft-drag-area');
  await dial.hover();
  const { x, y, width, height } = await dial.boundingBox();
  const radius = 0.4 * Math.min(width, height);
  for (const angleDeg of [0, 15, 30, 45, 60, 75, 90]) {
    const angleRad = (angleDeg * Math.PI) / 180;
    await page.mouse.move(x + width / 2 + radius * Math.sin(angleRad), y + height / 2 - radius * Math.cos(angleRad));
    if (angleDeg === 0) await page.mouse.down();
  }
  await page.mouse.up();
  await expect(page.getByTestId('live-angle')).toHaveText(/^(89|90|91)\.0°$/);
});

test('typed distances and a reading survive Back and a reload, and Home offers Resume', async ({ page }) => {
  await openNewSession(page, { demo: true });
  await pressButton(page, 'Machine is locked out');
  await fillLaserDistances(page, ['310,5']);
  await pressButton(page, 'Back');
  await advanceToMeasure(page);
  await takeReading(page);
  await pressButton(page, 'Back');
  await expect(getField(page, 'S unit to M unit')).toHaveValue('310.5');
  await pressButton(page, 'Next');
  await expectScreen(page, 'Measure');

  await openApp(page);
  await pressButton(page, 'Resume Feed pump 2');
  await pressButton(page, 'Not moved: continue');
  await expect(getButton(page, 'Take reading 2')).toBeVisible();

  await reloadApp(page);
  await pressButton(page, 'Moved: measure again');
  await expect(getButton(page, 'Take reading 1')).toBeVisible();
});

test('double taps advance one step and create one report', async ({ page }) => {
  await openNewSession(page, { demo: true });
  await getButton(page, 'Machine is locked out').dblclick();
  await expectScreen(page, 'Distances');
  await getButton(page, 'Job options').dblclick();
  await getButton(page, 'Finish now').dblclick();
  await expect(getText(page, /refit the coupling guard/)).toBeVisible();
  expect((await readSession(page)).state).toBe('distances');
  await getButton(page, 'Create report').dblclick();
  await expectScreen(page, 'Report');
  expect(await page.evaluate(() => window.collinear.storageFaults.countRows())).toMatchObject({ reports: 1 });
});

test('a mistyped distance is corrected from Results, in inches, without measuring again', async ({ page }) => {
  await updateSettings(page, { lengthUnit: 'mil' });
  const { machineId } = await openNewSession(page, { demo: true });
  await advanceToMeasure(page);
  await takeReadings(page);
  const [{ values }] = (await readSession(page)).measurements;

  await pressButton(page, 'Distances');
  await getField(page, 'Front feet to rear feet').fill('31 1/2');
  await pressButton(page, 'Next');
  await pressButton(page, 'Mistyped: recalculate');
  await expectScreen(page, 'Results');

  const { measurements } = await readSession(page);
  expect(measurements).toHaveLength(1);
  expect(measurements[0].values.rearVMm).toBeCloseTo(values.frontVMm + (values.vAngle / 100) * 800.1, 6);
  expect((await readMachine(page, machineId)).distances).toEqual({
    ...STANDARD_DISTANCES,
    frontToRearFeet: expect.closeTo(800.1, 6),
  });
});

test('Demo mode does not run on a real machine', async ({ page }) => {
  const machineId = await seedMachine(page);
  await pressButton(page, 'Demo mode');
  await expectScreen(page, 'Choose machine');
  await navigateTo(page, `/machines/${machineId}`);
  await pressButton(page, 'Start alignment');
  await pressButton(page, 'Leave demo and start');
  await expectScreen(page, 'Connect kit');
  await expect(page.getByTestId('demo-ribbon')).toHaveCount(0);
});

test('links to missing records lead back to Home', async ({ page }) => {
  for (const path of [
    '/alignment/missing',
    '/alignment/missing/targets',
    '/machines/missing',
    '/reports/missing',
    '/missing',
  ]) {
    await navigateTo(page, path);
    await expect(getText(page, 'Not found')).toBeVisible();
    await pressButton(page, 'Go to Home');
    await expect(getButton(page, 'New alignment')).toBeVisible();
  }
});

test('a link to another job opens that job, and Back returns to the first', async ({ page }) => {
  await openNewSession(page, { name: 'First pump' });
  await openNewSession(page, { name: 'Second pump' });
  await expect(getText(page, 'Second pump')).toBeVisible();
  await pressButton(page, 'Back');
  await expectScreen(page, 'Setup');
  await expect(getText(page, 'First pump')).toBeVisible();
});
