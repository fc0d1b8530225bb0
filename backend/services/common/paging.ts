import type { Page } from '@pathlamp/domain/endpoint';
import { id } from '@pathlamp/domain/fields';
import { message } from '@pathlamp/locales/message';
import * as z from 'zod';
import { invalid } from '../../refusal';

export const foldedName = z.string().refine((name) => !name.includes('\0'));
/** The sort key of a list of people in order of name. */
export const nameKey = z.tuple([foldedName, id]);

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

/** One page of a list whose rows each bring their own sort key. */
export async function keyedPage<Key, Row extends { key: Key }>(
  cursor: string | undefined,
  shape: z.ZodType<Key>,
  size: number,
  select: (page: { after?: Key; limit: number }) => Promise<Row[]>,
): Promise<Page<Omit<Row, 'key'>>> {
  const rows = await select({ after: readCursor(cursor, shape), limit: size + 1 });
  const { items, nextCursor } = pageOf(rows, size, ({ key }) => key);
  return { items: items.map(({ key, ...item }) => item), nextCursor };
}
