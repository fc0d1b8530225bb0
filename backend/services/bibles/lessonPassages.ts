import type { biblesApi } from '@pathlamp/domain/bibles';
import { NO_SCRIPTURE, type Scripture } from '@pathlamp/domain/bibles/passage';
import { questionTexts } from '@pathlamp/domain/bibles/questionTexts';
import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import type { Lesson, LessonWithPassages } from '@pathlamp/domain/lessons';
import type { UserCall } from '../../context';
import {
  type FoundReferences,
  saveLessonReferences,
  selectReadingContext,
} from '../../queries/bibles/lessonReferences';
import { findLessonReferences, type LessonWording } from './lessonReferences';
import { loadPassages } from './passages';
import { possibleReferences } from './references';

/** About 300 KB, and enough for a day of the whole Bible in a month. */
export const MAX_LESSON_VERSES = 1500;

/** Up to here, finding references takes less time than handing them to another thread. */
const LITTLE = { characters: 8000, parsed: 800, references: 8 };

/** The parser reads all of a paragraph that may hold a reference, and is slow over words such as “is” and “am”. */
function isLittle(wording: string) {
  if (wording.length > LITTLE.characters) return false;
  const paragraphs = wording.split('</p>').map((markup) => markup.replace(/<[^<>]*>/g, ''));
  const parsed = paragraphs.filter(possibleReferences).join('\n');
  return parsed.length <= LITTLE.parsed && possibleReferences(parsed) <= LITTLE.references;
}

export async function referencesOf({ workers }: UserCall, wording: LessonWording) {
  const all = [wording.bodyHtml, ...wording.texts].join('\n');
  return isLittle(all) ? findLessonReferences(wording) : workers.run('findLessonReferences', wording);
}

async function scriptureOf(
  { db }: UserCall,
  bibleId: string,
  { spans, ...passageLinks }: FoundReferences,
): Promise<Scripture> {
  const { readings, body, questions } = passageLinks;
  const inFull = new Set(readings.flatMap(({ osis }) => osis));
  const links = [...readings, ...body, ...questions.flatMap((question) => question.links)];
  const named = [...new Set(links.flatMap(({ osis }) => osis))];
  // Readings come first and then the shortest, so that a few whole books don't use up the room.
  const wanted = named
    .flatMap((osis) => (spans[osis] ? { span: spans[osis], inFull: inFull.has(osis) } : []))
    .sort((a, b) => +b.inFull - +a.inFull || a.span.to - a.span.from - (b.span.to - b.span.from));
  const loaded = await loadPassages(db, { bibleId }, wanted, MAX_LESSON_VERSES);
  if (!loaded) return NO_SCRIPTURE;
  const byOsis = new Map(loaded.passages.map((passage) => [passage.osis, passage]));
  return { bible: loaded.bible, passages: named.flatMap((osis) => byOsis.get(osis) ?? []), passageLinks };
}

/** Adds a lesson's passages. Those of wording that isn't `shown` stay out, since they could give a test's key away. */
export async function withPassages(
  call: UserCall,
  whole: Lesson,
  shown = whole,
): Promise<LessonWithPassages> {
  const context = await selectReadingContext(call.db, call.userId, whole.courseId, whole);
  if (!context?.bibleId) return { ...shown, ...NO_SCRIPTURE };

  const { bibleId, found: stored, ...course } = context;
  const found =
    stored ??
    (await referencesOf(call, {
      ...course,
      bodyHtml: whole.bodyHtml,
      texts: questionTexts(whole.questions),
    }));
  if (!stored) await saveLessonReferences(call.db, whole, course.language, found);

  const visible = new Set(questionTexts(shown.questions));
  const questions = found.questions.filter(({ text }) => visible.has(text));
  return { ...shown, ...(await scriptureOf(call, bibleId, { ...found, questions })) };
}

export async function previewPassages(
  call: UserCall,
  { courseId, ...wording }: ParsedInputOf<typeof biblesApi.preview>,
) {
  const context = await selectReadingContext(call.db, call.userId, courseId);
  if (!context?.bibleId) return NO_SCRIPTURE;
  return scriptureOf(call, context.bibleId, await referencesOf(call, { ...context, ...wording }));
}
