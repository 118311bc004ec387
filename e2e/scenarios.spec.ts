import type { Page } from '@playwright/test';

import {
  advanceToMeasure,
  expectScreen,
  getElement,
  getField,
  getText,
  openApp,
  pressButton,
  selectOption,
} from './support/app';
import { applyDisplayedMoves, correctMachine, expectGuidance, expectLiveMode, openHorizontal } from './support/correct';
import { readFactNumbers, readFeelerGauge, runSoftFootCheck } from './support/corrections';
import { expect, test } from './support/fixtures';
import { fillFields } from './support/machines';
import { callSimulator, takeReadings } from './support/measure';
import { finishJob, shareReportPdf } from './support/report';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function startScenario(page: Page, title: string) {
  await openApp(page);
  await pressButton(page, 'Demo mode');
  await pressButton(page, title);
  await expectScreen(page, 'Setup');
}

async function measureAsFound(page: Page, anglesDeg?: number[]) {
  await advanceToMeasure(page);
  await takeReadings(page, anglesDeg);
  await expectGuidance(page, 'Out of tolerance');
}

/** Re-measures, checks the simulator's true pose at operating temperature, and returns the text of the PDF. */
async function verifyPoseAndReadPdf(page: Page, { anglesDeg = undefined, offsetMm = 0.07, angularity = 0.07 } = {}) {
  await pressButton(page, 'Re-measure');
  await takeReadings(page, anglesDeg);
  await expectGuidance(page, 'In tolerance');
  const pose = await callSimulator(page, 'getOperatingPose');
  expect(Math.max(Math.abs(pose.vOffsetMm), Math.abs(pose.hOffsetMm))).toBeLessThan(offsetMm);
  expect(Math.max(Math.abs(pose.vAngle), Math.abs(pose.hAngle))).toBeLessThan(angularity);
  await finishJob(page);
  return (await shareReportPdf(page)).text;
}

async function copyPumpDistances(page: Page) {
  for (const label of ['Coupling centre to pump front feet', 'Pump front feet to rear feet']) {
    await getField(page, label).fill((await readFactNumbers(page, label))[0]);
  }
}

test('tight space scenario: side moves are estimates and never green', async ({ page }) => {
  const anglesDeg = [-10, 22, 55];
  await startScenario(page, 'Tight space');
  await measureAsFound(page, anglesDeg);
  await pressButton(page, 'Correct');
  await expectGuidance(page, 'Turn to 12 o’clock');
  await expectLiveMode(page, 'Computed');
  await pressButton(page, 'Turn the shaft to 12 o’clock');
  await expectLiveMode(page, 'Live');
  await applyDisplayedMoves(page, 'vertical');
  await expectGuidance(page, 'In tolerance');

  await openHorizontal(page);
  await pressButton(page, 'Turn the shaft to 3 o’clock');
  await expectLiveMode(page, 'Estimate');
  await applyDisplayedMoves(page, 'horizontal');
  await expectGuidance(page, 'Stop and check');
  await expect(getText(page, 'In tolerance')).toHaveCount(0);
  expect(await verifyPoseAndReadPdf(page, { anglesDeg, offsetMm: 0.1, angularity: 0.08 })).toContain('Sump pump');
});

test('soft foot scenario: the kit finds the foot, and the feeler gauge gives its shim', async ({ page }) => {
  test.slow();
  await startScenario(page, 'Soft foot');
  await pressButton(page, 'Open soft foot');
  await pressButton(page, 'Check with the laser kit');
  await runSoftFootCheck(page);
  await expect(getText(page, 'One soft foot')).toBeVisible();

  const diagramLabel = await page.getByRole('img', { name: /feet from above/ }).getAttribute('aria-label');
  const [, foot] = /(\w+ \w+), Soft/.exec(diagramLabel);
  await pressButton(page, `Loosen bolt, ${foot.toLowerCase()}`);
  await getField(page, foot).fill(await readFeelerGauge(page));
  await expect(getText(page, 'Put 0.25 mm under the rear right foot')).toBeVisible();
  await pressButton(page, 'Fit 0.25 mm, rear right');
  await pressButton(page, 'Shims fitted, rear right');
  await pressButton(page, 'Tighten bolt, rear right');
  await pressButton(page, 'Check with the laser kit');
  await runSoftFootCheck(page);
  await expect(getText(page, 'No soft foot')).toBeVisible();
  await pressButton(page, 'Save');

  await measureAsFound(page);
  await correctMachine(page);
  expect(await verifyPoseAndReadPdf(page)).toMatch(/Rear right Gap of 0.25 mm filled with 0.25 mm.*No soft foot/);
});

test('hot pump scenario: aligning to the cold target puts the hot machine in tolerance', async ({ page }) => {
  await startScenario(page, 'Hot pump');
  await pressButton(page, 'Open thermal growth and targets');
  await selectOption(page, 'Material and temperatures');
  for (const machine of ['Pump', 'Motor']) {
    const [height, cold, front, rear] = await readFactNumbers(page, machine);
    await fillFields(page, {
      [`${machine}: feet to shaft centre`]: height,
      [`${machine}: temperature now`]: cold,
      [`${machine}: front feet running`]: front,
      [`${machine}: rear feet running`]: rear,
    });
  }
  await copyPumpDistances(page);
  await expect(getText(page, '0.22 mm, motor high')).toBeVisible();
  await pressButton(page, 'Save');

  await measureAsFound(page);
  await expect(getElement(page, 'target-vOffsetMm')).toContainText('0.22 mm, motor high');
  await correctMachine(page);
  expect(await verifyPoseAndReadPdf(page)).toContain('Cast iron, 280 mm from feet to shaft centre');
});

test('bolt-bound scenario: the limits lead to a move that includes the pump', async ({ page }) => {
  await startScenario(page, 'Bolt-bound');
  await pressButton(page, 'Open move limits');
  for (const feet of ['Motor front feet', 'Motor rear feet']) {
    const [shims, left, right] = await readFactNumbers(page, feet);
    await fillFields(page, {
      [`${feet}: shims now`]: shims,
      [`${feet}: room to the left`]: left,
      [`${feet}: room to the right`]: right,
    });
  }
  await pressButton(page, 'Save');

  await measureAsFound(page);
  await expect(getElement(page, 'move-horizontal-rear')).toContainText('0.50 mm');
  await pressButton(page, 'Choose other feet');
  await copyPumpDistances(page);
  await pressButton(page, 'Use these moves');
  await expect(getText(page, 'Moving the pump strains its pipes')).toBeVisible();
  await pressButton(page, 'Move the pump');
  await correctMachine(page);
  expect(await verifyPoseAndReadPdf(page)).toMatch(
    /0.35 mm of shims, 0.50 mm of room to the left.*Feet chosen for side moves .*pump/i,
  );
});
