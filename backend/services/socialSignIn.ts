import { type authApi, PROOF_NEEDED, PROVIDER_NAMES, type ProviderAnswer } from '@pathlamp/domain/auth';
import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import type { User } from '@pathlamp/domain/users';
import type { Call } from '../context';
import { insertIdentity, lockIdentityOwner } from '../queries/identities';
import { insertUser, lockCredentials, selectUser, setVerifiedEmail } from '../queries/users';
import { conflict, found, invalid } from '../refusal';
import { deliver, letters } from './accountMail';
import { keepAppleAccess } from './appleAccess';
import { redeemCode, requestCode } from './emailedCodes';
import { withPassword } from './passwords';
import { type IdToken, readIdToken, spendIdToken } from './providers';
import { claimAccount } from './recovery';
import { startSession } from './sessions';

type SocialInput = ParsedInputOf<typeof authApi.social>;

/** Signs in the identity's owner. An identity that has none is first linked to the account that `choose` gives. */
function enter(outer: Call, token: IdToken, choose: (call: Call) => Promise<User | undefined>) {
  return outer.db.transaction(async (db) => {
    const call = { ...outer, db };
    await spendIdToken(call, token);
    const ownerId = await lockIdentityOwner(db, token);
    if (ownerId) return startSession(call, await selectUser(db, ownerId));
    const user = found(await choose(call), 'Account');
    await insertIdentity(db, token, user.id, call.now);
    return startSession(call, user);
  });
}

async function claimOrCreate(call: Call, email: string) {
  await insertUser(call.db, { email }, call.now);
  return claimAccount(call, email);
}

/**
 * An address that the provider hasn't verified needs proof whether or not it has an account, so that the
 * refusal reveals nothing. It also rolls back the spending of the token, which can come again with a proof.
 */
async function onProvidersWord(call: Call, email: string, verified: boolean) {
  if (!verified)
    throw conflict(PROOF_NEEDED, `Confirm that ${email} is yours. You only need to do this once.`);
  const created = await insertUser(call.db, { email }, call.now);
  if (created) return setVerifiedEmail(call.db, created.id, email, call.now);
  const account = await lockCredentials(call.db, { email });
  if (account?.user.emailVerified) return account.user;
  throw conflict(
    PROOF_NEEDED,
    `${email} already has a Pathlamp account. Confirm that it’s yours, just this once.`,
  );
}

async function admit(outer: Call, token: IdToken, { password, code }: SocialInput) {
  const { email, emailVerified } = token;
  if (!email) return enter(outer, token, ({ db, now }) => insertUser(db, {}, now));
  if (password) {
    return withPassword(outer, { email, password }, (call, user) =>
      enter(call, token, async ({ db, now }) =>
        emailVerified ? setVerifiedEmail(db, user.id, email, now) : user,
      ),
    );
  }
  if (!code) return enter(outer, token, (call) => onProvidersWord(call, email, emailVerified));
  await redeemCode(outer, { purpose: 'linking', email }, code);
  return enter(outer, token, (call) => claimOrCreate(call, email));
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
  if (!email) throw invalid(`${provider} didn’t share an email address.`);
  const { code } = await requestCode(call, { purpose: 'linking', email });
  await deliver(call, email, letters.linking(code, provider));
  return { email };
}
