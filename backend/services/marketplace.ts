import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import { id } from '@pathlamp/domain/fields';
import type { marketplaceApi } from '@pathlamp/domain/marketplace';
import * as z from 'zod';
import type { UserCall } from '../context';
import { selectMostTaken } from '../queries/marketplace';
import { pageOf, readCursor } from './paging';

const PAGE_SIZE = 24;
const position = z.tuple([z.int32(), id]);

export async function searchMarketplace(
  { db }: UserCall,
  { topic, cursor }: ParsedInputOf<typeof marketplaceApi.search>,
) {
  const rows = await selectMostTaken(db, topic, readCursor(cursor, position), PAGE_SIZE + 1);
  return pageOf(rows, PAGE_SIZE, (course) => [course.learnerCount, course.id]);
}
