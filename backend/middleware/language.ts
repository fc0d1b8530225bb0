import { DEFAULT_LANGUAGE, type Language, LANGUAGES } from '@pathlamp/locales/i18n';
import type { Request } from 'express';
import { translatorFor } from '../wording';

export function languageOf(request: Request) {
  const language = (request.acceptsLanguages(LANGUAGES) || DEFAULT_LANGUAGE) as Language;
  return { language, t: translatorFor(language) };
}
