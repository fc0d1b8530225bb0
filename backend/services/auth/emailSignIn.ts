import type { About, authApi } from '@pathlamp/domain/auth';
import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import { message } from '@pathlamp/locales/message';
import type { Call } from '../../context';
import { operatorOf } from '../../operator';
import { insertUser } from '../../queries/accounts/users';
import { conflict, Refusal } from '../../refusal';
import { accountLetter } from '../accounts/letters';
import { deliverLater } from '../mail/delivery';
import { createCode } from './emailedCodes';
import { hashPassword, withPassword } from './passwords';
import { offeredProviders } from './providers';
import { startSession } from './sessions';
import { assertMaySignUp } from './signUp';

// Loose, because a whole congregation signs up on one Wi-Fi.
const SIGN_UPS_PER_ADDRESS = { name: 'sign-up', tries: 3000, minutes: 15 };

export function getAbout({ settings }: Call): Promise<About> {
  return Promise.resolve({
    signUp: settings.SIGN_UP,
    operator: operatorOf(settings),
    providers: offeredProviders(settings),
  });
}

export async function register(call: Call, input: ParsedInputOf<typeof authApi.register>) {
  await call.limiter.spend([SIGN_UPS_PER_ADDRESS, call.address]);
  await assertMaySignUp(call, input.email, input.inviteCode);
  const user = await insertUser(
    call.db,
    { ...input, locale: call.namedLanguage, passwordHash: await hashPassword(input.password) },
    call.now,
  );
  if (!user) throw conflict('email_taken', message('auth.errors.emailTaken'));
  const { code, envelope } = await createCode(call, {
    purpose: 'address',
    email: input.email,
    userId: user.id,
  });
  deliverLater(call, { ...envelope, ...accountLetter(call, user, 'confirmAddress'), code });
  return startSession(call, user);
}

export function logIn(call: Call, credentials: ParsedInputOf<typeof authApi.logIn>) {
  const mismatch = new Refusal(401, 'wrong_credentials', message('auth.errors.wrongCredentials'));
  return withPassword(call, credentials, startSession, mismatch);
}
