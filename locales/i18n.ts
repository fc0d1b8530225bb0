import { createInstance } from 'i18next';
import * as en from './en';
import { DEFAULT_LANGUAGE } from './languages';

const numberFormats: Record<string, Intl.NumberFormat> = {};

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
  // The library's own goes by the bare language, which would give Mexico the numbers of Spain.
  i18n.services.formatter?.add('number', (value: number, lng) => {
    const locale = i18n.t('formats.locale', { lng });
    return (numberFormats[locale] ??= new Intl.NumberFormat(locale)).format(value);
  });
  return i18n;
}
