import { lessonsApi } from '@pathlamp/domain/lessons';
import type { Caller } from '@/services/client/caller';
import type { DeviceFiles, StoredFile } from '@/services/device/deviceFiles';
import type { KeyValueStore } from '@/services/device/keyValueStore';
import type { Media } from '@/services/media/media';
import type { CachedRead } from '../client/readCache';
import { createFileStore, isStoreEntry } from '../device/fileStore';
import { type Download, openDownloads, pinnedBy } from './downloads';
import { createLessonTexts, isLessonText } from './lessonTexts';
import { createMediaFiles } from './mediaFiles';
import { openPlayedVideos } from './playedVideos';

/** What an account has on this device for learning offline: lesson texts, media and downloaded courses. */
export async function openLibrary(
  { call, withToken }: Caller,
  server: Media,
  files: DeviceFiles,
  storage: KeyValueStore<Download>,
  playedStorage: KeyValueStore<StoredFile>,
) {
  // A browser that blocks storage can still learn online.
  const stored = await files.list().catch(() => []);
  let cleared = false;

  /** What was still arriving at sign-out must not stay behind. */
  async function unlessCleared<Result>(arrival: Promise<Result>) {
    const result = await arrival;
    if (!cleared) return result;
    await files.clear();
    throw new Error('This account has signed out.');
  }

  const texts = createLessonTexts(files, stored.filter(isLessonText), (lessonId) =>
    unlessCleared(call(lessonsApi.get, { lessonId })),
  );
  const media = createMediaFiles({
    files,
    stored: stored.filter((file) => !isLessonText(file) && !isStoreEntry(file)),
    fetchFile: (way, file, options) =>
      unlessCleared(withToken((token) => files[way](file, server.source(file.name, token), options))),
    pinned: (): Set<string> => pinnedBy(downloads.state.getState().wanted),
  });
  const downloads = await openDownloads(storage, texts, media);
  const playedVideos = await openPlayedVideos(playedStorage, media);

  async function clear() {
    cleared = true;
    downloads.allow(false);
    await playedVideos.clear();
    await storage.remove(downloads.state.getState().wanted.map(({ id }) => id));
    await files.clear();
  }

  async function forgetCourse(courseId: string) {
    const download = downloads.state.getState().wanted.find(({ id }) => id === courseId);
    if (download) await downloads.remove(download);
    await media.remove(await texts.removeCourse(courseId));
  }

  const longReads = createFileStore<CachedRead>(files, stored.filter(isStoreEntry));

  return { files, longReads, texts, media, downloads, playedVideos, forgetCourse, clear };
}
