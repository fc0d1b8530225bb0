import type { Span } from '../../queries/bibles/verses';
import { bookName, type Naming } from './books';
import { usualVerseCounts } from './parsers';

/** In place of a verse's number: to the end of the chapter, however long a Bible makes it. */
export const CHAPTER_END = 999;

/** A chapter and a verse as one number, which sorts as they do. */
export const placeOf = (chapter: number, verse: number) => chapter * 1000 + verse;
export const chapterAt = (place: number) => Math.floor(place / 1000);
export const verseAt = (place: number) => place % 1000;
export const startOfChapter = (place: number) => placeOf(chapterAt(place), 1);
export const endOfChapter = (place: number) => placeOf(chapterAt(place), CHAPTER_END);

export const hasOneChapter = (book: string) => usualVerseCounts(book).length === 1;

/** The last verse that most Bibles have in this place's chapter. */
export const usualLastVerse = (book: string, place: number) => usualVerseCounts(book)[chapterAt(place) - 1];

export const isWholeChapters = ({ from, to }: Span) => verseAt(from) === 1 && verseAt(to) === CHAPTER_END;

export const wholeChapters = ({ book, from, to }: Span): Span => ({
  book,
  from: startOfChapter(from),
  to: endOfChapter(to),
});

/** Puts a verse's number to an open end. */
function numberedEnd({ book, from, to }: Span) {
  if (verseAt(to) !== CHAPTER_END) return to;
  return Math.max(from, placeOf(chapterAt(to), usualLastVerse(book, to) ?? 1));
}

const range = (first: string | number, last: string | number, dash: string) =>
  first === last ? `${first}` : `${first}${dash}${last}`;

export function osisOf(span: Span) {
  const whole = isWholeChapters(span);
  const name = (place: number) => `${span.book}.${chapterAt(place)}${whole ? '' : `.${verseAt(place)}`}`;
  return range(name(span.from), name(numberedEnd(span)), '-');
}

/** As a person writes it. In English and Spanish, it reads back as the same verses. */
export function labelOf(span: Span, naming: Naming) {
  const { book, from } = span;
  const to = numberedEnd(span);
  const [first, last] = [chapterAt(from), chapterAt(to)];
  const name = bookName(book, naming, { oneChapter: first === last });
  const verses = range(verseAt(from), verseAt(to), '–');
  if (book === 'Ps151') return `${name}:${verses}`;
  // “Jude 1” would be all of it.
  if (hasOneChapter(book)) return `${name} ${verses === '1' ? '1:1' : verses}`;
  if (isWholeChapters(span)) return `${name} ${range(first, last, '–')}`;
  return first === last
    ? `${name} ${first}:${verses}`
    : `${name} ${first}:${verseAt(from)}–${last}:${verseAt(to)}`;
}

/** A reading that reaches its chapter's usual end takes any further verses that the reader's Bible has there. */
export function asReading(span: Span): Span {
  const reachesEnd = verseAt(span.to) >= (usualLastVerse(span.book, span.to) ?? CHAPTER_END);
  return reachesEnd ? { ...span, to: endOfChapter(span.to) } : span;
}
