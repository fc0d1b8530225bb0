import { hash, verify } from '@node-rs/argon2';
import type { User } from '@pathlamp/domain/accounts/user';
import { message } from '@pathlamp/locales/message';
import pLimit from 'p-limit';
import type { Call } from '../../context';
import { lockCredentials, selectCredentials } from '../../queries/accounts/users';
import { Refusal } from '../../refusal';

// Loose per address, because a whole congregation shares one Wi-Fi.
const PASSWORDS_PER_ADDRESS = { name: 'password-address', tries: 1000, minutes: 15 };
const PASSWORDS_PER_ACCOUNT = { name: 'password-account', tries: 10, minutes: 15 };

// Hashing shares Node's four helper threads with photos and with reading files, so it may take only two.
const hashing = pLimit(2);

export const hashPassword = (password: string) => hashing(() => hash(password));

/** Runs work in a transaction, if the password is the account's and for as long as it stays so. */
export async function withPassword<Result>(
  call: Call,
  { email, password }: { email: string; password: string },
  work: (call: Call, user: User) => Promise<Result>,
  mismatch = new Refusal(400, 'wrong_password', message('auth.errors.wrongPassword')),
) {
  const stored = (await selectCredentials(call.db, email))?.passwordHash;
  await call.limiter.guess(
    [
      // Counted per password, so that guesses at an old one don't hold up the new one.
      [PASSWORDS_PER_ACCOUNT, `${email} ${stored ?? ''}`],
      [PASSWORDS_PER_ADDRESS, call.address],
    ],
    async () => {
      // Hashing for an unknown address too keeps the reply's timing from revealing who has an account.
      const matches = stored
        ? await hashing(() => verify(stored, password))
        : await hashPassword(password).then(() => false);
      if (!matches) throw mismatch;
    },
  );
  return call.db.transaction(async (db) => {
    const account = await lockCredentials(db, { email });
    if (!account || account.passwordHash !== stored) throw mismatch;
    return work({ ...call, db }, account.user);
  });
}
