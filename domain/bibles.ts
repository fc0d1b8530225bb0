import { message } from '@pathlamp/locales/message';
import type { BibleCredit, Passage, Scripture } from './bibles/passage';
import { languageCode } from './courses';
import { endpoint, type Page, replies } from './endpoint';
import { cursor, id, line, listOf, noInput } from './fields';
import { MAX_BODY_BYTES } from './lessons';
import * as z from './zod';

export interface Bible extends BibleCredit {
  /** In that language itself. */
  languageName: string;
}

const MAX_PREVIEW_TEXTS = 400;

export const biblesApi = {
  list: endpoint({
    method: 'GET',
    path: '/bibles',
    access: 'signedIn',
    input: noInput,
    reply: replies<Page<Bible> & { chosenId: string | null }>(),
  }),
  /** Null follows each course's language. */
  choose: endpoint({
    method: 'PUT',
    path: '/me/bible',
    access: 'signedIn',
    input: z.object({ bibleId: id.nullable() }),
    reply: replies(),
    repeatable: true,
  }),
  passages: endpoint({
    method: 'GET',
    path: '/passages',
    access: 'signedIn',
    input: z.object({
      ref: line('reference', { min: 1, max: 1000 }),
      language: languageCode.optional(),
      bibleId: id.optional(),
      cursor,
    }),
    reply: replies<Page<Passage & { bible: BibleCredit }>>(),
  }),
  /** What a lesson would link to if it were saved as it stands. */
  preview: endpoint({
    method: 'POST',
    path: '/courses/:courseId/passages',
    access: 'courseEditor',
    input: z.object({
      courseId: id,
      bodyHtml: z.string().max(2 * MAX_BODY_BYTES, message('lessons.errors.bodyTooLong')),
      texts: listOf(z.string().max(1000), MAX_PREVIEW_TEXTS).default([]),
    }),
    reply: replies<Scripture>(),
    repeatable: true,
  }),
};
