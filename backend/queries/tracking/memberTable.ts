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
