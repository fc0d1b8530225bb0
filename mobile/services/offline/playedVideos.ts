import { createStore } from 'zustand/vanilla';
import { Unreachable } from '@/services/api/errors';
import type { StoredFile } from '@/services/device/deviceFiles';
import type { KeyValueStore } from '@/services/device/keyValueStore';
import { Cancelled } from '@/services/media/transfer';
import type { MediaFiles } from './mediaFiles';

const RETRY_MS = 20_000;

interface AskedCopy {
  arrived: number;
  cancel: () => void;
}

/** Large videos that were streamed and are yet to be copied. They wait for Wi-Fi if need be, also over a restart. */
export async function openPlayedVideos(storage: KeyValueStore<StoredFile>, media: MediaFiles) {
  const stored = (await storage.readAll()).map(([, file]) => file);
  const state = createStore(() => ({ waiting: stored }));
  const asked = createStore<Record<string, AskedCopy | undefined>>(() => ({}));

  async function add(file: StoredFile) {
    const { waiting } = state.getState();
    if (media.has(file.name) || waiting.some(({ name }) => name === file.name)) return;
    state.setState({ waiting: [...waiting, file] });
    // It streams just as well without the copy.
    await storage.write(file.name, file).catch(() => undefined);
  }

  async function forget(files: StoredFile[]) {
    state.setState(({ waiting }) => ({ waiting: waiting.filter((file) => !files.includes(file)) }));
    await storage.remove(files.map(({ name }) => name));
  }

  /** Tries until the file is here, or can't be had, or the signal stops it. */
  async function copy(file: StoredFile, signal: AbortSignal) {
    const failure = await media.keep(file, { signal }).catch((error: unknown) => error);
    if (signal.aborted) return;
    if (!(failure instanceof Unreachable)) return forget([file]);
    const retry = setTimeout(() => void copy(file, signal), RETRY_MS);
    signal.addEventListener('abort', () => clearTimeout(retry));
  }

  /** Copies one at the learner's word. It goes on after the lesson is left, and can be cancelled on coming back. */
  async function copyNow(file: StoredFile) {
    if (asked.getState()[file.name]) return;
    const attempt = new AbortController();
    const onProgress = (arrived: number) =>
      asked.setState({ [file.name]: { arrived, cancel: () => attempt.abort() } });
    onProgress(0);
    try {
      await media.keep(file, { signal: attempt.signal, onProgress });
    } catch (error) {
      if (!(error instanceof Cancelled)) throw error;
    } finally {
      asked.setState({ [file.name]: undefined });
    }
  }

  return { state, asked, add, copy, copyNow, clear: () => forget(state.getState().waiting) };
}
