import type { BarcodeDetector, BarcodeDetectorOptions, DetectedBarcode } from 'barcode-detector/ponyfill';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';

async function loadDetector(options: BarcodeDetectorOptions): Promise<BarcodeDetector> {
  const decoder = await import('barcode-detector/ponyfill');
  decoder.prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });
  return new decoder.BarcodeDetector(options);
}

/** Loads the decoder and its WebAssembly on the first scan, which keeps both out of start-up. */
class LazyBarcodeDetector {
  private readonly detector: Promise<BarcodeDetector>;

  constructor(options: BarcodeDetectorOptions) {
    this.detector = loadDetector(options);
  }

  async detect(image: ImageBitmap): Promise<DetectedBarcode[]> {
    return (await this.detector).detect(image);
  }
}

/** Gives the browser a `BarcodeDetector` served by this project. Without one, expo-camera fetches its own from a CDN. */
export function prepareQrDecoder(): void {
  Object.assign(globalThis, { BarcodeDetector: LazyBarcodeDetector });
}
