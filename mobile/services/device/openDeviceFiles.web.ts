import { clear, createStore, del, get, set, values } from 'idb-keyval';
import { DEVICE_FORMAT } from '@/constants/deviceFormat';
import { DiskFull, Unreachable } from '@/services/api/errors';
import { fetchBlob } from '@/services/media/fetchBlob';
import type { DeviceFiles } from './deviceFiles';

export function openDeviceFiles(userId: string): DeviceFiles {
  const store = createStore(`${DEVICE_FORMAT}/${userId}`, 'files');

  async function read(name: string) {
    const file = await get<File>(name, store);
    if (!file) throw new Error(`${name} is not on this device.`);
    return file;
  }

  function write(name: string, content: Blob | string, type?: string) {
    return set(name, new File([content], name, { type }), store).catch((error: Error) =>
      Promise.reject(error.name === 'QuotaExceededError' ? new DiskFull() : error),
    );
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
    async download({ name, bytes }, source, options) {
      const blob = await fetchBlob(source, options);
      if (blob.size !== bytes) throw new Unreachable();
      await write(name, blob, blob.type);
    },
    remove: (name) => del(name, store),
    clear: () => clear(store),
    async freeBytes() {
      // A page that isn't on https is given no estimate.
      const { quota = Infinity, usage = 0 } = window.isSecureContext
        ? await navigator.storage.estimate()
        : {};
      return quota - usage;
    },
  };
}
