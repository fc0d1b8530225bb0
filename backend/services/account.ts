import { hash } from '@node-rs/argon2';
import type { AccountDetails, PersonalData } from '@pathlamp/domain/account';
import type { UserCall } from '../context';
import { selectWaysIn } from '../queries/account';
import { selectMemberships, selectOthers } from '../queries/memberships';
import { selectPersonalData } from '../queries/personalData';
import { deleteSessionsOf } from '../queries/sessions';
import { selectUser, setVerifiedEmail, updatePasswordHash } from '../queries/users';
import { conflict } from '../refusal';
import { deliver, letters, notify } from './accountMail';
import { redeemCode, requestCode } from './emailedCodes';
import { assertFreshSignIn, ownEmail } from './proof';
import { whileSignedIn } from './sessions';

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
  return { ...(await selectWaysIn(call.db, call, call.now)), soleAdminOf };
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
  if (email !== (await selectUser(db, userId)).email) assertFreshSignIn(call);
  await limiter.spend([EMAILS_PER_ACCOUNT, userId]);
  const { code } = await requestCode(call, { purpose: 'address', email, userId });
  await deliver(call, email, letters.confirmAddress(code));
}

export async function confirmEmail(call: UserCall, { email, code }: { email: string; code: string }) {
  await redeemCode(call, { purpose: 'address', email, userId: call.userId }, code);
  const { before, after } = await whileSignedIn(call, async ({ db, now }, user) => ({
    before: user,
    after: await setVerifiedEmail(db, user.id, email, now),
  }));
  if (!after) throw conflict('email_taken', 'Another Pathlamp account already uses this email.');
  if (before.email !== email) notify(call, before, letters.emailChanged(email));
  return after;
}

export async function setPassword(call: UserCall, { password }: { password: string }) {
  assertFreshSignIn(call);
  await ownEmail(call);
  await call.limiter.spend([NEW_PASSWORDS_PER_ACCOUNT, call.userId]);
  const passwordHash = await hash(password);
  const owner = await whileSignedIn(call, async ({ db, tokenDigest }, user) => {
    await updatePasswordHash(db, user.id, passwordHash);
    await deleteSessionsOf(db, user.id, tokenDigest);
    return user;
  });
  notify(call, owner, letters.passwordChanged);
}
