import { expectAccessible } from './support/accessibility';
import { expectScreen, getButton, getText, openApp, openNewSession, pressButton } from './support/app';
import { expect, test } from './support/fixtures';
import { expectLiveContextCount, getCurrentCue, instrumentWebGl } from './support/guide';

function readVideo(page) {
  return page.locator('video').evaluate(({ currentTime, duration, paused, played, videoWidth, videoHeight }) => ({
    currentTime,
    duration,
    paused,
    videoWidth,
    videoHeight,
    playedStartsS: Array.from({ length: played.length }, (_, index) => Math.floor(played.start(index))),
  }));
}

async function expectPlaybackPast(page, timeS) {
  await expect.poll(async () => (await readVideo(page)).currentTime).toBeGreaterThan(timeS);
}

async function readDisplayedTime(locator) {
  const [, minutes, seconds] = /(\d):(\d\d)/.exec(await locator.innerText());
  return 60 * Number(minutes) + Number(seconds);
}

test('each video plays at 720p for its listed duration, and its transcript seeks', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Videos');
  await expectScreen(page, 'Videos');
  await expectAccessible(page);
  for (const title of ['Setup', 'Laser adjustment', 'Measurement', 'Correction']) {
    const card = getButton(page, `Play ${title}`);
    await expect(card.locator('img')).toHaveJSProperty('naturalWidth', 1280);
    const durationS = await readDisplayedTime(card);
    await card.click();
    await expectScreen(page, title);
    await expectPlaybackPast(page, 0.3);
    expect(await readVideo(page)).toMatchObject({
      videoWidth: 1280,
      videoHeight: 720,
      duration: expect.closeTo(durationS, 1),
    });

    const lastCue = page
      .getByRole('region', { name: 'Transcript' })
      .getByRole('button', { name: /^\d:\d\d/ })
      .last();
    const cueTimeS = await readDisplayedTime(lastCue);
    await lastCue.click();
    await expectPlaybackPast(page, cueTimeS + 0.8);
    expect((await readVideo(page)).playedStartsS).toEqual([0, cueTimeS]);
    await expect(lastCue).toHaveAttribute('aria-current', 'true');
    await pressButton(page, 'Back');
    await expect(page.locator('video')).toHaveCount(0);
  }
});

test('a Setup step opens its own chapter, and the canvas is released meanwhile', async ({ page }) => {
  await instrumentWebGl(page);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page);
  await openNewSession(page, { demo: true });
  await expectLiveContextCount(page, 1);
  for (let index = 0; index < 3; index += 1) await pressButton(page, 'Next step');
  await pressButton(page, 'Watch video');
  await expectScreen(page, 'Laser adjustment');
  await expect(getCurrentCue(page)).toContainText('Never look into a beam');
  await expectPlaybackPast(page, 14.3);
  expect((await readVideo(page)).playedStartsS).toEqual([14]);
  await expectLiveContextCount(page, 0);

  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Aim the lasers' })).toBeVisible();
  await expectLiveContextCount(page, 1);
});

test('a damaged video says so, keeps its transcript, and can be retried', async ({ page }) => {
  await page.route(/\.mp4/, (route) => route.fulfill({ contentType: 'video/mp4', body: 'damaged' }));
  await openApp(page, '/videos/setup');
  await expect(getText(page, 'This video could not be played')).toBeVisible();
  await expect(getText(page, 'Only then remove the coupling guard.')).toBeVisible();
  await expectAccessible(page);
  await page.unrouteAll();
  await pressButton(page, 'Try again');
  await expectPlaybackPast(page, 0.3);
  await pressButton(page, 'Next video: Laser adjustment');
  await expectScreen(page, 'Laser adjustment');
  await expectPlaybackPast(page, 0.3);
});
