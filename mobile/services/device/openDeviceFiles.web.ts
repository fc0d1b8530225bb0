import { MEGABYTE } from '@pathlamp/domain/media';
import { clear, createStore, del, get, set, values } from 'idb-keyval';
import { DEVICE_FORMAT } from '@/constants/deviceFormat';
import { t } from '@/lib/i18n';
import { DiskFull, Unreachable, UserFacingError } from '@/services/api/errors';
import { fetchBlob } from '@/services/media/fetchBlob';
import type { MediaSource } from '@/services/media/media';
import type { TransferOptions } from '@/services/media/transfer';
import type { DeviceFiles, StoredFile } from './deviceFiles';

const BORROWED_BUDGET_BYTES = 80 * MEGABYTE;

/** A page that isn't on https has no storage manager, and Safari 16's can't estimate. */
const storageManager = (): Partial<StorageManager> | undefined => navigator.storage;

export function openDeviceFiles(userId: string): DeviceFiles {
  const store = createStore(`${DEVICE_FORMAT}/${userId}`, 'files');

  const borrowed = new Map<string, Blob>();

  function holdInMemory(name: string, content: Blob) {
    borrowed.delete(name);
    let total = content.size;
    for (const [older, { size }] of [...borrowed].reverse())
      if ((total += size) > BORROWED_BUDGET_BYTES) borrowed.delete(older);
    borrowed.set(name, content);
  }

  async function fetchWhole({ name, bytes }: StoredFile, source: MediaSource, options: TransferOptions) {
    const content = borrowed.get(name) ?? (await fetchBlob(source, options));
    if (content.size !== bytes) throw new Unreachable();
    return content;
  }

  async function read(name: string) {
    const file = borrowed.get(name) ?? (await get<File>(name, store));
    if (!file) throw new Error(`${name} is not on this device.`);
    return file;
  }

  async function write(name: string, content: Blob | string, type?: string) {
    try {
      await set(name, new File([content], name, { type }), store);
    } catch (error) {
      throw (error as Error | null)?.name === 'QuotaExceededError'
        ? new DiskFull()
        : new UserFacingError(t('offline.storageRefused'));
    }
  }

  return {
    list: async () =>
      (await values<File>(store))
        .sort((a, b) => a.lastModified - b.lastModified)
        .map(({ name, size }) => ({ name, bytes: size })),
    readText: async (name) => (await read(name)).text(),
    readRange: async (name, begin, end) =>
      new Uint8Array(await (await read(name)).slice(begin, end).arrayBuffer()),
    addressOf: async (name) => URL.createObjectURL(await read(name)),
    writeText: write,
    async download(file, source, options) {
      const content = await fetchWhole(file, source, options);
      // A private tab refuses to store it, and then it needn't be fetched again.
      if (options.awaited) holdInMemory(file.name, content);
      await write(file.name, content, content.type);
      borrowed.delete(file.name);
    },
    borrow: async (file, source, options) => holdInMemory(file.name, await fetchWhole(file, source, options)),
    remove(name) {
      borrowed.delete(name);
      return del(name, store);
    },
    clear() {
      borrowed.clear();
      return clear(store);
    },
    async roomFor() {
      const { quota = Infinity, usage = 0 } = (await storageManager()?.estimate?.()) ?? {};
      return quota - usage;
    },
    askToLast: async () =>
      storageManager()
        ?.persist?.()
        .catch(() => false),
  };
}
