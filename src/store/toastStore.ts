import { createStore, type StoreApi } from 'zustand';

import type { TranslationKey, TranslationValues } from '../i18n/translate';

interface ToastMessage {
  tone: 'success' | 'error';
  textKey: TranslationKey;
  values?: TranslationValues;
}

export interface ToastState {
  toast: ToastMessage | null;
  showToast: (toast: ToastMessage) => void;
  hideToast: () => void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore((set) => ({
    toast: null,
    showToast: (toast) => set({ toast }),
    hideToast: () => set({ toast: null }),
  }));
}
