import { progressApi } from '@pathlamp/domain/progress';
import { createStore } from 'zustand/vanilla';
import { openProgressQueue } from '@/stores/progressQueue';
import type { Api } from '../api';
import type { Shelf } from '../deviceStore';
import { openLibrary } from '../library';
import type { DeviceFiles } from '../library/deviceFiles';
import type { Media } from '../media';
import { createCaller, type SessionLink } from './caller';
import { createQueryClient } from './queries';
import { openReadCache } from './readCache';
import { applySavedProgress } from './savedProgress';
import { createSync } from './sync';

interface AccountParts {
  userId: string;
  api: Api;
  media: Media;
  session: SessionLink;
  shelf: <Value>(name: string) => Shelf<Value>;
  files: DeviceFiles;
  clock: () => Date;
}

/** All that belongs to one signed-in person on this device: their calls, copies and unsent progress. */
export async function openAccount({ userId, api, media, session, shelf, files, clock }: AccountParts) {
  const caller = createCaller(api, session);
  const queryClient = createQueryClient();
  const [cache, library] = await Promise.all([
    openReadCache(queryClient, shelf('reads')),
    openLibrary(caller, media, files, shelf('downloads')),
  ]);

  // Progress outranks every copy: on a full device, they go so that it can be stored.
  const queue = await openProgressQueue(shelf('queue'), [
    cache.clear,
    () => library.media.trimPlayed(0),
    () => Promise.all(library.downloads.state.getState().wanted.map(library.downloads.remove)),
  ]);

  // The courses that were finished as this device knew them, and had grown meanwhile.
  const lengthened = createStore<string[]>(() => []);

  const sync = createSync({
    queue,
    send: ({ write, key }) => caller.call(progressApi.save, { ...write, sentAt: clock().toISOString() }, key),
    async onSaved(entry, saved) {
      const { status, completedLessons } = saved.enrollment;
      if (status === 'active' && completedLessons >= entry.lessonCount)
        lengthened.setState((ids) => [...ids, entry.courseId], true);
      await applySavedProgress(queryClient, entry, saved);
      await cache.settled();
    },
    onDrained: () =>
      void queryClient.refetchQueries({ type: 'active', predicate: ({ state }) => state.isInvalidated }),
  });

  function close() {
    sync.stop();
    library.downloads.allow(false);
    cache.close();
    queryClient.clear();
  }

  async function forgetContent() {
    cache.close();
    await Promise.all([cache.clear(), library.clear()]);
  }

  return { ...caller, userId, clock, queryClient, queue, sync, lengthened, library, close, forgetContent };
}

export type Account = Awaited<ReturnType<typeof openAccount>>;
