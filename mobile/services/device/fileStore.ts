import type { DeviceFiles, StoredFile } from './deviceFiles';
import type { KeyValueStore } from './keyValueStore';

const ENDING = '.entry';

export const isStoreEntry = ({ name }: StoredFile) => name.endsWith(ENDING);

/** Holds each value in a file of its own. Names must differ by more than their punctuation. */
export function createFileStore<Value>(
  files: DeviceFiles,
  stored: StoredFile[],
): Omit<KeyValueStore<Value>, 'read'> {
  const held = new Set(stored.map(({ name }) => name));
  const fileOf = (name: string) => name.replace(/\W/g, '') + ENDING;

  return {
    async readAll() {
      const entries = await Promise.allSettled(
        [...held].map(async (file) => JSON.parse(await files.readText(file)) as [string, Value]),
      );
      // A crash may have cut one short.
      return entries.flatMap((entry) => (entry.status === 'fulfilled' ? [entry.value] : []));
    },
    async write(name, value) {
      await files.writeText(fileOf(name), JSON.stringify([name, value]));
      held.add(fileOf(name));
    },
    async remove(names) {
      for (const file of names.map(fileOf)) if (held.delete(file)) await files.remove(file);
    },
  };
}
