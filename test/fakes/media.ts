import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { MEDIA_FORMATS } from '@pathlamp/domain/media';
import { createMedia } from '../../mobile/services/media';

/** Media storage in memory, which hands out keys for the sample files and serves their bytes. */
export function createFakeMedia(origin) {
  const files = new Map();
  return {
    source: createMedia(origin).source,
    bytesAt: (uri) => files.get(uri.split('/').at(-1)),
    /** Stores a sample, and gives the fields that attach it to a lesson. */
    add(sample) {
      const extension = path.extname(sample).slice(1);
      const mediaKey = `${randomUUID()}.${extension}`;
      files.set(mediaKey, readFileSync(path.join(__dirname, '../media', sample)));
      return { mediaKey, mediaType: MEDIA_FORMATS[extension].kind, mediaBytes: files.get(mediaKey).length };
    },
  };
}
