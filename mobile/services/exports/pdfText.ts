import {
  beginText,
  endText,
  type PDFDocument,
  PDFHexString,
  PDFName,
  type PDFPage,
  setFontAndSize,
  setTextMatrix,
  showText,
} from 'pdf-lib/cjs';

// The most that one block of a character map may hold.
const CHARACTERS_PER_FONT = 100;
// The part of a line's height that lies below its baseline.
const DESCENT = 0.2;

interface Placed {
  character: string;
  box: DOMRect;
}

const hex = (value: number, digits: number) => value.toString(16).padStart(digits, '0');
const fontName = (index: number) => `Blank${Math.floor(index / CHARACTERS_PER_FONT)}`;

/** The lines that the browser broke a text into, each from left to right, as a PDF stores any script. */
function linesOf(node: Node) {
  const lines: Placed[][] = [];
  const range = document.createRange();
  let offset = 0;
  let bottom = -Infinity;
  for (const character of node.textContent ?? '') {
    range.setStart(node, offset);
    range.setEnd(node, (offset += character.length));
    const box = range.getClientRects()[0];
    if (!box || (box.width === 0 && !character.trim())) continue;
    if (box.top + box.height / 2 > bottom) lines.push([]);
    bottom = box.bottom;
    lines.at(-1)?.push({ character: character.trim() || ' ', box });
  }
  return lines.map((line) => line.sort((a, b) => a.box.left - b.box.left));
}

/** A font whose glyphs draw nothing and only say which characters they stand for. */
function blankFont({ context }: PDFDocument, characters: string[]) {
  const meanings = characters.map(
    (character, code) =>
      `<${hex(code, 2)}> <${character.replace(/[^]/g, (unit) => hex(unit.charCodeAt(0), 4))}>`,
  );
  const characterMap = `/CIDInit /ProcSet findresource begin 12 dict begin begincmap
    /CMapName /Blank def /CMapType 2 def 1 begincodespacerange <00> <ff> endcodespacerange
    ${meanings.length} beginbfchar ${meanings.join('\n')} endbfchar
    endcmap CMapName currentdict /CMap defineresource pop end end`;
  return context.obj({
    Type: 'Font',
    Subtype: 'Type3',
    FontBBox: [0, -1000 * DESCENT, 500, 1000 * (1 - DESCENT)],
    FontMatrix: [0.001, 0, 0, 0.001, 0, 0],
    CharProcs: { blank: context.register(context.stream('500 0 d0')) },
    Encoding: { Differences: [0, ...characters.map(() => 'blank')] },
    FirstChar: 0,
    LastChar: characters.length - 1,
    Widths: characters.map(() => 500),
    ToUnicode: context.register(context.flateStream(characterMap)),
  });
}

/** Lets the words of a pictured page be searched, copied and read aloud, in any script. */
export function createTextLayer(pdf: PDFDocument) {
  const alphabet: string[] = [];

  function show({ character }: Placed) {
    if (!alphabet.includes(character)) alphabet.push(character);
    const index = alphabet.indexOf(character);
    return [
      setFontAndSize(fontName(index), 1),
      showText(PDFHexString.of(hex(index % CHARACTERS_PER_FONT, 2))),
    ];
  }

  function copy(sheet: HTMLElement, page: PDFPage) {
    const frame = sheet.getBoundingClientRect();
    const [across, up] = [page.getWidth() / frame.width, page.getHeight() / frame.height];
    const texts = document.createTreeWalker(sheet, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      for (const line of linesOf(texts.currentNode)) {
        const edges = (side: 'left' | 'right' | 'bottom' | 'height') => line.map(({ box }) => box[side]);
        const left = Math.min(...edges('left'));
        const height = Math.max(...edges('height')) * up;
        const baseline = (frame.bottom - Math.max(...edges('bottom'))) * up + height * DESCENT;
        // Each glyph is half a unit wide.
        const stretch = (2 * (Math.max(...edges('right')) - left) * across) / line.length;
        const place = setTextMatrix(stretch, 0, 0, height, (left - frame.left) * across, baseline);
        page.pushOperators(beginText(), place, ...line.flatMap(show), endText());
      }
    }
  }

  function embedFonts() {
    for (let first = 0; first < alphabet.length; first += CHARACTERS_PER_FONT) {
      const font = pdf.context.register(blankFont(pdf, alphabet.slice(first, first + CHARACTERS_PER_FONT)));
      for (const page of pdf.getPages()) page.node.setFontDictionary(PDFName.of(fontName(first)), font);
    }
  }

  return { copy, embedFonts };
}
