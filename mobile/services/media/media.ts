import { locate } from '@pathlamp/domain/endpoint';
import { mediaApi, type UploadedMedia } from '@pathlamp/domain/media';
import { checkReply, Unreachable } from '@/services/api/errors';
import { bearer, inOwnLanguage } from '@/services/api/httpApi';
import { mediaHeaders } from './mediaAccess';
import type { PickedFile } from './pickDocument';
import { sendFile } from './sendFile';
import { type TransferOptions, withStallTimeout } from './transfer';

export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

/** The backend's media storage. */
export interface Media {
  /** One stable address per file, since players and image caches key on it. */
  source: (key: string, token: string, size?: 'small') => MediaSource;
  /** Rejects with `Unreachable`, `Refused` or `Cancelled`. */
  upload: (file: PickedFile, token: string, options: TransferOptions) => Promise<UploadedMedia>;
}

export function createMedia(origin: string): Media {
  return {
    source: (key, token, size) => ({
      uri: `${origin}/api${locate(mediaApi.download, { key }).url}${size ? `?size=${size}` : ''}`,
      headers: mediaHeaders(token),
    }),
    async upload(file, token, options) {
      const target = {
        url: `${origin}/api${mediaApi.upload.path}`,
        headers: { ...bearer(token), ...inOwnLanguage() },
      };
      const reply = await withStallTimeout(options, (transfer) =>
        sendFile(file, { ...target, ...transfer }).catch(() => Promise.reject(new Unreachable())),
      );
      checkReply(reply);
      return reply.data as UploadedMedia;
    },
  };
}
