import { marketplaceApi } from '@pathlamp/domain/marketplace';
import { moderationApi } from '@pathlamp/domain/moderation';
import { refresh } from '@/services/account/queries';
import { KEEP_ALWAYS, useRead, useWrite } from './requests';
import { useAccount } from './services';

/** Kept, so that a blocked author stays hidden offline too. */
export function useBlocks() {
  return useRead(moderationApi.blocks, {}, { keep: KEEP_ALWAYS, staleTime: 60_000 });
}

function useBlockEffects() {
  const { queryClient } = useAccount();
  return {
    refreshes: [marketplaceApi.search],
    onSuccess: () => refresh(queryClient, [moderationApi.blocks]),
  };
}

export const useBlockAuthor = () => useWrite(moderationApi.block, useBlockEffects());
export const useUnblockAuthor = () => useWrite(moderationApi.unblock, useBlockEffects());
export const useReportCourse = () => useWrite(moderationApi.reportCourse);
export const useReportName = () => useWrite(moderationApi.reportName);
