import * as fc from 'fast-check';

import { computeBatch, parseBatchGrams, stepBatchGrams } from './batch';
import { computeMix } from './mix';
import { sumValues } from './numbers';
import {
  checkProperty,
  conditionsArbitrary,
  enabledProductsArbitrary,
} from '../../test/support/arbitraries';

const ITEMS = Object.entries({ black: 45, v3: 35, 'super-b': 7, 'high-garage': 10, boost: 3 }).map(
  ([productId, percent]) => ({ productId, percent }),
);

test('powders share the batch with a running total', () => {
  expect(computeBatch(ITEMS, 80).powders).toEqual([
    { productId: 'black', grams: 41.4, cumulativeGrams: 41.4 },
    { productId: 'v3', grams: 32.2, cumulativeGrams: 73.6 },
    { productId: 'super-b', grams: 6.4, cumulativeGrams: 80 },
  ]);
});

test('a blend of liquids has nothing to weigh', () => {
  expect(computeBatch(ITEMS.slice(3), 80)).toEqual({
    powders: [],
    liquidProductIds: ['high-garage', 'boost'],
  });
});

test('the grams of any blend with a powder sum to the batch', () => {
  checkProperty(
    conditionsArbitrary,
    enabledProductsArbitrary,
    fc.integer({ min: 100, max: 10_000 }),
    (conditions, enabled, decigrams) => {
      const { powders } = computeBatch(computeMix(conditions, enabled).items, decigrams / 10);
      fc.pre(powders.length > 0);
      expect(sumValues(powders.map(({ grams }) => Math.round(grams * 10)))).toBe(decigrams);
    },
  );
});

test.each([
  ['80', 80],
  ['12.5', 12.5],
  ['12,5', 12.5],
  ['１２．５', 12.5],
  ['１２。５', 12.5],
  [' 80 g', 80],
  ['1,000', 1000],
  ['10', 10],
  ['33.33', 33.3],
  ['80.', 80],
])('"%s" is %d g', (text, grams) => {
  expect(parseBatchGrams(text)).toEqual({ ok: true, grams });
});

test.each([
  ['', 'empty'],
  ['　', 'empty'],
  ['abc', 'notANumber'],
  ['1e2', 'notANumber'],
  ['0x20', 'notANumber'],
  ['1.2.3', 'notANumber'],
  ['9.9', 'outOfRange'],
  ['1000.1', 'outOfRange'],
  ['-80', 'outOfRange'],
])('"%s" is refused as %s', (text, error) => {
  expect(parseBatchGrams(text)).toEqual({ ok: false, error });
});

test.each([
  [80, 1, 90],
  [12.5, 1, 20],
  [12.5, -1, 10],
  [10, -1, 10],
  [1000, 1, 1000],
])('a step from %d g in direction %d gives %d g', (grams, direction, expected) => {
  expect(stepBatchGrams(grams, direction)).toBe(expected);
});
