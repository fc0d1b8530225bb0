import { characterCount, cleanLine } from '@pathlamp/domain/fields';
import { BODY_TOO_LONG_MESSAGE, MAX_BODY_BYTES } from '@pathlamp/domain/lessons';
import { MAX_NESTING } from '@pathlamp/domain/markup';
import { tidyRichText } from '@pathlamp/domain/richText';
import { decodeHTML } from 'entities';
import sanitizeHtml from 'sanitize-html';
import { invalid } from '../refusal';

const ALLOWED: sanitizeHtml.IOptions = {
  allowedTags: 'p br h2 h3 strong em ul ol li a blockquote cite sup hr'.split(' '),
  allowedAttributes: { a: ['href'], ol: ['start'] },
  allowedSchemes: ['https', 'http', 'mailto', 'tel'],
  allowProtocolRelative: false,
};

/** Tidying keeps what the author meant. The allow-list has the last word on what is safe. */
export function cleanLessonHtml(sent: string) {
  const tidy = tidyRichText(sent.replaceAll('\0', '').toWellFormed());
  if (tidy === undefined) {
    throw invalid(`This lesson’s formatting is nested more than ${MAX_NESTING} levels deep.`);
  }
  const bodyHtml = sanitizeHtml(tidy, ALLOWED);
  if (Buffer.byteLength(bodyHtml) > MAX_BODY_BYTES) throw invalid(BODY_TOO_LONG_MESSAGE);
  const text = decodeHTML(sanitizeHtml(bodyHtml, { allowedTags: [] }));
  return { bodyHtml, textLength: characterCount(cleanLine(text)) };
}
