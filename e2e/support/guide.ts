import { expect, type Page } from '@playwright/test';

/** The dev server bundles three when the first canvas asks for it. */
const CANVAS_TIMEOUT_MS = 120_000;

/** Records every WebGL context and draw call. Call it before opening the app. */
export async function instrumentWebGl(page: Page) {
  await page.addInitScript(() => {
    window.webGlLog = { contexts: new Set(), drawCallCount: 0 };
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (type, options) {
      const context = getContext.call(this, type, options);
      if (type.startsWith('webgl')) window.webGlLog.contexts.add(context);
      return context;
    };
    const { drawElements } = WebGL2RenderingContext.prototype;
    WebGL2RenderingContext.prototype.drawElements = function (...parameters) {
      window.webGlLog.drawCallCount += 1;
      drawElements.apply(this, parameters);
    };
  });
}

export function readWebGlCounts(page: Page) {
  return page.evaluate(() => ({
    createdContextCount: window.webGlLog.contexts.size,
    liveContextCount: [...window.webGlLog.contexts].filter((context) => !context.isContextLost()).length,
    drawCallCount: window.webGlLog.drawCallCount,
  }));
}

export async function expectLiveContextCount(page: Page, liveContextCount: number) {
  await expect
    .poll(() => readWebGlCounts(page), { timeout: CANVAS_TIMEOUT_MS, intervals: [50] })
    .toMatchObject({ liveContextCount });
}

/** Waits until ten consecutive animation frames pass without a draw call. */
export async function expectIdleCanvas(page: Page) {
  const countDrawCalls = () =>
    page.evaluate(async () => {
      const initialCount = window.webGlLog.drawCallCount;
      for (let index = 0; index < 10; index += 1) await new Promise(requestAnimationFrame);
      return window.webGlLog.drawCallCount - initialCount;
    });
  await expect.poll(countDrawCalls).toBe(0);
}

export function getViewport(page: Page) {
  return page.getByRole('img', { name: /^3D animation/ });
}

export function getCurrentCue(page: Page) {
  return page.locator('[role="button"][aria-current="true"]').filter({ visible: true });
}

/** A PNG of the GL output alone, without the labels above it. */
export function captureCanvas(page: Page) {
  return getViewport(page).screenshot({
    style: '[role="img"] div { visibility: hidden } canvas { visibility: visible }',
  });
}
