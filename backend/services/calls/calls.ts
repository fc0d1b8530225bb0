import type { callsApi } from '@pathlamp/domain/calls';
import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import { message } from '@pathlamp/locales/message';
import type { UserCall } from '../../context';
import { deleteCalls, saveCalls, selectCallTakers, selectOutOfReach } from '../../queries/calls/calls';
import { followMerges } from '../../queries/people/people';
import { invalid, Refusal } from '../../refusal';
import { assertMembers } from '../churches/people';
import { lockOverseen } from '../followUps/followUps';
import { withChurchLock } from '../groups/groups';
import type { Oversight } from '../permissions/permissions';

type Input<Name extends keyof typeof callsApi> = ParsedInputOf<(typeof callsApi)[Name]>;

export async function listCallTakers(
  { db }: UserCall,
  { churchId, userIds }: Input<'takers'>,
  oversight: Oversight,
) {
  const memberIds = [...new Set(userIds.toLowerCase().split(','))];
  await assertMembers(db, oversight, memberIds);
  return { items: await selectCallTakers(db, churchId, memberIds), nextCursor: null };
}

/** The church's lock keeps the leader from losing their place meanwhile. */
export function handCalls(
  call: UserCall,
  { churchId, leaderId, ...chosen }: Input<'hand'>,
  oversight: Oversight,
) {
  return withChurchLock(call, churchId, async ({ db, userId, now }) => {
    const memberIds = await followMerges(db, churchId, chosen.memberIds);
    if (memberIds.includes(userId)) throw invalid(message('calls.errors.oneself'));
    await lockOverseen(db, oversight, memberIds);
    if (!leaderId) {
      await deleteCalls(db, churchId, memberIds);
      return { handed: 0 };
    }
    const handing = { churchId, memberIds, leaderId };
    const refused = await selectOutOfReach(db, handing);
    if (refused.length > 0)
      throw new Refusal(409, 'not_overseen', message('calls.errors.notOverseen'), { memberIds: refused });
    await saveCalls(db, handing, userId, now);
    return { handed: memberIds.length };
  });
}
