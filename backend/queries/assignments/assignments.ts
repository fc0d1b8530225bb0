import type { Assignment, CourseAssignment, CourseAudience } from '@pathlamp/domain/assignments';
import type { Database } from '../../platform/database';

/** Keeps the church's courses from being deleted until the transaction ends, and gives their ids. */
export async function holdCourses(db: Database, churchId: string) {
  const rows = await db.rows<{ id: string }>('SELECT id FROM courses WHERE church_id = $1 FOR KEY SHARE', [
    churchId,
  ]);
  return new Set(rows.map(({ id }) => id));
}

export async function lockAssignments(db: Database, churchId: string) {
  await db.run('SELECT lock_assignments($1)', [churchId]);
}

export async function spreadAssignments(db: Database, churchId: string, courseIds: string[], now: Date) {
  await db.run('SELECT spread_courses($1, $2, $3)', [churchId, courseIds, now]);
}

export async function selectPathwayCourseIds(db: Database, pathwayId: string) {
  const sql = 'SELECT course_id AS id FROM pathway_steps WHERE pathway_id = $1 AND course_id IS NOT NULL';
  return (await db.rows<{ id: string }>(sql, [pathwayId])).map(({ id }) => id);
}

export function selectCourseAssignment(db: Database, courseId: string) {
  return db.maybe<CourseAssignment>(
    `SELECT coalesce(audience::text, 'pathways') AS audience, group_ids AS "groupIds", due_on AS "dueOn",
            (SELECT coalesce(json_agg(json_build_object('title', p.title, 'dueOn', p.due_on) ORDER BY p.created_at), '[]')
             FROM pathway_steps s JOIN pathways p ON p.id = s.pathway_id WHERE s.course_id = $1) AS pathways
     FROM courses WHERE id = $1`,
    [courseId],
  );
}

export async function updateCourseAssignment(
  db: Database,
  courseId: string,
  { audience, groupIds, dueOn }: Assignment<CourseAudience>,
) {
  await db.run(
    `UPDATE courses SET audience = nullif($2, 'pathways')::audience, group_ids = $3, due_on = $4 WHERE id = $1`,
    [courseId, audience, groupIds, dueOn],
  );
}

export function selectCoursesWithAudience(db: Database, churchId: string) {
  return db.one<{ courseIds: string[] }>(
    'SELECT ARRAY(SELECT id FROM courses WHERE church_id = $1 AND audience IS NOT NULL) AS "courseIds"',
    [churchId],
  );
}
