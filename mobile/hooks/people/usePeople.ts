import { invitationsApi } from '@pathlamp/domain/invitations';
import { leaderboardApi } from '@pathlamp/domain/leaderboard';
import { peopleApi } from '@pathlamp/domain/people';
import { foldName } from '@pathlamp/domain/people/identity';
import { trackingApi } from '@pathlamp/domain/tracking';
import { useRead, useWrite } from '@/hooks/client/useRequests';
import { useClient } from '@/hooks/client/useServices';
import type { Scope } from '@/hooks/tracking/useTracking';
import { useDebounced } from '@/hooks/ui/useDebounced';
import { refresh } from '@/services/client/queries';
import { readsShowing } from '@/services/client/readsShowing';

const refreshes = [...readsShowing.groupMembers, invitationsApi.state];

export const useAddPerson = () => useWrite(peopleApi.add, { refreshes });
export const useCorrectPerson = () => useWrite(peopleApi.correct, { refreshes });
export const useErasePerson = () => useWrite(peopleApi.erase, { refreshes });
export const useMergePerson = () =>
  useWrite(peopleApi.merge, { refreshes: [...refreshes, leaderboardApi.get], refetchType: 'none' });

export function useRemoveGuest() {
  const { queryClient } = useClient();
  return useWrite(peopleApi.removeGuest, {
    refreshes,
    onRefused: () => void refresh(queryClient, refreshes),
  });
}

/** Those whom `useRemoveGuest` can remove. */
export const useNewGuestIds = (scope: Scope) => useRead(peopleApi.newGuests, scope).data?.userIds ?? [];

/** Someone whom the leader already has under the name that is being typed. */
export function useNamesake(churchId: string, typed: string) {
  const query = useDebounced(foldName(typed).slice(0, 40));
  const listing = { churchId, query, joined: 'any', order: 'name' } as const;
  const { data } = useRead(trackingApi.members, listing, { enabled: query !== '' });
  return data?.items.find(({ displayName }) => foldName(displayName) === query);
}
