import { getPresetNameError, getUniquePresetName } from './presetName';

test.each([
  ['a free name is trimmed', '  Crag A\u3000', [], 'Crag A'],
  ['a duplicate in another case gets a suffix', 'crag a', ['Crag A'], 'crag a (2)'],
  ['the first free suffix is used', 'A', ['A', 'a (2)', 'A (4)'], 'A (3)'],
  ['a full-width name duplicates its half-width form', 'Ｃｒａｇ', ['crag'], 'Ｃｒａｇ (2)'],
  [
    'the stem is shortened to stay within 40',
    'x'.repeat(40),
    ['x'.repeat(40)],
    `${'x'.repeat(36)} (2)`,
  ],
  [
    'shortening splits no surrogate pair',
    '🧗'.repeat(40),
    ['🧗'.repeat(40)],
    `${'🧗'.repeat(36)} (2)`,
  ],
  ['control characters become a space', 'Crag\r\nA\0', [], 'Crag A'],
  ['a decomposed name is composed', 'カ\u3099バ', [], 'ガバ'],
])('%s', (_title, name, existingNames, expected) => {
  expect(getUniquePresetName(name, existingNames)).toBe(expected);
});

test.each([
  ['spaces alone are blank', ' \u3000 ', 'blank'],
  ['41 characters are too long', 'x'.repeat(41), 'tooLong'],
  ['40 emoji fit', '🧗'.repeat(40), null],
  ['length is counted after composition', 'e\u0301'.repeat(40), null],
])('%s', (_title, name, expected) => {
  expect(getPresetNameError(name)).toBe(expected);
});
