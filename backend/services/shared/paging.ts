import type { Page } from '@pathlamp/domain/endpoint';
import { message } from '@pathlamp/locales/message';
import type * as z from 'zod';
import { invalid } from '../../refusal';

/** A cursor is the sort key of the last row that the caller has seen. */
export function readCursor<Key>(cursor: string | undefined, shape: z.ZodType<Key>) {
  if (cursor === undefined) return undefined;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid(message('request.errors.badCursor'));
  }
}

/** Makes a page from a query that asked for one row more than the page holds. */
export function pageOf<Row>(rows: Row[], size: number, keyOf: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, size);
  const last = rows.length > size ? items.at(-1) : undefined;
  return { items, nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null };
}
