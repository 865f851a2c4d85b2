import { DARK_PALETTE, LIGHT_PALETTE } from './colors';

const TEXT_ON_GROUNDS = {
  text: ['background', 'surface', 'controlTrack', 'controlThumb'],
  textSecondary: ['background', 'surface'],
  accentText: ['background', 'surface', 'accentSoft'],
  dangerText: ['background', 'surface'],
  onFill: ['accent', 'danger', 'neutral', 'toast', 'dialBezel'],
  onPrimary: ['primary'],
  toastAccent: ['toast'],
  toastDanger: ['toast'],
  dialBezelText: ['dialBezel'],
};

/** The WCAG 2 relative luminance of a #RRGGBB colour. */
function getLuminance(color) {
  const [red, green, blue] = [...Buffer.from(color.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const [darker, lighter] = [first, second].map(getLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (_name, palette) => {
  const pairs = Object.entries(TEXT_ON_GROUNDS).flatMap(([text, grounds]) =>
    grounds.map((ground) => [text, ground]),
  );

  test.each(pairs)('has 4.5:1 for %s on %s', (text, ground) => {
    expect(getContrast(palette[text], palette[ground])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.entries(palette.productTint))(
    'has 4.5:1 for secondary text on the tint of %s',
    (_id, tint) => {
      expect(getContrast(palette.textSecondary, tint)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
