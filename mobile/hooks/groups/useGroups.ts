import { assignmentsApi } from '@pathlamp/domain/assignments';
import { groupsApi } from '@pathlamp/domain/groups';
import { usePersonToggles } from '@/hooks/client/usePersonToggles';
import { usePages, useRead } from '@/hooks/client/useRequests';
import { useClient } from '@/hooks/client/useServices';
import { useMembers } from '@/hooks/tracking/useTracking';
import { useDebounced } from '@/hooks/ui/useDebounced';
import { keyOf } from '@/services/client/queries';
import { readsShowing } from '@/services/client/readsShowing';
import { useWrite } from '../client/useRequests';

export const useGroups = (churchId: string) => useRead(groupsApi.list, { churchId });
export const useGroup = (groupId: string) => useRead(groupsApi.get, { groupId });
export const useCreateGroup = () => useWrite(groupsApi.create, { refreshes: [groupsApi.list] });

export function useRenameGroup() {
  const { queryClient } = useClient();
  return useWrite(groupsApi.rename, {
    refreshes: readsShowing.groupNames,
    onSuccess: (group, { groupId }) => queryClient.setQueryData(keyOf(groupsApi.get, { groupId }), group),
  });
}
export const useRemoveGroup = () =>
  useWrite(groupsApi.remove, {
    refreshes: [...readsShowing.groupMembers, assignmentsApi.get],
    refetchType: 'none',
  });
export const useAddGroupMembers = () =>
  useWrite(groupsApi.addMembers, { refreshes: readsShowing.groupMembers });
export const usePutGroupMember = () =>
  useWrite(groupsApi.putMember, { refreshes: readsShowing.groupMembers });
export const useRemoveGroupMember = () =>
  useWrite(groupsApi.removeMember, { refreshes: readsShowing.groupMembers });

export function useGroupMembers(churchId: string, groupId: string | undefined, search: string) {
  return useMembers({ churchId, groupId, query: useDebounced(search), order: 'name', joined: 'any' });
}

export function useCandidates(groupId: string, search: string) {
  return usePages(groupsApi.candidates, { groupId, query: useDebounced(search) });
}

export function useGroupMemberToggles(groupId: string) {
  const { call } = useClient();
  return usePersonToggles(groupsApi.candidates, readsShowing.groupMembers, (userId, added) =>
    added
      ? call(groupsApi.putMember, { groupId, userId, leads: false })
      : call(groupsApi.removeMember, { groupId, userId }),
  );
}
