import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // The result is always shown as text, never as markup.
  interpolation: { escapeValue: false },
});

export const { t } = i18n;
