import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import { id } from '@pathlamp/domain/fields';
import type { Member, MemberSorting, trackingApi } from '@pathlamp/domain/tracking';
import * as z from 'zod';
import type { UserCall } from '../../context';
import type { Database } from '../../platform/database';
import { selectPathways } from '../../queries/pathways/pathways';
import type { Listing } from '../../queries/tracking/listing';
import { sortMembers } from '../../queries/tracking/memberOrders';
import { selectMembers } from '../../queries/tracking/members';
import { selectFirstPlaceFacts, selectPlaceFacts } from '../../queries/tracking/memberTable';
import { selectMembersByNeed } from '../../queries/tracking/needOrder';
import { goesOnlyBy } from '../../queries/tracking/trackedMembers';
import { foldedName, keyedPage } from '../common/paging';
import type { Oversight } from '../permissions/permissions';
import { addPlaces } from './memberPlaces';

const PAGE_SIZE = 30;

const needKey = z.tuple([z.int32(), z.int(), id]);
const columnKey = z.tuple([z.int(), foldedName, id]);

interface Found {
  userIds: string[];
  nextCursor: string | null;
  /** Finding a page by need reads its members whole. */
  members?: Member[];
}

const idsOf = (people: { userId: string }[]) => people.map(({ userId }) => userId);

async function findPage(
  db: Database,
  listing: Omit<Listing, 'limit'>,
  order: NonNullable<MemberSorting['order']>,
  cursor?: string,
): Promise<Found> {
  if (order === 'need') {
    const { items, nextCursor } = await keyedPage(cursor, needKey, PAGE_SIZE, ({ after, limit }) =>
      selectMembersByNeed(db, { ...listing, limit }, after),
    );
    return { userIds: idsOf(items), nextCursor, members: items };
  }
  const { items, nextCursor } = await keyedPage(cursor, columnKey, PAGE_SIZE, ({ after, limit }) =>
    sortMembers(db, { ...listing, limit, column: order, after }),
  );
  return { userIds: idsOf(items), nextCursor };
}

/** A guess takes a few more than a page, since a turn may be untrue or someone's second. */
const GUESSED = PAGE_SIZE + 4;

export async function listMembers(
  { db, listDb, now }: UserCall,
  { order: asked, descending, withPlaces, cursor, ...filter }: ParsedInputOf<typeof trackingApi.members>,
  scope: Oversight,
) {
  // Nobody in a freshly imported list needs a call more than the next.
  const order = asked ?? (filter.joined === 'false' ? 'name' : 'need');
  const listing = { scope, filter, now, descending };
  // The table's places are read for those who are likely to open it, while the page itself is found.
  const opensTable = withPlaces && order === 'need' && !cursor && !scope.groupIds && goesOnlyBy(filter);
  const [{ userIds, members, nextCursor }, pathways, ahead] = await Promise.all([
    findPage(listDb, listing, order, cursor),
    withPlaces ? selectPathways(db, scope) : [],
    opensTable ? selectFirstPlaceFacts(listDb, scope, now, GUESSED) : undefined,
  ]);
  const isReadAhead = ahead && userIds.every((userId) => ahead.userIds.includes(userId));
  const [items, facts] = await Promise.all([
    members ?? selectMembers(db, listing, userIds),
    withPlaces && (isReadAhead ? ahead : selectPlaceFacts(db, scope.churchId, userIds)),
  ]);
  if (facts) addPlaces(items, facts, pathways, scope);
  return { items, nextCursor };
}
