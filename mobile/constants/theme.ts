const light = {
  page: '#F2F1F1',
  card: '#FFFFFF',
  ink: '#171717',
  soft: '#525252',
  quiet: '#666666',
  line: '#E5E5E5',
  field: '#858585',
  accent: '#0F3460',
  'on-accent': '#FFFFFF',
  'accent-wash': '#E3EAF4',
  'gold-ink': '#7A5F1A',
  'gold-wash': '#FCF8EA',
  done: '#047857',
  'done-wash': '#F0FDF4',
  steady: '#1D4ED8',
  'steady-wash': '#EFF6FF',
  idle: '#92400E',
  'idle-wash': '#FEF3C7',
  danger: '#B91C1C',
  'danger-wash': '#FEF2F2',
};

const dark: typeof light = {
  page: '#0F172A',
  card: '#1F2937',
  ink: '#F1F5F9',
  soft: '#CBD5E1',
  quiet: '#94A3B8',
  line: '#374151',
  field: '#94A3B8',
  accent: '#D4AF37',
  'on-accent': '#1A1A2E',
  'accent-wash': '#293649',
  'gold-ink': '#D4AF37',
  'gold-wash': '#2F3234',
  done: '#6EE7B7',
  'done-wash': '#12372F',
  steady: '#93C5FD',
  'steady-wash': '#1B3152',
  idle: '#FCD34D',
  'idle-wash': '#3D3117',
  danger: '#FCA5A5',
  'danger-wash': '#421F26',
};

/** Only for the page of a lesson. */
const sepia: typeof light = {
  ...light,
  page: '#EFE5CE',
  card: '#F8F1E0',
  ink: '#3B2F1E',
  soft: '#574730',
  quiet: '#66553B',
  line: '#E2D5B8',
  field: '#8A7757',
  'accent-wash': '#EADFC4',
  'gold-wash': '#F1E6C8',
};

export const PALETTES = { light, dark, sepia };
export type PaletteName = keyof typeof PALETTES;

/** The same in every palette, since they sit on the header or on a cover. */
export const FIXED_COLORS = {
  white: '#FFFFFF',
  mist: '#CBD5E1',
  gold: '#D4AF37',
  cream: '#F5E6B8',
  night: '#1A1A2E',
  dusk: '#16213E',
  navy: '#0F3460',
  black: '#000000',
  glass: 'rgba(255,255,255,0.08)',
  'glass-strong': 'rgba(255,255,255,0.16)',
  scrim: 'rgba(8,12,24,0.62)',
};

export type ColorName = keyof typeof light | keyof typeof FIXED_COLORS;

export const TOPIC_GRADIENTS = {
  foundations: ['#0F3460', '#2A6F97'],
  baptism: ['#0B4F5C', '#2A9D8F'],
  leadership: ['#4A3813', '#A9842B'],
  theology: ['#2E2559', '#6B5CA5'],
  family: ['#6B2D3C', '#C06C5B'],
  other: ['#1F2937', '#52637A'],
} as const;

export type FontWeight = 400 | 500 | 600 | 700;

export const TYPE_SCALE = {
  title: { size: 32, leading: 40, weight: 700 },
  hero: { size: 26, leading: 32, weight: 700 },
  heading: { size: 22, leading: 28, weight: 700 },
  subhead: { size: 17, leading: 23, weight: 600 },
  strong: { size: 16, leading: 22, weight: 600 },
  body: { size: 16, leading: 24, weight: 400 },
  control: { size: 14, leading: 20, weight: 600 },
  small: { size: 14, leading: 20, weight: 400 },
  meta: { size: 13, leading: 18, weight: 500 },
  label: { size: 13, leading: 18, weight: 600 },
  tag: { size: 12, leading: 16, weight: 600 },
  tab: { size: 11, leading: 14, weight: 600 },
} as const satisfies Record<string, { size: number; leading: number; weight: FontWeight }>;

/** Large type grows less with the system's text size than small type does, so that a title's words stay whole. */
export function maxTextScale(size: number) {
  return 42 / size;
}

export const RADII = { tag: 8, input: 12, button: 14, card: 18, sheet: 24, dialog: 28 };

export const WIDTHS = { dialog: 480, reading: 680, page: 1180 };

/** From this width a side rail replaces the tab bar, and list and detail sit side by side. */
export const WIDE_FROM = 768;

/** At the ordinary text size. */
export const RAIL_WIDTH = 96;

export const CRAMPED_BELOW = 270;

/** On a shorter screen Sign-in's lamp moves beside the name, which keeps the form's buttons in view. */
export const TALL_FROM = 900;

export const CARD_SHADOW = { boxShadow: '0 2px 8px rgba(15, 23, 42, 0.07)' };

export const DOUBLE_TAP_MS = 400;

export const MOTION = {
  pressScale: 0.97,
  entranceMs: 220,
  staggerMs: 45,
  staggeredItems: 5,
  fold: [20, 120],
};
