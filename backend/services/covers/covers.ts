import { randomUUID } from 'node:crypto';
import { type CoverName, drawCover } from '@pathlamp/domain/covers/art';
import sharp from 'sharp';
import type { UserCall } from '../../context';
import { storePicture } from '../media/media';

/** Makes it 1600 by 900. */
const DOTS_PER_INCH = 240;

export async function takeCover(call: UserCall, { name }: { name: CoverName }) {
  const drawn = await sharp(Buffer.from(drawCover(name)), { density: DOTS_PER_INCH })
    .removeAlpha()
    .png()
    .toBuffer();
  return storePicture(call, `${randomUUID()}.jpg`, drawn);
}
