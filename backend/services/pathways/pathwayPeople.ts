import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import type { Pathway, pathwaysApi } from '@pathlamp/domain/pathways';
import { message } from '@pathlamp/locales/message';
import type { UserCall } from '../../context';
import {
  deleteMilestoneReached,
  insertMilestoneReached,
  selectPeopleOnPathway,
  selectStandingCounts,
} from '../../queries/pathways/pathwayPeople';
import { selectTickCounts } from '../../queries/pathways/tickCounts';
import { followMerges } from '../../queries/people/people';
import { found, invalid } from '../../refusal';
import { assertMembers, pageOfPeople } from '../churches/people';
import type { Oversight } from '../permissions/permissions';
import { getPathway } from './pathways';

export function stepOf({ steps }: Pathway, stepId: string) {
  return found(
    steps.find(({ id }) => id === stepId),
    'step',
  );
}

export async function withStandings(call: UserCall, oversight: Oversight, pathway: Pathway) {
  const counts = await selectStandingCounts(call.db, oversight, pathway);
  const standingAt = (id: string | null) => counts.find(({ stepId }) => stepId === id)?.people ?? 0;
  const steps = pathway.steps.map((step) => ({ ...step, standing: standingAt(step.id) }));
  return { ...pathway, steps, finished: standingAt(null) };
}

export async function getOverview(
  call: UserCall,
  { pathwayId }: { pathwayId: string },
  oversight: Oversight,
) {
  const pathway = await getPathway(call, pathwayId);
  const [overview, ticks] = await Promise.all([
    withStandings(call, oversight, pathway),
    selectTickCounts(call.db, oversight, pathway),
  ]);
  const steps = overview.steps.map((step) => ({
    ...step,
    ticked: step.courseId ? null : (ticks.find(({ stepId }) => stepId === step.id)?.people ?? 0),
  }));
  return { ...overview, steps };
}

export async function listPeople(
  call: UserCall,
  input: ParsedInputOf<typeof pathwaysApi.people>,
  oversight: Oversight,
) {
  const pathway = await getPathway(call, input.pathwayId);
  if (input.stepId) stepOf(pathway, input.stepId);
  return pageOfPeople(input, (page) =>
    selectPeopleOnPathway(call.db, oversight, { ...input, pathway }, page),
  );
}

export async function tickStep(
  call: UserCall,
  input: ParsedInputOf<typeof pathwaysApi.tick>,
  oversight: Oversight,
) {
  const step = stepOf(await getPathway(call, input.pathwayId), input.stepId);
  if (step.courseId) throw invalid(message('pathways.errors.courseStep'));
  await call.db.transaction(async (db) => {
    const [userId = input.userId] = await followMerges(db, oversight.churchId, [input.userId]);
    await assertMembers(db, oversight, [userId]);
    const tick = { stepId: input.stepId, userId };
    await (input.done
      ? insertMilestoneReached(db, tick, call.userId, call.now)
      : deleteMilestoneReached(db, tick));
  });
}
