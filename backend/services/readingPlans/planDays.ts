import type { PlanSource } from '@pathlamp/domain/readingPlans';
import { message } from '@pathlamp/locales/message';
import type { UserCall } from '../../context';
import type { Database } from '../../platform/database';
import type { StoredBible } from '../../queries/bibles/bibles';
import {
  measureBooks,
  selectParagraphStarts,
  type Span,
  type VerseMeasure,
} from '../../queries/bibles/verses';
import { invalid } from '../../refusal';
import { bookName, BOOKS } from '../bibles/books';
import { MAX_LESSON_VERSES } from '../bibles/lessonPassages';
import { usualVerseCounts } from '../bibles/parsers';
import { placeOf, verseAt } from '../bibles/spans';
import { divide, type MeasuredBook, unitsOf } from './divide';
import { readReadingList } from './readingList';

/** Leaves room for a Bible that has more verses than most. */
const MAX_DAY_VERSES = MAX_LESSON_VERSES - 100;
/** A list this short is read sooner than it is handed to another thread. */
const SHORT_LIST = 300;

/** With no Bible, a plan can still be made of the usual 66. */
export function booksIn(bible: StoredBible | undefined) {
  return BOOKS.filter(({ osis, part }) => (bible ? bible.books.includes(osis) : part !== 'extra'));
}

/** Without a Bible, all that is known of a chapter is how many verses it has. */
function byChapters(book: string): MeasuredBook {
  const verses = usualVerseCounts(book).map((count, index): VerseMeasure => [
    placeOf(index + 1, 1),
    placeOf(index + 1, count),
    count,
    null,
  ]);
  return { book, verses };
}

const hasParagraphs = ({ verses }: MeasuredBook) =>
  verses.some(([first, , , opens]) => verseAt(first) > 1 && opens && opens !== 'sentence');

/** Some Bibles mark no paragraphs. Their days end where another Bible has one or, failing that, with a sentence. */
async function byParagraphs(db: Database, bibleId: string, books: string[]): Promise<MeasuredBook[]> {
  const measured = await measureBooks(db, bibleId, books);
  const plain = measured.filter((book) => !hasParagraphs(book)).map(({ book }) => book);
  const borrowed = await selectParagraphStarts(db, plain);
  return measured.map(({ book, verses }) => {
    const mayOpen = (place: number) => plain.includes(book) && (borrowed.get(book)?.has(place) ?? true);
    return {
      book,
      verses: verses.map(([first, last, length, opens]) => [
        first,
        last,
        length,
        opens === 'sentence' && !mayOpen(first) ? null : opens,
      ]),
    };
  });
}

async function daysOfBooks(db: Database, bible: StoredBible | undefined, source: PlanSource) {
  const books = [...new Set(source.books)];
  if (books.length === 0 || !source.days) throw invalid(message('readingPlans.errors.nothingChosen'));
  const lacking = books.find((book) => !booksIn(bible).some(({ osis }) => osis === book));
  if (lacking !== undefined)
    throw invalid(message('readingPlans.errors.noSuchBook', { book: bookName(lacking, source) }));

  const units = unitsOf(bible ? await byParagraphs(db, bible.id, books) : books.map(byChapters));
  if (source.days > units.length)
    throw invalid(message('readingPlans.errors.tooManyDays', { count: units.length }));
  return divide(units, source.days);
}

function usualVersesIn({ book, from, to }: Span) {
  return usualVerseCounts(book).reduce((sum, count, index) => {
    const shared = Math.min(to, placeOf(index + 1, count)) - Math.max(from, placeOf(index + 1, 1)) + 1;
    return sum + Math.max(0, shared);
  }, 0);
}

async function daysOfList({ workers }: UserCall, list: string, { language, books }: PlanSource) {
  if (books) throw invalid(message('readingPlans.errors.nothingChosen'));
  const task = { list, language };
  return list.length <= SHORT_LIST ? readReadingList(task) : workers.run('readReadingList', task);
}

/** Each day's readings. */
export async function planDays(call: UserCall, bible: StoredBible | undefined, source: PlanSource) {
  const days = await (source.list === undefined
    ? daysOfBooks(call.db, bible, source)
    : daysOfList(call, source.list, source));
  const tooLong = days.findIndex(
    (readings) => readings.reduce((sum, span) => sum + usualVersesIn(span), 0) > MAX_DAY_VERSES,
  );
  if (tooLong >= 0)
    throw invalid(message('readingPlans.errors.dayTooLong', { day: tooLong + 1, max: MAX_DAY_VERSES }));
  return days;
}
