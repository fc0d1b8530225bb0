import { type Course, needsItsOnlyLesson, ONLY_LESSON_MESSAGE } from '@pathlamp/domain/courses';
import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import { BODY_FORMAT, type lessonsApi, MAX_LESSONS } from '@pathlamp/domain/lessons';
import { isPlayable } from '@pathlamp/domain/media';
import { message } from '@pathlamp/locales/message';
import type { UserCall } from '../../context';
import { recountCourse } from '../../queries/courses/courses';
import {
  deleteLesson,
  insertLesson,
  type LessonContent,
  saveLesson,
  saveLessonOrder,
  selectLesson,
  selectLessonIds,
} from '../../queries/lessons/lessons';
import { planWithout } from '../../queries/pace/pace';
import type { CourseAccess } from '../../queries/permissions/access';
import { conflict, found, invalid } from '../../refusal';
import { withPassages } from '../bibles/lessonPassages';
import { assertCurrent, withCourseLock } from '../courses/courses';
import { attachMedia } from '../media/media';
import { asReadBy, changeTasks, NO_TASKS } from '../questions/lessonQuestions';
import { readingLengthOf } from '../readingPlans/readingPlans';
import { attachExtraFiles } from './lessonFiles';
import { cleanLessonHtml } from './lessonHtml';

type LessonChange = Omit<ParsedInputOf<typeof lessonsApi.update>, 'lessonId'> & {
  body: Awaited<ReturnType<typeof cleanBody>>;
};

const NO_MEDIA = { mediaKey: null, mediaType: 'none', mediaBytes: 0, durationSec: null } as const;
export const BLANK_LESSON: LessonContent = {
  title: '',
  bodyHtml: '',
  textLength: 0,
  handouts: [],
  extraFiles: [],
  ...NO_TASKS,
  ...NO_MEDIA,
};

/** A text this short is cleaned sooner than it is handed to another thread. */
const SHORT_HTML = 8000;

async function cleanBody({ workers }: UserCall, html: string | undefined) {
  if (html === undefined) return undefined;
  return html.length <= SHORT_HTML ? cleanLessonHtml(html) : workers.run('cleanLessonHtml', html);
}

async function mediaFields(call: UserCall, mediaKey: string | null, churchId: string | null) {
  if (!mediaKey) return NO_MEDIA;
  const { mediaType, bytes, durationSec } = await attachMedia(call, mediaKey, churchId);
  return { mediaKey, mediaType, mediaBytes: bytes, durationSec };
}

async function applyChange(
  call: UserCall,
  course: Course,
  lesson: LessonContent,
  change: LessonChange,
): Promise<LessonContent> {
  const { churchId } = course;
  const { title = lesson.title, body, mediaKey = lesson.mediaKey } = change;
  const changed = {
    ...lesson,
    title,
    ...body,
    ...(mediaKey !== lesson.mediaKey && (await mediaFields(call, mediaKey, churchId))),
  };
  if (body) changed.textLength += await readingLengthOf(call, course, body.bodyHtml);
  const { durationSec = changed.durationSec } = change;
  return {
    ...changed,
    ...changeTasks(changed, change),
    ...(await attachExtraFiles(call, churchId, changed, change.handouts)),
    durationSec: (isPlayable(changed.mediaType) && durationSec) || null,
  };
}

/** An editor that doesn't know tables and pictures drops them on opening a text, so its save would erase them. */
function assertEditorKeepsAll({ bodyHtml }: LessonContent, { body, bodyFormat = 1 }: LessonChange) {
  if (body && body.bodyHtml !== bodyHtml && bodyFormat < BODY_FORMAT && /<(table|img)\b/.test(bodyHtml))
    throw conflict('app_outdated', message('lessons.errors.appOutdated'));
}

export async function getLesson({ db }: UserCall, { lessonId }: { lessonId: string }) {
  return found(await selectLesson(db, lessonId), 'lesson');
}

export async function readLesson(call: UserCall, input: { lessonId: string }, course: CourseAccess) {
  const lesson = await getLesson(call, input);
  return withPassages(call, lesson, await asReadBy(call, course, lesson));
}

export async function addLesson(
  outer: UserCall,
  { courseId, ...fields }: ParsedInputOf<typeof lessonsApi.create>,
) {
  const body = await cleanBody(outer, fields.bodyHtml);
  const added = await withCourseLock(outer, courseId, async (call, course) => {
    const { lessonCount } = course;
    if (lessonCount >= MAX_LESSONS) throw invalid(message('lessons.errors.tooMany', { max: MAX_LESSONS }));
    const lesson = await insertLesson(
      call.db,
      courseId,
      lessonCount + 1,
      await applyChange(call, course, BLANK_LESSON, { ...fields, body }),
    );
    await recountCourse(call.db, courseId, call.now);
    return lesson;
  });
  return withPassages(outer, added);
}

export async function updateLesson(
  outer: UserCall,
  input: ParsedInputOf<typeof lessonsApi.update>,
  { courseId }: CourseAccess,
) {
  const body = await cleanBody(outer, input.bodyHtml);
  const updated = await withCourseLock(outer, courseId, async (call, course) => {
    const lesson = await getLesson(call, input);
    assertCurrent('lesson', lesson, input.version);
    assertEditorKeepsAll(lesson, { ...input, body });
    const saved = await saveLesson(
      call.db,
      lesson.id,
      await applyChange(call, course, lesson, { ...input, body }),
    );
    await recountCourse(call.db, courseId, call.now);
    return saved;
  });
  return withPassages(outer, updated);
}

export function removeLesson(
  outer: UserCall,
  input: ParsedInputOf<typeof lessonsApi.remove>,
  { courseId }: CourseAccess,
) {
  return withCourseLock(outer, courseId, async (call, course) => {
    const lesson = await getLesson(call, input);
    if (input.version && input.version !== lesson.version)
      throw conflict('stale_version', message('lessons.errors.changedBeforeDelete'));
    if (needsItsOnlyLesson(course)) throw conflict('only_lesson', ONLY_LESSON_MESSAGE);
    await planWithout(call.db, lesson.id, call.now);
    await deleteLesson(call.db, lesson);
    await recountCourse(call.db, courseId, call.now);
    return lesson;
  });
}

export function reorderLessons(
  call: UserCall,
  { courseId, lessonIds, replaces }: ParsedInputOf<typeof lessonsApi.reorder>,
) {
  return withCourseLock(call, courseId, async ({ db }) => {
    const wanted = new Set(lessonIds);
    const present = await selectLessonIds(db, courseId);
    if (replaces && ![replaces, lessonIds].some((order) => order.join() === present.join()))
      throw conflict('lessons_changed', message('lessons.errors.movedMeanwhile'));
    if (lessonIds.length !== present.length || !present.every((id) => wanted.has(id))) {
      throw conflict('lessons_changed', message('lessons.errors.orderChanged'));
    }
    await saveLessonOrder(db, lessonIds);
  });
}
