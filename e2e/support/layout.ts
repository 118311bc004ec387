import { expect, type Page } from '@playwright/test';

import { expectAccessible } from './accessibility';

export const SMALL_PHONE_VIEWPORT = { width: 360, height: 640 };
const VIEWPORTS = [{ width: 1180, height: 820 }, SMALL_PHONE_VIEWPORT, { width: 390, height: 844 }];

/** Runs in the page. Describes each defect of the topmost dialog or, without one, of the screen. */
export function listLayoutDefects() {
  const MIN_TARGET_SIZE = 48;
  const MIN_SCROLL_AREA_HEIGHT = 2 * MIN_TARGET_SIZE;
  const ROUNDING_PX = 1;
  const CONTROL_SELECTOR = `input, textarea, select, ${['button', 'link', 'radio', 'checkbox', 'switch', 'slider', 'tab'].map((role) => `[role="${role}"]`)}`;

  const defects = new Set<string>();
  const addDefect = (defect, element) =>
    defects.add(`${defect}: ${(element.ariaLabel || element.textContent || element.outerHTML).slice(0, 60)}`);
  const root = [...document.querySelectorAll('[role="dialog"]')].at(-1) ?? document.body;
  const elements = [...root.querySelectorAll<HTMLElement>('*')].filter(
    (element) =>
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
      !element.closest('svg, [aria-hidden="true"], [data-testid="dev-panel-handle"]'),
  );

  function checkControl(element) {
    const { width, height } = element.getBoundingClientRect();
    const hasLabel = element.ariaLabel || (element.role && element.textContent);
    if (!hasLabel) addDefect('control without a label', element);
    if (Math.min(width, height) < MIN_TARGET_SIZE - ROUNDING_PX / 2) addDefect('target below 48 dp', element);
  }

  function checkWord(element, rectangles) {
    if (new Set(rectangles.map(({ top }) => top)).size > 1) addDefect('word broken across lines', element);
    const [{ left, right, top, bottom }] = rectangles;
    // The font's box is higher than its glyphs and than a tight line.
    const margin = (bottom - top) / 4;
    let isScrollable = false;
    for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
      const style = getComputedStyle(ancestor);
      const isTruncatedByDesign = style.textOverflow === 'ellipsis' && ancestor.tagName !== 'H1';
      if (isTruncatedByDesign) return;
      if (style.display === 'contents' || ancestor.clientWidth === 0) continue;
      const box = ancestor.getBoundingClientRect();
      if (left < box.left - ROUNDING_PX || right > box.right + ROUNDING_PX) addDefect('horizontal overflow', element);
      isScrollable ||= style.overflowY === 'auto';
      const isOutside = top + margin < box.top || bottom - margin > box.bottom;
      if (isOutside && !isScrollable && style.overflowY !== 'visible') addDefect('clipped text', element);
    }
  }

  function checkText(element) {
    const range = document.createRange();
    for (const node of [...element.childNodes].filter(({ nodeType }) => nodeType === Node.TEXT_NODE)) {
      for (const { 0: word, index } of node.textContent.matchAll(/[\p{L}\d.’°]+/gu)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const rectangles = [...range.getClientRects()].filter(({ width }) => width > 0);
        if (rectangles.length > 0) checkWord(element, rectangles);
      }
    }
  }

  for (const element of elements) {
    const style = getComputedStyle(element);
    const { left, right } = element.getBoundingClientRect();
    if (left < -ROUNDING_PX || right > innerWidth + ROUNDING_PX) addDefect('outside the window', element);
    if (element.matches(CONTROL_SELECTOR)) checkControl(element);
    else if (style.cursor === 'pointer' && !element.closest(CONTROL_SELECTOR))
      addDefect('control without a role', element);
    const isScrolling = style.overflowY === 'auto' && element.scrollHeight > element.clientHeight + ROUNDING_PX;
    if (isScrolling && element.clientHeight < MIN_SCROLL_AREA_HEIGHT) addDefect('scroll area below 96 dp', element);
    checkText(element);
  }
  return [...defects];
}

/** Waits for the renders and layout events that follow a change of size or theme. */
async function waitForLayout(page: Page) {
  await page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 3; frameIndex += 1) await new Promise(requestAnimationFrame);
  });
}

/** Runs in the page. Emulates a phone's 200% font scale, which a browser lacks, on each text not yet enlarged. */
function enlargeText() {
  // The limits that `Text`, `PinnedText` and the labels of the 3D scene set.
  const MAX_FONT_SIZE = 56;
  const MAX_FONT_SCALES = {
    'header, [aria-label="Simulated machine"]': 1.3,
    '[aria-label^="3D animation"]': 1,
    // Above this scale, `VideoCard` changes its layout from the system's font scale, which cannot be emulated.
    '[aria-label^="Play "]': 1.4,
    body: 2,
  };

  const elements = [
    ...document.querySelectorAll<HTMLElement>(
      ':is([dir="auto"], [dir="auto"] span, input, textarea, select):not([data-font])',
    ),
  ];
  const fonts = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const [, maxScale] = Object.entries(MAX_FONT_SCALES).find(([selector]) => element.closest(selector));
    const scale = Math.max(1, Math.min(maxScale, MAX_FONT_SIZE / parseFloat(fontSize)));
    return { fontSize: `calc(${fontSize} * ${scale})`, lineHeight: `calc(${lineHeight} * ${scale})` };
  });
  for (const [index, { dataset, style }] of elements.entries()) {
    dataset.font = JSON.stringify({ fontSize: style.fontSize, lineHeight: style.lineHeight });
    Object.assign(style, fonts[index]);
  }
}

/** Runs in the page, and undoes `enlargeText`. */
function restoreTextSize() {
  for (const { dataset, style } of document.querySelectorAll<HTMLElement>('[data-font]')) {
    Object.assign(style, JSON.parse(dataset.font));
    delete dataset.font;
  }
}

/** Checks the visible screen's layout at each size with normal and 200% text, and runs axe in both themes. */
export async function expectUsableScreen(page: Page, name: string) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const isTextEnlarged of [false, true]) {
      const message = `${name} at ${viewport.width}x${viewport.height}${isTextEnlarged ? ' with 200% text' : ''}`;
      await expect
        .poll(
          async () => {
            if (isTextEnlarged) await page.evaluate(enlargeText);
            await waitForLayout(page);
            // A layout may have replaced its texts in response.
            if (isTextEnlarged) await page.evaluate(enlargeText);
            return page.evaluate(listLayoutDefects);
          },
          { message },
        )
        .toEqual([]);
    }
    await page.evaluate(restoreTextSize);
  }
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForLayout(page);
    await expectAccessible(page);
  }
}
