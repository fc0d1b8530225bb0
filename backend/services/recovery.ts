import { hash } from '@node-rs/argon2';
import type { authApi } from '@pathlamp/domain/auth';
import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import type { Call } from '../context';
import { deleteIdentitiesOf } from '../queries/identities';
import { deleteSessionsOf } from '../queries/sessions';
import { lockCredentials, selectCredentials, setVerifiedEmail, updatePasswordHash } from '../queries/users';
import { found } from '../refusal';
import { deliverLater, letters, notify } from './accountMail';
import { redeemCode, requestCode } from './emailedCodes';
import { startSession } from './sessions';

/** Does the same work for an address with no account, so that nothing tells the two apart. */
export async function sendRecoveryCode(call: Call, { email }: { email: string }) {
  const { code, linkKey } = await requestCode(call, { purpose: 'recovery', email });
  // In the fragment, which a browser sends to no server and so to no log.
  const link = `${call.settings.PUBLIC_URL}/reset-password?email=${encodeURIComponent(email)}#${linkKey}`;
  if (await selectCredentials(call.db, email)) deliverLater(call, email, letters.recovery(code, link));
}

/**
 * Hands an address's account to the person who entered a code sent there. If it was never verified, someone
 * else may have made it, so every earlier way in ends.
 */
export async function claimAccount({ db, now }: Call, email: string) {
  const { user } = found(await lockCredentials(db, { email }), 'Account');
  if (user.emailVerified) return user;
  await updatePasswordHash(db, user.id, null);
  await deleteIdentitiesOf(db, user.id);
  await deleteSessionsOf(db, user.id);
  return found(await setVerifiedEmail(db, user.id, email, now), 'Account');
}

export async function recover(outer: Call, { email, code, password }: ParsedInputOf<typeof authApi.recover>) {
  await redeemCode(outer, { purpose: 'recovery', email }, code);
  const passwordHash = await hash(password);
  const signedIn = await outer.db.transaction(async (db) => {
    const call = { ...outer, db };
    const user = await claimAccount(call, email);
    await updatePasswordHash(db, user.id, passwordHash);
    await deleteSessionsOf(db, user.id);
    return startSession(call, user);
  });
  notify(outer, signedIn.user, letters.passwordChanged);
  return signedIn;
}
