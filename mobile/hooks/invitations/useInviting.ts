import { invitationsApi } from '@pathlamp/domain/invitations';
import { useRead, useWrite } from '@/hooks/client/useRequests';

const refreshes = [invitationsApi.state];

export const useInvitationState = (churchId: string, userId: string) =>
  useRead(invitationsApi.state, { churchId, userId });
export const useOpenInvitation = () => useWrite(invitationsApi.open, { refreshes });
export const useCancelInvitation = () => useWrite(invitationsApi.cancel, { refreshes });
export const useMailInvitations = () => useWrite(invitationsApi.mail, { refreshes });
