import {
  advanceToMeasure,
  expectScreen,
  getButton,
  getText,
  openApp,
  openNewSession,
  pressButton,
  readSession,
  seedMachine,
  STANDARD_DISTANCES,
} from './support/app';
import { expect, test } from './support/fixtures';
import { connectFakeKit } from './support/kit';
import { getMachineRows } from './support/machines';
import {
  callSimulator,
  expectShaftAngle,
  getCapturedReadings,
  pressUntilHidden,
  startSweep,
  takeReading,
  takeReadings,
} from './support/measure';

const SWEEP_DURATION_MS = 4000;

async function openSimulatedMeasure(page, simulatorChanges = {}, machineFields = {}) {
  await openNewSession(page, machineFields);
  await callSimulator(page, 'applyChanges', simulatorChanges);
  await advanceToMeasure(page);
}

async function sweepShaft(page, fromDeg, toDeg) {
  await callSimulator(page, 'sweepShaftBy', toDeg - fromDeg, SWEEP_DURATION_MS);
  await expectShaftAngle(page, toDeg);
}

/** Checks the last measurement against the simulated machine, and returns it. */
async function expectTrueMeasurement(page, maxErrorMm = 0.02) {
  await expectScreen(page, 'Results');
  const measurement = (await readSession(page)).measurements.at(-1);
  for (const [key, trueValue] of Object.entries(await callSimulator(page, 'getTrueValues'))) {
    expect(Math.abs(measurement.values[key] - trueValue), key).toBeLessThan(maxErrorMm);
  }
  return measurement;
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await connectFakeKit(page);
});

test('a sweep is refused when a bracket slips, and accepted once it holds', async ({ page }) => {
  await openSimulatedMeasure(page);
  await startSweep(page);
  await sweepShaft(page, 0, 60);
  await callSimulator(page, 'shiftBeam', 'M', 0.05);
  await sweepShaft(page, 60, 150);
  await pressUntilHidden(page, 'Finish sweep');
  await expect(page.getByRole('alert')).toContainText(/A bracket slipped.*Tighten both brackets/);
  expect((await readSession(page)).measurements).toEqual([]);

  await pressButton(page, 'Measure again');
  await startSweep(page);
  await sweepShaft(page, 150, -30);
  await pressUntilHidden(page, 'Finish sweep');
  const { source } = await expectTrueMeasurement(page);
  expect(source).toMatchObject({ method: 'laserSweep', arcDeg: expect.closeTo(180, 0) });
  await expect(getText(page, 'Reliable measurement')).toBeVisible();
});

test('a result that is too close to call is decided by a reading at the suggested angle', async ({ page }) => {
  const pose = { vOffsetMm: 0.067, vAngle: 0, hOffsetMm: 0, hAngle: 0 };
  await openSimulatedMeasure(page, { machine: { pose }, kit: { noiseMm: 0, angleNoiseDeg: 0 } }, { demo: true });
  await takeReadings(page, [340, 0, 20]);
  await expect(page.getByTestId('measurement-quality')).toContainText('Too close to call');

  await pressButton(page, 'Add a reading at 180°');
  await expect(getText(page, 'Turn to 180°')).toBeVisible();
  await expect(getButton(page, 'Take reading 4')).toBeDisabled();
  await takeReadings(page, [180]);
  await expect(page.getByTestId('verdict')).toHaveText('In tolerance');
  await expect(getText(page, 'Too close to call')).toHaveCount(0);
  expect((await readSession(page)).measurements.map(({ source }) => source.readings.length)).toEqual([4]);
});

test('0.03 mm of vibration lengthens the averaging, with progress, and still gives the true result', async ({
  page,
}) => {
  await openSimulatedMeasure(page, { kit: { vibrationPeakToPeakMm: 0.03 } });
  await page.getByRole('progressbar', { name: 'Averaging' }).waitFor();
  await takeReading(page);
  await takeReadings(page, [90, 180]);
  await expectTrueMeasurement(page);
});

test('hands-free goes from Home to Results in five taps, and is remembered for a sweep', async ({ page }) => {
  await page.evaluate(() => {
    window.vibrationCount = 0;
    navigator.vibrate = () => Boolean((window.vibrationCount += 1));
  });
  await seedMachine(page, { distances: STANDARD_DISTANCES });
  await pressButton(page, 'New alignment');
  await getMachineRows(page).click();
  await advanceToMeasure(page);
  await page.getByRole('switch', { name: 'Hands-free' }).click();
  for (const [index, angleDeg] of [90, 180].entries()) {
    await expect(getCapturedReadings(page)).toHaveCount(index + 1);
    await callSimulator(page, 'turnShaftTo', angleDeg);
  }
  await expectTrueMeasurement(page);
  expect(await page.evaluate(() => window.vibrationCount)).toBe(3);

  await pressButton(page, 'Re-measure');
  await expect(getCapturedReadings(page)).toHaveCount(1);
  await page.getByRole('radio', { name: 'Sweep' }).click();
  await pressButton(page, 'Discard');
  await expect(getButton(page, 'Finish sweep')).toBeDisabled();
  await callSimulator(page, 'sweepShaftBy', -180, SWEEP_DURATION_MS);
  expect((await expectTrueMeasurement(page)).source.method).toBe('laserSweep');
  await expect(getText(page, 'The result repeats')).toBeVisible();
});

test('a repeat that differs is flagged, and is no correction unless the user says so', async ({ page }) => {
  await openSimulatedMeasure(page);
  await takeReadings(page);
  await callSimulator(page, 'changeShims', 'front', 0.1);
  await pressButton(page, 'Re-measure');
  await takeReadings(page);
  await expect(page.getByRole('alert')).toContainText(
    /does not repeat.*vertical offset: 0\.19 mm.*Likely causes.*bracket/,
  );
  expect((await readSession(page)).correctionCount).toBe(0);

  await pressButton(page, 'I moved the machine');
  await expect(getText(page, 'The result does not repeat')).toHaveCount(0);
  expect((await readSession(page)).measurements.map(({ correctionCount }) => correctionCount)).toEqual([0, 1]);
});
