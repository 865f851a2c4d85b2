import type { TextStyle } from 'react-native';

import type { Language } from '../i18n/translate';

type FontFamilies = Record<'regular' | 'medium' | 'bold' | 'black', string>;

// React Native has no font fallback list, so the family follows the language.
export const FONT_FAMILIES: Record<Language, FontFamilies> = {
  en: {
    regular: 'DMSans_400Regular',
    medium: 'DMSans_500Medium',
    bold: 'DMSans_700Bold',
    black: 'DMSans_900Black',
  },
  ja: {
    regular: 'ZenKakuGothicNew_500Medium',
    medium: 'ZenKakuGothicNew_500Medium',
    bold: 'ZenKakuGothicNew_700Bold',
    black: 'ZenKakuGothicNew_700Bold',
  },
};

export const MONO_FAMILIES = { regular: 'DMMono_400Regular', medium: 'DMMono_500Medium' } as const;

function createTextStyles(language: Language) {
  const { regular, medium, bold, black } = FONT_FAMILIES[language];
  const isLatin = language === 'en';
  const mono = MONO_FAMILIES.medium;
  return {
    title: { fontFamily: black, fontSize: 33, lineHeight: 42, letterSpacing: isLatin ? -1 : 0 },
    heading: { fontFamily: bold, fontSize: 18, lineHeight: 25, letterSpacing: isLatin ? -0.3 : 0 },
    bodyStrong: { fontFamily: bold, fontSize: 15, lineHeight: 21 },
    bodyMedium: { fontFamily: medium, fontSize: 15, lineHeight: 21 },
    body: { fontFamily: regular, fontSize: 15, lineHeight: isLatin ? 21 : 23 },
    captionStrong: { fontFamily: bold, fontSize: 13, lineHeight: 18 },
    caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
    footnote: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
    label: isLatin
      ? {
          fontFamily: medium,
          fontSize: 11,
          lineHeight: 15,
          letterSpacing: 1,
          textTransform: 'uppercase',
        }
      : { fontFamily: medium, fontSize: 12, lineHeight: 15 },
    figureDisplay: { fontFamily: mono, fontSize: 40, lineHeight: 46, letterSpacing: -1.5 },
    figureLarge: { fontFamily: mono, fontSize: 26, lineHeight: 32, letterSpacing: -1 },
    figure: { fontFamily: mono, fontSize: 20, lineHeight: 25, letterSpacing: -0.5 },
    figureBody: { fontFamily: mono, fontSize: 15, lineHeight: 21, letterSpacing: -0.6 },
    figureSmall: { fontFamily: MONO_FAMILIES.regular, fontSize: 12, lineHeight: 16 },
  } satisfies Record<string, TextStyle>;
}

export const TEXT_STYLES = { en: createTextStyles('en'), ja: createTextStyles('ja') };
export type TextVariant = keyof typeof TEXT_STYLES.en;
