import { I18n } from 'i18n-js';

import { en } from './en';
import { ja } from './ja';

export type Language = 'en' | 'ja';

type LeafPaths<Tree> = {
  [Key in keyof Tree & (string | number)]: Tree[Key] extends string
    ? `${Key}`
    : `${Key}.${LeafPaths<Tree[Key]>}`;
}[keyof Tree & (string | number)];

export type TranslationKey = LeafPaths<typeof en>;
export type TranslationValues = Record<string, string | number>;
export type Translate = (key: TranslationKey, values?: TranslationValues) => string;

const i18n = new I18n({ en, ja }, { defaultLocale: 'en', enableFallback: true });

export const TRANSLATORS: Record<Language, Translate> = {
  en: (key, values) => i18n.t(key, { ...values, locale: 'en' }),
  ja: (key, values) => i18n.t(key, { ...values, locale: 'ja' }),
};

/** Returns the chosen language, or for "system" the first of the device's that the app has. */
export function resolveLanguage(
  preference: Language | 'system',
  deviceLocales: readonly { languageCode: string | null }[],
): Language {
  if (preference !== 'system') return preference;
  const codes = deviceLocales.map((locale) => locale.languageCode);
  return codes.find((code) => code === 'en' || code === 'ja') ?? 'en';
}
