import { chooseLanguage } from '@pathlamp/locales/chooseLanguage';
import { DEFAULT_LANGUAGE, LANGUAGES } from '@pathlamp/locales/languages';
import type { Request } from 'express';
import { translatorFor } from '../wording';

/** A link can't set `Accept-Language`, so it says `?lang=` instead. */
export function languageOf(request: Request) {
  const wanted = [request.query.lang, ...request.acceptsLanguages()].filter((tag) => typeof tag === 'string');
  const namedLanguage = chooseLanguage(wanted, LANGUAGES);
  const language = namedLanguage ?? DEFAULT_LANGUAGE;
  return { language, namedLanguage, t: translatorFor(language) };
}
