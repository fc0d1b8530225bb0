import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { isPlayable, MEDIA_FORMATS } from '@pathlamp/domain/media';
import { createMedia } from '../../mobile/services/media/media';

const SAMPLES = { image: 'image.jpg', video: 'video-4s.mp4', audio: 'audio-4s.mp3', pdf: 'one-page.pdf' };

const sampleBytes = (sample) => readFileSync(path.join(__dirname, '../media', sample));

/** Media storage in memory, which hands out keys for the sample files and serves their bytes. */
export function createFakeMedia(origin) {
  const files = new Map();
  return {
    source: createMedia(origin).source,
    async upload({ name, kind, bytes }, _token, { onProgress }) {
      const key = `${randomUUID()}${path.extname(name).toLowerCase()}`;
      files.set(key, sampleBytes(SAMPLES[kind]));
      onProgress?.(bytes);
      return { key, mediaType: kind, bytes, durationSec: isPlayable(kind) ? 4 : null, playsEverywhere: true };
    },
    bytesAt: (uri) => files.get(uri.split('/').at(-1)),
    /** Stores a sample, and gives the fields that attach it to a lesson. */
    add(sample) {
      const extension = path.extname(sample).slice(1);
      const mediaKey = `${randomUUID()}.${extension}`;
      files.set(mediaKey, sampleBytes(sample));
      return { mediaKey, mediaType: MEDIA_FORMATS[extension].kind, mediaBytes: files.get(mediaKey).length };
    },
  };
}
