import type { Me, usersApi } from '@pathlamp/domain/accounts/user';
import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import type { UserCall } from '../../context';
import { selectUser, updateUser } from '../../queries/accounts/users';
import { selectMemberships } from '../../queries/churches/memberships';
import { pinOwnPlans } from '../../queries/pace/pace';
import { mayCreateChurch } from '../auth/signUp';
import { assertKnownZone } from '../timeZones/timeZones';

export async function getMe(call: UserCall): Promise<Me> {
  const user = await selectUser(call.db, call.userId);
  const memberships = await selectMemberships(call.db, call.userId);
  return { user, memberships, mayCreateChurch: mayCreateChurch(call, user, memberships) };
}

export async function updateMe(call: UserCall, change: ParsedInputOf<typeof usersApi.update>) {
  const { db, userId } = call;
  await assertKnownZone(call, change.timeZone);
  if (change.timeZone) await pinOwnPlans(db, userId);
  return updateUser(db, userId, change);
}
