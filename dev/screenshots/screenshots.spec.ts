import { execFileSync } from 'node:child_process';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { advanceToMeasure, expectScreen, getText, openApp, pressButton } from '../../e2e/support/app';
import { correctPlane, expectGuidance, expectLiveMode, openHorizontal } from '../../e2e/support/correct';
import { expect, test } from '../../e2e/support/fixtures';
import { loadSampleData } from '../../e2e/support/machines';
import { takeReading, takeReadings, turnShaftTo } from '../../e2e/support/measure';
import { finishJob, shareReportPdf } from '../../e2e/support/report';
import { PROJECT_ROOT } from '../runExpo';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'docs/screenshots');
const REPORT_RESOLUTION_DPI = 100;

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
    style: '[data-testid="dev-panel-handle"] { display: none !important }',
  });
}

/** Needs `pdftoppm` from Poppler. */
function saveFirstPdfPage(pdfPath: string, name: string): void {
  const outputPath = path.join(OUTPUT_DIRECTORY, name);
  execFileSync('pdftoppm', ['-png', '-singlefile', '-r', String(REPORT_RESOLUTION_DPI), pdfPath, outputPath]);
}

test('the basic demo job', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Hide introduction');
  await expect(getText(page, 'Try Demo mode')).toBeHidden();
  await saveScreenshot(page, 'home');

  await pressButton(page, 'Demo mode');
  await pressButton(page, 'Basic alignment');
  await expectScreen(page, 'Setup');
  await expect(getText(page, /^Off$/)).toBeVisible({ timeout: 60_000 });
  await saveScreenshot(page, 'setup');

  await advanceToMeasure(page);
  await takeReading(page);
  await turnShaftTo(page, 90);
  await takeReading(page);
  await turnShaftTo(page, 180);
  await expect(page.getByTestId('capture-status')).toHaveText('Steady.');
  await saveScreenshot(page, 'measure');
  await takeReading(page);
  await expectGuidance(page, 'Out of tolerance');
  await saveScreenshot(page, 'results-as-found');

  await pressButton(page, 'Correct');
  await expectLiveMode(page, 'Live');
  await saveScreenshot(page, 'correct');
  await correctPlane(page, 'vertical');
  await openHorizontal(page);
  await correctPlane(page, 'horizontal');
  await pressButton(page, 'Re-measure');
  await takeReadings(page);
  await expectGuidance(page, 'In tolerance');
  await saveScreenshot(page, 'results-as-left');

  await finishJob(page);
  saveFirstPdfPage((await shareReportPdf(page)).path, 'report');
});

test('the history of a sample machine on a tablet', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await page.emulateMedia({ colorScheme: 'dark' });
  await openApp(page);
  await loadSampleData(page);
  await pressButton(page, 'Machine library');
  await expect(getText(page, 'This machine keeps drifting')).toBeVisible();
  await saveScreenshot(page, 'history-tablet');
});
