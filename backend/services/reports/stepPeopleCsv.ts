import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import type { pathwaysApi } from '@pathlamp/domain/pathways';
import { STEP_PEOPLE_HEADER } from '@pathlamp/domain/reports';
import { stringify } from 'csv-stringify/sync';
import type { UserCall } from '../../context';
import { selectPeopleOnPathway } from '../../queries/pathways/pathwayPeople';
import { stepOf } from '../pathways/pathwayPeople';
import { getPathway } from '../pathways/pathways';
import type { Oversight } from '../permissions/permissions';
import { AS_TEXT } from './membersCsv';

const LINES_PER_BATCH = 500;

/** All pages of a step's list. It has one short row for each person, so they are read at one moment. */
export async function exportStepPeople(
  call: UserCall,
  { query, ...list }: ParsedInputOf<typeof pathwaysApi.peopleCsv>,
  oversight: Oversight,
) {
  const pathway = await getPathway(call, list.pathwayId);
  const step = list.stepId ? stepOf(pathway, list.stepId).title : call.t('pathways.finished');
  const page = { query, after: undefined, limit: null };
  const people = await selectPeopleOnPathway(call.db, oversight, { ...list, pathway }, page);
  function* lines() {
    yield STEP_PEOPLE_HEADER;
    while (people.length > 0) {
      const rows = people
        .splice(0, LINES_PER_BATCH)
        .map(({ person }) => [
          person.userId,
          person.displayName,
          step,
          person.percent,
          person.markedAt,
          person.markedBy,
        ]);
      yield stringify(rows, { ...AS_TEXT, record_delimiter: '\r\n' });
    }
  }
  return lines();
}
