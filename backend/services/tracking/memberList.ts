import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import { id } from '@pathlamp/domain/fields';
import type { trackingApi } from '@pathlamp/domain/tracking';
import * as z from 'zod';
import type { UserCall } from '../../context';
import type { Database } from '../../platform/database';
import { selectPathways } from '../../queries/pathways/pathways';
import type { Listing } from '../../queries/tracking/listing';
import { sortMembers } from '../../queries/tracking/memberOrders';
import { selectMembers } from '../../queries/tracking/members';
import { selectPlaceFacts } from '../../queries/tracking/memberTable';
import { selectMembersByNeed } from '../../queries/tracking/needOrder';
import type { Column } from '../../queries/tracking/sortedMembers';
import { foldedName, keyedPage } from '../common/paging';
import type { Oversight } from '../permissions/permissions';
import { placeOf } from './memberPlaces';

const PAGE_SIZE = 30;

const needKey = z.tuple([z.int32(), z.int(), id]);
const columnKey = z.tuple([z.int(), foldedName, id]);

type Asked = Omit<Listing, 'limit'>;

function pageByNeed(db: Database, listing: Asked, cursor?: string) {
  return keyedPage(cursor, needKey, PAGE_SIZE, ({ after, limit }) =>
    selectMembersByNeed(db, { ...listing, limit }, after),
  );
}

/** Finds who is on the page, and then reads the rest of each row. */
async function pageByColumn(db: Database, listing: Asked, column: Column, cursor?: string) {
  const { items, nextCursor } = await keyedPage(cursor, columnKey, PAGE_SIZE, ({ after, limit }) =>
    sortMembers(db, { ...listing, limit, column, after }),
  );
  const userIds = items.map(({ userId }) => userId);
  const [members, facts] = await Promise.all([
    selectMembers(db, listing, userIds),
    listing.withPlaces ? selectPlaceFacts(db, listing.scope, userIds) : undefined,
  ]);
  return {
    items: members.map((member) => Object.assign(member, { facts: facts?.get(member.userId) })),
    nextCursor,
  };
}

export async function listMembers(
  { db, now }: UserCall,
  { order: asked, descending, withPlaces, cursor, ...filter }: ParsedInputOf<typeof trackingApi.members>,
  scope: Oversight,
) {
  // Nobody in a freshly imported list needs a call more than the next.
  const order = asked ?? (filter.joined === 'false' ? 'name' : 'need');
  const listing = { scope, filter, now, descending, withPlaces };
  const [{ items, nextCursor }, pathways] = await Promise.all([
    order === 'need' ? pageByNeed(db, listing, cursor) : pageByColumn(db, listing, order, cursor),
    withPlaces ? selectPathways(db, scope) : [],
  ]);
  if (!withPlaces) return { items, nextCursor };
  return {
    items: items.map((member) =>
      Object.assign(member, { place: member.facts && placeOf(pathways, member.facts), facts: undefined }),
    ),
    nextCursor,
  };
}
