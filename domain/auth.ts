import { message } from '@pathlamp/locales/message';
import { displayName, type User } from './accounts/user';
import { inviteCode } from './churches';
import { endpoint, replies } from './endpoint';
import { cleanLine, noInput, rawText, secret } from './fields';
import * as z from './zod';

const EMAIL_HINT = message('auth.errors.email');

export const email = rawText(254, EMAIL_HINT)
  .overwrite(cleanLine)
  .toLowerCase()
  .max(254, { error: EMAIL_HINT, abort: true })
  .regex(/^[^\s@<>(),;:"\\[\]]+@(?:[^\s@<>(),;:"\\[\].]+\.)+[^\s@<>(),;:"\\[\].]{2,}$/, EMAIL_HINT);

export const newPassword = secret('password', { min: 8, max: 128 });
export const knownPassword = secret('password', { min: 1, max: 128 });

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 30;
const CODE_HINT = message('auth.errors.code', { digits: CODE_DIGITS });

/** Arabic and Persian keypads have digits of their own, in runs that start at a multiple of 16. */
function plainDigits(text: string) {
  return cleanLine(text)
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[ -]/g, '');
}

export const emailedCode = rawText(CODE_DIGITS, CODE_HINT)
  .overwrite(plainDigits)
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), CODE_HINT);

/** What the link in a recovery mail carries in place of the code. */
const linkKey = z.string().regex(/^[0-9a-f]{32}$/);

export const PROVIDERS = ['google', 'apple'] as const;
export type Provider = (typeof PROVIDERS)[number];
export const PROVIDER_NAMES: Record<Provider, string> = { google: 'Google', apple: 'Apple' };
const provider = z.enum(PROVIDERS, message('auth.errors.provider'));

/** The only places to which the server hands a provider's answer. */
export function returnAddresses(origin: string) {
  return { phone: 'pathlamp://signing-in', web: `${origin}/signing-in` };
}

export const providerAnswer = z.object({
  provider,
  idToken: z.string().min(1).max(8000),
  /** The app's secret. The token holds only its SHA-256, in hex. */
  nonce: z.string().min(16).max(200),
  authorizationCode: z.string().max(1000).optional(),
});
export type ProviderAnswer = z.output<typeof providerAnswer>;

/** Either shows that someone is an account's owner. */
export const proof = z.object({ password: knownPassword.optional(), code: emailedCode.optional() });
export type Proof = z.output<typeof proof>;

/** The code of a refusal that a proof will lift. */
export const PROOF_NEEDED = 'proof_needed';

/** The code of a refusal that a live invite code will lift. */
export const INVITE_NEEDED = 'invite_needed';

/** The code of a refusal for a mail that hasn't left, though it still may. */
export const MAIL_FAILED = 'mail_failed';

const invitation = { inviteCode: z.literal('').or(inviteCode).optional() };

export interface About {
  signUp: 'open' | 'invited';
  operator: { name: string; email: string };
  providers: Provider[];
}

export interface SignedIn {
  token: string;
  user: User;
  /** Set when proving the address erased a password that someone else may have chosen. */
  passwordErased?: true;
}

export const authApi = {
  about: endpoint({
    method: 'GET',
    path: '/about',
    access: 'anyone',
    input: noInput,
    reply: replies<About>(),
  }),
  register: endpoint({
    method: 'POST',
    path: '/auth/register',
    access: 'anyone',
    input: z.object({ email, password: newPassword, displayName: displayName.optional(), ...invitation }),
    reply: replies<SignedIn>(),
    status: 201,
  }),
  logIn: endpoint({
    method: 'POST',
    path: '/auth/login',
    access: 'anyone',
    input: z.object({ email, password: knownPassword }),
    reply: replies<SignedIn>(),
  }),
  logOut: endpoint({
    method: 'POST',
    path: '/auth/logout',
    access: 'signedIn',
    input: noInput,
    reply: replies(),
    repeatable: true,
  }),
  /** Ends a sign-in by its token less the signature, which a device can keep after signing out offline. */
  revoke: endpoint({
    method: 'POST',
    path: '/auth/revoke',
    access: 'anyone',
    input: z.object({ unsignedToken: z.string().max(1000) }),
    reply: replies(),
  }),
  sendRecoveryCode: endpoint({
    method: 'POST',
    path: '/auth/recovery/code',
    access: 'anyone',
    input: z.object({ email }),
    reply: replies(),
  }),
  recover: endpoint({
    method: 'POST',
    path: '/auth/recovery',
    access: 'anyone',
    input: z.object({ email, code: z.union([emailedCode, linkKey], CODE_HINT), password: newPassword }),
    reply: replies<SignedIn>(),
  }),
  goToProvider: endpoint({
    method: 'GET',
    path: '/auth/social/:provider/start',
    access: 'anyone',
    input: z.object({
      provider,
      redirect_uri: z.string().max(500),
      state: z.string().regex(/^[\w-]{8,128}$/),
      nonce: z.string().regex(/^[0-9a-f]{64}$/),
    }),
    reply: replies(),
  }),
  /** The provider's page posts a form here, so its fields are not JSON. */
  returnFromProvider: endpoint({
    method: 'POST',
    path: '/auth/social/return',
    access: 'anyone',
    input: noInput,
    reply: replies(),
  }),
  social: endpoint({
    method: 'POST',
    path: '/auth/social',
    access: 'anyone',
    input: providerAnswer.extend({ ...proof.shape, ...invitation }),
    reply: replies<SignedIn>(),
  }),
  sendLinkingCode: endpoint({
    method: 'POST',
    path: '/auth/social/code',
    access: 'anyone',
    input: providerAnswer,
    reply: replies<{ email: string }>(),
  }),
};
