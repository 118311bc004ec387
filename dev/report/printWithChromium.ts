import { addPrintStyle, PAGE_MARGIN_PT } from '../../Frontend/services/device/pageSetup';
import { findChromium } from '../findChromium';
import type { PdfRequest } from './pdfRequest';

const POINTS_PER_INCH = 72;

/** Prints `html` as Android's web view would, with JavaScript and all requests disabled. */
export async function printWithChromium({ html, paperSize }: PdfRequest): Promise<Buffer> {
  // Loaded on first use, so that it does not delay the start of the dev server.
  const { chromium } = await import('@playwright/test');
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.route('**', (route) => route.abort());
    await page.setContent(addPrintStyle(html, PAGE_MARGIN_PT));
    return await page.pdf({
      width: `${paperSize.width / POINTS_PER_INCH}in`,
      height: `${paperSize.height / POINTS_PER_INCH}in`,
    });
  } finally {
    await browser.close();
  }
}
