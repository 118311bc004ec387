import { expect, type Page } from '@playwright/test';

import { expectScreen, getElement, pressButton } from './app';
import { callSimulator } from './measure';

type Plane = 'vertical' | 'horizontal';

const MM_PER_MIL = 0.0254;
const ACTION_SIGNS = {
  'Add shims': 1,
  'Remove shims': -1,
  'Move right': 1,
  'Move left': -1,
  'No change': 0,
  'Close enough': 0,
};

export async function expectLiveMode(page: Page, mode: string | RegExp) {
  await expect(getElement(page, 'live-mode')).toHaveText(mode);
}

export async function expectGuidance(page: Page, title: string | RegExp) {
  await expect(getElement(page, 'verdict')).toHaveText(title);
}

/** Reads the two moves that Correct words. Positive `moveMm` is up or right. */
export async function readMoves(page: Page) {
  const cells = await getElement(page, /^live-move-[a-zA-Z]+$/).evaluateAll((elements) =>
    elements.map((element) => ({ testId: element.getAttribute('data-testid'), text: element.textContent })),
  );
  return cells.map(({ testId, text }) => {
    const [, action, amount, unit] =
      /(Add shims|Remove shims|Move right|Move left|No change|Close enough)([\d.]+)(mm|mil)/.exec(text);
    const moveMm = ACTION_SIGNS[action] * Number(amount) * (unit === 'mil' ? MM_PER_MIL : 1);
    return { support: testId.replace('live-move-', ''), moveMm };
  });
}

/** Makes the moves on screen. A `factor` of -1 makes them the wrong way. */
export async function applyDisplayedMoves(page: Page, plane: Plane, factor = 1) {
  await expect(getElement(page, 'live-mode')).toBeVisible();
  for (const { support, moveMm } of await readMoves(page)) {
    await callSimulator(page, plane === 'vertical' ? 'changeShims' : 'moveSideways', support, factor * moveMm);
  }
}

export async function openHorizontal(page: Page) {
  await pressButton(page, 'Next: horizontal');
  await expect(page.getByRole('heading', { name: /^Horizontal/ })).toBeVisible();
}

export async function correctPlane(page: Page, plane: Plane) {
  await callSimulator(page, 'turnShaftTo', plane === 'vertical' ? 0 : 90);
  await expectLiveMode(page, 'Live');
  await applyDisplayedMoves(page, plane);
  await expectGuidance(page, 'In tolerance');
}

/** From Results of a laser job, corrects both planes live. Ends on Correct, before Re-measure or Finish. */
export async function correctMachine(page: Page) {
  await pressButton(page, 'Correct');
  await expectScreen(page, 'Correct');
  await correctPlane(page, 'vertical');
  await openHorizontal(page);
  await correctPlane(page, 'horizontal');
}
