import type { BibleCredit } from '@pathlamp/domain/bibles/passage';
import type { Database } from '../../platform/database';

export interface StoredBible extends BibleCredit {
  books: string[];
  bookNames: Record<string, string>;
  verseCount: number;
}

export const creditColumns = 'b.id, b.name, b.language, b.notice, b.book_names AS "bookNames"';
const bibleColumns = `${creditColumns}, b.books, b.verse_count AS "verseCount"`;

/** Among equals, a whole Bible goes before a part of one, and then the first that was added. */
const USUAL_ORDER = 'cardinality(b.books) < 66, b.added_at, b.id';

/** The id of the Bible in which the person `$1` reads the course `c`. */
export const readersBible = `coalesce(
  (SELECT bible_id FROM users WHERE id = $1),
  (SELECT b.id FROM bibles b ORDER BY b.language <> c.language, ${USUAL_ORDER} LIMIT 1))`;

/** Which Bible to use: this very one, or else one in this language, or else this person's choice, or else any. */
export interface BibleWish {
  bibleId?: string;
  language?: string;
  userId?: string;
}

export const wishValues = ({ bibleId, language, userId }: BibleWish) => [bibleId, language, userId];

/** The Bible `b` that best meets the wish in `$1` to `$3`. */
export const wishedBible = `(
  SELECT * FROM bibles b
  ORDER BY b.id IS DISTINCT FROM $1, b.language IS DISTINCT FROM $2,
           b.id IS DISTINCT FROM (SELECT bible_id FROM users WHERE id = $3), $2 IS NULL AND b.language <> 'en',
           ${USUAL_ORDER}
  LIMIT 1) b`;

export function selectBible(db: Database, wish: BibleWish) {
  return db.maybe<StoredBible>(`SELECT ${bibleColumns} FROM ${wishedBible}`, wishValues(wish));
}

export function selectBibles(db: Database, userId?: string) {
  return db.rows<StoredBible & { chosen: boolean }>(
    `SELECT ${bibleColumns}, EXISTS (SELECT FROM users WHERE id = $1 AND bible_id = b.id) AS chosen
     FROM bibles b ORDER BY b.language, ${USUAL_ORDER}`,
    [userId],
  );
}

/** Also for a database that has no tables yet. */
export async function selectBibleNames(db: Database) {
  const ready = await db.run(`SELECT WHERE to_regclass('bibles') IS NOT NULL`);
  return ready ? (await selectBibles(db)).map(({ name }) => name) : [];
}

export function insertBible(
  db: Database,
  bible: Omit<StoredBible, 'id' | 'notice'> & { notice?: string },
  now: Date,
) {
  return db.maybe<StoredBible>(
    `INSERT INTO bibles AS b (name, language, notice, books, book_names, verse_count, added_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT DO NOTHING RETURNING ${bibleColumns}`,
    [bible.name, bible.language, bible.notice, bible.books, bible.bookNames, bible.verseCount, now],
  );
}

export async function deleteBible(db: Database, name: string) {
  return (await db.run('DELETE FROM bibles WHERE lower(name) = lower($1)', [name])) > 0;
}

/** False if there is no such Bible. */
export async function saveBibleChoice(db: Database, userId: string, bibleId: string | null) {
  const saved = await db.run(
    `UPDATE users SET bible_id = $2
     WHERE id = $1 AND ($2::uuid IS NULL OR EXISTS (SELECT FROM bibles WHERE id = $2 FOR KEY SHARE))`,
    [userId, bibleId],
  );
  return saved > 0;
}
