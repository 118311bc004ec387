import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Page } from '@playwright/test';
import { renderSVG } from 'uqr';

import { test as baseTest } from './fixtures';

const FRAME_SIZE = { width: 960, height: 720 };
const PDF_SCALE = 1.5;
const PDFJS_PATH = path.join(path.dirname(require.resolve('unpdf')), 'pdfjs.mjs');

interface FakeCamera {
  showQrCode: (qrValue: string) => Promise<void>;
  /** Shows the top of the first page. */
  showPdf: (pdfPath: string) => Promise<void>;
}

async function drawQrCode(page: Page, qrValue: string) {
  const code = renderSVG(qrValue, { border: 4 });
  await page.setContent(
    `<body style="background: #667"><div style="width: 380px; margin: 160px auto; rotate: 8deg">${code}</div></body>`,
  );
}

async function drawPdf(page: Page, pdfPath: string) {
  await page.route('**/viewer', (route) => route.fulfill({ contentType: 'text/html', body: '<canvas></canvas>' }));
  await page.route('**/pdfjs.mjs', (route) => route.fulfill({ contentType: 'text/javascript', path: PDFJS_PATH }));
  await page.route('**/document.pdf', (route) => route.fulfill({ path: pdfPath }));
  await page.goto('/viewer');
  await page.evaluate(
    async ({ moduleUrl, scale }) => {
      const { getDocument } = await import(moduleUrl);
      const data = await (await fetch('/document.pdf')).arrayBuffer();
      const pdfPage = await (await getDocument({ data }).promise).getPage(1);
      const viewport = pdfPage.getViewport({ scale });
      const canvas = Object.assign(document.querySelector('canvas'), {
        width: viewport.width,
        height: viewport.height,
      });
      await pdfPage.render({ canvasContext: canvas.getContext('2d'), viewport }).promise;
    },
    { moduleUrl: '/pdfjs.mjs', scale: PDF_SCALE },
  );
}

/**
 * Gives Chromium a camera that plays a one-frame Motion JPEG file, which is a plain JPEG. Chromium reads the file
 * each time the camera opens, so a test sets the frame before it opens the scanner.
 */
export const test = baseTest.extend<{ camera: FakeCamera }, { feedPath: string }>({
  feedPath: [path.join(tmpdir(), `collinear-camera-${process.pid}.mjpeg`), { scope: 'worker' }],
  launchOptions: ({ launchOptions, feedPath }, runWorker) =>
    runWorker({
      ...launchOptions,
      args: [
        ...(launchOptions.args ?? []),
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${feedPath}`,
      ],
    }),
  camera: async ({ context, feedPath }, runTest) => {
    async function writeFrame(drawFrame: (page: Page) => Promise<void>) {
      const page = await context.newPage();
      await page.setViewportSize(FRAME_SIZE);
      await drawFrame(page);
      await writeFile(feedPath, await page.screenshot({ type: 'jpeg', quality: 85 }));
      await page.close();
    }
    await context.grantPermissions(['camera']);
    await runTest({
      showQrCode: (qrValue) => writeFrame((page) => drawQrCode(page, qrValue)),
      showPdf: (pdfPath) => writeFrame((page) => drawPdf(page, pdfPath)),
    });
    await rm(feedPath, { force: true });
  },
});
