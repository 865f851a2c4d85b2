import {
  CONDITION_RANGES,
  SEASONS,
  SKIN_TYPES,
  STYLES,
  type ConditionKey,
  type Conditions,
  type MeasurementKey,
} from './conditions';
import { clampToRange, roundToTenth } from './numbers';
import { getDisplayUnit, type Units } from './units';

/** The eight inputs, in the order of the outer ring and the Lab strip. */
export const PARAMETER_KEYS: readonly ConditionKey[] = [
  'style',
  'skinType',
  'thickness',
  'season',
  'humidityPct',
  'temperatureC',
  'windKmh',
  'dampRock',
];

export type ConditionValue = Conditions[ConditionKey];

const CHOICES: Record<Exclude<ConditionKey, MeasurementKey>, readonly ConditionValue[]> = {
  style: STYLES,
  skinType: SKIN_TYPES,
  thickness: [0, 1, 2, 3, 4],
  season: SEASONS,
  dampRock: [false, true],
};

export function isMeasurementKey(key: ConditionKey): key is MeasurementKey {
  return !(key in CHOICES);
}

function getDisplayRange(key: MeasurementKey, units: Units): { min: number; max: number } {
  const { toDisplay } = getDisplayUnit(key, units);
  const { min, max } = CONDITION_RANGES[key];
  return { min: Math.ceil(toDisplay(min)), max: Math.floor(toDisplay(max)) };
}

/** Returns the stored value of each step. A measurement steps by 1 in its displayed unit. */
export function getStepValues(key: ConditionKey, units: Units): readonly ConditionValue[] {
  if (!isMeasurementKey(key)) return CHOICES[key];
  const { min, max } = getDisplayRange(key, units);
  const { toStored } = getDisplayUnit(key, units);
  return Array.from({ length: max - min + 1 }, (_, index) => toStored(min + index));
}

/** Returns the step index of `value`, with a fraction when the value lies between two steps. */
export function getStepPosition(key: ConditionKey, value: ConditionValue, units: Units): number {
  if (!isMeasurementKey(key)) return CHOICES[key].indexOf(value);
  const range = getDisplayRange(key, units);
  const displayValue = getDisplayUnit(key, units).toDisplay(Number(value));
  return roundToTenth(clampToRange(displayValue, range) - range.min);
}

/** Returns the conditions at each step of `key`, with the other seven inputs unchanged. */
export function getStepConditions(
  key: ConditionKey,
  conditions: Conditions,
  units: Units,
): Conditions[] {
  return getStepValues(key, units).map((value) => ({ ...conditions, [key]: value }));
}
