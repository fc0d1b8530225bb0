import type { Verse } from '@pathlamp/domain/bibles/passage';
import type { Database } from '../../platform/database';
import { type BibleWish, creditColumns, type StoredBible, wishedBible, wishValues } from './bibles';

/** The largest unit that begins with a verse, short of a chapter. */
export type Opening = 'section' | 'paragraph' | 'line' | 'sentence';

/** A verse without its words: its first and last place, and how many characters it has. */
export type VerseMeasure = [first: number, last: number, length: number, opens: Opening | null];

interface VerseRow {
  first: number;
  last: number;
  length: number;
  opens: Opening | null;
  content: Verse;
}

export async function insertVerses(db: Database, bibleId: string, book: string, rows: VerseRow[]) {
  await db.run(
    `INSERT INTO bible_verses (bible_id, book, first_place, last_place, length, opens, content)
     SELECT $1, $2, v.* FROM json_to_recordset($3) v (first integer, last integer, length integer, opens text, content json)`,
    [bibleId, book, JSON.stringify(rows)],
  );
}

/** A run of verses in one book, between two places. */
export interface Span {
  book: string;
  from: number;
  to: number;
}

const rangeValues = (ranges: Span[]) =>
  (['book', 'from', 'to'] as const).map((field) => ranges.map((range) => range[field]));

/** Joined verses may reach past either end of the range `r`, but never out of their chapter. */
const IN_RANGE = `v.book = r.book AND v.first_place <= r.last
  AND v.last_place BETWEEN r.first AND r.last / 1000 * 1000 + 999`;

/** The verses of each range, by its index. Once there are `limit` in all, later ranges aren't read. */
export function selectVerses(
  db: Database,
  wish: BibleWish,
  ranges: (Span & { limit: number })[],
  limit: number,
) {
  // The subqueries hide the values from the planner, which would otherwise plan every call anew.
  return db.maybe<Omit<StoredBible, 'books' | 'verseCount'> & { verses: Record<number, Verse[]> }>(
    `SELECT ${creditColumns}, (
       SELECT coalesce(json_object_agg(turn - 1, verses), '{}') FROM (
         SELECT turn, json_agg(content ORDER BY last_place) AS verses FROM (
           SELECT r.turn, v.last_place, v.content
           FROM unnest((SELECT $4::text[]), (SELECT $5::integer[]), (SELECT $6::integer[]), (SELECT $7::integer[]))
                  WITH ORDINALITY r (book, first, last, most, turn),
                LATERAL (SELECT last_place, content FROM bible_verses v WHERE v.bible_id = b.id AND ${IN_RANGE}
                         ORDER BY last_place LIMIT r.most) v
           ORDER BY r.turn, v.last_place LIMIT (SELECT $8::integer)) taken
         GROUP BY turn) ranges) AS verses
     FROM ${wishedBible}`,
    [...wishValues(wish), ...rangeValues(ranges), ranges.map((range) => range.limit), limit],
  );
}

/** How many characters each range has, in their order. */
export function measureRanges(db: Database, bibleId: string, ranges: Span[]) {
  return db.rows<{ length: number }>(
    `SELECT size.* FROM unnest($2::text[], $3::integer[], $4::integer[]) WITH ORDINALITY r (book, first, last, turn),
       LATERAL (SELECT coalesce(sum(length), 0) AS length
                FROM bible_verses v WHERE v.bible_id = $1 AND ${IN_RANGE}) size
     ORDER BY r.turn`,
    [bibleId, ...rangeValues(ranges)],
  );
}

export function measureBooks(db: Database, bibleId: string, books: string[]) {
  return db.rows<{ book: string; verses: VerseMeasure[] }>(
    `SELECT book, json_agg(json_build_array(first_place, last_place, length, opens) ORDER BY last_place) AS verses
     FROM bible_verses WHERE bible_id = $1 AND book = ANY ($2) GROUP BY book ORDER BY array_position($2, book)`,
    [bibleId, books],
  );
}

/** By book, the places at which any Bible starts a paragraph. */
export async function selectParagraphStarts(db: Database, books: string[]) {
  const rows = await db.rows<{ book: string; places: number[] }>(
    `SELECT book, json_agg(DISTINCT first_place) AS places FROM bibles b JOIN bible_verses ON bible_id = b.id
     WHERE book = ANY ($1) AND opens IN ('section', 'paragraph') AND first_place % 1000 > 1 GROUP BY book`,
    [books],
  );
  return new Map(rows.map(({ book, places }) => [book, new Set(places)]));
}
