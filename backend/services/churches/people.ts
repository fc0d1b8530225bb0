import type { Page } from '@pathlamp/domain/endpoint';
import type { Person } from '@pathlamp/domain/groups';
import { message } from '@pathlamp/locales/message';
import type { Database } from '../../platform/database';
import { type PeoplePage, selectOutsiders } from '../../queries/churches/people';
import type { MemberScope } from '../../queries/tracking/memberScope';
import { Refusal } from '../../refusal';
import { nameKey, pageOf, readCursor } from '../common/paging';

const PAGE_SIZE = 50;

export async function pageOfPeople<Row extends Person>(
  { query, cursor }: { query?: string; cursor?: string },
  select: (page: PeoplePage) => Promise<{ person: Row; foldedName: string }[]>,
  size = PAGE_SIZE,
): Promise<Page<Row>> {
  const rows = await select({ query, after: readCursor(cursor, nameKey), limit: size + 1 });
  const { items, nextCursor } = pageOf(rows, size, (row) => [row.foldedName, row.person.userId]);
  return { items: items.map(({ person }) => person), nextCursor };
}

/** Someone outside the scope is refused just as someone who doesn't exist. */
export async function assertMembers(db: Database, scope: MemberScope, userIds: string[]) {
  const memberIds = await selectOutsiders(db, scope, userIds);
  if (memberIds.length > 0) throw new Refusal(404, 'not_found', message('notFound.member'), { memberIds });
}
