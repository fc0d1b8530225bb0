import type { Pathway } from '@pathlamp/domain/pathways';
import type { MemberPlace } from '@pathlamp/domain/tracking';
import type { Database } from '../../platform/database';
import type { MemberScope } from './trackedMembers';

/** The names of a person's groups in the church `$1`, among those in the list `groupIds` unless that is null. */
export const groupNamesOf = (userId: string, groupIds: string) => `ARRAY(
  SELECT g.name FROM group_members gm JOIN groups g ON g.id = gm.group_id
  WHERE gm.user_id = ${userId} AND g.church_id = $1 AND (${groupIds}::uuid[] IS NULL OR g.id = ANY(${groupIds}))
  ORDER BY g.name)`;

export function selectGroupsAndCourses(db: Database, { churchId, groupIds }: MemberScope, userIds: string[]) {
  return db.rows<Omit<MemberPlace, 'step'> & { userId: string }>(
    `SELECT person.id AS "userId", ${groupNamesOf('person.id', '$3')} AS groups,
            (SELECT json_build_object('title', (SELECT title FROM courses WHERE id = course_id), 'percent', percent) FROM (
               SELECT course_id, percent FROM enrollments
               WHERE user_id = person.id AND church_id = $1 AND completed_at IS NULL
                 AND course_id NOT IN (SELECT id FROM courses WHERE church_id = $1 AND archived_at IS NOT NULL)
               ORDER BY last_activity_at DESC, id LIMIT 1) latest) AS course
     FROM unnest($2::uuid[]) person (id)`,
    [churchId, userIds, groupIds],
  );
}

/** What decides where someone stands on any pathway. `done` holds the ids of courses and of real-life steps. */
export type Walk = { userId: string } & Record<'groupIds' | 'enrolled' | 'done', string[]>;

const own = (column: string, table: string) =>
  `ARRAY(SELECT ${column} FROM ${table} WHERE user_id = m.user_id)`;

/** It leaves empty what none of these pathways goes by. */
export function selectWalks(db: Database, churchId: string, pathways: Pathway[], userIds: string[]) {
  const anyIsFor = (wanted: Pathway['audience']) => pathways.some(({ audience }) => audience === wanted);
  return db.rows<Walk>(
    `SELECT user_id AS "userId",
            to_json(CASE WHEN (SELECT $3::boolean) THEN ${own('group_id', 'group_members')} ELSE '{}' END) AS "groupIds",
            to_json(CASE WHEN (SELECT $4::boolean) THEN ${own('course_id', 'enrollments')} ELSE '{}' END) AS enrolled,
            to_json(completed_course_ids || ${own('milestone_id', 'milestones_reached')}) AS done
     FROM memberships m WHERE church_id = (SELECT $1::uuid) AND user_id IN (SELECT unnest((SELECT $2::uuid[])))`,
    [churchId, userIds, anyIsFor('groups'), anyIsFor('optional')],
  );
}
