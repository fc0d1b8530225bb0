import type { ContactSharing, Membership, RemovedMember, Role } from '@pathlamp/domain/churches';
import type { Database } from '../../platform/database';
import { ledGroups } from '../permissions/access';

import { logoOf } from '../logos/logos';

export interface MemberKey {
  churchId: string;
  userId: string;
}

/** What leaders call the user `u`. */
export const memberName = 'shown_name(u.display_name)';

const currentMemberships = `
  SELECT m.id, m.church_id AS "churchId", m.user_id AS "userId", m.role, m.points, m.joined_at AS "joinedAt",
         ch.name AS "churchName", ch.city AS "churchCity", ${logoOf('ch.id')} AS "churchLogo",
         ch.time_zone AS "timeZone", EXISTS (${ledGroups}) AS "leadsGroup"
  FROM memberships m JOIN churches ch ON ch.id = m.church_id
  WHERE m.user_id = $1 AND m.left_at IS NULL`;

export function selectMemberships(db: Database, userId: string) {
  return db.rows<Membership>(`${currentMemberships} ORDER BY m.joined_at, m.church_id`, [userId]);
}

export function selectMembership(db: Database, { churchId, userId }: MemberKey) {
  return db.maybe<Membership>(`${currentMemberships} AND m.church_id = $2`, [userId, churchId]);
}

export async function wasRemoved(db: Database, { churchId, userId }: MemberKey) {
  const sql = 'SELECT FROM memberships WHERE church_id = $1 AND user_id = $2 AND removed';
  return (await db.run(sql, [churchId, userId])) > 0;
}

export function selectOthers(db: Database, { churchId, userId }: MemberKey) {
  const others =
    'SELECT FROM memberships WHERE church_id = $1 AND user_id <> $2 AND left_at IS NULL AND has_account';
  return db.one<{ anyMember: boolean; anyAdmin: boolean }>(
    `SELECT EXISTS (${others}) AS "anyMember", EXISTS (${others} AND role = 'admin') AS "anyAdmin"`,
    [churchId, userId],
  );
}

export async function updateRole(db: Database, { churchId, userId }: MemberKey, role: Role) {
  await db.run('UPDATE memberships SET role = $3 WHERE church_id = $1 AND user_id = $2', [
    churchId,
    userId,
    role,
  ]);
}

/** Locks a person's enrollments in a church's courses, and keeps them from starting another. */
async function lockChurchEnrollments(db: Database, { churchId, userId }: MemberKey) {
  await db.run('SELECT lock_learner($1)', [userId]);
  const enrollments = await db.rows<{ id: string }>(
    `SELECT e.id FROM enrollments e JOIN courses c ON c.id = e.course_id
     WHERE c.church_id = $1 AND e.user_id = $2 ORDER BY e.course_id FOR NO KEY UPDATE OF e`,
    [churchId, userId],
  );
  return enrollments.map(({ id }) => id);
}

async function tieEnrollments(db: Database, enrollmentIds: string[], churchId: string | null) {
  await db.run('UPDATE enrollments SET church_id = $2 WHERE id = ANY($1)', [enrollmentIds, churchId]);
}

/** Adds a member, or brings a former one back with their points. A current member is left as they are, and gives false. */
export async function admitMember(db: Database, member: MemberKey, role: Role, now: Date) {
  const enrollmentIds = await lockChurchEnrollments(db, member);
  const admitted = await db.run(
    `INSERT INTO memberships AS m (church_id, user_id, role, joined_at, last_activity_at)
     VALUES ($1, $2, $3, $4, last_activity_in($1, $2))
     ON CONFLICT (church_id, user_id) DO UPDATE
     SET role = excluded.role, joined_at = excluded.joined_at, left_at = NULL, removed = false,
         last_activity_at = excluded.last_activity_at
     WHERE m.left_at IS NOT NULL`,
    [member.churchId, member.userId, role, now],
  );
  await tieEnrollments(db, enrollmentIds, member.churchId);
  return admitted > 0;
}

export async function endMembership(db: Database, member: MemberKey, removed: boolean, now: Date) {
  const { churchId, userId } = member;
  await tieEnrollments(db, await lockChurchEnrollments(db, member), null);
  await db.run(
    `UPDATE memberships
     SET left_at = $3, removed = $4, role = 'disciple', shares_contact = false, phone = NULL,
         check_again_on = NULL, check_again_at = NULL
     WHERE church_id = $1 AND user_id = $2`,
    [churchId, userId, now, removed],
  );
  await db.run(
    'DELETE FROM group_members WHERE user_id = $2 AND group_id IN (SELECT id FROM groups WHERE church_id = $1)',
    [churchId, userId],
  );
}

export async function addToGroup(db: Database, groupId: string, userId: string, now: Date) {
  await db.run(
    'INSERT INTO group_members (group_id, user_id, joined_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [groupId, userId, now],
  );
}

export async function isInGroup(db: Database, groupId: string, userId: string) {
  return (
    (await db.run('SELECT FROM group_members WHERE group_id = $1 AND user_id = $2', [groupId, userId])) > 0
  );
}

export function selectRemovedMembers(
  db: Database,
  churchId: string,
  before: [removedAt: string, userId: string] | undefined,
  limit: number,
) {
  return db.rows<RemovedMember>(
    `SELECT m.user_id AS "userId", ${memberName} AS "displayName", m.left_at AS "removedAt"
     FROM memberships m JOIN users u ON u.id = m.user_id
     WHERE m.church_id = $1 AND m.removed AND ($2::text IS NULL OR (iso(m.left_at), m.user_id) < ($2, $3))
     ORDER BY iso(m.left_at) DESC, m.user_id DESC LIMIT $4`,
    [churchId, before?.[0], before?.[1], limit],
  );
}

export async function liftRemoval(db: Database, { churchId, userId }: MemberKey) {
  const sql = 'UPDATE memberships SET removed = false WHERE church_id = $1 AND user_id = $2 AND removed';
  return (await db.run(sql, [churchId, userId])) > 0;
}

const contactColumns = 'shares_contact AS "sharesContact", phone';

export function selectContactSharing(db: Database, { churchId, userId }: MemberKey) {
  return db.one<ContactSharing>(
    `SELECT ${contactColumns} FROM memberships WHERE church_id = $1 AND user_id = $2`,
    [churchId, userId],
  );
}

/** A phone number is kept only for as long as it is shared. */
export function saveContactSharing(db: Database, { churchId, userId }: MemberKey, sharing: ContactSharing) {
  return db.maybe<ContactSharing>(
    `UPDATE memberships SET shares_contact = $3, phone = CASE WHEN $3 THEN nullif($4, '') END
     WHERE church_id = $1 AND user_id = $2 AND left_at IS NULL RETURNING ${contactColumns}`,
    [churchId, userId, sharing.sharesContact, sharing.phone],
  );
}
