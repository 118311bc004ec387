import { type Page } from '@playwright/test';

import { expectAccessible } from './support/accessibility';
import {
  expectScreen,
  getElement,
  getField,
  getText,
  openApp,
  openNewSession,
  pressButton,
  readSession,
  reloadApp,
  selectOption,
  updateSettings,
} from './support/app';
import { applyDisplayedMoves, expectLiveMode, openHorizontal } from './support/correct';
import { readDemoTrueValues } from './support/demo';
import {
  calculateResults,
  enterDistances,
  enterSag,
  REVERSE_DIAL_DISTANCES,
  selectInstrument,
  typeReading,
  typeTracedReadings,
} from './support/dials';
import { expect, test } from './support/fixtures';
import { setPhoneState } from './support/kit';
import { createMachineWithForm } from './support/machines';
import { finishJob, shareReportPdf, signReport } from './support/report';

const formatMil = (valueMm: number) => (valueMm / 0.0254).toFixed(1);
const formatDecimalComma = (valueMm: number) => valueMm.toFixed(2).replace('.', ',');

/** From the first run, with Bluetooth denied, to Setup of a job with `instrument`. */
async function startFirstJob(page: Page, instrument: string, lengthUnit: string) {
  await openApp(page);
  await setPhoneState(page, { permission: 'blocked' });
  await updateSettings(page, { lengthUnit });
  await pressButton(page, 'Instrument');
  await selectOption(page, instrument);
  await pressButton(page, 'New alignment');
  await createMachineWithForm(page, 'Cooling pump');
  await expect(page.getByRole('heading', { name: instrument })).toBeVisible();
}

/** From Correct, makes the computed moves in both planes and returns to Measure. */
async function applyComputedMoves(page: Page) {
  await expectLiveMode(page, 'Computed');
  await applyDisplayedMoves(page, 'vertical');
  await openHorizontal(page);
  await applyDisplayedMoves(page, 'horizontal');
  await pressButton(page, 'Re-measure');
  await expectScreen(page, 'Measure');
}

async function readSignedPdf(page: Page) {
  await expect(getElement(page, 'verdict')).toHaveText('In tolerance');
  await finishJob(page);
  await signReport(page, 'Day shift');
  const { text } = await shareReportPdf(page);
  expect(text).toMatch(/Signed/);
  expect(text).toContain('Day shift');
  return text;
}

test('a user in inches aligns by reverse dial with Bluetooth denied, and signs the PDF', async ({ page }) => {
  await startFirstJob(page, 'Reverse dial', 'mil');
  await enterDistances(page, {
    'S dial to M dial': '11 13/16',
    'Coupling centre to M dial': '5 29/32',
    'M dial to front feet': '7 7/8',
    'Front feet to rear feet': '15 3/4',
  });
  await enterSag(page, { 'S dial sag': '2.4', 'M dial sag': '-2.4' }, ['180° apart']);
  await typeTracedReadings(page, formatMil, { mounting: 'opposite' });

  await pressButton(page, 'Change sign of S dial, 3 o’clock');
  await expect(getText(page, 'A wrong sign at 3 o’clock would explain it.')).toBeVisible();
  await expect(getField(page, 'S dial, 3 o’clock')).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);
  await pressButton(page, 'Calculate');
  await pressButton(page, 'Check readings');
  await pressButton(page, 'Change sign of S dial, 3 o’clock');
  await expect(getText(page, 'S dial readings add up')).toBeVisible();

  await calculateResults(page);
  // The true value is 17.91 mil; from readings rounded to 0.1 mil it is 17.97.
  await expect(getElement(page, 'move-vertical-front')).toContainText(/Add shims\s*18\.0\s*mil/);
  await pressButton(page, 'Correct');
  const expectedReadings = page.getByRole('table', { name: 'Dial readings when aligned' });
  await expect(expectedReadings.getByRole('row', { name: '6 o’clock' }).getByRole('cell')).toHaveText(['-2.4', '0.0']);
  await applyComputedMoves(page);

  await expect(getText(page, 'Dials 180° apart · Sag 2.4 mil and 2.4 mil')).toBeVisible();
  await typeTracedReadings(page, formatMil, { mounting: 'opposite' });
  await calculateResults(page);
  const text = await readSignedPdf(page);
  expect(text).toContain('Reverse dial');
  expect(text).toContain('S dial (mil)');
  expect(text).toContain('Add 18.0 mil');
});

test('a user typing decimal commas aligns by rim and face with Bluetooth denied, and signs the PDF', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await startFirstJob(page, 'Rim and face', 'mm');
  await enterDistances(page, {
    'Face dial circle diameter': '400,0',
    'Coupling centre to rim dial': '150',
    'Rim dial to front feet': '200,5',
    'Front feet to rear feet': '399,5',
  });
  await selectOption(page, 'Bluetooth indicators');
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await selectOption(page, 'Type readings');

  await enterSag(page, { 'Rim dial sag': '0,06', 'Face dial sag': '0,04' }, ['Motor side', 'Read plus']);
  await typeTracedReadings(page, formatDecimalComma, { faceSide: 'far' });
  await calculateResults(page);
  await expect(getElement(page, 'result-vOffsetMm-value')).toHaveText('0.28');
  await pressButton(page, 'Correct');
  await applyComputedMoves(page);

  await expect(getText(page, 'on the motor side of the hub')).toBeVisible();
  await typeTracedReadings(page, formatDecimalComma, { faceSide: 'far' });
  await calculateResults(page);
  const text = await readSignedPdf(page);
  expect(text).toContain('Rim and face');
  expect(text).toContain('Plunger on the motor side of the hub');
});

test('readings survive a restart and a change of unit, sag is asked for, and both can be edited', async ({ page }) => {
  await openApp(page);
  await openNewSession(page);
  await selectInstrument(page, 'Reverse dial');
  await enterDistances(page, REVERSE_DIAL_DISTANCES);
  for (const [hour, text] of [
    [12, '1'],
    [3, '1.05'],
    [6, '1.1'],
  ])
    await typeReading(page, 'S dial', hour, text);
  for (const [hour, text] of [
    [3, '-0.2'],
    [6, '-0.4'],
  ])
    await typeReading(page, 'M dial', hour, text);
  await pressButton(page, 'Calculate');
  await expect(getText(page, 'Enter at least three positions')).toBeVisible();
  await expect.poll(async () => (await readSession(page)).manualEntry.texts.second.bottom).toBe('-0.4');

  await updateSettings(page, { lengthUnit: 'mil' });
  await reloadApp(page);
  await pressButton(page, 'Not moved: continue');
  await expect(getText(page, 'on the motor hub, in mm')).toBeVisible();
  await typeReading(page, 'M dial', 12, '0');
  await pressButton(page, 'Calculate');
  await pressButton(page, 'Continue without sag');
  await expect(getElement(page, 'move-vertical-rear')).toContainText(/Remove shims\s*19\.7\s*mil/);
  await expect(getElement(page, 'measurement-quality')).toContainText('Sag not allowed for');

  await pressButton(page, 'Edit readings');
  await expect(getField(page, 'S dial, 3 o’clock')).toHaveValue('1.05');
  await enterSag(page, { 'S dial sag': '0', 'M dial sag': '0' });
  await typeReading(page, 'S dial', 6, '1.4');
  await calculateResults(page);
  await expect(getElement(page, 'move-vertical-rear')).toContainText(/Remove shims\s*7\.9\s*mil/);
  expect((await readSession(page)).measurements).toMatchObject([{ source: { setup: { sagMm: { first: 0 } } } }]);
});

test('typed results take their signs from the pictured directions', async ({ page }) => {
  await startFirstJob(page, 'Typed results', 'mm');
  await enterDistances(page, { 'Coupling centre to front feet': '350', 'Front feet to rear feet': '400' });
  await getField(page, 'Vertical offset').fill('0,125');
  await getField(page, 'Vertical angularity').fill('0,05');
  await getField(page, 'Horizontal offset').fill('0,2');
  await getField(page, 'Horizontal angularity').fill('0');
  await selectOption(page, 'Motor high');
  await selectOption(page, 'Rear high');
  await pressButton(page, 'Calculate');
  await expect(getText(page, 'Choose the direction below')).toBeVisible();
  await expectAccessible(page);
  await selectOption(page, 'Motor left');

  await calculateResults(page);
  await expect(getElement(page, 'move-vertical-front')).toContainText(/Remove shims\s*0\.30/);
  await expect(getElement(page, 'move-vertical-rear')).toContainText(/Remove shims\s*0\.50/);
  await expect(getElement(page, 'move-horizontal-rear')).toContainText(/Move right\s*0\.20/);
  await finishJob(page);
  expect((await shareReportPdf(page)).text).toContain('typed from another alignment system');
});

test('Demo mode shows simulated dials, from which rim and face finds the true values', async ({ page }) => {
  await openApp(page);
  await updateSettings(page, { instrument: 'rimFace' });
  await openNewSession(page, { demo: true });
  await enterDistances(page, {
    'Face dial circle diameter': '200',
    'Coupling centre to rim dial': '50',
    'Rim dial to front feet': '200',
    'Front feet to rear feet': '400',
  });
  await enterSag(page, { 'Rim dial sag': '0.02', 'Face dial sag': '0.02' }, ['Read minus', '0.001 mm']);
  for (const hour of [12, 3, 6, 9]) {
    await pressButton(page, `Turn the shaft to ${hour} o’clock`);
    await pressButton(page, 'Copy the simulated readings');
  }
  await calculateResults(page);

  const [{ values }] = (await readSession(page)).measurements;
  for (const [key, expected] of Object.entries(await readDemoTrueValues(page))) {
    expect(values[key]).toBeCloseTo(expected, 2);
  }
});
