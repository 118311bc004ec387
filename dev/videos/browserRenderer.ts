import path from 'node:path';

import { chromium } from '@playwright/test';
import { build } from 'esbuild';

import { findChromium } from '../findChromium';
import type { Frame } from './frames';

export interface BrowserRenderer {
  renderJpeg: (frame: Frame, quality: number) => Promise<Buffer>;
  close: () => Promise<void>;
}

/** Bundles `page.tsx`, which draws the app's own scene, and runs it in Chromium. */
export async function openBrowserRenderer(): Promise<BrowserRenderer> {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, 'page.tsx')],
    bundle: true,
    write: false,
    jsx: 'automatic',
    loader: { '.ttf': 'dataurl' },
    define: { 'process.env.NODE_ENV': '"production"' },
  });
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ offline: true });
  page.on('pageerror', (error) => console.error(error));
  for (const { text } of outputFiles) await page.addScriptTag({ content: text });
  return {
    async renderJpeg(frame, quality) {
      const dataUrl = await page.evaluate(
        async (request) => (await window.frameRenderer)(request.frame, request.quality),
        { frame, quality },
      );
      return Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
    },
    close: () => browser.close(),
  };
}
