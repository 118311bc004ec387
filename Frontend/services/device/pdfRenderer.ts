import { File } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { type FilePrintOptions, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { type Clock, systemClock } from './clock';
import { addPrintStyle, getPaperSize, PAGE_MARGIN_PT } from './pageSetup';

export interface PdfRenderer {
  /** Prints a complete HTML document on the paper size of the device's region, with `PAGE_MARGIN_PT` margins. */
  renderPdf: (html: string) => Promise<Uint8Array>;
}

/** On iOS, expo-print never settles its promise if the system terminates the web view's process. */
export const PRINT_TIMEOUT_MS = 60_000;

function buildPrintOptions(html: string): FilePrintOptions {
  const paperSize = getPaperSize(getLocales()[0].regionCode);
  // Android ignores `margins`, and iOS may add a CSS page margin to them, so each gets one of the two.
  if (Platform.OS !== 'ios') return { ...paperSize, html: addPrintStyle(html, PAGE_MARGIN_PT), textZoom: 100 };
  const margins = { top: PAGE_MARGIN_PT, right: PAGE_MARGIN_PT, bottom: PAGE_MARGIN_PT, left: PAGE_MARGIN_PT };
  return { ...paperSize, html: addPrintStyle(html, 0), margins };
}

async function printPdf(html: string): Promise<Uint8Array> {
  const file = new File((await printToFileAsync(buildPrintOptions(html))).uri);
  try {
    return await file.bytes();
  } finally {
    // expo-print writes outside the directories that Clear all data removes.
    file.delete();
  }
}

export function createNativePdfRenderer(clock: Clock = systemClock): PdfRenderer {
  return {
    renderPdf: (html) =>
      new Promise((resolve, reject) => {
        const cancelTimeout = clock.scheduleTimeout(
          () => reject(new Error(`printToFileAsync timed out after ${PRINT_TIMEOUT_MS} ms`)),
          PRINT_TIMEOUT_MS,
        );
        printPdf(html).finally(cancelTimeout).then(resolve, reject);
      }),
  };
}
