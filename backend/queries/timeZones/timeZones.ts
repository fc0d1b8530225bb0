import type { Database } from '../../platform/database';

export async function knowsTimeZone(db: Database, zone: string) {
  return (await db.run('SELECT WHERE knows_time_zone($1)', [zone])) > 0;
}

export async function selectTimeZones(db: Database) {
  const rows = await db.rows<{ name: string }>(
    `SELECT name FROM pg_timezone_names
     WHERE name ~ '^(UTC$|(Africa|America|Antarctica|Asia|Atlantic|Australia|Europe|Indian|Pacific)/)' ORDER BY name`,
  );
  return rows.map(({ name }) => name);
}

/** Null until an admin has confirmed one. */
export async function selectChurchZone(db: Database, churchId: string) {
  const sql = 'SELECT time_zone AS zone FROM churches WHERE id = $1';
  return (await db.one<{ zone: string | null }>(sql, [churchId])).zone;
}
