import type { CourseDetail } from '@pathlamp/domain/courses';
import { resumeOf } from '@pathlamp/domain/progress/completion';
import type { UserCall } from '../../context';
import { selectCourseDetail } from '../../queries/courses/courseDetail';
import type { CourseAccess } from '../../queries/permissions/access';
import { found } from '../../refusal';
import { mayEdit } from '../permissions/permissions';

export async function getCourseDetail(
  { db, userId }: UserCall,
  { courseId }: { courseId: string },
  standing: CourseAccess,
): Promise<CourseDetail> {
  const { bibleId, ...course } = found(await selectCourseDetail(db, userId, courseId), 'course');
  const lessons = bibleId ? course.lessons.map((lesson) => ({ ...lesson, bibleId })) : course.lessons;
  return {
    ...course,
    lessons,
    resume: resumeOf(course.lessons, course.enrollment),
    canEdit: mayEdit(standing),
  };
}
