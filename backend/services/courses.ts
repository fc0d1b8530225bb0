import type { Course, coursesApi } from '@pathlamp/domain/courses';
import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import type { UserCall } from '../context';
import { archiveCourse, deleteCourse, insertCourse, lockCourse, saveCourse } from '../queries/courses';
import { conflict, found, invalid } from '../refusal';
import { attachMedia } from './media';

/** Runs a change to a course or its lessons while no learner's write and no other change can cross it. */
export function editingCourse<Result>(
  call: UserCall,
  courseId: string,
  change: (call: UserCall, course: Course) => Promise<Result>,
) {
  return call.db.transaction(async (db) =>
    change({ ...call, db }, found(await lockCourse(db, courseId, 'exclusive'), 'Course')),
  );
}

export function assertCurrent(
  thing: 'course' | 'lesson',
  stored: { version: number },
  version: number | undefined,
) {
  if (version !== undefined && version !== stored.version) {
    throw conflict('stale_version', `Someone else saved this ${thing} after you opened it.`);
  }
}

async function assertCover(call: UserCall, key: string, churchId: string | null) {
  const { mediaType } = await attachMedia(call, key, churchId);
  if (mediaType !== 'image') throw invalid('A cover must be a jpg or png image.');
}

function assertPublishable({ visibility, lessonCount, churchId, copiedFrom }: Course) {
  if (visibility === 'draft') return;
  if (lessonCount === 0) throw invalid('Add at least one lesson before you publish this course.');
  if (visibility === 'church' && !churchId) {
    throw invalid('This course belongs to no church. Keep it as a draft or make it public.');
  }
  if (visibility === 'public' && copiedFrom)
    throw invalid('A copy of someone else’s course can’t be made public.');
}

export async function createCourse(call: UserCall, input: ParsedInputOf<typeof coursesApi.create>) {
  const { title, topic, description = '', coverKey = null, churchId = null } = input;
  if (coverKey) await assertCover(call, coverKey, churchId);
  return insertCourse(
    call.db,
    { title, topic, description, coverKey, churchId, authorId: call.userId },
    call.now,
  );
}

export function updateCourse(
  outer: UserCall,
  { courseId, version, ...change }: ParsedInputOf<typeof coursesApi.update>,
) {
  return editingCourse(outer, courseId, async (call, course) => {
    assertCurrent('course', course, version);
    const changed = { ...course, ...change };
    assertPublishable(changed);
    if (changed.coverKey && changed.coverKey !== course.coverKey)
      await assertCover(call, changed.coverKey, course.churchId);
    return saveCourse(call.db, changed, call.now);
  });
}

/** A course with learners is archived instead, so that their progress and certificates stay. */
export function removeCourse(call: UserCall, { courseId, version }: ParsedInputOf<typeof coursesApi.remove>) {
  return editingCourse(call, courseId, async ({ db, now }, course) => {
    assertCurrent('course', course, version);
    if (course.learnerCount > 0) return archiveCourse(db, courseId, now);
    await deleteCourse(db, courseId);
    return course;
  });
}
