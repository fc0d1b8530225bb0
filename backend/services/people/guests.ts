import { message } from '@pathlamp/locales/message';
import type { UserCall } from '../../context';
import type { MemberKey } from '../../queries/churches/memberships';
import { selectNewGuestIds } from '../../queries/people/guests';
import { lockRecords } from '../../queries/people/people';
import { conflict } from '../../refusal';
import { assertMembers } from '../churches/people';
import { withChurchLock } from '../groups/groups';
import type { Oversight } from '../permissions/permissions';
import { erasePerson } from './people';

export async function listNewGuests({ db }: UserCall, _input: unknown, oversight: Oversight) {
  return { userIds: await selectNewGuestIds(db, oversight) };
}

export function removeGuest(outer: UserCall, guest: MemberKey, oversight: Oversight) {
  const { churchId, userId } = guest;
  return withChurchLock(outer, churchId, async (call) => {
    await assertMembers(call.db, oversight, [userId]);
    // Locked first, so that nothing is recorded about them between the check and the erasing.
    await lockRecords(call.db, churchId, [userId]);
    if ((await selectNewGuestIds(call.db, oversight, userId)).length === 0)
      throw conflict('not_new_guest', message('people.errors.notNewGuest'));
    await erasePerson(call, guest);
  });
}
