import { getLocales } from 'expo-localization';

import { getPaperSize } from '../../Frontend/services/device/pageSetup';
import type { PdfRenderer } from '../../Frontend/services/device/pdfRenderer';
import { PDF_ENDPOINT_PATH, type PdfRequest } from './pdfRequest';

/** Stands in for expo-print, which produces no file in a browser: the dev server prints the HTML. */
export function createBrowserPdfRenderer(): PdfRenderer {
  return {
    async renderPdf(html) {
      const request: PdfRequest = { html, paperSize: getPaperSize(getLocales()[0].regionCode) };
      const response = await fetch(PDF_ENDPOINT_PATH, { method: 'POST', body: JSON.stringify(request) });
      if (!response.ok) throw new Error(`${PDF_ENDPOINT_PATH} returned ${response.status}: ${await response.text()}`);
      return new Uint8Array(await response.arrayBuffer());
    },
  };
}
