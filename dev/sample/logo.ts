import sharp from 'sharp';

const EMBLEM = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 120 120" width="480" height="480">
  <path d="M60 6v22M52 14h16" stroke="#B8891F" stroke-width="5" stroke-linecap="round" />
  <path d="M60 26 96 58H87V84H33V58H24Z" fill="#14505C" />
  <path d="M51 84V66a9 9 0 0 1 18 0V84Z" fill="#F2D27A" />
  <g fill="none" stroke="#2E93A8" stroke-width="6" stroke-linecap="round">
    <path d="M12 97q12-9 24 0t24 0 24 0 24 0" />
    <path d="M24 111q12-9 24 0t24 0 24 0" />
  </g>
</svg>`;

/** Riverside Chapel's logo: a chapel above a river, on a see-through ground. */
export const drawLogo = () => sharp(Buffer.from(EMBLEM)).png().toBuffer();
