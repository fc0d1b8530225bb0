import {
  type Endpoint,
  type InputOf,
  KEY_LIFETIME_DAYS,
  locate,
  type Page,
  type ReplyOf,
} from '@pathlamp/domain/endpoint';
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
import { isRefusal, isRetryable } from '@/services/api/errors';
import type { UserClient } from '@/services/client';
import { keyOf, type NOT_AGAIN_IF_DEAD, type Reads, refresh } from '@/services/client/queries';
import type { CachePolicy } from '@/services/client/readCache';
import { useClient } from './useServices';

interface ReadOptions<Data> extends Partial<typeof NOT_AGAIN_IF_DEAD> {
  /** Stores the reply on the device, to show at once and offline. Never for other people's details. */
  keep?: CachePolicy<Data>;
  enabled?: boolean;
  staleTime?: number;
  gcTime?: number;
  placeholderData?: typeof keepPreviousData;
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
  onRefused?: () => void;
  /** The `id` of the draft that is being saved. All its saves are one write, until one is heard to succeed. */
  draftId?: string;
  /** With `draftId`: sends the input as a change to what an earlier save turns out to have stored. */
  amend?: (earlier: ReplyOf<E>, input: InputOf<E>, send: UserClient['call']) => Promise<ReplyOf<E>>;
}

const HOUR_MS = 60 * 60 * 1000;

/**
 * Writes to an endpoint once, through a double tap, a lost reply and a retry. A write that saves a draft or
 * creates something (status 201) is also still the same write after more typing, or after a restart.
 */
export function useWrite<E extends Endpoint>(
  endpoint: E,
  { refreshes = [], refetchType, onSuccess, onRefused, draftId, amend }: WriteOptions<E> = {},
) {
  const client = useClient();
  const last = useRef<{ input: string; key: string; running?: Promise<ReplyOf<E>> }>(undefined);

  function send(input: InputOf<E>, keyOfInput: string) {
    const creates = endpoint.status === 201;
    if (!creates && !draftId) return client.call(endpoint, input, keyOfInput);
    return client.sendOnce<ReplyOf<E>>({
      name: `${endpoint.method} ${locate(endpoint, input).url} ${draftId ?? ''}`,
      // Without a draft, the same request on another day is meant as another one.
      lifetimeMs: draftId ? KEY_LIFETIME_DAYS * 24 * HOUR_MS : HOUR_MS,
      creates,
      send: (key) => client.call(endpoint, input, key),
      amend:
        amend &&
        ((earlier, key) => amend(earlier, input, (other, fields) => client.call(other, fields, key))),
    });
  }

  return useMutation({
    mutationFn(input: InputOf<E>) {
      const text = JSON.stringify(input);
      if (last.current?.input !== text) last.current = { input: text, key: randomUUID() };
      const attempt = last.current;
      return (attempt.running ??= send(input, attempt.key).finally(() => (attempt.running = undefined)));
    },
    async onSuccess(reply, input) {
      last.current = undefined;
      await onSuccess?.(reply, input);
      void refresh(client.queryClient, refreshes, refetchType);
    },
    onError(error) {
      if (!isRetryable(error)) onRefused?.();
      // It may have happened all the same, or someone else's change has made the screen untrue.
      if (isRetryable(error)) void refresh(client.queryClient, refreshes, refetchType);
      else if (isRefusal(error, 409)) void refresh(client.queryClient, refreshes);
    },
  });
}
