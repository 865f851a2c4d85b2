import { createStore, type StoreApi } from 'zustand';

import type { ProductId } from '../domain/catalog';
import {
  addPin,
  getEnabledProductIds,
  productSettingsSchema,
  removePin,
  updateProductSetting,
  type ProductSettings,
} from '../domain/productSettings';
import type { StoredValueLoader } from '../services/storage/storedValue';

export interface ProductsState {
  settings: ProductSettings;
  /** Keeps its identity until a product's enabled state changes. */
  enabledProductIds: readonly ProductId[];
  setProductEnabled: (productId: ProductId, enabled: boolean) => void;
  /** Replaces the oldest pin when the limit is reached. */
  pinProduct: (productId: ProductId, now: Date) => void;
  unpinProduct: (productId: ProductId) => void;
}

export async function loadProductsStore(
  loadValue: StoredValueLoader,
): Promise<StoreApi<ProductsState>> {
  const stored = await loadValue('products.v1', productSettingsSchema);

  return createStore((set, get) => {
    function saveSettings(
      settings: ProductSettings,
      enabledProductIds = get().enabledProductIds,
    ): void {
      set({ settings, enabledProductIds });
      void stored.write(settings);
    }

    return {
      settings: stored.initialValue,
      enabledProductIds: getEnabledProductIds(stored.initialValue),
      setProductEnabled(productId, enabled) {
        const settings = updateProductSetting(get().settings, productId, { enabled });
        saveSettings(settings, getEnabledProductIds(settings));
      },
      pinProduct: (productId, now) => saveSettings(addPin(get().settings, productId, now)),
      unpinProduct: (productId) => saveSettings(removePin(get().settings, productId)),
    };
  });
}
