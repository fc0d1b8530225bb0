import { LANGUAGES } from '@pathlamp/locales/languages';
import { contactFields, inviteCode, type Membership } from './churches';
import { endpoint, replies } from './endpoint';
import { id } from './fields';
import { type Person, selectedPeople } from './groups';
import type { Logo, LogoRef } from './logos';
import * as z from './zod';

/** A person's own link is `/join/CODE` as a church's is, with a code that is too long to guess. */
export const PERSONAL_CODE_LENGTH = 24;
export const INVITATION_DAYS = 30;

export const isPersonalCode = (code: string) => code.length === PERSONAL_CODE_LENGTH;

export interface InvitationState {
  /** Null while they have no link that works. */
  expiresAt: string | null;
  mail: 'waiting' | 'sent' | 'failed' | null;
  mailedAt: string | null;
}

export const MAIL_OBSTACLES = ['joined', 'noEmail', 'waiting', 'noMore', 'dailyLimit'] as const;
export type MailObstacle = (typeof MAIL_OBSTACLES)[number];

export interface MailOutcome {
  /** How many will be mailed, as the server's hourly limit allows. */
  queued: number;
  skipped: { userId: string; reason: MailObstacle }[];
  /** Whether asking for everyone again would reach more. */
  more: boolean;
}

export interface PersonalInvitation {
  churchId: string;
  churchName: string;
  churchCity: string | null;
  churchLogo: LogoRef | null;
  /** The record's. */
  displayName: string;
  /** What accepting would do for the caller. The last two can't accept. */
  outcome: 'joins-church' | 'already-in' | 'removed' | 'has-record';
}

/** All that a code tells someone who isn't signed in. */
export interface InvitingChurch {
  name: string;
  logo: Logo | null;
}

const person = z.object({ churchId: id, userId: id });
const code = z.object({ code: inviteCode });
const refusal = z.object({ token: z.string().regex(/^[0-9a-f]{64}$/) });

export const invitationsApi = {
  state: endpoint({
    method: 'GET',
    path: '/churches/:churchId/people/:userId/invitation',
    access: 'churchLeader',
    input: person,
    reply: replies<InvitationState>(),
  }),
  /** Gives the link that they have, with its time renewed, or else a new one. */
  open: endpoint({
    method: 'PUT',
    path: '/churches/:churchId/people/:userId/invitation',
    access: 'churchLeader',
    input: person,
    reply: replies<{ url: string; expiresAt: string }>(),
    repeatable: true,
  }),
  cancel: endpoint({
    method: 'DELETE',
    path: '/churches/:churchId/people/:userId/invitation',
    access: 'churchLeader',
    input: person,
    reply: replies(),
  }),
  mail: endpoint({
    method: 'POST',
    path: '/churches/:churchId/invitation-mails',
    access: 'churchLeader',
    input: z.object({
      churchId: id,
      /** "uninvited" is the next 500 who have an address, and no mailed link that still works. */
      userIds: z.union([z.literal('uninvited'), selectedPeople]),
      /** The request's own, unless the leader chose another. */
      language: z.enum(LANGUAGES).optional(),
    }),
    reply: replies<MailOutcome>(),
    slow: true,
  }),
  /** For the code of a church, a group or a person. */
  church: endpoint({
    method: 'GET',
    path: '/invitations/:code/church',
    access: 'anyone',
    input: code,
    reply: replies<InvitingChurch>(),
  }),
  preview: endpoint({
    method: 'GET',
    path: '/invitations/:code',
    access: 'signedIn',
    input: code,
    reply: replies<PersonalInvitation>(),
  }),
  accept: endpoint({
    method: 'POST',
    path: '/invitations/:code/accept',
    access: 'signedIn',
    input: code.extend(contactFields.partial().shape),
    reply: replies<Membership>(),
  }),
  /** The one record that holds the caller's verified address. */
  ownRecord: endpoint({
    method: 'GET',
    path: '/churches/:churchId/my-record',
    access: 'churchMember',
    input: z.object({ churchId: id }),
    reply: replies<{ record: Person | null }>(),
  }),
  answerOwnRecord: endpoint({
    method: 'POST',
    path: '/churches/:churchId/my-record',
    access: 'churchMember',
    input: person.extend({ isMe: z.boolean() }),
    reply: replies(),
  }),
  /** A page that asks first, since mail scanners open every link. */
  askToRefuse: endpoint({
    method: 'GET',
    path: '/invitation-refusals/:token',
    access: 'anyone',
    input: refusal,
    reply: replies(),
  }),
  refuse: endpoint({
    method: 'POST',
    path: '/invitation-refusals/:token',
    access: 'anyone',
    input: refusal,
    reply: replies(),
  }),
};
