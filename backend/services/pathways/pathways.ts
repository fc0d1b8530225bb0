import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import { MAX_PATHWAYS, type Pathway, type pathwaysApi, type StepInput } from '@pathlamp/domain/pathways';
import { message } from '@pathlamp/locales/message';
import type { UserCall } from '../../context';
import { ensureMilestone, renameMilestones } from '../../queries/pathways/milestones';
import {
  countPathways,
  deletePathway,
  insertPathway,
  replaceSteps,
  savePathway,
  selectPathway,
  selectPathways,
} from '../../queries/pathways/pathways';
import type { ChurchAccess } from '../../queries/permissions/access';
import { conflict, found, invalid, notFound, Refusal } from '../../refusal';
import { settleAssignment, withAssignmentsRefreshed } from '../assignments/assignments';
import type { Oversight } from '../permissions/permissions';

type Input<Name extends keyof typeof pathwaysApi> = ParsedInputOf<(typeof pathwaysApi)[Name]>;

export async function getPathway({ db }: UserCall, pathwayId: string) {
  return found(await selectPathway(db, pathwayId), 'pathway');
}

export async function listPathways({ db }: UserCall, _input: unknown, oversight: Oversight) {
  return { items: await selectPathways(db, oversight), nextCursor: null };
}

async function saveSteps(
  { db }: UserCall,
  { id: pathwayId, churchId }: Pick<Pathway, 'id' | 'churchId'>,
  steps: StepInput[],
  courseIds: Set<string>,
) {
  // Renaming comes first, since a new step may take the name that another gives up.
  const named = steps.flatMap(({ id, courseId, title }) => (id && title && !courseId ? [{ id, title }] : []));
  await renameMilestones(db, churchId, named);

  const stepIds = new Set<string>();
  for (const { courseId, title = '' } of steps) {
    if (courseId && !courseIds.has(courseId))
      throw title
        ? new Refusal(404, 'not_found', message('pathways.errors.courseGone', { title }))
        : notFound('course');
    stepIds.add(courseId ?? (await ensureMilestone(db, churchId, title)).id);
  }
  if (stepIds.size < steps.length) throw invalid(message('pathways.errors.repeatedStep'));
  await replaceSteps(db, pathwayId, [...stepIds]);
}

export function createPathway(outer: UserCall, { churchId, title, steps, ...choice }: Input<'create'>) {
  return withAssignmentsRefreshed(
    outer,
    { churchId, courseIds: steps.map(({ courseId }) => courseId) },
    async (call, courseIds) => {
      if ((await countPathways(call.db, churchId)) >= MAX_PATHWAYS)
        throw invalid(message('pathways.errors.tooMany', { max: MAX_PATHWAYS }));
      const assignment = await settleAssignment(call, churchId, { audience: 'everyone', ...choice });
      const { id } = await insertPathway(call.db, churchId, { title, ...assignment }, call.now);
      await saveSteps(call, { id, churchId }, steps, courseIds);
      return getPathway(call, id);
    },
  );
}

export function updatePathway(
  outer: UserCall,
  { pathwayId, version, steps, ...change }: Input<'update'>,
  { churchId }: ChurchAccess,
) {
  const concerned = { churchId, pathwayId, courseIds: steps?.map(({ courseId }) => courseId) };
  return withAssignmentsRefreshed(outer, concerned, async (call, courseIds) => {
    const pathway = { ...(await getPathway(call, pathwayId)), ...change };
    if (version !== undefined && version !== pathway.version)
      throw conflict('stale_version', message('pathways.errors.stale'));
    await savePathway(call.db, pathwayId, {
      ...pathway,
      ...(await settleAssignment(call, churchId, pathway)),
    });
    if (steps) await saveSteps(call, pathway, steps, courseIds);
    return getPathway(call, pathwayId);
  });
}

export function removePathway(
  outer: UserCall,
  { pathwayId, version }: Input<'remove'>,
  { churchId }: ChurchAccess,
) {
  return withAssignmentsRefreshed(outer, { churchId, pathwayId }, async (call) => {
    if (version && version !== (await getPathway(call, pathwayId)).version)
      throw conflict('stale_version', message('pathways.errors.changedBeforeDelete'));
    await deletePathway(call.db, pathwayId);
  });
}
