import { MEGABYTE } from '@pathlamp/domain/media';
import { createStore } from 'zustand/vanilla';
import { DiskFull, Refused, Unreachable } from '@/services/api/errors';
import type { DeviceFiles, DownloadOptions, StoredFile } from '@/services/device/deviceFiles';
import { Cancelled, type TransferOptions } from '@/services/media/transfer';

/** Always left free, so that media can never crowd out progress. */
const RESERVE_BYTES = 50 * MEGABYTE;
/** For media that was played but belongs to no downloaded course. */
const PLAYED_BUDGET_BYTES = 600 * MEGABYTE;

interface MediaParts {
  files: DeviceFiles;
  stored: StoredFile[];
  fetchFile: (way: 'download' | 'borrow', file: StoredFile, options: DownloadOptions) => Promise<void>;
  /** The files of downloaded courses, which stay until the learner removes them. */
  pinned: () => Set<string>;
}

/** Whole media files on the device, named by their keys. */
export function createMediaFiles({ files, stored, fetchFile, pinned }: MediaParts) {
  const state = createStore(() => ({ held: new Map(stored.map(({ name, bytes }) => [name, bytes])) }));
  const arriving = new Map<string, Promise<void>>();

  const has = (name: string) => state.getState().held.has(name);

  async function remove(names: string[]) {
    const gone = new Set(names);
    state.setState(({ held }) => ({ held: new Map([...held].filter(([name]) => !gone.has(name))) }));
    for (const name of names) await files.remove(name);
  }

  /** Removes played media, oldest first, until what is left fits. */
  function trimPlayed(allowedBytes: number) {
    const kept = pinned();
    let total = 0;
    const newestFirst = [...state.getState().held].filter(([name]) => !kept.has(name)).reverse();
    return remove(newestFirst.filter(([, bytes]) => (total += bytes) > allowedBytes).map(([name]) => name));
  }

  async function bring(file: StoredFile, options: DownloadOptions) {
    const fits = async () => (await files.roomFor(file.name)) >= file.bytes + RESERVE_BYTES;
    if (!(await fits())) await trimPlayed(0);
    if (!(await fits())) throw new DiskFull();
    await fetchFile('download', file, options);
    state.setState(({ held }) => ({ held: new Map(held).set(file.name, file.bytes) }));
    await trimPlayed(PLAYED_BUDGET_BYTES);
  }

  /** One fetch of a file at a time. Another's attempt may be cancelled, in which case this one takes over. */
  async function inTurn({ name }: StoredFile, attempt: () => Promise<void>) {
    while (arriving.has(name)) await arriving.get(name)?.catch(() => undefined);
    const arrival = attempt().finally(() => arriving.delete(name));
    arriving.set(name, arrival);
    await arrival;
  }

  function keep(file: StoredFile, options: DownloadOptions = {}) {
    return inTurn(file, async () => {
      if (!has(file.name)) await bring(file, options);
    });
  }

  /** Makes a file readable, and gives its address. It is kept if it can be, and shown even if it can't. */
  async function open(file: StoredFile, options: TransferOptions = {}) {
    try {
      await keep(file, { ...options, awaited: true });
      return await files.addressOf(file.name);
    } catch (error) {
      if ([Unreachable, Refused, Cancelled].some((kind) => error instanceof kind)) throw error;
      await inTurn(file, () => fetchFile('borrow', file, options));
      return files.addressOf(file.name);
    }
  }

  return { state, has, keep, open, remove, trimPlayed };
}

export type MediaFiles = ReturnType<typeof createMediaFiles>;
