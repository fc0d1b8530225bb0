import { MEGABYTE } from '@pathlamp/domain/media';
import { message } from '@pathlamp/locales/message';
import { strFromU8, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { invalid, Refusal } from '../refusal';
import { spellOutNumbers } from './numberFormats';
import { addRow, type Sheet, type SheetRow } from './spreadsheet';
import { unpackWithin } from './zip';

const MAX_UNPACKED_MB = 50;
const MAX_CELLS = 5_000_000;
const FILLED_CELL = /<c r="([A-Z]{1,3})(\d{1,10})"[^<>/]{0,200}>/g;

/** No name, address, number or group is a date or a truth value. */
const plain = (value: unknown) => (typeof value === 'string' || typeof value === 'number' ? value : '');

/** The library fills in every gap, so one stray cell in a far corner would cost it gigabytes. */
function spansTooMuch(sheet: Uint8Array) {
  let [rows, columns] = [0, 0];
  for (const [, letters = '', row] of strFromU8(sheet).matchAll(FILLED_CELL)) {
    rows = Math.max(rows, Number(row));
    columns = Math.max(
      columns,
      [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0),
    );
  }
  return rows * columns > MAX_CELLS;
}

export async function readSheets(bytes: Uint8Array): Promise<(Sheet & { name: string })[]> {
  try {
    const files = unpackWithin(bytes, MAX_UNPACKED_MB * MEGABYTE, (name) => /\.(xml|rels)$/.test(name));
    if (!files)
      throw new Refusal(413, 'too_large', message('roster.errors.unpacksTooLarge', { max: MAX_UNPACKED_MB }));
    if ([...files].some(([name, file]) => name.includes('worksheets/') && spansTooMuch(file)))
      throw invalid(message('roster.errors.strayCell'));
    spellOutNumbers(files);
    // Packed again, so that the library reads only what has been weighed.
    const { buffer, byteOffset, length } = zipSync(Object.fromEntries(files), { level: 0 });
    files.clear();
    return (await readWorkbook(Buffer.from(buffer, byteOffset, length))).map(({ sheet: name, data }) => {
      const rows: SheetRow[] = [];
      data.forEach((cells, index) => addRow(rows, index + 1, cells.map(plain)));
      return { name, rows, encodingGuessed: false };
    });
  } catch (error) {
    throw error instanceof Refusal ? error : invalid(message('roster.errors.badWorkbook'));
  }
}
