/** In points (1/72 in). expo-print needs integers. */
export interface PaperSize {
  width: number;
  height: number;
}

const A4: PaperSize = { width: 595, height: 842 };
const LETTER: PaperSize = { width: 612, height: 792 };

/** The regions whose `paperSize` is US-Letter in Unicode CLDR. */
const LETTER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

export const PAGE_MARGIN_PT = 40;

export function getPaperSize(regionCode: string | null): PaperSize {
  return regionCode !== null && LETTER_REGIONS.includes(regionCode) ? LETTER : A4;
}

/** Adds a CSS page margin of `marginPt` to `documentHtml`, and turns on the printing of backgrounds. */
export function addPrintStyle(documentHtml: string, marginPt: number): string {
  const marginRule = marginPt > 0 ? `@page{margin:${marginPt}pt}` : '';
  const colorRule = 'html{-webkit-print-color-adjust:exact;print-color-adjust:exact}';
  return documentHtml.replace('</head>', `<style>${marginRule}${colorRule}</style></head>`);
}
