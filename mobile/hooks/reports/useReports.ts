import { type Endpoint, type InputOf, locate } from '@pathlamp/domain/endpoint';
import { reportsApi } from '@pathlamp/domain/reports';
import { type MemberFilter, trackingApi } from '@pathlamp/domain/tracking';
import axios from 'axios';
import { memberReportFile } from '@/documents/memberReport';
import { useMembership } from '@/hooks/accounts/useMe';
import { useClient } from '@/hooks/client/useServices';
import type { DescribeFile } from '@/hooks/exports/useExport';
import { isoDay } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useRead } from '../client/useRequests';

export function isFiltering(filter: MemberFilter) {
  return Object.values(filter).some(Boolean);
}

/** So that a file of some members isn't taken for the whole church. */
function filterName(filter: MemberFilter) {
  const { status, ...others } = filter;
  if (isFiltering(others)) return t('reports.csv.filteredName');
  return status && t(`tracking.statuses.${status}`);
}

/** A CSV that the server makes. Its name ends with today's date. */
export function servedCsv<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  name: (string | undefined)[],
): DescribeFile {
  const { url, fields } = locate(endpoint, input);
  return ({ origin }) => ({
    name: [...name, isoDay(new Date())],
    format: 'csv',
    url: axios.getUri({ baseURL: `${origin}/api`, url, params: fields }),
  });
}

/** The files that a church's leaders can export. Each is read afresh, and none stays in the app's own cache. */
export function useReports(churchId: string) {
  const { call } = useClient();
  const { churchName = '', churchLogo } = useMembership(churchId) ?? {};

  const csvFile = (endpoint: typeof reportsApi.membersCsv, title: string, filter: MemberFilter) =>
    servedCsv(endpoint, { ...filter, churchId }, [title, filterName(filter), churchName]);

  const membersCsv = (filter: MemberFilter) => csvFile(reportsApi.membersCsv, t('reports.csv.name'), filter);
  const recordsCsv = (filter: MemberFilter) =>
    csvFile(reportsApi.recordsCsv, t('people.records.fileName'), filter);

  function memberReport(userId: string): DescribeFile {
    return async (stationery) => {
      const member = await call(trackingApi.member, { churchId, userId });
      const logo = await stationery.readLogo(churchLogo);
      return memberReportFile({ member, churchName, logo, preparedAt: new Date().toISOString() }, stationery);
    };
  }

  async function leavesAnyoneOut(filter: MemberFilter) {
    return (await call(reportsApi.withoutRows, { ...filter, churchId })).items.length > 0;
  }

  return { membersCsv, recordsCsv, leavesAnyoneOut, memberReport };
}

export const useWithoutRows = (churchId: string, filter: MemberFilter) =>
  useRead(reportsApi.withoutRows, { ...filter, churchId }, { staleTime: 0 });
