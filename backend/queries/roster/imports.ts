import type { RosterImport } from '@pathlamp/domain/roster';
import type { Database } from '../../platform/database';
import { lockAssignments } from '../assignments/assignments';

const importColumns = 'id, added, updated, imported_at AS "importedAt", undone_at AS "undoneAt", kept';

interface NewImport extends Pick<RosterImport, 'added' | 'updated'> {
  churchId: string;
  digest: string;
  newGroupIds: string[];
}

export function insertImport(
  db: Database,
  { churchId, digest, added, updated, newGroupIds }: NewImport,
  now: Date,
) {
  return db.one<{ id: string }>(
    `INSERT INTO roster_imports (church_id, digest, added, updated, new_group_ids, imported_at)
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING id`,
    [churchId, digest, added, updated, newGroupIds, now],
  );
}

export function selectImports(db: Database, churchId: string, limit: number) {
  return db.rows<RosterImport>(
    `SELECT ${importColumns} FROM roster_imports WHERE church_id = $1 ORDER BY imported_at DESC, id LIMIT $2`,
    [churchId, limit],
  );
}

export function selectImport(db: Database, churchId: string, importId: string) {
  return db.maybe<RosterImport>(
    `SELECT ${importColumns} FROM roster_imports WHERE church_id = $1 AND id = $2`,
    [churchId, importId],
  );
}

export function selectStandingImport(db: Database, churchId: string, digest: string) {
  return db.maybe<{ id: string }>(
    'SELECT id FROM roster_imports WHERE church_id = $1 AND digest = $2 AND undone_at IS NULL LIMIT 1',
    [churchId, digest],
  );
}

// In the rest of this file, $1 is the church and $2 the import.

const touched = `
  SELECT user_id FROM people WHERE church_id = $1 AND $2 IN (added_by_import, changed_by_import)
  UNION SELECT user_id FROM group_members
  WHERE added_by_import = $2 AND group_id IN (SELECT id FROM groups WHERE church_id = $1)`;

const since = '(SELECT imported_at FROM roster_imports WHERE id = $2)';

/** Those who have done something since the import, or about whom a leader has recorded something. */
const busy = `
  SELECT user_id FROM memberships WHERE church_id = $1 AND greatest(last_activity_at, followed_up_at) >= ${since}
  UNION SELECT user_id FROM memberships JOIN people USING (church_id, user_id)
    WHERE church_id = $1 AND added_by_import = $2 AND last_activity_at IS NOT NULL
  UNION SELECT user_id FROM attended WHERE church_id = $1 AND marked_at >= ${since}
  UNION SELECT user_id FROM merged_people WHERE church_id = $1 AND merged_at >= ${since}
  UNION SELECT user_id FROM milestones_reached
    WHERE milestone_id IN (SELECT id FROM milestones WHERE church_id = $1) AND marked_at >= ${since}`;

const quiet = `(${touched}) EXCEPT (${busy})`;

const UNDOING = [
  `SELECT lock_earners($1, ARRAY(${touched}))`,
  'SELECT FROM users WHERE id IN (SELECT user_id FROM people WHERE church_id = $1 AND added_by_import = $2) FOR UPDATE',
  `UPDATE roster_imports SET kept = (SELECT count(*) FROM ((${touched}) INTERSECT (${busy})) kept) WHERE id = $2`,
  `DELETE FROM users WHERE id IN (
     SELECT user_id FROM people WHERE church_id = $1 AND added_by_import = $2 EXCEPT (${busy}))`,
  `UPDATE people
   SET email = former_email, phone = former_phone, former_email = NULL, former_phone = NULL, changed_by_import = NULL
   WHERE changed_by_import = $2 AND user_id IN (${quiet})`,
  `DELETE FROM group_members WHERE added_by_import = $2 AND NOT leads AND user_id IN (${quiet})`,
  `DELETE FROM groups g
   WHERE id IN (SELECT unnest(new_group_ids) FROM roster_imports WHERE id = $2)
     AND NOT EXISTS (SELECT FROM group_members WHERE group_id = g.id)
     AND NOT EXISTS (SELECT FROM meetings WHERE group_id = g.id)
     AND NOT EXISTS (SELECT FROM courses WHERE church_id = $1 AND g.id = ANY(group_ids))
     AND NOT EXISTS (SELECT FROM pathways WHERE church_id = $1 AND g.id = ANY(group_ids))`,
];

/** The caller holds the church's lock. */
export async function takeBackImport(db: Database, churchId: string, importId: string, now: Date) {
  await lockAssignments(db, churchId);
  for (const sql of UNDOING) await db.run(sql, [churchId, importId]);
  return db.one<RosterImport>(
    `UPDATE roster_imports SET undone_at = $2 WHERE id = $1 RETURNING ${importColumns}`,
    [importId, now],
  );
}
