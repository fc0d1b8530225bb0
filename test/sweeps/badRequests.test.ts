import { takesBody } from '@pathlamp/domain/endpoint';
import { expect, test } from 'vitest';
import * as z from 'zod';
import { routes } from '../../backend/routes';
import { startWorld } from '../support/server';
import { validRequests } from '../support/validRequests';
import { BAD_HEADERS, BROKEN_BODIES, FORGED_CURSORS, spoil } from './badValues';

const world = await startWorld();
const { services } = world;
const sendValid = validRequests(world);
// A 429 would stop most of these requests short of the code that they are meant to reach.
Object.assign(services.limiter, { spend: async () => undefined, guess: (_allowances, attempt) => attempt() });

function send(method, { caller, path, body, headers, rawBody }) {
  const isForm = body instanceof FormData;
  const exchange = async () => {
    const response = await fetch(`${world.origin}/api${path}`, {
      method,
      redirect: 'manual',
      body: rawBody ?? (isForm ? body : JSON.stringify(body)),
      headers: {
        ...(!isForm && { 'Content-Type': 'application/json' }),
        Authorization: `Bearer ${caller.token}`,
        ...headers,
      },
    });
    return { status: response.status, text: await response.text() };
  };
  return method === 'GET' ? exchange() : world.undone(exchange);
}

function fieldsOf(endpoint, { path, body }) {
  const { pathname, searchParams } = new URL(path, world.origin);
  const inPath = new RegExp(endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')).exec(pathname).groups;
  return { ...Object.fromEntries(searchParams), ...body, ...inPath };
}

const schemasOf = (endpoint) => z.toJSONSchema(endpoint.input, { io: 'input' }).properties;

const asText = (value) => (typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));

function requestWith(endpoint, fields) {
  const path = endpoint.path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(asText(fields[name])));
  if (takesBody(endpoint)) return { path, body: fields };
  const pairs = Object.entries(fields).flatMap(([name, value]) =>
    [value ?? []].flat().map((one) => [name, asText(one)]),
  );
  return {
    path: `${path}?${new URLSearchParams(pairs.filter(([name]) => !endpoint.path.includes(`:${name}`)))}`,
  };
}

/** Every bad value that gets past the schema, and a sample of those that don't, since they all end alike. */
function* spoiledFields(endpoint, fields) {
  for (const name of Object.keys(schemasOf(endpoint))) {
    for (const [index, value] of [...spoil(fields[name])].entries()) {
      const arrives = takesBody(endpoint) ? value : asText(value);
      if (index % 15 === 2 || endpoint.input.safeParse({ ...fields, [name]: arrives }).success) {
        yield requestWith(endpoint, { ...fields, [name]: value });
      }
    }
  }
}

/** Another choice of order or filter can mean another kind of cursor. */
function* forgedCursors(endpoint, fields) {
  const choices = Object.entries(schemasOf(endpoint)).flatMap(([name, schema]) =>
    schema.enum ? { [name]: schema.enum.at(-1) } : [],
  );
  for (const choice of [{}, ...choices]) {
    for (const cursor of FORGED_CURSORS) yield requestWith(endpoint, { ...fields, ...choice, cursor });
  }
}

function* badRequests(endpoint, valid) {
  yield* spoiledFields(endpoint, fieldsOf(endpoint, valid));
  if (schemasOf(endpoint).cursor) yield* forgedCursors(endpoint, fieldsOf(endpoint, valid));
  yield { path: `${endpoint.path.replace(/:\w+/g, '%E0%A4%A')}?%=%&a[b]=%00` };
  for (const headers of BAD_HEADERS) yield { headers: { ...valid.headers, ...headers } };
  if (takesBody(endpoint)) for (const rawBody of BROKEN_BODIES) yield { rawBody };
}

test.each(routes.map(({ endpoint }) => [`${endpoint.method} ${endpoint.path}`, endpoint]))(
  'bad requests to %s never give a 5xx',
  async (name, endpoint) => {
    const { request: valid } = await sendValid(name, (request) => send(endpoint.method, request));
    const failures = [];
    for (const change of badRequests(endpoint, valid)) {
      const { status, text } = await send(endpoint.method, { ...valid, ...change });
      // Node itself refuses an address that is too long, with no body.
      const unexplained = status >= 400 && status !== 431 && !text.includes('"message"');
      if (status >= 500 || unexplained) failures.push(`${status} ${JSON.stringify(change).slice(0, 300)}`);
    }
    expect(failures).toEqual([]);
  },
);
