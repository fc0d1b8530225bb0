import type { CourseDetail } from '@pathlamp/domain/courses';
import type { Database } from '../../platform/database';
import { enrollmentColumns } from '../enrollments/enrollments';
import { outlineColumns } from '../lessons/lessons';
import { progressColumns } from '../progress/progress';
import { objectOf } from '../shared/json';
import { courseColumns } from './courses';

const courseDetail = `
  SELECT ${courseColumns},
    CASE WHEN e.id IS NOT NULL THEN ${objectOf(enrollmentColumns)} END AS enrollment,
    (SELECT coalesce(json_agg(lesson), '[]') FROM (
       SELECT ${outlineColumns}, ${progressColumns}
       FROM lessons l LEFT JOIN lesson_progress p ON p.enrollment_id = e.id AND p.lesson_id = l.id
       WHERE l.course_id = c.id ORDER BY l.position) lesson) AS lessons
  FROM courses c LEFT JOIN enrollments e ON e.user_id = $1 AND e.course_id = c.id
  WHERE c.id = $2`;

export function selectCourseDetail(db: Database, userId: string, courseId: string) {
  return db.maybe<Omit<CourseDetail, 'resume' | 'canEdit'>>(courseDetail, [userId, courseId]);
}
