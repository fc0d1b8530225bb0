import { message } from '@pathlamp/locales/message';
import { displayName } from './accounts/user';
import type { Course } from './courses';
import { endpoint, type Page, replies } from './endpoint';
import { id, noInput, paragraphs } from './fields';
import { oneBoard } from './leaderboard';
import * as z from './zod';

export const ABUSE_REASONS = ['abusive', 'explicit', 'spam', 'stolen', 'other'] as const;

export const abuseReportFields = z.object({
  reason: z.enum(ABUSE_REASONS, message('moderation.errors.reason')),
  note: paragraphs('note', { max: 500 }).default(''),
});

export type AbuseReportFields = z.output<typeof abuseReportFields>;

export interface BlockedAuthor {
  /** A church's id or, for an independent author, theirs. */
  publisherId: string;
  churchName: string | null;
  /** The course that led to the block. */
  courseTitle: string;
}

/** Whom blocking a course's author would block. */
export function publisherOf(course: Pick<Course, 'churchId' | 'authorId'>) {
  return course.churchId ?? course.authorId;
}

/** Nobody blocks themselves, their own church, or an author who has gone. */
export function isBlockable(course: Course, userId: string, memberships: { churchId: string }[]) {
  return ![null, userId, ...memberships.map(({ churchId }) => churchId)].includes(publisherOf(course));
}

export const moderationApi = {
  reportCourse: endpoint({
    method: 'POST',
    path: '/courses/:courseId/reports',
    access: 'courseViewer',
    input: abuseReportFields.extend({ courseId: id }),
    reply: replies(),
    repeatable: true,
  }),
  /** A board gives out no ids, so a row is named by what it showed. */
  reportName: endpoint({
    method: 'POST',
    path: '/leaderboard/reports',
    access: 'boardViewer',
    input: abuseReportFields.extend({ ...oneBoard.shape, rank: z.int32().min(1), name: displayName }),
    reply: replies(),
    repeatable: true,
  }),
  blocks: endpoint({
    method: 'GET',
    path: '/blocks',
    access: 'signedIn',
    input: noInput,
    reply: replies<Page<BlockedAuthor>>(),
  }),
  block: endpoint({
    method: 'POST',
    path: '/blocks',
    access: 'courseViewer',
    input: z.object({ courseId: id }),
    reply: replies(),
    repeatable: true,
  }),
  unblock: endpoint({
    method: 'DELETE',
    path: '/blocks/:publisherId',
    access: 'signedIn',
    input: z.object({ publisherId: id }),
    reply: replies(),
    repeatable: true,
  }),
};
