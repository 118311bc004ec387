import { expect, type Page } from '@playwright/test';

import { expectScreen, getButton, pressButton } from './app';

async function waitForKitPhase(page: Page, phase: string) {
  await page.waitForFunction(
    (expected) => window.collinear.services.bluetooth.kitLink.getState().phase === expected,
    phase,
  );
}

/** Connects the fake kit without using the screens, so that a new job skips Connect kit. */
export async function connectFakeKit(page: Page) {
  await page.evaluate(() => window.collinear.bluetooth.connectKit());
  await waitForKitPhase(page, 'connected');
}

/** On Connect kit, taps both units and continues. */
export async function connectKitOnScreen(page: Page) {
  await expectScreen(page, 'Connect kit');
  await pressButton(page, 'S unit');
  await pressButton(page, 'M unit');
  await expect(getButton(page, 'Continue')).toBeEnabled();
  await pressButton(page, 'Continue');
}

/** Turns the shaft that the fake kit and the fake indicators are mounted on. */
export async function setShaftAngle(page: Page, angleDeg: number) {
  await page.evaluate((angle) => window.collinear.bluetooth.setAngle(angle), angleDeg);
}

export async function setUnitFaults(page: Page, unitName: string, faults: object) {
  await page.evaluate((change) => window.collinear.bluetooth.setFaults(change.unitName, change.faults), {
    unitName,
    faults,
  });
}

export async function setPhoneState(page: Page, changes: object) {
  await page.evaluate((state) => window.collinear.bluetooth.setPhoneState(state), changes);
}

export async function clearFaults(page: Page) {
  await page.evaluate(() => window.collinear.bluetooth.clearFaults());
}

export function readBluetoothActivity(page: Page) {
  return page.evaluate(() => window.collinear.bluetooth.getActivity());
}
