import { expect, type Page } from '@playwright/test';

import { advanceToMeasure, expectScreen, getElement, getText, openApp, openNewSession, pressButton } from './app';
import { connectFakeKit } from './kit';
import { callSimulator, pressUntilHidden, takeReadings } from './measure';

/** Opens Results of a laser job on the fake kit, for a simulated machine with `machineChanges`. */
export async function measureMachine(page: Page, machineChanges = {}, machineFields = {}) {
  await openApp(page);
  await connectFakeKit(page);
  const ids = await openNewSession(page, machineFields);
  await callSimulator(page, 'applyChanges', { machine: machineChanges, kit: { noiseMm: 0.0002 } });
  await advanceToMeasure(page);
  await takeReadings(page);
  return ids;
}

export async function openTool(page: Page, name: string) {
  await pressButton(page, name);
  await expectScreen(page, name);
}

/** The numbers in the demo machine's fact that starts with `label`. */
export async function readFactNumbers(page: Page, label: string) {
  const text = await getElement(page, 'scenario-fact')
    .filter({ hasText: new RegExp(`^${label}:`) })
    .textContent();
  return text.match(/\d+(\.\d+)?/g);
}

export async function readFeelerGauge(page: Page) {
  return (await getText(page, /^Feeler gauge: /).textContent()).match(/[\d.]+/)[0];
}

/** Follows the guided soft-foot check with the demo trainer's keys, for as many feet as it names. */
export async function runSoftFootCheck(page: Page) {
  const progress = await page.getByText(/^Foot 1 of \d$/).textContent();
  await pressUntilHidden(page, 'All bolts are tight');
  for (let footIndex = 0; footIndex < Number(progress.at(-1)); footIndex += 1) {
    const [, foot] = /^Loosen the (.+) bolt$/.exec(await getElement(page, 'soft-foot-instruction').textContent());
    await pressButton(page, `Loosen bolt, ${foot}`);
    const gapMm = Number(await readFeelerGauge(page));
    await expect.poll(async () => Number(await getElement(page, 'live-lift').textContent())).toBeCloseTo(gapMm, 1);
    await pressUntilHidden(page, 'Bolt is loose: read');
    await pressButton(page, `Tighten bolt, ${foot}`);
    await pressUntilHidden(page, 'Bolt is tight');
  }
  await expectScreen(page, 'Soft foot');
}
