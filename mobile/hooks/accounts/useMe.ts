import { type Me, usersApi } from '@pathlamp/domain/accounts/user';
import { leads, type Membership } from '@pathlamp/domain/churches';
import { useQuery } from '@tanstack/react-query';
import { KEEP_ALWAYS, readOptions, useWrite } from '@/hooks/client/useRequests';
import { useClient } from '@/hooks/client/useServices';
import { keyOf } from '@/services/client/queries';
import { readsShowing } from '@/services/client/readsShowing';
import { setPreferences, usePreferences } from '@/stores/preferences';

export function useMeQuery() {
  return useQuery(readOptions(useClient(), usersApi.me, {}, { keep: KEEP_ALWAYS, staleTime: 30_000 }));
}

/** For signed-in screens, which open only once this has loaded. */
export function useMe() {
  const { data } = useMeQuery();
  if (!data) throw new Error('This screen opened before its account had loaded.');
  return data;
}

/** Applies what a write returned to the cached account, so that every screen shows it at once. */
export function useChangeMe() {
  const { queryClient } = useClient();
  return (change: (me: Me) => Me) =>
    queryClient.setQueryData(keyOf(usersApi.me, {}), (me) => me && change(me));
}

export function useUpdateMe() {
  const changeMe = useChangeMe();
  return useWrite(usersApi.update, {
    refreshes: readsShowing.ownName,
    onSuccess: (user) => changeMe((me) => ({ ...me, user })),
  });
}

export function useMembership(churchId: string | undefined) {
  return useMe().memberships.find((membership) => membership.churchId === churchId);
}

export const useLeadsChurch = (churchId: string | undefined) => leads(useMembership(churchId)?.role);

/** The membership that the screens are about, or undefined for someone with no church. */
export function useSelectedChurch(): Membership | undefined {
  const { user, memberships } = useMe();
  const chosen = usePreferences((preferences) => preferences.churchByUser[user.id]);
  return memberships.find(({ churchId }) => churchId === chosen) ?? memberships[0];
}

export function useSelectChurch() {
  const { userId } = useClient();
  return (churchId: string) =>
    setPreferences({ churchByUser: { ...usePreferences.getState().churchByUser, [userId]: churchId } });
}
