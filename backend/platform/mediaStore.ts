import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

export interface MediaStore {
  pathOf(key: string): string;
  /** Lends a path to write to. Whatever has not been kept by the end of the work is removed. */
  withScratchFile<Result>(work: (file: string) => Promise<Result>): Promise<Result>;
  keep(file: string, key: string): Promise<void>;
}

export async function openMediaFolder(folder: string): Promise<MediaStore> {
  const incoming = path.join(folder, 'incoming');
  await mkdir(incoming, { recursive: true });
  const pathOf = (key: string) => path.join(folder, key);
  return {
    pathOf,
    async withScratchFile(work) {
      const file = path.join(incoming, randomUUID());
      try {
        return await work(file);
      } finally {
        await rm(file, { force: true });
      }
    },
    keep: (file, key) => rename(file, pathOf(key)),
  };
}
