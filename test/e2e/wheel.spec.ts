import { expect, test } from '@playwright/test';

import { createTouchInput, openPreview } from '../support/preview';
import { getArcPoints } from '../support/previewWheel';
import { SIX_PRODUCT_CONDITIONS, storeConditions } from '../support/storedState';
import { CHOICE_DEGREES } from '../support/wheelPoints';

const getParameterRing = (page) => page.getByRole('slider', { name: 'Condition to set' });

async function readHumidity(page) {
  return parseInt(
    await page.getByRole('slider', { name: 'Humidity' }).getAttribute('aria-valuetext'),
    10,
  );
}

test('a drag on the inner ring changes the blend before the finger lifts', async ({ page }) => {
  await openPreview(page);
  const touch = await createTouchInput(page);
  await touch.drag(await getArcPoints(page, 'inner', -CHOICE_DEGREES, CHOICE_DEGREES));

  await expect(page.getByRole('button', { name: 'Black, 80%' })).toBeVisible();
});

test('a drag on the outer ring selects a parameter', async ({ page }) => {
  await openPreview(page);
  const touch = await createTouchInput(page);
  await touch.drag(await getArcPoints(page, 'outer', 28, -28));

  await expect(getParameterRing(page)).toHaveAttribute('aria-valuetext', 'Humidity');
});

test('a flick on the inner ring coasts past the finger', async ({ page }) => {
  await openPreview(page);
  await page.getByRole('button', { name: 'Humidity: 50%' }).tap();
  const touch = await createTouchInput(page);
  // The finger alone covers 9 steps.
  await touch.flick(await getArcPoints(page, 'inner', 12, -12));

  await expect.poll(() => readHumidity(page)).toBeGreaterThan(70);
});

test('a flick on the outer ring coasts past the finger', async ({ page }) => {
  await openPreview(page);
  const touch = await createTouchInput(page);
  // The finger alone covers one step, from Thickness to Season.
  await touch.flick(await getArcPoints(page, 'outer', 14, -14));

  await expect(getParameterRing(page)).toHaveAttribute(
    'aria-valuetext',
    /Humidity|Temperature|Wind|Damp rock/,
  );
});

test('a tap on a label turns it to the marker', async ({ page }) => {
  await openPreview(page);
  const [point] = await getArcPoints(page, 'inner', CHOICE_DEGREES, CHOICE_DEGREES);
  await page.touchscreen.tap(point.x, point.y);

  await expect(page.getByRole('slider', { name: 'Thickness' })).toHaveAttribute(
    'aria-valuetext',
    'Thick',
  );
});

test('a drag on the ruler changes the spokes', async ({ page }) => {
  await openPreview(page, { stored: { 'view.v1': 'lab' } });
  const { y } = await page.getByTestId('ruler').boundingBox();
  const touch = await createTouchInput(page);
  await touch.drag([280, 250, 200, 150, 100].map((x) => ({ x, y: y + 25 })));

  await expect(page.getByRole('button', { name: 'V3, 80%' })).toBeVisible();
});

test('the bottle fills each layer to its share', async ({ page }) => {
  await openPreview(page, { stored: { 'view.v1': 'lab', ...storeConditions({ thickness: 0 }) } });
  const black = await page.getByTestId('bottle-layer-black').boundingBox();
  const v3 = await page.getByTestId('bottle-layer-v3').boundingBox();

  expect((black.y - v3.y) / v3.height).toBeCloseTo(0.2);
});

test('a tap on a spoke opens its product', async ({ page }) => {
  await openPreview(page, { stored: { 'view.v1': 'lab' } });
  const tip = await page.getByTestId('spoke-black').boundingBox();
  await page.touchscreen.tap(tip.x + tip.width / 2, tip.y + 30);

  await expect(page.getByRole('switch', { name: 'Use in Mixer: Black' })).toBeVisible();
});

test('with reduced motion, a bar has no transition', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openPreview(page);

  await expect(page.getByTestId('share-bar').first()).toHaveCSS('transition-duration', '0s');
});

test('with reduced motion, a flick still sets and stores its value', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openPreview(page);
  const touch = await createTouchInput(page);
  await touch.flick(await getArcPoints(page, 'inner', 15, -15));

  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('mixer.v1')))
    .toContain('"thickness":4');
});

test.describe('on a 360 × 640 phone', () => {
  const SIX_ROWS = storeConditions(SIX_PRODUCT_CONDITIONS);
  test.use({ viewport: { width: 360, height: 640 } });

  test('the wheel stays still when rows are added', async ({ page }) => {
    await openPreview(page);
    const boxBefore = await page.getByTestId('wheel').boundingBox();
    await page.getByRole('button', { name: 'Weather' }).tap();
    await expect(page.getByTestId('blend-row')).toHaveCount(4);

    expect(await page.getByTestId('wheel').boundingBox()).toEqual(boxBefore);
  });

  test('six rows and the summary fit above the wheel', async ({ page }) => {
    await openPreview(page, { stored: SIX_ROWS });

    await expect(page.getByTestId('blend-row')).toHaveCount(6);
    await expect(page.getByRole('button', { name: 'Damp rock: Yes' })).toBeInViewport({ ratio: 1 });
  });
});
