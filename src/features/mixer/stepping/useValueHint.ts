import type { ValueScale } from './useValueScale';
import { findNearestThreshold } from '../../../domain/mixExplanation';
import { getStepPosition, isMeasurementKey } from '../../../domain/parameters';
import { formatMeasurement } from '../../../domain/units';
import { formatProductNames } from '../../../i18n/formatProductNames';
import { useTranslation } from '../../../i18n/useTranslation';
import { useUnits } from '../../../store/composition/derivedHooks';
import { useMixerStore, useProductsStore } from '../../../store/composition/storeHooks';

/** Returns one line on what the selected parameter's value does to the blend. */
export function useValueHint({ key, steps }: ValueScale): string {
  const { t } = useTranslation();
  const units = useUnits();
  const enabledProductIds = useProductsStore((state) => state.enabledProductIds);
  const conditions = useMixerStore((state) => state.conditions);

  if (isMeasurementKey(key)) {
    const threshold = findNearestThreshold(key, conditions, enabledProductIds);
    if (!threshold) return t('mixer.hints.addsNothing');
    return t(`mixer.hints.${threshold.side}`, {
      limit: formatMeasurement(key, threshold.value, units),
      products: formatProductNames(threshold.productIds, t),
    });
  }
  if (key === 'thickness') return t('mixer.hints.thickness');
  if (key === 'dampRock' && conditions.style !== 'rock') return t('mixer.hints.dampNeedsRock');
  const isSweatIgnored = conditions.style === 'comp' && conditions.skinType === 'sweaty';
  if (isSweatIgnored && (key === 'style' || key === 'skinType'))
    return t('mixer.hints.compIgnoresSweat');

  const addedProductIds =
    steps[getStepPosition(key, conditions[key], units)]?.addedProductIds ?? [];
  if (addedProductIds.length === 0) return t('mixer.hints.addsNothing');
  return t('mixer.hints.adds', { products: formatProductNames(addedProductIds, t) });
}
