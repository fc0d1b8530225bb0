import type { biblesApi } from '@pathlamp/domain/bibles';
import type { Passage, Verse } from '@pathlamp/domain/bibles/passage';
import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import { message } from '@pathlamp/locales/message';
import type { UserCall } from '../../context';
import type { Database } from '../../platform/database';
import type { BibleWish } from '../../queries/bibles/bibles';
import { selectVerses, type Span } from '../../queries/bibles/verses';
import { found, invalid } from '../../refusal';
import type { Naming } from './books';
import { readReferences } from './references';
import {
  asReading,
  CHAPTER_END,
  chapterAt,
  isWholeChapters,
  labelOf,
  osisOf,
  placeOf,
  verseAt,
  wholeChapters,
} from './spans';

/** Enough for Psalm 119. */
const MAX_PASSAGE_VERSES = 200;
const MAX_PASSAGES_ASKED = 30;

export interface WantedPassage {
  span: Span;
  /** A plan's reading, which isn't cut at `MAX_PASSAGE_VERSES`. */
  inFull?: boolean;
}

const placeAfter = ({ chapter, verse, lastVerse = verse }: Verse) => placeOf(chapter, lastVerse) + 1;

/** The parts of a span that the verses leave out. A chapter may end early, unless its last verses were named. */
function gapsIn({ book, from, to }: Span, verses: Verse[], complete: boolean) {
  const gaps: Span[] = [];
  let next = from;
  function reach(end: number) {
    const runsOver = chapterAt(end) > chapterAt(next) || verseAt(end) === CHAPTER_END;
    const start = runsOver && next !== from ? placeOf(chapterAt(next) + 1, 1) : next;
    if (start <= end) gaps.push({ book, from: start, to: end });
  }
  for (const each of verses) {
    reach(each.verse === 1 ? placeOf(each.chapter - 1, CHAPTER_END) : placeOf(each.chapter, each.verse - 1));
    next = placeAfter(each);
  }
  if (complete) reach(to);
  return gaps;
}

/** `restFrom` is where it goes on, if it was cut short. */
function passageOf(span: Span, verses: Verse[], restFrom: number | undefined, naming: Naming): Passage {
  return {
    osis: osisOf(span),
    label: labelOf(span, naming),
    verses,
    missing: gapsIn(span, verses, !restFrom).map((gap) => labelOf(gap, naming)),
    rest: restFrom ? osisOf({ ...span, from: restFrom }) : null,
    chapters: isWholeChapters(span) ? null : osisOf(wholeChapters(span)),
  };
}

/** Fills the passages in turn until `maxVerses` are used up. Gives nothing if there is no Bible. */
export async function loadPassages(
  db: Database,
  wish: BibleWish,
  wanted: WantedPassage[],
  maxVerses: number,
) {
  // One verse past each limit shows whether there is more.
  const ranges = wanted.map(({ span, inFull }) =>
    inFull ? { ...asReading(span), limit: maxVerses + 1 } : { ...span, limit: MAX_PASSAGE_VERSES + 1 },
  );
  const limit = maxVerses + Math.ceil(maxVerses / MAX_PASSAGE_VERSES) + 1;
  const result = await selectVerses(db, wish, ranges, limit);
  if (!result) return undefined;

  const { verses: byRange, bookNames, ...bible } = result;
  let room = maxVerses;
  const passages = wanted.map(({ span, inFull }, index) => {
    const all = byRange[index] ?? [];
    const verses = all.slice(0, inFull ? room : Math.min(room, MAX_PASSAGE_VERSES));
    const next = all[verses.length];
    const restFrom = room === 0 ? span.from : next && placeOf(next.chapter, next.verse);
    room -= verses.length;
    return passageOf(span, verses, restFrom, result);
  });
  return { bible, passages };
}

export async function getPassages(
  { db, userId }: UserCall,
  { ref, cursor, ...wish }: ParsedInputOf<typeof biblesApi.passages>,
) {
  const spans = readReferences(cursor || ref, wish.language);
  if (!spans) throw invalid(message('bibles.errors.notAReference'));
  if (spans.length > MAX_PASSAGES_ASKED)
    throw invalid(message('bibles.errors.tooManyPassages', { max: MAX_PASSAGES_ASKED }));
  const wanted = spans.map((span) => ({ span }));
  const { bible, passages } = found(
    await loadPassages(db, { ...wish, userId }, wanted, MAX_PASSAGE_VERSES),
    'bible',
  );
  return {
    items: passages
      .filter(({ verses, rest }) => verses.length > 0 || !rest)
      .map((passage) => ({ ...passage, bible })),
    nextCursor: passages.flatMap(({ rest }) => rest ?? []).join(';') || null,
  };
}
