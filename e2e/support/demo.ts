import type { Page } from '@playwright/test';

import { getField, pressButton } from './app';

const STEPS_DEG = [45, 10, 1];

/** Turns the simulated shaft with the trainer's steppers; positive `rotationDeg` is clockwise. */
export async function stepDemoShaft(page: Page, rotationDeg: number) {
  let remainingDeg = Math.abs(rotationDeg);
  for (const stepDeg of STEPS_DEG) {
    for (; remainingDeg >= stepDeg; remainingDeg -= stepDeg) {
      await pressButton(page, `Turn ${stepDeg}° ${rotationDeg > 0 ? 'clockwise' : 'anticlockwise'}`);
    }
  }
}

const LASER_DISTANCE_LABELS = [
  'S unit to M unit',
  'Coupling centre to M unit',
  'M unit to front feet',
  'Front feet to rear feet',
];

export async function fillLaserDistances(page: Page, texts: string[]) {
  for (const [index, text] of texts.entries()) await getField(page, LASER_DISTANCE_LABELS[index]).fill(text);
}

export function readDemoTrueValues(page: Page) {
  return page.evaluate(() => window.collinear.services.demo.simulator.getTrueValues());
}
