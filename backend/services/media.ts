import { randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import {
  isMediaExtension,
  maxBytes,
  MEDIA_FORMATS,
  type MediaExtension,
  TOO_LARGE_MESSAGE,
  type UploadedMedia,
  WRONG_TYPE_MESSAGE,
} from '@pathlamp/domain/media';
import { fileTypeFromFile } from 'file-type';
import sharp from 'sharp';
import type { UserCall } from '../context';
import { insertMedia, selectMedia } from '../queries/media';
import { found, invalid, notFound, Refusal } from '../refusal';
import { assertMayAttach } from './permissions';

async function keep(call: UserCall, file: string, extension: MediaExtension): Promise<UploadedMedia> {
  const key = `${randomUUID()}.${extension}`;
  const media = { key, mediaType: MEDIA_FORMATS[extension].kind, bytes: (await stat(file)).size };
  await call.mediaStore.keep(file, key);
  await insertMedia(call.db, media, call.userId, call.now);
  return media;
}

export async function storeUpload(call: UserCall, file: string) {
  const extension = (await fileTypeFromFile(file))?.ext;
  if (!isMediaExtension(extension)) throw new Refusal(415, 'wrong_type', WRONG_TYPE_MESSAGE);
  const { kind } = MEDIA_FORMATS[extension];
  if ((await stat(file)).size > maxBytes(kind)) throw new Refusal(413, 'too_large', TOO_LARGE_MESSAGE);
  if (kind !== 'image') return keep(call, file, extension);

  // Encoding a photo again turns it upright and drops its location.
  return call.mediaStore.withScratchFile(async (upright) => {
    await sharp(file)
      .autoOrient()
      .toFile(upright)
      .catch(() => Promise.reject(invalid('That image is damaged and can’t be opened.')));
    return keep(call, upright, extension);
  });
}

export function locateMedia({ mediaStore }: UserCall, key: string) {
  const extension = key.split('.').at(-1);
  if (!isMediaExtension(extension)) throw notFound('File');
  return { file: mediaStore.pathOf(key), mime: MEDIA_FORMATS[extension].mime };
}

export async function attachableMedia(call: UserCall, key: string) {
  await assertMayAttach(call, key);
  return found(await selectMedia(call.db, key), 'File');
}
