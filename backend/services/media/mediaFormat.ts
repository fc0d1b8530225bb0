import { stat } from 'node:fs/promises';
import {
  isMediaExtension,
  maxBytes,
  type MediaKind,
  TOO_LARGE_MESSAGE,
  WRONG_TYPE_MESSAGE,
} from '@pathlamp/domain/media';
import { fileTypeFromFile } from 'file-type';
import { Refusal } from '../../refusal';

export const MP4_FAMILY = ['mp4', 'm4v', 'mov', 'm4a', '3gp'];

export const wrongType = () => new Refusal(415, 'wrong_type', WRONG_TYPE_MESSAGE);

/** What a file's first bytes say that it is, as an extension. */
export const labelOf = async (file: string) => (await fileTypeFromFile(file))?.ext;

export async function sizeWithinLimit(file: string, kind: MediaKind) {
  const { size } = await stat(file);
  if (size > maxBytes(kind)) throw new Refusal(413, 'too_large', TOO_LARGE_MESSAGE);
  return size;
}

/** Refuses a file that can't be allowed however it goes on, so it also serves for one that is still arriving. */
export async function assertPlausible(file: string) {
  const label = await labelOf(file);
  const mayBeVideo = label !== 'm4a' && MP4_FAMILY.includes(label ?? '');
  if (label && !mayBeVideo && !isMediaExtension(label)) throw wrongType();
  await sizeWithinLimit(file, mayBeVideo ? 'video' : 'audio');
  return label;
}
