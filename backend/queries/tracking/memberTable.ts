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
            (SELECT json_build_object('title', c.title, 'percent', e.percent)
             FROM enrollments e JOIN courses c ON c.id = e.course_id
             WHERE e.user_id = person.id AND e.church_id = $1 AND e.completed_at IS NULL AND c.archived_at IS NULL
             ORDER BY e.last_activity_at DESC, e.id LIMIT 1) AS course
     FROM unnest($2::uuid[]) person (id)`,
    [churchId, userIds, groupIds],
  );
}
