import { groupWeekApi } from '@pathlamp/domain/groupWeek';
import { KEEP_ALWAYS, useRead } from '@/hooks/client/useRequests';

export const useMyGroups = (churchId: string | undefined) =>
  useRead(groupWeekApi.mine, { churchId: churchId ?? '' }, { keep: KEEP_ALWAYS, enabled: Boolean(churchId) });
