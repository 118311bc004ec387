import { expectScreen, getElement, getText, pressButton, readSession, reloadApp, updateSettings } from './support/app';
import {
  applyDisplayedMoves,
  correctMachine,
  correctPlane,
  expectGuidance,
  expectLiveMode,
  openHorizontal,
  readMoves,
} from './support/correct';
import { measureMachine } from './support/corrections';
import { expect, test } from './support/fixtures';
import { clearFaults, connectFakeKit, setUnitFaults } from './support/kit';
import { callSimulator, takeReadings } from './support/measure';
import { finishJob, shareReportPdf } from './support/report';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function readOutcome(page, sessionId: string) {
  await expectScreen(page, 'Report');
  const report = await page.evaluate((id) => window.collinear.services.storage.reports.findBySessionId(id), sessionId);
  return report.snapshot.outcome;
}

test('the vertical is held across a reload, the side shift shows, and the job menu reports live values', async ({
  page,
}) => {
  const pose = { vOffsetMm: -0.25, vAngle: -0.1, hOffsetMm: 0, hAngle: 0 };
  const { sessionId } = await measureMachine(page, { pose, shimSideShiftRatio: 0.5 });
  await pressButton(page, 'Correct');
  await expect(getElement(page, 'live-move-front')).toContainText(/Add shims0.60mm ±/);
  await expect(getElement(page, 'live-move-rear-amount')).toHaveCSS('font-size', '48px');
  await correctPlane(page, 'vertical');
  await openHorizontal(page);
  await pressButton(page, 'Back');
  await expect(getElement(page, 'verdict')).toHaveText('Measured before correcting');
  await expect(getElement(page, 'move-vertical-front')).toHaveCount(0);
  await pressButton(page, 'Correct');
  await expectGuidance(page, 'Turn to 3 o’clock');
  await callSimulator(page, 'turnShaftTo', 88.5);

  await reloadApp(page);
  await connectFakeKit(page);
  await pressButton(page, 'Not moved: continue');
  await expectLiveMode(page, 'Live');
  await expect
    .poll(() => readMoves(page))
    .toEqual([
      { support: 'front', moveMm: -0.3 },
      { support: 'rear', moveMm: -0.5 },
    ]);
  await applyDisplayedMoves(page, 'horizontal');
  await expectGuidance(page, 'In tolerance');
  await expect.poll(async () => Math.abs((await readSession(page)).liveValues?.rearHMm)).toBeLessThan(0.02);

  await pressButton(page, 'Job options');
  await pressButton(page, 'Finish now');
  // A bracket that comes off during the reminder must not reach the report.
  await expect(getText(page, 'Before start-up')).toBeVisible();
  await callSimulator(page, 'shiftBeam', 'S', 0.3);
  await expect.poll(async () => Math.abs((await readSession(page)).liveValues?.rearHMm)).toBeGreaterThan(0.2);
  await pressButton(page, 'Create report');
  expect(await readOutcome(page, sessionId)).toMatchObject({ asLeftBasis: 'live', asLeft: { status: 'ok' } });
  expect((await shareReportPdf(page)).text).toMatch(/not re-measured/i);
});

test('a silent kit is not live, and an estimate never becomes the as-left result', async ({ page }) => {
  const { sessionId } = await measureMachine(page);
  await pressButton(page, 'Correct');
  await expectLiveMode(page, 'Live');
  await setUnitFaults(page, 'M', { isStalled: true });
  await expectLiveMode(page, 'Not live');
  await clearFaults(page);
  await expectLiveMode(page, 'Live');

  await callSimulator(page, 'turnShaftTo', 150);
  await expectLiveMode(page, 'Estimate');
  await applyDisplayedMoves(page, 'vertical');
  await expectGuidance(page, 'Stop and check');
  await finishJob(page);
  expect(await readOutcome(page, sessionId)).toMatchObject({ asLeftBasis: 'unverified', asLeft: { status: 'fail' } });
});

test('Correct can be left without a move, and the measured result stands', async ({ page }) => {
  const { sessionId } = await measureMachine(page, { pose: { vOffsetMm: 0.01, vAngle: 0, hOffsetMm: 0, hAngle: 0 } });
  await pressButton(page, 'Correct');
  await expectLiveMode(page, 'Live');
  await pressButton(page, 'Back');
  await expect(getElement(page, 'verdict')).toHaveText('Measured before correcting');
  await pressButton(page, 'I did not move the machine');
  await expect(getElement(page, 'verdict')).toHaveText('In tolerance');
  await finishJob(page);
  expect(await readOutcome(page, sessionId)).toMatchObject({ asLeftBasis: 'unchanged', asLeft: { status: 'ok' } });
});

test('hands-free speaks the remaining move, then "in tolerance"', async ({ page }) => {
  await page.addInitScript(() => {
    window.spokenTexts = [];
    window.speechSynthesis.speak = (utterance) => window.spokenTexts.push(utterance.text);
  });
  await measureMachine(page, { pose: { vOffsetMm: 0.125, vAngle: 0.05, hOffsetMm: 0, hAngle: 0 } });
  await updateSettings(page, { isHandsFree: true });
  await pressButton(page, 'Correct');
  const readLastSpeech = () => page.evaluate(() => window.spokenTexts.at(-1));
  await expect.poll(readLastSpeech).toBe('Front feet, remove 0.30 millimetres. Rear feet, remove 0.50 millimetres.');
  await applyDisplayedMoves(page, 'vertical');
  await expect.poll(readLastSpeech).toBe('In tolerance. Stop.');
});

test('a move the wrong way is named after the re-measure, and the next pass clears it', async ({ page }) => {
  await measureMachine(page, { pose: { vOffsetMm: 0, vAngle: 0, hOffsetMm: 0.15, hAngle: 0.02 } });
  await pressButton(page, 'Correct');
  await openHorizontal(page);
  await applyDisplayedMoves(page, 'horizontal', -1);
  await pressButton(page, 'Re-measure');
  await takeReadings(page);
  await expect(getText(page, 'Moved the wrong way?')).toBeVisible();
  await expect(getText(page, 'Rear feet: advised 0.30 mm left, measured 0.30 mm right')).toBeVisible();

  await correctMachine(page);
  await pressButton(page, 'Re-measure');
  await takeReadings(page);
  await expectGuidance(page, 'In tolerance');
  await expect(getText(page, 'Moved the wrong way?')).toHaveCount(0);
});
