import { conditionsSchema } from './conditions';
import { getStepPosition, getStepValues } from './parameters';
import { DISPLAY_UNITS, formatMeasurement } from './units';
import { SPRING_CONDITIONS } from '../../test/support/storedState';

const METRIC = { tempUnit: 'C', windUnit: 'kmh' };
const IMPERIAL = { tempUnit: 'F', windUnit: 'mph' };
const JAPANESE = { tempUnit: 'C', windUnit: 'ms' };

test.each([
  [77, 25],
  [41, 5],
])('%d °F is exactly %d °C', (fahrenheit, celsius) => {
  expect(DISPLAY_UNITS.F.toStored(fahrenheit)).toBe(celsius);
});

test.each([
  ['temperatureC', 20, METRIC, '20°C'],
  ['temperatureC', 20.26, METRIC, '20.3°C'],
  ['temperatureC', -0.04, METRIC, '0°C'],
  ['temperatureC', 20, IMPERIAL, '68°F'],
  ['windKmh', 5, IMPERIAL, '3.1 mph'],
  ['windKmh', 18, JAPANESE, '5 m/s'],
  ['humidityPct', 78, IMPERIAL, '78%'],
])('%s of %d in %j reads %s', (key, value, units, expected) => {
  expect(formatMeasurement(key, value, units)).toBe(expected);
});

test.each([
  ['temperatureC', IMPERIAL, 118],
  ['windKmh', IMPERIAL, 50],
  ['windKmh', JAPANESE, 23],
])('every step of %s in %j survives storage', (key, units, stepCount) => {
  const positions = getStepValues(key, units).map((value) => {
    const stored = conditionsSchema.parse(
      JSON.parse(JSON.stringify({ ...SPRING_CONDITIONS, [key]: value })),
    );
    return getStepPosition(key, stored[key], units);
  });

  expect(positions).toEqual([...Array(stepCount).keys()]);
});

test('a value between two steps has a fractional position', () => {
  expect(getStepPosition('temperatureC', 12.4, METRIC)).toBe(32.4);
});
