import * as z from 'zod';
import { endpoint, replies } from './endpoint';
import { id, paragraphs } from './fields';

export const MAX_NOTICE_LENGTH = 280;

export interface ChurchNotice {
  text: string;
  postedAt: string;
}

export const noticeFields = z.object({ text: paragraphs('notice', { min: 1, max: MAX_NOTICE_LENGTH }) });

/** The `postedAt` of the notice that the leader saw, or null if they saw none. */
const replaces = z.iso.datetime().nullish();

export const noticesApi = {
  post: endpoint({
    method: 'PUT',
    path: '/churches/:churchId/notice',
    access: 'churchLeader',
    input: noticeFields.extend({ churchId: id, replaces }),
    reply: replies<ChurchNotice>(),
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/churches/:churchId/notice',
    access: 'churchLeader',
    input: z.object({ churchId: id, replaces }),
    reply: replies(),
    repeatable: true,
  }),
};
