import { getDefaultSeason, getDefaultUnits } from './region';

test.each([
  [1, 'JP', 'winter'],
  [2, 'JP', 'winter'],
  [3, 'JP', 'spring'],
  [5, 'JP', 'spring'],
  [6, 'JP', 'summer'],
  [8, 'JP', 'summer'],
  [9, 'JP', 'autumn'],
  [11, 'JP', 'autumn'],
  [12, 'JP', 'winter'],
  [1, 'AU', 'summer'],
  [4, 'ZA', 'autumn'],
  [7, 'NZ', 'winter'],
  [1, '', 'winter'],
])('month %d in region "%s" is %s', (month, regionCode, expected) => {
  expect(getDefaultSeason(new Date(2027, month - 1, 15), regionCode)).toBe(expected);
});

test.each([
  ['US', 'F', 'mph'],
  ['GB', 'C', 'mph'],
  ['JP', 'C', 'ms'],
  ['FR', 'C', 'kmh'],
  ['', 'C', 'kmh'],
])('region "%s" defaults to %s and %s', (regionCode, tempUnit, windUnit) => {
  expect(getDefaultUnits(regionCode)).toEqual({ tempUnit, windUnit });
});
