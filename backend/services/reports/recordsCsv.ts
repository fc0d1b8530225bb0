import { RECORDS_HEADER } from '@pathlamp/domain/reports';
import type { MemberFilter } from '@pathlamp/domain/tracking';
import { stringify } from 'csv-stringify/sync';
import type { UserCall } from '../../context';
import { selectRecords, selectRoll } from '../../queries/reports/recordsCsv';
import type { Oversight } from '../permissions/permissions';
import { AS_TEXT } from './membersCsv';

const PEOPLE_PER_BATCH = 50;

/** As with members.csv, who is in the file is settled first, and their rows are read as the client takes them. */
export async function exportRecords({ db, now }: UserCall, filter: MemberFilter, scope: Oversight) {
  const roll = await selectRoll(db, scope, { ...filter, joined: filter.joined ?? 'any' }, now);
  async function* lines() {
    yield RECORDS_HEADER;
    for (let first = 0; first < roll.length; first += PEOPLE_PER_BATCH) {
      const people = roll.slice(first, first + PEOPLE_PER_BATCH);
      const records = await selectRecords(db, scope, { people, courseId: filter.courseId }, now);
      yield stringify(records, { ...AS_TEXT, record_delimiter: '\r\n' });
    }
  }
  return lines();
}
