import { expectScreen, getButton, getText, openApp, openMeasure, pressButton, readSession } from './support/app';
import { expectLiveMode } from './support/correct';
import { expect, test } from './support/fixtures';
import { clearFaults, connectFakeKit, connectKitOnScreen, setPhoneState, setUnitFaults } from './support/kit';
import { takeReading, takeReadings, turnShaftTo } from './support/measure';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function openMeasureWithKit(page) {
  await openApp(page);
  await connectFakeKit(page);
  await openMeasure(page);
}

async function shiftStationaryBeam(page, shiftMm) {
  await page.evaluate((shift) => window.collinear.bluetooth.simulator.shiftBeam('S', shift), shiftMm);
}

/** Moves the page's time forward without running its timers, as a suspension does. */
async function suspendApp(page, durationMs) {
  await page.evaluate((offsetMs) => {
    const getTimeMs = Date.now;
    Date.now = () => getTimeMs() + offsetMs;
    document.dispatchEvent(new Event('visibilitychange'));
  }, durationMs);
}

test('acceptance 11: a dropped unit pauses measuring, keeps reading 1, and prompts after 30 s', async ({ page }) => {
  await openMeasureWithKit(page);
  await takeReading(page);
  await turnShaftTo(page, 90);
  await expect(getButton(page, 'Take reading 2')).toBeEnabled();

  const dropTimeMs = Date.now();
  await setUnitFaults(page, 'M', { isAbsent: true });
  await expect(getText(page, 'Paused: no signal from M unit')).toBeVisible();
  await expect(getButton(page, 'Take reading 2')).toBeDisabled();
  await expect(getButton(page, 'Reconnect')).toBeVisible({ timeout: 60_000 });
  expect(Date.now() - dropTimeMs).toBeGreaterThanOrEqual(30_000);
  await expect(getButton(page, 'Abandon job')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Reading 1 taken at 0.0°' })).toBeVisible();

  await clearFaults(page);
  await pressButton(page, 'Reconnect');
  await takeReadings(page, [90, 180]);
});

test('Correct shows no live value during a fault, and continues after each', async ({ page }) => {
  await openMeasureWithKit(page);
  await takeReadings(page);
  await pressButton(page, 'Correct');
  await expectLiveMode(page, 'Live');

  for (const [injectFault, alertText] of [
    [() => setUnitFaults(page, 'S', { isStalled: true }), 'Paused: no signal from S unit'],
    [() => setUnitFaults(page, 'M', { callbackDelayMs: 1500 }), 'Paused: no signal from M unit'],
    [() => setUnitFaults(page, 'M', { isOutOfRange: true }), 'No beam on the M unit'],
    [() => setPhoneState(page, { radio: 'off' }), 'Bluetooth is off'],
  ]) {
    await injectFault();
    await expect(getText(page, alertText)).toBeVisible();
    await expectLiveMode(page, 'Not live');
    await clearFaults(page);
    await expectLiveMode(page, 'Live');
  }

  await setUnitFaults(page, 'M', { isAbsent: true });
  await suspendApp(page, 120_000);
  await expect(getText(page, 'Could not reconnect M unit')).toBeVisible();
  await pressButton(page, 'Reconnect');
  await setUnitFaults(page, 'M', { isAbsent: false, batteryPct: 9 });
  await expect(getText(page, 'Battery low: M 9%')).toBeVisible();
  await expectLiveMode(page, 'Live');

  await setUnitFaults(page, 'M', { isAbsent: true });
  await suspendApp(page, 120_000);
  await pressButton(page, 'Abandon job');
  await pressButton(page, 'Abandon');
  await expectScreen(page, 'Collinear');
  expect(await readSession(page)).toMatchObject({ state: 'abandoned', measurements: [{ correctionCount: 0 }] });
});

test('a blocked beam loses nothing, and a re-aimed laser restarts the measurement', async ({ page }) => {
  await openApp(page);
  await openMeasure(page);
  await shiftStationaryBeam(page, 12);
  await pressButton(page, 'Connect kit');
  await connectKitOnScreen(page);
  await expect(getText(page, 'Beam near the edge')).toBeVisible();
  await takeReading(page);
  await turnShaftTo(page, 45);

  await setUnitFaults(page, 'S', { isOutOfRange: true });
  await expect(page.getByRole('alert').filter({ hasText: 'Adjust laser' })).toContainText('No beam on the S unit');
  await expect(getButton(page, 'Take reading 2')).toBeDisabled();
  await clearFaults(page);
  await expect(getButton(page, 'Take reading 2')).toBeEnabled();

  await pressButton(page, 'Show beams');
  const movableDetector = page.getByRole('group', { name: 'On the M unit' });
  await expect(movableDetector).toContainText(/Near the edge12\.\d\d\smm away from the shaft/);
  await shiftStationaryBeam(page, -12.5);
  await expect(movableDetector).toContainText('In the middle');
  await pressButton(page, 'Done');
  await expect(getText(page, 'Was a laser re-aimed?')).toBeVisible();
  await expect(getButton(page, 'Take reading 2')).toBeDisabled();
  await pressButton(page, 'Yes: measure again');
  await expect(getButton(page, 'Take reading 1')).toBeVisible();
  await takeReadings(page, [45, 135, 225]);
  expect((await readSession(page)).measurements[0].values.vOffsetMm).toBeCloseTo(-0.28, 2);

  await pressButton(page, 'Correct');
  await shiftStationaryBeam(page, 3);
  await pressButton(page, 'Yes: measure again');
  await expectScreen(page, 'Measure');
  expect((await readSession(page)).isReferenceLost).toBe(true);
});
