import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { createManualClock } from '../../../dev/testing/manualClock';
import { createNativePdfRenderer, PRINT_TIMEOUT_MS } from './pdfRenderer';

const mockDeleteFile = jest.fn();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ bytes: async () => Uint8Array.of(1, 2), delete: () => mockDeleteFile(uri) })),
}));

const DOCUMENT = '<html><head></head><body></body></html>';

beforeEach(() => {
  jest.clearAllMocks();
  getLocales.mockReturnValue([{ regionCode: 'GB' }]);
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/1.pdf' });
});

test('returns the bytes, deletes the printed file and cancels the timeout', async () => {
  const clock = createManualClock();
  expect(await createNativePdfRenderer(clock).renderPdf(DOCUMENT)).toEqual(Uint8Array.of(1, 2));
  expect(mockDeleteFile).toHaveBeenCalledWith('file:///cache/Print/1.pdf');
  expect(clock.getTimerCount()).toBe(0);
});

test.each([
  ['DE', 595, 842],
  [null, 595, 842],
  ['US', 612, 792],
  ['MX', 612, 792],
])('region %s prints on %d x %d pt', async (regionCode, width, height) => {
  getLocales.mockReturnValue([{ regionCode }]);
  await createNativePdfRenderer().renderPdf(DOCUMENT);
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width, height }));
});

test('the margins are an option on iOS and CSS on Android, never both', async () => {
  await createNativePdfRenderer().renderPdf(DOCUMENT);
  const [{ html, margins }] = printToFileAsync.mock.lastCall;
  const isIos = Platform.OS === 'ios';
  expect(margins).toEqual(isIos ? { top: 40, right: 40, bottom: 40, left: 40 } : undefined);
  expect(html.includes('@page{margin:40pt}')).toBe(!isIos);
  expect(html).toContain('-webkit-print-color-adjust:exact');
});

test('a print that never settles times out', async () => {
  const clock = createManualClock();
  printToFileAsync.mockReturnValue(new Promise(() => undefined));
  const rendering = createNativePdfRenderer(clock).renderPdf(DOCUMENT);
  clock.advanceTime(PRINT_TIMEOUT_MS);
  await expect(rendering).rejects.toThrow('timed out');
});
