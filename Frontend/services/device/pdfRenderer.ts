export interface PdfRenderer {
  renderPdf: (html: string) => Promise<Uint8Array>;
}

export function createNativePdfRenderer(): PdfRenderer {
  throw new Error('STUB');
}
