import { expect, test } from '@playwright/test';

import { openPreview } from '../support/preview';

test('check 7: with the network blocked every feature works and requests nothing', async ({
  page,
  baseURL,
}) => {
  // The preview's own server holds what a phone has in its bundle. Every other request is blocked.
  const blockedUrls = [];
  await page.route(
    (url) => url.origin !== baseURL,
    (route) => {
      blockedUrls.push(route.request().url());
      return route.abort('internetdisconnected');
    },
  );
  const tapButton = (name) => page.getByRole('button', { name, exact: true }).tap();
  const goBack = () => page.getByLabel(/back$/i).last().tap();

  await openPreview(page, { weather: 'offline' });
  await page.getByText('Lab', { exact: true }).tap();
  await tapButton('Save preset');
  await tapButton('Save');
  await tapButton('Presets');
  await page.getByTestId('preset-card').tap();
  await tapButton('Products');
  await tapButton('V3, Base');
  await expect(page.getByTestId('product-photo')).toBeHidden({ timeout: 60_000 });
  await goBack();
  await goBack();
  await tapButton('Weather');

  await expect(page.getByText('No connection').filter({ visible: true })).toBeVisible();
  expect(blockedUrls).toEqual([]);
});
