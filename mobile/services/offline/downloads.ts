import type { Course, CourseDetail } from '@pathlamp/domain/courses';
import { filesOf } from '@pathlamp/domain/lessons';
import { createStore } from 'zustand/vanilla';
import { Unreachable } from '@/services/api/errors';
import type { StoredFile } from '@/services/device/deviceFiles';
import type { KeyValueStore } from '@/services/device/keyValueStore';
import { Cancelled } from '@/services/media/transfer';
import type { LessonTexts, LessonVersion } from './lessonTexts';
import type { MediaFiles } from './mediaFiles';

const RETRY_MS = 20_000;

/** A course that the learner wants on this device. */
export interface Download extends Pick<Course, 'id' | 'title' | 'topic' | 'coverKey'> {
  lessons: LessonVersion[];
  files: StoredFile[];
}

export interface DownloadsState {
  wanted: Download[];
  /** The course being fetched, and how much of its current file has come. */
  active?: { id: string; fileBytes: number };
  failures: Record<string, unknown>;
  /** Whether a PDF will open offline, for which a browser must have fetched the reader. */
  hasPdfReader?: boolean;
}

export function downloadOf({ id, title, topic, coverKey, lessons }: CourseDetail): Download {
  const files = new Map(lessons.flatMap(filesOf).map(({ key, bytes }) => [key, bytes]));
  return {
    id,
    title,
    topic,
    coverKey,
    lessons: lessons.map((lesson) => ({
      id: lesson.id,
      version: lesson.version,
      stamp: lesson.stamp,
      bibleId: lesson.bibleId,
    })),
    files: [...files].map(([name, bytes]) => ({ name, bytes })),
  };
}

export const needsPdfReader = ({ files }: Download) => files.some(({ name }) => name.endsWith('.pdf'));

export function pinnedBy(wanted: Download[]) {
  return new Set(wanted.flatMap(({ files }) => files.map(({ name }) => name)));
}

/** Fetches wanted courses one file at a time, while the connection allows, and goes on after a restart. */
export async function openDownloads(storage: KeyValueStore<Download>, texts: LessonTexts, media: MediaFiles) {
  const stored = (await storage.readAll()).map(([, download]) => download);
  const state = createStore<DownloadsState>(() => ({ wanted: stored, failures: {} }));
  let allowed = false;
  let running: AbortController | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;

  const isWhole = ({ lessons, files }: Download) =>
    lessons.every(texts.has) && files.every(({ name }) => media.has(name));
  const find = (id: string) => state.getState().wanted.find((download) => download.id === id);

  function setFailure(id: string, failure: unknown) {
    state.setState(({ failures }) => ({ failures: { ...failures, [id]: failure } }));
  }

  async function fetchCourse({ id, lessons, files }: Download, signal: AbortSignal) {
    const onProgress = (fileBytes: number) => state.setState({ active: { id, fileBytes } });
    onProgress(0);
    await texts.keep(lessons);
    for (const file of files) {
      await media.keep(file, { signal, onProgress });
      onProgress(0);
    }
  }

  async function run() {
    clearTimeout(retry);
    const { wanted, failures } = state.getState();
    const next =
      allowed && !running && wanted.find((download) => !failures[download.id] && !isWhole(download));
    if (!next) return;
    running = new AbortController();
    const failure = await fetchCourse(next, running.signal).catch((error: unknown) => error);
    running = undefined;
    state.setState({ active: undefined });
    if (failure instanceof Unreachable) {
      if (allowed) retry = setTimeout(() => void run(), RETRY_MS);
      return;
    }
    if (failure && !(failure instanceof Cancelled)) setFailure(next.id, failure);
    await run();
  }

  /** Starts a download, tries a failed one again, or brings one up to date with its course. */
  async function want(download: Download) {
    await storage.write(download.id, download);
    state.setState(({ wanted }) => ({
      wanted: [...new Map([...wanted, download].map((each) => [each.id, each])).values()],
    }));
    setFailure(download.id, undefined);
    void run();
  }

  async function follow(course: CourseDetail) {
    const known = find(course.id);
    if (known && JSON.stringify(known) !== JSON.stringify(downloadOf(course))) await want(downloadOf(course));
  }

  /** Cancels or removes a download. Its texts stay, as those of every enrolled course do. */
  async function remove({ id, files }: Download) {
    if (state.getState().active?.id === id) running?.abort();
    state.setState(({ wanted }) => ({ wanted: wanted.filter((download) => download.id !== id) }));
    const shared = pinnedBy(state.getState().wanted);
    await media.remove(files.map(({ name }) => name).filter((name) => !shared.has(name)));
    await storage.remove([id]);
  }

  function allow(isAllowed: boolean) {
    allowed = isAllowed;
    if (!allowed) running?.abort();
    void run();
  }

  return { state, isWhole, want, follow, remove, allow };
}
