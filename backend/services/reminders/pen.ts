import { DEFAULT_LANGUAGE, type Language } from '@pathlamp/locales/i18n';
import { translatorFor } from '../../wording';

const dayFormats: Partial<Record<Language, Intl.DateTimeFormat>> = {};

/** The words and dates of one reader's language, from which all of their mail is written. */
export function penFor(language: Language = DEFAULT_LANGUAGE) {
  const t = translatorFor(language);
  const options = { weekday: 'long', day: 'numeric', month: 'long', timeZone: 'UTC' } as const;
  const days = (dayFormats[language] ??= new Intl.DateTimeFormat(t('formats.locale'), options));
  return { language, t, formatDay: (day: string) => days.format(new Date(day)) };
}

export type Pen = ReturnType<typeof penFor>;
