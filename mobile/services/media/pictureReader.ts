import type { LessonOutline } from '@pathlamp/domain/lessons';
import { MEDIA_FORMATS } from '@pathlamp/domain/media';
import axios from 'axios';
import { fromByteArray } from 'base64-js';
import { checkReply, Unreachable } from '@/services/api/errors';
import type { UserClient } from '@/services/client';
import type { Media, MediaSource } from './media';
import { withStallTimeout } from './transfer';

async function fetchBytes({ uri, headers }: MediaSource) {
  const reply = await withStallTimeout({}, ({ signal, onProgress }) =>
    axios.get<ArrayBuffer>(uri, {
      headers,
      signal,
      responseType: 'arraybuffer',
      validateStatus: null,
      onDownloadProgress: ({ loaded }) => onProgress(loaded),
    }),
  ).catch(() => Promise.reject(new Unreachable()));
  checkReply(reply);
  return new Uint8Array(reply.data);
}

const dataAddressOf = (key: string, content: Uint8Array) =>
  `data:${MEDIA_FORMATS[key.endsWith('.png') ? 'png' : 'jpg'].mime};base64,${fromByteArray(content)}`;

/** Brings a saved lesson's picture onto the device, and gives it as a data address, which any web view can show. */
export async function readKeptPicture({ library }: UserClient, key: string, bytes: number) {
  await library.media.open({ name: key, bytes });
  return dataAddressOf(key, await library.files.readRange(key, 0, bytes));
}

/** A picture that isn't among a saved lesson's `extraFiles`, as in a draft, is only fetched. */
export function pictureReader(client: UserClient, server: Media) {
  return async (key: string, extraFiles: LessonOutline['extraFiles'] = []) => {
    const bytes = extraFiles.find((file) => file.key === key)?.bytes;
    if (bytes) return readKeptPicture(client, key, bytes);
    return dataAddressOf(key, await client.withToken((token) => fetchBytes(server.source(key, token))));
  };
}
