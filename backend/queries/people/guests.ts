import type { Database } from '../../platform/database';
import { type MemberScope, scoped } from '../tracking/memberScope';

const MOST_LISTED = 200;

const RECORDED_IN = [
  'attempts',
  'handed_calls',
  'invitations',
  'merged_people',
  'milestones_reached',
  'personal_assignments',
];

/** All that is known of the person `p` is a name, one group, and one day at no other group's meeting. */
const isNewGuest = `
  p.email IS NULL AND p.phone IS NULL
  AND (SELECT count(*) <= 1 FROM group_members WHERE user_id = p.user_id)
  AND (SELECT count(DISTINCT held_on) <= 1 FROM attended WHERE user_id = p.user_id)
  AND NOT EXISTS (SELECT group_id FROM attended WHERE user_id = p.user_id AND group_id IS NOT NULL
                  EXCEPT SELECT group_id FROM group_members WHERE user_id = p.user_id)
  AND NOT EXISTS (SELECT FROM follow_ups WHERE church_id = p.church_id AND member_id = p.user_id)
  ${RECORDED_IN.map((table) => `AND NOT EXISTS (SELECT FROM ${table} WHERE user_id = p.user_id)`).join(' ')}`;

export async function markAsGuest(db: Database, userId: string) {
  await db.run('UPDATE people SET is_guest = true WHERE user_id = $1', [userId]);
}

/** The latest first. */
export async function selectNewGuestIds(db: Database, scope: MemberScope, onlyId?: string) {
  const { values, bind, inScope } = scoped(scope);
  // Sorted before the costly test, which then stops at the limit.
  const guests = await db.rows<{ id: string }>(
    `SELECT p.user_id AS id
     FROM (SELECT p.*, m.joined_at FROM people p JOIN memberships m USING (church_id, user_id)
           WHERE church_id = $1 AND p.is_guest AND ${inScope('p.user_id')} ${onlyId ? `AND p.user_id = ${bind(onlyId)}` : ''}
           ORDER BY m.joined_at DESC OFFSET 0) p
     WHERE ${isNewGuest} ORDER BY p.joined_at DESC LIMIT ${MOST_LISTED}`,
    values,
  );
  return guests.map(({ id }) => id);
}
