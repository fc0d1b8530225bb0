import { createI18n } from '@pathlamp/locales/i18n';
import { DEFAULT_LANGUAGE, type Language, LANGUAGES } from '@pathlamp/locales/languages';
import { loadLanguage } from '@pathlamp/locales/loadLanguage';
import type { Translate } from '@pathlamp/locales/message';

const i18n = createI18n();
await Promise.all(LANGUAGES.map((language) => loadLanguage(i18n, language)));

export const translatorFor = (language: Language = DEFAULT_LANGUAGE): Translate => i18n.getFixedT(language);

/** For a link from a mail to one of the server's own pages, so that it opens in the mail's language. */
export const inLanguage = (url: string, language: Language) =>
  language === DEFAULT_LANGUAGE ? url : `${url}?lang=${language}`;
