import type { accountApi } from '@pathlamp/domain/accounts';
import { PROOF_NEEDED, PROVIDER_NAMES, type ProviderAnswer } from '@pathlamp/domain/auth';
import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import { message } from '@pathlamp/locales/message';
import { addMinutes } from 'date-fns/addMinutes';
import type { UserCall } from '../../context';
import { selectUser } from '../../queries/accounts/users';
import { lockIdentityOwner } from '../../queries/auth/identities';
import { markSessionProven } from '../../queries/auth/sessions';
import { invalid, Refusal } from '../../refusal';
import { requestCode, withCode } from '../auth/emailedCodes';
import { withPassword } from '../auth/passwords';
import { readIdToken, spendIdToken } from '../auth/providers';
import { deliver } from '../mail/delivery';
import { accountLetter } from './letters';

const FRESH_MINUTES = 10;

/** Keeps whoever picks up a signed-in phone from taking over or deleting its account. */
export function assertFreshSignIn({ signedInAt, now }: UserCall) {
  if (addMinutes(signedInAt, FRESH_MINUTES) < now)
    throw new Refusal(403, PROOF_NEEDED, message('accounts.errors.proofNeeded'));
}

export async function ownEmail({ db, userId }: UserCall) {
  const { email } = await selectUser(db, userId);
  if (!email) throw invalid(message('accounts.errors.noEmail'));
  return email;
}

export async function sendProofCode(call: UserCall) {
  const email = await ownEmail(call);
  const { code, envelope } = await requestCode(call, { purpose: 'proof', email, userId: call.userId });
  const user = await selectUser(call.db, call.userId);
  await deliver(call, { ...envelope, ...accountLetter(call, user, 'proof'), code });
  return { email };
}

async function checkAnswer(call: UserCall, answer: ProviderAnswer) {
  const token = await readIdToken(call, answer);
  await spendIdToken(call, token);
  if ((await lockIdentityOwner(call.db, token)) !== call.userId)
    throw invalid(message('accounts.errors.otherIdentity', { provider: PROVIDER_NAMES[token.provider] }));
}

export async function prove(
  call: UserCall,
  { password, code, answer }: ParsedInputOf<typeof accountApi.prove>,
) {
  const accept = ({ db }: Pick<UserCall, 'db'>) => markSessionProven(db, call.tokenDigest, call.now);
  if (password) return withPassword(call, { email: await ownEmail(call), password }, accept);
  if (code)
    return withCode(
      call,
      { purpose: 'proof', email: await ownEmail(call), userId: call.userId },
      code,
      accept,
    );
  if (!answer) throw invalid(message('accounts.errors.noProof'));
  await checkAnswer(call, answer);
  return accept(call);
}
