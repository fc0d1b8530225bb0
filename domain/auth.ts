import * as z from 'zod';
import { endpoint, replies } from './endpoint';
import { cleanLine, noInput, secret } from './fields';
import { displayName, type User } from './users';

const EMAIL_HINT = 'Enter an email address like name@example.com.';

export const email = z
  .string(EMAIL_HINT)
  .overwrite(cleanLine)
  .toLowerCase()
  .max(254, { error: EMAIL_HINT, abort: true })
  .regex(/^[^\s@<>(),;:"\\[\]]+@(?:[^\s@<>(),;:"\\[\].]+\.)+[^\s@<>(),;:"\\[\].]{2,}$/, EMAIL_HINT);

export const newPassword = secret('Password', { min: 8, max: 128 });
export const knownPassword = secret('Password', { min: 1, max: 128 });

export interface SignedIn {
  token: string;
  user: User;
}

export const authApi = {
  register: endpoint({
    method: 'POST',
    path: '/auth/register',
    access: 'anyone',
    input: z.object({ email, password: newPassword, displayName: displayName.optional() }),
    reply: replies<SignedIn>(),
    status: 201,
  }),
  logIn: endpoint({
    method: 'POST',
    path: '/auth/login',
    access: 'anyone',
    input: z.object({ email, password: knownPassword }),
    reply: replies<SignedIn>(),
  }),
  logOut: endpoint({
    method: 'POST',
    path: '/auth/logout',
    access: 'signedIn',
    input: noInput,
    reply: replies(),
    repeatable: true,
  }),
};
