import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import { id } from '@pathlamp/domain/fields';
import type { MemberFilter, trackingApi } from '@pathlamp/domain/tracking';
import * as z from 'zod';
import type { UserCall } from '../../context';
import { selectPathways } from '../../queries/pathways/pathways';
import {
  countYetToStart,
  selectCourseCounts,
  selectLessonStops,
  selectMemberCounts,
  selectWeeklyActivity,
} from '../../queries/tracking/counts';
import {
  selectMember,
  selectMemberCourses,
  selectMembersByColumn,
  selectMembersByName,
  selectMembersByNeed,
} from '../../queries/tracking/members';
import { found } from '../../refusal';
import { foldedName, nameKey, pageOf, readCursor } from '../common/paging';
import { readFollowUps } from '../followUps/followUps';
import type { Oversight } from '../permissions/permissions';
import { churchToday } from '../timeZones/timeZones';
import { addPlaces } from './memberPlaces';

const PAGE_SIZE = 30;
const CHART_WEEKS = 12;

const needKey = z.tuple([z.int32(), z.int(), id]);
const columnKey = z.tuple([z.int(), foldedName, id]);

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

export async function listMembers(
  { db, now }: UserCall,
  { order: asked, descending, withPlaces, cursor, ...filter }: ParsedInputOf<typeof trackingApi.members>,
  scope: Oversight,
) {
  const listing = { scope, filter, now, descending, limit: PAGE_SIZE + 1 };
  // Nobody in a freshly imported list needs a call more than the next.
  const order = asked ?? (filter.joined === 'false' ? 'name' : 'need');
  function selectRows() {
    if (order === 'name') return selectMembersByName(db, listing, readCursor(cursor, nameKey));
    if (order === 'need') return selectMembersByNeed(db, listing, readCursor(cursor, needKey));
    return selectMembersByColumn(db, listing, order, readCursor(cursor, columnKey));
  }
  const [rows, pathways] = await Promise.all([selectRows(), withPlaces && selectPathways(db, scope)]);
  const keyed = rows.map(({ key, ...member }) => ({ key, member }));
  const { items, nextCursor } = pageOf(keyed, PAGE_SIZE, ({ key }) => key);
  const members = items.map(({ member }) => member);
  return { items: pathways ? await addPlaces(db, scope, pathways, members) : members, nextCursor };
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
