import { COVER_NAMES } from './covers/art';
import { endpoint, replies } from './endpoint';
import type { UploadedMedia } from './media';
import * as z from './zod';

export const coversApi = {
  /** Stores one of the drawn covers as an upload of the caller's, whose key serves as any course's cover. */
  take: endpoint({
    method: 'POST',
    path: '/covers',
    access: 'signedIn',
    input: z.object({ name: z.enum(COVER_NAMES) }),
    reply: replies<UploadedMedia>(),
    repeatable: true,
  }),
};
