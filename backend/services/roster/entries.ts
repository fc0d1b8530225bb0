import { cleanLine } from '@pathlamp/domain/fields';
import { groupFields } from '@pathlamp/domain/groups';
import { MAX_GROUPS_EACH } from '@pathlamp/domain/people';
import { foldName, type Identity } from '@pathlamp/domain/people/identity';
import type { ColumnRole, Mend, RosterChoices, RosterColumn } from '@pathlamp/domain/roster';
import { type Message, message } from '@pathlamp/locales/message';
import type { Sheet, SheetRow } from '../../formats/spreadsheet';
import { invalid } from '../../refusal';
import {
  CELL_LENGTH,
  emailIn,
  isGarbled,
  isMisread,
  isRoundedNumber,
  phoneIn,
  problemWithName,
  saysSomething,
} from './cells';
import { columnsByContent, columnsByHeading, findHeadings, isMobile } from './columns';

/** One person, as one or more rows of a file give them. */
export interface Entry extends Identity {
  rows: number[];
  foldedName: string;
  groups: string[];
  problem?: Message;
}

/** The cells of a row that are about each thing. */
interface Cells {
  name: string;
  emails: string[];
  phones: string[];
  groups: string[];
}

function cellReader(columns: RosterColumn[]) {
  const placesOf = (wanted: ColumnRole) =>
    columns.flatMap(({ role }, place) => (role === wanted ? [place] : []));
  const [names, firstNames, lastNames] = [placesOf('name'), placesOf('firstName'), placesOf('lastName')];
  const [emails, groups] = [placesOf('email'), placesOf('groups')];
  const mobileFirst = (place: number) => (isMobile(columns[place]?.label ?? '') ? 0 : 1);
  const phones = placesOf('phone').sort((a, b) => mobileFirst(a) - mobileFirst(b));

  return ({ cells }: SheetRow): Cells => {
    const at = (places: number[]) =>
      places
        .map((place) =>
          String(cells[place] ?? '')
            .trim()
            .slice(0, CELL_LENGTH),
        )
        .filter(Boolean);
    const [whole = '', first, last] = [at(names)[0], at(firstNames)[0], at(lastNames).join(' ')];
    // "Nombre" is a first name beside "Apellidos", and otherwise a whole one.
    const isWhole = last ? !first && ` ${foldName(whole)} `.includes(` ${foldName(last)} `) : whole !== '';
    const name = isWhole ? whole : `${first ?? whole} ${last}`;
    return { name, emails: at(emails), phones: at(phones), groups: at(groups) };
  };
}

const cellsOfMend = ({ name, email, phone, groups }: Mend): Cells => ({
  name,
  emails: [email],
  phones: [phone],
  groups: [groups],
});

/** The first of several cells that can be read or, if none can, the first as it stands. */
function firstReadable(cells: string[], read: (cell: string) => string | undefined) {
  const filled = cells.filter(saysSomething);
  const value = filled.map(read).find(Boolean);
  return { value: value ?? (cleanLine(filled[0] ?? '') || null), unreadable: !value && filled.length > 0 };
}

function problemWithGroups(groups: string[]) {
  if (groups.length > MAX_GROUPS_EACH)
    return message('people.errors.tooManyGroups', { max: MAX_GROUPS_EACH });
  if (groups.some(isGarbled)) return message('roster.errors.garbled');
  const issues = groups.flatMap((name) => groupFields.safeParse({ name }).error?.issues ?? []);
  return issues[0]?.message as Message | undefined;
}

function entryOf(row: number, cells: Cells, isGroup: (name: string) => boolean): Entry {
  const name = cleanLine(cells.name);
  const [email, phone] = [firstReadable(cells.emails, emailIn), firstReadable(cells.phones, phoneIn)];
  // A group that the church has already may hold a comma.
  const split = (separator: RegExp) => (text: string) => (isGroup(text) ? [text] : text.split(separator));
  const groups = cells.groups
    .flatMap(split(/[;|\n]/))
    .flatMap(split(/,/))
    .map(cleanLine)
    .filter(saysSomething);
  const phoneProblem = isRoundedNumber(phone.value ?? '') ? 'roundedPhone' : 'badPhone';
  const problem =
    problemWithName(name) ??
    (email.unreadable ? message('roster.errors.badEmail') : undefined) ??
    (phone.unreadable ? message(`roster.errors.${phoneProblem}`) : undefined) ??
    problemWithGroups(groups);
  return {
    rows: [row],
    name,
    foldedName: foldName(name),
    email: email.value,
    phone: phone.value,
    groups,
    problem,
  };
}

/** Reads one entry from each row. Nothing of an ignored column goes further than this. */
export function readEntries(sheet: Sheet, choices: RosterChoices, isGroup: (name: string) => boolean) {
  const { headings } = findHeadings(sheet.rows);
  const rows = sheet.rows.filter(({ number }) => number > (headings?.number ?? 0));
  if (rows.length === 0) throw invalid(message('roster.errors.empty'));
  const columns = (headings ? columnsByHeading(headings) : columnsByContent(rows)).map((column, place) => ({
    ...column,
    role: choices.columns?.[place] ?? column.role,
  }));
  const cellsOf = cellReader(columns);
  const mends = new Map(choices.mends?.map((mend) => [mend.row, mend]));
  const hasNames = columns.some(({ role }) => role === 'name' || role === 'firstName');
  const nameHeading = headings && cellsOf(headings).name.trim();

  const entries = rows.flatMap((row) => {
    const mend = mends.get(row.number);
    if (mend) return entryOf(row.number, cellsOfMend(mend), isGroup);
    const cells = cellsOf(row);
    if (hasNames && Object.values(cells).flat().join('').trim() === '') return [];
    // A printed list repeats its headings on each page.
    if (nameHeading && cells.name.trim() === nameHeading) return [];
    // One such name shows that the guess was wrong, and others may be wrong in ways that don't show.
    if (sheet.encodingGuessed && [cells.name, ...cells.groups].some(isMisread))
      throw invalid(message('roster.errors.encoding'));
    const entry = entryOf(row.number, cells, isGroup);
    const overflows = headings && row.cells.slice(columns.length).some((cell) => String(cell).trim());
    return overflows ? { ...entry, problem: message('roster.errors.extraCells') } : entry;
  });

  const hasNumericPhones = columns.some(
    ({ role }, place) => role === 'phone' && rows.some(({ cells }) => typeof cells[place] === 'number'),
  );
  return { columns, entries, hasNumericPhones };
}
