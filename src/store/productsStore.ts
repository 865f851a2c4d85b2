import { createStore, type StoreApi } from 'zustand';

import type { ProductId } from '../domain/catalog';
import {
  getEnabledProductIds,
  productSettingsSchema,
  type ProductSettings,
} from '../domain/productSettings';
import type { StoredValueLoader } from '../services/storage/storedValue';

export interface ProductsState {
  settings: ProductSettings;
  /** Keeps its identity until a product's enabled state changes. */
  enabledProductIds: readonly ProductId[];
  setProductEnabled: (productId: ProductId, enabled: boolean) => void;
}

export async function loadProductsStore(
  loadValue: StoredValueLoader,
): Promise<StoreApi<ProductsState>> {
  const stored = await loadValue('products.v1', productSettingsSchema);

  return createStore((set, get) => ({
    settings: stored.initialValue,
    enabledProductIds: getEnabledProductIds(stored.initialValue),
    setProductEnabled(productId, enabled) {
      const previous = get().settings;
      const settings = { ...previous, [productId]: { ...previous[productId], enabled } };
      set({ settings, enabledProductIds: getEnabledProductIds(settings) });
      void stored.write(settings);
    },
  }));
}
