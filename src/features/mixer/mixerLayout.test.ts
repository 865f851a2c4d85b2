import { getBlendDensity } from './mixerLayout';

test.each([
  ['two rows fill a tall card', 270, 2, 1, 'spacious'],
  ['six rows fit a tall card in one column', 270, 6, 1, 'regular'],
  ['six rows in a short card take two columns', 160, 6, 1, 'twoColumn'],
  ['at 200 % font scale each row has the full width', 160, 6, 2, 'regular'],
])('%s', (_title, rowsHeight, rowCount, fontScale, expected) => {
  expect(getBlendDensity(rowsHeight, rowCount, fontScale)).toBe(expected);
});
