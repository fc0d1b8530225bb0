import { characterCount, cleanLine } from '@pathlamp/domain/fields';
import { MAX_BODY_BYTES } from '@pathlamp/domain/lessons';
import { decodeHTML } from 'entities';
import sanitizeHtml from 'sanitize-html';
import { invalid } from '../refusal';

const ALLOWED: sanitizeHtml.IOptions = {
  allowedTags: [
    'p',
    'br',
    'h2',
    'h3',
    'strong',
    'em',
    'ul',
    'ol',
    'li',
    'a',
    'blockquote',
    'cite',
    'sup',
    'hr',
  ],
  allowedAttributes: { a: ['href'], ol: ['start'] },
  allowedSchemes: ['https', 'http', 'mailto', 'tel'],
  allowProtocolRelative: false,
  transformTags: { h1: 'h2', h4: 'h3', h5: 'h3', h6: 'h3', b: 'strong', i: 'em' },
};

export function cleanLessonHtml(sent: string) {
  const bodyHtml = sanitizeHtml(sent.replaceAll('\0', '').toWellFormed(), ALLOWED).trim();
  if (Buffer.byteLength(bodyHtml) > MAX_BODY_BYTES) {
    throw invalid('This lesson’s text is over the limit of 50 KB. Split it into two lessons.');
  }
  const text = decodeHTML(sanitizeHtml(bodyHtml, { allowedTags: [] }));
  return { bodyHtml, textLength: characterCount(cleanLine(text)) };
}
