import { useState } from 'react';

import { computeMix, type Mix } from '../../../domain/mix';
import { useMixerStore, useProductsStore } from '../../../store/composition/storeHooks';
import { useStepConditions } from '../stepping/useValueScale';

const SCALE_INCREMENT = 10;

function getScaleForMixes(mixes: readonly Mix[]): number {
  const percents = mixes.flatMap((mix) => mix.items.map((item) => item.percent));
  return Math.ceil(Math.max(SCALE_INCREMENT, ...percents) / SCALE_INCREMENT) * SCALE_INCREMENT;
}

/**
 * Returns the percentage at the diagram's rim. It fits every mix that the selected parameter can
 * produce and does not shrink until another parameter is selected, so a drag never changes it.
 */
export function useSpokeScale(mix: Mix): number {
  const key = useMixerStore((state) => state.selectedKey);
  const enabledProductIds = useProductsStore((state) => state.enabledProductIds);
  const reachableScale = getScaleForMixes(
    useStepConditions().map((conditions) => computeMix(conditions, enabledProductIds)),
  );
  // A loaded preset's stored mix can exceed what the enabled products reach.
  const requiredScale = Math.max(reachableScale, getScaleForMixes([mix]));
  const [held, setHeld] = useState({ key, scale: requiredScale });
  if (held.key === key && held.scale >= requiredScale) return held.scale;
  setHeld({ key, scale: requiredScale });
  return requiredScale;
}
