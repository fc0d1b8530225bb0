import { certificatesApi } from '@pathlamp/domain/certificates';
import { homeApi } from '@pathlamp/domain/home';
import { invitationsApi } from '@pathlamp/domain/invitations';
import { useMe } from '@/hooks/accounts/useMe';
import { useEnterChurch } from '@/hooks/churches/useChurches';
import { useRead, useWrite } from '@/hooks/client/useRequests';

const HOUR_MS = 60 * 60 * 1000;
const refreshes = [invitationsApi.ownRecord, certificatesApi.list, homeApi.get];

export const usePersonalInvitation = (code: string) => useRead(invitationsApi.preview, { code });

export function useAcceptInvitation() {
  const enter = useEnterChurch();
  return useWrite(invitationsApi.accept, { refreshes, onSuccess: ({ churchId }) => enter(churchId) });
}

/** The answer is nearly always none, so Home asks seldom. */
export function useOwnRecord(churchId: string) {
  const enabled = useMe().user.emailVerified;
  return useRead(invitationsApi.ownRecord, { churchId }, { enabled, staleTime: HOUR_MS }).data?.record;
}

export function useAnswerOwnRecord() {
  const enter = useEnterChurch();
  return useWrite(invitationsApi.answerOwnRecord, {
    refreshes,
    onSuccess: (_reply, { churchId }) => enter(churchId),
  });
}
