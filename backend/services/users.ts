import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import type { Me, usersApi } from '@pathlamp/domain/users';
import type { UserCall } from '../context';
import { selectMemberships } from '../queries/memberships';
import { selectUser, updateUser } from '../queries/users';

export async function getMe({ db, userId }: UserCall): Promise<Me> {
  return { user: await selectUser(db, userId), memberships: await selectMemberships(db, userId) };
}

export function updateMe({ db, userId }: UserCall, change: ParsedInputOf<typeof usersApi.update>) {
  return updateUser(db, userId, change);
}
