import { invitationsApi } from '@pathlamp/domain/invitations';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/hooks/client/useServices';
import { askedEarly } from '@/lib/earlyInvitation';
import { t } from '@/lib/i18n';
import { Refused } from '@/services/api/errors';
import { keyOf, NOT_AGAIN_IF_DEAD } from '@/services/client/queries';

async function takeEarlyAnswer(code: string) {
  const answer = await askedEarly[code]?.answer;
  delete askedEarly[code];
  if (answer === 'dead') throw new Refused(404, 'not_found', t('auth.invited.dead'));
  return answer;
}

/** For someone who isn't signed in. It doesn't repeat what the page's script has asked. */
export function useInvitingChurch(code: string) {
  const { api } = useServices();
  return useQuery({
    ...NOT_AGAIN_IF_DEAD,
    queryKey: keyOf(invitationsApi.church, { code }),
    queryFn: async () => (await takeEarlyAnswer(code)) ?? api.call(invitationsApi.church, { code }),
    initialData: askedEarly[code]?.church,
    staleTime: 60_000,
  });
}
