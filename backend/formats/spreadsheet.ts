import { MAX_COLUMNS, MAX_ROSTER_PEOPLE } from '@pathlamp/domain/roster';
import { message } from '@pathlamp/locales/message';
import { invalid } from '../refusal';

/** A list may repeat a person for each of their groups. */
const MAX_ROWS = 3 * MAX_ROSTER_PEOPLE;

export interface SheetRow {
  number: number;
  cells: (string | number)[];
}

export interface Sheet {
  /** Those that aren't empty. */
  rows: SheetRow[];
  /** The file didn't say how its letters are encoded. */
  encodingGuessed: boolean;
}

export function addRow(rows: SheetRow[], number: number, cells: SheetRow['cells']) {
  if (cells.every((cell) => String(cell).trim() === '')) return;
  if (rows.push({ number, cells: cells.slice(0, MAX_COLUMNS) }) > MAX_ROWS)
    throw invalid(message('roster.errors.tooManyRows', { max: MAX_ROSTER_PEOPLE, rows: MAX_ROWS }));
}
