import type { AttendanceChange } from '@pathlamp/domain/attendance';
import type { Person } from '@pathlamp/domain/groups';
import { message } from '@pathlamp/locales/message';
import type { UserCall } from '../../context';
import {
  lockAttendees,
  lockMeetings,
  recountAbsences,
  selectCourseOfLesson,
  selectGuestAmong,
  selectStoredMeetings,
  type StoredMeeting,
  unmark,
} from '../../queries/attendance/attendance';
import { lockChurch } from '../../queries/churches/churches';
import { selectOutsiders } from '../../queries/churches/people';
import { followMerges } from '../../queries/people/people';
import { found, invalid } from '../../refusal';
import { addPerson } from '../people/people';
import type { Oversight } from '../permissions/permissions';
import { addToMeeting, dateMeeting, reachOf } from './register';

const peopleAt = (meetings: StoredMeeting[]) => meetings.flatMap(({ userIds }) => userIds);
const peopleAtOwn = (meetings: StoredMeeting[]) => peopleAt(meetings.filter(({ inReach }) => inReach));

/** A leader's own meeting moves whole, with any visitor and anyone who has changed groups, but for those who have left. */
async function peopleMoving({ db }: UserCall, churchId: string, from: StoredMeeting[]) {
  const people = peopleAtOwn(from);
  const gone = people.length > 0 ? await selectOutsiders(db, { churchId, groupIds: null }, people) : [];
  return people.filter((id) => !gone.includes(id));
}

/** A guest whom a second leader has just written down isn't added again. */
async function addGuests(call: UserCall, change: AttendanceChange, oversight: Oversight, present: string[]) {
  const { churchId, groupId, guestNames = [] } = change;
  const guests: Person[] = [];
  for (const displayName of new Set(guestNames)) {
    const { userId } =
      (await selectGuestAmong(call.db, present, displayName)) ??
      (await addPerson(
        call,
        { churchId, displayName, groupIds: groupId ? [groupId] : [], atMeeting: true },
        oversight,
      ));
    guests.push({ userId, displayName });
  }
  return guests;
}

/** A change may have waited offline, so whoever has left meanwhile is left out, and a deleted lesson completes nothing. */
export function changeAttendance(outer: UserCall, change: AttendanceChange, oversight: Oversight) {
  const { churchId, groupId = null, lessonId, movedFrom } = change;
  if (!groupId && !lessonId) throw invalid(message('attendance.errors.lessonOrGroup'));
  const reach = reachOf(oversight);

  return outer.db.transaction(async (db) => {
    const call = { ...outer, db };
    if (change.guestNames?.length) await lockChurch(db, churchId);
    const ticked = await followMerges(db, churchId, change.add ?? []);
    const unticked = await followMerges(db, churchId, change.remove ?? []);
    await lockMeetings(db, groupId ?? churchId);

    const occasion = { groupId, lessonId, ...(await dateMeeting(call, change)) };
    const here = await selectStoredMeetings(db, reach, occasion);
    const there = movedFrom ? await selectStoredMeetings(db, reach, { groupId, ...movedFrom }) : [];
    const { courseId = null } =
      here[0] ?? (lessonId ? found(await selectCourseOfLesson(db, churchId, lessonId), 'lesson') : {});

    const coming = [...new Set([...ticked, ...peopleAt(there)])];
    const going = change.removeAll ? peopleAt(here) : unticked;
    const concerned = [...coming, ...going];
    await lockAttendees(db, churchId, [courseId, there[0]?.courseId], concerned);
    const outsiders = new Set(await selectOutsiders(db, reach, concerned));

    const takeOut = ({ id, inReach }: StoredMeeting, userIds: string[]) =>
      unmark(
        db,
        id,
        userIds.filter((userId) => inReach || !outsiders.has(userId)),
      );
    for (const meeting of here) await takeOut(meeting, going);
    const guests = await addGuests(call, change, oversight, peopleAtOwn(here));
    const added = [
      ...new Set([
        ...coming.filter((id) => !outsiders.has(id)),
        ...(await peopleMoving(call, churchId, there)),
        ...guests.map(({ userId }) => userId),
      ]),
    ];
    const meeting =
      added.length > 0 ? await addToMeeting(call, reach, { ...occasion, courseId }, added) : undefined;
    // Only now, so that a meeting which moves to another day keeps all that it gave.
    for (const left of there) if (left.id !== meeting?.id) await takeOut(left, left.userIds);

    const sameDays = meeting?.wasEmpty === false && !movedFrom && going.length === 0;
    await recountAbsences(db, groupId, sameDays ? added : null);
    return { guests, leftOut: ticked.filter((id) => outsiders.has(id)) };
  });
}
