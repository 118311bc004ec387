import { readFile } from 'node:fs/promises';

import { type Download, expect, type Page } from '@playwright/test';
import { extractText, getDocumentProxy } from 'unpdf';

import { createTestReport, type TestJob } from '../../dev/testing/reportFixtures';
import { expectScreen, getButton, getField, navigateTo, pressButton } from './app';

const PDF_TIMEOUT_MS = 120_000;

/** Fractions of the pad's width and height. */
const SIGNATURE_POINTS = [
  [0.15, 0.65],
  [0.28, 0.3],
  [0.34, 0.68],
  [0.46, 0.45],
  [0.55, 0.66],
  [0.85, 0.5],
];

/** From the Report screen: optionally names the technician, then signs. The report is not saved yet. */
export async function signReport(page: Page, technician?: string) {
  await expectScreen(page, 'Report');
  if (technician) await getField(page, 'Technician').fill(technician);
  await pressButton(page, 'Add signature');
  const pad = page.getByRole('img', { name: 'Signature pad' });
  // Hovering waits until the pad receives pointer events.
  await pad.hover();
  const { x, y, width, height } = await pad.boundingBox();
  for (const [index, [xFraction, yFraction]] of SIGNATURE_POINTS.entries()) {
    await page.mouse.move(x + xFraction * width, y + yFraction * height, { steps: 3 });
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
  await pressButton(page, 'Use signature');
  await expect(getButton(page, 'Sign again')).toBeVisible();
}

/** In `text` and `pageTexts`, each run of white space is one space. */
export async function readPdf(bytes: Uint8Array) {
  const document = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0, stopAtErrors: true });
  const pageTexts = (await extractText(document)).text.map((text) => text.replace(/\s+/g, ' ').trim());
  return { document, pageTexts, text: pageTexts.join(' ') };
}

async function readPdfDownload(download: Download) {
  const path = await download.path();
  return { path, fileName: download.suggestedFilename(), ...(await readPdf(await readFile(path))) };
}

/** Presses the button that shares a PDF, and reads the file that reaches the share target. */
export async function shareReportPdf(page: Page, buttonName = 'Share PDF') {
  const download = page.waitForEvent('download', { timeout: PDF_TIMEOUT_MS });
  await pressButton(page, buttonName);
  return readPdfDownload(await download);
}

/** From Results or Correct: finishes the job and waits for the Report screen. */
export async function finishJob(page: Page) {
  await pressButton(page, 'Finish');
  await pressButton(page, 'Create report');
  await expectScreen(page, 'Report');
}

/** Stores the machine and report of `job` without using the screens, and opens the report. */
export async function openTestReport(page: Page, job?: TestJob) {
  const records = createTestReport(job);
  await page.evaluate(async ({ machine, report }) => {
    await window.collinear.services.storage.machines.save(machine);
    await window.collinear.services.storage.reports.save(report);
  }, records);
  await navigateTo(page, `/reports/${records.report.id}`);
  await expect(getButton(page, 'Share PDF')).toBeVisible();
  return records;
}
