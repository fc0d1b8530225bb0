import type { Database } from '../../platform/database';
import { type MemberScope, scoped } from '../tracking/memberScope';

export async function lockEarners(db: Database, churchId: string, userIds: string[]) {
  await db.run('SELECT lock_earners($1, $2)', [churchId, userIds]);
}

/** For a group's meetings, or a church's that are of no group. */
export async function lockMeetings(db: Database, groupOrChurchId: string) {
  await db.run(`SELECT take_lock('meetings', $1)`, [groupOrChurchId]);
}

export async function lockAttendees(
  db: Database,
  churchId: string,
  courses: (string | null | undefined)[],
  userIds: string[],
) {
  const courseIds = [...new Set(courses.filter(Boolean))];
  await db.run('SELECT lock_course(id, false) FROM unnest($1::uuid[]) id ORDER BY id', [courseIds]);
  await db.run('SELECT lock_attendees($1, $2, $3)', [churchId, courseIds, userIds]);
}

export interface Occasion {
  groupId: string | null;
  heldOn: string;
  lessonId: string | null;
}

export interface StoredMeeting {
  id: string;
  courseId: string | null;
  userIds: string[];
  /** Whether it is wholly the caller's: a group's own, or one with nobody whom they don't oversee. */
  inReach: boolean;
}

/** Without a group, an occasion can have several: leaders who oversee different people each record their own. */
export function selectStoredMeetings(db: Database, reach: MemberScope, which: Occasion | { id: string }) {
  const { values, bind, inScope } = scoped(reach);
  const wanted =
    'id' in which
      ? `id = ${bind(which.id)}`
      : `held_on = ${bind(which.heldOn)} AND group_id IS NOT DISTINCT FROM ${bind(which.groupId)}
         AND lesson_id IS NOT DISTINCT FROM ${bind(which.lessonId)}`;
  return db.rows<StoredMeeting>(
    `SELECT id, course_id AS "courseId", ARRAY(SELECT user_id FROM attendance WHERE meeting_id = m.id) AS "userIds",
            group_id IS NOT NULL OR NOT EXISTS (
              SELECT FROM attendance a WHERE meeting_id = m.id AND NOT (${inScope('a.user_id')})) AS "inReach"
     FROM meetings m WHERE church_id = $1 AND ${wanted} ORDER BY sequence`,
    values,
  );
}

/** Of one of the church's lessons, present or deleted. */
export function selectCourseOfLesson(db: Database, churchId: string, lessonId: string) {
  return db.maybe<{ courseId: string | null }>(
    `SELECT id AS "courseId" FROM courses WHERE church_id = $1 AND id IN (
       SELECT course_id FROM lessons WHERE id = $2 UNION ALL SELECT course_id FROM deleted_lessons WHERE id = $2)`,
    [churchId, lessonId],
  );
}

/** Whether marking would enroll any of these people in a course that isn't published. */
export async function isClosedTo(db: Database, lessonId: string | null, userIds: string[]) {
  const closed = await db.run(
    `SELECT FROM lessons l JOIN courses c ON c.id = l.course_id, unnest($2::uuid[]) person
     WHERE l.id = $1 AND c.visibility = 'draft' AND NOT EXISTS (SELECT FROM enrollments WHERE user_id = person AND course_id = c.id)`,
    [lessonId, userIds],
  );
  return closed > 0;
}

export function selectGuestAmong(db: Database, userIds: string[], name: string) {
  return db.maybe<{ userId: string }>(
    `SELECT user_id AS "userId" FROM memberships WHERE user_id = ANY($1) AND NOT has_account AND folded_name = fold_name($2)`,
    [userIds, name],
  );
}

// A meeting from before its group was entered here is about those who are in the group now.
const rollAt = `
  CASE WHEN $3 < church_day($1, (SELECT created_at FROM groups WHERE id = $2)) THEN $7
       ELSE least($7, timezone(coalesce(time_zone, 'UTC'), $3 + time '23:59:59')) END`;

export function insertMeeting(
  db: Database,
  churchId: string,
  { groupId, heldOn, lessonId, courseId }: Occasion & Pick<StoredMeeting, 'courseId'>,
  markedBy: string,
  now: Date,
) {
  return db.one<{ id: string }>(
    `INSERT INTO meetings (church_id, group_id, held_on, lesson_id, course_id, marked_by, marked_at, roll_at)
     SELECT id, $2::uuid, $3::date, $4, (SELECT id FROM courses WHERE id = $5), $6, $7::timestamptz, ${rollAt}
     FROM churches WHERE id = $1 RETURNING id`,
    [churchId, groupId, heldOn, lessonId, courseId, markedBy, now],
  );
}

export async function markPresent(
  db: Database,
  meetingId: string,
  userIds: string[],
  { moment, utcOffsetMin }: { moment: Date; utcOffsetMin: number },
  now: Date,
) {
  const sql = 'SELECT mark_present(m, $2, $3, $4, $5) FROM meetings m WHERE id = $1';
  await db.run(sql, [meetingId, userIds, moment, utcOffsetMin, now]);
}

export async function unmark(db: Database, meetingId: string, userIds: string[]) {
  await db.run('SELECT unmark(m, $2) FROM meetings m WHERE id = $1', [meetingId, userIds]);
}

/** Its people have been unmarked. */
export async function deleteMeeting(db: Database, meetingId: string) {
  await db.run('DELETE FROM meetings WHERE id = $1', [meetingId]);
}

/** After any change to a group's meetings. Unless the days on which it met are the same, that concerns everyone. */
export async function recountAbsences(db: Database, groupId: string | null, userIds: string[] | null = null) {
  if (groupId) await db.run('SELECT recount_absences($1, $2)', [groupId, userIds]);
}
