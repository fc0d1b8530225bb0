import sharp from 'sharp';
import { invalid, Refusal } from '../refusal';

/** A progressive image can't be read line by line, and so must fit in memory whole. */
const MAX_MEGAPIXELS = { plain: 120, progressive: 30 };
const SHRINK = { fit: 'inside', withoutEnlargement: true } as const;

// Each upload is read once, and the cache would hold its deleted file open.
sharp.cache(false);

const damaged = () => Promise.reject(invalid('That image is damaged and can’t be opened.'));

/** Encodes a photo again: upright, no larger than a screen needs, and without its location. */
export async function preparePhoto(file: string) {
  // Some phones write photos that draw a harmless warning.
  const photo = sharp(file, { failOn: 'error', limitInputPixels: false });
  const { width, height, isProgressive } = await photo.metadata().catch(damaged);
  const megapixels = MAX_MEGAPIXELS[isProgressive ? 'progressive' : 'plain'];
  if (width * height > megapixels * 1_000_000) {
    throw new Refusal(
      413,
      'too_large',
      `That image is too large. Make it ${megapixels} megapixels or fewer.`,
    );
  }
  const full = await photo.autoOrient().resize(2048, 4096, SHRINK).toBuffer().catch(damaged);
  return { full, small: await sharp(full).resize(720, 1080, SHRINK).webp({ quality: 70 }).toBuffer() };
}
