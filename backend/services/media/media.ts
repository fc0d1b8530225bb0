import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import { isMediaExtension, MEDIA_FORMATS, type mediaApi, type UploadedMedia } from '@pathlamp/domain/media';
import { message } from '@pathlamp/locales/message';
import type { UserCall } from '../../context';
import { eraseMp4Location } from '../../formats/mp4';
import { type Crop, preparePhoto } from '../../formats/photo';
import { smallCopyOf } from '../../platform/mediaStore';
import { markAttached } from '../../queries/media/media';
import { notFound, Refusal } from '../../refusal';
import { mayAttach } from '../permissions/permissions';
import { assertPlausible } from './mediaFormat';
import { discardUpload, registerMedia, type UploadCall } from './mediaStorage';

/** `files` maps each name in the store to the scratch file that takes it. */
async function keep(call: UploadCall, media: UploadedMedia, files: Record<string, string>) {
  await registerMedia(call, media);
  try {
    for (const [name, file] of Object.entries(files)) await call.mediaStore.keep(file, name);
  } catch (error) {
    await discardUpload(call, media);
    throw error;
  }
  return media;
}

/** Stores a picture in the format that its key names. */
export async function storePicture(call: UploadCall, key: string, source: string | Uint8Array, crop?: Crop) {
  const { mediaStore } = call;
  const { full, small, ...size } = await preparePhoto(source, key.endsWith('.jpg') ? 'jpeg' : 'png', crop);
  const media = {
    key,
    mediaType: 'image',
    bytes: full.length,
    durationSec: null,
    playsEverywhere: true,
    ...size,
  } as const;
  return mediaStore.withScratchFile((fullFile) =>
    mediaStore.withScratchFile(async (smallFile) => {
      await writeFile(fullFile, full);
      await writeFile(smallFile, small);
      return keep(call, media, { [key]: fullFile, [smallCopyOf(key)]: smallFile });
    }),
  );
}

export async function storeUpload(call: UploadCall, file: string) {
  const label = await assertPlausible(file);
  if (label === 'jpg' || label === 'png') return storePicture(call, `${randomUUID()}.${label}`, file);
  const { extension, ...facts } = await call.workers.run('identifyMedia', file);
  const key = `${randomUUID()}.${extension}`;
  if (label !== 'pdf' && extension !== 'mp3') await eraseMp4Location(file);
  return keep(call, { key, ...facts }, { [key]: file });
}

export function locateMedia(
  { mediaStore }: UserCall,
  { key, size }: ParsedInputOf<typeof mediaApi.download>,
) {
  const extension = key.split('.').at(-1);
  if (!isMediaExtension(extension)) throw notFound('file');
  const { kind, mime } = MEDIA_FORMATS[extension];
  return size && kind === 'image'
    ? { file: mediaStore.pathOf(smallCopyOf(key)), mime: 'image/webp' }
    : { file: mediaStore.pathOf(key), mime };
}

/** Someone else's file is refused in the same words as one that an old draft has outlived. */
export async function attachMedia(
  call: UserCall,
  key: string,
  churchId: string | null,
  gone = message('media.errors.gone'),
) {
  const media = (await mayAttach(call, key, churchId)) && (await markAttached(call.db, key));
  if (!media) throw new Refusal(404, 'file_not_found', gone);
  return media;
}
