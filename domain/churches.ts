import { message } from '@pathlamp/locales/message';
import { endpoint, type Page, replies } from './endpoint';
import { asStored, cleanLine, cursor, id, line, rawText } from './fields';
import type { LogoRef } from './logos';
import { timeZone } from './timeZones';
import * as z from './zod';

export const ROLES = ['disciple', 'leader', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export function leads(role: Role | null | undefined) {
  return role === 'leader' || role === 'admin';
}

/** Leaves out every pair that is confused on a slide: 0 O, 1 I L, 2 Z, 5 S, 8 B, U V. */
export const CODE_ALPHABET = 'ACDEFGHJKMNPQRTWXY34679';
export const INVITE_CODE_LENGTH = 8;

const CODE_HINT = message('churches.errors.code');

export const inviteCode = rawText(INVITE_CODE_LENGTH, CODE_HINT)
  .overwrite((typed) =>
    cleanLine(typed.normalize('NFKC'))
      .replace(/[\s\u2010-\u2015\u2212-]/g, '')
      .toUpperCase(),
  )
  .min(1, CODE_HINT);

export const churchFields = z.object({
  name: line('churchName', { min: 1, max: 80 }),
  city: line('city', { max: 80 }).nullish(),
});

const PHONE_HINT = message('churches.errors.phone');

/** A phone number as a dialler takes it. The "(0)" after a country code is only for callers at home. */
export function dialable(phone: string) {
  return phone.replace(/^(\+\d+) ?\(0\)/, '$1').replace(/[ ()./-]/g, '');
}

export const phone = rawText(30, PHONE_HINT)
  .overwrite((typed) =>
    cleanLine(typed.normalize('NFKC').replace(/[\u200E\u200F]/g, '')).replace(/[\u2010-\u2015\u2212]/g, '-'),
  )
  .max(30, PHONE_HINT)
  .refine((typed) => typed === '' || /^\+?\d{5,15}$/.test(dialable(typed)), PHONE_HINT);

/** Whether a church's leaders may have a member's email address and phone number. */
export const contactFields = z.object({
  sharesContact: z.boolean(message('churches.errors.sharesContact')),
  phone: phone.nullish(),
});
export type ContactSharing = z.output<typeof contactFields>;

export interface Church {
  id: string;
  name: string;
  city: string | null;
  inviteCode: string;
  /** Without one, its days are those of UTC and it sends no mail. */
  timeZone: string | null;
  /** Whether its admins allow the mail about its courses and people. */
  sendsMail: boolean;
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
  churchLogo: LogoRef | null;
  /** The church's. */
  timeZone: string | null;
  leadsGroup: boolean;
}

/** Whether a member tracks anyone: the whole church, or a group of it. */
export function oversees({ role, leadsGroup }: Membership) {
  return leads(role) || leadsGroup;
}

const lettersOf = (name: string) =>
  name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

/** Anyone can give a church any name, so a viewer is told whether one is theirs, or only called the same. */
export function churchRelation(
  { churchId, churchName }: { churchId: string | null; churchName: string | null },
  memberships: Membership[],
) {
  if (memberships.some((own) => own.churchId === churchId)) return 'own';
  const alike = churchName && memberships.some((own) => lettersOf(own.churchName) === lettersOf(churchName));
  return alike ? 'namesake' : undefined;
}

export interface InvitePreview {
  churchId: string;
  churchName: string;
  churchCity: string | null;
  churchLogo: LogoRef | null;
  groupName: string | null;
  /** What using the code would do for the caller. */
  outcome: 'joins-church' | 'joins-group' | 'already-in' | 'removed';
}

export interface RemovedMember {
  userId: string;
  displayName: string;
  removedAt: string;
}

const church = z.object({ churchId: id });
const member = church.extend({ userId: id });

export const churchesApi = {
  create: endpoint({
    method: 'POST',
    path: '/churches',
    access: 'signedIn',
    input: churchFields.extend({ timeZone: timeZone.optional() }),
    reply: replies<Church>(),
    status: 201,
  }),
  get: endpoint({
    method: 'GET',
    path: '/churches/:churchId',
    access: 'churchLeader',
    input: church,
    reply: replies<Church>(),
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/churches/:churchId',
    access: 'churchAdmin',
    input: church.extend({
      ...churchFields.partial().shape,
      timeZone: timeZone.optional(),
      sendsMail: z.boolean().optional(),
      replaces: z
        .object({ name: asStored, city: asStored.nullable(), timeZone: asStored.nullable() })
        .partial()
        .optional(),
    }),
    reply: replies<Church>(),
    repeatable: true,
  }),
  previewInvite: endpoint({
    method: 'GET',
    path: '/invitation',
    access: 'signedIn',
    input: z.object({ code: inviteCode }),
    reply: replies<InvitePreview>(),
  }),
  join: endpoint({
    method: 'POST',
    path: '/churches/join',
    access: 'signedIn',
    input: z.object({ code: inviteCode, ...contactFields.partial().shape }),
    reply: replies<Membership>(),
    repeatable: true,
  }),
  regenerateCode: endpoint({
    method: 'POST',
    path: '/churches/:churchId/invite-code',
    access: 'churchAdmin',
    input: church,
    reply: replies<{ inviteCode: string }>(),
  }),
  changeRole: endpoint({
    method: 'PATCH',
    path: '/churches/:churchId/members/:userId',
    access: 'churchAdmin',
    input: member.extend({ role: z.enum(ROLES, message('churches.errors.role')) }),
    reply: replies<Membership>(),
  }),
  removeMember: endpoint({
    method: 'DELETE',
    path: '/churches/:churchId/members/:userId',
    access: 'selfOrChurchAdmin',
    input: member.extend({ renewCode: z.stringbool().or(z.boolean()).optional() }),
    reply: replies(),
  }),
  removedMembers: endpoint({
    method: 'GET',
    path: '/churches/:churchId/removed-members',
    access: 'churchAdmin',
    input: church.extend({ cursor }),
    reply: replies<Page<RemovedMember>>(),
  }),
  letBackIn: endpoint({
    method: 'DELETE',
    path: '/churches/:churchId/removed-members/:userId',
    access: 'churchAdmin',
    input: member,
    reply: replies(),
  }),
  contactSharing: endpoint({
    method: 'GET',
    path: '/churches/:churchId/my-contact',
    access: 'churchMember',
    input: church,
    reply: replies<ContactSharing>(),
  }),
  shareContact: endpoint({
    method: 'PUT',
    path: '/churches/:churchId/my-contact',
    access: 'churchMember',
    input: church.extend(contactFields.shape),
    reply: replies<ContactSharing>(),
    repeatable: true,
  }),
};
