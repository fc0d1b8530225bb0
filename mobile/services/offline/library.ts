import { lessonsApi } from '@pathlamp/domain/lessons';
import type { Caller } from '@/services/client/caller';
import type { DeviceFiles } from '@/services/device/deviceFiles';
import type { KeyValueStore } from '@/services/device/keyValueStore';
import type { Media } from '@/services/media/media';
import { type Download, openDownloads, pinnedBy } from './downloads';
import { createLessonTexts, isLessonText } from './lessonTexts';
import { createMediaFiles } from './mediaFiles';

/** What an account has on this device for learning offline: lesson texts, media and downloaded courses. */
export async function openLibrary(
  { call, withToken }: Caller,
  server: Media,
  files: DeviceFiles,
  storage: KeyValueStore<Download>,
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
    stored: stored.filter((file) => !isLessonText(file)),
    download: (file, options) =>
      unlessCleared(withToken((token) => files.download(file, server.source(file.name, token), options))),
    pinned: (): Set<string> => pinnedBy(downloads.state.getState().wanted),
  });
  const downloads = await openDownloads(storage, texts, media);

  async function clear() {
    cleared = true;
    downloads.allow(false);
    await storage.remove(downloads.state.getState().wanted.map(({ id }) => id));
    await files.clear();
  }

  async function forgetCourse(courseId: string) {
    const download = downloads.state.getState().wanted.find(({ id }) => id === courseId);
    if (download) await downloads.remove(download);
    await media.remove(await texts.removeCourse(courseId));
  }

  return { files, texts, media, downloads, forgetCourse, clear };
}
