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
  const previousMix = useRef<Mix>(null);
  return useMixerStore(({ conditions, loadedPreset }) => {
    const mix = loadedPreset?.mix ?? computeMix(conditions, enabledProductIds);
    if (!previousMix.current || JSON.stringify(mix) !== JSON.stringify(previousMix.current)) {
      previousMix.current = mix;
    }
    return previousMix.current;
  });
}
