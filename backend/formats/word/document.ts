import { markedNote } from '@pathlamp/domain/lessons/markdown';
import { escapeText, writeAttributes } from '@pathlamp/domain/lessons/richTextRuns';
import { message } from '@pathlamp/locales/message';
import { invalid, Refusal } from '../../refusal';
import { readNumbering } from './numbering';
import { openPackage, type Relations } from './package';
import { contentOf, readRuns, type RunContext } from './runs';
import { headingTagOf, nameOf, readStyles } from './styles';
import { childOf, findAll, isOn, readXml, valueOf, type XmlElement } from './xml';

type Context = RunContext & { nextItem: ReturnType<typeof readNumbering> };

function readParagraph(paragraph: XmlElement, context: Context) {
  const own = childOf(paragraph, 'pPr');
  const styles = context.styles(valueOf(own, 'pStyle'));
  const heading = headingTagOf(own, styles);
  const { html, boxes } = readRuns(paragraph, heading ? [] : styles, context);
  if (!html && childOf(own, 'rPr', 'del')) return boxes;

  const layers = [own, ...styles.map((style) => childOf(style, 'pPr'))];
  const listed = (name: string) => layers.map((layer) => valueOf(layer, 'numPr', name)).find(Boolean) ?? '0';
  const item = context.nextItem(listed('numId'), parseInt(listed('ilvl')) || 0);
  const marker = item ? `<span style="mso-list:Ignore">${escapeText(item.marker)} </span>` : '';
  if (heading) return `<${heading}>${html && marker}${html}</${heading}>${boxes}`;
  if (item) return `<p style="mso-list:level${item.level + 1}">${marker}${html}</p>${boxes}`;
  if (nameOf(styles[0]) === 'subtitle') return `<p class="subtitle">${html}</p>${boxes}`;
  const quoted = styles.some((style) => /^((intense )?quote|quotations|block text)$/.test(nameOf(style)));
  return `<p${quoted ? ' class="MsoQuote"' : ''}>${html}</p>${boxes}`;
}

function readTable(table: XmlElement, context: Context) {
  const above = new Map<number, { html: string; rowspan: number }>();
  const kept = findAll(table, 'tr').filter((row) => !childOf(row, 'trPr', 'del'));
  const rows = kept.map((row) => {
    const tag = isOn(childOf(row, 'trPr'), 'tblHeader') ? 'th' : 'td';
    let column = Number(valueOf(row, 'trPr', 'gridBefore')) || 0;
    const cells = column > 0 ? [{ tag, html: '', colspan: column, rowspan: 1 }] : [];
    for (const element of findAll(row, 'tc')) {
      const colspan = Number(valueOf(element, 'tcPr', 'gridSpan')) || 1;
      const cell = { tag, html: readBlock(element, context), colspan, rowspan: 1 };
      const merge = childOf(element, 'tcPr', 'vMerge');
      const upper = merge && merge.attributes.val !== 'restart' && above.get(column);
      if (upper) Object.assign(upper, { html: upper.html + cell.html, rowspan: upper.rowspan + 1 });
      else cells.push(cell);
      above.set(column, upper || cell);
      column += colspan;
    }
    return cells;
  });
  const written = rows.map((cells) =>
    cells.map(({ tag, html, ...spans }) => `<${tag}${writeAttributes(spans)}>${html}</${tag}>`),
  );
  return `<table>${written.map((cells) => `<tr>${cells.join('')}</tr>`).join('')}</table>`;
}

function readBlock(block: XmlElement, context: Context): string {
  if (block.name === 'p') return readParagraph(block, context);
  if (block.name === 'tbl') return readTable(block, context);
  if (block.name === 'altChunk') throw invalid(message('imports.errors.embedded'));
  return contentOf(block)
    .map((child) => readBlock(child, context))
    .join('');
}

/**
 * Rewrites a .docx file as the HTML that Word would put on the clipboard, so that one tidying serves imports and
 * pastes. Converters such as mammoth keep neither a list's numbers nor a heading's outline level.
 */
export function readWordDocument(bytes: Uint8Array) {
  const { parts, main, part } = openPackage(bytes);
  const styles = readStyles(readXml(part('styles').bytes));
  const nextItem = readNumbering(readXml(part('numbering').bytes), styles);
  const unread = new Map<string, () => string>();
  const notes: string[] = [];

  function takeNote({ name, attributes }: XmlElement) {
    const read = unread.get(`${name} ${attributes.id}`);
    if (!read) return undefined;
    unread.delete(`${name} ${attributes.id}`);
    const number = notes.push('');
    notes[number - 1] = markedNote(read(), number);
    return number;
  }

  function contextOf(relations: Relations) {
    const context: Context = { styles, nextItem, relations, fields: [], takeNote, readBox };
    function readBox(box: XmlElement) {
      const diagram = relations.get(box.attributes.dm);
      return diagram
        ? readBlock(readXml(parts.get(diagram.target)) ?? box, contextOf(new Map()))
        : readBlock(box, context);
    }
    return context;
  }

  for (const kind of ['footnote', 'endnote']) {
    const listed = part(`${kind}s`);
    for (const note of findAll(readXml(listed.bytes), kind))
      unread.set(`${kind}Reference ${note.attributes.id}`, () =>
        readBlock(note, contextOf(listed.relations)),
      );
  }

  const blocks: string[] = [];
  const context = contextOf(main.relations);
  const root = readXml(main.bytes, (block) => blocks.push(readBlock(block, context)));
  if (root?.name !== 'document') throw new Refusal(415, 'wrong_type', message('imports.errors.wrongType'));
  // A short subtitle joins the title, or it would make a lesson by itself.
  const html = blocks
    .join('')
    .replace(/<\/h0><p class="subtitle">((?:(?!<\/p>).){1,100})<\/p>/, ' – $1</h0>');
  return { html, notes, pictureAt: (name: string) => parts.get(name) };
}
