import { callsApi } from '@pathlamp/domain/calls';
import { useRead, useWrite } from '@/hooks/client/useRequests';
import { readsShowing } from '@/services/client/readsShowing';

export const useCallTakers = (churchId: string, memberIds: string[]) =>
  useRead(callsApi.takers, { churchId, userIds: memberIds.join() }, { enabled: memberIds.length > 0 });

export const useHandCalls = () =>
  useWrite(callsApi.hand, { refreshes: [...readsShowing.followUps, callsApi.takers] });
