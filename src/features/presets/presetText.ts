import { format } from 'date-fns/format';

import { PRODUCTS } from '../../domain/catalog';
import type { Conditions } from '../../domain/conditions';
import type { MixItem } from '../../domain/mix';
import { isOnDampRock } from '../../domain/mixRules';
import type { Units } from '../../domain/units';
import { formatCondition } from '../../i18n/formatCondition';
import type { Translate } from '../../i18n/translate';

const SUMMARY_KEYS = ['style', 'season', 'temperatureC', 'humidityPct'] as const;

export function formatPresetDate(date: Date, now: Date, t: Translate): string {
  const isCurrentYear = date.getFullYear() === now.getFullYear();
  return format(date, t(isCurrentYear ? 'presets.datePattern' : 'presets.dateWithYearPattern'));
}

export function getDefaultPresetName({ style }: Conditions, now: Date, t: Translate): string {
  return `${t(`conditions.values.style.${style}`)} ${formatPresetDate(now, now, t)}`;
}

export function formatConditionSummary(conditions: Conditions, units: Units, t: Translate): string {
  const parts = SUMMARY_KEYS.map((key) => formatCondition(key, conditions[key], units, t));
  if (isOnDampRock(conditions)) parts.push(t('conditions.shortNames.dampRock'));
  return parts.join(' · ');
}

export function formatMixShares(items: readonly MixItem[]): string {
  return items
    .map(({ productId, percent }) =>
      `${PRODUCTS[productId].name} ${percent}%`.replaceAll(' ', '\u00a0'),
    )
    .join(' · ');
}
