import type { Church } from '@pathlamp/domain/churches';
import type { LogoRef } from '@pathlamp/domain/logos';
import type { Database } from '../../platform/database';
import { logoOf } from '../logos/logos';

const churchColumns = `
  id, name, city, invite_code AS "inviteCode", time_zone AS "timeZone", sends_mail AS "sendsMail",
  created_by AS "createdBy", created_at AS "createdAt"`;

export function insertChurch(
  db: Database,
  church: Omit<Church, 'id' | 'sendsMail' | 'createdAt'>,
  now: Date,
) {
  return db.one<Church>(
    `INSERT INTO churches (name, city, invite_code, created_by, created_at, time_zone, mail_since)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING ${churchColumns}`,
    [
      church.name,
      church.city,
      church.inviteCode,
      church.createdBy,
      now,
      church.timeZone,
      church.timeZone && now,
    ],
  );
}

export function selectChurch(db: Database, churchId: string) {
  return db.one<Church>(`SELECT ${churchColumns} FROM churches WHERE id = $1`, [churchId]);
}

/** An empty city clears it. */
export function saveChurch(db: Database, churchId: string, change: Partial<Church>, now: Date) {
  return db.one<Church>(
    `UPDATE churches
     SET name = coalesce($2, name), city = nullif(coalesce($3, city), ''),
         time_zone = coalesce($4, time_zone), sends_mail = coalesce($5, sends_mail),
         mail_since = CASE WHEN coalesce($4, time_zone) IS NOT NULL AND coalesce($5, sends_mail)
                           THEN coalesce(mail_since, $6) END
     WHERE id = $1 RETURNING ${churchColumns}`,
    [churchId, change.name, change.city, change.timeZone, change.sendsMail, now],
  );
}

/** Makes changes of role and departures take turns. Joining waits for it, but not for other joining. */
export async function lockChurch(db: Database, churchId: string) {
  await db.run('SELECT FROM churches WHERE id = $1 FOR NO KEY UPDATE', [churchId]);
}

const invitations = `
  SELECT invite_code AS code, id AS church_id, NULL::uuid AS group_id, NULL AS group_name FROM churches
  UNION ALL SELECT invite_code, church_id, id, name FROM groups`;

export async function isAnyCodeTaken(db: Database, codes: string[]) {
  return (await db.run(`SELECT FROM (${invitations}) i WHERE code = ANY($1)`, [codes])) > 0;
}

export interface Invitation {
  churchId: string;
  churchName: string;
  churchCity: string | null;
  churchLogo: LogoRef | null;
  groupId: string | null;
  groupName: string | null;
}

/** In a transaction, this keeps the church from closing until the transaction ends. */
export function selectInvitation(db: Database, code: string) {
  return db.maybe<Invitation>(
    `SELECT ch.id AS "churchId", ch.name AS "churchName", ch.city AS "churchCity", ${logoOf('ch.id')} AS "churchLogo",
            i.group_id AS "groupId", i.group_name AS "groupName"
     FROM (${invitations}) i JOIN churches ch ON ch.id = i.church_id
     WHERE i.code = $1 AND ch.closed_at IS NULL FOR SHARE OF ch`,
    [code],
  );
}

export async function updateInviteCode(db: Database, churchId: string, code: string) {
  await db.run('UPDATE churches SET invite_code = $2 WHERE id = $1 AND closed_at IS NULL', [churchId, code]);
}

export function selectGroupIds(db: Database, churchId: string) {
  return db.rows<{ id: string }>('SELECT id FROM groups WHERE church_id = $1', [churchId]);
}

export async function updateGroupCodes(db: Database, groupIds: string[], codes: string[]) {
  await db.run(
    `UPDATE groups g SET invite_code = fresh.code
     FROM unnest($1::uuid[], $2::text[]) fresh (id, code) WHERE g.id = fresh.id`,
    [groupIds, codes],
  );
}

export async function closeChurch(db: Database, churchId: string, now: Date) {
  await db.run('UPDATE churches SET closed_at = $2, invite_code = NULL WHERE id = $1', [churchId, now]);
}
