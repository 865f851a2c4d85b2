import type { MeasurementKey } from './conditions';
import { formatNumber } from './numbers';

export const TEMP_UNITS = ['C', 'F'] as const;
export const WIND_UNITS = ['kmh', 'mph', 'ms'] as const;

export interface Units {
  tempUnit: (typeof TEMP_UNITS)[number];
  windUnit: (typeof WIND_UNITS)[number];
}

/** Converts between a stored value (%, °C or km/h) and the value that the user sees. */
export interface DisplayUnit {
  symbol: string;
  /** The text between the number and the symbol. */
  separator: '' | ' ';
  toDisplay: (storedValue: number) => number;
  toStored: (displayValue: number) => number;
}

function createScaledUnit(symbol: string, separator: '' | ' ', factor: number): DisplayUnit {
  return {
    symbol,
    separator,
    toDisplay: (storedValue) => storedValue / factor,
    toStored: (displayValue) => displayValue * factor,
  };
}

const PERCENT = createScaledUnit('%', '', 1);

export const DISPLAY_UNITS: Record<Units['tempUnit'] | Units['windUnit'], DisplayUnit> = {
  C: createScaledUnit('°C', '', 1),
  F: {
    symbol: '°F',
    separator: '',
    toDisplay: (celsius) => (celsius * 9) / 5 + 32,
    // Multiplying before dividing keeps 41 °F and 77 °F exactly on the thresholds of 5 and 25 °C.
    toStored: (fahrenheit) => ((fahrenheit - 32) * 5) / 9,
  },
  kmh: createScaledUnit('km/h', ' ', 1),
  mph: createScaledUnit('mph', ' ', 1.609344),
  ms: createScaledUnit('m/s', ' ', 3.6),
};

export function getDisplayUnit(key: MeasurementKey, units: Units): DisplayUnit {
  if (key === 'humidityPct') return PERCENT;
  return DISPLAY_UNITS[key === 'temperatureC' ? units.tempUnit : units.windUnit];
}

export function formatMeasurement(key: MeasurementKey, storedValue: number, units: Units): string {
  const unit = getDisplayUnit(key, units);
  return `${formatNumber(unit.toDisplay(storedValue))}${unit.separator}${unit.symbol}`;
}
