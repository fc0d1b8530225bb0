import { progressApi } from '@pathlamp/domain/progress';
import { usersApi } from '@pathlamp/domain/users';
import { createStore } from 'zustand/vanilla';
import { openProgressQueue } from '@/stores/progressQueue';
import type { Api } from '../api';
import type { Shelf } from '../deviceStore';
import { exportCache } from '../exports/cache';
import { openLibrary } from '../library';
import type { DeviceFiles } from '../library/deviceFiles';
import type { Media } from '../media';
import { createCaller, type SessionLink } from './caller';
import { watchClosedCourses } from './closedCourses';
import { createQueryClient, refresh } from './queries';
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
  const library = await openLibrary(caller, media, files, shelf('downloads'));
  const cache = await openReadCache(queryClient, shelf('reads'));
  const stopWatching = watchClosedCourses(queryClient, library.forgetCourse);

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
    onRefused: () => void refresh(queryClient, [usersApi.me]),
    onDrained: () =>
      void queryClient.refetchQueries({ type: 'active', predicate: ({ state }) => state.isInvalidated }),
  });

  function close() {
    sync.stop();
    stopWatching();
    library.downloads.allow(false);
    cache.close();
    queryClient.clear();
  }

  async function forgetContent() {
    cache.close();
    await Promise.allSettled([cache.clear(), library.clear(), Promise.resolve().then(exportCache.clear)]);
  }

  return { ...caller, userId, clock, queryClient, queue, sync, lengthened, library, close, forgetContent };
}

export type Account = Awaited<ReturnType<typeof openAccount>>;
