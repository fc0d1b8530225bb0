import { message } from '@pathlamp/locales/message';
import { analyse } from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { invalid } from '../refusal';
import { addRow, type Sheet, type SheetRow } from './spreadsheet';

/** Of two that fit equally well, the earlier wins: names hold commas more often than tabs. */
const delimitersToGuess = ['\t', ';', '|', ','];
const HEAD = { characters: 50_000, lines: 60 };

/** A short list can't tell the older code pages apart, so the only one that is read is Excel's Western one. */
function decode(bytes: Uint8Array) {
  const matches = analyse(bytes);
  const certain = matches.find(({ name, confidence }) => /^(UTF|ASCII)/.test(name) && confidence >= 80);
  const western = matches.find(({ name }) => name === 'windows-1252' || name === 'ISO-8859-1');
  if (!certain && (matches[0]?.confidence ?? 0) > 2 * Math.max(western?.confidence ?? 0, 10))
    throw invalid(message('roster.errors.encoding'));
  return { text: iconv.decode(bytes, certain?.name ?? 'windows-1252'), encodingGuessed: !certain };
}

/** `headingScore` says how much a row looks like the headings, whose separator counts for more than a title's. */
export function readCsv(bytes: Uint8Array, headingScore: (cells: string[]) => number): Sheet {
  const { text, encodingGuessed } = decode(bytes);
  // A fixed-width export may pad a cell with NUL, but no text starts with it.
  if (text.slice(0, 8).includes('\0')) throw invalid(message('roster.errors.notAList'));
  const lines = text.replace(/\r\n?/g, '\n');

  const [headings] = lines
    .slice(0, HEAD.characters)
    .split('\n', HEAD.lines)
    .map((line) => Papa.parse<string[]>(line, { delimitersToGuess }))
    .map(({ data: [cells = []], meta }) => ({
      score: headingScore(cells),
      // Under a lone heading, "Pruitt, Edna" is one name.
      delimiter: cells.length > 1 ? meta.delimiter : '\t',
    }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score);

  const rows: SheetRow[] = [];
  let row = 0;
  Papa.parse<string[]>(lines, {
    delimiter:
      headings?.delimiter ??
      Papa.parse(lines, { delimitersToGuess, preview: 1, skipEmptyLines: true }).meta.delimiter,
    fastMode: false,
    step({ data, errors }) {
      row++;
      if (errors.some(({ type }) => type === 'Quotes'))
        throw invalid(message('roster.errors.quotes', { row }));
      addRow(rows, row, data);
    },
  });
  return { rows, encodingGuessed };
}
