import { createI18n, DEFAULT_LANGUAGE, type Language, LANGUAGES } from '@pathlamp/locales/i18n';
import { loadLanguage } from '@pathlamp/locales/loadLanguage';
import type { Translate } from '@pathlamp/locales/message';

const i18n = createI18n();
await Promise.all(LANGUAGES.map((language) => loadLanguage(i18n, language)));

export const translatorFor = (language: Language = DEFAULT_LANGUAGE): Translate => i18n.getFixedT(language);
