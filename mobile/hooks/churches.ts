import { churchesApi } from '@pathlamp/domain/churches';
import { groupsApi } from '@pathlamp/domain/groups';
import { trackingApi } from '@pathlamp/domain/tracking';
import { usersApi } from '@pathlamp/domain/users';
import { keyOf, refresh } from '@/services/account/queries';
import { useChangeMe, useSelectChurch } from './me';
import { usePages, useRead, useWrite } from './requests';
import { useAccount } from './services';

/** A change of membership can change any screen. */
function useRefreshEverything() {
  const { queryClient } = useAccount();
  return async () => {
    await queryClient.invalidateQueries({ refetchType: 'none' });
    await refresh(queryClient, [usersApi.me]);
  };
}

function useEnterChurch() {
  const selectChurch = useSelectChurch();
  const refreshEverything = useRefreshEverything();
  return (churchId: string) => {
    selectChurch(churchId);
    return refreshEverything();
  };
}

export function useJoinChurch() {
  const enter = useEnterChurch();
  return useWrite(churchesApi.join, { onSuccess: ({ churchId }) => enter(churchId) });
}

export function useCreateChurch() {
  const enter = useEnterChurch();
  return useWrite(churchesApi.create, { onSuccess: ({ id }) => enter(id) });
}

export function useLeaveChurch() {
  const changeMe = useChangeMe();
  const refreshEverything = useRefreshEverything();
  return useWrite(churchesApi.removeMember, {
    onSuccess(_reply, { churchId }) {
      changeMe((me) => ({ ...me, memberships: me.memberships.filter((each) => each.churchId !== churchId) }));
      void refreshEverything();
    },
  });
}

export function useInvitePreview(code: string) {
  return useRead(churchesApi.previewInvite, { code });
}

export function useChurch(churchId: string) {
  return useRead(churchesApi.get, { churchId });
}

export function useUpdateChurch() {
  return useWrite(churchesApi.update, { refreshes: [churchesApi.get, usersApi.me] });
}

export function useRegenerateCode() {
  const { queryClient } = useAccount();
  return useWrite(churchesApi.regenerateCode, {
    async onSuccess(code, { churchId }) {
      // Every group's code has changed too.
      await queryClient.invalidateQueries({ refetchType: 'none' });
      queryClient.setQueryData(
        keyOf(churchesApi.get, { churchId }),
        (church) => church && { ...church, ...code },
      );
    },
  });
}

export function useChangeRole() {
  return useWrite(churchesApi.changeRole, {
    refreshes: [trackingApi.members, trackingApi.member, usersApi.me],
  });
}

export function useRemoveMember() {
  return useWrite(churchesApi.removeMember, {
    refreshes: [...Object.values(trackingApi), churchesApi.removedMembers, churchesApi.get, groupsApi.get],
  });
}

export function useRemovedMembers(churchId: string) {
  return usePages(churchesApi.removedMembers, { churchId });
}

export function useLetBackIn() {
  return useWrite(churchesApi.letBackIn, { refreshes: [churchesApi.removedMembers] });
}

export function useContactSharing(churchId: string) {
  return useRead(churchesApi.contactSharing, { churchId });
}

export function useShareContact() {
  const { queryClient } = useAccount();
  return useWrite(churchesApi.shareContact, {
    refreshes: [trackingApi.member],
    onSuccess: (sharing, { churchId }) =>
      queryClient.setQueryData(keyOf(churchesApi.contactSharing, { churchId }), sharing),
  });
}
