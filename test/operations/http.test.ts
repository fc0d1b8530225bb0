import { text } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { Ajv2020 } from 'ajv/dist/2020';
import { expect, onTestFinished, test, vi } from 'vitest';
import { routes } from '../../backend/routes';
import { startWorld } from '../support/server';
import { PASSWORD } from '../support/world';
import { bearer, begin } from './support';

const world = await startWorld();
const FINGERPRINT = Array(32).fill('A4').join(':');
const proxied = await startWorld({
  TRUSTED_PROXIES: '1',
  PUBLIC_URL: 'https://learn.example.org',
  IOS_TEAM_ID: 'abcde12345',
  ANDROID_CERT_SHA256: ` ${FINGERPRINT.toLowerCase()}, `,
});

test('it vouches for the phone apps only once they are named in its settings', async () => {
  const claim = ({ environment }, name) => fetch(`http://127.0.0.1:${environment.PORT}/.well-known/${name}`);
  expect((await claim(world, 'assetlinks.json')).status).toBe(404);
  expect(await (await claim(proxied, 'assetlinks.json')).json()).toMatchObject([
    { target: { package_name: 'org.pathlamp.app', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
  expect((await (await claim(proxied, 'apple-app-site-association')).json()).applinks.details).toEqual([
    {
      appIDs: ['ABCDE12345.org.pathlamp.app'],
      components: [{ '/': '/join/*' }, { '/': '/course/*' }, { '/': '/lead*' }, { '/': '/reset-password' }],
    },
  ]);
});

test('each request is logged as JSON under the id in its reply, without its address or query', async () => {
  const ruth = await world.person();
  const reply = await ruth.send('GET', '/invitation?code=AAAACCCC');
  const requestId = reply.headers.get('X-Request-Id');
  await expect
    .poll(() => world.logLines.map((line) => JSON.parse(line)).find((line) => line.requestId === requestId))
    .toMatchObject({ method: 'GET', route: '/invitation', status: 404 });
  expect(world.logLines.join()).not.toMatch(new RegExp(`AAAACCCC|${ruth.token}|${PASSWORD}`));
});

test('a long reply is compressed for a client that asks, and for no other', async () => {
  const church = await world.church();
  for (const title of ['Prayer', 'Oración', 'Serving']) await church.course({ title, lessons: [{}] });
  function readHome(headers) {
    const origin = `http://127.0.0.1:${world.environment.PORT}`;
    const { outgoing, reply } = begin({ origin }, 'GET', '/home', { ...bearer(church.admin), ...headers });
    outgoing.end();
    return reply;
  }
  const packed = await readHome({ 'Accept-Encoding': 'gzip, br' });
  expect(packed.headers).toMatchObject({
    'content-encoding': 'gzip',
    'content-type': 'application/json; charset=utf-8',
  });
  const home = await text(packed.pipe(createGunzip()));
  expect(JSON.parse(home).assigned.map(({ title }) => title)).toContain('Oración');
  for (const headers of [{}, { 'Accept-Encoding': 'gzip;q=0' }])
    expect(await text(await readHome(headers))).toBe(home);
});

test('a proxy’s request id is kept, unless it isn’t plain', async () => {
  const idFor = async (sent) =>
    (await world.visitor.send('GET', '/health', undefined, { 'X-Request-Id': sent })).headers.get(
      'X-Request-Id',
    );
  expect(await idFor('proxy-0123456789')).toBe('proxy-0123456789');
  expect(await idFor('"} {"level":60')).toMatch(/^[0-9a-f-]{36}$/);
});

test('a forwarded address counts only behind a trusted proxy, and only the part that the proxy wrote', async () => {
  async function countedAddresses({ services, visitor }) {
    const spend = vi.spyOn(services.limiter, 'spend');
    onTestFinished(() => spend.mockRestore());
    const account = { email: 'forwarded@example.org', password: PASSWORD };
    await visitor.post('/auth/register', account, { 'X-Forwarded-For': '192.0.2.1, 192.0.2.2' });
    return spend.mock.calls
      .flat()
      .map(([, subject]) => subject)
      .filter((subject) => /^[\d.]+$/.test(subject));
  }
  expect(new Set(await countedAddresses(world))).toEqual(new Set(['127.0.0.1']));
  expect(new Set(await countedAddresses(proxied))).toEqual(new Set(['192.0.2.2']));
});

test('replies carry security headers, and insist on https only where it is served', async () => {
  const { headers } = await world.visitor.send('GET', '/health');
  expect(headers.get('Content-Security-Policy')).toContain("default-src 'self'");
  expect(headers.get('X-Content-Type-Options')).toBe('nosniff');
  expect(headers.get('Cache-Control')).toBe('no-store');
  expect(headers.has('Strict-Transport-Security')).toBe(false);
  expect((await proxied.visitor.send('GET', '/health')).headers.has('Strict-Transport-Security')).toBe(true);
});

test('a body over the limit is refused before it is sent', async () => {
  const headers = { 'Content-Type': 'application/json', 'Content-Length': String(2 ** 30) };
  const { outgoing, reply } = begin(world, 'POST', '/auth/login', headers);
  expect((await reply).statusCode).toBe(413);
  expect(await text(await reply)).toContain('1 MB');
  outgoing.destroy();
});

test('a change that isn’t sent as JSON is refused, not ignored', async () => {
  const headers = bearer(await world.person());
  const reply = await fetch(`${world.origin}/api/me`, {
    method: 'PATCH',
    headers,
    body: '{"displayName":"Naomi"}',
  });
  expect(reply.status).toBe(415);
});

test('the OpenAPI description has every route, and its schemas judge a body as the server does', async () => {
  const { paths } = await world.visitor.get('/openapi.json');
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`),
  );
  expect(described.sort()).toEqual(
    routes.map(({ endpoint }) => `${endpoint.method} ${endpoint.path}`).sort(),
  );
  expect(paths['/courses/{courseId}'].patch.parameters).toMatchObject([
    { name: 'courseId', in: 'path', required: true },
  ]);

  const { schema } = paths['/courses'].post.requestBody.content['application/json'];
  const fits = new Ajv2020({ validateFormats: false }).compile(schema);
  const author = await world.person();
  const bodies = [
    [{ title: 'Prayer', topic: 'other' }, 201],
    [{ title: 'Pr', topic: 'other' }, 400],
    [{ title: 'Prayer', topic: 'cooking' }, 400],
    [{ topic: 'other' }, 400],
  ];
  for (const [body, status] of bodies) {
    expect([fits(body), (await author.send('POST', '/courses', body)).status]).toEqual([
      status === 201,
      status,
    ]);
  }
});
