import * as fc from 'fast-check';

import { computeMix } from './mix';
import { getPresetNameError, normalizePresetName } from './presetName';
import { getTppFileName, parseTppFile, serializeTppFile } from './tppFile';
import {
  checkProperty,
  conditionsArbitrary,
  enabledProductsArbitrary,
} from '../../test/support/arbitraries';
import { createTppText } from '../../test/support/storedState';

const CLEAN_TEXT = createTppText();
const item = (productId, percent) => ({ productId, percent });
const RECOMPUTED_MIX = [item('black', 50), item('v3', 50)];

test('a clean file needs no adjustment', () => {
  expect(parseTppFile(CLEAN_TEXT)).toMatchObject({
    ok: true,
    file: {
      name: 'From a friend',
      mix: [item('black', 70), item('v3', 30)],
      createdAt: '2027-01-09T03:00:00.000Z',
    },
    adjustments: {
      clampedKeys: [],
      isNameShortened: false,
      isMixRecomputed: false,
      unknownProductIds: [],
    },
  });
});

test.each([
  ['a byte order mark', `\ufeff${CLEAN_TEXT}`],
  ['CRLF line ends', CLEAN_TEXT.replaceAll('\n', '\r\n')],
  [
    'another key order',
    JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(CLEAN_TEXT)).reverse())),
  ],
  ['extra keys', createTppText({ author: 'x', conditions: { altitude: 900 } })],
  [
    'enum values in another case',
    createTppText({ format: 'TPP', conditions: { style: ' Gym ', season: 'SPRING' } }),
  ],
  ['product ids in another case', createTppText({ mix: [item('Black ', 70), item('V3', 30)] })],
  ['an item at 0 %', createTppText({ mix: [item('black', 70), item('v3', 30), item('boost', 0)] })],
  ['a date with an offset', createTppText({ createdAt: '2027-01-09T12:00:00+09:00' })],
])('a file with %s reads like a clean one', (_title, text) => {
  expect(parseTppFile(text)).toEqual(parseTppFile(CLEAN_TEXT));
});

describe('adjustments', () => {
  test('numbers out of range are clamped', () => {
    expect(
      parseTppFile(createTppText({ conditions: { thickness: 9, temperatureC: -40 } })),
    ).toMatchObject({
      file: { conditions: { thickness: 4, temperatureC: -20 } },
      adjustments: { clampedKeys: ['thickness', 'temperatureC'] },
    });
  });

  test('a long name is shortened', () => {
    expect(parseTppFile(createTppText({ name: '岩'.repeat(41) }))).toMatchObject({
      file: { name: '岩'.repeat(40) },
      adjustments: { isNameShortened: true },
    });
  });

  test('an unknown product is dropped and the mix recomputed', () => {
    expect(
      parseTppFile(createTppText({ mix: [item('black', 70), item('react', 30)] })),
    ).toMatchObject({
      file: { mix: RECOMPUTED_MIX },
      adjustments: { isMixRecomputed: true, unknownProductIds: ['react'] },
    });
  });

  test.each([
    ['sums to 90', [item('black', 60), item('v3', 30)]],
    ['is empty', []],
    ['repeats a product', [item('black', 50), item('black', 50)]],
    ['has a negative share', [item('black', 110), item('v3', -10)]],
  ])('a mix that %s is recomputed', (_title, mix) => {
    expect(parseTppFile(createTppText({ mix }))).toMatchObject({
      file: { mix: RECOMPUTED_MIX },
      adjustments: { isMixRecomputed: true },
    });
  });

  test('a recomputed mix uses only the enabled products', () => {
    expect(parseTppFile(createTppText({ mix: [] }), ['v3']).file.mix).toEqual([item('v3', 100)]);
  });

  test.each(['yesterday', 5, undefined, '+275000-01-01T00:00:00Z'])(
    'the date %j is unreadable',
    (createdAt) => {
      expect(parseTppFile(createTppText({ createdAt })).file.createdAt).toBeNull();
    },
  );
});

test.each([
  ['version 9', createTppText({ version: 9, conditions: { style: 7 } }), 'newerVersion'],
  ['an empty file', '', 'notPreset'],
  ['a C++ template', 'template <typename T>\nT add(T a, T b) { return a + b; }\n', 'notPreset'],
  ['other JSON', '{"name":"package"}', 'notPreset'],
  ['JSON null', 'null', 'notPreset'],
  ['a truncated preset', CLEAN_TEXT.slice(0, 120), 'damaged'],
  ['an unknown style', createTppText({ conditions: { style: 'ice' } }), 'damaged'],
  ['a missing condition', createTppText({ conditions: { windKmh: undefined } }), 'damaged'],
  ['version 0', createTppText({ version: 0 }), 'damaged'],
  ['text past 64 KiB', CLEAN_TEXT.padEnd(65_537), 'tooLarge'],
])('%s is refused', (_title, text, reason) => {
  expect(parseTppFile(text)).toEqual({ ok: false, reason });
});

describe('properties', () => {
  const nameArbitrary = fc
    .string({ unit: 'binary', maxLength: 40 })
    .map(normalizePresetName)
    .filter((name) => !getPresetNameError(name));
  const dateArbitrary = fc.date({
    min: new Date('2000-01-01'),
    max: new Date('2100-01-01'),
    noInvalidDate: true,
  });

  test('serializing and then parsing is the identity', () => {
    checkProperty(
      nameArbitrary,
      conditionsArbitrary,
      enabledProductsArbitrary,
      dateArbitrary,
      (name, conditions, enabled, date) => {
        const preset = {
          name,
          conditions,
          mix: computeMix(conditions, enabled),
          createdAt: date.toISOString(),
        };
        expect(parseTppFile(serializeTppFile(preset)).file).toEqual({
          ...preset,
          mix: preset.mix.items,
        });
      },
    );
  });

  test('the parser never throws', () => {
    const keyArbitrary = fc.constantFrom(
      'format',
      'version',
      'name',
      'conditions',
      'mix',
      'createdAt',
    );
    const mutatedFile = fc
      .tuple(keyArbitrary, fc.jsonValue())
      .map(([key, value]) => JSON.stringify({ ...JSON.parse(CLEAN_TEXT), [key]: value }));
    checkProperty(fc.oneof(fc.string({ unit: 'binary' }), fc.json(), mutatedFile), (text) => {
      expect(() => parseTppFile(text)).not.toThrow();
    });
  });
});

test.each([
  ['Rock 2027/01/10', 'Rock 2027-01-10.tpp'],
  ['..', 'preset.tpp'],
  ['../../secret', '-..-secret.tpp'],
  ['御岳 🧗', '御岳 🧗.tpp'],
  ['a[1]: b?\0', 'a-1-- b--.tpp'],
])('the preset %j is shared as %j', (name, expected) => {
  expect(getTppFileName(name)).toBe(expected);
});
