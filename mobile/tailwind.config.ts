import type { Config } from 'tailwindcss';
import { FIXED_COLORS, PALETTES, RADII, TYPE_SCALE, WIDTHS } from './constants/theme';

function mapValues<Value, Mapped>(
  source: Record<string, Value>,
  map: (value: Value, name: string) => Mapped,
) {
  return Object.fromEntries(Object.entries(source).map(([name, value]) => [name, map(value, name)]));
}

const pixels = (size: number) => `${size}px`;
const rem = (size: number) => `${size / 16}rem`;
const SPACING_STEPS = Array.from({ length: 193 }, (_, half) => half / 2);

export default {
  content: ['./app/**/*.tsx', './components/**/*.tsx'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's typings are not a module
  presets: [require('nativewind/preset') as Config],
  darkMode: 'class',
  theme: {
    colors: {
      ...mapValues(PALETTES.light, (_color, name) => `var(--${name})`),
      ...FIXED_COLORS,
      transparent: 'transparent',
    },
    // Type is in rem and space in pixels, so that a browser's text size acts as a phone's does.
    fontSize: mapValues(TYPE_SCALE, ({ size, leading }): [string, string] => [rem(size), rem(leading)]),
    spacing: { px: '1px', ...Object.fromEntries(SPACING_STEPS.map((step) => [step, pixels(step * 4)])) },
    extend: { borderRadius: mapValues(RADII, pixels), maxWidth: mapValues(WIDTHS, pixels) },
  },
} satisfies Config;
