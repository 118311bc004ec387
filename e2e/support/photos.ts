import type { Page } from '@playwright/test';

import { pressButton } from './app';

/** EXIF with orientation 6 (rotate 90° clockwise) and a GPS directory that holds GPSLatitudeRef = "N". */
const EXIF_SEGMENT = Buffer.from(
  [
    'ffe1 0040 457869660000',
    '4d4d002a 00000008',
    '0002 0112000300000001 00060000 8825000400000001 00000026 00000000',
    '0001 0001000200000002 4e000000 00000000',
  ]
    .join('')
    .replaceAll(' ', ''),
  'hex',
);

/** A portrait photo as a phone stores it: landscape pixels with EXIF. Upright, it is red above and blue below. */
export async function createPhoneJpeg(page: Page) {
  const base64 = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 2400, height: 1800 });
    const context = canvas.getContext('2d');
    for (const [index, color] of ['#f00', '#00f'].entries()) {
      context.fillStyle = color;
      context.fillRect(index * 1200, 0, 1200, 1800);
    }
    return canvas.toDataURL('image/jpeg').split(',')[1];
  });
  const bytes = Buffer.from(base64, 'base64');
  return Buffer.concat([bytes.subarray(0, 2), EXIF_SEGMENT, bytes.subarray(2)]);
}

export async function choosePhoto(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose photo');
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export function inspectStoredPhoto(page: Page, mediaUri: string) {
  return page.evaluate(async (uri) => {
    const bytes = await window.collinear.services.storage.media.readBytes(uri);
    const bitmap = await createImageBitmap(new Blob([bytes]));
    const { width, height } = bitmap;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    const getColor = (x: number, y: number) => (context.getImageData(x, y, 1, 1).data[0] > 128 ? 'red' : 'blue');
    const hasExif = new TextDecoder('latin1').decode(bytes).includes('Exif');
    return { width, height, hasExif, topRight: getColor(width - 1, 0), bottomLeft: getColor(0, height - 1) };
  }, mediaUri);
}

export function listMediaFiles(page: Page) {
  return page.evaluate(() => window.collinear.storageFaults.listFiles('media'));
}
