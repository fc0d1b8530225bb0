import type { AttendanceSheet, Meeting } from '@pathlamp/domain/attendance';
import type { Database } from '../../platform/database';
import { nameOf } from '../churches/people';
import { objectOf } from '../common/json';
import { lessonInCourseColumns } from '../groupWeek/lessons';
import { type Condition, hasNotLeft, type MemberScope, scoped } from '../tracking/memberScope';

export const lessonTitleOf = (meeting: string) =>
  `coalesce((SELECT title FROM lessons WHERE id = ${meeting}.lesson_id), ${meeting}.lesson_title)`;

/** The current members within a scope who were at the meeting `m`. Only members are ever marked. */
const presentAt = (inScope: Condition) => `
  SELECT a.user_id FROM attendance a WHERE a.meeting_id = m.id AND ${inScope('a.user_id')}
    AND ${hasNotLeft('a.user_id')}`;

type MeetingKey = [heldOn: string, sequence: number];

/** The latest first: those of the scope's groups and of no group, each with only its people who are in the scope. */
export function selectMeetings(
  db: Database,
  scope: MemberScope,
  { after, limit }: { after?: MeetingKey; limit: number },
) {
  const { values, inScope } = scoped(scope, limit, scope.groupIds, after?.[0] ?? 'infinity', after?.[1] ?? 0);
  return db.rows<Meeting & { key: MeetingKey }>(
    `SELECT m.id, m.group_id AS "groupId", (SELECT name FROM groups WHERE id = m.group_id) AS "groupName",
            m.held_on AS "heldOn", m.lesson_id AS "lessonId", ${lessonTitleOf('m')} AS "lessonTitle",
            m.course_id AS "courseId", (SELECT title FROM courses WHERE id = m.course_id) AS "courseTitle",
            m.marked_at AS "markedAt", ${nameOf('m.marked_by')} AS "markedBy",
            ARRAY(SELECT ${nameOf('present.user_id')} FROM (${presentAt(inScope)}) present ORDER BY 1) AS names,
            json_build_array(m.held_on, m.sequence) AS key
     FROM meetings m
     WHERE m.church_id = $1 AND (m.held_on, m.sequence) < ($4, $5) AND (m.group_id = ANY($3)) IS NOT FALSE
       AND EXISTS (${presentAt(inScope)} OFFSET 0)
     ORDER BY m.held_on DESC, m.sequence DESC LIMIT $2`,
    values,
  );
}

/** Who came on one day to a group's meetings or, without a group, to those of none. */
export function selectDay(db: Database, reach: MemberScope, groupId: string | undefined, heldOn: string) {
  const { values, inScope } = scoped(reach, groupId, heldOn);
  return db.one<Pick<AttendanceSheet, 'meetings' | 'people'>>(
    `WITH came AS MATERIALIZED (
       SELECT m.lesson_id, m.lesson_title, m.sequence, present.user_id FROM meetings m, LATERAL (${presentAt(inScope)}) present
       WHERE m.church_id = $1 AND m.group_id IS NOT DISTINCT FROM $2 AND m.held_on = $3)
     SELECT to_json(ARRAY(
              SELECT json_build_object('userIds', user_ids, 'lesson', coalesce(
                (SELECT ${objectOf(lessonInCourseColumns)} FROM lessons l JOIN courses c ON c.id = l.course_id WHERE l.id = lesson_id),
                CASE WHEN lesson_id IS NOT NULL THEN json_build_object('id', lesson_id, 'title', kept_title, 'deleted', true) END))
              FROM (SELECT lesson_id, max(lesson_title) AS kept_title, array_agg(DISTINCT user_id) AS user_ids, min(sequence) AS turn
                    FROM came GROUP BY lesson_id) by_lesson ORDER BY turn)) AS meetings,
            to_json(ARRAY(
              SELECT json_build_object('userId', user_id, 'displayName', ${nameOf('user_id')})
              FROM came GROUP BY user_id ORDER BY user_id)) AS people`,
    values,
  );
}
