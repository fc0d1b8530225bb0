import { callsApi } from '@pathlamp/domain/calls';
import { useRead, useWrite } from '@/hooks/client/useRequests';
import { useClient } from '@/hooks/client/useServices';
import { useGroups } from '@/hooks/groups/useGroups';
import { readsShowing } from '@/services/client/readsShowing';

export const useCallTakers = (churchId: string, memberIds: string[]) =>
  useRead(callsApi.takers, { churchId, userIds: memberIds.join() }, { enabled: memberIds.length > 0 });

/** Whether there may be anyone to hand a call to. A church with groups is taken to have leaders for them. */
export function useHasFellowLeaders(churchId: string) {
  const { userId } = useClient();
  const groupCount = useGroups(churchId).data?.items.length;
  // Those who could call oneself are the church's other leaders.
  const others = useCallTakers(churchId, groupCount === 0 ? [userId] : []);
  return Boolean(groupCount || others.data?.items.length);
}

export const useHandCalls = () =>
  useWrite(callsApi.hand, { refreshes: [...readsShowing.followUps, callsApi.takers] });
