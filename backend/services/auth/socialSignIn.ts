import type { User } from '@pathlamp/domain/accounts/user';
import {
  type authApi,
  PROOF_NEEDED,
  PROVIDER_NAMES,
  type ProviderAnswer,
  type SignedIn,
} from '@pathlamp/domain/auth';
import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import { message } from '@pathlamp/locales/message';
import type { Call } from '../../context';
import {
  insertUser,
  lockCredentials,
  selectCredentials,
  selectUser,
  setVerifiedEmail,
} from '../../queries/accounts/users';
import { insertIdentity, lockIdentityOwner } from '../../queries/auth/identities';
import { conflict, found, invalid } from '../../refusal';
import { accountLetter } from '../accounts/letters';
import { deliver } from '../mail/delivery';
import { keepAppleAccess } from './appleAccess';
import { requestCode, withCode } from './emailedCodes';
import { withPassword } from './passwords';
import { type IdToken, readIdToken, spendIdToken } from './providers';
import { claimAccount } from './recovery';
import { startSession } from './sessions';
import { assertMaySignUp } from './signUp';

type SocialInput = ParsedInputOf<typeof authApi.social>;

/** Signs in the identity's owner. An identity that has none is first linked to the account that `choose` gives. */
function enter(outer: Call, token: IdToken, choose: (call: Call) => Promise<User | undefined>) {
  return outer.db.transaction(async (db) => {
    const call = { ...outer, db };
    await spendIdToken(call, token);
    const ownerId = await lockIdentityOwner(db, token);
    if (ownerId) return startSession(call, await selectUser(db, ownerId));
    const user = found(await choose(call), 'account');
    await insertIdentity(db, token, user.id, call.now);
    return startSession(call, user);
  });
}

/** Gives nothing if the address has an account. A refusal rolls the new one back. */
async function createUser(call: Call, email: string | undefined, inviteCode: string | undefined) {
  const created = await insertUser(call.db, { email, locale: call.namedLanguage }, call.now);
  if (created) await assertMaySignUp(call, email, inviteCode);
  return created;
}

/**
 * An address that the provider hasn't verified needs proof whether or not it has an account, so that the
 * refusal reveals nothing. It also rolls back the spending of the token, which can come again with a proof.
 */
async function onProvidersWord(call: Call, email: string, verified: boolean, inviteCode: string | undefined) {
  if (!verified) throw conflict(PROOF_NEEDED, message('auth.errors.proveAddress', { email }));
  const created = await createUser(call, email, inviteCode);
  if (created) return setVerifiedEmail(call.db, created.id, email, call.now);
  const account = await lockCredentials(call.db, { email });
  if (account?.user.emailVerified) return account.user;
  throw conflict(PROOF_NEEDED, message('auth.errors.proveAccount', { email }));
}

function admit(outer: Call, token: IdToken, { password, code, inviteCode }: SocialInput): Promise<SignedIn> {
  const { email, emailVerified } = token;
  if (!email) return enter(outer, token, (call) => createUser(call, undefined, inviteCode));
  if (password) {
    return withPassword(outer, { email, password }, (call, user) =>
      enter(call, token, async ({ db, now }) =>
        emailVerified ? setVerifiedEmail(db, user.id, email, now) : user,
      ),
    );
  }
  if (!code) return enter(outer, token, (call) => onProvidersWord(call, email, emailVerified, inviteCode));
  return withCode(outer, { purpose: 'linking', email }, code, async (proven) => {
    let passwordErased: true | undefined;
    const signedIn = await enter(proven, token, async (call) => {
      await createUser(call, email, inviteCode);
      const claimed = await claimAccount(call, email);
      passwordErased = claimed.passwordErased || undefined;
      return claimed.user;
    });
    return { ...signedIn, passwordErased };
  });
}

export async function signInWithProvider(call: Call, input: SocialInput) {
  const token = await readIdToken(call, input);
  const signedIn = await admit(call, token, input);
  if (token.provider === 'apple' && input.authorizationCode)
    await keepAppleAccess(call, token, input.authorizationCode);
  return signedIn;
}

export async function sendLinkingCode(call: Call, answer: ProviderAnswer) {
  const { email } = await readIdToken(call, answer);
  const provider = PROVIDER_NAMES[answer.provider];
  if (!email) throw invalid(message('auth.errors.noProviderEmail', { provider }));
  const { code, envelope } = await requestCode(call, { purpose: 'linking', email });
  const account = await selectCredentials(call.db, email);
  await deliver(call, { ...envelope, ...accountLetter(call, account?.user, 'linking', { provider }), code });
  return { email };
}
