import type { Course } from '@pathlamp/domain/courses';
import type { LessonImpact } from '@pathlamp/domain/editor';
import type { Database } from '../../platform/database';
import { courseColumns } from '../courses/courses';

interface CourseFilter {
  churchId?: string;
  copyOf?: string;
  userId: string;
  query: string;
  after: [current: boolean, updatedAt: string, id: string] | undefined;
  limit: number;
}

/** The latest edits first, and the archive last. */
export function selectEditableCourses(
  db: Database,
  { churchId, copyOf, userId, query, after, limit }: CourseFilter,
) {
  const sortKey = `(c.archived_at IS NULL, date_trunc('milliseconds', c.updated_at), c.id)`;
  return db.rows<Course>(
    `SELECT ${courseColumns} FROM courses c
     WHERE ${churchId ? 'c.church_id = $1' : 'c.author_id = $1 AND c.church_id IS NULL'}
       AND NOT EXISTS (SELECT FROM string_to_table(fold_name($2), ' ') word WHERE strpos(fold_name(c.title), word) = 0)
       AND ($3::boolean IS NULL OR ${sortKey} < ($3, $4::timestamptz, $5::uuid))
       AND ($7::uuid IS NULL OR c.copied_from_id = $7)
     ORDER BY ${sortKey} DESC LIMIT $6`,
    [churchId ?? userId, query, after?.[0], after?.[1], after?.[2], limit, copyOf],
  );
}

export function selectLessonImpact(db: Database, lessonId: string) {
  return db.maybe<LessonImpact>(
    `SELECT count(e.id) AS learners, count(p.completed_at) AS "completedIt",
            count(*) FILTER (WHERE e.completed_at IS NULL AND p.completed_at IS NULL
                               AND e.completed_lessons = c.lesson_count - 1) AS "wouldFinish"
     FROM lessons l JOIN courses c ON c.id = l.course_id
     LEFT JOIN enrollments e ON e.course_id = c.id
     LEFT JOIN lesson_progress p ON p.enrollment_id = e.id AND p.lesson_id = l.id
     WHERE l.id = $1 GROUP BY l.id`,
    [lessonId],
  );
}
