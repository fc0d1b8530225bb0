import { reportsApi } from '@pathlamp/domain/reports';
import { churchReportFile } from '@/documents/churchReport';
import type { periodOf } from '@/documents/periods';
import { useMembership } from '@/hooks/accounts/useMe';
import { readOptions, useRead } from '@/hooks/client/useRequests';
import { useClient } from '@/hooks/client/useServices';
import type { DescribeFile } from '@/hooks/exports/useExport';

/** The figures serve for a minute, and go with the sheet that asked for them. */
const BRIEFLY = { staleTime: 60_000, gcTime: 0 };

/** The church report as a file. Its figures are read while the leader looks at the period, so that Share needn't wait. */
export function useChurchReport(
  scope: { churchId: string; groupId: string | undefined },
  period: ReturnType<typeof periodOf>,
): DescribeFile {
  const client = useClient();
  const logo = useMembership(scope.churchId)?.churchLogo;
  const input = { ...scope, ...period };
  useRead(reportsApi.church, input, BRIEFLY);
  return async (stationery) => {
    const report = await client.queryClient.fetchQuery(
      readOptions(client, reportsApi.church, input, BRIEFLY),
    );
    return churchReportFile({ ...report, logo: await stationery.readLogo(logo) }, period, stationery);
  };
}
