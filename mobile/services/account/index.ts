import type { Endpoint, InputOf } from '@pathlamp/domain/endpoint';
import { progressApi } from '@pathlamp/domain/progress';
import { openProgressQueue } from '@/stores/progressQueue';
import type { Api } from '../api';
import type { Shelf } from '../deviceStore';
import { Refused, Unreachable } from '../errors';
import { createQueryClient } from './queries';
import { openReadCache } from './readCache';
import { applySavedProgress } from './savedProgress';
import { createSync } from './sync';

interface AccountParts {
  userId: string;
  api: Api;
  shelf: <Value>(name: string) => Shelf<Value>;
  /** This account's token, or nothing once someone else, or nobody, is signed in. */
  token: () => string | undefined;
  onTokenRefused: (token: string) => void;
  onContact: (reached: boolean) => void;
}

/** All that belongs to one signed-in person on this device: their calls, cached reads and unsent progress. */
export async function openAccount({ userId, api, shelf, ...session }: AccountParts) {
  const queryClient = createQueryClient();
  const cache = await openReadCache(queryClient, shelf('reads'));
  const queue = await openProgressQueue(shelf('queue'), cache.clear);

  /** Lends the token to a request or transfer, and acts on what its outcome says about the session. */
  async function withToken<Result>(request: (token: string) => Promise<Result>) {
    const token = session.token();
    if (!token) throw new Unreachable();
    try {
      const result = await request(token);
      session.onContact(true);
      return result;
    } catch (error) {
      if (error instanceof Unreachable) session.onContact(false);
      if (error instanceof Refused && error.status === 401) session.onTokenRefused(token);
      throw error;
    }
  }

  function call<E extends Endpoint>(endpoint: E, input: InputOf<E>, idempotencyKey?: string) {
    return withToken((token) => api.call(endpoint, input, { token, idempotencyKey }));
  }

  const sync = createSync({
    queue,
    send: ({ write, key }) => call(progressApi.save, { ...write, sentAt: new Date().toISOString() }, key),
    async onSaved(entry, saved) {
      await applySavedProgress(queryClient, entry, saved);
      await cache.settled();
    },
    onDrained: () =>
      void queryClient.refetchQueries({ type: 'active', predicate: ({ state }) => state.isInvalidated }),
  });

  function close() {
    sync.stop();
    cache.close();
    queryClient.clear();
  }

  async function forgetContent() {
    cache.close();
    await cache.clear();
  }

  return { userId, queryClient, queue, sync, call, withToken, close, forgetContent };
}

export type Account = Awaited<ReturnType<typeof openAccount>>;
