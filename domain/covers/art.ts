/** From the top of the sky to the horizon, then from the farthest hill to the nearest thing. */
const PALETTES = {
  dawn: ['#0F2A52', '#2B6F96', '#E0BE85', '#4F7FA0', '#2B5C87', '#17406B', '#0C2244'],
  lagoon: ['#0C4F5C', '#289C8F', '#C4E8C2', '#2A8C86', '#1C7577', '#115C66', '#073440'],
  rose: ['#3D1A35', '#9E4459', '#EBA57E', '#A9565C', '#82394A', '#5E2638', '#341424'],
  gold: ['#30240F', '#85621F', '#E6C26A', '#A57C2B', '#77581D', '#4D3812', '#261B08'],
  meadow: ['#225C63', '#6BAE9A', '#E6E0B0', '#72A683', '#43845E', '#2B6846', '#153D2C'],
  violet: ['#150F2E', '#3A2A6B', '#A582C4', '#5E4B99', '#41337A', '#2C2259', '#171138'],
  mist: ['#26364D', '#66799A', '#E2CFBC', '#92A1B5', '#62778F', '#41546D', '#1D293D'],
  sunset: ['#24305E', '#A05A7A', '#F5B57F', '#96607F', '#654772', '#40365F', '#1F2147'],
  ember: ['#4A1D17', '#B5522B', '#F7C77E', '#C9763F', '#9C4E2B', '#6E311F', '#3A1812'],
} as const;

const LIGHT = '#FFF3D1';
const GLOW = '#F8D98A';

type Colors = Record<'far' | 'middle' | 'near' | 'ink', string>;

const shape = (outline: string, fill: string, opacity = 1) =>
  `<path d="${outline}" fill="${fill}" opacity="${opacity}"/>`;
const line = (course: string, color: string, width: number, opacity = 1) =>
  `<path d="${course}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" opacity="${opacity}"/>`;
const ring = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 1 ${2 * r} 0a${r} ${r} 0 1 1 ${-2 * r} 0`;
const put = (x: number, y: number, scale: number, drawing: string) =>
  `<g transform="translate(${x} ${y}) scale(${scale})">${drawing}</g>`;
const times = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

const sun = (x: number, y: number, r: number) =>
  [3.4, 2.3, 1.55].map((halo) => shape(ring(x, y, r * halo), LIGHT, 0.1)).join('') +
  shape(ring(x, y, r), LIGHT);
const stars = line(
  times(34, (n) => `M${(n * n * 37 + n * 91) % 480} ${6 + ((n * n * 13 + n * 29) % 85)}h.1`),
  LIGHT,
  1.2,
  0.7,
);
const hill = (y: number, swell: number, fill: string) =>
  shape(
    `M0 ${y}C80 ${y - swell} 160 ${y - swell} 250 ${y}S410 ${y + swell * 0.7} 480 ${y - swell / 3}V270H0Z`,
    fill,
  );
const mound = (y: number, fill: string) => shape(`M0 ${y + 44}Q240 ${y - 44} 480 ${y + 44}V270H0Z`, fill);
const water = (y: number, sunX: number, fill: string) =>
  shape(`M0 ${y}H480V270H0Z`, fill) +
  times(7, (n) =>
    line(
      `M${sunX - 20 - n * 5 + (n % 2) * 9} ${y + 6 + n * (6 + n)}h${32 + n * 10}`,
      LIGHT,
      2.4,
      0.75 - n * 0.08,
    ),
  );
const birds = (x: number, y: number, color: string) =>
  line(`M${x} ${y}q5-5 9 1q4-6 9-1m8-12q3-3 6 1q3-4 6-1`, color, 1.4);
const cypress = (x: number, y: number, scale: number, fill: string) =>
  put(x, y, scale, shape('M0-60C13-38 12-12 1-8V2H-1V-8C-12-12-13-38 0-60Z', fill));
const oak = (x: number, y: number, scale: number, fill: string) =>
  put(
    x,
    y,
    scale,
    shape(`M-4 3L-2-34H2L4 3Z${ring(0, -56, 27)}${ring(-26, -43, 19)}${ring(26, -43, 19)}`, fill),
  );
const person = (x: number, y: number, scale: number, fill: string) =>
  put(x, y, scale, shape(`M-10 3C-11-22-7-32 0-32S11-22 10 3Z${ring(0, -40, 7)}`, fill));
const sheep = (x: number, y: number, scale: number, ink: string) =>
  put(
    x,
    y,
    scale,
    line('M-5 4v7M5 4v7', ink, 2) +
      shape(ring(-5, 0, 6) + ring(0, -1, 7) + ring(5, 0, 6), LIGHT) +
      shape(ring(12, -3, 3.6), ink),
  );
const ear =
  line('M0 70V-30', GLOW, 1.4) +
  shape(
    `${times(5, (n) => `M0 ${-n * 8}q-9-2-9-12q8 2 9 12q1-10 9-12q0 10-9 12`)}M0-38q-5-8 0-15q5 7 0 15`,
    GLOW,
  );
const arch = (x: number, y: number, width: number, height: number) =>
  `M${x - width / 2} ${y}v${-height}a1 1 0 0 1 ${width} 0v${height}Z`;

/** Each keeps its subject in the middle, which is all that a square thumbnail shows. */
const SCENES = {
  path: ({ far, middle, near, ink }: Colors) => [
    stars,
    sun(240, 136, 26),
    hill(152, 14, far),
    hill(174, -16, middle),
    hill(214, 14, near),
    shape('M244 175c-30 10 36 18 38 40s-34 30-18 55H168c20-34 88-40 88-56s-46-28-12-39Z', GLOW),
    cypress(128, 222, 1.1, ink),
    cypress(150, 220, 0.75, ink),
    cypress(352, 214, 0.9, ink),
    birds(306, 84, ink),
  ],
  water: ({ far, middle, ink }: Colors) => [
    sun(240, 134, 25),
    shape('M0 108C90 92 120 158 204 162H284C360 152 380 100 480 104V170H0Z', far),
    water(161, 240, middle),
    shape('M0 178Q90 196 126 270H0ZM480 186Q384 200 352 270H480Z', ink),
    cypress(44, 196, 1.2, ink),
    cypress(72, 214, 0.9, ink),
    cypress(430, 202, 1, ink),
    line('M224 74q9-9 16 3q7-12 16-3', LIGHT, 2.2),
  ],
  cross: ({ far, middle, ink }: Colors) => [
    sun(240, 138, 44),
    hill(184, 20, far),
    hill(206, -16, middle),
    mound(196, ink),
    shape('M235 200V122H211V112H235V84H245V112H269V122H245V200Z', ink),
    birds(330, 92, ink),
  ],
  together: ({ far, near, ink }: Colors) => [
    stars,
    sun(240, 158, 40),
    hill(174, -16, far),
    mound(190, near),
    hill(250, 10, ink),
    oak(76, 214, 1, ink),
    times(6, (n) => person(172 + n * 27, 193, [0.9, 1.1, 0.72, 1.15, 1, 0.85][n] ?? 1, ink)),
  ],
  shepherd: ({ far, middle, near, ink }: Colors) => [
    sun(200, 122, 22),
    hill(146, 22, far),
    hill(178, -12, middle),
    hill(204, 10, near),
    oak(330, 208, 1.1, ink),
    person(240, 208, 1.05, ink),
    line('M258 210V160a5 5 0 0 1 10 0', ink, 2),
    sheep(198, 212, 1, ink),
    sheep(160, 228, 1.2, ink),
    sheep(122, 210, 0.85, ink),
    sheep(280, 230, 1.15, ink),
  ],
  book: ({ far, near, ink }: Colors) => [
    stars,
    [120, 84, 54].map((r) => shape(ring(240, 150, r), LIGHT, 0.09)).join(''),
    hill(186, 16, far),
    mound(192, near),
    shape('M240 50l4 22 18 4-18 4-4 26-4-26-18-4 18-4Z', LIGHT),
    shape('M164 142H316L326 204H252q-12 8-24 0H154Z', ink),
    shape('M239 140Q208 120 172 132L163 195Q206 184 239 200Z', LIGHT),
    shape('M241 140Q272 120 308 132L317 195Q274 184 241 200Z', GLOW),
    line(
      times(
        4,
        (n) => `M${182 - n} ${144 + n * 11}q24-6 ${46 + n} 5M${298 + n} ${144 + n * 11}q-24-6 ${-46 - n} 5`,
      ),
      near,
      1.5,
      0.45,
    ),
  ],
  home: ({ far, middle, near, ink }: Colors) => [
    stars,
    sun(340, 76, 13),
    hill(162, 12, far),
    hill(190, -8, middle),
    hill(228, 10, near),
    oak(140, 204, 0.95, near),
    cypress(322, 200, 1, near),
    shape('M200 200V136H190L240 94L262 112V98H272V121L290 136H280V200Z', ink),
    shape(
      `${arch(257, 200, 20, 36)}${ring(240, 122, 5)}${times(4, (n) => `M${212 + (n % 2) * 11} ${n < 2 ? 148 : 159}h9v9h-9Z`)}`,
      GLOW,
    ),
    shape('M247 200H267L296 232H238Z', GLOW, 0.3),
  ],
  boat: ({ far, near, ink }: Colors) => [
    stars,
    sun(292, 104, 18),
    hill(158, 18, far),
    water(170, 292, near),
    shape('M214 78Q250 130 252 186H214ZM209 96Q184 140 178 186H209Z', LIGHT),
    line('M211.5 74V192', ink, 2.5),
    shape('M166 191H260Q254 210 234 210H192Q172 210 166 191Z', ink),
    birds(104, 96, ink),
  ],
  harvest: ({ far, middle, near, ink }: Colors) => [
    sun(340, 128, 22),
    hill(140, -14, far),
    hill(160, 16, middle),
    hill(196, -14, near),
    times(7, (n) =>
      put(
        240,
        290,
        1.25,
        `<g transform="rotate(${(n - 3) * 13}) translate(0 ${n % 2 ? -88 : -68})">${ear}</g>`,
      ),
    ),
    hill(252, 10, ink),
    birds(110, 84, ink),
  ],
  mountains: ({ far, middle, near, ink }: Colors) => [
    sun(316, 98, 20),
    shape('M0 170L70 112L130 158L330 150L394 104L480 168V270H0Z', far),
    shape('M37 250L236 70L445 250Z', middle),
    shape('M236 70L445 250H280L246 150L254 120Z', near),
    shape('M236 70L272 101L254 97L244 110L230 96L202 101Z', LIGHT),
    hill(218, 16, near),
    hill(246, -14, ink),
    cypress(84, 256, 1.2, ink),
    cypress(110, 258, 0.85, ink),
    cypress(392, 244, 1.05, ink),
  ],
  chapel: ({ far, middle, near, ink }: Colors) => [
    stars,
    sun(170, 136, 20),
    hill(164, 14, far),
    hill(190, -12, middle),
    mound(200, near),
    cypress(316, 208, 1.1, ink),
    cypress(338, 210, 0.8, ink),
    shape('M196 206V160L225 138V108L240 76L255 108V138L284 160V206Z', ink),
    line('M240 78V58M233 65H247', ink, 2.5),
    shape(
      arch(240, 206, 18, 24) + arch(240, 130, 9, 11) + arch(212, 188, 8, 13) + arch(268, 188, 8, 13),
      GLOW,
    ),
    shape('M231 206H249L282 270H198Z', GLOW, 0.3),
  ],
  lighthouse: ({ far, near, ink }: Colors) => [
    stars,
    shape('M240 84L480 36V122ZM240 84L0 52V108Z', LIGHT, 0.2),
    hill(178, -10, far),
    water(186, 380, near),
    sun(240, 84, 9),
    shape('M230 98H250L258 198H222Z', LIGHT),
    shape('M228 122H252L253.5 140H226.5ZM225 160H255L256.5 178H223.5Z', far),
    shape(
      'M226 76L240 62L254 76ZM224 93H256V99H224ZM110 270L160 222L190 214L208 194H274L298 218L326 228L356 270Z',
      ink,
    ),
    line('M230 76V94M250 76V94', ink, 2),
  ],
};

export type CoverName = keyof typeof SCENES;
export type CoverPalette = keyof typeof PALETTES;

/** The colours that each scene has in the gallery. */
const GALLERY: Record<CoverName, CoverPalette> = {
  path: 'dawn',
  water: 'lagoon',
  cross: 'sunset',
  together: 'gold',
  shepherd: 'meadow',
  book: 'violet',
  home: 'rose',
  boat: 'mist',
  harvest: 'ember',
  mountains: 'lagoon',
  chapel: 'sunset',
  lighthouse: 'dawn',
};

export const COVER_NAMES = Object.keys(SCENES) as CoverName[];

/** A cover as SVG, 16 wide to 9 high. Each on one page needs its own `skyId`. */
export function drawCover(name: CoverName, palette = GALLERY[name], skyId = 'sky') {
  const [top, sky, horizon, far, middle, near, ink] = PALETTES[palette];
  const stops = [top, sky, horizon].map(
    (color, index) => `<stop offset="${index * 0.35}" stop-color="${color}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 480 270" preserveAspectRatio="xMidYMid slice"><defs><linearGradient id="${skyId}" x1="0" y1="0" x2="0" y2="1">${stops.join('')}</linearGradient></defs>${shape('M0 0H480V270H0Z', `url(#${skyId})`)}${SCENES[name]({ far, middle, near, ink }).join('')}</svg>`;
}

/** The scene and colours of a course that has no cover of its own. They never change. */
export function defaultCoverOf(courseId: string) {
  const seed = parseInt(courseId.slice(0, 8), 16);
  const palettes = Object.keys(PALETTES) as CoverPalette[];
  return {
    name: COVER_NAMES[seed % COVER_NAMES.length] ?? 'path',
    palette: palettes[Math.floor(seed / COVER_NAMES.length) % palettes.length],
  };
}
