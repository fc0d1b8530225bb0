import {
  type Endpoint,
  type ParsedInputOf,
  type ReplyOf,
  SLOW_TIMEOUT_MS,
  takesBody,
} from '@pathlamp/domain/endpoint';
import type { Request, Response, Router } from 'express';
import type { Call, Services, UserCall } from '../context';
import { readJsonBody } from '../middleware/jsonBody';
import { languageOf } from '../middleware/language';
import { DatabaseUnavailable } from '../platform/database';
import type { JsonText } from '../queries/common/json';
import { Refusal } from '../refusal';
import { authenticate, liveSession } from '../services/auth/sessions';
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
}

/** Binds an endpoint to the service whose result is its JSON reply. */
export function route<E extends Endpoint>(
  endpoint: E,
  handler: Handler<E, ReplyOf<E> | JsonText<ReplyOf<E>>>,
): Route {
  return { endpoint, handler: handler as Route['handler'], repliesItself: false };
}

/** For a file, a stream or a redirect: the handler writes the response, and reads on the export connections. */
export function rawRoute<E extends Endpoint>(endpoint: E, handler: Handler<E, void>): Route {
  const handle = handler as Route['handler'];
  return {
    endpoint,
    handler: (call, ...rest) => handle({ ...call, db: call.exportDb }, ...rest),
    repliesItself: true,
  };
}

async function perform({ endpoint, handler }: Route, services: Services, http: Http) {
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
  const userCall = { ...call, ...(await authenticate(call, readToken(request, endpoint), withChurches)) };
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
      await liveSession(call, userCall.tokenDigest);
    throw error;
  }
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
