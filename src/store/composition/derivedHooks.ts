import { useMemo, useRef } from 'react';

import { useMixerStore, usePreferencesStore, useProductsStore } from './storeHooks';
import { computeMix, type Mix } from '../../domain/mix';
import type { Units } from '../../domain/units';

export function useUnits(): Units {
  const tempUnit = usePreferencesStore((state) => state.tempUnit);
  const windUnit = usePreferencesStore((state) => state.windUnit);
  return useMemo(() => ({ tempUnit, windUnit }), [tempUnit, windUnit]);
}

/** Returns the loaded preset's mix or the computed one. An equal mix causes no render. */
export function useCurrentMix(): Mix {
  const enabledProductIds = useProductsStore((state) => state.enabledProductIds);
  const cache = useRef<{ json: string; mix: Mix }>(null);
  return useMixerStore(({ conditions, loadedPreset }) => {
    const mix = loadedPreset?.mix ?? computeMix(conditions, enabledProductIds);
    const json = JSON.stringify(mix);
    if (cache.current?.json !== json) cache.current = { json, mix };
    return cache.current.mix;
  });
}
