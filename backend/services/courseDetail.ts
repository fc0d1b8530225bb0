import { resumeOf } from '@pathlamp/domain/completion';
import type { CourseDetail } from '@pathlamp/domain/courses';
import type { UserCall } from '../context';
import { selectCourseDetail } from '../queries/courseDetail';
import type { CourseStanding } from '../queries/standings';
import { found } from '../refusal';
import { mayEdit } from './permissions';

export async function getCourseDetail(
  { db, userId }: UserCall,
  { courseId }: { courseId: string },
  standing: CourseStanding,
): Promise<CourseDetail> {
  const course = found(await selectCourseDetail(db, userId, courseId), 'Course');
  return { ...course, resume: resumeOf(course.lessons, course.enrollment), canEdit: mayEdit(standing) };
}
