import express, { type RequestHandler } from 'express';
import { Refusal } from '../refusal';

const MAX_BYTES = 1024 * 1024;
const parseJson = express.json({ limit: MAX_BYTES });

export const bodyTooLarge = () =>
  new Refusal(413, 'too_large', 'That is too much to send at once. The limit is 1 MB.');

/** Parses a JSON body. An upload is left for its route to stream. */
export const readJsonBody: RequestHandler = (request, response, next) => {
  const bytes = Number(request.headers['content-length']);
  const type = bytes === 0 ? null : request.is(['json', 'multipart']);
  // Ignoring such a body would answer a change of optional fields with a success that changed nothing.
  if (type === false) throw new Refusal(415, 'not_json', 'Send the body as application/json.');
  if (type !== 'json') return next();
  // The parser would wait for the whole body before it refused.
  if (bytes > MAX_BYTES) throw bodyTooLarge();
  parseJson(request, response, next);
};
