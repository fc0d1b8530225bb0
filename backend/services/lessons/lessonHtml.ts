import { characterCount, cleanLine } from '@pathlamp/domain/fields';
import { MAX_BODY_BYTES } from '@pathlamp/domain/lessons';
import { MAX_ELEMENTS, MAX_NESTING } from '@pathlamp/domain/lessons/markup';
import { MAX_PICTURES, pictureKeyOf, pictureKeysIn } from '@pathlamp/domain/lessons/pictures';
import { tidyRichText } from '@pathlamp/domain/lessons/richText';
import { message } from '@pathlamp/locales/message';
import { decodeHTML } from 'entities';
import sanitizeHtml from 'sanitize-html';
import { invalid } from '../../refusal';

const ALLOWED: sanitizeHtml.IOptions = {
  allowedTags:
    'p br h2 h3 h4 h5 h6 strong em s u sub sup ul ol li a blockquote cite hr table tbody tr th td img'.split(
      ' ',
    ),
  allowedAttributes: {
    a: ['href'],
    ol: ['start', 'type'],
    th: ['colspan', 'rowspan'],
    td: ['colspan', 'rowspan'],
    img: ['src', 'alt', 'width', 'height'],
  },
  exclusiveFilter: ({ tag, attribs }) => tag === 'img' && !pictureKeyOf(attribs.src),
  allowedSchemes: ['https', 'http', 'mailto', 'tel'],
  allowProtocolRelative: false,
};

function withinLimit(html: string) {
  if (Buffer.byteLength(html) <= MAX_BODY_BYTES) return html;
  throw invalid(message('lessons.errors.bodyTooLong'));
}

/** Tidying keeps what the author meant. The allow-list has the last word on what is safe. */
export function cleanLessonHtml(sent: string) {
  const tidy = tidyRichText(sent.replaceAll('\0', '').toWellFormed());
  if (tidy === undefined) {
    throw invalid(message('lessons.errors.bodyTooIntricate', { tags: MAX_ELEMENTS, levels: MAX_NESTING }));
  }
  const bodyHtml = withinLimit(sanitizeHtml(withinLimit(tidy), ALLOWED));
  if (pictureKeysIn(bodyHtml).length > MAX_PICTURES)
    throw invalid(message('lessons.errors.tooManyPictures', { max: MAX_PICTURES }));
  const text = decodeHTML(sanitizeHtml(bodyHtml, { allowedTags: [] }));
  return { bodyHtml, textLength: characterCount(cleanLine(text)) };
}
