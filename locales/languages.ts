/** Each folder here, named in its own language. */
export const LANGUAGE_NAMES = { en: 'English', es: 'Español' };

export type Language = keyof typeof LANGUAGE_NAMES;
export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];
export const DEFAULT_LANGUAGE: Language = 'en';

/** A course may be in a language that the app isn't. That one goes by its code. */
export const languageName = (code: string) =>
  (LANGUAGE_NAMES as Record<string, string>)[code] ?? code.toUpperCase();
