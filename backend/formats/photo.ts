import sharp from 'sharp';
import { invalid, Refusal } from '../refusal';

const MAX_MEGAPIXELS = 120;
const SHRINK = { fit: 'inside', withoutEnlargement: true } as const;

// Each upload is read once, and the cache would hold its deleted file open.
sharp.cache(false);

const damaged = () => Promise.reject(invalid('That image is damaged and can’t be opened.'));

/** Encodes a photo again: upright, no larger than a screen needs, and without its location. */
export async function preparePhoto(file: string) {
  // Some phones write photos that draw a harmless warning.
  const photo = sharp(file, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await photo.metadata().catch(damaged);
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw new Refusal(413, 'too_large', `An image can have up to ${MAX_MEGAPIXELS} megapixels.`);
  }
  const full = await photo.autoOrient().resize(2048, 4096, SHRINK).toBuffer().catch(damaged);
  return { full, small: await sharp(full).resize(720, 1080, SHRINK).webp({ quality: 70 }).toBuffer() };
}
