import type { UserCall } from '../context';
import { selectInvitation } from '../queries/churches';
import { addToGroup, admitMember, selectMembership, wasRemoved } from '../queries/memberships';
import { forbidden, found } from '../refusal';

const CODES_PER_ACCOUNT = { name: 'invite-account', tries: 10, minutes: 15 };
const CODES_PER_ADDRESS = { name: 'invite-address', tries: 2000, minutes: 15 };

/** Runs work that looks up an invite code, under the limits on guessing. */
export function guessingCode<Result>(call: UserCall, work: () => Promise<Result>) {
  return call.limiter.guess(
    [
      [CODES_PER_ACCOUNT, call.userId],
      [CODES_PER_ADDRESS, call.address],
    ],
    work,
  );
}

export function joinChurch(call: UserCall, { code }: { code: string }) {
  const { userId, now } = call;
  return guessingCode(call, () =>
    call.db.transaction(async (db) => {
      const { churchId, groupId } = found(await selectInvitation(db, code), 'Code');
      const member = { churchId, userId };
      if (await wasRemoved(db, member)) {
        throw forbidden('You were removed from this church. Ask one of its admins to let you back in.');
      }
      await admitMember(db, member, 'disciple', now);
      if (groupId) await addToGroup(db, groupId, userId, now);
      return found(await selectMembership(db, member), 'Member');
    }),
  );
}
