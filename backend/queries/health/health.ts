import type { Database } from '../../platform/database';

export function selectHealth(db: Database) {
  return db.one<{ status: 'ok' }>(`SELECT 'ok' AS status`);
}

export function selectDatabaseFacts(db: Database) {
  return db.one<{ version: number; encoding: string; hasIcu: boolean; mayCreate: boolean }>(
    `SELECT current_setting('server_version_num')::integer / 10000 AS version,
            current_setting('server_encoding') AS encoding,
            EXISTS (SELECT FROM pg_collation WHERE collname = 'und-x-icu') AS "hasIcu",
            has_schema_privilege(current_schema(), 'CREATE') AS "mayCreate"`,
  );
}
