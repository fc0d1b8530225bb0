import { hash, verify } from '@node-rs/argon2';
import type { authApi } from '@pathlamp/domain/auth';
import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import type { Call } from '../context';
import { insertUser, selectCredentials } from '../queries/users';
import { conflict, Refusal } from '../refusal';
import { startSession } from './sessions';

// Loose per address, because a whole congregation signs up on one Wi-Fi.
const SIGN_UPS_PER_ADDRESS = { name: 'sign-up', tries: 3000, minutes: 15 };
const PASSWORDS_PER_ADDRESS = { name: 'password-address', tries: 1000, minutes: 15 };
const PASSWORDS_PER_ACCOUNT = { name: 'password-account', tries: 10, minutes: 15 };

export async function register(call: Call, input: ParsedInputOf<typeof authApi.register>) {
  await call.limiter.spend([SIGN_UPS_PER_ADDRESS, call.address]);
  const user = await insertUser(call.db, { ...input, passwordHash: await hash(input.password) }, call.now);
  if (!user) throw conflict('email_taken', 'An account with this email already exists. Sign in instead.');
  return startSession(call, user);
}

export function logIn(call: Call, { email, password }: ParsedInputOf<typeof authApi.logIn>) {
  return call.limiter.guess(
    [
      [PASSWORDS_PER_ACCOUNT, email],
      [PASSWORDS_PER_ADDRESS, call.address],
    ],
    async () => {
      const account = await selectCredentials(call.db, email);
      // Hashing for an unknown address too keeps the reply's timing from revealing who has an account.
      const matches = account?.passwordHash
        ? await verify(account.passwordHash, password)
        : await hash(password).then(() => false);
      if (!account || !matches)
        throw new Refusal(401, 'wrong_credentials', 'That email and password don’t match.');
      return startSession(call, account.user);
    },
  );
}
