import { assignmentsApi } from '@pathlamp/domain/assignments';
import { leads } from '@pathlamp/domain/churches';
import type { Endpoint } from '@pathlamp/domain/endpoint';
import { groupsApi } from '@pathlamp/domain/groups';
import { noticesApi } from '@pathlamp/domain/notices';
import { useDebounced } from './debounce';
import { useMe } from './me';
import { usePages, useRead, useWrite } from './requests';
import { useAccount } from './services';
import { useTicks } from './ticks';
import { useMembers } from './tracking';

interface Rearranging {
  onSaved?: () => void;
  /** It deletes what its screen shows, so that screen isn't read again. */
  deletes?: boolean;
}

/** A write that rearranges a church, which can change any screen. */
export function useRearrange<E extends Endpoint>(endpoint: E, { onSaved, deletes }: Rearranging = {}) {
  const { queryClient } = useAccount();
  return useWrite(endpoint, {
    onSuccess() {
      onSaved?.();
      void queryClient.invalidateQueries({ refetchType: deletes ? 'none' : 'active' });
    },
  });
}

export function useMembership(churchId: string | undefined) {
  return useMe().memberships.find((membership) => membership.churchId === churchId);
}

export const useLeadsChurch = (churchId: string | undefined) => leads(useMembership(churchId)?.role);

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

export const useAssignment = (courseId: string) => useRead(assignmentsApi.get, { courseId });
export const useSaveAssignment = () => useRearrange(assignmentsApi.save);

export const usePostNotice = (onSaved: () => void) => useRearrange(noticesApi.post, { onSaved });
export const useRemoveNotice = (onSaved: () => void) => useRearrange(noticesApi.remove, { onSaved });
