import type { Pathway } from '@pathlamp/domain/pathways';
import type { MemberPlace } from '@pathlamp/domain/tracking';
import type { Database } from '../../platform/database';
import { selectStepsOf } from '../../queries/pathways/pathwayPeople';
import { selectGroupsAndCourses } from '../../queries/tracking/memberTable';
import type { MemberScope } from '../../queries/tracking/trackedMembers';

/** Each person's next step, on the oldest of their pathways that they haven't finished. */
async function stepsOf(db: Database, pathways: Pathway[], userIds: string[]) {
  const steps = new Map<string, MemberPlace['step']>();
  for (const pathway of pathways) {
    const unplaced = userIds.filter((userId) => !steps.get(userId)?.title);
    if (unplaced.length === 0) break;
    for (const { userId, stepId } of await selectStepsOf(db, pathway, unplaced))
      steps.set(userId, { title: pathway.steps.find(({ id }) => id === stepId)?.title ?? null });
  }
  return steps;
}

export async function placesOf(db: Database, scope: MemberScope, pathways: Pathway[], userIds: string[]) {
  const [places, steps] = await Promise.all([
    selectGroupsAndCourses(db, scope, userIds),
    stepsOf(db, pathways, userIds),
  ]);
  return new Map<string, MemberPlace>(
    places.map(({ userId, ...place }) => [userId, { ...place, step: steps.get(userId) ?? null }]),
  );
}
