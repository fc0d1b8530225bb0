import type { Identity } from '@pathlamp/domain/people/identity';
import type { Database } from '../../platform/database';
import { memberName } from '../churches/memberships';
import { insertPeople } from '../people/people';

/** All that an import may know of a church. A member's contact is here only if they share it. */
export interface Congregation {
  churchId: string;
  people: (Identity & { id: string; joined: boolean; groupIds: string[] })[];
  groups: { id: string; name: string }[];
  mergedFingerprints: string[];
}

export async function selectCongregationJson(db: Database, churchId: string) {
  const { json } = await db.one<{ json: string }>(
    `SELECT json_build_object(
       'churchId', $1::uuid,
       'people', ARRAY(
         SELECT json_build_object(
           'id', u.id, 'name', ${memberName}, 'joined', m.has_account,
           'email', CASE WHEN m.shares_contact THEN u.email ELSE p.email END, 'phone', coalesce(m.phone, p.phone),
           'groupIds', ARRAY(SELECT group_id FROM group_members WHERE user_id = u.id))
         FROM memberships m JOIN users u ON u.id = m.user_id LEFT JOIN people p ON p.user_id = m.user_id
         WHERE m.church_id = $1 AND m.left_at IS NULL ORDER BY m.has_account, m.joined_at, m.user_id),
       'groups', ARRAY(SELECT json_build_object('id', id, 'name', name) FROM groups WHERE church_id = $1 ORDER BY id),
       'mergedFingerprints', ARRAY(SELECT unnest(fingerprints) FROM merged_people WHERE church_id = $1))::text AS json`,
    [churchId],
  );
  return json;
}

/** The long lists are JSON. */
export interface RosterWrites {
  newGroups: Congregation['groups'];
  /** `{ id, name, email, phone }` */
  added: string;
  /** `{ id, email, phone }` */
  contacts: string;
  /** `{ id, groupId }` */
  placements: string;
}

export async function writeRoster(
  db: Database,
  { churchId, importId, groupCodes }: { churchId: string; importId: string; groupCodes: string[] },
  { newGroups, added, contacts, placements }: RosterWrites,
  now: Date,
) {
  await db.run(
    `INSERT INTO groups (id, name, invite_code, church_id, created_at)
     SELECT id, name, code, $4, $5 FROM unnest($1::uuid[], $2::text[], $3::text[]) fresh (id, name, code)`,
    [newGroups.map(({ id }) => id), newGroups.map(({ name }) => name), groupCodes, churchId, now],
  );
  await insertPeople(db, churchId, added, now, importId);
  await db.run(
    `UPDATE people p
     SET email = fresh.email, phone = fresh.phone, former_email = p.email, former_phone = p.phone, changed_by_import = $2
     FROM json_to_recordset($1) fresh (id uuid, email text, phone text) WHERE p.user_id = fresh.id`,
    [contacts, importId],
  );
  await db.run(
    `INSERT INTO group_members (group_id, user_id, joined_at, added_by_import)
     SELECT "groupId", id, $2, $3 FROM json_to_recordset($1) placed (id uuid, "groupId" uuid) ON CONFLICT DO NOTHING`,
    [placements, now, importId],
  );
}

/** Until PostgreSQL next looks for itself, every request would be planned for the small tables that these were. */
export async function refreshStatistics(db: Database) {
  await db.run('ANALYZE (SKIP_LOCKED) users (id), memberships, people (user_id), group_members');
}
