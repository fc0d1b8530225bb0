import { type Course, languageCode, topic } from './courses';
import { endpoint, type Page, replies } from './endpoint';
import { cursor, id, line } from './fields';
import * as z from './zod';

/** As long as the longest title. */
export const MAX_QUERY_LENGTH = 100;

export const marketplaceApi = {
  search: endpoint({
    method: 'GET',
    path: '/courses',
    access: 'signedIn',
    input: z.object({
      query: line('search', { max: MAX_QUERY_LENGTH }).optional(),
      topic: topic.optional(),
      language: languageCode.optional(),
      cursor,
    }),
    reply: replies<Page<Course>>(),
  }),
  copy: endpoint({
    method: 'POST',
    path: '/churches/:churchId/copies',
    access: 'churchLeader',
    input: z.object({ churchId: id, courseId: id }),
    reply: replies<Course>(),
    status: 201,
  }),
};
