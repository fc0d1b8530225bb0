// A phone prints without running scripts and in its own fonts, so text is measured here, on the wide side.

const WIDTHS_IN_EMS: [RegExp, number][] = [
  [/\p{Mn}|\p{Cf}/u, 0],
  [/[ ijlI.,:;'’!|]/, 0.36],
  [/[ftr()/-]/, 0.46],
  [/[mwMW@%]/, 1.05],
  [/[a-zà-åç-ÿ0-9]/, 0.65],
  [/[жмфшщыюЖМФШЩЫЮ]/, 1.1],
  [/[\u0020-\u007E\u0370-\u04FF\u0590-\u06FF]/, 0.8],
  [/\p{Extended_Pictographic}/u, 1.4],
];
const ANY_OTHER = 1.1;

function emsOf(character: string) {
  return WIDTHS_IN_EMS.find(([pattern]) => pattern.test(character))?.[1] ?? ANY_OTHER;
}

/** The most lines that a text takes when it wraps at spaces, and inside any word too long for a line. */
export function lineCount(text: string, fontSize: number, width: number) {
  const room = width / fontSize;
  let lines = 1;
  let used = 0;
  for (const word of text.split(' ')) {
    const letters = Array.from(word, emsOf);
    if (used > 0 && letters.reduce((sum, ems) => sum + ems, used) > room) used = room;
    for (const ems of letters) {
      if (used + ems > room) [lines, used] = [lines + 1, 0];
      used += ems;
    }
    used += emsOf(' ');
  }
  return lines;
}

export interface TextBox {
  width: number;
  height: number;
  largest: number;
}

export const LEADING = 1.3;

/** The largest font size at which a text fits its box. */
export function fontSizeFor(text: string, { width, height, largest }: TextBox) {
  let size = largest;
  while (size > 1 && lineCount(text, size, width) * size * LEADING > height) size -= 1;
  return size;
}
