import { stepKey } from '@pathlamp/domain/pathways';
import type { Database } from '../../platform/database';

interface Renaming {
  id: string;
  title: string;
}

/** Gives `kept` the ticks and places of `merged`, which goes. Someone with both ticks keeps the earlier. */
async function mergeMilestones(db: Database, kept: string, merged: string) {
  await db.run(
    `WITH moved AS (DELETE FROM milestones_reached WHERE milestone_id = $2 RETURNING *)
     INSERT INTO milestones_reached AS r (milestone_id, user_id, marked_by, marked_at)
     SELECT $1, user_id, marked_by, marked_at FROM moved
     ON CONFLICT (milestone_id, user_id) DO UPDATE SET marked_by = excluded.marked_by, marked_at = excluded.marked_at
     WHERE excluded.marked_at < r.marked_at`,
    [kept, merged],
  );
  await db.run(
    `DELETE FROM pathway_steps later USING pathway_steps earlier
     WHERE later.pathway_id = earlier.pathway_id AND later.position > earlier.position
       AND later.milestone_id IN ($1, $2) AND earlier.milestone_id IN ($1, $2)`,
    [kept, merged],
  );
  await db.run('UPDATE pathway_steps SET milestone_id = $1 WHERE milestone_id = $2', [kept, merged]);
  await db.run('DELETE FROM milestones WHERE id = $1', [merged]);
}

/** One that takes another's name joins it. An older edit of any pathway that holds either is then stale. */
export async function renameMilestones(db: Database, churchId: string, wanted: Renaming[]) {
  // All give up their old names first, since two may be swapping theirs.
  const renamed = await db.rows<Renaming>(
    `UPDATE milestones m SET title = wanted.title, lower_title = m.id::text
     FROM unnest($2::uuid[], $3::text[]) wanted (id, title)
     WHERE m.church_id = $1 AND m.id = wanted.id AND m.title <> wanted.title RETURNING m.id, m.title`,
    [churchId, wanted.map(({ id }) => id), wanted.map(({ title }) => title)],
  );
  for (const { id, title } of renamed) {
    const namesake = await db.maybe<{ id: string }>(
      'SELECT id FROM milestones WHERE church_id = $1 AND lower_title = $2 AND id <> $3 FOR UPDATE',
      [churchId, stepKey(title), id],
    );
    if (namesake) await mergeMilestones(db, id, namesake.id);
    await db.run(
      `WITH named AS (UPDATE milestones SET lower_title = $2 WHERE id = $1)
       UPDATE pathways SET version = version + 1 WHERE id IN (SELECT pathway_id FROM pathway_steps WHERE milestone_id = $1)`,
      [id, stepKey(title)],
    );
  }
}

/** The church's milestone of this name, made if it has none. */
export function ensureMilestone(db: Database, churchId: string, title: string) {
  return db.one<{ id: string }>(
    `INSERT INTO milestones (church_id, title, lower_title) VALUES ($1, $2, $3)
     ON CONFLICT (church_id, lower_title) DO UPDATE SET title = milestones.title RETURNING id`,
    [churchId, title, stepKey(title)],
  );
}
