import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import type { Me, usersApi } from '@pathlamp/domain/users';
import type { UserCall } from '../context';
import { selectMemberships } from '../queries/memberships';
import { selectUser, updateUser } from '../queries/users';
import { mayCreateChurch } from './signUp';

export async function getMe(call: UserCall): Promise<Me> {
  const user = await selectUser(call.db, call.userId);
  const memberships = await selectMemberships(call.db, call.userId);
  return { user, memberships, mayCreateChurch: mayCreateChurch(call, user, memberships) };
}

export function updateMe({ db, userId }: UserCall, change: ParsedInputOf<typeof usersApi.update>) {
  return updateUser(db, userId, change);
}
