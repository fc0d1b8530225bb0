import type { UserCall } from '../context';
import { lockCourse } from '../queries/courses';
import { insertEnrollment, lockEnrollment } from '../queries/enrollments';
import { conflict, found } from '../refusal';

export function enroll(call: UserCall, { courseId }: { courseId: string }) {
  return call.db.transaction(async (db) => {
    const course = found(await lockCourse(db, courseId, 'shared'), 'Course');
    const existing = await lockEnrollment(db, call.userId, courseId);
    if (existing) return existing;
    if (course.visibility === 'draft')
      throw conflict('not_published', 'This course is not open for enrolling.');
    return insertEnrollment(db, call.userId, courseId, call.now);
  });
}
