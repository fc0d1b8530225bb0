import { pipeline } from 'node:stream/promises';
import { reportsApi } from '@pathlamp/domain/reports';
import { exportMembers } from '../services/reports/membersCsv';
import { getChurchReport } from '../services/reports/reports';
import { rawRoute, route } from './route';

export const reportRoutes = [
  rawRoute(reportsApi.membersCsv, async (call, filter, oversight, { response }) => {
    const lines = await exportMembers(call, filter, oversight);
    // A failure half-way cuts the connection, so that a short file never looks whole.
    await pipeline(lines, response.attachment('members.csv')).catch((error: NodeJS.ErrnoException) => {
      const cancelled = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
      if (!cancelled) throw error;
    });
  }),
  route(reportsApi.church, getChurchReport),
];
