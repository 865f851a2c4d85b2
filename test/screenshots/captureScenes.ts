import { test } from '@playwright/test';

import { TRANSLATORS } from '../../src/i18n/translate';
import { openPreview } from '../support/preview';

const PHONES = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 360, height: 640, insets: { top: 24, bottom: 0 } },
];
const SETTLE_MS = 500;

/**
 * Captures each scene in both themes, languages and phone sizes into build/screenshots.
 * A scene has `stored` and `weather` for the launch, and `act({ page, t, tap })` to reach its state.
 */
export function captureScenes(scenes) {
  for (const [name, { stored, weather, act }] of Object.entries(scenes)) {
    for (const { width, height, insets } of PHONES) {
      for (const language of ['en', 'ja']) {
        for (const colorScheme of ['light', 'dark']) {
          const fileName = `${name}.${width}.${language}.${colorScheme}`;
          test(fileName, async ({ page }) => {
            await page.setViewportSize({ width, height });
            await page.emulateMedia({ colorScheme });
            const session = await page.context().newCDPSession(page);
            await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
            await openPreview(page, { stored: { 'language.v1': language, ...stored }, weather });
            const tap = async (name) => {
              await page.getByRole('button', { name }).last().tap();
              await page.waitForTimeout(SETTLE_MS);
            };
            await act?.({ page, t: TRANSLATORS[language], tap });
            await page.waitForTimeout(SETTLE_MS);
            await page.screenshot({ path: `build/screenshots/${fileName}.png` });
          });
        }
      }
    }
  }
}
