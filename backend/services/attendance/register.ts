import { leads } from '@pathlamp/domain/churches';
import { dayIn } from '@pathlamp/domain/timeZones/days';
import { momentIn } from '@pathlamp/domain/timeZones/moments';
import { message } from '@pathlamp/locales/message';
import { addMinutes } from 'date-fns/addMinutes';
import type { UserCall } from '../../context';
import {
  insertMeeting,
  isClosedTo,
  markPresent,
  type Occasion,
  selectStoredMeetings,
} from '../../queries/attendance/attendance';
import { selectMeetingTime } from '../../queries/groupWeek/groupWeek';
import { selectChurchZone } from '../../queries/timeZones/timeZones';
import type { MemberScope } from '../../queries/tracking/memberScope';
import { conflict, found, invalid } from '../../refusal';
import type { Oversight } from '../permissions/permissions';

/** Whom a leader may mark. At a group's meeting, a church's leader may also mark a visitor from outside it. */
export const reachOf = ({ churchId, role, groupIds }: Oversight): MemberScope => ({
  churchId,
  groupIds: leads(role) ? null : groupIds,
});

interface Dating {
  churchId: string;
  groupId?: string | null;
  heldOn?: string | null;
  utcOffsetMin?: number;
}

/**
 * A meeting's day, on the church's calendar or, until it has a time zone, the leader's, and the moment at which it
 * counts: now, or on an earlier day the group's usual hour, or else noon.
 */
export async function dateMeeting(
  { db, now }: UserCall,
  { churchId, groupId, utcOffsetMin = 0, ...sent }: Dating,
) {
  const zone = await selectChurchZone(db, churchId);
  const hour = groupId ? found(await selectMeetingTime(db, groupId), 'group').time : null;
  const shift = zone ? 0 : utcOffsetMin;
  const today = dayIn(zone, addMinutes(now, shift));
  const heldOn = sent.heldOn ?? today;
  if (heldOn > today) throw invalid(message('attendance.errors.future'));
  const moment = heldOn === today ? now : addMinutes(momentIn(zone, heldOn, hour ?? '12:00'), -shift);
  return { heldOn, moment, utcOffsetMin };
}

type DatedOccasion = Occasion & Awaited<ReturnType<typeof dateMeeting>> & { courseId: string | null };

/** Adds people to an occasion's meeting, which is made if there is none, and gives its id. The caller holds the locks. */
export async function addToMeeting(
  { db, userId, now }: UserCall,
  reach: MemberScope,
  occasion: DatedOccasion,
  userIds: string[],
) {
  if (await isClosedTo(db, occasion.lessonId, userIds))
    throw conflict('not_published', message('enrollments.errors.notOpen'));
  const stored = (await selectStoredMeetings(db, reach, occasion)).find(({ inReach }) => inReach);
  const { id } = stored ?? (await insertMeeting(db, reach.churchId, occasion, userId, now));
  await markPresent(db, id, userIds, occasion, now);
  return { id, wasEmpty: !stored?.userIds.length };
}
