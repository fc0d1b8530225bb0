import { pipeline } from 'node:stream/promises';
import { reportsApi } from '@pathlamp/domain/reports';
import type { Response } from 'express';
import { exportMembers, listWithoutRows } from '../services/reports/membersCsv';
import { exportRecords } from '../services/reports/recordsCsv';
import { getChurchReport } from '../services/reports/reports';
import { rawRoute, route } from './route';

/** A failure half-way cuts the connection, so that a short file never looks whole. */
function sendCsv(response: Response, name: string, lines: AsyncIterable<string | Buffer>) {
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
  route(reportsApi.withoutRows, listWithoutRows),
  route(reportsApi.church, getChurchReport),
];
