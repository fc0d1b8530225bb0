import type { ErrorReply } from '@pathlamp/domain/endpoint';
import { message, translate } from '@pathlamp/locales/message';
import type { ErrorRequestHandler } from 'express';
import { DatabaseUnavailable } from '../platform/database';
import { TooManyTries } from '../platform/limiter';
import { conflict, diskFull, invalid, Refusal } from '../refusal';
import { bodyTooLarge } from './jsonBody';
import { languageOf } from './language';

/** Express and its body parser mark a faulty request with a 4xx status. */
type Failure = Error & { status?: number; code?: string };

const FOREIGN_KEY_VIOLATION = '23503';
const NO_ROOM = ['ENOSPC', 'EDQUOT', 'EFBIG'];

function asRefusal(error: Failure) {
  if (error instanceof Refusal) return error;
  if (error.status === 413) return bodyTooLarge();
  if (error.status === 416) return new Refusal(416, 'bad_range', message('media.errors.badRange'));
  if (error.status && error.status < 500) return invalid(message('request.errors.unreadable'));
  if (error.code === FOREIGN_KEY_VIOLATION) {
    return conflict('just_removed', message('request.errors.justRemoved'));
  }
  if (NO_ROOM.includes(error.code ?? '')) return diskFull();
  if (error instanceof DatabaseUnavailable) {
    return new Refusal(503, 'unavailable', message('request.errors.busy'));
  }
  return new Refusal(500, 'server_error', message('request.errors.fault'));
}

export const replyWithError: ErrorRequestHandler = (error: Failure, request, response, _next) => {
  const { status, code, reason, details } = asRefusal(error);
  // The stack alone: a database error's other fields quote what people wrote.
  if (status >= 500 && !(error instanceof Refusal))
    response.locals.log.error({ stack: error.stack }, 'A request failed');
  if (response.headersSent) {
    // Cutting the connection keeps a short file from looking whole.
    response.destroy();
    return;
  }
  if (error instanceof TooManyTries) response.set('Retry-After', String(error.waitSec));
  response.removeHeader('Content-Disposition');
  response
    .status(status)
    .type('json')
    .set('Cache-Control', 'no-store')
    .json({
      error: { code, message: translate(languageOf(request).t, reason), ...details },
    } satisfies ErrorReply);
};
