import { usersApi } from '@pathlamp/domain/accounts/user';
import { churchesApi } from '@pathlamp/domain/churches';
import { coursesApi } from '@pathlamp/domain/courses';
import { groupsApi } from '@pathlamp/domain/groups';
import { trackingApi } from '@pathlamp/domain/tracking';
import { useChangeMe, useSelectChurch } from '@/hooks/accounts/useMe';
import { usePages, useRead, useWrite } from '@/hooks/client/useRequests';
import { useClient } from '@/hooks/client/useServices';
import { keyOf, NOT_AGAIN_IF_DEAD, refresh } from '@/services/client/queries';
import { readsShowing } from '@/services/client/readsShowing';

function useRefreshMembership() {
  const { queryClient } = useClient();
  return async (churchId: string) => {
    await refresh(queryClient, readsShowing.ownMembership(churchId), 'none');
    await refresh(queryClient, [usersApi.me]);
  };
}

export function useEnterChurch() {
  const selectChurch = useSelectChurch();
  const refreshMembership = useRefreshMembership();
  return (churchId: string) => {
    selectChurch(churchId);
    return refreshMembership(churchId);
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
  const refreshMembership = useRefreshMembership();
  return useWrite(churchesApi.removeMember, {
    onSuccess(_reply, { churchId }) {
      changeMe((me) => ({ ...me, memberships: me.memberships.filter((each) => each.churchId !== churchId) }));
      void refreshMembership(churchId);
    },
  });
}

export function useInvitePreview(code: string) {
  return useRead(churchesApi.previewInvite, { code }, NOT_AGAIN_IF_DEAD);
}

export function useChurch(churchId: string) {
  return useRead(churchesApi.get, { churchId });
}

export function useUpdateChurch() {
  const { queryClient } = useClient();
  return useWrite(churchesApi.update, {
    onSuccess: (church) => queryClient.setQueryData(keyOf(churchesApi.get, { churchId: church.id }), church),
    refreshes: readsShowing.churchName,
  });
}

export function useRegenerateCode() {
  const { queryClient } = useClient();
  return useWrite(churchesApi.regenerateCode, {
    async onSuccess(code, { churchId }) {
      // Every group's code has changed too.
      await refresh(queryClient, [groupsApi.get], 'none');
      queryClient.setQueryData(
        keyOf(churchesApi.get, { churchId }),
        (church) => church && { ...church, ...code },
      );
    },
  });
}

export function useChangeRole() {
  return useWrite(churchesApi.changeRole, {
    // An admin who steps down may no longer edit the church's courses.
    refreshes: [trackingApi.members, trackingApi.member, usersApi.me, coursesApi.get],
  });
}

export function useRemoveMember() {
  return useWrite(churchesApi.removeMember, {
    refreshes: [...readsShowing.groupMembers, ...readsShowing.inviteCodes, churchesApi.removedMembers],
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
  const { queryClient } = useClient();
  return useWrite(churchesApi.shareContact, {
    refreshes: [trackingApi.member],
    onSuccess: (sharing, { churchId }) =>
      queryClient.setQueryData(keyOf(churchesApi.contactSharing, { churchId }), sharing),
  });
}
