import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { createTouchInput, openFileInPreview, openPreview } from '../support/preview';
import { getArcPoints } from '../support/previewWheel';
import { storeManyPresets } from '../support/storedState';

const tapButton = (page, name) => page.getByRole('button', { name, exact: true }).tap();

async function swipeAndTap(page, rowIndex, actionLabel) {
  const row = page.getByTestId('preset-row').nth(rowIndex);
  const card = row.getByTestId('preset-card');
  const { y } = await card.boundingBox();
  const touch = await createTouchInput(page);
  await touch.drag([320, 290, 240, 190, 140, 90].map((x) => ({ x, y: y + 40 })));
  // The finger rests before it lifts, since Chromium drops the first tap after a fling.
  await page.waitForTimeout(300);
  await touch.lift();
  await expect.poll(async () => Math.round((await card.boundingBox()).x)).toBeLessThanOrEqual(-186);
  await row.getByText(actionLabel, { exact: true }).tap();
}

test('by touch alone, a blend goes from a first launch to a second device', async ({
  page,
  browser,
}) => {
  await openPreview(page);
  const [thinLabel] = await getArcPoints(page, 'inner', -33, -33);
  await page.touchscreen.tap(thinLabel.x, thinLabel.y);
  await tapButton(page, 'Save preset');
  await page.getByRole('textbox').fill('Rock 2027/01/10');
  await tapButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await tapButton(page, 'Presets');
  const download = page.waitForEvent('download');
  await swipeAndTap(page, 0, 'Share');
  const bytes = readFileSync(await (await download).path());

  const secondPage = await browser.newPage();
  await openPreview(secondPage);
  await tapButton(secondPage, 'Presets');
  await openFileInPreview(secondPage, bytes);
  await tapButton(secondPage, 'Save');

  await expect(secondPage.getByTestId('preset-card')).toHaveAccessibleName(
    /^Rock 2027\/01\/10, .*Imported.*Black\s65%/,
  );
});

test('renaming a card near the bottom moves it into the top half, clear of a keyboard', async ({
  page,
}) => {
  await openPreview(page, { stored: storeManyPresets(6) });
  await tapButton(page, 'Presets');
  await swipeAndTap(page, 5, 'Rename');

  const saveButton = page.getByRole('button', { name: 'Save', exact: true });
  await expect.poll(async () => (await saveButton.boundingBox()).y).toBeLessThan(844 / 2 - 50);
});
