import type { Config } from 'tailwindcss';
import { FIXED_COLORS, maxTextScale, PALETTES, RADII, TYPE_SCALE, WIDTHS } from './constants/theme';

function mapValues<Value, Mapped>(
  source: Record<string, Value>,
  map: (value: Value, name: string) => Mapped,
) {
  return Object.fromEntries(Object.entries(source).map(([name, value]) => [name, map(value, name)]));
}

const pixels = (size: number) => `${size}px`;
const SPACING_STEPS = Array.from({ length: 193 }, (_, half) => half / 2);

/** On a phone the `Text` primitive sets the ceiling. */
function scalable(length: number, maxScale: number) {
  const rem = `${length / 16}rem`;
  return process.env.NATIVEWIND_OS === 'web' ? `min(${rem}, ${pixels(Math.round(length * maxScale))})` : rem;
}

export default {
  content: ['./app/**/*.tsx', './components/**/*.tsx'],
  // The preset's typings are not a module.
  presets: [require('nativewind/preset') as Config],
  darkMode: 'class',
  theme: {
    colors: {
      ...mapValues(PALETTES.light, (_color, name) => `var(--${name})`),
      ...FIXED_COLORS,
      transparent: 'transparent',
      // Tailwind's reset takes the colour of placeholders from here.
      gray: { 400: 'var(--quiet)' },
    },
    // Type is in rem and space in pixels, so that a browser's text size acts as a phone's does.
    fontSize: mapValues(TYPE_SCALE, ({ size, leading }): [string, string] => [
      scalable(size, maxTextScale(size)),
      scalable(leading, maxTextScale(size)),
    ]),
    spacing: { px: '1px', ...Object.fromEntries(SPACING_STEPS.map((step) => [step, pixels(step * 4)])) },
    extend: { borderRadius: mapValues(RADII, pixels), maxWidth: mapValues(WIDTHS, pixels) },
  },
} satisfies Config;
