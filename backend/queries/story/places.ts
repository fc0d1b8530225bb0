import type { MemberPlaces } from '@pathlamp/domain/story';
import type { Database } from '../../platform/database';
import type { MemberKey } from '../churches/memberships';
import { ownPathways } from '../home/home';
import type { MemberScope } from '../tracking/memberScope';

export function selectPlaces(db: Database, { churchId, groupIds }: MemberScope, userId: string) {
  return db.one<MemberPlaces>(
    `SELECT ${ownPathways} AS pathways,
            to_json(ARRAY(
              SELECT json_build_object('id', g.id, 'name', g.name, 'leads', gm.leads)
              FROM group_members gm JOIN groups g ON g.id = gm.group_id
              WHERE gm.user_id = $1 AND g.church_id = $2 AND ($3::uuid[] IS NULL OR g.id = ANY($3)) ORDER BY g.name)) AS groups,
            ARRAY(SELECT course_id FROM personal_assignments WHERE user_id = $1 AND church_id = $2 ORDER BY since)
              AS "assignedCourseIds"
     FROM (SELECT ARRAY[$2::uuid] AS churches) me`,
    [userId, churchId, groupIds],
  );
}

/** False unless it is one of the church's published courses. */
export async function insertPersonalAssignment(db: Database, member: MemberKey, courseId: string, now: Date) {
  const saved = await db.run(
    `INSERT INTO personal_assignments AS a (church_id, user_id, course_id, since)
     SELECT church_id, $2, id, $4 FROM courses WHERE id = $3 AND church_id = $1 AND visibility <> 'draft' FOR KEY SHARE
     ON CONFLICT (user_id, course_id) DO UPDATE SET since = a.since`,
    [member.churchId, member.userId, courseId, now],
  );
  return saved > 0;
}

export async function deletePersonalAssignment(
  db: Database,
  { churchId, userId }: MemberKey,
  courseId: string,
) {
  const sql = 'DELETE FROM personal_assignments WHERE church_id = $1 AND user_id = $2 AND course_id = $3';
  await db.run(sql, [churchId, userId, courseId]);
}
