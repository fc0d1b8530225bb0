import type { Database } from '../../platform/database';

/** Gives the ids of those who aren't in the church. A merged record stands for its member. */
export async function insertGroupMembers(
  db: Database,
  { churchId, groupId }: { churchId: string; groupId: string },
  userIds: string[],
  now: Date,
) {
  const missing = await db.rows<{ id: string }>(
    `WITH chosen AS (
       SELECT sent AS id, m.user_id FROM unnest($3::uuid[]) sent LEFT JOIN merged_people merged ON merged.former_id = sent
       LEFT JOIN memberships m ON m.church_id = $1 AND m.user_id = coalesce(merged.user_id, sent) AND m.left_at IS NULL
     ), added AS (
       INSERT INTO group_members (group_id, user_id, joined_at)
       SELECT $2, user_id, $4 FROM chosen WHERE user_id IS NOT NULL ON CONFLICT DO NOTHING
     )
     SELECT id FROM chosen WHERE user_id IS NULL`,
    [churchId, groupId, userIds, now],
  );
  return missing.map(({ id }) => id);
}
