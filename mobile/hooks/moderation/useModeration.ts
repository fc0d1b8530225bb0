import { marketplaceApi } from '@pathlamp/domain/marketplace';
import { moderationApi } from '@pathlamp/domain/moderation';
import { KEEP_ALWAYS, useRead, useWrite } from '@/hooks/client/useRequests';
import { useClient } from '@/hooks/client/useServices';
import { refresh } from '@/services/client/queries';

/** Kept, so that a blocked author stays hidden offline too. */
export function useBlockedAuthors() {
  return useRead(moderationApi.blocks, {}, { keep: KEEP_ALWAYS, staleTime: 60_000 });
}

function useBlockEffects() {
  const { queryClient } = useClient();
  return {
    refreshes: [marketplaceApi.search],
    onSuccess: () => refresh(queryClient, [moderationApi.blocks]),
  };
}

export const useBlockAuthor = () => useWrite(moderationApi.block, useBlockEffects());
export const useUnblockAuthor = () => useWrite(moderationApi.unblock, useBlockEffects());
export const useReportCourse = () => useWrite(moderationApi.reportCourse);
export const useReportName = () => useWrite(moderationApi.reportName);
