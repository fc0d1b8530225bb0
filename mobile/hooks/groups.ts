import { groupsApi } from '@pathlamp/domain/groups';
import { useDebounced } from './debounce';
import { useRearrange } from './rearrange';
import { usePages, useRead } from './requests';
import { useAccount } from './services';
import { useTicks } from './ticks';
import { useMembers } from './tracking';

export const useGroups = (churchId: string) => useRead(groupsApi.list, { churchId });
export const useGroup = (groupId: string) => useRead(groupsApi.get, { groupId });
export const useCreateGroup = () => useRearrange(groupsApi.create);
export const useRenameGroup = () => useRearrange(groupsApi.rename);
export const useRemoveGroup = () => useRearrange(groupsApi.remove, { deletes: true });
export const usePutGroupMember = () => useRearrange(groupsApi.putMember);
export const useRemoveGroupMember = () => useRearrange(groupsApi.removeMember);

export function useRoll(churchId: string, groupId: string | undefined, search: string) {
  return useMembers({ churchId, groupId, query: useDebounced(search), order: 'name' });
}

export function useCandidates(groupId: string, search: string) {
  return usePages(groupsApi.candidates, { groupId, query: useDebounced(search) });
}

export function useAdmissions(groupId: string) {
  const { call } = useAccount();
  return useTicks(groupsApi.candidates, (userId, added) =>
    added
      ? call(groupsApi.putMember, { groupId, userId, leads: false })
      : call(groupsApi.removeMember, { groupId, userId }),
  );
}
