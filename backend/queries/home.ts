import type { Home } from '@pathlamp/domain/home';
import type { Database } from '../platform/database';
import { courseColumns } from './courses';
import { enrollmentColumns } from './enrollments';
import { objectOf } from './json';
import { shutOut } from './standings';

const resumePoint = `
  SELECT to_json(next) FROM (
    SELECT l.id AS "lessonId", l.title, l.position, coalesce(p.position_sec, 0) AS "positionSec",
           l.duration_sec AS "durationSec"
    FROM lessons l LEFT JOIN lesson_progress p ON p.enrollment_id = e.id AND p.lesson_id = l.id
    WHERE l.course_id = e.course_id AND p.completed_at IS NULL ORDER BY l.position LIMIT 1) next`;

const enrolled = `enrollments e JOIN courses c ON c.id = e.course_id WHERE e.user_id = $1 AND NOT ${shutOut}`;

const home = `
  SELECT
    (SELECT coalesce(json_agg(item), '[]') FROM (
       SELECT ${enrollmentColumns}, ${objectOf(courseColumns)} AS course, (${resumePoint}) AS resume
       FROM ${enrolled} AND e.completed_at IS NULL ORDER BY e.last_activity_at DESC, e.id) item) AS "continueLearning",
    (SELECT coalesce(json_agg(item), '[]') FROM (
       SELECT ${courseColumns} FROM assignments a JOIN courses c ON c.id = a.course_id
       WHERE a.user_id = $1 AND ($2::uuid IS NULL OR a.church_id = $2)
         AND NOT EXISTS (SELECT FROM enrollments WHERE user_id = $1 AND course_id = c.id)
       ORDER BY c.published_at, c.id) item) AS assigned,
    (SELECT count(*) FROM certificates WHERE user_id = $1) AS "certificateCount",
    total_points AS points
  FROM users WHERE id = $1`;

/** Without a church, the assigned courses are those of all the person's churches. */
export function selectHome(db: Database, userId: string, churchId: string | undefined) {
  return db.one<Home>(home, [userId, churchId]);
}
