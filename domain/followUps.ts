import { message } from '@pathlamp/locales/message';
import type { Membership } from './churches';
import { endpoint, replies } from './endpoint';
import { id, listOf, paragraphs } from './fields';
import * as z from './zod';

export const MAX_NOTE_LENGTH = 500;
export const MAX_MARKED_AT_ONCE = 200;

export const followUpFields = z.object({
  note: paragraphs('note', { max: MAX_NOTE_LENGTH }).nullish(),
  checkAgainOn: z.iso.date(message('followUps.errors.dayFormat')).nullish(),
});

export interface FollowUp {
  id: string;
  churchId: string;
  memberId: string;
  /** Both are null once the leader has deleted their account. */
  leaderId: string | null;
  leaderName: string | null;
  note: string;
  checkAgainOn: string | null;
  createdAt: string;
  /** Whether the member has been active since. */
  resumed: boolean;
}

export function mayDelete({ leaderId }: FollowUp, { userId, role }: Pick<Membership, 'userId' | 'role'>) {
  return leaderId === userId || role === 'admin';
}

const followUpInput = followUpFields.extend({
  churchId: id,
  /** Without this or a new day, a day to check again that has yet to come stays. */
  cancelCheckAgain: z.boolean().optional(),
  /** The leader's minutes east of UTC, which begin the day to check again in a church with no time zone. */
  utcOffsetMin: z.int().min(-840).max(840).optional(),
});
export type FollowUpInput = z.output<typeof followUpInput>;

export const followUpsApi = {
  create: endpoint({
    method: 'POST',
    path: '/followups',
    access: 'overseer',
    input: followUpInput.extend({ memberId: id }),
    reply: replies<FollowUp>(),
    status: 201,
  }),
  createMany: endpoint({
    method: 'POST',
    path: '/followups/batch',
    access: 'overseer',
    input: followUpInput.extend({
      memberIds: listOf(id, MAX_MARKED_AT_ONCE, {
        empty: message('followUps.errors.nobody'),
        tooMany: message('followUps.errors.tooMany', { max: MAX_MARKED_AT_ONCE }),
      }),
    }),
    reply: replies<{ marked: number }>(),
    status: 201,
  }),
  delete: endpoint({
    method: 'DELETE',
    path: '/churches/:churchId/members/:userId/followups/:followUpId',
    access: 'overseer',
    input: z.object({ churchId: id, userId: id, followUpId: id }),
    reply: replies(),
  }),
};
