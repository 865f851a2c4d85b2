import { en } from './en';
import { ja } from './ja';
import { resolveLanguage, TRANSLATORS } from './translate';

const SAME_IN_BOTH_LANGUAGES = [
  'products.views.model',
  'settings.languages.en',
  'settings.languages.ja',
];

function flattenStrings(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

function getPlaceholders(tree) {
  return Object.fromEntries(
    flattenStrings(tree).map(([key, text]) => [key, (text.match(/%\{\w+\}/g) ?? []).sort()]),
  );
}

test('Japanese has every key, with the same placeholders', () => {
  expect(getPlaceholders(ja)).toEqual(getPlaceholders(en));
});

test('no Japanese string is left in English', () => {
  const english = Object.fromEntries(flattenStrings(en));
  const untranslatedKeys = flattenStrings(ja)
    .filter(([key, text]) => text === english[key])
    .map(([key]) => key);

  expect(untranslatedKeys).toEqual(SAME_IN_BOTH_LANGUAGES);
});

test('a missing Japanese string falls back to English', () => {
  jest.isolateModules(() => {
    jest.doMock('./ja', () => ({ ja: {} }));

    expect(jest.requireActual('./translate').TRANSLATORS.ja('common.done')).toBe('Done');
  });
});

test.each(['$& $1 $$', '%{name} {{count}}', '<b>岩</b>'])(
  'the name %j stays text in a message',
  (name) => {
    expect(TRANSLATORS.en('presets.saved', { name })).toBe(`Saved “${name}”`);
  },
);

test.each([
  ['system', ['ja', 'en'], 'ja'],
  ['system', ['fr', 'ja'], 'ja'],
  ['system', ['fr'], 'en'],
  ['en', ['ja'], 'en'],
])('the preference %s on a device with %j gives %s', (preference, codes, expected) => {
  expect(
    resolveLanguage(
      preference,
      codes.map((languageCode) => ({ languageCode })),
    ),
  ).toBe(expected);
});
