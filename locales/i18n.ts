import { createInstance } from 'i18next';
import * as en from './en';

const CATALOGUES = { en };

export type Language = keyof typeof CATALOGUES;
export const LANGUAGES = Object.keys(CATALOGUES) as Language[];
export const DEFAULT_LANGUAGE: Language = 'en';

export function createI18n() {
  const i18n = createInstance();
  void i18n.init({
    lng: DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: Object.fromEntries(
      LANGUAGES.map((language) => [language, { translation: { ...CATALOGUES[language] } }]),
    ),
    initAsync: false,
    // The result is always shown as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
