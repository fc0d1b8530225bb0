import type { User } from '@pathlamp/domain/users';
import type { Database } from '../platform/database';
import { objectOf } from './json';

const userColumns = `
  u.id, u.email, u.email_verified_at IS NOT NULL AS "emailVerified", u.display_name AS "displayName",
  u.shows_name_globally AS "showsNameGlobally", u.total_points AS "totalPoints", iso(u.created_at) AS "createdAt"`;

export function insertUser(
  db: Database,
  user: { email: string; passwordHash: string; displayName?: string },
  now: Date,
) {
  return db.maybe<User>(
    `INSERT INTO users AS u (email, password_hash, display_name, created_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (email) DO NOTHING RETURNING ${userColumns}`,
    [user.email, user.passwordHash, user.displayName, now],
  );
}

export function selectCredentials(db: Database, email: string) {
  return db.maybe<{ user: User; passwordHash: string | null }>(
    `SELECT ${objectOf(userColumns)} AS "user", u.password_hash AS "passwordHash" FROM users u WHERE u.email = $1`,
    [email],
  );
}

export function selectUser(db: Database, userId: string) {
  return db.one<User>(`SELECT ${userColumns} FROM users u WHERE u.id = $1`, [userId]);
}

export function updateUser(
  db: Database,
  userId: string,
  change: { displayName?: string; showsNameGlobally?: boolean },
) {
  return db.one<User>(
    `UPDATE users u
     SET display_name = coalesce($2, display_name), shows_name_globally = coalesce($3, shows_name_globally)
     WHERE u.id = $1 RETURNING ${userColumns}`,
    [userId, change.displayName, change.showsNameGlobally],
  );
}
