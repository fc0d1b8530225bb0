import * as z from 'zod';
import { endpoint, replies } from './endpoint';
import { cleanLine, id, line } from './fields';

export const ROLES = ['disciple', 'leader', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export function leads(role: Role | null | undefined) {
  return role === 'leader' || role === 'admin';
}

/** Leaves out every pair that is confused on a slide: 0 O, 1 I L, 2 Z, 5 S, 8 B, U V. */
export const CODE_ALPHABET = 'ACDEFGHJKMNPQRTWXY34679';
export const INVITE_CODE_LENGTH = 8;

const CODE_HINT = 'Enter the invite code from your church.';

export const inviteCode = z
  .string(CODE_HINT)
  .overwrite((typed) =>
    cleanLine(typed.normalize('NFKC'))
      .replace(/[\s\u2010-\u2015\u2212-]/g, '')
      .toUpperCase(),
  )
  .min(1, CODE_HINT);

export const churchFields = z.object({
  name: line('Church name', { min: 1, max: 80 }),
  city: line('City', { max: 80 }).nullish(),
});

export interface Church {
  id: string;
  name: string;
  city: string | null;
  inviteCode: string;
  createdBy: string | null;
  createdAt: string;
}

export interface Membership {
  id: string;
  churchId: string;
  userId: string;
  role: Role;
  points: number;
  joinedAt: string;
  churchName: string;
  churchCity: string | null;
  leadsGroup: boolean;
}

const member = z.object({ churchId: id, userId: id });

export const churchesApi = {
  create: endpoint({
    method: 'POST',
    path: '/churches',
    access: 'signedIn',
    input: churchFields,
    reply: replies<Church>(),
    status: 201,
  }),
  join: endpoint({
    method: 'POST',
    path: '/churches/join',
    access: 'signedIn',
    input: z.object({ code: inviteCode }),
    reply: replies<Membership>(),
    repeatable: true,
  }),
  regenerateCode: endpoint({
    method: 'POST',
    path: '/churches/:churchId/invite-code',
    access: 'churchAdmin',
    input: z.object({ churchId: id }),
    reply: replies<{ inviteCode: string }>(),
  }),
  changeRole: endpoint({
    method: 'PATCH',
    path: '/churches/:churchId/members/:userId',
    access: 'churchAdmin',
    input: member.extend({ role: z.enum(ROLES, 'Choose disciple, leader or admin.') }),
    reply: replies<Membership>(),
  }),
  removeMember: endpoint({
    method: 'DELETE',
    path: '/churches/:churchId/members/:userId',
    access: 'selfOrChurchAdmin',
    input: member,
    reply: replies(),
  }),
};
