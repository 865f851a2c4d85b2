import type { StoreApi } from 'zustand';

import { getDefaultConditions } from '../../domain/conditions';
import { getDefaultSeason, getDefaultUnits } from '../../domain/region';
import type { Services } from '../../services/services';
import { createStoredValueLoader } from '../../services/storage/storedValue';
import { loadMixerStore, type MixerState } from '../mixerStore';
import { loadPreferencesStore, type PreferencesState } from '../preferencesStore';
import { createPresetsStore, type PresetsState } from '../presetsStore';
import { loadProductsStore, type ProductsState } from '../productsStore';
import { createToastStore, type ToastState } from '../toastStore';

export interface Stores {
  mixer: StoreApi<MixerState>;
  preferences: StoreApi<PreferencesState>;
  presets: StoreApi<PresetsState>;
  products: StoreApi<ProductsState>;
  toast: StoreApi<ToastState>;
}

/** Creates the stores from their stored values, so nothing can be written before it is read. */
export async function loadStores(services: Services, regionCode: string): Promise<Stores> {
  const toast = createToastStore();
  const loadValue = createStoredValueLoader(services.storage, () =>
    toast.getState().showToast({ tone: 'error', textKey: 'common.writeFailed' }),
  );
  const defaultSeason = getDefaultSeason(services.clock.now(), regionCode);
  const [mixer, preferences, products] = await Promise.all([
    loadMixerStore(loadValue, getDefaultConditions(defaultSeason)),
    loadPreferencesStore(loadValue, getDefaultUnits(regionCode)),
    loadProductsStore(loadValue),
  ]);

  products.subscribe((state, previous) => {
    if (state.enabledProductIds !== previous.enabledProductIds) mixer.getState().unloadPreset();
  });

  // The first screen does not need the presets, so they are read after launch.
  const presets = createPresetsStore(services);

  return { mixer, preferences, presets, products, toast };
}
