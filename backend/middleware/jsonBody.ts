import { message } from '@pathlamp/locales/message';
import express, { type RequestHandler } from 'express';
import { Refusal } from '../refusal';

const MAX_BYTES = 1024 * 1024;
const parseJson = express.json({ limit: MAX_BYTES });

export const bodyTooLarge = () => new Refusal(413, 'too_large', message('request.errors.tooLarge'));

/** Parses a JSON body. An upload is left for its route to stream. */
export const readJsonBody: RequestHandler = (request, response, next) => {
  const bytes = Number(request.headers['content-length']);
  const type = bytes === 0 ? null : request.is(['json', 'multipart']);
  // Ignoring such a body would answer a change of optional fields with a success that changed nothing.
  if (type === false) throw new Refusal(415, 'not_json', message('request.errors.notJson'));
  if (type !== 'json') return next();
  // The parser would wait for the whole body before it refused.
  if (bytes > MAX_BYTES) throw bodyTooLarge();
  parseJson(request, response, next);
};
