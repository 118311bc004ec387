import path from 'node:path';

import { chromium } from '@playwright/test';

import { createBrandMark } from '../../Frontend/services/diagram/brandMark';
import { LIGHT_PALETTE } from '../../Frontend/services/diagram/palette';
import { renderSvgMarkup } from '../../Frontend/services/diagram/svgMarkup';
import { findChromium } from '../findChromium';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../Frontend/assets/icons');

/** Android masks the adaptive and splash icons to a circle, so their mark is smaller. */
const ICONS = [
  { fileName: 'icon.png', size: 1024, markPercent: 72, isOpaque: true },
  { fileName: 'adaptive-icon.png', size: 1024, markPercent: 52, isOpaque: false },
  { fileName: 'splash-icon.png', size: 512, markPercent: 70, isOpaque: false },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const mark = renderSvgMarkup(createBrandMark('onHeader', 'onHeaderAccent'));
  for (const { fileName, size, markPercent, isOpaque } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    const background = isOpaque ? LIGHT_PALETTE.header : 'none';
    await page.setContent(
      `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">` +
        `<div style="display:grid;width:${markPercent}%">${mark}</div>`,
    );
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: !isOpaque });
  }
  await browser.close();
}

void renderIcons();
