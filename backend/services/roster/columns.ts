import { foldName } from '@pathlamp/domain/people/identity';
import type { ColumnRole, RosterColumn } from '@pathlamp/domain/roster';
import type { SheetRow } from '../../formats/spreadsheet';

const ROWS_SEARCHED = 30;
const LABEL_LENGTH = 80;

/** Words that say which of several such columns this is. */
const QUALIFIERS =
  /\b(\d+|home|work|main|primary|secondary|other|alternate|personal|preferred|contact|members?|s|address(es)?|numbers?|num|no|value|optional|required|of|de|del|y|casa|trabajo|fijo|principal|secundario|otro|contacto|miembros?|direccion|numero|nro|opcional)\b/g;

// Each must match whole, so that "Emergency phone", "Group leader" and "Blood group" are left alone.
const HEADINGS: [ColumnRole, RegExp][] = [
  [
    'name',
    /^((full |display |person )?names?|person|people|personas?|nombres?( completo| apellidos?)?|apellidos? nombres?)$/,
  ],
  ['firstName', /^((first|given|christian|fore)( ?names?)?|fname|(primer |segundo )nombre|nombre pila)$/],
  [
    'lastName',
    /^(last( ?names?)?|family ?name|surnames?|lname|(name )?suffix|(primer |segundo )?apellidos?( [mp]aterno)?)$/,
  ],
  ['email', /^((e ?)?mails?|correos?( e| electronicos?)?)$/],
  ['phone', /^((mobile|cell|(tele)?phones?|tel|tlf|telefonos?|movil|celular|cel|whats ?app) ?){1,3}$/],
  ['groups', /^((small|life|cell|connect|house|growth|community|study) ?)?groups?( names?)?$/],
  ['groups', /^(nombre )?(grupos?( pequenos?| vida| hogar| celular| crecimiento)?|celulas?)$/],
];

/** It heads the names only if nothing else does, since it is also a Yes or No column, and a status. */
const isMember = (cell: string | number) => /^(members?|miembros?)$/i.test(String(cell).trim());

function roleOf(heading: string | number): ColumnRole {
  const spaced = String(heading)
    .slice(0, LABEL_LENGTH)
    .replace(/(\p{Ll})([\p{Lu}\d])/gu, '$1 $2');
  const words = foldName(spaced).replace(/[^\p{L}\d]+/gu, ' ');
  const essence = words.replace(QUALIFIERS, '').replace(/ +/g, ' ').trim();
  return HEADINGS.find(([, pattern]) => pattern.test(essence))?.[0] ?? 'ignored';
}

function rolesOf(cells: SheetRow['cells']) {
  const roles = cells.map(roleOf);
  if (roles.includes('name') || roles.includes('firstName')) return roles;
  const member = cells.findIndex(isMember);
  const followsAName = cells
    .slice(0, member)
    .some((cell, place) => roles[place] === 'ignored' && /\p{L}{3}/u.test(String(cell)));
  return roles.map((role, place) => (place === member && !followsAName ? 'name' : role));
}

export const isMobile = (heading: string) => /mobile|cel|movil|whats/.test(foldName(heading));

const looksLikeEmail = (text: string) => text.length < 255 && /^[^\s@]+@[^\s@]+$/.test(text);
const looksLikePhone = (text: string) =>
  /^\+?[\d ().-]{9,25}$/.test(text) && !/^(\d{4}[.-]\d\d?[.-]\d\d?|\d\d?[.-]\d\d?[.-]\d{4})$/.test(text);

/** How many kinds of column a row names. A row of people names none, even if one of them is in "Group 1". */
export function headingScore(cells: SheetRow['cells']) {
  const texts = cells.map((cell) => String(cell).trim());
  if (texts.some((text) => looksLikeEmail(text) || looksLikePhone(text))) return 0;
  const roles = new Set(rolesOf(texts).filter((role) => role !== 'ignored'));
  return roles.size === 1 && roles.has('groups') ? 0 : roles.size;
}

export function findHeadings(rows: SheetRow[]) {
  const scores = rows.slice(0, ROWS_SEARCHED).map(({ cells }) => headingScore(cells));
  const score = Math.max(0, ...scores);
  return { score, headings: score > 0 ? rows[scores.indexOf(score)] : undefined };
}

export function columnsByHeading({ cells }: SheetRow): RosterColumn[] {
  return rolesOf(cells).map((role, place) => ({
    label: String(cells[place]).trim().slice(0, LABEL_LENGTH),
    role,
  }));
}

/** It never guesses groups, since an unnamed column of words may as well hold medical notes. */
export function columnsByContent(rows: SheetRow[]): RosterColumn[] {
  const sample = rows.slice(0, ROWS_SEARCHED);
  const columns = Array.from({ length: Math.max(...sample.map(({ cells }) => cells.length)) }, (_, index) =>
    sample.map(({ cells }) => String(cells[index] ?? '').trim()).filter(Boolean),
  );
  const mostly = (index: number, test: (text: string) => boolean) =>
    2 * (columns[index]?.filter(test).length ?? 0) > (columns[index]?.length ?? 0);
  const first = columns.findIndex((_, index) =>
    mostly(index, (text) => /\p{L}/u.test(text) && !looksLikeEmail(text)),
  );
  const apart = [first, first + 1].every((index) =>
    mostly(index, (text) => /^[\p{L}\p{M}'’-]+$/u.test(text)),
  );

  function roleAt(index: number): ColumnRole {
    if (index === first) return apart ? 'firstName' : 'name';
    if (apart && index === first + 1) return 'lastName';
    if (mostly(index, looksLikeEmail)) return 'email';
    return mostly(index, looksLikePhone) ? 'phone' : 'ignored';
  }
  return columns.map(([value = ''], index) => ({ label: value.slice(0, LABEL_LENGTH), role: roleAt(index) }));
}
