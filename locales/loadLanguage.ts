import type { i18n as I18n } from 'i18next';
import type { Language } from './languages';

// Each is a file of its own in the web build. A DOM component can't hold an `import()`, so none may import this.
const CATALOGUES: Record<Language, () => Promise<object>> = {
  en: () => import('./en'),
  es: () => import('./es'),
};

export async function loadLanguage(i18n: I18n, language: Language) {
  if (i18n.hasResourceBundle(language, 'translation')) return;
  i18n.addResourceBundle(language, 'translation', { ...(await CATALOGUES[language]()) });
}
