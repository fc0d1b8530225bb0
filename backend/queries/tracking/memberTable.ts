import type { MemberPlace } from '@pathlamp/domain/tracking';
import type { Database } from '../../platform/database';
import { type Bind, type MemberScope, scoped, THE_CHURCH } from './memberScope';

/** The names of a person's groups in the church `$1`, among those in the list `groupIds` unless that is null. */
export const groupNamesOf = (userId: string, groupIds: string) => `ARRAY(
  SELECT g.name FROM group_members gm JOIN groups g ON g.id = gm.group_id
  WHERE gm.user_id = ${userId} AND g.church_id = ${THE_CHURCH} AND (${groupIds}::uuid[] IS NULL OR g.id = ANY(${groupIds}))
  ORDER BY g.name)`;

/** What decides where someone stands on any pathway. `done` holds the ids of courses and of real-life steps. */
export type Walk = Record<'groupIds' | 'enrolled' | 'done', string[]>;

export type PlaceFacts = Omit<MemberPlace, 'step'> & Walk;

const own = (column: string, table: string) =>
  `ARRAY(SELECT ${column} FROM ${table} WHERE user_id = m.user_id)`;

const ifAnyPathwayIs = (audience: string, ids: string) =>
  `CASE WHEN EXISTS (SELECT FROM pathways WHERE church_id = ${THE_CHURCH} AND audience = '${audience}') THEN ${ids} ELSE '{}' END`;

/** The `PlaceFacts` of the membership `m` in the church `$1`. */
export const placeFacts = ({ groupIds }: MemberScope, bind: Bind) => `json_build_object(
  'groups', ${groupNamesOf('m.user_id', `(SELECT ${bind(groupIds)}::uuid[])::uuid[]`)},
  'course', (SELECT json_build_object('title', (SELECT title FROM courses WHERE id = course_id), 'percent', percent) FROM (
    SELECT course_id, percent FROM enrollments
    WHERE user_id = m.user_id AND church_id = ${THE_CHURCH} AND completed_at IS NULL
      AND course_id NOT IN (SELECT id FROM courses WHERE church_id = ${THE_CHURCH} AND archived_at IS NOT NULL)
    ORDER BY last_activity_at DESC, id LIMIT 1) latest),
  'groupIds', ${ifAnyPathwayIs('groups', own('group_id', 'group_members'))},
  'enrolled', ${ifAnyPathwayIs('optional', own('course_id', 'enrollments'))},
  'done', m.completed_course_ids || ${own('milestone_id', 'milestones_reached')})`;

export async function selectPlaceFacts(db: Database, scope: MemberScope, userIds: string[]) {
  const { values, bind } = scoped({ ...scope, groupIds: null }, userIds);
  const rows = await db.rows<{ userId: string; facts: PlaceFacts }>(
    `SELECT user_id AS "userId", ${placeFacts(scope, bind)} AS facts FROM memberships m
     WHERE church_id = ${THE_CHURCH} AND user_id IN (SELECT unnest((SELECT $2::uuid[])))`,
    values,
  );
  return new Map(rows.map(({ userId, facts }) => [userId, facts]));
}
