import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import { id } from '@pathlamp/domain/fields';
import type { MemberFilter, trackingApi } from '@pathlamp/domain/tracking';
import * as z from 'zod';
import type { UserCall } from '../../context';
import type { Database } from '../../platform/database';
import { selectPathways } from '../../queries/pathways/pathways';
import { selectCourseCounts, selectLessonStops, selectWeeklyActivity } from '../../queries/tracking/counts';
import type { Listing } from '../../queries/tracking/listing';
import { countListed, countYetToStart, selectMemberCounts } from '../../queries/tracking/memberCounts';
import { sortMembers } from '../../queries/tracking/memberOrders';
import { selectMembersByNeed } from '../../queries/tracking/needOrder';
import { selectMember, selectMemberCourses, selectMembers } from '../../queries/tracking/members';
import { found } from '../../refusal';
import { foldedName, keyedPage } from '../common/paging';
import { readFollowUps } from '../followUps/followUps';
import type { Oversight } from '../permissions/permissions';
import { churchToday } from '../timeZones/timeZones';
import { placesOf } from './memberPlaces';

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

export async function getMemberTotal({ db, now }: UserCall, filter: MemberFilter, oversight: Oversight) {
  return { total: await countListed(db, oversight, filter, now) };
}

type ListRequest = ParsedInputOf<typeof trackingApi.members>;

/** Finds who is on a page. The rest of each row is read afterwards, beside whatever else is wanted about them. */
async function findPage(
  db: Database,
  listing: Omit<Listing, 'limit'>,
  order: NonNullable<ListRequest['order']>,
  cursor?: string,
) {
  if (order === 'need') {
    const page = await keyedPage(cursor, needKey, PAGE_SIZE, ({ after, limit }) =>
      selectMembersByNeed(db, { ...listing, limit }, after),
    );
    return { ...page, readMembers: () => page.items };
  }
  const page = await keyedPage(cursor, columnKey, PAGE_SIZE, ({ after, limit }) =>
    sortMembers(db, { ...listing, limit, column: order, after }),
  );
  return { ...page, readMembers: (userIds: string[]) => selectMembers(db, listing, userIds) };
}

export async function listMembers(
  { db, now }: UserCall,
  { order: asked, descending, withPlaces, cursor, ...filter }: ListRequest,
  scope: Oversight,
) {
  // Nobody in a freshly imported list needs a call more than the next.
  const order = asked ?? (filter.joined === 'false' ? 'name' : 'need');
  const [{ items, nextCursor, readMembers }, pathways] = await Promise.all([
    findPage(db, { scope, filter, now, descending }, order, cursor),
    withPlaces ? selectPathways(db, scope) : undefined,
  ]);
  const userIds = items.map(({ userId }) => userId);
  const [members, places] = await Promise.all([
    readMembers(userIds),
    pathways && placesOf(db, scope, pathways, userIds),
  ]);
  if (!places) return { items: members, nextCursor };
  return {
    items: members.map((member) => Object.assign(member, { place: places.get(member.userId) })),
    nextCursor,
  };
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
