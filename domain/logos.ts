import { endpoint, replies } from './endpoint';
import { id } from './fields';
import * as z from './zod';

/** Enough to hold a logo's room, and to fetch it. A changed picture has another key. */
export interface LogoRef {
  key: string;
  /** Its width over its height, from 1 to 4. */
  aspect: number;
}

export interface Logo extends LogoRef {
  /** A solid PNG as a data address, which a screen, a document and the device's copy can all take. */
  image: string;
}

export const NO_LOGO = 'none';

const key = z.string().regex(/^[0-9a-f]{32}$/);

/** `replaces` is the key of the logo that the caller saw. */
const change = z.object({ churchId: id, replaces: key.or(z.literal(NO_LOGO)).optional() });

export const logosApi = {
  /** Its key can't be guessed, and is given only to those who are told the church's name. */
  get: endpoint({
    method: 'GET',
    path: '/logos/:key',
    access: 'anyone',
    input: z.object({ key }),
    reply: replies<Logo>(),
  }),
  save: endpoint({
    method: 'POST',
    path: '/churches/:churchId/logo',
    access: 'churchAdmin',
    input: change,
    reply: replies<Logo>(),
    takesFile: true,
    repeatable: true,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/churches/:churchId/logo',
    access: 'churchAdmin',
    input: change,
    reply: replies(),
    repeatable: true,
  }),
};
