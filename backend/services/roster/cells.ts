import { email } from '@pathlamp/domain/auth';
import { phone } from '@pathlamp/domain/churches';
import { cleanLine } from '@pathlamp/domain/fields';
import { personName } from '@pathlamp/domain/people';
import { foldName } from '@pathlamp/domain/people/identity';
import { type Message, message } from '@pathlamp/locales/message';

export const CELL_LENGTH = 1500;

/** What people type for "none". */
const NOTHING =
  /^(|0|\?+|#?n\/?a|null|none|no|unknown|no (e ?mail|phone|group)|no (tiene|hay|aplica)|ningun[oa]?|sin (correo|email|telefono|grupo)|s\/[nd])$/;

export const saysSomething = (text: string) => !NOTHING.test(foldName(text));

/** What bytes become under the wrong encoding, and what no name holds. */
const GARBLE =
  /[\uFFFD†‡ˆ‰‹›˜™ƒ¢£¤¥¦§¨©¬®¯°±²³µ¶¸¹¼½¾×÷]|[ÃÂÅÄ][\u0080-\u009F¡-¿‚„‘“”š]|\p{Ll}[ŽŠŒŸ]|\p{L}[–—]\p{Ll}|[À-ÿ]{5}/u;

export const isGarbled = (text: string) => GARBLE.test(text);

/** Central European and Turkish letters become Western ones, in places where Western names don't have them. */
const MISPLACED = /ñ(?![aeiouyáéíóú])|i[æè](?!\p{L})|è[aeiou]|ø[áí]|[áí]ø|õ(?!e)|\p{L}þ|þ[aei]|ý\p{L}/iu;

export const isMisread = (text: string) => isGarbled(text) || MISPLACED.test(text);

/** Whether it has a letter that may as well have been another, in a Central European or Turkish file. */
export const mayBeMisread = (text: string) => /[àãåæèêìïðòõøùûýþ]/iu.test(text);

export function problemWithName(name: string): Message | undefined {
  if (name === '') return message('roster.errors.noName');
  // Excel's plain CSV turns each letter that it lacks into a question mark.
  if (isGarbled(name) || (name.includes('?') && /^[\p{L}? .,'’-]+$/u.test(name)))
    return message('roster.errors.garbled');
  if (!/\p{L}/u.test(name) || /^(#|(grand |sub)?total(es)?\b)|\w@\w/i.test(name))
    return message('roster.errors.notAName');
  return personName.safeParse(name).error?.issues[0]?.message as Message | undefined;
}

/** The first address in a cell, which may hold several, or a name beside one. */
export function emailIn(cell: string) {
  const bracketed = /<([^<>]+)>/.exec(cell)?.[1];
  const [first = ''] = (bracketed ?? cell).trim().split(/[,;/\n]|(?<=@\S+)\s/);
  return email.safeParse(first.replace(/^mailto:/i, '')).data;
}

/** The first number in a cell, less its extension and the marks that make a spreadsheet keep it as text. */
export function phoneIn(cell: string) {
  const bare = cleanLine(cell.replace(/\n/g, ';')).replace(/^(="|')|"$/g, '');
  const [first = ''] = bare.split(/[,;/]| (?:or|o|y) |x|ext/i);
  // A slash may also follow an area code.
  return phone.safeParse(first.replace(/\D/g, '').length >= 7 ? first : bare).data;
}

export const isRoundedNumber = (cell: string) => /^\d([.,]\d+)?e\+?\d+$/i.test(cell);
