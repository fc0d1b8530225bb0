import * as z from 'zod';
import { type Course, topic } from './courses';
import { endpoint, type Page, replies } from './endpoint';
import { cursor } from './fields';

export const marketplaceApi = {
  search: endpoint({
    method: 'GET',
    path: '/courses',
    access: 'signedIn',
    input: z.object({ topic: topic.optional(), cursor }),
    reply: replies<Page<Course>>(),
  }),
};
