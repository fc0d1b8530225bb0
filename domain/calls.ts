import { endpoint, type Page, replies } from './endpoint';
import { id } from './fields';
import { type Person, selectedPeople } from './groups';
import { memberFilter } from './tracking';
import * as z from './zod';

/** A leader who could be asked to call some of the chosen people. */
export interface CallTaker extends Person {
  /** Those of them whom this leader oversees. */
  memberIds: string[];
  /** How many of them are in a group of this leader's. */
  inTheirGroup: number;
}

export const callsApi = {
  /** The leaders of their groups come first. */
  takers: endpoint({
    method: 'GET',
    path: '/churches/:churchId/call-takers',
    access: 'overseer',
    input: z.object({ churchId: id, userIds: memberFilter.shape.userIds.unwrap() }),
    reply: replies<Page<CallTaker>>(),
  }),
  /** Hands all the calls to one leader, or none if any is refused. With no leader, they are withdrawn. */
  hand: endpoint({
    method: 'PUT',
    path: '/churches/:churchId/calls',
    access: 'overseer',
    input: z.object({ churchId: id, memberIds: selectedPeople, leaderId: id.nullable() }),
    reply: replies<{ handed: number }>(),
  }),
};
