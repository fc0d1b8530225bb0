import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

declare module 'express-serve-static-core' {
  interface Locals {
    /** Adds the request's id to each line. */
    log: Logger;
  }
}

const PLAIN_ID = /^[\w-]{8,64}$/;

/** Gives each request an id, or keeps a proxy's, and writes one line when it ends. */
export function logRequests(serverLog: Logger): RequestHandler {
  return (request, response, next) => {
    const startedAt = performance.now();
    const requestId = PLAIN_ID.exec(request.get('X-Request-Id') ?? '')?.[0] ?? randomUUID();
    const log = serverLog.child({ requestId });
    response.locals.log = log;
    response.setHeader('X-Request-Id', requestId);
    response.on('close', () => {
      // The route's pattern, because a path or a query can hold an invite code or a name.
      const route = (request.route as { path: string } | undefined)?.path;
      const ms = Math.round(performance.now() - startedAt);
      const outcome = response.writableFinished ? 'Answered' : 'Cut short';
      log.info({ method: request.method, route, status: response.statusCode, ms }, outcome);
    });
    next();
  };
}
