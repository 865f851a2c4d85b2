import { CONDITION_RANGES, type Conditions, type MeasurementKey } from './conditions';
import { clampToRange } from './numbers';

export interface WeatherReading {
  temperatureC: number;
  humidityPct: number;
  windKmh: number;
  precipitationMmH: number;
  /** ISO 8601 in UTC. */
  observedAt: string;
}

export type WeatherConditions = Pick<Conditions, MeasurementKey | 'dampRock'>;

const MEASUREMENT_KEYS: readonly MeasurementKey[] = ['temperatureC', 'humidityPct', 'windKmh'];
const MAGNUS_COEFFICIENT = 17.625;
const MAGNUS_OFFSET_C = 243.04;
const CONDENSATION_MARGIN_C = 2;

function clampMeasurement(reading: WeatherReading, key: MeasurementKey): number {
  return clampToRange(reading[key], CONDITION_RANGES[key]);
}

export function getWeatherConditions(reading: WeatherReading): WeatherConditions {
  return {
    temperatureC: clampMeasurement(reading, 'temperatureC'),
    humidityPct: Math.round(clampMeasurement(reading, 'humidityPct')),
    windKmh: clampMeasurement(reading, 'windKmh'),
    dampRock: reading.precipitationMmH > 0,
  };
}

export function getClampedKeys(reading: WeatherReading): MeasurementKey[] {
  return MEASUREMENT_KEYS.filter((key) => clampMeasurement(reading, key) !== reading[key]);
}

/** Returns the dew point by the Magnus formula, or null at 0 % humidity, where there is none. */
export function computeDewPointC(reading: WeatherReading): number | null {
  const humidityPct = clampMeasurement(reading, 'humidityPct');
  if (humidityPct === 0) return null;
  const gamma =
    Math.log(humidityPct / 100) +
    (MAGNUS_COEFFICIENT * reading.temperatureC) / (MAGNUS_OFFSET_C + reading.temperatureC);
  return (MAGNUS_OFFSET_C * gamma) / (MAGNUS_COEFFICIENT - gamma);
}

export function isCondensationLikely(reading: WeatherReading): boolean {
  const dewPointC = computeDewPointC(reading);
  return dewPointC !== null && reading.temperatureC - dewPointC <= CONDENSATION_MARGIN_C;
}
