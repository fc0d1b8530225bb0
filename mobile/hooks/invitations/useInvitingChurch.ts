import { invitationsApi } from '@pathlamp/domain/invitations';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/hooks/client/useServices';
import { heardEarly } from '@/lib/earlyInvitation';
import { keyOf } from '@/services/client/queries';

/** For someone who isn't signed in. Each asking with a dead code counts as a guess, so it asks seldom. */
export function useInvitingChurch(code: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: keyOf(invitationsApi.church, { code }),
    queryFn: () => api.call(invitationsApi.church, { code }),
    initialData: heardEarly[code],
    staleTime: 60_000,
    refetchOnWindowFocus: false,
    retryOnMount: false,
  });
}
