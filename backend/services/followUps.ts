import type { FollowUpInput } from '@pathlamp/domain/followUps';
import type { UserCall } from '../context';
import { insertFollowUps, lockMembers } from '../queries/followUps';
import { found, invalid, notFound } from '../refusal';
import type { Oversight } from './permissions';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

function startOfCheckDay({ checkAgainOn, utcOffsetMin = 0 }: FollowUpInput, now: Date) {
  if (!checkAgainOn) return null;
  const start = Date.parse(checkAgainOn) - utcOffsetMin * MINUTE;
  const daysAhead = (start - now.getTime()) / DAY;
  if (daysAhead <= -1 || daysAhead > 366)
    throw invalid('Choose a day to check again within the coming year.');
  return new Date(start);
}

/** Marks all of the members, or none of them if any is not the caller's to see. */
function record(call: UserCall, input: FollowUpInput, memberIds: string[], oversight: Oversight) {
  const followUps = {
    churchId: oversight.churchId,
    leaderId: call.userId,
    memberIds,
    note: input.note ?? '',
    checkAgainOn: input.checkAgainOn ?? null,
    checkAgainAt: startOfCheckDay(input, call.now),
  };
  return call.db.transaction(async (db) => {
    if ((await lockMembers(db, oversight, memberIds)) < memberIds.length) throw notFound('Member');
    return insertFollowUps(db, followUps, call.now);
  });
}

export async function followUp(
  call: UserCall,
  input: FollowUpInput & { memberId: string },
  oversight: Oversight,
) {
  const [recorded] = await record(call, input, [input.memberId], oversight);
  return found(recorded, 'Member');
}

export async function followUpMany(
  call: UserCall,
  input: FollowUpInput & { memberIds: string[] },
  oversight: Oversight,
) {
  return { marked: (await record(call, input, [...new Set(input.memberIds)], oversight)).length };
}
