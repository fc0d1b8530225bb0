import type { Role } from '@pathlamp/domain/churches';
import type { Visibility } from '@pathlamp/domain/courses';
import type { Database } from '../../platform/database';

export interface ChurchAccess {
  churchId: string;
  role: Role;
  ledGroupIds: string[];
}

/** The groups that the membership `m` leads. */
export const ledGroups = `
  SELECT g.id FROM group_members gm JOIN groups g ON g.id = gm.group_id
  WHERE gm.user_id = m.user_id AND gm.leads AND g.church_id = m.church_id`;

/** The `ChurchAccess` of a person in each of their churches. */
export const churchAccessOf = (userId: string) => `
  SELECT m.church_id AS "churchId", m.role, ARRAY(${ledGroups}) AS "ledGroupIds"
  FROM memberships m WHERE m.user_id = ${userId} AND m.left_at IS NULL`;

export function selectChurchAccess(db: Database, userId: string) {
  return db.rows<ChurchAccess>(churchAccessOf('$1'), [userId]);
}

export async function isChurchGroup(db: Database, churchId: string, groupId: string) {
  return (await db.run('SELECT FROM groups WHERE id = $1 AND church_id = $2', [groupId, churchId])) > 0;
}

/** The church that a group or pathway belongs to, if the person is a member there. */
export function selectOwnChurchOf(db: Database, userId: string, table: 'groups' | 'pathways', id: string) {
  return db.maybe<{ churchId: string }>(
    `SELECT church_id AS "churchId" FROM ${table} thing JOIN memberships m USING (church_id)
     WHERE thing.id = $2 AND m.user_id = $1 AND m.left_at IS NULL`,
    [userId, id],
  );
}

/** Gives nothing unless the person leads the group or its church. */
export function selectLedGroup(db: Database, userId: string, groupId: string) {
  return db.maybe<{ churchId: string; groupId: string; role: Role; timeZone: string | null }>(
    `SELECT g.church_id AS "churchId", g.id AS "groupId", m.role,
            (SELECT time_zone FROM churches WHERE id = g.church_id) AS "timeZone"
     FROM groups g JOIN memberships m USING (church_id)
     WHERE g.id = $2 AND m.user_id = $1 AND m.left_at IS NULL
       AND (m.role <> 'disciple' OR (SELECT leads FROM group_members WHERE group_id = $2 AND user_id = $1))`,
    [userId, groupId],
  );
}

/** Whose a meeting is, if the person is a member of its church. */
export function selectMeetingOwner(db: Database, userId: string, meetingId: string) {
  return db.maybe<{ churchId: string; groupId: string | null }>(
    `SELECT church_id AS "churchId", group_id AS "groupId" FROM meetings JOIN memberships m USING (church_id)
     WHERE meetings.id = $2 AND m.user_id = $1 AND m.left_at IS NULL`,
    [userId, meetingId],
  );
}

/** The facts that decide what one person may do with one course. */
export interface CourseAccess {
  courseId: string;
  churchId: string | null;
  visibility: Visibility;
  isAuthor: boolean;
  /** Their role in the course's church, while they are a member. */
  role: Role | null;
  enrolled: boolean;
  shutOut: boolean;
}

/** Whether the course `c` has closed to the person `$1`, because they left its church. */
export const shutOut = `(c.visibility <> 'public' AND EXISTS (
  SELECT FROM memberships past WHERE past.church_id = c.church_id AND past.user_id = $1 AND past.left_at IS NOT NULL))`;

const standingColumns = `
  c.id AS "courseId", c.church_id AS "churchId", c.visibility, c.author_id IS NOT DISTINCT FROM $1 AS "isAuthor",
  (SELECT role FROM memberships WHERE church_id = c.church_id AND user_id = $1 AND left_at IS NULL) AS role,
  EXISTS (SELECT FROM enrollments WHERE user_id = $1 AND course_id = c.id) AS enrolled,
  ${shutOut} AS "shutOut"`;

export function selectCourseAccess(db: Database, userId: string, courseId: string) {
  return db.maybe<CourseAccess>(`SELECT ${standingColumns} FROM courses c WHERE c.id = $2`, [
    userId,
    courseId,
  ]);
}

export function selectLessonAccess(db: Database, userId: string, lessonId: string) {
  return db.maybe<CourseAccess>(
    `SELECT ${standingColumns} FROM courses c
     WHERE c.id = coalesce((SELECT course_id FROM lessons WHERE id = $2),
                           (SELECT course_id FROM deleted_lessons WHERE id = $2))`,
    [userId, lessonId],
  );
}

/** One row for each course that uses the file. */
export function selectMediaAccess(db: Database, userId: string, key: string) {
  return db.rows<CourseAccess & { asCover: boolean }>(
    `SELECT ${standingColumns}, uses.as_cover AS "asCover"
     FROM (SELECT DISTINCT course_id, as_cover FROM media_uses WHERE key = $2) uses
     JOIN courses c ON c.id = uses.course_id`,
    [userId, key],
  );
}

export async function ownsMedia(db: Database, userId: string, key: string) {
  return (await db.run('SELECT FROM media WHERE key = $1 AND owner_id = $2', [key, userId])) > 0;
}
