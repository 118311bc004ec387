import { expectAccessible } from './support/accessibility';
import {
  expectScreen,
  getButton,
  getElement,
  getField,
  getText,
  navigateTo,
  openApp,
  openNewSession,
  pressButton,
  readSession,
  selectOption,
  updateSettings,
} from './support/app';
import { correctPlane, expectLiveMode, openHorizontal } from './support/correct';
import { measureMachine, openTool } from './support/corrections';
import { fillLaserDistances } from './support/demo';
import { expect, test } from './support/fixtures';
import { fillFields } from './support/machines';
import { callSimulator, takeReadings } from './support/measure';
import { finishJob, shareReportPdf } from './support/report';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

const HIGH_POSE = { vOffsetMm: 0.125, vAngle: 0.05, hOffsetMm: 0, hAngle: 0 };

test('shim packs name the shims to exchange, and the fitted stack is kept for the next job', async ({ page }) => {
  const { machineId } = await measureMachine(page, { pose: HIGH_POSE });
  await openTool(page, 'Shim packs');
  await expect(getElement(page, 'shims-rear')).toContainText('Take out 0.50 mm');
  await pressButton(page, 'Front feet');
  await pressButton(page, 'Add 2.00 mm');
  await pressButton(page, 'Add 0.50 mm');
  await expectAccessible(page);
  await pressButton(page, 'Save');
  await expect(getElement(page, 'shims-front')).toContainText('Take out 0.50 mmPut in 0.20 mmLeaves 2.00 + 0.20 mm');
  await pressButton(page, 'Use these packs');

  await pressButton(page, 'Correct');
  await correctPlane(page, 'vertical');
  await expectAccessible(page);
  await pressButton(page, 'Re-measure');
  await pressButton(page, 'Fitted as listed');
  await takeReadings(page);
  await finishJob(page);
  expect((await shareReportPdf(page)).text).toMatch(/Take out 0.50 mm. Put in 0.20 mm.*2.00 \+ 0.20 mm/);
  const nextSession = await page.evaluate((id) => window.collinear.services.sessionStore.startSession(id), machineId);
  expect(nextSession.correctionSetup.shimStacksMm).toEqual({ front: [2, 0.2] });
});

test('bolts that bind part-way through a move lead to a smaller one, and what-if flags a move beyond them', async ({
  page,
}) => {
  await measureMachine(page, { pose: { vOffsetMm: 0, vAngle: 0, hOffsetMm: 0.2, hAngle: 0.08 } });
  await pressButton(page, 'Correct');
  await openHorizontal(page);
  await callSimulator(page, 'turnShaftTo', 90);
  await expectLiveMode(page, 'Live');
  await callSimulator(page, 'moveSideways', 'rear', -0.3);
  await callSimulator(page, 'moveSideways', 'front', -0.2);
  await expect(getElement(page, 'live-move-rear-amount')).toHaveText('0.50');
  await expect.poll(async () => (await readSession(page)).liveValues?.frontHMm).toBeCloseTo(0.28, 2);

  await openTool(page, 'Move limits');
  await getField(page, 'Motor rear feet: room to the left').fill('0');
  await expect(getElement(page, 'preview-horizontal')).toContainText('Ends in tolerance');
  await expectAccessible(page);
  await pressButton(page, 'Save');
  await expect(getElement(page, 'live-move-rear-action')).toHaveText('No change');

  await openTool(page, 'What if');
  await expect(getElement(page, 'what-if-status')).toContainText('In tolerance');
  await getField(page, 'Rear feet').fill('0,4');
  await page
    .getByRole('radiogroup', { name: 'Rear feet: direction' })
    .getByRole('radio', { name: 'Move left' })
    .click();
  await expect(getText(page, 'Your limit is 0.00 mm')).toBeVisible();
  await expect(getElement(page, 'what-if-status')).toContainText('Out of tolerance');
  await expectAccessible(page);
  await pressButton(page, 'Done');
  await correctPlane(page, 'horizontal');
});

test('the preparation tools work in mil before any distance is known', async ({ page }) => {
  await openApp(page);
  await updateSettings(page, { lengthUnit: 'mil' });
  await openNewSession(page, { demo: true, distances: null });
  await openTool(page, 'Pre-checks');
  await page.getByRole('checkbox', { name: 'No pipe strain' }).click();

  await openTool(page, 'Soft foot');
  await fillFields(page, { 'Front left': '6', 'Front right': '0', 'Rear left': '1', 'Rear right': '3' });
  await expect(getText(page, 'The motor rocks on a diagonal')).toBeVisible();
  await getField(page, 'Soft foot limit').fill('3');
  await expect(getText(page, 'One soft foot')).toBeVisible();
  await expect(getText(page, 'Put 5.0 + 1.0 mil under the front left foot')).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Check with the laser kit');
  await fillLaserDistances(page, ['12', '4 1/2', '8', '16']);
  await pressButton(page, 'Next');
  await expect(getButton(page, 'All bolts are tight')).toBeEnabled();
  await pressButton(page, 'Back');
  await pressButton(page, 'Save');
  await pressButton(page, 'Done');

  await openTool(page, 'Thermal growth and targets');
  await selectOption(page, 'Maker’s cold targets');
  await getField(page, 'Vertical offset').fill('800');
  await pressButton(page, 'Save');
  await expect(getText(page, 'Must be within ±393.7 mil')).toBeVisible();
  await getField(page, 'Vertical offset').fill('8');
  await pressButton(page, 'Change sign of Vertical offset');
  await expect(getText(page, 'Motor low')).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save');
  await expectScreen(page, 'Setup');

  expect(await readSession(page)).toMatchObject({
    distances: { couplingToM: expect.closeTo(114.3) },
    correctionSetup: {
      softFootLimitMm: expect.closeTo(0.0762, 4),
      target: { values: { vOffsetMm: expect.closeTo(-0.2032, 4), vAngle: 0 } },
    },
    correctionLog: { completedPreChecks: ['pipeStrain'], footGapsMm: { frontLeft: expect.closeTo(0.1524, 4) } },
  });
});

test('shim sets are editable', async ({ page }) => {
  await openApp(page);
  await navigateTo(page, '/settings/shims');
  await pressButton(page, 'Remove 3.00 mm');
  await expect(getButton(page, 'Remove 3.00 mm')).toBeHidden();
  await getField(page, 'Another size').fill('0,1');
  await pressButton(page, 'Add size');
  await expect(getText(page, 'This size is already in the set')).toBeVisible();
  await getField(page, 'Another size').fill('0,025');
  await pressButton(page, 'Add size');
  await expect(getButton(page, 'Remove 0.025 mm')).toBeVisible();
  const settings = await page.evaluate(() => window.collinear.services.storage.settings.getSettings());
  expect(settings.shimSets.mm).toEqual([0.025, 0.05, 0.1, 0.2, 0.25, 0.4, 0.5, 0.7, 1, 2]);
});
