import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { MixerState } from '../mixerStore';
import type { PreferencesState } from '../preferencesStore';
import type { PresetsState } from '../presetsStore';
import type { ProductsState } from '../productsStore';
import type { ToastState } from '../toastStore';
import type { Stores } from './loadStores';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresContext provider.');
  return stores;
}

export function useMixerStore<Slice>(selector: (state: MixerState) => Slice): Slice {
  return useStore(useStores().mixer, selector);
}

export function usePreferencesStore<Slice>(selector: (state: PreferencesState) => Slice): Slice {
  return useStore(useStores().preferences, selector);
}

export function usePresetsStore<Slice>(selector: (state: PresetsState) => Slice): Slice {
  return useStore(useStores().presets, selector);
}

export function useProductsStore<Slice>(selector: (state: ProductsState) => Slice): Slice {
  return useStore(useStores().products, selector);
}

export function useToastStore<Slice>(selector: (state: ToastState) => Slice): Slice {
  return useStore(useStores().toast, selector);
}
