import { getLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { resolveLanguage } from './i18n/translate';
import type { Services } from './services/services';
import { loadStores, type Stores } from './store/composition/loadStores';
import { loadJapaneseFonts, loadLatinFonts } from './theme/fonts';

// A font that fails to load falls back to the system's, which must not stop the launch.
async function loadStoresAndFonts(services: Services): Promise<Stores> {
  const latinFonts = Promise.allSettled([loadLatinFonts()]);
  const locales = getLocales();
  const stores = await loadStores(services, locales[0].regionCode ?? '');
  const language = resolveLanguage(stores.preferences.getState().language, locales);
  await Promise.allSettled([latinFonts, language === 'ja' && loadJapaneseFonts()]);
  return stores;
}

/** Returns null until the first screen can be drawn with its stored values and its fonts. */
export function useAppStores(services: Services): Stores | null {
  const [stores, setStores] = useState<Stores | null>(null);

  useEffect(() => {
    void loadStoresAndFonts(services).then(setStores);
  }, [services]);

  useEffect(() => {
    if (!stores) return;
    // An English launch does not wait for these, but the language can change at any time.
    void Promise.allSettled([loadJapaneseFonts()]);
    void stores.presets.getState().loadPresets();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') stores.mixer.getState().saveMixer();
    });
    return () => subscription.remove();
  }, [stores]);

  return stores;
}
