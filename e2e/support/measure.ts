import { expect, type Page } from '@playwright/test';

import { expectScreen, getButton } from './app';

/** Calls a method of the simulator behind the open session: Demo mode's, or the fake kit's. */
export function callSimulator(page: Page, method: string, ...parameters: unknown[]) {
  return page.evaluate(
    ([name, values]) => {
      const { services, bluetooth } = window.collinear;
      const { simulator } = services.sessionStore.state.getState().active.session.demo ? services.demo : bluetooth;
      return simulator[name](...values);
    },
    [method, parameters] as const,
  );
}

export async function expectShaftAngle(page: Page, angleDeg: number) {
  await expect(page.getByTestId('live-angle')).toHaveText(`${(((angleDeg % 360) + 360) % 360).toFixed(1)}°`);
}

/** Turns the shaft, and waits until Measure shows the angle. */
export async function turnShaftTo(page: Page, angleDeg: number) {
  await callSimulator(page, 'turnShaftTo', angleDeg);
  await expectShaftAngle(page, angleDeg);
}

/** Repeats the press, because one that coincides with a stall of the browser finds stale values and is ignored. */
export async function pressUntilHidden(page: Page, buttonName: string) {
  const button = getButton(page, buttonName);
  await expect(button).toBeVisible();
  await expect(async () => {
    if (await button.isVisible()) await button.click({ timeout: 15_000 });
    await expect(button).toBeHidden({ timeout: 3000 });
  }).toPass({ timeout: 60_000 });
}

/** Takes the next reading at the present angle, and waits until it is saved. */
export async function takeReading(page: Page) {
  await pressUntilHidden(page, await getButton(page, /^Take reading \d+$/).getAttribute('aria-label'));
}

/** Goes from Measure to Results, in a demo session or with the fake kit connected. */
export async function takeReadings(page: Page, anglesDeg = [0, 90, 180]) {
  for (const angleDeg of anglesDeg) {
    await turnShaftTo(page, angleDeg);
    await takeReading(page);
  }
  await expectScreen(page, 'Results');
}

export async function startSweep(page: Page) {
  await page.getByRole('radio', { name: 'Sweep' }).click();
  await pressUntilHidden(page, 'Start sweep');
  await expect(getButton(page, 'Finish sweep')).toBeDisabled();
}

export function getCapturedReadings(page: Page) {
  return page.getByRole('img', { name: /^Reading \d+ taken at/ });
}
