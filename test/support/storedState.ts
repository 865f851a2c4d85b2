import { PRODUCT_IDS } from '../../src/domain/catalog';
import { getDefaultConditions } from '../../src/domain/conditions';
import { computeMix } from '../../src/domain/mix';

/** A spring day, so that the default season adds nothing to the blend. */
export const TEST_TIME = '2027-04-10T09:30:00.000Z';
export const SPRING_CONDITIONS = getDefaultConditions('spring');
export const SIX_PRODUCT_CONDITIONS = {
  style: 'rock',
  skinType: 'sweaty',
  season: 'winter',
  dampRock: true,
  humidityPct: 90,
  temperatureC: 30,
};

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

/** Returns a preset whose mix is the one that its conditions give with every product enabled. */
export function createPreset({ name, conditions: overrides = {}, ...fields }) {
  const conditions = { ...SPRING_CONDITIONS, ...overrides };
  return {
    id: `id-${name}`,
    name,
    conditions,
    mix: computeMix(conditions, PRODUCT_IDS),
    createdAt: TEST_TIME,
    updatedAt: TEST_TIME,
    source: 'local',
    ...fields,
  };
}

export function storePresets(...presets) {
  return Object.fromEntries(
    presets.map(createPreset).map((preset) => [`preset.v1.${preset.id}`, preset]),
  );
}

export function storeManyPresets(presetCount) {
  return storePresets(
    ...Array.from({ length: presetCount }, (_, index) => ({
      name: `Crag ${index}`,
      conditions: {
        thickness: index % 5,
        humidityPct: (index * 37) % 101,
        temperatureC: (index * 7) % 40,
      },
      createdAt: new Date(
        Date.parse(TEST_TIME) - ((index * 7919) % presetCount) * 3_600_000,
      ).toISOString(),
    })),
  );
}

/** Returns the text of a valid .tpp file with `overrides`, whose `conditions` may be partial. */
export function createTppText({ conditions = {}, ...overrides } = {}) {
  const file = {
    format: 'tpp',
    version: 1,
    name: 'From a friend',
    conditions: { ...SPRING_CONDITIONS, ...conditions },
    mix: [
      { productId: 'black', percent: 70 },
      { productId: 'v3', percent: 30 },
    ],
    createdAt: '2027-01-09T03:00:00.000Z',
    ...overrides,
  };
  return JSON.stringify(file, null, 2);
}
