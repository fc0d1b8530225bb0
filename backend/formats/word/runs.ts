import { noteMark } from '@pathlamp/domain/lessons/markdown';
import { escapeText, writeAttributes } from '@pathlamp/domain/lessons/richTextRuns';
import { codePoint } from 'dingbat-to-unicode';
import type { Relations } from './package';
import { cssOf, nameOf, type Styles } from './styles';
import { childOf, findAll, valueOf, type XmlElement } from './xml';

const UNITS_PER_PIXEL = 9525;
const WHOLE_SIDE = 100_000;
/** A tracked deletion is no longer part of the text. */
const NOT_TEXT = ['pPr', 'rPr', 'sdtPr', 'del', 'moveFrom'];
const SIGNS = new Map(Object.entries({ tab: '\t', ptab: '\t', br: '<br>', cr: '<br>', noBreakHyphen: '‑' }));

export interface RunContext {
  styles: Styles;
  relations: Relations;
  /** The instructions of the fields that are open. One may span paragraphs. */
  fields: string[];
  /** Gives the number of the note that a mark refers to. */
  takeNote: (mark: XmlElement) => number | undefined;
  /** Gives the HTML of a text box or a diagram. */
  readBox: (box: XmlElement) => string;
}

const addressIn = (instruction = '') => /^\s*HYPERLINK\s+"([^"]+)"/.exec(instruction)?.[1];

/** A paragraph's own HTML, and that of the text boxes which hang on it. */
export function readRuns(paragraph: XmlElement, inherited: XmlElement[], context: RunContext) {
  const { styles, relations, fields } = context;
  const runs: { html: string; style: string; href: string | undefined }[] = [];
  const boxes: string[] = [];
  const tabIsBlank = findAll(childOf(paragraph, 'pPr'), 'tab').some(
    (tab) => tab.attributes.leader === 'underscore',
  );

  function readDrawing(drawing: XmlElement) {
    const found = findAll(drawing, 'blip', 'imagedata', 'chart', 'txbxContent', 'relIds', 'textpath');
    const [label] = findAll(drawing, 'docPr', 'shape');
    const extent = found.length === 1 ? findAll(drawing, 'extent')[0]?.attributes : undefined;
    const [width, height] = [extent?.cx, extent?.cy].map(
      (side) => side && Math.round(Number(side) / UNITS_PER_PIXEL),
    );
    const edges = extent && findAll(drawing, 'srcRect')[0]?.attributes;
    const crop =
      edges &&
      [edges.l, edges.t, edges.r, edges.b].map((edge) => Math.max(0, Number(edge) / WHOLE_SIDE || 0)).join();
    const shown = found.map((element) => {
      const { embed, link, id, string = '' } = element.attributes;
      if (element.name === 'textpath') return escapeText(string);
      if (element.name === 'txbxContent' || element.name === 'relIds')
        return void boxes.push(context.readBox(element));
      const src = relations.get(embed ?? link ?? id)?.target;
      return `<img${writeAttributes({ src, alt: label?.attributes.descr ?? label?.attributes.alt, width, height, crop })}>`;
    });
    return shown.join('');
  }

  function readPiece(piece: XmlElement): string {
    const { name, attributes, text } = piece;
    if (name === 't') return escapeText(text);
    if (name === 'tab' && tabIsBlank) return '<u>\t\t</u>';
    if (name === 'sym')
      return escapeText(
        codePoint(attributes.font ?? '', parseInt(attributes.char ?? '', 16) % 256)?.string ?? '',
      );
    if (name === 'drawing' || name === 'pict' || name === 'object') return readDrawing(piece);
    if (name === 'footnoteReference' || name === 'endnoteReference') {
      const number = context.takeNote(piece);
      return number ? noteMark(number) : '';
    }
    if (attributes.fldCharType === 'begin') fields.push('');
    if (attributes.fldCharType === 'end') fields.pop();
    if (name === 'instrText' && fields.length > 0) fields.push(`${fields.pop()}${text}`);
    return SIGNS.get(name) ?? contentOf(piece).map(readPiece).join('');
  }

  function readRun(run: XmlElement, link: string | undefined) {
    const own = childOf(run, 'rPr');
    const named = styles(valueOf(own, 'rStyle')).filter((style) => nameOf(style) !== 'hyperlink');
    const style = cssOf([own, ...[...named, ...inherited].map((each) => childOf(each, 'rPr'))]);
    const html = readPiece(run);
    const href = link ?? addressIn(fields.at(-1));
    const last = runs.at(-1);
    if (last?.style === style && last.href === href) last.html += html;
    else if (html) runs.push({ html, style, href });
  }

  function read(element: XmlElement, outerLink?: string) {
    const { name, attributes } = element;
    if (name === 'r') return readRun(element, outerLink);
    const target = name === 'hyperlink' ? relations.get(attributes.id)?.target : addressIn(attributes.instr);
    const link = target && attributes.anchor ? `${target}#${attributes.anchor}` : target;
    for (const child of contentOf(element)) read(child, link ?? outerLink);
  }

  read(paragraph);
  const written = runs.map(({ html, style, href }) =>
    style || href ? `<a${writeAttributes({ href, style })}>${html}</a>` : html,
  );
  return { html: written.join(''), boxes: boxes.join('') };
}

/** Newer features come twice over, and the form for older readers is the one to read. */
export function contentOf({ name, children }: XmlElement) {
  return name === 'AlternateContent'
    ? children.slice(-1)
    : children.filter((child) => !NOT_TEXT.includes(child.name));
}
