import { PRODUCT_IDS } from './catalog';
import { findNearestThreshold, getAddedProductsByStep, getMixReasons } from './mixExplanation';
import { getStepConditions } from './parameters';
import { SPRING_CONDITIONS } from '../../test/support/storedState';

const METRIC = { tempUnit: 'C', windUnit: 'kmh' };

function getMarks(key, overrides = {}, enabled = PRODUCT_IDS) {
  return getAddedProductsByStep(
    getStepConditions(key, { ...SPRING_CONDITIONS, ...overrides }, METRIC),
    enabled,
  );
}

test.each([
  ['black', { thickness: 1 }, ['thinSkin']],
  ['v3', { thickness: 1 }, []],
  ['v3', { thickness: 2 }, ['mediumSkin']],
  ['v3', { thickness: 4, skinType: 'sweaty' }, ['thickSkin', 'sweaty']],
  ['high-garage', { humidityPct: 80, temperatureC: 30 }, ['humid', 'hot']],
  ['zero-tt', { temperatureC: 0 }, ['cold']],
  ['zero-tt', { season: 'winter', style: 'rock', dampRock: true }, ['winter', 'damp']],
])('the reasons for %s under %j are %j', (productId, overrides, expected) => {
  expect(getMixReasons(productId, { ...SPRING_CONDITIONS, ...overrides })).toEqual(expected);
});

test('humidity is marked from 71 %', () => {
  expect(getMarks('humidityPct').slice(70, 72)).toEqual([[], ['high-garage']]);
});

test('a product that another parameter adds is not marked', () => {
  expect(getMarks('windKmh', { skinType: 'sweaty', humidityPct: 90 })[0]).toEqual([]);
});

test('a disabled product is not marked', () => {
  expect(getMarks('humidityPct', {}, ['black', 'v3']).flat()).toEqual([]);
});

test('damp rock marks only the product that gains weight', () => {
  expect(getMarks('dampRock', { style: 'rock' })).toEqual([[], ['v3']]);
});

test('the nearest temperature threshold is the one described', () => {
  const threshold = findNearestThreshold(
    'temperatureC',
    { ...SPRING_CONDITIONS, temperatureC: 8 },
    PRODUCT_IDS,
  );

  expect(threshold).toMatchObject({ side: 'below', value: 5, productIds: ['zero-tt'] });
});

test('in winter the cold threshold is not described, since it adds nothing more', () => {
  const conditions = { ...SPRING_CONDITIONS, season: 'winter', temperatureC: 8 };

  expect(findNearestThreshold('temperatureC', conditions, PRODUCT_IDS)).toMatchObject({
    side: 'above',
  });
});
