import { type AccountDetails, hasWayInWithout, type PersonalData } from '@pathlamp/domain/accounts';
import type { User } from '@pathlamp/domain/accounts/user';
import { type Provider, PROVIDER_NAMES } from '@pathlamp/domain/auth';
import { message } from '@pathlamp/locales/message';
import type { UserCall } from '../../context';
import { selectPersonalData } from '../../queries/accounts/personalData';
import { selectSignInMethods } from '../../queries/accounts/settings';
import { selectUser, setVerifiedEmail, updatePasswordHash } from '../../queries/accounts/users';
import { deleteConfirmation } from '../../queries/auth/emailedCodes';
import { deleteIdentitiesOf } from '../../queries/auth/identities';
import { deleteSessionsOf } from '../../queries/auth/sessions';
import { selectMemberships, selectOthers } from '../../queries/churches/memberships';
import { conflict } from '../../refusal';
import { revokeAppleAccess } from '../auth/appleAccess';
import { requestCode, withCode } from '../auth/emailedCodes';
import { hashPassword } from '../auth/passwords';
import { offeredProviders } from '../auth/providers';
import { whileSignedIn } from '../auth/sessions';
import { assertMayChangeEmail } from '../auth/signUp';
import { deliver } from '../mail/delivery';
import { accountLetter, notify } from './letters';
import { assertFreshSignIn, ownEmail } from './proof';

const EMAILS_PER_ACCOUNT = { name: 'new-email', tries: 10, minutes: 60 };
const NEW_PASSWORDS_PER_ACCOUNT = { name: 'new-password', tries: 10, minutes: 15 };
const DOWNLOADS_PER_ACCOUNT = { name: 'personal-data', tries: 10, minutes: 15 };

export async function getAccountDetails(call: UserCall): Promise<AccountDetails> {
  const soleAdminOf = [];
  for (const { churchId, churchName, role, userId } of await selectMemberships(call.db, call.userId)) {
    if (role !== 'admin') continue;
    const { anyAdmin, anyMember } = await selectOthers(call.db, { churchId, userId });
    if (!anyAdmin) soleAdminOf.push({ churchId, churchName, hasOtherMembers: anyMember });
  }
  return { ...(await selectSignInMethods(call.db, call, call.now)), soleAdminOf };
}

export async function getPersonalData({ db, limiter, userId, now }: UserCall): Promise<PersonalData> {
  await limiter.spend([DOWNLOADS_PER_ACCOUNT, userId]);
  return {
    downloadedAt: now,
    account: await selectUser(db, userId),
    ...(await selectPersonalData(db, userId)),
  };
}

/** Whether the address has another account is told only to someone who can read its mail. */
export async function sendEmailCode(call: UserCall, { email }: { email: string }) {
  const { db, limiter, userId } = call;
  const user = await selectUser(db, userId);
  if (email !== user.email) {
    assertFreshSignIn(call);
    await assertMayChangeEmail(call, user);
  }
  await limiter.spend([EMAILS_PER_ACCOUNT, userId]);
  const { code, envelope } = await requestCode(call, { purpose: 'address', email, userId });
  await deleteConfirmation(db, userId);
  await deliver(call, { ...envelope, ...accountLetter(call, user, 'confirmAddress'), code });
}

export async function confirmEmail(call: UserCall, { email, code }: { email: string; code: string }) {
  async function change({ db, now }: UserCall, user: User) {
    await deleteConfirmation(db, user.id);
    return { before: user, after: await setVerifiedEmail(db, user.id, email, now) };
  }

  const { before, after } = await withCode(
    call,
    { purpose: 'address', email, userId: call.userId },
    code,
    ({ db }) => whileSignedIn({ ...call, db }, change),
  );
  if (!after) throw conflict('email_taken', message('accounts.errors.emailTaken'));
  if (before.email !== email) notify(call, before, 'emailChanged', { email });
  return after;
}

export async function setPassword(call: UserCall, { password }: { password: string }) {
  assertFreshSignIn(call);
  await ownEmail(call);
  await call.limiter.spend([NEW_PASSWORDS_PER_ACCOUNT, call.userId]);
  const passwordHash = await hashPassword(password);
  const owner = await whileSignedIn(call, async ({ db, tokenDigest }, user) => {
    await updatePasswordHash(db, user.id, passwordHash);
    await deleteSessionsOf(db, user.id, tokenDigest);
    return user;
  });
  notify(call, owner, 'passwordChanged');
}

/** Other devices are signed out too, since the provider's account may be someone else's by now. */
export async function unlinkProvider(call: UserCall, { provider }: { provider: Provider }) {
  assertFreshSignIn(call);
  const unlinked = await whileSignedIn(call, async ({ db, tokenDigest, settings, now }, user) => {
    const ways = await selectSignInMethods(db, call, now);
    if (!ways.providers.includes(provider)) return undefined;
    if (!hasWayInWithout(provider, ways, offeredProviders(settings)))
      throw conflict('only_way_in', message('accounts.errors.onlyWayIn'));
    await deleteSessionsOf(db, user.id, tokenDigest);
    return { user, appleTokens: await deleteIdentitiesOf(db, user.id, provider) };
  });
  if (!unlinked) return;
  notify(call, unlinked.user, 'unlinked', { provider: PROVIDER_NAMES[provider] });
  await Promise.all(unlinked.appleTokens.map((token) => revokeAppleAccess(call, token)));
}
