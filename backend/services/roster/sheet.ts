import { message } from '@pathlamp/locales/message';
import { fileTypeFromBuffer } from 'file-type';
import { readCsv } from '../../formats/csv';
import { readSheets } from '../../formats/workbook';
import { invalid } from '../../refusal';
import { findHeadings, headingScore } from './columns';

/** What people bring in place of a list. Shorter signatures, such as "BM" or "MZ", may be the start of a name. */
const OTHER_KINDS = ['ods', 'odt', 'docx', 'pptx', 'pdf', 'rtf', 'xml', 'png', 'jpg', 'heic', 'gz'];

/** A file's rows. Of a workbook's sheets, it takes the first with the fullest headings, and names the like that it left. */
export async function readSheet(file: Uint8Array) {
  const { ext = '' } = (await fileTypeFromBuffer(file).catch(() => ({ ext: 'zip' }))) ?? {};
  if (ext === 'cfb') throw invalid(message('roster.errors.oldWorkbook'));
  if (OTHER_KINDS.includes(ext)) throw invalid(message('roster.errors.notAList'));
  if (!['xlsx', 'xlsm', 'zip'].includes(ext)) return { ...readCsv(file, headingScore), unread: [] };

  const [best, ...others] = (await readSheets(file))
    .filter(({ rows }) => rows.length > 0)
    .map((sheet) => ({ sheet, score: findHeadings(sheet.rows).score }))
    .sort((a, b) => b.score - a.score);
  if (!best) throw invalid(message('roster.errors.empty'));
  const unread = others.filter(({ score }) => score > 0 || best.score === 0).map(({ sheet }) => sheet.name);
  return { ...best.sheet, unread };
}
