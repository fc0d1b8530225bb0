import type { Course, coursesApi } from '@pathlamp/domain/courses';
import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import { message } from '@pathlamp/locales/message';
import type { UserCall } from '../../context';
import {
  archiveCourse,
  deleteCourse,
  insertCourse,
  lockCourse,
  saveCourse,
} from '../../queries/courses/courses';
import { conflict, found, invalid } from '../../refusal';
import { attachMedia } from '../media/media';

/** Runs a change to a course or its lessons while no learner's write and no other change can cross it. */
export function withCourseLock<Result>(
  call: UserCall,
  courseId: string,
  change: (call: UserCall, course: Course) => Promise<Result>,
) {
  return call.db.transaction(async (db) =>
    change({ ...call, db }, found(await lockCourse(db, courseId, 'exclusive'), 'course')),
  );
}

export function assertCurrent(
  thing: 'course' | 'lesson',
  stored: { version: number },
  version: number | undefined,
) {
  if (version !== undefined && version !== stored.version) {
    throw conflict('stale_version', message(`${thing}s.errors.stale`));
  }
}

async function assertCover(call: UserCall, key: string, churchId: string | null) {
  const { mediaType } = await attachMedia(call, key, churchId);
  if (mediaType !== 'image') throw invalid(message('courses.errors.coverType'));
}

function assertPublishable({ visibility, lessonCount, churchId, copiedFrom }: Course) {
  if (visibility === 'draft') return;
  if (lessonCount === 0) throw invalid(message('courses.errors.noLessons'));
  if (visibility === 'church' && !churchId) {
    throw invalid(message('courses.errors.noChurch'));
  }
  if (visibility === 'public' && copiedFrom) throw invalid(message('courses.errors.publicCopy'));
}

export async function createCourse(call: UserCall, input: ParsedInputOf<typeof coursesApi.create>) {
  const {
    title,
    topic,
    language = call.language,
    description = '',
    coverKey = null,
    churchId = null,
  } = input;
  if (coverKey) await assertCover(call, coverKey, churchId);
  return insertCourse(
    call.db,
    { title, topic, language, description, coverKey, churchId, authorId: call.userId },
    call.now,
  );
}

export function updateCourse(
  outer: UserCall,
  { courseId, version, ...change }: ParsedInputOf<typeof coursesApi.update>,
) {
  return withCourseLock(outer, courseId, async (call, course) => {
    assertCurrent('course', course, version);
    const changed = { ...course, ...change };
    assertPublishable(changed);
    if (changed.coverKey && changed.coverKey !== course.coverKey)
      await assertCover(call, changed.coverKey, course.churchId);
    return saveCourse(call.db, changed, call.now);
  });
}

/** A course with learners is archived instead, so that their progress and certificates stay. */
export function removeCourse(
  call: UserCall,
  { courseId, version, updatedAt }: ParsedInputOf<typeof coursesApi.remove>,
) {
  return withCourseLock(call, courseId, async ({ db, now }, course) => {
    assertCurrent('course', course, version);
    if (course.learnerCount > 0) return archiveCourse(db, courseId, now);
    if (updatedAt && updatedAt !== course.updatedAt)
      throw conflict('stale_version', message('courses.errors.changedBeforeDelete'));
    await deleteCourse(db, courseId);
    return course;
  });
}
