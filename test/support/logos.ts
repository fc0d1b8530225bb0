import sharp from 'sharp';
import { formWith } from './world';

/** A see-through PNG of these SVG shapes. */
export const drawn = (width, height, shapes) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`,
    ),
  )
    .png()
    .toBuffer();

export const aDisc = (colour = '#14505C') =>
  drawn(300, 300, `<circle cx="150" cy="150" r="100" fill="${colour}"/>`);

/** A gold emblem beside white lettering, as a church makes for a dark website. */
export const aPaleBanner = () =>
  drawn(
    1400,
    300,
    `<circle cx="150" cy="150" r="110" fill="#D4AF37"/><path d="M150 80v140M105 128h90" stroke="#16213E" stroke-width="22"/>
     <text x="300" y="205" font-size="160" font-family="serif" fill="white">Riverside</text>`,
  );

export const sendLogo = (person, church, bytes, replaces = '') =>
  person.send('POST', `/churches/${church.id}/logo?replaces=${replaces}`, formWith(bytes, 'logo.png'));

export const addLogo = async (church, bytes) => (await sendLogo(church.admin, church, bytes)).body;
