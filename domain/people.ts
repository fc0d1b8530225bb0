import { message } from '@pathlamp/locales/message';
import { email } from './auth';
import { phone } from './churches';
import { endpoint, replies } from './endpoint';
import { asStored, id, line, listOf } from './fields';
import { churchScope } from './groups';
import * as z from './zod';

/** How many people with no account a church can hold. */
export const MAX_PEOPLE = 50_000;
export const MAX_GROUPS_EACH = 20;

export const personName = line('personName', { min: 1, max: 40 });

const blank = z.string().trim().length(0, { abort: true });

export const personFields = z.object({
  displayName: personName,
  email: z.union([blank, email], message('auth.errors.email')).nullish(),
  phone: phone.nullish(),
});
export type PersonFields = z.output<typeof personFields>;

const person = z.object({ churchId: id, userId: id });

export const peopleApi = {
  /** A group's leader can add only a name, to groups of their own. */
  add: endpoint({
    method: 'POST',
    path: '/churches/:churchId/people',
    access: 'overseer',
    input: personFields.extend({
      churchId: id,
      groupIds: listOf(id, MAX_GROUPS_EACH, {
        tooMany: message('people.errors.tooManyGroups', { max: MAX_GROUPS_EACH }),
      }).optional(),
    }),
    reply: replies<{ userId: string }>(),
    status: 201,
  }),
  /** What is left out stays, and an empty email or phone is erased. */
  correct: endpoint({
    method: 'PATCH',
    path: '/churches/:churchId/people/:userId',
    access: 'churchLeader',
    input: person.extend({
      ...personFields.partial().shape,
      replaces: z
        .object({ displayName: asStored, email: asStored.nullable(), phone: asStored.nullable() })
        .partial()
        .optional(),
    }),
    reply: replies(),
    repeatable: true,
  }),
  erase: endpoint({
    method: 'DELETE',
    path: '/churches/:churchId/people/:userId',
    access: 'churchLeader',
    input: person,
    reply: replies(),
  }),
  /** The latest guests about whom so little is recorded that `removeGuest` takes them. */
  newGuests: endpoint({
    method: 'GET',
    path: '/churches/:churchId/guests',
    access: 'overseer',
    input: churchScope,
    reply: replies<{ userIds: string[] }>(),
  }),
  removeGuest: endpoint({
    method: 'DELETE',
    path: '/churches/:churchId/guests/:userId',
    access: 'overseer',
    input: person,
    reply: replies(),
  }),
  merge: endpoint({
    method: 'POST',
    path: '/churches/:churchId/members/:userId/merge',
    access: 'churchLeader',
    input: person.extend({ fromId: id }),
    reply: replies<{ userId: string }>(),
    repeatable: true,
  }),
};
