import type { Me, usersApi } from '@pathlamp/domain/accounts/user';
import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import type { UserCall } from '../../context';
import { selectUser, updateUser } from '../../queries/accounts/users';
import { selectMemberships } from '../../queries/churches/memberships';
import { mayCreateChurch } from '../auth/signUp';

export async function getMe(call: UserCall): Promise<Me> {
  const user = await selectUser(call.db, call.userId);
  const memberships = await selectMemberships(call.db, call.userId);
  return { user, memberships, mayCreateChurch: mayCreateChurch(call, user, memberships) };
}

export function updateMe({ db, userId }: UserCall, change: ParsedInputOf<typeof usersApi.update>) {
  return updateUser(db, userId, change);
}
