import { expectAccessible } from './support/accessibility';
import { expectScreen, getButton, getText, openApp, openMeasure, openNewSession, pressButton } from './support/app';
import { openHorizontal } from './support/correct';
import { expect, test } from './support/fixtures';
import {
  captureCanvas,
  expectIdleCanvas,
  expectLiveContextCount,
  getCurrentCue,
  getViewport,
  instrumentWebGl,
  readWebGlCounts,
} from './support/guide';
import { connectFakeKit } from './support/kit';
import { takeReadings } from './support/measure';

const STEP_TITLES = [
  'Lock out the machine',
  'Mount S and M',
  'Match their angles',
  'Aim the lasers',
  'Take the four distances',
  'Turn and take readings',
  'Shim the feet',
  'Move sideways',
  'Tighten and re-measure',
  'Remove the kit, refit the guard',
];
/** An empty canvas compresses to under 2 kB. */
const MIN_PICTURE_BYTE_COUNT = 15_000;

test.beforeEach(({ page }) => instrumentWebGl(page));

test('each of the ten steps draws and moves, on one canvas', async ({ page }) => {
  await openApp(page, '/videos');
  await pressButton(page, '3D guide');
  await expectLiveContextCount(page, 1);
  await expect(getButton(page, 'Previous step')).toBeDisabled();
  for (const [index, title] of STEP_TITLES.entries()) {
    if (index > 0) await pressButton(page, 'Next step');
    await expect(getViewport(page)).toHaveAccessibleName(`3D animation: ${title}`);
    await pressButton(page, 'Pause');
    await expectIdleCanvas(page);
    const pausedPicture = await captureCanvas(page);
    expect(pausedPicture.length).toBeGreaterThan(MIN_PICTURE_BYTE_COUNT);
    await pressButton(page, 'Play');
    await expect.poll(async () => pausedPicture.equals(await captureCanvas(page))).toBe(false);
  }
  await expect(getButton(page, 'Next step')).toBeDisabled();

  await pressButton(page, /Remove your lock last/);
  await expect(getButton(page, 'Play')).toBeDisabled({ timeout: 60_000 });
  await expectIdleCanvas(page);
  await pressButton(page, 'Replay');
  await expect(getCurrentCue(page)).toContainText('Switch off the units');
  await pressButton(page, 'Previous step');
  await expect(getViewport(page)).toHaveAccessibleName('3D animation: Tighten and re-measure');
  expect(await readWebGlCounts(page)).toMatchObject({ createdContextCount: 1 });
});

test('under reduced motion the guide shows still images, which a drag orbits', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, '/guide');
  await expectLiveContextCount(page, 1);
  await expect(getButton(page, 'Play')).toBeEnabled();
  await pressButton(page, 'Skip ahead');
  await expect(getCurrentCue(page)).toContainText('Fit your own lock');
  await expectIdleCanvas(page);
  const initialFrame = await captureCanvas(page);
  const isCanvasUnchanged = async () => initialFrame.equals(await captureCanvas(page));

  const { x, y } = await getViewport(page).boundingBox();
  await page.mouse.move(x + 100, y + 100);
  await page.mouse.down();
  await page.mouse.move(x + 220, y + 120, { steps: 6 });
  await page.mouse.up();
  await expect.poll(isCanvasUnchanged).toBe(false);

  await getCurrentCue(page).click();
  await expect.poll(isCanvasUnchanged).toBe(true);
  await expectAccessible(page);
});

test('Measure opens its own step, and Correct shows the directions and amounts of the job', async ({ page }) => {
  const labels = page.getByTestId('scene-label');
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page);
  await connectFakeKit(page);
  await openMeasure(page);
  await pressButton(page, 'Show me how');
  await expect(getViewport(page)).toHaveAccessibleName('3D animation: Turn and take readings');
  await expectLiveContextCount(page, 1);
  await pressButton(page, 'Close');
  // The feet are 350 and 750 mm from the coupling: 0.45 high and 0.35 low, 0.25 right and 0.55 left.
  await page.evaluate(() =>
    window.collinear.bluetooth.setPose({ vOffsetMm: 1.15, vAngle: -0.2, hOffsetMm: 0.95, hAngle: -0.2 }),
  );
  await takeReadings(page);
  await pressButton(page, 'Correct');

  await pressButton(page, 'Show me how');
  await expect(labels).toHaveText([/^Front feetRemove 0\.4\d mm$/, /^Rear feetAdd 0\.3\d mm$/]);
  await pressButton(page, 'Close');
  await openHorizontal(page);
  await pressButton(page, 'Show me how');
  await expect(labels).toHaveText([/^Front feet0\.2\d mm left$/, /^Rear feet0\.5\d mm right$/, 'Left', 'Right']);
});

test('three is not evaluated at start-up, and Setup is passed without waiting for it', async ({ page }) => {
  const canvasRequest = page.waitForRequest(/GuideCanvas/, { timeout: 0 });
  await page.route(/GuideCanvas/, () => undefined);
  await openApp(page);
  await openNewSession(page, { demo: true });
  await canvasRequest;
  await pressButton(page, 'Machine is locked out');
  await expectScreen(page, 'Distances');
  expect(await page.evaluate(() => window.__THREE__)).toBeUndefined();
});

test('opening the guide 50 times leaks no GL context', async ({ page }) => {
  test.slow();
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page);
  await openNewSession(page, { demo: true });
  await expectLiveContextCount(page, 1);
  await pressButton(page, 'Machine is locked out');
  await expectLiveContextCount(page, 0);
  for (let index = 0; index < 50; index += 1) {
    await pressButton(page, 'Show me how');
    await expectLiveContextCount(page, 1);
    await pressButton(page, 'Close');
    await expectLiveContextCount(page, 0);
  }
  expect(await readWebGlCounts(page)).toMatchObject({ createdContextCount: 51 });
  await expect(page.locator('canvas')).toHaveCount(0);
});

test('the canvas is released in the background, and a lost context falls back to the 2D drawing', async ({ page }) => {
  const setVisibility = (value) =>
    page.evaluate((visibilityState) => {
      Object.defineProperty(document, 'visibilityState', { value: visibilityState, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, '/guide');
  await expectLiveContextCount(page, 1);
  await setVisibility('hidden');
  await expectLiveContextCount(page, 0);
  await setVisibility('visible');
  await expectLiveContextCount(page, 1);
  await expectIdleCanvas(page);

  await page.evaluate(() => [...window.webGlLog.contexts].at(-1).getExtension('WEBGL_lose_context').loseContext());
  await expect(getText(page, '3D is not available')).toBeVisible();
});

test('without WebGL, Setup shows the 2D drawing and every instruction', async ({ page, browserErrors }) => {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await openApp(page);
  await openNewSession(page, { demo: true });
  await expect(getText(page, '3D is not available')).toBeVisible({ timeout: 120_000 });
  await expect(page.getByRole('img', { name: /pump and motor/i })).toBeVisible();
  for (let index = 0; index < 3; index += 1) await pressButton(page, 'Next step');
  await expect(getText(page, 'Never look into a beam')).toBeVisible();
  // three logs the failure itself, and React logs the error that the boundary caught.
  expect(browserErrors.splice(0).filter((message) => !message.includes('WebGL context'))).toEqual([]);
});
