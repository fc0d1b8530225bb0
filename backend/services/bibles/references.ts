import type { Span } from '../../queries/bibles/verses';
import { BOOKS, REFERENCE_LANGUAGES, type ReferenceLanguage, referenceLanguage } from './books';
import { PARSERS, usualVerseCounts } from './parsers';
import { CHAPTER_END, chapterAt, placeOf } from './spans';

/** Where a text names verses. */
export interface Reference {
  from: number;
  to: number;
  spans: Span[];
}

/** A reference that names its book, and those after it that lean on it: “Rom. 8:1–4”, “28”. */
type Chain = [Reference, ...Reference[]];

/** Where Catholic, Orthodox or Hebrew numbering has more chapters than the usual. */
const MOST_CHAPTERS: Record<string, number> = { Esth: 16, Dan: 14, Joel: 4, Bar: 6 };
const BOOK_ORDER = BOOKS.map(({ osis }) => osis);

function pointOf(osis: string) {
  const [book = '', chapter, verse] = osis.replace('SgThree', 'PrAzar').split('.');
  return { index: BOOK_ORDER.indexOf(book), place: placeOf(Number(chapter), Number(verse)) };
}

/** One span for each book that a range runs through. There are none if it starts at a chapter that no Bible has. */
function spansOf(osis: string): Span[] {
  const [first = '', last = first] = osis.split('-');
  const [start, end] = [pointOf(first), pointOf(last)];
  const spans = BOOK_ORDER.slice(start.index, end.index + 1).map((book, index, books) => {
    const usual = usualVerseCounts(book).length;
    const endsHere = index === books.length - 1 && chapterAt(end.place) <= (MOST_CHAPTERS[book] ?? usual);
    return {
      book,
      from: index === 0 ? start.place : placeOf(1, 1),
      to: endsHere ? end.place : placeOf(usual, CHAPTER_END),
    };
  });
  return spans.every(({ from, to }) => from <= to) ? spans : [];
}

const LEANS_ON_THE_LAST =
  /^(?:(?:v|ch|cap)(?:[sv]*|ers\p{L}*|ap\p{L}*|[ií]tulos?)\.?\s*)?\d+(?:[a-e]|ff?)?(?:$|\s?[^\p{L}\d\s.]|\.\d|\s(?:to|through|al|ff?|y)\b)/iu;

function chainsIn(text: string, language: ReferenceLanguage, wholeBooks: boolean) {
  const parser = PARSERS[language].set_options({
    book_alone_strategy: wholeBooks ? 'full' : 'ignore',
    book_sequence_strategy: wholeBooks ? 'include' : 'ignore',
    book_range_strategy: wholeBooks ? 'include' : 'ignore',
  });
  // A dot ends an abbreviation, or else a sentence or a list's number: “1. John 3” isn't 1 John.
  const undotted = text.replace(/(?<=\p{L})\.(?=\s)/gu, ' ').replace(/(?<=\d)\.(?=\s)/g, '¶');
  // The library doesn't know the range “22 al 23”.
  parser.parse(undotted.replace(/(?<=\d\s)al(?=\s\d)/g, '--'));
  const chains: Chain[] = [];
  for (const { osis, indices } of parser.osis_and_indices()) {
    const [from = 0, to = 0] = indices;
    const reference = { from, to, spans: osis.split(',').flatMap(spansOf) };
    if (LEANS_ON_THE_LAST.test(text.slice(from, to))) chains.at(-1)?.push(reference);
    else chains.push([reference]);
  }
  return chains.filter(([{ spans }]) => spans.length > 0);
}

const CONTINENTAL =
  /(?<=\p{L}\.?\s?)(?<!Psalms\s|Salmos\s)\d{1,3},[1-9]\d{0,2}(?![,:]?\d|(?<=,[1-4])\s?\p{Lu})(?:[-–.]\d{1,3}(?:,\d{1,3})?|;\s?\d{1,3},\d{1,3})*/gu;

/** “Jn 3,16.18” is “Jn 3:16,18”, but “Jude 3,4” is two verses, so both spellings are tried. */
function spellingsOf(text: string) {
  const swapped = text.replace(CONTINENTAL, (numbers) => numbers.replaceAll(',', ':').replaceAll('.', ','));
  return swapped === text ? [text] : [swapped, text];
}

const languagesFrom = (first: string | undefined) => [
  ...new Set([referenceLanguage(first), ...REFERENCE_LANGUAGES]),
];

/** Where languages disagree, the longer reading is right: Spanish sees only “John 4:8” in “1 John 4:8”. */
function settle(text: string, rivals: Chain[]) {
  const taken = new Uint8Array(text.length);
  function take({ from, to, spans }: Reference) {
    const free = spans.length > 0 && !taken.subarray(from, to).includes(1);
    if (free) taken.fill(1, from, to);
    return free;
  }
  const chains = rivals
    .toSorted((a, b) => b[0].to - b[0].from - (a[0].to - a[0].from) || b.length - a.length)
    .filter(([first]) => take(first));
  return chains
    .flatMap(([first, ...others]) => [first, ...others.filter(take)])
    .sort((a, b) => a.from - b.from);
}

/** Short names of books that are also words or people's names. */
const ALSO_A_WORD =
  /^(?:\p{L}?[aeiouáéíóú]\p{L}?(?<!\p{L}{3})|act|bar|bel|can|dan|est|jon|mar|mat|number|pro|sam|sir|son|songs?|sus|tim)$/iu;
const COUNTS_SOMETHING =
  /^(?:\d|[,.]\d{3}|\s?%|(?:st|nd|rd|th)\b|\s?[ap]\.?m\b|\s(?:times|years?|months?|weeks?|days?|hours?|minutes?|people|others|more|veces|años?|meses|semanas?|días?|horas?|minutos?|personas)(?!\p{L}))/u;

/** Tells “Is 53:5” and “Job 2” from “Is 5 enough?” and “job 2”. */
function readsAsReference(words: string) {
  const [, name = '', numbers = ''] = /^(.\D*?)\s*(\d.*)$/su.exec(words) ?? [];
  if (!/\p{Lu}|^(?:psalm|salmo)/u.test(name)) return false;
  const endsSentence = BOOKS.some(({ names }) => name === `${names.en}.` || name === `${names.es}.`);
  return !(endsSentence || ALSO_A_WORD.test(name)) || /\d[:.,]\d/.test(numbers);
}

/** Ends at its last number, and not with a translation's name after it. */
function trimmed(text: string, reference: Reference) {
  const [words = ''] = /^.*\d(?:\s?ff?\b)?/s.exec(text.slice(reference.from, reference.to)) ?? [];
  return { ...reference, to: reference.from + words.length };
}

/** Verses of one chapter make one link, since a lone number is hard to tap. */
function joinWithinChapters(text: string, references: Reference[]) {
  const joined: Reference[] = [];
  for (const next of references) {
    const last = joined.at(-1);
    const [before, after] = [last?.spans.at(-1), next.spans[0]];
    const sameChapter =
      before && before.book === after?.book && chapterAt(before.to) === chapterAt(after.from);
    if (last && sameChapter && /^[a-e]?[\s,&]*(?:and|y)?\s*$/.test(text.slice(last.to, next.from))) {
      last.to = next.to;
      last.spans.push(...next.spans);
    } else joined.push(next);
  }
  return joined;
}

const NAME_THEN_NUMBER = /(?:\p{Lu}|psalm|salmo)\p{L}{0,16}\.?(?:\s\p{L}{2,9}\.?)?\s{0,2}\d/gu;

/** Counts whatever looks like a name and a number, which is far quicker than parsing. */
export const possibleReferences = (text: string) => text.match(NAME_THEN_NUMBER)?.length ?? 0;

/** The number in “Day 1 John 3” is the day's, and no part of the book's name. */
const NUMBER_OF_A_PART =
  /(?<=\b(?:Day|Week|Lesson|Session|Question|Part|Step|Día|Semana|Lección|Sesión|Pregunta|Parte|Paso)\s)[1-4](?=\s(?:John|Juan|Jn)\b)/g;

/** The references in a line of prose, in either language. Its own settles an abbreviation that both have. */
export function findReferences(text: string, language: string) {
  if (possibleReferences(text) === 0) return [];
  const spellings = spellingsOf(text.replace(NUMBER_OF_A_PART, '¶'));
  const chains = languagesFrom(language)
    .flatMap((each) => spellings.flatMap((spelling) => chainsIn(spelling, each, false)))
    .filter(([{ from, to }]) => readsAsReference(text.slice(from, to)));
  const references = settle(text, chains)
    .map((reference) => trimmed(text, reference))
    .filter(({ from, to }) => text.slice(from, to).includes(':') || !COUNTS_SOMETHING.test(text.slice(to)));
  return joinWithinChapters(text, references);
}

/** What is left of a text without its references. */
export function textAround(text: string, references: Reference[]) {
  const starts = [0, ...references.map(({ to }) => to)];
  return starts.map((start, index) => text.slice(start, references[index]?.from)).join(' ');
}

/** Reads what was typed as references, where “ruth” will do. Gives nothing unless all of it is understood. */
export function readReferences(typed: string, language: string | undefined) {
  const chains: Chain[] = [];
  for (const each of languagesFrom(language)) {
    chains.push(...spellingsOf(typed).flatMap((spelling) => chainsIn(spelling, each, true)));
    const references = settle(typed, chains);
    const unread = textAround(typed, references).replace(/\b(?:and|y|[a-e])\b/gi, '');
    if (references.length > 0 && !/[\p{L}\p{Pd}\d]/u.test(unread))
      return references.flatMap(({ spans }) => spans);
  }
  return undefined;
}
