import type { PdfRenderer } from '../../Frontend/services/device/pdfRenderer';

export function createBrowserPdfRenderer(): PdfRenderer {
  return { renderPdf: () => Promise.reject(new Error('STUB')) };
}
