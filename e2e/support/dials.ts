import { expect, type Page } from '@playwright/test';

import { measureSimulatedDials } from '../../dev/testing/simulatedDials';
import { expectScreen, getButton, getField, getText, pressButton, readSession, selectOption } from './app';
import { setShaftAngle } from './kit';
import { fillFields } from './machines';

const HOURS = { top: 12, right: 3, bottom: 6, left: 9 };
const DIAL_NAMES = {
  reverseDial: { first: 'S dial', second: 'M dial' },
  rimFace: { first: 'Rim dial', second: 'Face dial' },
};

export const REVERSE_DIAL_DISTANCES = {
  'S dial to M dial': '300',
  'Coupling centre to M dial': '150',
  'M dial to front feet': '200',
  'Front feet to rear feet': '400',
};

/** On Setup, selects the instrument of the job. */
export async function selectInstrument(page: Page, name: string) {
  await pressButton(page, 'Instrument');
  await page.getByRole('dialog').getByRole('radio', { name }).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

/** Goes from Setup to Measure, typing `texts` into the distance inputs that they are keyed by. */
export async function enterDistances(page: Page, texts: Record<string, string>) {
  await pressButton(page, 'Machine is locked out');
  await fillFields(page, texts);
  await pressButton(page, 'Next');
  await expectScreen(page, 'Measure');
}

/** In Dial setup, types `texts` into the sag inputs that they are keyed by, then selects `options`. */
export async function enterSag(page: Page, texts: Record<string, string>, options: string[] = []) {
  await pressButton(page, 'Dial setup');
  await fillFields(page, texts);
  for (const option of options) await selectOption(page, option);
  await pressButton(page, 'Done');
}

/** Types a reading as on a number pad, which has no minus key. */
export async function typeReading(page: Page, dialName: string, hour: number, text: string) {
  const label = `${dialName}, ${hour} o’clock`;
  await getField(page, label).fill(text.replace('-', ''));
  if (text.startsWith('-')) await pressButton(page, `Change sign of ${label}`);
}

/** Types what dials with `mounting` would read on the machine behind the fake Bluetooth devices. */
export async function typeTracedReadings(page: Page, formatReading: (valueMm: number) => string, mounting = {}) {
  const state = await page.evaluate(() => window.collinear.bluetooth.simulator.state.getState());
  const { method, readings } = measureSimulatedDials(state, (await readSession(page)).distances, mounting);
  for (const [slot, dialName] of Object.entries(DIAL_NAMES[method])) {
    for (const [position, hour] of Object.entries(HOURS)) {
      await typeReading(page, dialName, hour, formatReading(readings[slot][position]));
    }
  }
}

export async function calculateResults(page: Page) {
  await pressButton(page, 'Calculate');
  await expectScreen(page, 'Results');
}

export async function callIndicators(page: Page, method: string, ...parameters: unknown[]) {
  await page.evaluate(([name, values]) => window.collinear.bluetooth.indicators[name](...values), [method, parameters]);
}

/** Connects both fake indicators on screen, and assigns them for reverse dial. */
export async function pairIndicators(page: Page) {
  await pressButton(page, 'SY289');
  await pressButton(page, 'SY289 (2)');
  for (const [index, dialName] of Object.values(DIAL_NAMES.reverseDial).entries()) {
    const prompt = getText(page, `Press the plunger of the ${dialName}`);
    await expect(prompt).toBeVisible();
    // A press during a stall of the page is missed, and a user would press again.
    await expect(async () => {
      await callIndicators(page, 'pressPlunger', index);
      await expect(prompt).toBeHidden({ timeout: 8000 });
    }).toPass();
  }
}

/** Turns the shaft, and waits until both indicators are steady at their new values. */
export async function turnIndicatorsTo(page: Page, hour: number) {
  const shownValue = page.getByTestId('indicator-second-value');
  const previousText = await shownValue.textContent();
  await setShaftAngle(page, hour * 30);
  await expect(shownValue).not.toHaveText(previousText);
  await expect(getButton(page, `Take reading at ${hour} o’clock`)).toBeEnabled();
}
