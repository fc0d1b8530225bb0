import type { Group, GroupDetail, Person } from '@pathlamp/domain/groups';
import type { Database } from '../../platform/database';
import { objectOf } from '../common/json';
import { nameOf, peopleOf, type PeoplePage, selectPeople } from '../churches/people';
import { type Bind, type MemberScope, scoped } from '../tracking/memberScope';

const leaderColumns = `gm.user_id AS "userId", ${nameOf('gm.user_id')} AS "displayName"`;
const LEADERS_ORDER = 'gm.joined_at, gm.user_id';

export const groupColumns = `
  g.id, g.church_id AS "churchId", g.name, g.member_count AS "memberCount", to_json(ARRAY(
    SELECT ${objectOf(leaderColumns)} FROM group_members gm WHERE gm.group_id = g.id AND gm.leads
    ORDER BY ${LEADERS_ORDER})) AS leaders`;

/** Whether the group `g` is one of a scope's, whose church is `$1`. */
export const isGroupOf = ({ groupIds }: MemberScope, bind: Bind) =>
  `g.church_id = $1 AND ${groupIds ? `g.id = ANY((SELECT ${bind(groupIds)}::uuid[])::uuid[])` : 'true'}`;

/** For a thousand groups, one pass over their leaders is far quicker than a look at each group. */
export async function selectGroups(db: Database, scope: MemberScope): Promise<Group[]> {
  const { churchId } = scope;
  const { values, bind } = scoped({ churchId, groupIds: null });
  const listed = isGroupOf(scope, bind);
  async function groupsById() {
    const groups = await db.rows<Pick<Group, 'id' | 'name' | 'memberCount'>>(
      `SELECT id, name, member_count AS "memberCount" FROM groups g WHERE ${listed} ORDER BY folded_name, id`,
      values,
    );
    return new Map<string, Group>(
      groups.map(({ id, name, memberCount }) => [id, { id, churchId, name, memberCount, leaders: [] }]),
    );
  }
  const [leaders, byId] = await Promise.all([
    db.rows<Person & { groupId: string }>(
      `SELECT group_id AS "groupId", ${leaderColumns} FROM (
         SELECT group_id, user_id, joined_at FROM groups g JOIN group_members gm ON gm.group_id = g.id AND gm.leads
         WHERE ${listed} ORDER BY ${LEADERS_ORDER}) gm ORDER BY ${LEADERS_ORDER}`,
      values,
    ),
    groupsById(),
  ]);
  for (const { groupId, userId, displayName } of leaders)
    byId.get(groupId)?.leaders.push({ userId, displayName });
  return [...byId.values()];
}

export function selectGroup(db: Database, groupId: string) {
  return db.maybe<GroupDetail>(
    `SELECT ${groupColumns}, g.invite_code AS "inviteCode" FROM groups g WHERE g.id = $1`,
    [groupId],
  );
}

export function selectNamesake(db: Database, churchId: string, name: string, exceptId?: string) {
  return db.maybe<{ name: string }>(
    `SELECT name FROM groups WHERE church_id = $1 AND folded_name = (SELECT fold_text($2))
     AND id IS DISTINCT FROM $3 LIMIT 1`,
    [churchId, name, exceptId],
  );
}

export function insertGroup(
  db: Database,
  group: Pick<GroupDetail, 'churchId' | 'name' | 'inviteCode'>,
  now: Date,
) {
  return db.one<{ groupId: string }>(
    'INSERT INTO groups (church_id, name, invite_code, created_at) VALUES ($1, $2, $3, $4) RETURNING id AS "groupId"',
    [group.churchId, group.name, group.inviteCode, now],
  );
}

export async function updateGroupName(db: Database, groupId: string, name: string) {
  await db.run('UPDATE groups SET name = $2 WHERE id = $1', [groupId, name]);
}

/** What was for this group alone is then for nobody, rather than for everyone. */
export async function deleteGroup(db: Database, churchId: string, groupId: string) {
  for (const table of ['courses', 'pathways']) {
    await db.run(
      `UPDATE ${table} SET group_ids = array_remove(group_ids, $2) WHERE church_id = $1 AND $2 = ANY(group_ids)`,
      [churchId, groupId],
    );
  }
  await db.run('DELETE FROM groups WHERE id = $1', [groupId]);
}

interface GroupMemberKey {
  groupId: string;
  userId: string;
}

export async function saveGroupMember(
  db: Database,
  { groupId, userId }: GroupMemberKey,
  leads: boolean,
  now: Date,
) {
  await db.run(
    `INSERT INTO group_members (group_id, user_id, leads, joined_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (group_id, user_id) DO UPDATE SET leads = excluded.leads`,
    [groupId, userId, leads, now],
  );
}

export async function deleteGroupMember(db: Database, { groupId, userId }: GroupMemberKey) {
  await db.run('DELETE FROM group_members WHERE group_id = $1 AND user_id = $2', [groupId, userId]);
}

export function selectCandidates(db: Database, churchId: string, groupId: string, page: PeoplePage) {
  const outsiders = peopleOf(
    { churchId, groupIds: null },
    (bind) =>
      `NOT EXISTS (SELECT FROM group_members WHERE group_id = ${bind(groupId)} AND user_id = m.user_id)`,
  );
  return selectPeople(db, outsiders, page);
}
