import type { attendanceApi } from '@pathlamp/domain/attendance';
import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import type { UserCall } from '../../context';
import {
  deleteMeeting,
  lockAttendees,
  lockMeetings,
  recountAbsences,
  selectStoredMeetings,
  unmark,
} from '../../queries/attendance/attendance';
import { selectLesson } from '../../queries/lessons/lessons';
import { followMerges } from '../../queries/people/people';
import { found, notFound } from '../../refusal';
import { assertMembers } from '../churches/people';
import type { GrantOf } from '../permissions/permissions';
import { addToMeeting, dateMeeting, reachOf } from './register';

/** Marks all of them or, if any is refused, none. */
export function markAttendance(
  outer: UserCall,
  { memberIds, groupId = null, lessonId = null, ...when }: ParsedInputOf<typeof attendanceApi.mark>,
  grant: GrantOf<'attendanceMarker'>,
) {
  const { churchId, courseId } = grant;
  const reach = reachOf(grant);
  return outer.db.transaction(async (db) => {
    const call = { ...outer, db };
    const userIds = await followMerges(db, churchId, memberIds);
    await lockMeetings(db, groupId ?? churchId);
    const dated = await dateMeeting(call, { churchId, groupId, ...when });
    await lockAttendees(db, churchId, [courseId], userIds);
    if (lessonId) found(await selectLesson(db, lessonId), 'lesson');
    await assertMembers(db, reach, userIds);
    const { id, wasEmpty } = await addToMeeting(
      call,
      reach,
      { groupId, lessonId, courseId, ...dated },
      userIds,
    );
    await recountAbsences(db, groupId, wasEmpty ? null : userIds);
    return { id, marked: userIds.length };
  });
}

/** Unticks one person or, without a `userId`, deletes the meeting. */
export function undoAttendance(
  call: UserCall,
  { meetingId: id, userId }: { meetingId: string; userId?: string },
  { groupId, ...oversight }: GrantOf<'meetingOverseer'>,
) {
  const { churchId } = oversight;
  const reach = reachOf(oversight);
  return call.db.transaction(async (db) => {
    const [person] = await followMerges(db, churchId, userId ? [userId] : []);
    await lockMeetings(db, groupId ?? churchId);
    const { courseId, userIds, inReach } = found(
      (await selectStoredMeetings(db, reach, { id }))[0],
      'meeting',
    );
    if (!person && !inReach) throw notFound('meeting');
    if (person && !(inReach && userIds.includes(person))) await assertMembers(db, reach, [person]);

    const going = person ? [person] : userIds;
    await lockAttendees(db, churchId, [courseId], going);
    await unmark(db, id, going);
    if (!person) await deleteMeeting(db, id);
    await recountAbsences(db, groupId);
  });
}
