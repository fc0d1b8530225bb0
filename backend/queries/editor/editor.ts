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
    `SELECT coalesce(sum(people), 0)::int AS learners,
            coalesce(sum(people) FILTER (WHERE p.completed_at IS NOT NULL), 0)::int AS "completedIt",
            coalesce(sum(one_short) FILTER (WHERE p.completed_at IS NULL), 0)::int AS "wouldFinish"
     FROM lessons l JOIN courses c ON c.id = l.course_id
     LEFT JOIN LATERAL (
       SELECT (array_agg(id))[1] AS one_of_them, count(*) AS people,
              count(*) FILTER (WHERE completed_at IS NULL AND completed_lessons = c.lesson_count - 1) AS one_short
       FROM enrollments WHERE course_id = c.id GROUP BY completed_digest) alike ON true
     LEFT JOIN LATERAL (
       SELECT completed_at FROM lesson_progress WHERE enrollment_id = one_of_them AND lesson_id = l.id OFFSET 0) p ON true
     WHERE l.id = $1 GROUP BY l.id`,
    [lessonId],
  );
}
