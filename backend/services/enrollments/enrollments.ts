import type { Course } from '@pathlamp/domain/courses';
import type { Enrollment } from '@pathlamp/domain/enrollments';
import { message } from '@pathlamp/locales/message';
import type { UserCall } from '../../context';
import { lockCourse } from '../../queries/courses/courses';
import { adoptEnrollment, insertEnrollments, lockEnrollments } from '../../queries/enrollments/enrollments';
import { conflict, found } from '../../refusal';

/** Enrolls those who aren't yet. The caller holds the course's and the learners' locks. */
export async function enrollMissing(
  { db, now }: UserCall,
  course: Course,
  userIds: string[],
  existing: Enrollment[],
) {
  const enrolled = new Set(existing.map(({ userId }) => userId));
  const missing = userIds.filter((userId) => !enrolled.has(userId));
  if (missing.length === 0) return [];
  if (course.visibility === 'draft') throw conflict('not_published', message('enrollments.errors.notOpen'));
  return insertEnrollments(db, missing, course.id, now);
}

export function enroll(call: UserCall, { courseId }: { courseId: string }) {
  return call.db.transaction(async (db) => {
    const course = found(await lockCourse(db, courseId, 'shared'), 'course');
    const existing = await lockEnrollments(db, [call.userId], courseId);
    if (existing[0]) await adoptEnrollment(db, existing[0].id, call.now);
    const added = await enrollMissing({ ...call, db }, course, [call.userId], existing);
    return found(existing[0] ?? added[0], 'enrollment');
  });
}
