import type { Course } from '@pathlamp/domain/courses';
import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import { shortened } from '@pathlamp/domain/fields';
import { html } from '@pathlamp/domain/html';
import type { PlanSource, readingPlansApi } from '@pathlamp/domain/readingPlans';
import type { UserCall } from '../../context';
import type { Database } from '../../platform/database';
import { selectBible, type StoredBible } from '../../queries/bibles/bibles';
import { measureRanges, type Span } from '../../queries/bibles/verses';
import { insertCourse, lockCourse, recountCourse } from '../../queries/courses/courses';
import { makeReadingPlan } from '../../queries/readingPlans/readingPlans';
import { found } from '../../refusal';
import { bookName, type Naming, referenceLanguage } from '../bibles/books';
import { referencesOf } from '../bibles/lessonPassages';
import { READING_SENTENCE } from '../bibles/lessonReferences';
import { asReading, labelOf } from '../bibles/spans';
import { booksIn, planDays } from './planDays';

const MAX_TITLE = 100;
/** As the lessons table reckons it. */
const CHARACTERS_A_SECOND = 15;

const namingFor = (language: string, bible: StoredBible | undefined): Naming =>
  bible?.language === language ? bible : { language };

/** How many characters each day's readings have. */
async function lengthsOf(db: Database, bible: StoredBible | undefined, days: Span[][]) {
  const sizes = bible ? await measureRanges(db, bible.id, days.flat().map(asReading)) : [];
  return days.map((readings) =>
    sizes.splice(0, readings.length).reduce((sum, { length }) => sum + length, 0),
  );
}

async function lessonsOf(call: UserCall, source: PlanSource) {
  const bible = await selectBible(call.db, source);
  const days = await planDays(call, bible, source);
  const lengths = await lengthsOf(call.db, bible, days);
  const language = referenceLanguage(source.language);
  const naming = namingFor(source.language, bible);
  const paragraph = (span: Span) => html`<p>${READING_SENTENCE[language](labelOf(span, { language }))}</p>`;
  return days.map((readings, index) => ({
    title: shortened(readings.map((span) => labelOf(span, naming)).join('; '), MAX_TITLE),
    bodyHtml: html`${readings.map(paragraph)}`.markup,
    readingLength: lengths[index] ?? 0,
  }));
}

export async function listBooks({ db }: UserCall, { language }: { language: string }) {
  const bible = await selectBible(db, { language });
  const naming = namingFor(language, bible);
  const items = booksIn(bible).map(({ osis, part }) => ({ osis, part, name: bookName(osis, naming) }));
  return { items, nextCursor: null };
}

export async function previewPlan(call: UserCall, source: PlanSource) {
  const days = (await lessonsOf(call, source)).map(({ title, readingLength }) => ({
    title,
    lengthSec: Math.ceil(readingLength / CHARACTERS_A_SECOND) || null,
  }));
  return { days };
}

export async function createPlan(
  call: UserCall,
  { title, churchId = null, ...source }: ParsedInputOf<typeof readingPlansApi.create>,
) {
  const lessons = await lessonsOf(call, source);
  const details = {
    title,
    description: '',
    topic: 'other',
    coverKey: null,
    language: source.language,
  } as const;
  return call.db.transaction(async (db) => {
    const { id } = await insertCourse(db, { ...details, churchId, authorId: call.userId }, call.now);
    await makeReadingPlan(db, id, lessons);
    await recountCourse(db, id, call.now);
    return found(await lockCourse(db, id, 'shared'), 'course');
  });
}

/** The characters that a plan's day shows beyond its stored text, which count towards its time to read. */
export async function readingLengthOf(call: UserCall, { language, isReadingPlan }: Course, bodyHtml: string) {
  const bible = isReadingPlan && (await selectBible(call.db, { language }));
  if (!bible) return 0;
  const { readings, spans } = await referencesOf(call, { bodyHtml, texts: [], language, isReadingPlan });
  const shown = readings.flatMap(({ osis }) => osis.flatMap((each) => spans[each] ?? []));
  const [length = 0] = await lengthsOf(call.db, bible, [shown]);
  return length;
}
