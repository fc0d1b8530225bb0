import sharp from 'sharp';
import { damaged, lightnessOf, PALE_FROM, SHRINK, withPhoto } from './photo';

/** Over 250 dots an inch at the largest size that is printed. */
const HEIGHT = 192;
const WIDEST = 4 * HEIGHT;
const MARGIN = 20;
/** Lettering needs more room at its ends, where the plate's corners are rounded. */
const WIDE_MARGIN = 32;
/** Leaves enough of a logo that is lost in wide margins. */
const WORKING_SIZE = 1200;

const GROUNDS = { light: '#FFFFFF', dark: '#16213E' };
const DARK_UNTIL = 0.25;
/** The share of a logo's outline that may be lost on white, such as a highlight. */
const PALE_ALLOWED = 0.1;
/** How far a jpg's noise takes a channel of one flat colour. */
const NOISE = 10;

/**
 * The ground for a see-through logo, and none for a solid one. Only its outline meets the ground, so a white cross
 * within a navy disc stands on white, and white lettering beside a gold emblem on night blue.
 */
function groundToAdd(pixels: Buffer, width: number) {
  const isClear = (at: number) => (pixels[at + 3] ?? 255) < 128;
  const meetsGround = (at: number) =>
    isClear(at - 4) || isClear(at + 4) || isClear(at - 4 * width) || isClear(at + 4 * width);
  let [outline, pale, dark] = [0, 0, 0];
  for (let at = 0; at < pixels.length; at += 4) {
    if (isClear(at) || !meetsGround(at)) continue;
    const lightness = lightnessOf(pixels[at] ?? 0, pixels[at + 1] ?? 0, pixels[at + 2] ?? 0);
    outline++;
    if (lightness > PALE_FROM) pale++;
    if (lightness < DARK_UNTIL) dark++;
  }
  if (outline === 0) return undefined;
  return pale > dark && pale > outline * PALE_ALLOWED ? GROUNDS.dark : GROUNDS.light;
}

/** The colour that a solid logo's corners share. A photo has none. */
function ownGround(pixels: Buffer, width: number) {
  const corners = [4 * (width - 1), pixels.length - 4 * width, pixels.length - 4];
  const [r = 0, g = 0, b = 0, alpha] = pixels;
  const alike = (at: number) =>
    [r, g, b].every((value, channel) => Math.abs(value - (pixels[at + channel] ?? 0)) <= NOISE);
  return alpha === 255 && corners.every(alike) ? { r, g, b } : undefined;
}

/** Makes any picture a small solid plate, from square to four times as wide, that reads on a dark header and on paper. */
export function prepareLogo(file: Uint8Array) {
  return withPhoto(file, async (photo) => {
    const { data, info } = await photo
      .autoOrient()
      .resize(WORKING_SIZE, WORKING_SIZE, SHRINK)
      .toColourspace('srgb')
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true })
      .catch(damaged);
    const size = { width: info.width, height: info.height };
    const ground = groundToAdd(data, size.width) ?? ownGround(data, size.width);
    const background = ground ?? GROUNDS.light;
    const solid = await sharp(data, { raw: { ...size, channels: 4 } })
      .flatten({ background })
      .raw()
      .toBuffer();

    const whole = sharp(solid, { raw: { ...size, channels: 3 } });
    // sharp can't trim what is under 3 pixels across.
    if (ground && Math.min(size.width, size.height) >= 3) whole.trim({ background, lineArt: true });
    const ink = await whole.png({ compressionLevel: 0 }).toBuffer({ resolveWithObject: true });

    const margin = ground ? MARGIN : 0;
    const height = HEIGHT - 2 * margin;
    const natural = Math.round((height * ink.info.width) / ink.info.height);
    const side = ground && natural > 1.5 * height ? WIDE_MARGIN : margin;
    const width = Math.min(WIDEST - 2 * side, Math.max(height, natural));
    const png = await sharp(ink.data)
      .resize(width, height, { fit: 'contain', background })
      .extend({ top: margin, bottom: margin, left: side, right: side, background })
      .png({ palette: true, effort: 4 })
      .toBuffer();
    return { png, aspect: (width + 2 * side) / HEIGHT };
  });
}
