import { pipeline } from 'node:stream/promises';
import { pathwaysApi } from '@pathlamp/domain/pathways';
import { reportsApi } from '@pathlamp/domain/reports';
import type { Response } from 'express';
import { exportMembers, listWithoutRows } from '../services/reports/membersCsv';
import { exportRecords } from '../services/reports/recordsCsv';
import { getChurchReport } from '../services/reports/reports';
import { exportStepPeople } from '../services/reports/stepPeopleCsv';
import { rawRoute, route } from './route';

/** A failure half-way cuts the connection, so that a short file never looks whole. */
function sendCsv(response: Response, name: string, lines: Iterable<string> | AsyncIterable<string | Buffer>) {
  return pipeline(lines, response.attachment(name)).catch((error: NodeJS.ErrnoException) => {
    const cancelled = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!cancelled) throw error;
  });
}

export const reportRoutes = [
  rawRoute(reportsApi.membersCsv, async (call, filter, oversight, { response }) =>
    sendCsv(response, 'members.csv', await exportMembers(call, filter, oversight)),
  ),
  rawRoute(reportsApi.recordsCsv, async (call, filter, oversight, { response }) =>
    sendCsv(response, 'records.csv', await exportRecords(call, filter, oversight)),
  ),
  rawRoute(pathwaysApi.peopleCsv, async (call, list, oversight, { response }) =>
    sendCsv(response, 'people.csv', await exportStepPeople(call, list, oversight)),
  ),
  route(reportsApi.withoutRows, listWithoutRows),
  route(reportsApi.church, getChurchReport),
];
