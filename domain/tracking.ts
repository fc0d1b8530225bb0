import * as z from 'zod';
import { id, line } from './fields';

export const MEMBER_STATUSES = ['on-track', 'idle', 'done'] as const;
export type MemberStatus = (typeof MEMBER_STATUSES)[number];

export const memberFilter = z.object({
  status: z.enum(MEMBER_STATUSES, 'Choose on-track, idle or done.').optional(),
  query: line('Search', { max: 100 }).optional(),
  courseId: id.optional(),
  groupId: id.optional(),
  followUp: z.literal('due').optional(),
});
export type MemberFilter = z.output<typeof memberFilter>;
