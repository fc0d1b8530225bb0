import type { Verse } from '@pathlamp/domain/bibles/passage';
import type { UserCall } from '../../context';
import type { Database } from '../../platform/database';
import { insertBible, saveBibleChoice, selectBibles } from '../../queries/bibles/bibles';
import { insertVerses, type Opening } from '../../queries/bibles/verses';
import { notFound } from '../../refusal';
import type { BibleBook } from './bibleFiles';
import { referenceLanguage } from './books';
import { placeOf } from './spans';

/** How good a place to end a day's reading there is between two verses. */
function openingOf({ breaks = [] }: Verse, before = ''): Opening | null {
  const ending = before.slice(-10).replace(/[\s\p{Pf}\p{Pe}"']+$/u, '');
  if (/[,:;—]$/.test(ending)) return null;
  const kinds = new Set(breaks.filter(({ at }) => at === 0).map(({ kind }) => kind));
  if (kinds.has('heading') || kinds.has('title')) return 'section';
  // A question's answer is a new paragraph, but belongs to the same day.
  if (kinds.has('paragraph') || kinds.has('stanza')) return ending.endsWith('?') ? 'line' : 'paragraph';
  if (kinds.has('line')) return 'line';
  return /\p{Sentence_Terminal}$/u.test(ending) ? 'sentence' : null;
}

function rowsOf(verses: Verse[]) {
  return verses.map((content, index) => ({
    first: placeOf(content.chapter, content.verse),
    last: placeOf(content.chapter, content.lastVerse ?? content.verse),
    length: content.text.length,
    opens: openingOf(content, verses[index - 1]?.text),
    content,
  }));
}

interface NewBible {
  name: string;
  language: string;
  notice?: string;
}

/** Stores all of a Bible or none. Gives nothing if its name is taken. */
export function addBible(outer: Database, details: NewBible, books: BibleBook[], now: Date) {
  const needsOwnNames = referenceLanguage(details.language) !== details.language;
  const contents = {
    books: books.map(({ osis }) => osis),
    bookNames: Object.fromEntries(
      books.flatMap(({ osis, name }) => (needsOwnNames && name ? [[osis, name]] : [])),
    ),
    verseCount: books.reduce((count, { verses }) => count + verses.length, 0),
  };
  return outer.transaction(async (db) => {
    const bible = await insertBible(db, { ...details, ...contents }, now);
    if (!bible) return undefined;
    for (const { osis, verses } of books) await insertVerses(db, bible.id, osis, rowsOf(verses));
    return bible;
  });
}

function ownNameOf(language: string) {
  const name = new Intl.DisplayNames([language, 'en'], { type: 'language' }).of(language) ?? language;
  return name.replace(/^./u, (initial) => initial.toLocaleUpperCase(language));
}

export async function listBibles({ db, userId }: UserCall) {
  const bibles = await selectBibles(db, userId);
  return {
    items: bibles.map(({ id, name, language, notice }) => ({
      id,
      name,
      language,
      notice,
      languageName: ownNameOf(language),
    })),
    nextCursor: null,
    chosenId: bibles.find(({ chosen }) => chosen)?.id ?? null,
  };
}

export async function chooseBible({ db, userId }: UserCall, { bibleId }: { bibleId: string | null }) {
  if (!(await saveBibleChoice(db, userId, bibleId))) throw notFound('bible');
}
