import { MEGABYTE } from '@pathlamp/domain/media';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { clearVideoCacheAsync } from 'expo-video';
import { DEVICE_FORMAT } from '@/constants/deviceFormat';
import { DiskFull } from '@/services/api/errors';
import { downloadFile, PARTIAL } from '@/services/media/downloadFile';
import { arrivedBytes, discardArrived, resumeDownload } from '@/services/media/resumeDownload';
import type { DeviceFiles } from './deviceFiles';

const RESUMABLE_FOR_MS = 7 * 24 * 60 * 60 * 1000;
/** Even a borrowed file leaves this much, for progress. */
const LAST_BYTES = 5 * MEGABYTE;

const isPartial = ({ name }: File) => name.endsWith(PARTIAL);

/** The library's calls are synchronous. This turns what they throw into a rejection. */
const attempt = <Result>(work: () => Result) => Promise.resolve().then(work);

export function openDeviceFiles(userId: string): DeviceFiles {
  // Not in the cache folder, which the system may purge just before a journey.
  const folder = new Directory(Paths.document, DEVICE_FORMAT, userId);
  const borrowed = new Directory(Paths.cache, 'borrowed');
  const arriving = new Map<string, Promise<void>>();

  function fileOf(name: string) {
    const kept = new File(folder, name);
    return kept.exists ? kept : new File(borrowed, name);
  }

  function newFile(name: string, within = folder) {
    within.create({ intermediates: true, idempotent: true });
    return new File(within, name);
  }

  /** Clears what was borrowed, and half downloads that nobody came back for. */
  function wholeFiles() {
    if (borrowed.exists) borrowed.delete();
    const files = (folder.exists ? folder.list() : []).filter((entry) => entry instanceof File);
    for (const file of files.filter(isPartial))
      if (Date.now() - (file.lastModified ?? 0) > RESUMABLE_FOR_MS) file.delete();
    return files.filter((file) => !isPartial(file));
  }

  return {
    list: () =>
      attempt(() =>
        wholeFiles()
          .map(({ name, size, lastModified }) => ({ name, bytes: size, savedAt: lastModified ?? 0 }))
          .sort((a, b) => a.savedAt - b.savedAt),
      ),
    readText: (name) => fileOf(name).text(),
    readRange: (name, begin, end) =>
      attempt(() => {
        const handle = fileOf(name).open();
        try {
          handle.offset = begin;
          return handle.readBytes(end - begin);
        } finally {
          handle.close();
        }
      }),
    addressOf: (name) => attempt(() => fileOf(name).uri),
    writeText: (name, text) => attempt(() => newFile(name).write(text)),
    async download({ name, bytes }, source, options) {
      const arrival = resumeDownload(source, newFile(name), bytes, options);
      arriving.set(name, arrival);
      await arrival.finally(() => arriving.delete(name));
    },
    async borrow({ name, bytes }, source, options) {
      if (fileOf(name).exists) return;
      const fits = () => Paths.availableDiskSpace >= bytes + LAST_BYTES;
      if (!fits() && borrowed.exists) borrowed.delete();
      if (!fits()) throw new DiskFull();
      await downloadFile(source, newFile(name, borrowed), {
        ...options,
        isRight: ({ size }) => size === bytes,
      });
    },
    async remove(name) {
      // A download that has just been stopped is still putting its part aside.
      const discard = () => discardArrived(new File(folder, name));
      void arriving.get(name)?.catch(discard);
      await attempt(discard);
      if (fileOf(name).exists) fileOf(name).delete();
    },
    async clear() {
      for (const each of [folder, borrowed]) if (each.exists) each.delete();
      await Promise.all([clearVideoCacheAsync(), Image.clearDiskCache()]);
    },
    roomFor: (name) => attempt(() => Paths.availableDiskSpace + arrivedBytes(new File(folder, name))),
    // The system never clears the documents folder.
    askToLast: () => Promise.resolve(),
  };
}
