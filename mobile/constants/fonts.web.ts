import latinExtended from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import latin from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import type { TextStyle } from 'react-native';
import type { FontWeight } from './theme';

function fontFace(file: string, range: string) {
  return `@font-face { font-family: Inter; font-weight: 100 900; font-display: swap; src: url("${file}"); unicode-range: ${range}; }`;
}

/** One small file holds every weight. Other scripts use the system's fonts. */
export const FONT_FACES =
  fontFace(latinExtended, 'U+0100-02FF, U+1E00-1E9F') +
  fontFace(latin, 'U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC');

const sheet = document.createElement('style');
sheet.textContent = FONT_FACES;
document.head.append(sheet);

export function fontFor(weight: FontWeight): TextStyle {
  return { fontFamily: 'Inter, system-ui, sans-serif', fontWeight: weight };
}

export function useFontsSettled() {
  return true;
}
