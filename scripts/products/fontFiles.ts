/** Font files in @expo-google-fonts, by the family name that the labels use. */
export const FONT_FILES = {
  Display: 'dm-sans/900Black/DMSans_900Black.ttf',
  Text: 'dm-sans/500Medium/DMSans_500Medium.ttf',
  Mono: 'dm-mono/500Medium/DMMono_500Medium.ttf',
};
