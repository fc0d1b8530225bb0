import type { churchesApi, InvitePreview } from '@pathlamp/domain/churches';
import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import { message } from '@pathlamp/locales/message';
import type { UserCall } from '../../context';
import type { Database } from '../../platform/database';
import { selectInvitation } from '../../queries/churches/churches';
import {
  addToGroup,
  admitMember,
  isInGroup,
  type MemberKey,
  saveContactSharing,
  selectMembership,
  wasRemoved,
} from '../../queries/churches/memberships';
import { forbidden, found } from '../../refusal';

const CODES_PER_ACCOUNT = { name: 'invite-account', tries: 10, minutes: 15 };
export const CODES_PER_ADDRESS = { name: 'invite-address', tries: 2000, minutes: 15 };

/** Runs work that looks up an invite code, under the limits on guessing. */
function guessingCode<Result>(call: UserCall, work: () => Promise<Result>) {
  return call.limiter.guess(
    [
      [CODES_PER_ACCOUNT, call.userId],
      [CODES_PER_ADDRESS, call.address],
    ],
    work,
  );
}

async function outcomeOfJoining(db: Database, member: MemberKey, groupId: string | null) {
  if (await wasRemoved(db, member)) return 'removed';
  if (!(await selectMembership(db, member))) return 'joins-church';
  return groupId && !(await isInGroup(db, groupId, member.userId)) ? 'joins-group' : 'already-in';
}

export function previewInvite(call: UserCall, { code }: { code: string }): Promise<InvitePreview> {
  const { db, userId } = call;
  return guessingCode(call, async () => {
    const { groupId, ...invitation } = found(await selectInvitation(db, code), 'code');
    return {
      ...invitation,
      outcome: await outcomeOfJoining(db, { churchId: invitation.churchId, userId }, groupId),
    };
  });
}

export function joinChurch(
  call: UserCall,
  { code, sharesContact, phone }: ParsedInputOf<typeof churchesApi.join>,
) {
  const { userId, now } = call;
  return guessingCode(call, () =>
    call.db.transaction(async (db) => {
      const { churchId, groupId } = found(await selectInvitation(db, code), 'code');
      const member = { churchId, userId };
      if (await wasRemoved(db, member)) {
        throw forbidden(message('churches.errors.removed'));
      }
      const admitted = await admitMember(db, member, 'disciple', now);
      if (admitted && sharesContact) await saveContactSharing(db, member, { sharesContact, phone });
      if (groupId) await addToGroup(db, groupId, userId, now);
      return found(await selectMembership(db, member), 'member');
    }),
  );
}
