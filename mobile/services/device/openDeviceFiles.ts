import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { clearVideoCacheAsync } from 'expo-video';
import { DEVICE_FORMAT } from '@/constants/deviceFormat';
import { downloadFile, isPartial } from '@/services/media/downloadFile';
import type { DeviceFiles } from './deviceFiles';

/** The library's calls are synchronous. This turns what they throw into a rejection. */
const attempt = <Result>(work: () => Result) => Promise.resolve().then(work);

export function openDeviceFiles(userId: string): DeviceFiles {
  // Not in the cache folder, which the system may purge just before a journey.
  const folder = new Directory(Paths.document, DEVICE_FORMAT, userId);
  const fileOf = (name: string) => new File(folder, name);

  function newFile(name: string) {
    folder.create({ intermediates: true, idempotent: true });
    return fileOf(name);
  }

  /** Clears what was half downloaded when the app was last killed. */
  function wholeFiles() {
    const files = (folder.exists ? folder.list() : []).filter((entry) => entry instanceof File);
    for (const file of files.filter(isPartial)) file.delete();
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
    download: async ({ name, bytes }, source, options) =>
      downloadFile(source, newFile(name), { ...options, isRight: ({ size }) => size === bytes }),
    remove: (name) =>
      attempt(() => {
        if (fileOf(name).exists) fileOf(name).delete();
      }),
    async clear() {
      if (folder.exists) folder.delete();
      await Promise.all([clearVideoCacheAsync(), Image.clearDiskCache()]);
    },
    freeBytes: () => attempt(() => Paths.availableDiskSpace),
  };
}
