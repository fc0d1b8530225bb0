import type { Pathway } from '@pathlamp/domain/pathways';
import type { Member, MemberPlace } from '@pathlamp/domain/tracking';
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

export async function addPlaces(
  db: Database,
  scope: MemberScope,
  pathways: Pathway[],
  members: Member[],
): Promise<Member[]> {
  const userIds = members.map(({ userId }) => userId);
  const [places, steps] = await Promise.all([
    selectGroupsAndCourses(db, scope, userIds),
    stepsOf(db, pathways, userIds),
  ]);
  return members.map((member, index) => {
    const place = places[index];
    return { ...member, place: place && { ...place, step: steps.get(member.userId) ?? null } };
  });
}
