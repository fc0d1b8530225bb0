import type { FollowUp } from '@pathlamp/domain/followUps';
import type { Database } from '../../platform/database';
import { type MemberKey, memberName } from '../churches/memberships';
import { type MemberScope, scoped } from '../tracking/memberScope';

const MOST_SHOWN = 50;

export const followUpColumns = `
  f.id, f.church_id AS "churchId", f.member_id AS "memberId", f.leader_id AS "leaderId",
  (SELECT ${memberName} FROM users u WHERE u.id = f.leader_id) AS "leaderName",
  f.note, f.check_again_on AS "checkAgainOn", f.created_at AS "createdAt",
  EXISTS (SELECT FROM memberships WHERE church_id = f.church_id AND user_id = f.member_id
          AND last_activity_at > f.created_at) AS resumed`;

const newestFirst = `
  follow_ups f WHERE f.church_id = $1 AND f.member_id = $2 ORDER BY f.created_at DESC, f.sequence DESC`;

/** The latest few. A member's timeline pages through all. */
export function selectFollowUps(db: Database, { churchId, userId }: MemberKey) {
  return db.rows<FollowUp>(`SELECT ${followUpColumns} FROM ${newestFirst} LIMIT ${MOST_SHOWN}`, [
    churchId,
    userId,
  ]);
}

export function selectFollowUp(db: Database, { churchId, userId }: MemberKey, id: string) {
  return db.maybe<FollowUp>(
    `SELECT ${followUpColumns} FROM follow_ups f WHERE f.church_id = $1 AND f.member_id = $2 AND f.id = $3`,
    [churchId, userId, id],
  );
}

/** Locks those of the people who are current members within the scope. */
export function lockMembers(db: Database, scope: MemberScope, userIds: string[]) {
  const { values, inScope } = scoped(scope, userIds);
  return db.run(
    `SELECT FROM memberships m
     WHERE m.church_id = $1 AND m.user_id = ANY($2) AND m.left_at IS NULL AND ${inScope('m.user_id')}
     ORDER BY m.user_id FOR NO KEY UPDATE OF m`,
    values,
  );
}

interface NewFollowUps extends Pick<FollowUp, 'churchId' | 'leaderId' | 'note' | 'checkAgainOn'> {
  memberIds: string[];
  checkAgainAt: Date | null;
  /** Whether a day that has yet to come stays as it is. */
  keepsDay: boolean;
}

export function insertFollowUps(db: Database, followUps: NewFollowUps, now: Date) {
  const { churchId, leaderId, memberIds, note, checkAgainOn, checkAgainAt, keepsDay } = followUps;
  return db.rows<FollowUp>(
    `WITH marked AS (
       UPDATE memberships SET followed_up_at = $7,
         check_again_on = CASE WHEN $8 AND check_again_at > $7 THEN check_again_on ELSE $5 END,
         check_again_at = CASE WHEN $8 AND check_again_at > $7 THEN check_again_at ELSE $6 END
       WHERE church_id = $1 AND user_id = ANY($3) RETURNING user_id, check_again_on, check_again_at)
     INSERT INTO follow_ups AS f (church_id, leader_id, member_id, note, check_again_on, check_again_at, created_at)
     SELECT $1, $2, user_id, $4, check_again_on, check_again_at, $7 FROM marked RETURNING ${followUpColumns}`,
    [churchId, leaderId, memberIds, note, checkAgainOn, checkAgainAt, now, keepsDay],
  );
}

/** The follow-up that is now the member's latest, if there is one, comes back into force. */
export async function eraseFollowUp(db: Database, { id, churchId, memberId }: FollowUp) {
  await db.run('DELETE FROM follow_ups WHERE id = $1', [id]);
  await db.run(
    `UPDATE memberships SET (followed_up_at, check_again_on, check_again_at) = (
       SELECT created_at, check_again_on, check_again_at FROM ${newestFirst} LIMIT 1)
     WHERE church_id = $1 AND user_id = $2`,
    [churchId, memberId],
  );
}
