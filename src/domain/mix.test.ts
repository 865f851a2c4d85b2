import { isBaseProduct, PRODUCT_IDS } from './catalog';
import { computeMix } from './mix';
import { sumValues } from './numbers';
import {
  checkProperty,
  conditionsArbitrary,
  enabledProductsArbitrary,
} from '../../test/support/arbitraries';
import { SPRING_CONDITIONS } from '../../test/support/storedState';

function getPercents(overrides, disabled = []) {
  const enabled = PRODUCT_IDS.filter((id) => !disabled.includes(id));
  const { items } = computeMix({ ...SPRING_CONDITIONS, ...overrides }, enabled);
  return Object.fromEntries(items.map(({ productId, percent }) => [productId, percent]));
}

const CAPPED = {
  style: 'rock',
  skinType: 'sweaty',
  season: 'winter',
  dampRock: true,
  humidityPct: 80,
  windKmh: 30,
};

test.each([
  [{}, { black: 50, v3: 50 }],
  [{ thickness: 0 }, { black: 80, v3: 20 }],
  [{ thickness: 4 }, { black: 20, v3: 80 }],
  [{ season: 'winter' }, { black: 46, v3: 45, 'zero-tt': 9 }],
  [{ temperatureC: 4.9 }, { black: 46, v3: 45, 'zero-tt': 9 }],
  [
    { season: 'winter', temperatureC: -3 },
    { black: 46, v3: 45, 'zero-tt': 9 },
  ],
  [
    { style: 'rock', skinType: 'sweaty' },
    { black: 40, v3: 52, 'super-b': 8 },
  ],
  [
    { style: 'gym', skinType: 'sweaty' },
    { black: 40, v3: 52, 'super-b': 8 },
  ],
  [
    { style: 'comp', skinType: 'sweaty' },
    { black: 50, v3: 50 },
  ],
  [{ windKmh: 26 }, { black: 48, v3: 47, 'super-b': 5 }],
  [
    { style: 'rock', season: 'summer', dampRock: true },
    { black: 35, v3: 65 },
  ],
  [
    { style: 'rock', season: 'winter', dampRock: true },
    { black: 32, v3: 45, 'zero-tt': 23 },
  ],
  [
    { style: 'gym', dampRock: true },
    { black: 50, v3: 50 },
  ],
  [
    { temperatureC: 30, humidityPct: 80 },
    { black: 42, v3: 42, 'high-garage': 12, boost: 4 },
  ],
  [
    { style: 'rock', thickness: 0, season: 'winter', humidityPct: 71, temperatureC: 25.1 },
    { black: 62, v3: 15, 'zero-tt': 8, 'high-garage': 11, boost: 4 },
  ],
  [CAPPED, { black: 25, v3: 46, 'zero-tt': 14, 'super-b': 9, 'high-garage': 6 }],
])('%j gives %j', (conditions, expected) => {
  expect(getPercents(conditions)).toEqual(expected);
});

test.each([{ humidityPct: 70 }, { temperatureC: 25 }, { temperatureC: 5 }, { windKmh: 25 }])(
  '%j is on its threshold and adds nothing',
  (conditions) => {
    expect(getPercents(conditions)).toEqual({ black: 50, v3: 50 });
  },
);

describe('disabled products', () => {
  test('the cap applies before a disabled additive is dropped', () => {
    expect(getPercents(CAPPED, ['zero-tt'])).toEqual({
      black: 29,
      v3: 54,
      'super-b': 10,
      'high-garage': 7,
    });
  });

  test('a disabled base gives its weight to the other base', () => {
    expect(getPercents({ skinType: 'sweaty' }, ['v3'])).toEqual({ black: 92, 'super-b': 8 });
  });

  test('without a base, the additives that carry weight make the mix', () => {
    expect(getPercents({ temperatureC: 30, humidityPct: 80 }, ['black', 'v3'])).toEqual({
      'high-garage': 75,
      boost: 25,
    });
  });

  test('without a base or any weight, the additives share equally under a warning', () => {
    expect(computeMix(SPRING_CONDITIONS, ['boost', 'high-garage', 'super-b'])).toEqual({
      items: [
        { productId: 'super-b', percent: 34 },
        { productId: 'high-garage', percent: 33 },
        { productId: 'boost', percent: 33 },
      ],
      warnings: ['No base chalk enabled'],
    });
  });

  test('with nothing enabled the mix is empty', () => {
    expect(computeMix(SPRING_CONDITIONS, [])).toEqual({
      items: [],
      warnings: ['Enable at least one product'],
    });
  });
});

describe('for any conditions and enabled products', () => {
  function checkItems(assertItems) {
    checkProperty(conditionsArbitrary, enabledProductsArbitrary, (conditions, enabled) => {
      assertItems(computeMix(conditions, enabled).items, enabled);
    });
  }

  test('the percentages sum to 100', () => {
    checkItems((items) => expect(sumValues(items.map((item) => item.percent))).toBe(100));
  });

  test('every percentage is a positive integer', () => {
    checkItems((items) =>
      expect(items.filter(({ percent }) => percent < 1 || percent % 1 !== 0)).toEqual([]),
    );
  });

  test('no disabled product appears', () => {
    checkItems((items, enabled) =>
      expect(enabled).toEqual(expect.arrayContaining(items.map((item) => item.productId))),
    );
  });

  test('with a base enabled, additives stay within the cap', () => {
    // The least base weight is 0.85, so the cap is 0.40 / 1.25 = 32 %; rounding can add 1.
    checkProperty(
      conditionsArbitrary,
      enabledProductsArbitrary.filter((ids) => ids.some(isBaseProduct)),
      (conditions, enabled) => {
        const additives = computeMix(conditions, enabled).items.filter(
          (item) => !isBaseProduct(item.productId),
        );
        expect(sumValues(additives.map((item) => item.percent))).toBeLessThanOrEqual(33);
      },
    );
  });
});
