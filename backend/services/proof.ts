import type { accountApi } from '@pathlamp/domain/account';
import { PROOF_NEEDED, PROVIDER_NAMES, type ProviderAnswer } from '@pathlamp/domain/auth';
import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import { addMinutes } from 'date-fns/addMinutes';
import type { UserCall } from '../context';
import { lockIdentityOwner } from '../queries/identities';
import { markSessionProven } from '../queries/sessions';
import { selectUser } from '../queries/users';
import { invalid, Refusal } from '../refusal';
import { letters } from './accountMail';
import { requestCode, withCode } from './emailedCodes';
import { deliver } from './mailDelivery';
import { withPassword } from './passwords';
import { readIdToken, spendIdToken } from './providers';

const FRESH_MINUTES = 10;

/** Keeps whoever picks up a signed-in phone from taking over or deleting its account. */
export function assertFreshSignIn({ signedInAt, now }: UserCall) {
  if (addMinutes(signedInAt, FRESH_MINUTES) < now)
    throw new Refusal(403, PROOF_NEEDED, 'Confirm that it’s you, or sign in again, before you do this.');
}

export async function ownEmail({ db, userId }: UserCall) {
  const { email } = await selectUser(db, userId);
  if (!email) throw invalid('Add an email address to your account first.');
  return email;
}

export async function sendProofCode(call: UserCall) {
  const email = await ownEmail(call);
  const { code, envelope } = await requestCode(call, { purpose: 'proof', email, userId: call.userId });
  await deliver(call, { ...envelope, ...letters.proof(code) });
  return { email };
}

async function checkAnswer(call: UserCall, answer: ProviderAnswer) {
  const token = await readIdToken(call, answer);
  await spendIdToken(call, token);
  if ((await lockIdentityOwner(call.db, token)) !== call.userId)
    throw invalid(`That isn’t the ${PROVIDER_NAMES[token.provider]} account that you sign in with here.`);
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
  if (!answer) throw invalid('Enter your password or an emailed code.');
  await checkAnswer(call, answer);
  return accept(call);
}
