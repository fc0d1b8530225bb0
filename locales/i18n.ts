import { createInstance } from 'i18next';
import * as en from './en';

export const LANGUAGES = ['en'] as const satisfies string[];
export type Language = (typeof LANGUAGES)[number];
export const DEFAULT_LANGUAGE: Language = 'en';

/** It starts with the default language alone. `loadLanguage` adds another. */
export function createI18n() {
  const i18n = createInstance();
  void i18n.init({
    lng: DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: { en: { translation: { ...en } } },
    initAsync: false,
    // The result is always shown as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
