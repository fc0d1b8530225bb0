import { isUtf8 } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { isLessonLink } from '@pathlamp/domain/lessons/links';
import { readMarkdown } from '@pathlamp/domain/lessons/markdown';
import { elementOf, elementsIn, parseMarkup } from '@pathlamp/domain/lessons/markup';
import { pictureAddress } from '@pathlamp/domain/lessons/pictures';
import { tidyBlocks } from '@pathlamp/domain/lessons/richText';
import { writeBlocks } from '@pathlamp/domain/lessons/richTextBlocks';
import { escapeText } from '@pathlamp/domain/lessons/richTextRuns';
import { TITLE_TAG } from '@pathlamp/domain/lessons/wordProcessors';
import { MEGABYTE } from '@pathlamp/domain/media';
import { message } from '@pathlamp/locales/message';
import { fileTypeFromBuffer } from 'file-type';
import type { Crop } from '../../formats/photo';
import { readWordDocument } from '../../formats/word/document';
import { tooIntricate } from '../../formats/word/xml';
import { invalid, Refusal } from '../../refusal';

const MAX_MARKDOWN_MB = 5;
const MAX_ELEMENTS = 250_000;
const MAX_PICTURES = 1000;
const PICTURE_FORMATS = ['jpg', 'png', 'apng', 'gif', 'webp', 'tif'];

const FRONT_MATTER = /^---\r?\n((?:(?:[\w-]+:|[ -]+ ).*\r?\n){1,50})---\r?\n/;

const wrongType = (cause: 'wrongType' | 'oldOrLocked' | 'pdf' | 'encoding') =>
  new Refusal(415, 'wrong_type', message(`imports.errors.${cause}`));

function embeddedPicture(address: string) {
  const opening = /^data:image\/\w+;base64,/.exec(address)?.[0];
  return opening ? Buffer.from(address.slice(opening.length), 'base64') : undefined;
}

function readMarkdownFile(bytes: Buffer) {
  const text = new TextDecoder().decode(bytes);
  if (text.replace(/;base64,[\w+/=]+/g, '').length > MAX_MARKDOWN_MB * MEGABYTE)
    throw new Refusal(413, 'too_large', message('imports.errors.tooMuchText', { max: MAX_MARKDOWN_MB }));
  const [settings = '', lines = ''] = FRONT_MATTER.exec(text) ?? [];
  const [titleLine = '', , title] = /^title: *(["']?)(.+?)\1\r?$/m.exec(lines) ?? [];
  // The other settings, such as a subtitle and an author, open the text.
  const others = lines.replace(titleLine, '').replace(/\n\s*/g, '\n\n');
  const { html, notes } = readMarkdown(others + text.slice(settings.length));
  return {
    html: title ? `<${TITLE_TAG}>${escapeText(title)}</${TITLE_TAG}>${html}` : html,
    notes,
    pictureAt: embeddedPicture,
  };
}

function readByKind(bytes: Buffer) {
  const opening = bytes.toString('latin1', 0, 16);
  if (opening.startsWith('PK\x03\x04')) return readWordDocument(bytes);
  // Word 97's container, in which today's Word also keeps a document that has a password.
  if (opening.startsWith('\xD0\xCF\x11\xE0')) throw wrongType('oldOrLocked');
  if (opening.startsWith('%PDF-')) throw wrongType('pdf');
  if (/^(\xFF\xFE|\xFE\xFF)/.test(opening)) throw wrongType('encoding');
  if (/^(\{\\rtf|<!doctype|<html|<\?xml)/i.test(opening) || bytes.includes(0)) throw wrongType('wrongType');
  if (!isUtf8(bytes)) throw wrongType('encoding');
  return readMarkdownFile(bytes);
}

/** A document as tidy blocks of HTML, with its footnotes, and its pictures under the keys that they will have. */
export async function readDocument(file: string) {
  const source = readByKind(await readFile(file));
  const pictures = new Map<string, { key: string; bytes: Uint8Array; crop: Crop | undefined }>();
  let picturesLeftOut = 0;

  /** Word keeps what was cropped off a picture, which its author never meant anyone to see. */
  async function takePicture(address: string, crop: string | undefined) {
    const name = `${crop} ${address}`;
    const bytes = pictures.has(name) ? undefined : source.pictureAt(address);
    const format = bytes && (await fileTypeFromBuffer(bytes))?.ext;
    if (bytes && format && PICTURE_FORMATS.includes(format))
      pictures.set(name, {
        key: `${randomUUID()}.${format === 'jpg' ? 'jpg' : 'png'}`,
        bytes,
        crop: crop?.split(',').map(Number),
      });
    if (pictures.size > MAX_PICTURES)
      throw new Refusal(413, 'too_large', message('imports.errors.tooManyPictures', { max: MAX_PICTURES }));
    return pictures.get(name)?.key;
  }

  async function tidy(html: string) {
    const nodes = parseMarkup(html.replaceAll('\0', ''), MAX_ELEMENTS);
    if (!nodes) throw tooIntricate();
    for (const picture of elementsIn(nodes, 'img')) {
      const { src = '', alt = '', crop } = picture.attributes;
      const key = await takePicture(src, crop);
      if (key) picture.attributes.src = pictureAddress(key);
      else {
        // Nothing is ever fetched. Its description stays, and links to a picture that is on another site.
        const words = alt || (isLessonLink(src) ? src : '');
        Object.assign(picture, elementOf('span', [' ', elementOf('a', [words], { href: src }), ' ']));
        picturesLeftOut++;
      }
    }
    return tidyBlocks(nodes).map((block) => writeBlocks([{ ...block, tag: block.tag || 'p' }]));
  }

  const blocks = await tidy(source.html);
  if (blocks.length === 0) throw invalid(message('imports.errors.empty'));
  const notes: string[][] = [];
  for (const note of source.notes) notes.push(await tidy(note));
  return { blocks, notes, pictures: [...pictures.values()], picturesLeftOut };
}

export type ReadDocument = Awaited<ReturnType<typeof readDocument>>;
