import type { ErrorReply } from '@pathlamp/domain/endpoint';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { invalid, Refusal } from '../refusal';

/** Express and its body parser mark a faulty request with a 4xx status. */
function asRefusal(error: Error & { status?: number }) {
  if (error instanceof Refusal) return error;
  if (error.status === 413)
    return new Refusal(413, 'too_large', 'That is too much to send at once. The limit is 1 MB.');
  if (error.status === 416) return new Refusal(416, 'bad_range', 'That part is outside the file.');
  if (error.status && error.status < 500) return invalid('The request could not be read.');
  return undefined;
}

export function replyWithError(log: Logger): ErrorRequestHandler {
  return (error: Error, request, response, _next) => {
    const refusal = asRefusal(error);
    // The stack alone: a database error's other fields quote what people wrote.
    if (!refusal)
      log.error({ method: request.method, path: request.path, stack: error.stack }, 'A request failed');
    if (response.headersSent) {
      // Cutting the connection keeps a short file from looking whole.
      response.destroy();
      return;
    }
    const { status, code, message } =
      refusal ?? new Refusal(500, 'server_error', 'Something went wrong on our side. Please try again.');
    response
      .status(status)
      .type('json')
      .set('Cache-Control', 'no-store')
      .json({ error: { code, message } } satisfies ErrorReply);
  };
}
