import { type FieldName, type Message, message } from '@pathlamp/locales/message';
import * as z from './zod';

/** Counts characters, not UTF-16 units. */
export function characterCount(text: string) {
  return Array.from(text).length;
}

export function shortened(text: string, max: number) {
  const characters = Array.from(text);
  return characters.length > max
    ? `${characters
        .slice(0, max - 1)
        .join('')
        .trimEnd()}…`
    : text;
}

// Joiners (U+200C, U+200D) are kept: Persian, Indic scripts and emoji need them.
const INVISIBLE = /(?!\s)\p{Cc}|\p{Cs}|[\u00AD\u200B\u2060\uFEFF\u202A-\u202E\u2066-\u2069]/gu;

// Anything but spaces, joiners, marks with no letter under them, and the characters that are drawn as a blank.
const VISIBLE = /[^\s\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800\u{1D159}]/u;

/** Normalising takes the square of a pile of accents, so a pile that no language has is done in parts. */
function composed(text: string) {
  return text.replace(/\P{M}*\p{M}{0,30}/gu, (part) => part.normalize('NFC'));
}

function cleanParagraphs(text: string) {
  const spaced = text
    .replace(INVISIBLE, '')
    .replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n');
  return VISIBLE.test(spaced) ? composed(spaced).trim() : '';
}

export function cleanLine(text: string) {
  return cleanParagraphs(text).replace(/\n+/g, ' ');
}

/** Text before it is cleaned. It leaves room for stray spaces and loose accents, and refuses more without reading it. */
export function rawText(max: number, tooLong: Message, notText: z.core.$ZodStringParams['error'] = tooLong) {
  return z
    .string({ error: notText })
    .refine((text) => text.length <= 4 * max + 500, { error: tooLong, abort: true });
}

/** A list whose length is checked before its items are. */
export function listOf<Item extends z.ZodType>(
  item: Item,
  max: number,
  messages: { tooMany?: Message; empty?: Message } = {},
) {
  return z.preprocess(
    (sent: z.input<Item>[]) => (Array.isArray(sent) ? sent.slice(0, max + 1) : sent),
    z
      .array(item)
      .min(messages.empty ? 1 : 0, messages.empty)
      .max(max, messages.tooMany),
  );
}

interface Length {
  min?: number;
  max: number;
}

function typedText(clean: (text: string) => string) {
  return (field: FieldName, { min = 0, max }: Length) =>
    rawText(max, message(`fields.${field}.tooLong`, { max }), ({ input }) =>
      message(`fields.${field}.${input === undefined ? 'required' : 'notText'}`),
    )
      .overwrite(clean)
      .refine(
        (text) => characterCount(text) >= min,
        message(`fields.${field}.${min === 1 ? 'required' : 'tooShort'}`, { min }),
      )
      .refine((text) => characterCount(text) <= max, message(`fields.${field}.tooLong`, { max }))
      .meta({ minLength: min, maxLength: max });
}

/** One line as a person types or pastes it. */
export const line = typedText(cleanLine);
/** Plain text that keeps its line breaks. */
export const paragraphs = typedText(cleanParagraphs);
/** Kept as typed, but for the several ways in which keyboards encode one accent. */
export const secret = typedText((text) => text.normalize('NFC'));

export const id = z.guid().toLowerCase();

/** Ids with commas between them, as a query carries them. */
export const idList = (most: number) =>
  z
    .string()
    .max(most * 37, { abort: true })
    .refine((list) => list.split(',').every((each) => id.safeParse(each).success));

export const version = z.int32().min(1);

export const cursor = z.string().max(1000).optional();

export const noInput = z.object({});

/** A line as the caller was shown it, for a `replaces`. It is only compared, so it isn't tidied. */
export const asStored = rawText(80, message('request.errors.unreadable'));
