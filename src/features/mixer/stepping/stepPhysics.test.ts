import { applyEndResistance, planCoast } from './stepPhysics';

test('inside the range there is no resistance', () => {
  expect(applyEndResistance(2.5, 5, 1)).toBe(2.5);
});

test.each([
  [-1000, -1, 0],
  [1000, 4, 5],
])('a drag to %d stays between %d and %d', (position, min, max) => {
  const resisted = applyEndResistance(position, 5, 1);

  expect(resisted).toBeGreaterThan(min);
  expect(resisted).toBeLessThan(max);
});

test.each([
  ['a still release snaps to the nearest step', 10.6, 0, 11],
  ['a flick coasts in its direction', 10, -25, 5],
  ['a flick stops at the end of the range', 95, 400, 100],
])('%s', (_title, position, velocity, expectedIndex) => {
  expect(planCoast(position, velocity, 101).index).toBe(expectedIndex);
});
