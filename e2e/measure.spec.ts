import {
  expectScreen,
  getButton,
  getText,
  openApp,
  openMeasure,
  pressButton,
  readSession,
  reloadApp,
} from './support/app';
import { stepDemoShaft } from './support/demo';
import { expect, test } from './support/fixtures';
import { expectShaftAngle, getCapturedReadings, takeReading, takeReadings, turnShaftTo } from './support/measure';

function setScriptedReading(page, angleDeg, { sVerticalMm, mVerticalMm }) {
  const cosine = Math.cos((angleDeg * Math.PI) / 180);
  const reading = { angleDeg, sMm: 1 + sVerticalMm * cosine, mMm: -0.5 + mVerticalMm * cosine };
  return page.evaluate((values) => window.collinear.bluetooth.setScriptedReading(values), reading);
}

async function measureScriptedMachine(page, coefficients) {
  await setScriptedReading(page, 0, coefficients);
  await openMeasure(page);
  for (const angleDeg of [0, 20, 40]) {
    await setScriptedReading(page, angleDeg, coefficients);
    await expectShaftAngle(page, angleDeg);
    await takeReading(page);
  }
  await expectScreen(page, 'Results');
}

test.beforeEach(({ page }) => openApp(page));

test('acceptance 5: reading 3 stays disabled until the shaft has turned 40°', async ({ page }) => {
  await openMeasure(page, { demo: true });
  await takeReading(page);
  await expect(page.getByTestId('capture-status')).toContainText('Turn 10° or more from reading 1');
  await stepDemoShaft(page, 15);
  await expectShaftAngle(page, 15);
  await takeReading(page);

  for (const [rotationDeg, remainingDeg] of [
    [20, 5],
    [4, 1],
  ]) {
    await stepDemoShaft(page, rotationDeg);
    await expect(page.getByTestId('capture-status')).toHaveText(
      `Turn ${remainingDeg}° or more clockwise, to span 40°.`,
    );
    await expect(getButton(page, 'Take reading 3')).toBeDisabled();
  }
  await stepDemoShaft(page, 1);
  await expectShaftAngle(page, 40);
  await expect(getButton(page, 'Take reading 3')).toBeEnabled();
});

test('acceptance 6: sV = 0.20 and mV = 0.05 give 0.13 mm, 0.05 mm/100 mm and shims to remove', async ({ page }) => {
  await measureScriptedMachine(page, { sVerticalMm: 0.2, mVerticalMm: 0.05 });
  await expect(page.getByTestId('result-vAngle-value')).toHaveText(/^0\.05\b/);
  await expect(page.getByTestId('result-vOffsetMm-value')).toHaveText(/^0\.13\b/);
  await expect(page.getByTestId('move-vertical-front')).toContainText(/Remove shims\s*0\.30 mm/);
  await expect(page.getByTestId('move-vertical-rear')).toContainText(/Remove shims\s*0\.50 mm/);
});

test('acceptance 7: a negative vertical front value asks for shims to be added', async ({ page }) => {
  await measureScriptedMachine(page, { sVerticalMm: -0.2, mVerticalMm: -0.05 });
  await expect(page.getByTestId('move-vertical-front')).toContainText(/Add shims\s*0\.30 mm/);
  await expect(page.getByTestId('move-vertical-rear')).toContainText(/Add shims\s*0\.50 mm/);
});

test('readings survive a double tap, going back and a reload, until the user starts over', async ({ page }) => {
  await openMeasure(page, { demo: true });
  await takeReading(page);
  await turnShaftTo(page, 90);
  await getButton(page, 'Take reading 2').dblclick();
  await expect(getCapturedReadings(page)).toHaveText(['0.0°', '90.0°']);

  await pressButton(page, 'Back');
  await pressButton(page, 'Next');
  await expectScreen(page, 'Measure');
  await reloadApp(page);
  await pressButton(page, 'Not moved: continue');
  await expect(getCapturedReadings(page)).toHaveText(['0.0°', '90.0°']);

  await pressButton(page, 'Start over');
  await pressButton(page, 'Discard');
  await expect(getCapturedReadings(page)).toHaveCount(0);
  await takeReadings(page, [30, 300, 210]);
  const [{ source }] = (await readSession(page)).measurements;
  expect(source.readings.map(({ rotationDeg }) => rotationDeg)).toEqual([0, -90, -180]);
  await expect(getText(page, 'Reliable measurement')).toBeVisible();
});
