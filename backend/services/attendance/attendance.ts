import type { attendanceApi } from '@pathlamp/domain/attendance';
import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import type { UserCall } from '../../context';
import { lockEarners, recordAttendance, selectMeetings } from '../../queries/attendance/attendance';
import { lockCourse } from '../../queries/courses/courses';
import { lockEnrollments } from '../../queries/enrollments/enrollments';
import { selectLesson } from '../../queries/lessons/lessons';
import { followMerges } from '../../queries/people/people';
import { found } from '../../refusal';
import { assertMembers } from '../churches/people';
import { enrollMissing } from '../enrollments/enrollments';
import type { GrantOf, Oversight } from '../permissions/permissions';

const RECENT_MEETINGS = 5;

/** Marks all of them or, if any is refused, none. */
export function markAttendance(
  call: UserCall,
  { lessonId, memberIds, utcOffsetMin = 0 }: ParsedInputOf<typeof attendanceApi.mark>,
  grant: GrantOf<'lessonOverseer'>,
) {
  const { churchId, courseId } = grant;
  return call.db.transaction(async (db) => {
    const userIds = await followMerges(db, churchId, memberIds);
    const course = found(await lockCourse(db, courseId, 'shared'), 'lesson');
    found(await selectLesson(db, lessonId), 'lesson');
    const enrollments = await lockEnrollments(db, userIds, courseId);
    await lockEarners(db, churchId, userIds);
    await assertMembers(db, grant, userIds);
    await enrollMissing({ ...call, db }, course, userIds, enrollments);
    const marking = { userIds, churchId, courseId, lessonId, markedBy: call.userId, utcOffsetMin };
    await recordAttendance(db, marking, call.now);
    return { marked: userIds.length };
  });
}

export async function listMeetings({ db }: UserCall, _input: unknown, oversight: Oversight) {
  return { items: await selectMeetings(db, oversight, RECENT_MEETINGS), nextCursor: null };
}
