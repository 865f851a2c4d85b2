import { useShallow } from 'zustand/react/shallow';

import type { ProductId } from '../../../domain/catalog';
import type { ConditionKey, Conditions } from '../../../domain/conditions';
import { getAddedProductsByStep } from '../../../domain/mixExplanation';
import { formatNumber } from '../../../domain/numbers';
import { getStepConditions, isMeasurementKey } from '../../../domain/parameters';
import { getDisplayUnit, type Units } from '../../../domain/units';
import { formatCondition } from '../../../i18n/formatCondition';
import type { Translate } from '../../../i18n/translate';
import { useTranslation } from '../../../i18n/useTranslation';
import { useUnits } from '../../../store/composition/derivedHooks';
import { useMixerStore, useProductsStore } from '../../../store/composition/storeHooks';

const MAX_STEPS_LABELLED_BY_FIVE = 30;

export interface ScaleStep {
  label: string | null;
  tick: 'major' | 'middle' | 'minor';
  addedProductIds: ProductId[];
}

/** The graduation of the selected parameter, shared by the inner ring and the Lab's ruler. */
export interface ValueScale {
  key: ConditionKey;
  isMeasurement: boolean;
  steps: ScaleStep[];
}

function getGraduation(
  key: ConditionKey,
  conditions: Conditions,
  stepCount: number,
  units: Units,
  t: Translate,
): Pick<ScaleStep, 'label' | 'tick'> {
  if (!isMeasurementKey(key)) {
    return { label: formatCondition(key, conditions[key], units, t), tick: 'major' };
  }
  const displayValue = Math.round(getDisplayUnit(key, units).toDisplay(conditions[key]));
  const labelInterval = stepCount <= MAX_STEPS_LABELLED_BY_FIVE ? 5 : 10;
  if (displayValue % labelInterval === 0)
    return { label: formatNumber(displayValue), tick: 'major' };
  return { label: null, tick: displayValue % 5 === 0 ? 'middle' : 'minor' };
}

/** Returns the conditions at each step of the selected parameter. A step does not change them. */
export function useStepConditions(): Conditions[] {
  const units = useUnits();
  const key = useMixerStore((state) => state.selectedKey);
  const otherConditions = useMixerStore(
    useShallow((state) => ({ ...state.conditions, [key]: null })),
  );
  return getStepConditions(key, otherConditions, units);
}

export function useValueScale(): ValueScale {
  const { t } = useTranslation();
  const units = useUnits();
  const key = useMixerStore((state) => state.selectedKey);
  const enabledProductIds = useProductsStore((state) => state.enabledProductIds);
  const stepConditions = useStepConditions();
  const addedProductsByStep = getAddedProductsByStep(stepConditions, enabledProductIds);
  const steps = stepConditions.map((conditions, index) => ({
    ...getGraduation(key, conditions, stepConditions.length, units, t),
    addedProductIds: addedProductsByStep[index] ?? [],
  }));
  return { key, isMeasurement: isMeasurementKey(key), steps };
}

/** Returns the labelled step within `tolerance` steps of `position`, or else `position`. */
export function snapToLabel({ steps }: ValueScale, position: number, tolerance: number): number {
  const index = steps.findIndex(
    (step, stepIndex) => step.label !== null && Math.abs(stepIndex - position) <= tolerance,
  );
  return index === -1 ? position : index;
}
