import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import { isMediaExtension, MEDIA_FORMATS, type mediaApi, type UploadedMedia } from '@pathlamp/domain/media';
import { message } from '@pathlamp/locales/message';
import type { UserCall } from '../../context';
import { eraseMp4Location } from '../../formats/mp4';
import { preparePhoto } from '../../formats/photo';
import { smallCopyOf } from '../../platform/mediaStore';
import { markAttached } from '../../queries/media/media';
import { found, notFound, Refusal } from '../../refusal';
import { assertMayAttach } from '../permissions/permissions';
import { identifyMedia } from './mediaFormat';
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

export async function storeUpload(call: UploadCall, file: string) {
  const { extension, ...facts } = await identifyMedia(file);
  const key = `${randomUUID()}.${extension}`;
  if (facts.mediaType === 'video') await eraseMp4Location(file);
  if (facts.mediaType !== 'image') return keep(call, { key, ...facts }, { [key]: file });

  const { full, small } = await preparePhoto(file);
  return call.mediaStore.withScratchFile(async (smallFile) => {
    await writeFile(file, full);
    await writeFile(smallFile, small);
    return keep(call, { key, ...facts, bytes: full.length }, { [key]: file, [smallCopyOf(key)]: smallFile });
  });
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
  try {
    await assertMayAttach(call, key, churchId);
    return found(await markAttached(call.db, key), 'file');
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    throw new Refusal(404, 'file_not_found', gone);
  }
}
