import { createHmac, randomBytes } from 'node:crypto';
import type { SignedIn } from '@pathlamp/domain/auth';
import type { User } from '@pathlamp/domain/users';
import { addDays } from 'date-fns/addDays';
import { SignJWT } from 'jose/jwt/sign';
import type { Call, Session, UserCall } from '../context';
import { deleteSession, deleteSessionsOf, insertSession, selectSession } from '../queries/sessions';
import { lockCredentials } from '../queries/users';
import { Refusal } from '../refusal';

const SESSION_DAYS = 730;

const signedOut = () => new Refusal(401, 'signed_out', 'Please sign in again.');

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

/** Finding the whole token's digest proves that we issued it, so its signature needs no second check. */
export async function authenticate(call: Call, token: string | undefined): Promise<Session> {
  const session = token && (await selectSession(call.db, digestOf(call, token), call.now));
  if (!session) throw signedOut();
  return session;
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
    if (!account || !(await selectSession(db, call.tokenDigest, call.now))) throw signedOut();
    return change({ ...call, db }, account.user);
  });
}

export function endOtherSessions(call: UserCall) {
  return whileSignedIn(call, ({ db, userId, tokenDigest }) => deleteSessionsOf(db, userId, tokenDigest));
}
