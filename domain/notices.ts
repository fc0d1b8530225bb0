import { endpoint, replies } from './endpoint';
import { id, paragraphs } from './fields';
import * as z from './zod';

export const MAX_NOTICE_LENGTH = 280;

export interface ChurchNotice {
  text: string;
  postedAt: string;
}

export const noticeFields = z.object({ text: paragraphs('notice', { min: 1, max: MAX_NOTICE_LENGTH }) });

/** The `postedAt` of the notice that the leader saw, or null if they saw none. */
const replaces = z.iso.datetime().nullish();

/** The church's or, with `groupId`, that group's. */
const oneNotice = z.object({ churchId: id, groupId: id.optional(), replaces });

export const noticesApi = {
  post: endpoint({
    method: 'PUT',
    path: '/churches/:churchId/notice',
    access: 'noticeWriter',
    input: oneNotice.extend(noticeFields.shape),
    reply: replies<ChurchNotice>(),
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/churches/:churchId/notice',
    access: 'noticeWriter',
    input: oneNotice,
    reply: replies(),
    repeatable: true,
  }),
};
