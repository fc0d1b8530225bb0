import { MEGABYTE } from '@pathlamp/domain/media';
import { message } from '@pathlamp/locales/message';
import { zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { invalid, Refusal } from '../refusal';
import { spellOutNumbers } from './numberFormats';
import { addRow, type Sheet, type SheetRow } from './spreadsheet';
import { unpackWithin } from './zip';

const MAX_UNPACKED_MB = 50;

/** No name, address, number or group is a date or a truth value. */
const plain = (value: unknown) => (typeof value === 'string' || typeof value === 'number' ? value : '');

export async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const files = unpackWithin(bytes, MAX_UNPACKED_MB * MEGABYTE, (name) => /\.(xml|rels)$/.test(name));
    if (!files)
      throw new Refusal(413, 'too_large', message('roster.errors.unpacksTooLarge', { max: MAX_UNPACKED_MB }));
    spellOutNumbers(files);
    // Packed again, so that the library reads only what has been weighed.
    const { buffer, byteOffset, length } = zipSync(Object.fromEntries(files), { level: 0 });
    files.clear();
    return (await readWorkbook(Buffer.from(buffer, byteOffset, length))).map(({ data }) => {
      const rows: SheetRow[] = [];
      data.forEach((cells, index) => addRow(rows, index + 1, cells.map(plain)));
      return { rows, encodingGuessed: false };
    });
  } catch (error) {
    throw error instanceof Refusal ? error : invalid(message('roster.errors.badWorkbook'));
  }
}
