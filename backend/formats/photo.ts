import { readFile } from 'node:fs/promises';
import { message } from '@pathlamp/locales/message';
import pLimit from 'p-limit';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { invalid, Refusal } from '../refusal';

/** A progressive image can't be read line by line, and so must fit in memory whole. */
const MAX_MEGAPIXELS = { plain: 120, progressive: 30 };
const MAX_WIDTH = 20_000;
const SMALL_MEGAPIXELS = { plain: 16, progressive: 4 };
export const SHRINK = { fit: 'inside', withoutEnlargement: true } as const;

// Each upload is read once, and the cache would hold its deleted file open.
sharp.cache(false);
sharp.concurrency(1);

// One large photo at a time bounds the memory, and an ordinary one doesn't wait behind them.
const LANES = { small: pLimit(1), large: pLimit(1) };

export const damaged = () => Promise.reject(invalid(message('media.errors.damagedImage')));

const SCREEN_GAMMA = 2.2;
const BACKINGS = { light: '#FFFFFF', dark: '#1A1A1A' };
export const PALE_FROM = 0.85;

/** A PNG may state how its tones are to be shown. Browsers follow that, and sharp would drop it. */
function applyStatedGamma(photo: Sharp, png: Buffer) {
  const head = png.subarray(0, png.indexOf('IDAT'));
  const at = head.indexOf('gAMA');
  if (at < 0 || head.includes('sRGB') || head.includes('iCCP')) return;
  const brightening = (png.readUInt32BE(at + 4) / 100_000) * SCREEN_GAMMA;
  const allowed = (gamma: number) => Math.min(3, Math.max(1, gamma));
  if (brightening === 0 || Math.abs(brightening - 1) < 0.05) return;
  photo.gamma(allowed(1 / brightening), allowed(brightening));
}

/** From 0 for black to 1 for white. */
export const lightnessOf = (red: number, green: number, blue: number) =>
  (0.3 * red + 0.59 * green + 0.11 * blue) / 255;

/** What is see-through gets a ground on which it can be read, whatever the colour of the page. */
async function backingFor(photo: Sharp) {
  const pixels = await photo.clone().resize(256, 256, SHRINK).toColourspace('srgb').raw().toBuffer();
  let [ink, light, clear] = [0, 0, 0];
  for (let at = 0; at < pixels.length; at += 4) {
    const [red = 0, green = 0, blue = 0, alpha = 0] = pixels.subarray(at, at + 4);
    ink += alpha;
    clear += 255 - alpha;
    light += alpha * lightnessOf(red, green, blue);
  }
  // A white screenshot with round corners is pale too, but is mostly solid.
  return light / ink > PALE_FROM && clear > ink ? BACKINGS.dark : BACKINGS.light;
}

/** The shares of a picture to cut off its left, top, right and bottom. */
export type Crop = number[];

function regionLeft(
  [left = 0, top = 0, right = 0, bottom = 0]: Crop,
  { width, height }: { width: number; height: number },
) {
  return {
    left: Math.floor(width * left),
    top: Math.floor(height * top),
    width: Math.max(1, Math.floor(width * (1 - left - right))),
    height: Math.max(1, Math.floor(height * (1 - top - bottom))),
  };
}

/** Refuses a picture that is too large to work on, and otherwise does the work when its turn comes. */
export async function withPhoto<Result>(
  file: string | Uint8Array,
  work: (photo: Sharp, facts: Metadata) => Promise<Result>,
) {
  // Some phones write photos that draw a harmless warning.
  const photo = sharp(file, { failOn: 'error', limitInputPixels: false });
  const facts = await photo.metadata().catch(damaged);
  const { width, height, isProgressive } = facts;
  const kind = isProgressive ? 'progressive' : 'plain';
  const megapixels = MAX_MEGAPIXELS[kind];
  if (width * height > megapixels * 1_000_000) {
    throw new Refusal(413, 'too_large', message('media.errors.tooManyPixels', { max: megapixels }));
  }
  if (width > MAX_WIDTH)
    throw new Refusal(413, 'too_large', message('media.errors.tooWide', { max: MAX_WIDTH }));
  return LANES[width * height > SMALL_MEGAPIXELS[kind] * 1_000_000 ? 'large' : 'small'](async () => {
    if (facts.format === 'png')
      applyStatedGamma(photo, typeof file === 'string' ? await readFile(file) : Buffer.from(file));
    return work(photo, facts);
  });
}

/** Encodes a picture again: upright, solid, no larger than a screen needs, and without its location. */
export function preparePhoto(file: string | Uint8Array, format: 'jpeg' | 'png', crop?: Crop) {
  return withPhoto(file, async (photo, { hasAlpha, autoOrient: upright }) => {
    if (hasAlpha) photo.flatten({ background: await backingFor(photo).catch(damaged) });
    photo.autoOrient();
    if (crop) photo.extract(regionLeft(crop, upright));
    const fitted = photo.resize(2048, 4096, SHRINK).toFormat(format);
    const { data: full, info } = await fitted.toBuffer({ resolveWithObject: true }).catch(damaged);
    const small = await sharp(full).resize(720, 1080, SHRINK).webp({ quality: 70 }).toBuffer();
    return { full, small, width: info.width, height: info.height };
  });
}
