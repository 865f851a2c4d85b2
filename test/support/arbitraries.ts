import * as fc from 'fast-check';

import { PRODUCT_IDS } from '../../src/domain/catalog';
import { SEASONS, SKIN_TYPES, STYLES } from '../../src/domain/conditions';

// JSON has no negative zero, so adding 0 turns it into 0.
const measurement = (min, max) => fc.double({ min, max, noNaN: true }).map((value) => value + 0);

export const conditionsArbitrary = fc.record(
  {
    style: fc.constantFrom(...STYLES),
    skinType: fc.constantFrom(...SKIN_TYPES),
    thickness: fc.integer({ min: 0, max: 4 }),
    season: fc.constantFrom(...SEASONS),
    humidityPct: fc.integer({ min: 0, max: 100 }),
    temperatureC: fc.oneof(fc.integer({ min: -20, max: 45 }), measurement(-20, 45)),
    windKmh: fc.oneof(fc.integer({ min: 0, max: 80 }), measurement(0, 80)),
    dampRock: fc.boolean(),
  },
  { noNullPrototype: true },
);

export const enabledProductsArbitrary = fc.subarray([...PRODUCT_IDS], { minLength: 1 });

/** Checks a seeded property. The last argument is the predicate, which asserts with `expect`. */
export function checkProperty(...arbitrariesAndPredicate) {
  fc.assert(fc.property(...arbitrariesAndPredicate), { seed: 20270110, numRuns: 1000 });
}
