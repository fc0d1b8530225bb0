import type { User } from './accounts/user';
import { email, emailedCode, newPassword, proof, type Provider, providerAnswer } from './auth';
import { endpoint, replies } from './endpoint';
import { noInput } from './fields';
import * as z from './zod';

export interface AccountDetails {
  hasPassword: boolean;
  providers: Provider[];
  otherDevices: number;
  /** The address to which a confirmation code has been sent, while that code works. */
  codeSentTo: string | null;
  /** The churches that have no other admin. */
  soleAdminOf: { churchId: string; churchName: string; hasOtherMembers: boolean }[];
}

/** All that is stored about one person, in named sections. */
export type PersonalData = Record<string, unknown>;

// No write here runs inside an idempotency key's transaction, whose rollback would uncount a wrong guess.
const ownWrite = { access: 'signedIn', repeatable: true } as const;

export const accountApi = {
  details: endpoint({
    method: 'GET',
    path: '/me/account',
    access: 'signedIn',
    input: noInput,
    reply: replies<AccountDetails>(),
  }),
  data: endpoint({
    method: 'GET',
    path: '/me/data',
    access: 'signedIn',
    input: noInput,
    reply: replies<PersonalData>(),
  }),
  sendProofCode: endpoint({
    ...ownWrite,
    method: 'POST',
    path: '/me/proof/code',
    input: noInput,
    reply: replies<{ email: string }>(),
  }),
  /** Makes this session count as a fresh sign-in. */
  prove: endpoint({
    ...ownWrite,
    method: 'POST',
    path: '/me/proof',
    input: proof.extend({ answer: providerAnswer.optional() }),
    reply: replies(),
  }),
  /** To the account's own address, which verifies it, or to one that is to replace it. */
  sendEmailCode: endpoint({
    ...ownWrite,
    method: 'POST',
    path: '/me/email/code',
    input: z.object({ email }),
    reply: replies(),
  }),
  confirmEmail: endpoint({
    ...ownWrite,
    method: 'PUT',
    path: '/me/email',
    input: z.object({ email, code: emailedCode }),
    reply: replies<User>(),
  }),
  setPassword: endpoint({
    ...ownWrite,
    method: 'PUT',
    path: '/me/password',
    input: z.object({ password: newPassword }),
    reply: replies(),
  }),
  unlinkProvider: endpoint({
    ...ownWrite,
    method: 'DELETE',
    path: '/me/providers/:provider',
    input: providerAnswer.pick({ provider: true }),
    reply: replies(),
  }),
  signOutOthers: endpoint({
    ...ownWrite,
    method: 'DELETE',
    path: '/me/other-sessions',
    input: noInput,
    reply: replies(),
  }),
  remove: endpoint({ ...ownWrite, method: 'DELETE', path: '/me', input: noInput, reply: replies() }),
};

/** Whether someone could still sign in without a provider, on a server that offers these. */
export function hasWayInWithout(
  provider: Provider,
  { hasPassword, providers }: Pick<AccountDetails, 'hasPassword' | 'providers'>,
  offered: Provider[],
) {
  return hasPassword || providers.some((other) => other !== provider && offered.includes(other));
}
