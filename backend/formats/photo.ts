import { message } from '@pathlamp/locales/message';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { invalid, Refusal } from '../refusal';

/** A progressive image can't be read line by line, and so must fit in memory whole. */
const MAX_MEGAPIXELS = { plain: 120, progressive: 30 };
const MAX_WIDTH = 20_000;
const SMALL_MEGAPIXELS = { plain: 16, progressive: 4 };
const SHRINK = { fit: 'inside', withoutEnlargement: true } as const;

// Each upload is read once, and the cache would hold its deleted file open.
sharp.cache(false);
sharp.concurrency(1);

// One large photo at a time bounds the memory, and an ordinary one doesn't wait behind them.
const LANES = { small: pLimit(1), large: pLimit(1) };

const damaged = () => Promise.reject(invalid(message('media.errors.damagedImage')));

/** Encodes a photo again: upright, no larger than a screen needs, and without its location. */
export async function preparePhoto(file: string) {
  // Some phones write photos that draw a harmless warning.
  const photo = sharp(file, { failOn: 'error', limitInputPixels: false });
  const { width, height, isProgressive } = await photo.metadata().catch(damaged);
  const kind = isProgressive ? 'progressive' : 'plain';
  const megapixels = MAX_MEGAPIXELS[kind];
  if (width * height > megapixels * 1_000_000) {
    throw new Refusal(413, 'too_large', message('media.errors.tooManyPixels', { max: megapixels }));
  }
  if (width > MAX_WIDTH)
    throw new Refusal(413, 'too_large', message('media.errors.tooWide', { max: MAX_WIDTH }));
  return LANES[width * height > SMALL_MEGAPIXELS[kind] * 1_000_000 ? 'large' : 'small'](async () => {
    const full = await photo.autoOrient().resize(2048, 4096, SHRINK).toBuffer().catch(damaged);
    return { full, small: await sharp(full).resize(720, 1080, SHRINK).webp({ quality: 70 }).toBuffer() };
  });
}
