import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';

export const NAMES = ['Александр', '김민준', 'مريم', 'Seán O’Brien'];
export const TITLES = ['Faith & <Works>', 'Основы 1/2'];

export function parseCsv(bytes) {
  return parse(bytes, { bom: true, columns: true });
}

/** Members by these names, who joined 30 days ago and have no way to sign in. */
export async function addMembers(world, church, names) {
  const rows = await world.sql(
    `WITH added AS (INSERT INTO users (display_name, created_at) SELECT unnest($2::text[]), now() RETURNING id)
     INSERT INTO memberships (church_id, user_id, role, joined_at)
     SELECT $1, id, 'disciple', now() - interval '30 days' FROM added RETURNING user_id`,
    [church.id, names],
  );
  return rows.map((row) => row.user_id);
}

/** Courses by these titles, published in this order a year ago. */
export function addCourses(world, church, titles) {
  return world.sql(
    `INSERT INTO courses (church_id, title, description, topic, visibility, created_at, updated_at, published_at)
     SELECT $1, title, '', 'other', 'church', now(), now(), now() - interval '1 year' + place * interval '1 minute'
     FROM unnest($2::text[]) WITH ORDINALITY titles (title, place)`,
    [church.id, titles],
  );
}

/** Does something in a browser that has no share sheet, and gives the file that it downloads. */
export async function receiveFile(page, act) {
  const [download] = await Promise.all([page.waitForEvent('download', { timeout: 40_000 }), act()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
