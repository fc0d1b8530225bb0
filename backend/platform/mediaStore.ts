import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rename, rm, stat, statfs } from 'node:fs/promises';
import path from 'node:path';

export interface MediaStore {
  pathOf(name: string): string;
  freeBytes(): Promise<number>;
  /** Lends a path to write to. Whatever has not been kept by the end of the work is removed. */
  withScratchFile<Result>(work: (file: string) => Promise<Result>): Promise<Result>;
  keep(file: string, name: string): Promise<void>;
  /** Takes an image's small copy with it. A file that is already gone is no error. */
  remove(key: string): Promise<void>;
  /** Clears what a server that was killed left half-written. */
  removeScratchFiles(untouchedSince: Date): Promise<void>;
}

export const smallCopyOf = (key: string) => `${key}.small.webp`;

export async function openMediaFolder(folder: string): Promise<MediaStore> {
  const incoming = path.join(folder, 'incoming');
  await mkdir(incoming, { recursive: true });
  const pathOf = (name: string) => path.join(folder, name);
  return {
    pathOf,
    async freeBytes() {
      const { bavail, bsize } = await statfs(folder);
      return bavail * bsize;
    },
    async withScratchFile(work) {
      const file = path.join(incoming, randomUUID());
      try {
        return await work(file);
      } finally {
        await rm(file, { force: true });
      }
    },
    keep: (file, name) => rename(file, pathOf(name)),
    async remove(key) {
      for (const name of [key, smallCopyOf(key)]) await rm(pathOf(name), { force: true });
    },
    async removeScratchFiles(untouchedSince) {
      for (const name of await readdir(incoming)) {
        const file = path.join(incoming, name);
        // An upload may finish between the listing and this look.
        const details = await stat(file).catch(() => undefined);
        if (details && details.mtime < untouchedSince) await rm(file, { force: true });
      }
    },
  };
}
