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

const TRAINER_SUPPORT_LABELS = { front: 'Front feet', rear: 'Rear feet' };
const TRAINER_ACTIONS = { vertical: ['remove shims', 'add shims'], horizontal: ['move left', 'move right'] };
/** The trainer's step sizes in hundredths of a mm, in the order that its step key cycles through them. */
const TRAINER_STEPS = [10, 5, 1];

/** Makes `moves` with the trainer's keys, starting from its default step size. */
export async function applyTrainerMoves(page: Page, plane: string, moves: { support: string; moveMm: number }[]) {
  const remainders = moves.map(({ moveMm }) => Math.round(Math.abs(moveMm) * 100));
  for (const step of TRAINER_STEPS) {
    for (const [index, { support, moveMm }] of moves.entries()) {
      for (; remainders[index] >= step; remainders[index] -= step) {
        await pressButton(page, `${TRAINER_SUPPORT_LABELS[support]}: ${TRAINER_ACTIONS[plane][Number(moveMm > 0)]}`);
      }
    }
    await pressButton(page, /^Change step size/);
  }
}
