import { usersApi } from '@pathlamp/domain/accounts/user';
import { coursesApi } from '@pathlamp/domain/courses';
import { questionsApi } from '@pathlamp/domain/questions';
import { earlyReads } from '@/lib/earlyReads';
import type { LastHome } from '@/lib/lastHome';
import type { Api } from '@/services/api/httpApi';
import type { DeviceFiles } from '@/services/device/deviceFiles';
import type { KeyValueStore } from '@/services/device/keyValueStore';
import type { Media } from '@/services/media/media';
import { watchClosedCourses } from '@/services/offline/closedCourses';
import { openLibrary } from '@/services/offline/library';
import { createSync } from '@/services/sync/sync';
import { createAnswerWrites } from '../answers/answerWrites';
import { createAskWrites } from '../asks/askWrites';
import { createAttendanceWrites } from '../attendance/attendanceWrites';
import { forgetUnsentWords } from '../code/unsentWords';
import { withOldQueue } from '../device/upgrades';
import { createProgressWrites } from '../progress/progressWrites';
import { createAttemptWrites } from '../questions/attemptWrites';
import { createWorksheetWrites } from '../questions/worksheetWrites';
import { openWriteQueue } from '../sync/queue';
import { createAttempts } from './attempts';
import { createCaller, type SessionLink } from './caller';
import { createQueryClient, refresh } from './queries';
import { openReadCache } from './readCache';

interface ClientParts {
  userId: string;
  api: Api;
  media: Media;
  session: SessionLink;
  storage: <Value>(name: string) => KeyValueStore<Value>;
  files: DeviceFiles;
  clearExports: () => unknown;
  clock: () => Date;
}

/** All that belongs to one signed-in person on this device: their calls, copies and unsent writes. */
export async function openUserClient({
  userId,
  api,
  media,
  session,
  storage,
  files,
  clearExports,
  clock,
}: ClientParts) {
  const caller = createCaller(api, session);
  const queryClient = createQueryClient();
  const library = await openLibrary(caller, media, files, storage('downloads'), storage('played'));
  const cache = await openReadCache(
    queryClient,
    storage('reads'),
    library.longReads,
    earlyReads.splice(0).filter((read) => read.userId === userId),
  );
  const stopWatching = watchClosedCourses(queryClient, library.forgetCourse);

  const pictures = storage<LastHome>('pictures');
  const clearCopies = () => Promise.all([cache.clear(), pictures.remove(['home'])]);

  // Unsent writes outrank every copy: on a full device, the copies go so that they can be stored.
  const queue = await openWriteQueue(withOldQueue(storage('writes'), storage('queue')), [
    clearCopies,
    () => library.media.trimPlayed(0),
    () => Promise.all(library.downloads.state.getState().wanted.map(library.downloads.remove)),
  ]);

  const writeKinds = {
    progress: createProgressWrites(caller, queryClient, clock),
    answer: createAnswerWrites(caller, queryClient),
    worksheet: createWorksheetWrites(caller, queryClient, clock),
    attempt: createAttemptWrites(caller, queryClient, queue),
    ask: createAskWrites(caller, queryClient),
    attendance: createAttendanceWrites(caller, queryClient),
  };
  const sync = createSync({
    queue,
    kinds: Object.values(writeKinds),
    onSent: cache.settled,
    onRefused: () => void refresh(queryClient, [usersApi.me, coursesApi.get, questionsApi.work]),
    onDrained: () =>
      void queryClient.refetchQueries({ type: 'active', predicate: ({ state }) => state.isInvalidated }),
  });

  function close() {
    sync.stop();
    stopWatching();
    library.downloads.allow(false);
    cache.close();
    queryClient.clear();
    forgetUnsentWords(userId);
  }

  async function forgetContent() {
    cache.close();
    await Promise.allSettled([clearCopies(), library.clear(), Promise.resolve().then(clearExports)]);
  }

  const sendOnce = createAttempts(storage('attempts'), clock);

  return {
    ...caller,
    sendOnce,
    userId,
    clock,
    queryClient,
    queue,
    writeKinds,
    sync,
    library,
    pictures,
    close,
    forgetContent,
  };
}

export type UserClient = Awaited<ReturnType<typeof openUserClient>>;
