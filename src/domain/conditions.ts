import { z } from 'zod';

import { clampToRange, type Range } from './numbers';

export const STYLES = ['rock', 'gym', 'comp'] as const;
export const SKIN_TYPES = ['dry', 'normal', 'sweaty'] as const;
export const SEASONS = ['spring', 'summer', 'autumn', 'winter'] as const;
export type Season = (typeof SEASONS)[number];

export const CONDITION_RANGES = {
  thickness: { min: 0, max: 4 },
  humidityPct: { min: 0, max: 100 },
  temperatureC: { min: -20, max: 45 },
  windKmh: { min: 0, max: 80 },
} satisfies Record<string, Range>;

export function createClampedSchema(range: Range) {
  return z.number().overwrite((value) => clampToRange(value, range));
}

/** Rejects a wrong type or an unknown option, and clamps each number to its range. */
export const conditionsSchema = z.object({
  style: z.enum(STYLES),
  skinType: z.enum(SKIN_TYPES),
  thickness: createClampedSchema(CONDITION_RANGES.thickness).overwrite(Math.round),
  season: z.enum(SEASONS),
  humidityPct: createClampedSchema(CONDITION_RANGES.humidityPct).overwrite(Math.round),
  temperatureC: createClampedSchema(CONDITION_RANGES.temperatureC),
  windKmh: createClampedSchema(CONDITION_RANGES.windKmh),
  dampRock: z.boolean(),
});

export type Conditions = z.infer<typeof conditionsSchema>;
export type ConditionKey = keyof Conditions;
export type MeasurementKey = 'humidityPct' | 'temperatureC' | 'windKmh';

export function getDefaultConditions(season: Season): Conditions {
  return {
    style: 'gym',
    skinType: 'normal',
    thickness: 2,
    season,
    humidityPct: 50,
    temperatureC: 20,
    windKmh: 5,
    dampRock: false,
  };
}
