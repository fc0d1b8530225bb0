import type { LogoRef } from '@pathlamp/domain/logos';
import type { Database } from '../../platform/database';

export type StoredLogo = LogoRef & { png: Buffer };

/** The `LogoRef` of the church with this id, or null. */
export const logoOf = (churchId: string) =>
  `(SELECT json_build_object('key', key, 'aspect', aspect) FROM church_logos WHERE church_id = ${churchId})`;

export function selectLogo(db: Database, key: string) {
  return db.maybe<StoredLogo>('SELECT key, aspect, png FROM church_logos WHERE key = $1', [key]);
}

export function selectLogoOf(db: Database, churchId: string) {
  return db.maybe<StoredLogo>('SELECT key, aspect, png FROM church_logos WHERE church_id = $1', [churchId]);
}

export async function saveLogo(db: Database, churchId: string, { key, aspect, png }: StoredLogo) {
  await db.run(
    `INSERT INTO church_logos (church_id, key, aspect, png) SELECT id, $2, $3, $4 FROM churches WHERE id = $1 AND closed_at IS NULL
     ON CONFLICT (church_id) DO UPDATE SET key = excluded.key, aspect = excluded.aspect, png = excluded.png`,
    [churchId, key, aspect, png],
  );
}

export async function deleteLogo(db: Database, churchId: string) {
  await db.run('DELETE FROM church_logos WHERE church_id = $1', [churchId]);
}

export interface LogoOwner {
  id: string;
  name: string;
  city: string | null;
}

const logoOwners = 'SELECT id, name, city FROM churches JOIN church_logos ON church_id = id';

export function selectLogoOwners(db: Database, partOfName: string) {
  return db.rows<LogoOwner>(
    `${logoOwners} WHERE strpos(fold_name(name), fold_name($1)) > 0 ORDER BY name, city, id`,
    [partOfName],
  );
}

export function selectLogoOwner(db: Database, churchId: string) {
  return db.maybe<LogoOwner>(`${logoOwners} WHERE id = $1`, [churchId]);
}
