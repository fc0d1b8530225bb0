import { type FollowUpInput, mayDelete } from '@pathlamp/domain/followUps';
import { momentIn } from '@pathlamp/domain/timeZones/moments';
import { message } from '@pathlamp/locales/message';
import type { UserCall } from '../../context';
import type { Database } from '../../platform/database';
import type { MemberKey } from '../../queries/churches/memberships';
import {
  eraseFollowUp,
  insertFollowUps,
  lockMembers,
  selectFollowUp,
  selectFollowUps,
} from '../../queries/followUps/followUps';
import { followMerges } from '../../queries/people/people';
import { selectChurchZone } from '../../queries/timeZones/timeZones';
import { forbidden, found, invalid } from '../../refusal';
import { assertMembers } from '../churches/people';
import type { Oversight } from '../permissions/permissions';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

/** On the church's calendar or, until it has a time zone, the leader's. */
async function startOfCheckDay(
  { db, now }: UserCall,
  { churchId, checkAgainOn, utcOffsetMin = 0 }: FollowUpInput,
) {
  if (!checkAgainOn) return null;
  const zone = await selectChurchZone(db, churchId);
  const start = zone ? +momentIn(zone, checkAgainOn) : Date.parse(checkAgainOn) - utcOffsetMin * MINUTE;
  const daysAhead = (start - now.getTime()) / DAY;
  if (daysAhead <= -1 || daysAhead > 366) throw invalid(message('followUps.errors.dayRange'));
  return new Date(start);
}

export async function lockOverseen(db: Database, oversight: Oversight, memberIds: string[]) {
  await lockMembers(db, oversight, memberIds);
  await assertMembers(db, oversight, memberIds);
}

/** Marks all of the members, or none of them if any is not the caller's to see. */
async function record(call: UserCall, input: FollowUpInput, memberIds: string[], oversight: Oversight) {
  const followUps = {
    churchId: oversight.churchId,
    leaderId: call.userId,
    note: input.note ?? '',
    keepsDay: !input.checkAgainOn && !input.cancelCheckAgain,
    checkAgainOn: input.checkAgainOn ?? null,
    checkAgainAt: await startOfCheckDay(call, input),
  };
  return call.db.transaction(async (db) => {
    const currentIds = await followMerges(db, oversight.churchId, memberIds);
    await lockOverseen(db, oversight, currentIds);
    return insertFollowUps(db, { ...followUps, memberIds: currentIds }, call.now);
  });
}

export async function followUp(
  call: UserCall,
  input: FollowUpInput & { memberId: string },
  oversight: Oversight,
) {
  const [recorded] = await record(call, input, [input.memberId], oversight);
  return found(recorded, 'member');
}

export async function followUpMany(
  call: UserCall,
  input: FollowUpInput & { memberIds: string[] },
  oversight: Oversight,
) {
  return { marked: (await record(call, input, [...new Set(input.memberIds)], oversight)).length };
}

/** Nobody reads the follow-ups that are about themselves. */
export async function readFollowUps({ db, userId }: UserCall, member: MemberKey) {
  return member.userId === userId ? [] : selectFollowUps(db, member);
}

export function deleteFollowUp(
  call: UserCall,
  { followUpId, ...member }: MemberKey & { followUpId: string },
  oversight: Oversight,
) {
  return call.db.transaction(async (db) => {
    await lockOverseen(db, oversight, [member.userId]);
    const aboutOneself = member.userId === call.userId;
    const mistaken = found(
      aboutOneself ? undefined : await selectFollowUp(db, member, followUpId),
      'followUp',
    );
    if (!mayDelete(mistaken, { userId: call.userId, role: oversight.role }))
      throw forbidden(message('followUps.errors.mayNotDelete'));
    await eraseFollowUp(db, mistaken);
  });
}
