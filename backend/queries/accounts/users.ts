import type { User } from '@pathlamp/domain/accounts/user';
import type { Language } from '@pathlamp/locales/languages';
import type { Database } from '../../platform/database';
import { objectOf } from '../common/json';

const userColumns = `
  u.id, u.email, u.email_verified_at IS NOT NULL AS "emailVerified", u.display_name AS "displayName",
  u.shows_name_globally IS TRUE AS "showsNameGlobally", u.shows_name_globally IS NOT NULL AS "answeredAboutName",
  u.time_zone AS "timeZone", u.locale, u.total_points AS "totalPoints", iso(u.created_at) AS "createdAt"`;

export function insertUser(
  db: Database,
  user: { email?: string; passwordHash?: string; displayName?: string; locale?: Language },
  now: Date,
) {
  return db.maybe<User>(
    `INSERT INTO users AS u (email, password_hash, display_name, locale, created_at) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (email) DO NOTHING RETURNING ${userColumns}`,
    [user.email, user.passwordHash, user.displayName, user.locale, now],
  );
}

interface Credentials {
  user: User;
  passwordHash: string | null;
}

const credentials = `SELECT ${objectOf(userColumns)} AS "user", u.password_hash AS "passwordHash" FROM users u`;

export function selectCredentials(db: Database, email: string) {
  return db.maybe<Credentials>(`${credentials} WHERE u.email = $1`, [email]);
}

/** Makes sign-ins and changes to the ways of signing in take turns. */
export function lockCredentials(db: Database, account: { email: string } | { userId: string }) {
  return 'email' in account
    ? db.maybe<Credentials>(`${credentials} WHERE u.email = $1 FOR NO KEY UPDATE`, [account.email])
    : db.maybe<Credentials>(`${credentials} WHERE u.id = $1 FOR NO KEY UPDATE`, [account.userId]);
}

export async function updatePasswordHash(db: Database, userId: string, passwordHash: string | null) {
  await db.run('UPDATE users SET password_hash = $2 WHERE id = $1', [userId, passwordHash]);
}

/** Gives nothing when another account has the address. */
export function setVerifiedEmail(db: Database, userId: string, email: string, now: Date) {
  return db.maybe<User>(
    `UPDATE users u SET email = $2, email_verified_at = $3
     WHERE u.id = $1 AND NOT EXISTS (SELECT FROM users WHERE email = $2 AND id <> $1) RETURNING ${userColumns}`,
    [userId, email, now],
  );
}

export function selectUser(db: Database, userId: string) {
  return db.one<User>(`SELECT ${userColumns} FROM users u WHERE u.id = $1`, [userId]);
}

export function updateUser(
  db: Database,
  userId: string,
  change: { displayName?: string; showsNameGlobally?: boolean; timeZone?: string; locale?: Language },
) {
  return db.one<User>(
    `UPDATE users u
     SET display_name = coalesce($2, display_name), shows_name_globally = coalesce($3, shows_name_globally),
         time_zone = coalesce($4, time_zone), locale = coalesce($5, locale)
     WHERE u.id = $1 RETURNING ${userColumns}`,
    [userId, change.displayName, change.showsNameGlobally, change.timeZone, change.locale],
  );
}
