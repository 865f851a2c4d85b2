import {
  computeDewPointC,
  getClampedKeys,
  getWeatherConditions,
  isCondensationLikely,
} from './weather';

const READING = { temperatureC: 30, humidityPct: 80, windKmh: 10, precipitationMmH: 0 };

test('humidity is rounded and the other values are kept', () => {
  const conditions = getWeatherConditions({ ...READING, humidityPct: 70.6, temperatureC: 25.14 });

  expect(conditions).toEqual({
    temperatureC: 25.14,
    humidityPct: 71,
    windKmh: 10,
    dampRock: false,
  });
});

test('any precipitation sets damp rock', () => {
  expect(getWeatherConditions({ ...READING, precipitationMmH: 0.1 }).dampRock).toBe(true);
});

test('rounding the humidity does not count as clamping', () => {
  expect(getClampedKeys({ ...READING, humidityPct: 70.6, windKmh: 104 })).toEqual(['windKmh']);
});

test('the dew point at 30 °C and 80 % is 26.2 °C', () => {
  expect(computeDewPointC(READING)).toBeCloseTo(26.17, 2);
});

test('air at 0 % humidity has no dew point', () => {
  expect(computeDewPointC({ ...READING, humidityPct: 0 })).toBeNull();
});

test.each([
  [89, false],
  [90, true],
])('at 30 °C and %d %%, condensation is likely: %s', (humidityPct, expected) => {
  expect(isCondensationLikely({ ...READING, humidityPct })).toBe(expected);
});
