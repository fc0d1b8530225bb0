import * as z from 'zod';

/** Counts characters, not UTF-16 units. */
export function characterCount(text: string) {
  return Array.from(text).length;
}

// Joiners (U+200C, U+200D) are kept: Persian, Indic scripts and emoji need them.
const INVISIBLE = /(?!\s)\p{Cc}|\p{Cs}|[\u00AD\u200B\u2060\uFEFF\u202A-\u202E\u2066-\u2069]/gu;

function cleanParagraphs(text: string) {
  return text
    .replace(INVISIBLE, '')
    .replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .normalize('NFC')
    .trim();
}

export function cleanLine(text: string) {
  return cleanParagraphs(text).replace(/\n+/g, ' ');
}

interface Length {
  min?: number;
  max: number;
}

function typedText(clean: (text: string) => string) {
  return (label: string, { min = 0, max }: Length) =>
    z
      .string({
        error: ({ input }) => (input === undefined ? `${label} is required.` : `${label} must be text.`),
      })
      .overwrite(clean)
      .refine(
        (text) => characterCount(text) >= min,
        min === 1 ? `${label} is required.` : `${label} needs at least ${min} characters.`,
      )
      .refine((text) => characterCount(text) <= max, `${label} can have at most ${max} characters.`)
      .meta({ minLength: min, maxLength: max });
}

/** One line as a person types or pastes it. */
export const line = typedText(cleanLine);
/** Plain text that keeps its line breaks. */
export const paragraphs = typedText(cleanParagraphs);
/** Kept as typed, but for the several ways in which keyboards encode one accent. */
export const secret = typedText((text) => text.normalize('NFC'));

export const id = z.guid().toLowerCase();

export const version = z.int32().min(1);

export const cursor = z.string().max(1000).optional();

export const noInput = z.object({});
