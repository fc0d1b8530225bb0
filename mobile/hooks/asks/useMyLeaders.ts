import { asksApi } from '@pathlamp/domain/asks';
import { useQuery } from '@tanstack/react-query';
import { KEEP_ALWAYS, readOptions } from '@/hooks/client/useRequests';
import { useClient } from '@/hooks/client/useServices';
import type { UserClient } from '@/services/client';

/** Kept on the device, so that a screen can name the readers offline. */
export function myLeadersOptions(client: UserClient, churchId: string) {
  return readOptions(client, asksApi.myLeaders, { churchId }, { keep: KEEP_ALWAYS });
}

export const useMyLeaders = (churchId: string) => useQuery(myLeadersOptions(useClient(), churchId));
