import type { Pathway } from '@pathlamp/domain/pathways';
import type { Database } from '../../platform/database';
import { hasNotLeft, type MemberScope, scoped } from '../tracking/memberScope';

/** How many of a pathway's people have each of its real-life steps ticked, wherever they stand. */
export async function selectTickCounts(
  db: Database,
  scope: MemberScope,
  { steps, audience, groupIds }: Pathway,
) {
  const stepIds = steps.filter(({ courseId }) => !courseId).map(({ id }) => id);
  if (stepIds.length === 0) return [];
  const { values, bind, inScope } = scoped(scope, stepIds);
  const onPathway =
    audience === 'groups'
      ? `r.user_id IN (SELECT user_id FROM group_members WHERE group_id = ANY(${bind(groupIds)}))`
      : 'true';
  // Only members are ever ticked.
  return db.rows<{ stepId: string; people: number }>(
    `SELECT r.milestone_id AS "stepId", count(*) AS people FROM milestones_reached r
     WHERE r.milestone_id = ANY($2) AND ${inScope('r.user_id')} AND ${onPathway}
       AND ${hasNotLeft('r.user_id')}
     GROUP BY 1`,
    values,
  );
}
