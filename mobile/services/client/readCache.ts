import { usersApi } from '@pathlamp/domain/accounts/user';
import { homeApi } from '@pathlamp/domain/home';
import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { isRetryable } from '@/services/api/errors';
import type { KeyValueStore } from '@/services/device/keyValueStore';
import { upgradeCachedRead } from '../device/upgrades';

// In UTF-16 units. At three bytes each this is still half of Android's 6 MB, leaving room for the queue.
const BUDGET = 1_000_000;
// Android can't read back an entry over 2 MB.
const LARGEST_ENTRY = 650_000;

// An essential read that is longer, such as the outline of a year's lessons, goes in a file, outside the budget.
const LONG_READ = 20_000;
// Without these the app has nothing to open on, so they are the very last to go.
const NEEDED_TO_START: unknown[] = [usersApi.me.path, homeApi.get.path];

export interface CachedRead {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
  essential: boolean;
}

/** Set on a query that should outlast the app. What is essential for learning offline is evicted last. */
export interface CachePolicy<Data> {
  essential: (data: Data) => boolean;
}

/** Restores an account's reads from the device, and from then on stores each one that asks to be kept. */
export async function openReadCache(
  queryClient: QueryClient,
  storage: KeyValueStore<CachedRead>,
  files: Omit<KeyValueStore<CachedRead>, 'read'>,
  /** Replies that are already in hand. They serve as copies do, until they have been read again. */
  inHand: Pick<CachedRead, 'queryKey' | 'data'>[] = [],
) {
  const index = new Map<string, ReturnType<typeof describe>>();
  const oneAtATime = pLimit(1);
  // A copy that can't be stored is only fetched again.
  const inTurn = (work: () => unknown) => oneAtATime(work).catch(() => undefined);

  function describe(read: CachedRead) {
    const { updatedAt, essential } = read;
    const { length } = JSON.stringify(read);
    const neededToStart = NEEDED_TO_START.includes(read.queryKey[0]);
    const inFile = essential && !neededToStart && length > LONG_READ;
    return { size: length, updatedAt, essential, inFile, rank: Number(essential) + Number(neededToStart) };
  }

  async function forget(hashes: string[]) {
    for (const hash of hashes) index.delete(hash);
    await Promise.all([storage.remove(hashes), files.remove(hashes)]);
  }

  function overBudget() {
    let total = 0;
    return [...index]
      .filter(([, { inFile }]) => !inFile)
      .sort(([, a], [, b]) => b.rank - a.rank || b.updatedAt - a.updatedAt)
      .filter(([, { size }]) => size > LARGEST_ENTRY || (total += size) > BUDGET)
      .map(([hash]) => hash);
  }

  async function keep({ queryHash, queryKey, state, meta }: Query) {
    const policy = meta?.keep as CachePolicy<unknown> | undefined;
    if (state.data === undefined || (!policy && !index.has(queryHash))) return;
    const essential = policy?.essential(state.data) ?? index.get(queryHash)?.essential === true;
    const read = { queryKey, data: state.data, updatedAt: state.dataUpdatedAt, essential };
    const entry = describe(read);
    // A browser that stores no files may still store this.
    entry.inFile &&= await files.write(queryHash, read).then(
      () => true,
      () => false,
    );
    index.set(queryHash, entry);
    if (entry.inFile) return storage.remove([queryHash]);
    await files.remove([queryHash]);
    await forget(overBudget());
    if (index.has(queryHash)) await storage.write(queryHash, read);
  }

  function restore({ queryKey, data, updatedAt }: Omit<CachedRead, 'essential'>) {
    const query = queryClient.getQueryCache().build(queryClient, { queryKey, gcTime: Infinity });
    query.setData(data, { updatedAt, manual: true });
    query.invalidate();
  }

  for (const read of inHand) restore({ ...read, updatedAt: Date.now() });
  const [short, long] = await Promise.all([storage.readAll(), files.readAll()]);
  for (const [hash, stored] of [...short, ...long]) {
    const read = upgradeCachedRead(stored);
    index.set(hash, { ...describe(read), inFile: long.some(([name]) => name === hash) });
    restore(read);
  }

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const query = event.query as Query;
    const action = event.type === 'updated' ? event.action : undefined;
    if (action?.type === 'success') void inTurn(() => keep(query));
    // What the server now refuses must not live on, on screen or in a copy.
    if (action?.type === 'error' && !isRetryable(action.error)) query.setState({ data: undefined });
    const emptied =
      event.type === 'removed' || (action?.type === 'setState' && query.state.data === undefined);
    if (emptied) void inTurn(() => forget([query.queryHash].filter((hash) => index.has(hash))));
  });

  return {
    settled: () => inTurn(() => undefined),
    clear: () => inTurn(() => forget([...index.keys()])),
    close: unsubscribe,
  };
}
