/** The values of an `ol`'s `type`, under the names that CSS gives them. */
export const LIST_TYPES = {
  decimal: '1',
  'lower-alpha': 'a',
  'lower-latin': 'a',
  'upper-alpha': 'A',
  'upper-latin': 'A',
  'lower-roman': 'i',
  'upper-roman': 'I',
} as const;

export interface Numbering {
  type: (typeof LIST_TYPES)[keyof typeof LIST_TYPES];
  number: number;
}

const ROMAN = {
  m: 1000,
  cm: 900,
  d: 500,
  cd: 400,
  c: 100,
  xc: 90,
  l: 50,
  xl: 40,
  x: 10,
  ix: 9,
  v: 5,
  iv: 4,
  i: 1,
};

export function romanOf(number: number) {
  let [rest, written] = [number, ''];
  for (const [letters, value] of Object.entries(ROMAN)) {
    written += letters.repeat(Math.floor(rest / value));
    rest %= value;
  }
  return written;
}

function romanValue(letters: string) {
  const parts = letters.match(/cm|cd|xc|xl|ix|iv|[mdclxvi]/g) ?? [];
  const value = parts.map((part) => ROMAN[part as keyof typeof ROMAN]).reduce((sum, part) => sum + part, 0);
  return romanOf(value) === letters ? value : undefined;
}

/** Reads a marker such as “6.”, “(b)” or “IV.”. Whether “i.” is a letter depends on the item before it. */
export function readMarker(marker: string, before: Numbering | undefined): Numbering | undefined {
  const label = /^\(?(\d{1,6}|[a-z]{1,9}(?=[.)])|[A-Z]{1,9}(?=[.)]))[.)]?$/.exec(marker)?.[1];
  if (!label) return undefined;
  if (/\d/.test(label)) return { type: '1', number: Number(label) };
  const letters = label.toLowerCase();
  const small = letters === label;
  const place = letters.length === 1 ? parseInt(letters, 36) - 9 : undefined;
  const roman = romanValue(letters);
  const asLetter: Numbering[] = place ? [{ type: small ? 'a' : 'A', number: place }] : [];
  const asRoman: Numbering[] = roman ? [{ type: small ? 'i' : 'I', number: roman }] : [];
  const readings = roman === 1 ? [...asRoman, ...asLetter] : [...asLetter, ...asRoman];
  return (
    readings.find(({ type, number }) => type === before?.type && number === before.number + 1) ?? readings[0]
  );
}
