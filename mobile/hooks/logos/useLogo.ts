import { type LogoRef, logosApi } from '@pathlamp/domain/logos';
import { queryOptions, useQueries, useQuery } from '@tanstack/react-query';
import { KEEP_ALWAYS, readOptions } from '@/hooks/client/useRequests';
import { useClient } from '@/hooks/client/useServices';
import type { UserClient } from '@/services/client';

/** A key's picture never changes, so it is fetched once and stays on the device. */
export const logoRead = (client: UserClient, key: string) =>
  queryOptions({
    ...readOptions(client, logosApi.get, { key }, { keep: KEEP_ALWAYS }),
    staleTime: ({ state }) => (state.data ? 'static' : 0),
  });

export const useLogo = ({ key }: LogoRef) => useQuery(logoRead(useClient(), key));

/** Brings these onto the device, for printing offline. */
export function useKeepLogos(logos: (LogoRef | null)[]) {
  const client = useClient();
  const keys = new Set(logos.flatMap((logo) => logo?.key ?? []));
  useQueries({ queries: [...keys].map((key) => logoRead(client, key)) });
}

/** For a document, which is made without a logo that can't be had rather than not at all. */
export function readLogo(client: UserClient, logo: LogoRef | null | undefined) {
  return logo ? client.queryClient.fetchQuery(logoRead(client, logo.key)).catch(() => undefined) : undefined;
}
