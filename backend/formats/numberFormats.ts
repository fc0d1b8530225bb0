import { strFromU8, strToU8 } from 'fflate';
import { DomUtils, parseDocument } from 'htmlparser2';
import { format } from 'numfmt';

/** A cell that holds a whole number too long to be a date. */
const LONG_NUMBER = /<c ([^<>]{1,200})>\s{0,50}<v>(\d{7,15})<\/v>/g;

/** The pattern of each cell style, if the workbook defines one of its own for it. */
function patternsOf(styles: Uint8Array | undefined) {
  const document = parseDocument(styles ? strFromU8(styles) : '', { xmlMode: true });
  const defined = DomUtils.getElementsByTagName('numFmt', document);
  const patterns = new Map(defined.map(({ attribs }) => [attribs.numFmtId, attribs.formatCode]));
  return DomUtils.getElementsByTagName('xf', DomUtils.getElementsByTagName('cellXfs', document))
    .map(({ attribs }) => patterns.get(attribs.numFmtId) ?? '')
    .map((pattern) => (/[0#]/.test(pattern.replace(/\[[^[\]]*\]/g, '')) ? pattern : undefined));
}

/**
 * In a workbook's files, turns each long number that has a format into the text that its cell shows. A phone
 * number's leading zero is often only in the format, which the library that reads the cells doesn't give.
 */
export function spellOutNumbers(files: Map<string, Uint8Array>) {
  const patterns = patternsOf(files.get('xl/styles.xml'));
  if (!patterns.some(Boolean)) return;

  function asShown(cell: string, attributes: string, digits: string) {
    const pattern = patterns[Number(/\bs="(\d+)"/.exec(attributes)?.[1])];
    const untyped = attributes.replace(/\bt="n"/, '');
    if (!pattern || /\bt="/.test(untyped)) return cell;
    const shown = format(pattern, Number(digits), { throws: false });
    return /^[\d ()+-]+$/.test(shown) ? `<c ${untyped} t="str"><v>${shown}</v>` : cell;
  }

  for (const [name, file] of files)
    if (name.startsWith('xl/worksheets/'))
      files.set(name, strToU8(strFromU8(file).replace(LONG_NUMBER, asShown)));
}
