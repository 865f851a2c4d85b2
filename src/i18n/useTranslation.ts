import { createContext, use } from 'react';

import { TRANSLATORS, type Language, type Translate } from './translate';

export const LanguageContext = createContext<Language>('en');

export function useTranslation(): { t: Translate; language: Language } {
  const language = use(LanguageContext);
  return { t: TRANSLATORS[language], language };
}
