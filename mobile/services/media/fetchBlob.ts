import axios from 'axios';
import { checkReply, Unreachable } from '@/services/api/errors';
import type { MediaSource } from './media';
import { type TransferOptions, withStallTimeout } from './transfer';

/** Downloads a file in a browser. It stays bytes, since reading it as text would drop a byte-order mark. */
export async function fetchBlob({ uri, headers }: MediaSource, options: TransferOptions) {
  const reply = await withStallTimeout(options, ({ signal, onProgress }) =>
    axios
      .get<Blob>(uri, {
        headers,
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
