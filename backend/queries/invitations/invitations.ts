import type { Person } from '@pathlamp/domain/groups';
import type { InvitationState, PersonalInvitation } from '@pathlamp/domain/invitations';
import type { Database } from '../../platform/database';
import type { MemberKey } from '../churches/memberships';

import { logoOf } from '../logos/logos';

/** Each invitation `i` that works at the moment `$1`, with its person `p` and `u`, and its church `ch`. */
export const liveInvitations = `
  invitations i JOIN people p ON p.user_id = i.user_id AND i.expires_at > $1 JOIN users u ON u.id = i.user_id
  JOIN churches ch ON ch.id = p.church_id AND ch.invite_code = i.church_code`;

export function selectInvitationOf(db: Database, userId: string, now: Date) {
  return db.maybe<InvitationState & { seed: string }>(
    `SELECT i.seed, i.expires_at AS "expiresAt", i.mailed_at AS "mailedAt",
            CASE WHEN i.mail_due_at IS NOT NULL THEN 'waiting' WHEN i.mail_failures > 0 THEN 'failed'
                 WHEN i.mailed_at IS NOT NULL THEN 'sent' END AS mail
     FROM ${liveInvitations} WHERE i.user_id = $2`,
    [now, userId],
  );
}

export function selectInvitationByCode(db: Database, codeDigest: Buffer, now: Date) {
  return db.maybe<Omit<PersonalInvitation, 'outcome'> & { recordId: string }>(
    `SELECT i.user_id AS "recordId", u.display_name AS "displayName",
            ch.id AS "churchId", ch.name AS "churchName", ch.city AS "churchCity", ${logoOf('ch.id')} AS "churchLogo"
     FROM ${liveInvitations} WHERE i.code_digest = $2`,
    [now, codeDigest],
  );
}

export async function deleteInvitation(db: Database, userId: string) {
  await db.run('DELETE FROM invitations WHERE user_id = $1', [userId]);
}

export async function saveInvitation(
  db: Database,
  { churchId, userId }: MemberKey,
  link: { seed: string; codeDigest: Buffer; expiresAt: Date },
) {
  await db.run(
    `INSERT INTO invitations (user_id, seed, code_digest, expires_at, church_code)
     SELECT $2, $3, $4, $5, invite_code FROM churches WHERE id = $1
     ON CONFLICT (user_id) DO UPDATE SET expires_at = excluded.expires_at`,
    [churchId, userId, link.seed, link.codeDigest, link.expiresAt],
  );
}

/** Gives nothing if the address is on several records, or the member has taken over a record already. */
export async function selectRecordWithAddressOf(db: Database, { churchId, userId }: MemberKey) {
  const [record, another] = await db.rows<Person & { disowned: boolean }>(
    `SELECT p.user_id AS "userId", (SELECT display_name FROM users WHERE id = p.user_id) AS "displayName", p.disowned
     FROM users me JOIN people p ON p.email = me.email AND p.church_id = $1
     WHERE me.id = $2 AND me.email_verified_at IS NOT NULL
       AND NOT EXISTS (SELECT FROM merged_people WHERE church_id = $1 AND user_id = $2) LIMIT 2`,
    [churchId, userId],
  );
  return record && !another && !record.disowned
    ? { userId: record.userId, displayName: record.displayName }
    : null;
}

export async function markDisowned(db: Database, userId: string) {
  await db.run('UPDATE people SET disowned = true WHERE user_id = $1', [userId]);
}
