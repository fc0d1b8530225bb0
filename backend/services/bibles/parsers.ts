import { bcv_parser as Parser } from 'bible-passage-reference-parser';
import * as en from 'bible-passage-reference-parser/esm/lang/en.js';
import * as es from 'bible-passage-reference-parser/esm/lang/es.js';
import { BOOKS, type ReferenceLanguage } from './books';

const NEVER = /^(?!)/;

const SPANISH_ORDINALS: Record<string, string> = {
  1: '1(?:e?r[ao]|\\.?[ªºa])?|Primer[ao]?',
  2: '2(?:d[ao]|\\.?[ªºa])?|Segund[ao]',
  3: '3(?:e?r[ao]|\\.?[ªºa])?|Tercer[ao]?',
};

/** Untold, the library reads “Primera de Juan 4:8” as the Gospel. */
const SPANISH_NUMBERED_BOOKS = BOOKS.flatMap(({ osis, names }) => {
  const [number = '', name] = names.es.split(' ');
  const ordinal = SPANISH_ORDINALS[number];
  const between = '(?:(?:carta|ep[ií]stola|libro)\\s)?(?:(?:de|a)\\s(?:los\\s|san\\s)?)?';
  return ordinal ? { osis: [osis], regexp: new RegExp(`(?:${ordinal})\\s${between}${name}`) } : [];
});

function createParser(language: typeof en) {
  return new Parser(language).set_options({
    testaments: 'ona',
    ps151_strategy: 'b',
    // Bibles number differently, so it is for each to say what it lacks.
    passage_existence_strategy: 'b',
    osis_compaction_strategy: 'bcv',
    sequence_combination_strategy: 'separate',
    consecutive_combination_strategy: 'separate',
    end_range_digits_strategy: 'sequence',
    grammar: {
      ...language.grammar_options,
      // A number after a semicolon is a chapter, and one after a full stop or a space belongs to the sentence.
      c_sep_us: /^\s*;\s*/,
      cv_sep_us: /^(?:\s?:\s?|\.)/,
      cv_sep_weak: NEVER,
      sequence_us: /^(?:\s*(?:[,;&]|(?:and|y)(?=\s))\s*)+/i,
      range: /^\s*(?:[-‐‑−–—]+|(?:to|through)(?=\s))\s*/i,
      title: NEVER,
    },
  });
}

export const PARSERS: Record<ReferenceLanguage, Parser> = { en: createParser(en), es: createParser(es) };
PARSERS.es.add_books({ books: [...SPANISH_NUMBERED_BOOKS, { osis: ['Tob'], regexp: /Tob[ií]as/ }] });

const { chapters } = PARSERS.en.translation_info();
// Psalm 151 is a book of its own.
const VERSE_COUNTS: Partial<typeof chapters> = { ...chapters, Ps: chapters.Ps?.slice(0, 150) };

/** How many verses each of a book's chapters has in most Bibles. */
export const usualVerseCounts = (book: string): number[] => VERSE_COUNTS[book] ?? [];
