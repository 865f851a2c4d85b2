import { expect, test } from '@playwright/test';

import { createTouchInput, openPreview } from '../support/preview';

const IDLE_FRAME_COUNT = 20;
const GESTURE_STEP_COUNT = 8;

/** Runs in the page. Records every WebGL context and counts the draw calls. */
function installGlProbe() {
  const probe = (window.glProbe = { contexts: new Set(), drawCount: 0 });
  const { getContext } = HTMLCanvasElement.prototype;
  HTMLCanvasElement.prototype.getContext = function (...args) {
    const context = getContext.apply(this, args);
    if (context instanceof WebGL2RenderingContext) probe.contexts.add(context);
    return context;
  };
  const { drawElements } = WebGL2RenderingContext.prototype;
  WebGL2RenderingContext.prototype.drawElements = function (...args) {
    probe.drawCount += 1;
    drawElements.apply(this, args);
  };
}

const getViewer = (page) => page.getByTestId('product-model');
const getFrontPhoto = (page) =>
  page.getByTestId('product-photo').locator('img[src*="black-front"]');
const getDrawCount = (page) => page.evaluate(() => window.glProbe.drawCount);
const getThreeRevision = (page) => page.evaluate(() => window.__THREE__);

function getLiveContextCount(page) {
  return page.evaluate(
    () => [...window.glProbe.contexts].filter((context) => !context.isContextLost()).length,
  );
}

/** Returns the number of draw calls during the browser's next IDLE_FRAME_COUNT frames. */
function countUpcomingDraws(page) {
  return page.evaluate(async (frameCount) => {
    const initialCount = window.glProbe.drawCount;
    for (let frame = 0; frame < frameCount; frame++) await new Promise(requestAnimationFrame);
    return window.glProbe.drawCount - initialCount;
  }, IDLE_FRAME_COUNT);
}

async function waitUntilIdle(page) {
  await expect.poll(() => countUpcomingDraws(page), { timeout: 60_000 }).toBe(0);
}

async function openDetail(page) {
  await page.getByTestId('blend-row').first().click();
}

async function openModel(page) {
  const initialCount = await getDrawCount(page);
  await openDetail(page);
  await page.waitForFunction((count) => window.glProbe.drawCount > count, initialCount);
}

async function captureModel(page) {
  await waitUntilIdle(page);
  return (await getViewer(page).screenshot()).toString('base64');
}

/** Returns the points of a straight path between two offsets from the viewer's centre. */
async function getPath(page, [startX, startY], [endX, endY]) {
  const { x, y, width, height } = await getViewer(page).boundingBox();
  return Array.from({ length: GESTURE_STEP_COUNT + 1 }, (_, step) => ({
    x: x + width / 2 + startX + ((endX - startX) * step) / GESTURE_STEP_COUNT,
    y: y + height / 2 + startY + ((endY - startY) * step) / GESTURE_STEP_COUNT,
  }));
}

/** Moves one finger along each of `paths`. */
async function performGesture(page, ...paths) {
  const touch = await createTouchInput(page);
  await touch.press(...paths.map((path) => path[0]));
  for (let step = 1; step <= GESTURE_STEP_COUNT; step++) {
    await touch.move(...paths.map((path) => path[step]));
  }
  await touch.lift();
}

/** Moves two fingers, one above the other, from `startGap` to `endGap` points apart. */
async function pinchModel(page, startGap, endGap) {
  await performGesture(
    page,
    await getPath(page, [0, -startGap / 2], [0, -endGap / 2]),
    await getPath(page, [0, startGap / 2], [0, endGap / 2]),
  );
}

test.beforeEach(async ({ page }) => {
  await page.addInitScript(installGlProbe);
  await openPreview(page);
});

test('the model replaces the photo once it is drawn', async ({ page }) => {
  await openModel(page);
  await expect(page.getByTestId('product-photo')).toHaveCount(0);
  await expect(getViewer(page).locator('canvas')).toBeVisible();
});

test('a sideways drag rotates the model', async ({ page }) => {
  await openModel(page);
  const initialImage = await captureModel(page);
  await performGesture(page, await getPath(page, [-50, 0], [50, 0]));
  expect(await captureModel(page)).not.toBe(initialImage);
});

test('a two-finger pinch zooms the model', async ({ page }) => {
  await openModel(page);
  const initialImage = await captureModel(page);
  await pinchModel(page, 60, 200);
  expect(await captureModel(page)).not.toBe(initialImage);
});

test('a pinch zooms out no further than the initial view', async ({ page }) => {
  await openModel(page);
  const initialImage = await captureModel(page);
  await pinchModel(page, 60, 200);
  await pinchModel(page, 220, 30);
  expect(await captureModel(page)).toBe(initialImage);
});

test('a vertical drag scrolls the page and leaves the model still', async ({ page }) => {
  await openModel(page);
  await waitUntilIdle(page);
  const initialCount = await getDrawCount(page);
  const getViewerTop = async () => (await getViewer(page).boundingBox()).y;
  const initialTop = await getViewerTop();
  await performGesture(page, await getPath(page, [0, 80], [0, -40]));
  await expect.poll(getViewerTop).toBeLessThan(initialTop);
  expect(await getDrawCount(page)).toBe(initialCount);
});

test('an idle model draws no frames', async ({ page }) => {
  await openModel(page);
  await waitUntilIdle(page);
  expect(await countUpcomingDraws(page)).toBe(0);
});

test('a flicked model comes to rest and draws no more frames', async ({ page }) => {
  await openModel(page);
  const touch = await createTouchInput(page);
  await touch.flick(await getPath(page, [-60, 0], [60, 0]));
  await waitUntilIdle(page);
  expect(await countUpcomingDraws(page)).toBe(0);
});

test('opening 30 detail pages leaks no GL context', async ({ page }) => {
  test.slow();
  for (let opening = 0; opening < 30; opening++) {
    await openModel(page);
    await page.getByLabel(/, back$/).click();
    // Chromium evicts old contexts beyond its limit, so a single check at the end could miss a leak.
    await expect.poll(() => getLiveContextCount(page)).toBe(0);
  }
  expect(await page.evaluate(() => window.glProbe.contexts.size)).toBe(30);
});

test('three is not evaluated until a detail page opens', async ({ page }) => {
  expect(await getThreeRevision(page)).toBeUndefined();
  await openModel(page);
  expect(await getThreeRevision(page)).toBeDefined();
});

async function expectPhotoFallback(page) {
  await expect(page.getByText('3D isn’t available on this phone')).toBeVisible();
  await expect(getViewer(page)).toHaveCount(0);
  await expect(getFrontPhoto(page)).toBeVisible();
}

test('the photo stays when GL is unavailable', async ({ page }) => {
  await page.evaluate(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await openDetail(page);
  await expectPhotoFallback(page);
});

test('the photo stays when the model file fails to load', async ({ page }) => {
  await page.route(/\.glb/, (route) => route.abort());
  await openDetail(page);
  await expectPhotoFallback(page);
});

test('the photo stays when a shader fails to compile', async ({ page }) => {
  await page.evaluate(() => {
    WebGL2RenderingContext.prototype.compileShader = () => {};
  });
  await openDetail(page);
  await expectPhotoFallback(page);
});
