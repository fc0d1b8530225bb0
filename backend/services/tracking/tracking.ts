import type { MemberFilter } from '@pathlamp/domain/tracking';
import type { UserCall } from '../../context';
import { selectCourseCounts, selectLessonStops, selectWeeklyActivity } from '../../queries/tracking/counts';
import { countListed, countYetToStart, selectMemberCounts } from '../../queries/tracking/memberCounts';
import { selectMember, selectMemberCourses } from '../../queries/tracking/members';
import { found } from '../../refusal';
import { readFollowUps } from '../followUps/followUps';
import type { Oversight } from '../permissions/permissions';
import { churchToday } from '../timeZones/timeZones';

const CHART_WEEKS = 12;

export async function getDashboard({ db, now }: UserCall, _input: unknown, oversight: Oversight) {
  const [counts, courses] = await Promise.all([
    selectMemberCounts(db, oversight, {}, now),
    selectCourseCounts(db, oversight, now),
  ]);
  return { ...counts, courses };
}

export async function getActivity(call: UserCall, _input: unknown, oversight: Oversight) {
  const today = new Date(await churchToday(call, oversight.churchId));
  return { weeks: await selectWeeklyActivity(call.db, oversight, today, CHART_WEEKS) };
}

export function countMembers({ db, now }: UserCall, filter: MemberFilter, oversight: Oversight) {
  return selectMemberCounts(db, oversight, filter, now);
}

export async function getMemberTotal({ db, now }: UserCall, filter: MemberFilter, oversight: Oversight) {
  return { total: await countListed(db, oversight, filter, now) };
}

export async function getMember(call: UserCall, { userId }: { userId: string }, oversight: Oversight) {
  const { db, now } = call;
  const member = found(await selectMember(db, oversight, userId, now), 'member');
  const key = { churchId: oversight.churchId, userId };
  const [courses, followUps] = await Promise.all([
    selectMemberCourses(db, key, now),
    readFollowUps(call, key),
  ]);
  return { ...member, courses, followUps };
}

export async function getCourseInsight(
  { db, now }: UserCall,
  { courseId }: { courseId: string },
  oversight: Oversight,
) {
  const [[course], notStarted, lessons] = await Promise.all([
    selectCourseCounts(db, oversight, now, courseId),
    countYetToStart(db, oversight, courseId),
    selectLessonStops(db, oversight, courseId, now),
  ]);
  return { ...found(course, 'course'), notStarted, lessons };
}
