import { cleanLine } from '@pathlamp/domain/fields';
import { MAX_LESSONS } from '@pathlamp/domain/lessons';
import { message } from '@pathlamp/locales/message';
import { invalid } from '../../refusal';
import { readReferences } from '../bibles/references';

const MAX_LINE_LENGTH = 300;
const MAX_READINGS_A_DAY = 12;
const QUOTED_LENGTH = 60;

const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary|rero)?|mar(?:ch|zo)?|a[pb]r(?:il)?|mayo?|jun(?:e|io)?|jul(?:y|io)?|aug(?:ust)?|ago(?:sto)?|' +
  'sep(?:t|tember|tiembre)?|oct(?:ober|ubre)?|nov(?:ember|iembre)?|dec(?:ember)?|dic(?:iembre)?|ene(?:ro)?)\\b\\.?';

const LABELS = [
  '[-*•☐]',
  '(?:day|d[ií]a|week|semana)\\s*\\d+',
  '(?:mon|tues|wednes|thurs|fri|satur|sun)day|lunes|martes|mi[eé]rcoles|jueves|viernes|s[aá]bado|domingo',
  '\\d{1,4}[-/.]\\d{1,2}(?:[-/.]\\d{1,4})?',
  // “Mar 1” is a date only if a reading follows it.
  `${MONTH} \\d{1,2}(?:st|nd|rd|th)?(?=:?\\s[\\s–—-]*\\d?\\s?\\p{L})`,
  `\\d{1,2} (?:de )?${MONTH}`,
  // A list's number, and not that of 1 John.
  '\\d+(?=[.):,\\t]| [-–—])',
];

/** What printed plans and spreadsheets put before a day's readings. */
const DAY_LABEL = new RegExp(`^\\s*(?:(?:${LABELS.join('|')})[\\s.,:)–—-]*){1,3}`, 'iu');

/** Reads a pasted list, a day to a line. Blank lines don't count, and any other that isn't understood is refused. */
export function readReadingList({ list, language }: { list: string; language: string }) {
  const lines = list
    .split(/\r\n?|\n/)
    .map((text, index) => ({ text, line: index + 1 }))
    .filter(({ text }) => cleanLine(text));
  if (lines.length === 0) throw invalid(message('readingPlans.errors.emptyList'));
  if (lines.length > MAX_LESSONS)
    throw invalid(message('readingPlans.errors.listTooLong', { max: MAX_LESSONS }));

  return lines.map(({ text, line }) => {
    const readings =
      text.length <= MAX_LINE_LENGTH &&
      readReferences(
        cleanLine(
          text
            .normalize()
            .replace(DAY_LABEL, '')
            .replace(/[\t|+/]/g, '; '),
        ),
        language,
      );
    if (!readings) {
      const quoted = cleanLine(text.slice(0, QUOTED_LENGTH));
      throw invalid(message('readingPlans.errors.unreadLine', { line, text: quoted }));
    }
    if (readings.length > MAX_READINGS_A_DAY)
      throw invalid(message('readingPlans.errors.crowdedLine', { line, max: MAX_READINGS_A_DAY }));
    return readings;
  });
}
