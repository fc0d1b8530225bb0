import type { Endpoint, InputOf, ReplyOf } from '@pathlamp/domain/endpoint';
import { type DataTag, QueryClient, type QueryKey } from '@tanstack/react-query';

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // Never paused for the network: a read fails at once, and the screen says so or shows its copy.
      queries: { networkMode: 'always', refetchOnReconnect: 'always', retry: false, staleTime: 5000 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function keyOf<E extends Endpoint>(endpoint: E, input: InputOf<E>) {
  return [endpoint.path, input] as QueryKey as DataTag<QueryKey, ReplyOf<E>>;
}

/** Marks every read of these endpoints as out of date. Those on screen are fetched again. */
export async function refresh(queryClient: QueryClient, endpoints: Endpoint[]) {
  await Promise.all(endpoints.map(({ path }) => queryClient.invalidateQueries({ queryKey: [path] })));
}
