import { expectAccessible } from './support/accessibility';
import {
  expectScreen,
  getButton,
  getElement,
  getRadio,
  getText,
  openApp,
  openNewSession,
  pressButton,
  readSession,
  selectOption,
  updateSettings,
} from './support/app';
import { applyDisplayedMoves, expectGuidance, expectLiveMode, openHorizontal } from './support/correct';
import {
  calculateResults,
  callIndicators,
  enterDistances,
  enterSag,
  pairIndicators,
  REVERSE_DIAL_DISTANCES,
  turnIndicatorsTo,
} from './support/dials';
import { expect, test } from './support/fixtures';
import { setShaftAngle } from './support/kit';
import { finishJob, shareReportPdf } from './support/report';

test('a job runs over two Bluetooth indicators, of which one drops out', async ({ page }) => {
  test.slow();
  await openApp(page);
  await updateSettings(page, { instrument: 'reverseDial' });
  await openNewSession(page);
  await enterDistances(page, REVERSE_DIAL_DISTANCES);
  await enterSag(page, { 'S dial sag': '0.06', 'M dial sag': '0.06' });
  await callIndicators(page, 'configure', 1, { isReversed: true });
  await selectOption(page, 'Bluetooth indicators');
  await pairIndicators(page);

  await test.step('a hold mode is refused', async () => {
    await callIndicators(page, 'configure', 0, { mode: 'maximum' });
    await expect(getText(page, 'The S dial is in maximum mode')).toBeVisible();
    await expect(getButton(page, 'Take reading at 12 o’clock')).toBeDisabled();
    await expectAccessible(page);
    await callIndicators(page, 'configure', 0, { mode: 'normal' });
    await pressButton(page, 'Take reading at 12 o’clock');
  });

  await test.step('the instrument’s button captures', async () => {
    await turnIndicatorsTo(page, 3);
    await callIndicators(page, 'pressButton', 1);
    await expect(getRadio(page, '6 o’clock')).toBeChecked();
  });

  await test.step('a drop-out pauses and keeps the captures', async () => {
    await callIndicators(page, 'setFaults', 1, { isAbsent: true });
    await expect(page.getByTestId('indicator-second-value')).toHaveText('No value');
    await expect(getButton(page, 'Take reading at 6 o’clock')).toBeDisabled();
    await callIndicators(page, 'setFaults', 1, { isAbsent: false });
    await expect(getButton(page, 'Take reading at 6 o’clock')).toBeEnabled();
    for (const hour of [6, 9]) {
      await turnIndicatorsTo(page, hour);
      await pressButton(page, `Take reading at ${hour} o’clock`);
    }
    await calculateResults(page);
    await expect(getElement(page, 'result-vOffsetMm-value')).toHaveText('0.28');
  });

  await test.step('both planes are corrected live', async () => {
    await pressButton(page, 'Correct');
    await pressButton(page, 'Go live at 12');
    await expect(getText(page, 'Both indicators read what they did at 9 o’clock.')).toBeVisible();
    await setShaftAngle(page, 0);
    await expectLiveMode(page, 'Live');
    await applyDisplayedMoves(page, 'vertical');
    await expectGuidance(page, 'In tolerance');

    await openHorizontal(page);
    await setShaftAngle(page, 90);
    await pressButton(page, 'Go live at 3');
    await expectLiveMode(page, 'Live');
    await applyDisplayedMoves(page, 'horizontal');
    await expectGuidance(page, 'In tolerance');
  });

  await test.step('zeroing an indicator ends the live values', async () => {
    await callIndicators(page, 'setZero', 0);
    await expect(getText(page, 'The S dial jumped to exactly 0.')).toBeVisible();
    await expectLiveMode(page, 'Not live');
    await pressButton(page, 'Zeroed or remounted: measure again');
    await expectScreen(page, 'Measure');
  });

  await selectOption(page, '3 o’clock');
  await pressButton(page, 'Take reading at 3 o’clock');
  for (const hour of [6, 9]) {
    await turnIndicatorsTo(page, hour);
    await pressButton(page, `Take reading at ${hour} o’clock`);
  }
  await calculateResults(page);
  await expect(getElement(page, 'verdict')).toHaveText('In tolerance');
  await finishJob(page);
  expect((await shareReportPdf(page)).text).toContain('Captured from Bluetooth indicators');
});

test('without a sag, Calculate asks how the indicators are mounted, and the answer can be edited', async ({ page }) => {
  test.slow();
  await openApp(page);
  await updateSettings(page, { instrument: 'reverseDial' });
  await openNewSession(page);
  await enterDistances(page, REVERSE_DIAL_DISTANCES);
  await selectOption(page, 'Bluetooth indicators');
  await pairIndicators(page);
  await pressButton(page, 'Take reading at 12 o’clock');
  for (const hour of [3, 6]) {
    await turnIndicatorsTo(page, hour);
    await pressButton(page, `Take reading at ${hour} o’clock`);
  }
  await pressButton(page, 'Calculate');
  await pressButton(page, 'Continue without sag');
  await expect(getText(page, 'How are the two indicators mounted?')).toBeVisible();
  const { first, second } = (await readSession(page)).manualEntry.captures;
  await pressButton(page, '180° apart');
  await expectScreen(page, 'Results');
  const refiled = { top: second.bottom, right: null, bottom: second.top, left: second.right };
  expect((await readSession(page)).measurements).toMatchObject([
    { source: { setup: { mounting: 'opposite' }, readings: { first, second: refiled } } },
  ]);

  await pressButton(page, 'Edit dial setup');
  await enterSag(page, { 'S dial sag': '0.06', 'M dial sag': '0.06' }, ['Together']);
  await calculateResults(page);
  await expect(getElement(page, 'result-vOffsetMm-value')).toHaveText('0.28');
  expect((await readSession(page)).measurements).toMatchObject([
    { source: { setup: { mounting: 'together', input: 'indicators' }, readings: { first, second } } },
  ]);
});
