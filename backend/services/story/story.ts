import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import type { storyApi } from '@pathlamp/domain/story';
import * as z from 'zod';
import type { UserCall } from '../../context';
import { followMerges } from '../../queries/people/people';
import { deletePersonalAssignment, insertPersonalAssignment, selectPlaces } from '../../queries/story/places';
import { selectTimeline, TIMELINE_PAGE } from '../../queries/story/timeline';
import { notFound } from '../../refusal';
import { assertMembers } from '../churches/people';
import { pageOf, readCursor } from '../common/paging';
import { lockOverseen } from '../followUps/followUps';
import type { Oversight } from '../permissions/permissions';

type Input<Name extends keyof typeof storyApi> = ParsedInputOf<(typeof storyApi)[Name]>;

const eventKey = z.tuple([z.int(), z.string().regex(/^[\w-]+$/)]);

export async function getTimeline(
  { db }: UserCall,
  { userId, cursor }: Input<'timeline'>,
  oversight: Oversight,
) {
  await assertMembers(db, oversight, [userId]);
  const rows = await selectTimeline(db, oversight, userId, readCursor(cursor, eventKey));
  const { items, nextCursor } = pageOf(rows, TIMELINE_PAGE, ({ key }) => key);
  return { items: items.map(({ key, ...event }) => event), nextCursor };
}

export async function getPlaces({ db }: UserCall, { userId }: Input<'places'>, oversight: Oversight) {
  await assertMembers(db, oversight, [userId]);
  return selectPlaces(db, oversight, userId);
}

export function assignToMember(
  call: UserCall,
  { churchId, courseId, ...input }: Input<'assign'>,
  oversight: Oversight,
) {
  return call.db.transaction(async (db) => {
    const [userId = input.userId] = await followMerges(db, churchId, [input.userId]);
    await lockOverseen(db, oversight, [userId]);
    const member = { churchId, userId };
    if (!input.assigned) await deletePersonalAssignment(db, member, courseId);
    else if (!(await insertPersonalAssignment(db, member, courseId, call.now))) throw notFound('course');
  });
}
