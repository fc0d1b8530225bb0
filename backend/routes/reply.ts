import { gzipSync } from 'node:zlib';
import type { Request, Response } from 'express';
import { JsonText } from '../queries/common/json';

/** Anything shorter fits in one packet as it is. */
const COMPRESS_FROM = 1000;

/**
 * Compresses on this thread, at about the cost of writing the JSON. In Node's few worker threads, a reply would
 * queue behind other people's passwords and photos.
 */
export function sendJson(request: Request, response: Response, reply: unknown) {
  const text = reply instanceof JsonText ? reply.text : JSON.stringify(reply);
  response.type('json');
  if (text.length < COMPRESS_FROM || !request.acceptsEncodings('gzip')) response.send(text);
  else response.setHeader('Content-Encoding', 'gzip').send(gzipSync(text, { level: 1 }));
}
