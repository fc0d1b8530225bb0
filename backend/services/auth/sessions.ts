import { createHmac, randomBytes } from 'node:crypto';
import type { User } from '@pathlamp/domain/accounts/user';
import type { SignedIn } from '@pathlamp/domain/auth';
import type { ErrorDetails } from '@pathlamp/domain/endpoint';
import { message } from '@pathlamp/locales/message';
import { addDays } from 'date-fns/addDays';
import { SignJWT } from 'jose/jwt/sign';
import type { Call, Session, UserCall } from '../../context';
import { lockCredentials } from '../../queries/accounts/users';
import {
  deleteSession,
  deleteSessionsOf,
  insertSession,
  selectSession,
  wasAccountDeleted,
} from '../../queries/auth/sessions';
import { found, Refusal } from '../../refusal';

const SESSION_DAYS = 730;

export const signedOut = (details?: ErrorDetails) =>
  new Refusal(401, 'signed_out', message('auth.errors.signedOut'), details);

/** Keyed, so that the database alone gives nothing away and a new SECRET_KEY voids every digest. */
export function digestOf({ settings }: Pick<Call, 'settings'>, text: string) {
  return createHmac('sha256', settings.SECRET_KEY).update(text).digest();
}

export async function startSession(call: Call, user: User): Promise<SignedIn> {
  const expiresAt = addDays(call.now, SESSION_DAYS);
  const token = await new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(user.id)
    .setJti(randomBytes(16).toString('base64url'))
    .setIssuedAt(call.now)
    .setExpirationTime(expiresAt)
    .sign(Buffer.from(call.settings.SECRET_KEY));
  await insertSession(call.db, digestOf(call, token), user.id, call.now, expiresAt);
  return { token, user };
}

export async function liveSession(
  { db, now }: Call,
  tokenDigest: Buffer,
  withChurches = false,
): Promise<Session> {
  const session = await selectSession(db, tokenDigest, now, withChurches);
  if (session) return session;
  throw signedOut((await wasAccountDeleted(db, tokenDigest)) ? { accountDeleted: true } : undefined);
}

/** A token's signature is the keyed digest of the rest of it. */
export function revokeSession(call: Call, { unsignedToken }: { unsignedToken: string }) {
  const signature = digestOf(call, unsignedToken).toString('base64url');
  return deleteSession(call.db, digestOf(call, `${unsignedToken}.${signature}`));
}

export function endSession({ db, tokenDigest }: UserCall) {
  return deleteSession(db, tokenDigest);
}

/** Runs a change under the account's lock, unless a change that came first has ended the caller's session. */
export function whileSignedIn<Result>(
  call: UserCall,
  change: (call: UserCall, user: User) => Promise<Result>,
) {
  return call.db.transaction(async (db) => {
    const account = await lockCredentials(db, { userId: call.userId });
    await liveSession({ ...call, db }, call.tokenDigest);
    return change({ ...call, db }, found(account, 'account').user);
  });
}

export function endOtherSessions(call: UserCall) {
  return whileSignedIn(call, ({ db, userId, tokenDigest }) => deleteSessionsOf(db, userId, tokenDigest));
}
