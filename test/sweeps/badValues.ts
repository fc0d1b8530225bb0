import fc from 'fast-check';

const NOBODY = '00000000-0000-4000-8000-000000000000';

const TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b c',
  'a\0b@example.org',
  'abc\ud800',
  '%_\\',
  `'";--`,
  '!&|:*(',
  '__proto__',
  '../..',
  'é'.repeat(3000),
];
const DATES = [
  '0000-01-01',
  '0000-01-01T00:00:00Z',
  '9999-12-31',
  '9999-12-31T23:59:59-23:59',
  '2027-02-30',
  '2027-01-01T00:00:00+23:59',
];
const NUMBERS = [0, -1, 0.5, 2 ** 31 - 1, 2 ** 31, 2 ** 53 - 1, 1e308, -1e308, 5e-324];
const IDS = [NOBODY, `${NOBODY}.exe`, `${NOBODY}.mp4`, NOBODY.slice(1)];
const SHAPES = [undefined, null, true, [], [null], [NOBODY, NOBODY], [[9, 1]], [{}], {}, { toString: 1 }];

const BAD_VALUES = [
  ...TEXTS,
  ...DATES,
  ...NUMBERS,
  ...IDS,
  ...SHAPES,
  ...fc.sample(fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' })), 8),
];

const KEY_PARTS = [1, 2 ** 53 - 1, 'a\0', '0000-01-01T00:00:00Z'];
const SORT_KEYS = KEY_PARTS.flatMap((first) => [[first], ...KEY_PARTS.map((second) => [first, second])]);

/** Well-formed cursors whose sort keys no row could have. */
export const FORGED_CURSORS = [
  null,
  {},
  [],
  ...SORT_KEYS.flatMap((key) => [
    [...key, NOBODY],
    [...key, NOBODY, NOBODY],
  ]),
].map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));

export const BROKEN_BODIES = [
  '{"a":',
  '[]',
  'null',
  '\0',
  '{"__proto__":{"x":1}}',
  `${'{"a":'.repeat(20_000)}1${'}'.repeat(20_000)}`,
];

export const BAD_HEADERS = [
  { 'Content-Type': 'application/json; charset=klingon' },
  { 'Content-Type': 'multipart/form-data; boundary=x' },
  { 'Content-Type': 'application/x-www-form-urlencoded' },
  { 'Content-Encoding': 'gzip' },
  { 'Idempotency-Key': 'ÿ'.repeat(200) },
  { 'Idempotency-Key': 'k'.repeat(5000) },
  { Authorization: 'Bearer %00.ÿ.', Cookie: 'pathlamp_media=%E0%A4%A' },
  { Range: 'bytes=99999999999999999999-' },
  { 'If-Match': '"other"' },
];

/** The value with each part in turn, at any depth, swapped for each bad value. */
export function* spoil(value) {
  yield* BAD_VALUES;
  if (typeof value !== 'object' || value === null) return;
  if (Array.isArray(value)) yield [...value, ...value];
  for (const [key, part] of Object.entries(value)) {
    for (const bad of spoil(part))
      yield Array.isArray(value) ? value.with(Number(key), bad) : { ...value, [key]: bad };
  }
}
