import axios from 'axios';
import { clear, createStore, del, get, set, values } from 'idb-keyval';
import { DEVICE_FORMAT } from '../deviceStore';
import { checkReply, DiskFull, Unreachable } from '../errors';
import { type TransferOptions, withStallTimeout } from '../transfer';
import type { DeviceFiles } from './deviceFiles';

async function fetchBlob(uri: string, options: TransferOptions) {
  const reply = await withStallTimeout(options, ({ signal, onProgress }) =>
    axios
      .get<Blob>(uri, {
        responseType: 'blob',
        validateStatus: null,
        signal,
        onDownloadProgress: ({ loaded }) => onProgress(loaded),
      })
      .catch(() => Promise.reject(new Unreachable())),
  );
  const isJson = reply.data.type.startsWith('application/json');
  checkReply({ ...reply, data: isJson && (JSON.parse(await reply.data.text()) as unknown) });
  return reply.data;
}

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
    async download({ name, bytes }, { uri }, options) {
      const blob = await fetchBlob(uri, options);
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
