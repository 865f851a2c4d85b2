import { PRODUCT_IDS } from '../../src/domain/catalog';
import { getDefaultConditions } from '../../src/domain/conditions';

/** A spring day, so that the default season adds nothing to the blend. */
export const TEST_TIME = '2027-04-10T09:30:00.000Z';
export const SPRING_CONDITIONS = getDefaultConditions('spring');

/** Returns the storage entry for the default conditions with `overrides`. */
export function storeConditions(overrides, loadedPreset = null) {
  return { 'mixer.v1': { conditions: { ...SPRING_CONDITIONS, ...overrides }, loadedPreset } };
}

/** Returns the storage entry for product settings. `pinned` is ordered oldest first. */
export function storeProducts({ disabled = [], pinned = [] }) {
  const entries = PRODUCT_IDS.map((id) => [
    id,
    {
      enabled: !disabled.includes(id),
      pinnedAt: pinned.includes(id) ? `2027-01-0${pinned.indexOf(id) + 1}T00:00:00.000Z` : null,
    },
  ]);
  return { 'products.v1': Object.fromEntries(entries) };
}

export function serializeEntries(stored) {
  return Object.entries(stored).map(([key, value]) => [key, JSON.stringify(value)]);
}
