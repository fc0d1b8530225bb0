import type { Database } from '../../platform/database';

/** Nests a list of columns as one JSON object, so that each shape's columns are written once. */
export function objectOf(columns: string) {
  return `(SELECT to_json(shape) FROM (SELECT ${columns}) shape)`;
}

/** Nests a query's rows as a JSON list. */
export const listOf = (rows: string) => `to_json(ARRAY(SELECT item FROM (${rows}) item))`;

/** A read's reply that is sent as PostgreSQL wrote it. `Value` is what it parses to. */
export class JsonText<Value> {
  declare readonly parsesTo: Value;
  constructor(readonly text: string) {}
}

/** The one row of a query, for a long reply that the server has no need to parse and write again. */
export async function selectJson<Value>(db: Database, sql: string, values: unknown[]) {
  const { text } = await db.one<{ text: string }>(
    `SELECT to_json(reply)::text AS text FROM (${sql}) reply`,
    values,
  );
  return new JsonText<Value>(text);
}
