import type { Pathway } from '@pathlamp/domain/pathways';
import type { Database } from '../../platform/database';
import { peopleOf } from '../churches/people';
import type { MemberScope } from '../tracking/trackedMembers';

/** How many of a pathway's people have each of its real-life steps ticked, wherever they stand. */
export async function selectTickCounts(
  db: Database,
  scope: MemberScope,
  { steps, audience, groupIds }: Pathway,
) {
  const stepIds = steps.filter(({ courseId }) => !courseId).map(({ id }) => id);
  if (stepIds.length === 0) return [];
  const { where, values, bind } = peopleOf(scope, (bind) =>
    audience === 'groups'
      ? `m.user_id IN (SELECT user_id FROM group_members WHERE group_id = ANY(${bind(groupIds)}))`
      : 'true',
  );
  return db.rows<{ stepId: string; people: number }>(
    `SELECT r.milestone_id AS "stepId", count(*) AS people
     FROM milestones_reached r JOIN memberships m ON m.user_id = r.user_id
     WHERE r.milestone_id = ANY(${bind(stepIds)}) AND ${where} GROUP BY 1`,
    values,
  );
}
