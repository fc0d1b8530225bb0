import type { Span, VerseMeasure } from '../../queries/bibles/verses';
import { chapterAt, endOfChapter, placeOf, startOfChapter, usualLastVerse, verseAt } from '../bibles/spans';

export interface MeasuredBook {
  book: string;
  verses: VerseMeasure[];
}

/** What it costs to end a day before each kind of opening, as a share of a day's length. */
const COSTS = { book: 0, chapter: 0.1, section: 0.15, paragraph: 0.3, line: 0.45, sentence: 0.45 };

/** Verses that stay together on one day. */
interface Unit extends Span {
  opens: keyof typeof COSTS;
  length: number;
}

/** Cuts books wherever a day may end. */
export function unitsOf(books: MeasuredBook[]) {
  const units: Unit[] = [];
  for (const { book, verses } of books) {
    let unit: Unit | undefined;
    for (const [first, last, length, opening] of verses) {
      const newChapter = !unit || chapterAt(first) > chapterAt(unit.to);
      // Verses past a chapter's usual end go with the reading that reaches it, whatever the Bible.
      const within = verseAt(first) <= (usualLastVerse(book, first) ?? 0) ? opening : null;
      const opens = newChapter ? 'chapter' : within;
      if (!unit || opens) {
        // A verse that this Bible lacks gets a day all the same, since the reader's may have it.
        const from = unit && !newChapter ? unit.to + 1 : startOfChapter(first);
        unit = { book, from, to: last, opens: unit && opens ? opens : 'book', length: 0 };
        units.push(unit);
      }
      unit.to = last;
      unit.length += length;
    }
  }
  return units;
}

/** Where the day that begins at `start` ends best, no later than `latest`. */
function endOfDay(units: Unit[], start: number, latest: number, target: number) {
  let best = { end: latest, cost: Infinity };
  let length = 0;
  for (let end = start + 1; end <= latest && length / target - 1 < best.cost; end++) {
    length += units[end - 1]?.length ?? 0;
    const cost = Math.abs(length / target - 1) + COSTS[units[end]?.opens ?? 'book'];
    if (cost < best.cost) best = { end, cost };
  }
  return best.end;
}

function toChapterEnd({ book, from, to }: Span): Span {
  if (verseAt(from) === 1) return { book, from, to: endOfChapter(to) };
  return { book, from, to: Math.max(to, placeOf(chapterAt(to), usualLastVerse(book, to) ?? 0)) };
}

/** One reading for each book that a day touches. */
function readingsOf(day: Unit[], next: Unit | undefined) {
  const byBook = new Map<string, Span>();
  for (const { book, from, to } of day) byBook.set(book, { book, from: byBook.get(book)?.from ?? from, to });
  return [...byBook.values()].map((span) =>
    span.book === next?.book && next.opens !== 'chapter' ? span : toChapterEnd(span),
  );
}

const lengthOf = (units: Unit[]) => units.reduce((sum, { length }) => sum + length, 0);

/** Shares the units among `days`, of which there are no more than units. As many days as chapters get one each. */
export function divide(units: Unit[], days: number): Span[][] {
  const chapterStarts = units.flatMap(({ from }, index) => (verseAt(from) === 1 ? index : []));
  const plan: Span[][] = [];
  let [start, unread] = [0, lengthOf(units)];
  for (let left = days; left > 0; left--) {
    const byChapter = chapterStarts.length === days ? chapterStarts[plan.length + 1] : undefined;
    const end =
      left === 1
        ? units.length
        : (byChapter ?? endOfDay(units, start, units.length - left + 1, unread / left));
    const day = units.slice(start, end);
    plan.push(readingsOf(day, units[end]));
    [start, unread] = [end, unread - lengthOf(day)];
  }
  return plan;
}
