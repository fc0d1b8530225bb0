import type { CallTaker } from '@pathlamp/domain/calls';
import type { Database } from '../../platform/database';
import { nameOf } from '../churches/people';

const MOST_TAKERS = 500;

/** The open call about a member of the church `$1`, as a `HandedCall`. */
export const callAbout = (userId: string) => `(
  SELECT json_build_object('leaderId', leader_id, 'leaderName', ${nameOf('leader_id')},
                           'handedBy', ${nameOf('handed_by')}, 'handedAt', iso(handed_at))
  FROM open_calls WHERE church_id = $1 AND user_id = ${userId})`;

export function selectCallTakers(db: Database, churchId: string, memberIds: string[]) {
  return db.rows<CallTaker>(
    `WITH led AS (
       SELECT leader, array_agg(member) AS members FROM unnest($2::uuid[]) member, group_leaders_of($1, member) leader
       GROUP BY leader)
     SELECT m.user_id AS "userId", ${nameOf('m.user_id')} AS "displayName", overseen AS "memberIds",
            coalesce(cardinality(led.members), 0) AS "inTheirGroup"
     FROM memberships m LEFT JOIN led ON led.leader = m.user_id,
          LATERAL (SELECT CASE m.role WHEN 'disciple' THEN led.members ELSE array_remove($2, m.user_id) END AS overseen) whom
     WHERE m.church_id = $1 AND overseen <> '{}' AND m.user_id IN (
       SELECT leader FROM led UNION SELECT user_id FROM memberships WHERE church_id = $1 AND role <> 'disciple')
     ORDER BY "inTheirGroup" DESC, m.folded_name, m.user_id LIMIT ${MOST_TAKERS}`,
    [churchId, memberIds],
  );
}

interface Handing {
  churchId: string;
  memberIds: string[];
  leaderId: string;
}

/** Those of the members whom the leader doesn't oversee. */
export async function selectOutOfReach(db: Database, { churchId, memberIds, leaderId }: Handing) {
  const sql = 'SELECT ARRAY(SELECT id FROM unnest($2::uuid[]) id WHERE NOT may_call($1, $3, id)) AS ids';
  return (await db.one<{ ids: string[] }>(sql, [churchId, memberIds, leaderId])).ids;
}

export async function saveCalls(
  db: Database,
  { churchId, memberIds, leaderId }: Handing,
  handedBy: string,
  now: Date,
) {
  await db.run(
    `INSERT INTO handed_calls (church_id, user_id, leader_id, handed_by, handed_at) SELECT $1, unnest($2::uuid[]), $3, $4, $5
     ON CONFLICT (user_id, church_id) DO UPDATE SET leader_id = $3, handed_by = $4, handed_at = $5, ended_by = NULL`,
    [churchId, memberIds, leaderId, handedBy, now],
  );
}

export async function deleteCalls(db: Database, churchId: string, memberIds: string[]) {
  await db.run('DELETE FROM handed_calls WHERE church_id = $1 AND user_id = ANY($2)', [churchId, memberIds]);
}
