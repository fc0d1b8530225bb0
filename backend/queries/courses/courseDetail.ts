import type { CourseDetail } from '@pathlamp/domain/courses';
import type { Database } from '../../platform/database';
import { readersBible } from '../bibles/bibles';
import { objectOf } from '../common/json';
import { enrollmentColumns } from '../enrollments/enrollments';
import { outlineColumns } from '../lessons/lessons';
import { ifPaced, planColumn } from '../pace/pace';
import { progressColumns } from '../progress/progress';
import { courseColumns } from './courses';

const plannedDays = ifPaced('ARRAY(SELECT planned_on FROM planned_lessons(c.id, $1) ORDER BY place)');

const courseDetail = `
  SELECT ${courseColumns}, ${planColumn}, ${readersBible} AS "bibleId",
    CASE WHEN e.id IS NOT NULL THEN ${objectOf(enrollmentColumns)} END AS enrollment,
    (SELECT coalesce(json_agg(lesson), '[]') FROM (
       SELECT ${outlineColumns}, planned.days[l.position] AS "plannedOn", ${progressColumns}
       FROM lessons l LEFT JOIN lesson_progress p ON p.enrollment_id = e.id AND p.lesson_id = l.id
       WHERE l.course_id = c.id ORDER BY l.position) lesson) AS lessons
  FROM courses c LEFT JOIN enrollments e ON e.user_id = $1 AND e.course_id = c.id,
       LATERAL (SELECT ${plannedDays} AS days OFFSET 0) planned
  WHERE c.id = $2`;

export function selectCourseDetail(db: Database, userId: string, courseId: string) {
  return db.maybe<Omit<CourseDetail, 'resume' | 'canEdit'> & { bibleId: string | null }>(courseDetail, [
    userId,
    courseId,
  ]);
}
