import type { attendanceApi } from '@pathlamp/domain/attendance';
import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import type { UserCall } from '../context';
import { lockEarners, recordAttendance, selectGatherings } from '../queries/attendance';
import { lockCourse } from '../queries/courses';
import { lockEnrollments } from '../queries/enrollments';
import { selectLesson } from '../queries/lessons';
import { found } from '../refusal';
import { enrollMissing } from './enrollments';
import { assertMembers } from './people';
import type { GrantOf, Oversight } from './permissions';

const RECENT_GATHERINGS = 5;

/** Marks all of them or, if any is refused, none. */
export function markAttendance(
  call: UserCall,
  { lessonId, memberIds, utcOffsetMin = 0 }: ParsedInputOf<typeof attendanceApi.mark>,
  grant: GrantOf<'lessonOverseer'>,
) {
  const { churchId, courseId } = grant;
  const userIds = [...new Set(memberIds)].sort();
  return call.db.transaction(async (db) => {
    const course = found(await lockCourse(db, courseId, 'shared'), 'Lesson');
    found(await selectLesson(db, lessonId), 'Lesson');
    const enrollments = await lockEnrollments(db, userIds, courseId);
    await lockEarners(db, churchId, userIds);
    await assertMembers(db, grant, userIds);
    await enrollMissing({ ...call, db }, course, userIds, enrollments);
    const marking = { userIds, churchId, courseId, lessonId, markedBy: call.userId, utcOffsetMin };
    await recordAttendance(db, marking, call.now);
    return { marked: userIds.length };
  });
}

export async function listGatherings({ db }: UserCall, _input: unknown, oversight: Oversight) {
  return { items: await selectGatherings(db, oversight, RECENT_GATHERINGS), nextCursor: null };
}
