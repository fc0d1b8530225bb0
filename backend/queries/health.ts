import type { Database } from '../platform/database';

export function selectHealth(db: Database) {
  return db.one<{ status: 'ok' }>(`SELECT 'ok' AS status`);
}
