import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Locator, Page } from '@playwright/test';

import { LIVE_JOB } from '../dev/testing/reportJobs';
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
  updateSettings,
} from './support/app';
import { expectLiveMode, openHorizontal } from './support/correct';
import { measureMachine } from './support/corrections';
import { enterDistances, REVERSE_DIAL_DISTANCES } from './support/dials';
import { expect, test } from './support/fixtures';
import { setUnitFaults } from './support/kit';
import { expectUsableScreen, listLayoutDefects, SMALL_PHONE_VIEWPORT } from './support/layout';
import { loadSampleData } from './support/machines';
import { takeReading, takeReadings } from './support/measure';
import { openTestReport } from './support/report';

test.use({ contextOptions: { reducedMotion: 'reduce' } });
test.slow();

/** Read from the router's directory, so that a new route is checked without a change here. */
const ROUTES = readdirSync(path.resolve(__dirname, '../Frontend/app'), { recursive: true, encoding: 'utf8' })
  .filter((fileName) => fileName.endsWith('.tsx') && !fileName.endsWith('_layout.tsx'))
  .map((fileName) => `/${fileName.replaceAll(path.sep, '/').replace(/\/?(index)?\.tsx$/, '')}`)
  .sort();

const isSessionRoute = (route: string) => route.includes('[sessionId]');
const isSettingsRoute = (route: string) => route.startsWith('/settings');

/** Opens each route above the current screen, checks it once it has loaded, and goes back. */
async function checkRoutes(page: Page, routes: string[], parameters: Record<string, string> = {}) {
  const initialTitle = await page.getByRole('heading', { level: 1 }).elementHandle();
  for (const route of routes) {
    const href = route.replace(/\[(\w+)\]/g, (_, name) => parameters[name]).replace('+not-found', 'missing');
    expect(href, `a parameter of ${route} has no value`).not.toContain('undefined');
    await navigateTo(page, href);
    await initialTitle.waitForElementState('hidden');
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await expectUsableScreen(page, route);
    await pressButton(page, 'Back');
    await initialTitle.waitForElementState('visible');
  }
}

async function expectInViewOnSmallPhone(page: Page, locators: Locator[]) {
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  for (const locator of locators) await expect(locator).toBeInViewport({ ratio: 0.99 });
}

test('Home, the library, reports and videos are usable', async ({ page }) => {
  await openApp(page);
  await expectScreen(page, 'Collinear');
  await expectUsableScreen(page, 'first run');
  const { 'P-101A': machineId } = await loadSampleData(page);
  const { report } = await openTestReport(page, LIVE_JOB);
  await pressButton(page, 'Back');
  await expectScreen(page, 'Collinear');
  const routes = ROUTES.filter((route) => route !== '/' && !isSessionRoute(route) && !isSettingsRoute(route));
  await checkRoutes(page, routes, { machineId, reportId: report.id, videoId: 'setup' });
});

test('the settings are usable', async ({ page }) => {
  await openApp(page);
  await checkRoutes(page, ROUTES.filter(isSettingsRoute));
});

test('the correction tools and a kit fault are usable', async ({ page }) => {
  const { sessionId } = await measureMachine(page);
  const toolRoutes = ROUTES.filter((route) => isSessionRoute(route) && !route.endsWith('[sessionId]'));
  await checkRoutes(page, toolRoutes, { sessionId });
  await pressButton(page, 'Correct');
  await expectLiveMode(page, 'Live');
  await setUnitFaults(page, 'M', { isOutOfRange: true });
  await expect(getText(page, 'No beam on the M unit')).toBeVisible();
  await expectUsableScreen(page, 'Correct without a beam');
});

test('each step of the demo job is usable, with its values and drawing in view on a small phone', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Try Demo mode');
  await pressButton(page, 'Basic alignment');
  await expectScreen(page, 'Setup');
  await pressButton(page, 'Next step');
  await expectUsableScreen(page, 'Setup');
  await expect(getText(page, 'Mount S and M'), 'the guide keeps its step across layouts').toBeVisible();
  await pressButton(page, 'Machine is locked out');
  await expectInViewOnSmallPhone(page, [page.getByRole('img').first(), getField(page, 'Front feet to rear feet')]);
  await expectUsableScreen(page, 'Distances');

  await pressButton(page, 'Next');
  await takeReading(page);
  await expectInViewOnSmallPhone(page, [page.getByTestId('shaft-drag-area'), page.getByTestId('live-mMm')]);
  await expectUsableScreen(page, 'Measure');

  await takeReadings(page, [90, 180]);
  await expectInViewOnSmallPhone(page, [
    getElement(page, 'result-hAngle'),
    page.getByRole('img', { name: 'Side view' }),
  ]);
  await expectUsableScreen(page, 'Results');

  await pressButton(page, 'Correct');
  await expectInViewOnSmallPhone(page, [
    getElement(page, 'live-move-rear'),
    page.getByRole('img', { name: 'Side view' }),
  ]);
  await expectUsableScreen(page, 'Correct');
  await openHorizontal(page);
  await expectInViewOnSmallPhone(page, [
    getElement(page, 'live-move-rear'),
    page.getByRole('img', { name: 'Top view' }),
  ]);

  await pressButton(page, 'Finish');
  await expect(getButton(page, 'Create report')).toBeVisible();
  await expectUsableScreen(page, 'Finish dialog');
});

test('dial readings and typed results are usable', async ({ page }) => {
  await openApp(page);
  await updateSettings(page, { instrument: 'reverseDial' });
  await openNewSession(page, { demo: true });
  await enterDistances(page, REVERSE_DIAL_DISTANCES);
  await expectUsableScreen(page, 'dial readings');
  await pressButton(page, 'Dial setup');
  await expect(getButton(page, 'Done')).toBeVisible();
  await expectUsableScreen(page, 'Dial setup sheet');
  await pressButton(page, 'Done');

  await navigateTo(page, '/');
  await updateSettings(page, { instrument: 'typed' });
  await openNewSession(page);
  await enterDistances(page, { 'Coupling centre to front feet': '350', 'Front feet to rear feet': '400' });
  await expectUsableScreen(page, 'typed results');
});

test('the layout check reports each kind of defect', async ({ page }) => {
  await page.setContent(`
    <input style="width: 100px; height: 48px">
    <div role="button" style="width: 100px; height: 40px">Small</div>
    <div style="cursor: pointer">Pressable</div>
    <div style="width: 2000px">Wide</div>
    <div style="width: 30px">Overflow</div>
    <div style="width: 30px; overflow-wrap: anywhere">Broken</div>
    <div style="height: 10px; overflow: hidden">Clipped</div>
    <div style="height: 10px; overflow: auto">Scrolling</div>`);
  expect(await page.evaluate(listLayoutDefects)).toEqual([
    expect.stringContaining('control without a label: <input'),
    'target below 48 dp: Small',
    'control without a role: Pressable',
    'outside the window: Wide',
    'horizontal overflow: Overflow',
    'word broken across lines: Broken',
    'clipped text: Clipped',
    'scroll area below 96 dp: Scrolling',
  ]);
});
