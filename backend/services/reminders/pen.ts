import type { Reader } from '@pathlamp/domain/reminders/reader';
import { DEFAULT_LANGUAGE } from '@pathlamp/locales/languages';
import { translatorFor } from '../../wording';

const AMERICAS = /^(America|US)\/|^Pacific\/Honolulu$/;
const dayFormats: Record<string, Intl.DateTimeFormat> = {};

/** The words and dates of one reader's language, from which all of their mail is written. */
export function penFor(reader: Pick<Reader, 'locale' | 'zone'>) {
  const language = reader.locale ?? DEFAULT_LANGUAGE;
  const t = translatorFor(language);
  const locale = t(AMERICAS.test(reader.zone) ? 'formats.localeInAmericas' : 'formats.locale');
  const options = { weekday: 'long', day: 'numeric', month: 'long', timeZone: 'UTC' } as const;
  const days = (dayFormats[locale] ??= new Intl.DateTimeFormat(locale, options));
  return { language, t, formatDay: (day: string) => days.format(new Date(day)) };
}

export type Pen = ReturnType<typeof penFor>;
