import type { Endpoint, InputOf, Page, ReplyOf } from '@pathlamp/domain/endpoint';
import {
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useIsFocused } from 'expo-router';
import { useMemo, useRef } from 'react';
import type * as z from 'zod';
import type { UserClient } from '@/services/client';
import { keyOf, type Reads, refresh } from '@/services/client/queries';
import type { CachePolicy } from '@/services/client/readCache';
import { useClient } from './useServices';

interface ReadOptions<Data> {
  /** Stores the reply on the device, to show at once and offline. Never for other people's details. */
  keep?: CachePolicy<Data>;
  enabled?: boolean;
  staleTime?: number;
}

export const KEEP_ALWAYS = { essential: () => true };

export function readOptions<E extends Endpoint>(
  client: UserClient,
  endpoint: E,
  input: InputOf<E>,
  { keep, ...options }: ReadOptions<ReplyOf<E>> = {},
) {
  return queryOptions<ReplyOf<E>>({
    queryKey: keyOf(endpoint, input),
    queryFn: () => client.call(endpoint, input),
    ...(keep && { meta: { keep }, gcTime: Infinity }),
    ...options,
  });
}

/** Reads an endpoint, and again whenever its screen comes back into view. */
export function useRead<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  options?: ReadOptions<ReplyOf<E>>,
) {
  return useQuery({ ...readOptions(useClient(), endpoint, input, options), subscribed: useIsFocused() });
}

/** Reads a list page by page. The earlier rows stay on screen while a changed filter loads. */
export function usePages<Input extends z.ZodType<unknown, { cursor?: string }>, Item>(
  endpoint: Endpoint<Input, Page<Item>>,
  input: z.input<Input>,
  { enabled = true } = {},
) {
  const client = useClient();
  const query = useInfiniteQuery({
    queryKey: [endpoint.path, input, 'pages'],
    queryFn: ({ pageParam }) => client.call(endpoint, { ...input, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
    enabled,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);
  const loadMore = () => {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  };
  return { ...query, data: items, loadMore };
}

interface WriteOptions<E extends Endpoint> {
  /** The reads that the write outdates. */
  refreshes?: Reads[];
  /** 'none' for a write that deletes what its screen shows, so that the screen doesn't read it again. */
  refetchType?: 'none';
  onSuccess?: (reply: ReplyOf<E>, input: InputOf<E>) => unknown;
}

/** Writes to an endpoint. Trying the same input again reuses its idempotency key, so nothing is made twice. */
export function useWrite<E extends Endpoint>(
  endpoint: E,
  { refreshes = [], refetchType, onSuccess }: WriteOptions<E> = {},
) {
  const client = useClient();
  const attempt = useRef<{ input: string; key: string }>(undefined);
  return useMutation({
    mutationFn(input: InputOf<E>) {
      const text = JSON.stringify(input);
      if (attempt.current?.input !== text) attempt.current = { input: text, key: randomUUID() };
      return client.call(endpoint, input, attempt.current.key);
    },
    async onSuccess(reply, input) {
      attempt.current = undefined;
      await onSuccess?.(reply, input);
      void refresh(client.queryClient, refreshes, refetchType);
    },
  });
}
