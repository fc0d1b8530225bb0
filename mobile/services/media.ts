import { locate } from '@pathlamp/domain/endpoint';
import { mediaApi } from '@pathlamp/domain/media';
import { mediaHeaders } from './mediaAccess';

export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

/** The backend's media storage. */
export interface Media {
  /** One stable address per file, since players and image caches key on it. */
  source: (key: string, token: string, size?: 'small') => MediaSource;
}

export function createMedia(origin: string): Media {
  return {
    source: (key, token, size) => ({
      uri: `${origin}/api${locate(mediaApi.download, { key }).url}${size ? `?size=${size}` : ''}`,
      headers: mediaHeaders(token),
    }),
  };
}
