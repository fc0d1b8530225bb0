import type { Endpoint, InputOf, ReplyOf } from '@pathlamp/domain/endpoint';
import { type DataTag, matchQuery, QueryClient, type QueryKey } from '@tanstack/react-query';
import { isRefusal } from '../api/errors';

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // Never paused for the network: a read fails at once, and the screen says so or shows its copy.
      queries: { networkMode: 'always', refetchOnReconnect: 'always', retry: false, staleTime: 5000 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

const mayBeLive = ({ state }: { state: { error: unknown } }) => !isRefusal(state.error, 404);

/** For a read by an invite code, since each asking with a dead one counts as a guess. */
export const NOT_AGAIN_IF_DEAD = {
  retryOnMount: mayBeLive,
  refetchOnMount: mayBeLive,
  refetchOnWindowFocus: mayBeLive,
  refetchOnReconnect: mayBeLive,
};

export function keyOf<E extends Endpoint>(endpoint: E, input: InputOf<E>) {
  return [endpoint.path, input] as QueryKey as DataTag<QueryKey, ReplyOf<E>>;
}

/** Every read of an endpoint, or those whose input holds the given fields. */
export type Reads = Endpoint | [Endpoint, object];

/** Marks reads as out of date. Those on screen are fetched again, unless `refetchType` is 'none'. */
export async function refresh(
  queryClient: QueryClient,
  reads: Reads[],
  refetchType: 'active' | 'none' = 'active',
) {
  const keys = reads.map((read) => (Array.isArray(read) ? [read[0].path, read[1]] : [read.path]));
  await queryClient.invalidateQueries({
    predicate: (query) => keys.some((queryKey) => matchQuery({ queryKey }, query)),
    refetchType,
  });
}
