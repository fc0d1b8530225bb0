import {
  type Endpoint,
  type ParsedInputOf,
  type ReplyOf,
  SLOW_TIMEOUT_MS,
  takesBody,
} from '@pathlamp/domain/endpoint';
import type { Request, Response, Router } from 'express';
import type { Call, Services, Session, UserCall } from '../context';
import { readJsonBody } from '../middleware/jsonBody';
import { languageOf } from '../middleware/language';
import { DatabaseUnavailable } from '../platform/database';
import type { JsonText } from '../queries/common/json';
import { Refusal } from '../refusal';
import { authenticate, readWhileAuthenticating } from '../services/auth/authentication';
import { liveSession } from '../services/auth/sessions';
import { once } from '../services/common/idempotency';
import { authorize, BY_CHURCH, type GrantOf } from '../services/permissions/permissions';
import { readInput, readToken } from './input';
import { sendJson } from './reply';

interface Http {
  request: Request;
  response: Response;
}

type Handler<E extends Endpoint, Reply> = (
  call: E['access'] extends 'anyone' ? Call : UserCall,
  input: ParsedInputOf<E>,
  grant: GrantOf<E['access']>,
  http: Http,
) => Promise<Reply>;

export interface Route {
  endpoint: Endpoint;
  handler: (call: Call, input: unknown, grant: unknown, http: Http) => Promise<unknown>;
  repliesItself: boolean;
  startsEarly?: boolean;
}

/** Binds an endpoint to the service whose result is its JSON reply. */
export function route<E extends Endpoint>(
  endpoint: E,
  handler: Handler<E, ReplyOf<E> | JsonText<ReplyOf<E>>>,
): Route {
  return { endpoint, handler: handler as Route['handler'], repliesItself: false };
}

/** For a read that a screen waits for and that changes nothing, not even a count of tries: it starts while its session is checked. */
export const earlyRoute: typeof route = (endpoint, handler) => ({
  ...route(endpoint, handler),
  startsEarly: true,
});

/** For a file, a stream or a redirect: the handler writes the response, and reads on the export connections. */
export function rawRoute<E extends Endpoint>(endpoint: E, handler: Handler<E, void>): Route {
  const handle = handler as Route['handler'];
  return {
    endpoint,
    handler: (call, ...rest) => handle({ ...call, db: call.exportDb }, ...rest),
    repliesItself: true,
  };
}

async function performAs(session: Session, call: Call, { endpoint, handler }: Route, http: Http) {
  const { request } = http;
  const userCall = { ...call, ...session };
  if (endpoint.slow) request.setTimeout(SLOW_TIMEOUT_MS);
  const input = readInput(request, endpoint);
  const run = async (inner: UserCall) =>
    handler(inner, input, await authorize(inner, endpoint.access, input), http);

  const key = request.get('Idempotency-Key');
  try {
    if (!key || endpoint.method === 'GET' || endpoint.repeatable) return await run(userCall);
    return await once(userCall, key, [endpoint.method, endpoint.path, input], run);
  } catch (error) {
    // A request that crossed the deletion of its account is told so, whatever it tripped over.
    if (!(error instanceof Refusal || error instanceof DatabaseUnavailable))
      await liveSession(call, session.tokenDigest);
    throw error;
  }
}

async function perform(entry: Route, services: Services, http: Http) {
  const { endpoint, handler } = entry;
  const { request, response } = http;
  const { log } = response.locals;
  const call: Call = {
    ...services,
    ...languageOf(request),
    log,
    now: services.clock(),
    address: request.ip ?? '',
  };
  if (endpoint.access === 'anyone') return handler(call, readInput(request, endpoint), undefined, http);

  const withChurches = endpoint.method === 'GET' && BY_CHURCH.has(endpoint.access);
  const credentials = { token: readToken(request, endpoint), withChurches };
  const asCaller = (session: Session) => performAs(session, call, entry, http);
  if (entry.startsEarly) return readWhileAuthenticating(call, credentials, asCaller);
  return asCaller(await authenticate(call, credentials));
}

export function mountRoutes(router: Router, routes: Route[], services: Services) {
  for (const entry of routes) {
    const { method, path } = entry.endpoint;
    const verb = method.toLowerCase() as Lowercase<typeof method>;
    const readers = takesBody(entry.endpoint) && !entry.repliesItself ? [readJsonBody] : [];
    router[verb](path, ...readers, async (request, response) => {
      const reply = await perform(entry, services, { request, response });
      if (entry.repliesItself) return;
      if (reply === undefined) response.status(204).end();
      else sendJson(request, response.status(entry.endpoint.status ?? 200), reply);
    });
  }
}
