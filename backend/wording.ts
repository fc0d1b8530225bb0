import { createI18n, DEFAULT_LANGUAGE, type Language } from '@pathlamp/locales/i18n';
import type { Translate } from '@pathlamp/locales/message';

const i18n = createI18n();

export const translatorFor = (language: Language = DEFAULT_LANGUAGE): Translate => i18n.getFixedT(language);
