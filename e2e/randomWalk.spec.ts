import type { Page } from '@playwright/test';
import { randomLcg } from 'd3-random';

import { getText, openApp, openMeasure, waitForApp } from './support/app';
import { expect, test } from './support/fixtures';
import { connectFakeKit } from './support/kit';
import { takeReading } from './support/measure';
import { createRandomActor, createReadingAudit, listControls, tapControl } from './support/randomWalk';

const WALK_COUNT = Number(process.env.WALK_COUNT ?? 1);
const ACTION_COUNT = Number(process.env.WALK_ACTION_COUNT ?? 120);
const MAX_EXIT_TAP_COUNT = 80;
const EXIT_LABELS = ['Discard', 'Cancel', 'OK', 'Close', 'Go to Home', 'Back'];

test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function returnHome(page: Page) {
  for (let tapCount = 0; tapCount < MAX_EXIT_TAP_COUNT; tapCount += 1) {
    const controls = await listControls(page);
    if (controls.some(({ label }) => label === 'New alignment')) return;
    const [exit] = EXIT_LABELS.flatMap((exitLabel) => controls.filter(({ label }) => label === exitLabel));
    await tapControl(page, exit ?? controls.at(-1));
  }
  throw new Error(`Home was not reached from ${page.url()} within ${MAX_EXIT_TAP_COUNT} taps`);
}

for (let seed = 1; seed <= WALK_COUNT; seed += 1) {
  test(`${ACTION_COUNT} random actions with seed ${seed} cause no crash, dead end or lost reading`, async ({
    page,
  }) => {
    test.setTimeout(180_000 + ACTION_COUNT * 3000);
    page.on('filechooser', (chooser) => chooser.element().dispatchEvent('cancel'));
    const auditReadings = await createReadingAudit(page);
    await openApp(page);
    await page.evaluate(() => window.collinear.loadSampleData());
    await connectFakeKit(page);
    await openMeasure(page, { demo: seed % 2 === 0 });
    await takeReading(page);
    expect(await auditReadings()).toBe(1);

    const performAction = createRandomActor(page, randomLcg(seed * 7919));
    const history: string[] = [];
    const visitedTitles = new Set<string>();
    try {
      while (history.length < ACTION_COUNT) {
        history.push(`${new URL(page.url()).pathname}: ${await performAction()}`);
        await waitForApp(page);
        expect((await listControls(page)).filter(({ label }) => !label)).toEqual([]);
        expect(await getText(page, /stopped working|That did not work|could not be loaded/).allTextContents()).toEqual(
          [],
        );
        await auditReadings();
        for (const title of await page.locator('h1:visible').allTextContents()) visitedTitles.add(title);
      }
      await returnHome(page);
      console.log(`seed ${seed}: ${await auditReadings()} readings audited; visited ${[...visitedTitles].join(', ')}`);
    } catch (error) {
      console.log(`Last of ${history.length} actions:\n${history.slice(-15).join('\n')}`);
      throw error;
    }
  });
}
