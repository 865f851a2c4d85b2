import {
  addPin,
  getEnabledProductIds,
  getPinnedProductIds,
  productSettingsSchema,
} from './productSettings';
import { storeProducts } from '../../test/support/storedState';

test('one invalid product setting resets no other', () => {
  const settings = productSettingsSchema.parse({
    black: 'broken',
    v3: { enabled: false, pinnedAt: 7 },
  });

  expect(getEnabledProductIds(settings)).toEqual([
    'black',
    'zero-tt',
    'super-b',
    'high-garage',
    'boost',
  ]);
});

test('a pin made after the clock was set back is still the newest', () => {
  const settings = storeProducts({ pinned: ['boost', 'v3'] })['products.v1'];

  expect(getPinnedProductIds(addPin(settings, 'black', new Date('2020-01-01')))).toEqual([
    'boost',
    'v3',
    'black',
  ]);
});
