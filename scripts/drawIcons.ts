import path from 'node:path';
import sharp from 'sharp';
import { LAMP_PATHS } from '../mobile/constants/lamp';
import { FIXED_COLORS } from '../mobile/constants/theme';
import { APP_FOLDER } from './expo';

const { gold, night, navy, white } = FIXED_COLORS;

/** The lamp, taking up a share of a square of 100 units. */
function lamp(share: number, color = gold) {
  return `<g transform="translate(50 50) scale(${(share * 100) / 48}) translate(-24.5 -24)">
    <path d="${LAMP_PATHS.flame}" fill="${color}"/>
    <path d="${LAMP_PATHS.vessel}" fill="none" stroke="${color}" stroke-width="2.8" stroke-linecap="round" stroke-linejoin="round"/>
  </g>`;
}

function sky(cornerRadius = 0) {
  return `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${night}"/><stop offset="1" stop-color="${navy}"/></linearGradient>
    <rect width="100" height="100" rx="${cornerRadius}" fill="url(#sky)"/>`;
}

// Android crops an adaptive icon, and its splash icon, to a circle about two thirds as wide.
const PICTURES: [name: string, size: number, drawing: string][] = [
  ['assets/icon', 1024, sky() + lamp(0.68)],
  ['assets/adaptive-background', 1024, sky()],
  ['assets/adaptive-foreground', 1024, lamp(0.46)],
  ['assets/adaptive-monochrome', 1024, lamp(0.46, white)],
  ['assets/splash', 1024, lamp(0.62)],
  ['assets/favicon', 96, sky(22) + lamp(0.82)],
  ['public/icons/apple', 180, sky() + lamp(0.68)],
  ['public/icons/192', 192, sky(22) + lamp(0.68)],
  ['public/icons/512', 512, sky(22) + lamp(0.68)],
  ['public/icons/maskable', 512, sky() + lamp(0.56)],
];

for (const [name, size, drawing] of PICTURES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${drawing}</svg>`;
  await sharp(Buffer.from(svg)).toFile(path.join(APP_FOLDER, `${name}.png`));
}
