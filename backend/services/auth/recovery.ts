import type { authApi } from '@pathlamp/domain/auth';
import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import type { Call } from '../../context';
import {
  lockCredentials,
  selectCredentials,
  setVerifiedEmail,
  updatePasswordHash,
} from '../../queries/accounts/users';
import { deleteIdentitiesOf } from '../../queries/auth/identities';
import { deleteSessionsOf } from '../../queries/auth/sessions';
import { found } from '../../refusal';
import { translatorFor } from '../../wording';
import { accountLetter, notify } from '../accounts/letters';
import { assertMailIsUp, deliverLater } from '../mail/delivery';
import { requestCode, withCode } from './emailedCodes';
import { hashPassword } from './passwords';
import { startSession } from './sessions';

/** Does the same work for an address with no account, so that nothing tells the two apart. */
export async function sendRecoveryCode(call: Call, { email }: { email: string }) {
  await assertMailIsUp(call);
  const { code, linkKey, envelope } = await requestCode(call, { purpose: 'recovery', email });
  // In the fragment, which a browser sends to no server and so to no log.
  const link = `${call.settings.PUBLIC_URL}/reset-password?email=${encodeURIComponent(email)}#${linkKey}`;
  const account = await selectCredentials(call.db, email);
  if (!account) return;
  const letter = accountLetter(call, account.user, 'recovery');
  const label = translatorFor(letter.language)('accounts.letters.recovery.link');
  deliverLater(call, { ...envelope, ...letter, code, link: { label, url: link } });
}

/**
 * Hands an address's account to the person who entered a code sent there. If it was never verified, someone
 * else may have made it, so every earlier way in ends.
 */
export async function claimAccount({ db, now }: Call, email: string) {
  const { user, passwordHash } = found(await lockCredentials(db, { email }), 'account');
  if (user.emailVerified) return { user, passwordErased: false };
  await updatePasswordHash(db, user.id, null);
  await deleteIdentitiesOf(db, user.id);
  await deleteSessionsOf(db, user.id);
  const verified = found(await setVerifiedEmail(db, user.id, email, now), 'account');
  return { user: verified, passwordErased: passwordHash !== null };
}

export async function recover(outer: Call, { email, code, password }: ParsedInputOf<typeof authApi.recover>) {
  const signedIn = await withCode(outer, { purpose: 'recovery', email }, code, async (call) => {
    const passwordHash = await hashPassword(password);
    const { user } = await claimAccount(call, email);
    await updatePasswordHash(call.db, user.id, passwordHash);
    await deleteSessionsOf(call.db, user.id);
    return startSession(call, user);
  });
  notify(outer, signedIn.user, 'passwordChanged');
  return signedIn;
}
