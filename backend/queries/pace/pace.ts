import type { CoursePace, PaceChoice } from '@pathlamp/domain/pace';
import type { Database } from '../../platform/database';

/** Spares the course `c` the work of a plan when nobody has one for it. */
export const ifPaced = (value: string) =>
  `CASE WHEN c.pace IS NOT NULL OR (SELECT true FROM group_starts WHERE course_id = c.id LIMIT 1) THEN ${value} END`;

/** The plan that the person `$1` has for the course `c`. */
export const planColumn = `${ifPaced('plan_json(c.id, $1)')} AS plan`;

/** With null for `groupIds`, it lists every group that has a start. */
export function selectPace(db: Database, courseId: string, groupIds: string[] | null) {
  return db.maybe<CoursePace>(
    `SELECT c.pace AS every, c.starts_on AS "startsOn", to_json(ARRAY(
       SELECT json_build_object('groupId', g.id, 'name', g.name, 'every', coalesce(s.pace, c.pace), 'startsOn', s.starts_on)
       FROM group_starts s JOIN groups g ON g.id = s.group_id
       WHERE s.course_id = c.id AND ($2::uuid[] IS NULL OR g.id = ANY($2)) ORDER BY g.name)) AS groups
     FROM courses c WHERE c.id = $1`,
    [courseId, groupIds],
  );
}

/** A plan that starts afresh has no past, and so no gaps. The course is `$1`, its start `$3`, and the time `$4`. */
const gapsKept = (gaps: string) =>
  `CASE WHEN $3::date < church_day((SELECT church_id FROM courses WHERE id = $1), $4) THEN ${gaps} ELSE '{}' END`;

/** Taking a course's pace away also ends the starts of the groups that followed it. */
export async function updateCoursePace(
  db: Database,
  courseId: string,
  { every, startsOn }: PaceChoice,
  now: Date,
) {
  await db.run(
    `UPDATE courses SET pace = $2, starts_on = $3, plan_gaps = ${gapsKept('plan_gaps')} WHERE id = $1`,
    [courseId, every, every && startsOn, now],
  );
  if (!every) await db.run('DELETE FROM group_starts WHERE course_id = $1 AND pace IS NULL', [courseId]);
}

interface GroupCourse {
  courseId: string;
  groupId: string;
}

export async function saveGroupStart(db: Database, start: GroupCourse & PaceChoice, now: Date) {
  await db.run(
    `INSERT INTO group_starts AS s (course_id, group_id, pace, starts_on, chosen_at)
     SELECT c.id, g.id, nullif($2::pace, c.pace), $3, $4 FROM courses c, groups g WHERE c.id = $1 AND g.id = $5 FOR KEY SHARE OF g
     ON CONFLICT (course_id, group_id) DO UPDATE
     SET pace = excluded.pace, starts_on = excluded.starts_on, chosen_at = $4, plan_gaps = ${gapsKept('s.plan_gaps')}`,
    [start.courseId, start.every, start.startsOn, now, start.groupId],
  );
}

export async function deleteGroupStart(db: Database, { courseId, groupId }: GroupCourse) {
  await db.run('DELETE FROM group_starts WHERE course_id = $1 AND group_id = $2', [courseId, groupId]);
}

/** False if the person has no plan of their own. One that isn't behind stays as it is. */
export async function moveOwnPlan(db: Database, userId: string, courseId: string, now: Date) {
  const moved = await db.run(
    `UPDATE enrollments e SET plan_starts_on = p.starts_on + greatest(0, person_day($1, $3) - (
       SELECT min(planned_on) FROM planned_lessons($2, $1) WHERE NOT completed))
     FROM plan_of($2, $1) p WHERE e.id = p.enrollment_id AND p.own`,
    [userId, courseId, now],
  );
  return moved > 0;
}

/** Before a person leaves a time zone, so that their plans keep their days. */
export async function pinOwnPlans(db: Database, userId: string) {
  await db.run(
    `UPDATE enrollments SET plan_starts_on = person_day($1, started_at) WHERE id IN (
       SELECT e.id FROM enrollments e JOIN courses c ON c.id = e.course_id JOIN users u ON u.id = e.user_id
       WHERE u.id = $1 AND u.time_zone IS NOT NULL AND c.pace IS NOT NULL AND e.plan_starts_on IS NULL
       ORDER BY e.course_id FOR NO KEY UPDATE OF e)`,
    [userId],
  );
}

/** Before a lesson is deleted, so that only what is left is planned again. */
export async function planWithout(db: Database, lessonId: string, now: Date) {
  await db.run('SELECT plan_without($1, $2)', [lessonId, now]);
}

/** Likewise, before a course's lessons take a new order. */
export async function planForOrder(db: Database, lessonIds: string[]) {
  await db.run('SELECT plan_for_order($1)', [lessonIds]);
}
