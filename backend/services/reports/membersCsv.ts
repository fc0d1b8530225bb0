import { Readable } from 'node:stream';
import { CSV_HEADER } from '@pathlamp/domain/reports';
import type { MemberFilter } from '@pathlamp/domain/tracking';
import { stringify } from 'csv-stringify/sync';
import type { UserCall } from '../../context';
import {
  type MemberLines,
  selectCourseTitles,
  selectMemberBatches,
  selectMemberLines,
} from '../../queries/reports/membersCsv';
import { selectWithoutRows } from '../../queries/reports/withoutRows';
import type { Oversight } from '../permissions/permissions';

const LINES_PER_BATCH = 2500;
const BATCHES_AT_ONCE = 2;

/** Quotes each text and defuses any formula. */
export const AS_TEXT = { escape_formulas: true, quoted_match: /[;\t\r\n]/ };

/** A name or title recurs on many lines, and is encoded once. */
function cellsOf(texts: string[]) {
  // PostgreSQL can't store NUL, so no text holds one.
  const options = { ...AS_TEXT, record_delimiter: '\0' };
  return stringify(
    texts.map((text) => [text]),
    options,
  ).split('\0');
}

function encodeBatch(members: MemberLines[], titles: string[]) {
  const names = cellsOf(members.map(({ name }) => name));
  let text = '';
  for (const [index, { courses }] of members.entries()) {
    const lines: string[] = [];
    for (const course of courses.split(' ')) {
      const place = parseInt(course);
      lines[place] = `${names[index]},${titles[place]},${course.slice(course.indexOf(':') + 1)}\r\n`;
    }
    text += lines.join('');
  }
  return Buffer.from(text);
}

async function* encodeFile(batches: AsyncIterable<MemberLines[]>, titles: string[]) {
  yield CSV_HEADER;
  for await (const members of batches) yield encodeBatch(members, titles);
}

/**
 * Who is in the file is settled first, so that nobody renamed meanwhile is skipped or repeated. Their lines
 * are then read only as fast as the client takes them, and no connection is held in between.
 */
export async function exportMembers({ db, now }: UserCall, filter: MemberFilter, oversight: Oversight) {
  const { churchId } = oversight;
  const courses = await selectCourseTitles(db, churchId, filter.courseId);
  const courseIds = courses.map(({ id }) => id);
  const titles = cellsOf(courses.map(({ title }) => title));
  const batchSize = Math.ceil(LINES_PER_BATCH / Math.max(1, courses.length));
  const batches = await selectMemberBatches(db, oversight, filter, now, batchSize);
  const readBatch = (userIds: string) => selectMemberLines(db, { churchId, userIds, courseIds, now });
  return encodeFile(Readable.from(batches).map(readBatch, { concurrency: BATCHES_AT_ONCE }), titles);
}

export async function listWithoutRows({ db, now }: UserCall, filter: MemberFilter, oversight: Oversight) {
  return { items: await selectWithoutRows(db, oversight, filter, now), nextCursor: null };
}
