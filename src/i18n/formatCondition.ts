import type { Translate, TranslationKey } from './translate';
import type { ConditionKey } from '../domain/conditions';
import { isMeasurementKey, type ConditionValue } from '../domain/parameters';
import { formatMeasurement, type Units } from '../domain/units';

/** Returns one input as the user reads it, such as "Rock", "Very thin" or "12 km/h". */
export function formatCondition(
  key: ConditionKey,
  value: ConditionValue,
  units: Units,
  t: Translate,
): string {
  if (isMeasurementKey(key)) return formatMeasurement(key, Number(value), units);
  return t(`conditions.values.${key}.${value}` as TranslationKey);
}
