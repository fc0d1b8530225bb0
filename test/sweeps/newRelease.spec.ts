import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { test as base, button, expect, openAs, text } from '../support/browser';
import { lessonText, titleField } from '../support/editor';

/** Stands before the test's server. Once `upgraded`, every hashed file has another name, as in a new release. */
async function startSite(world) {
  const site = { upgraded: false, drops: undefined };
  const renamed = (source) =>
    site.upgraded ? source.replace(/\b[0-9a-f]{32}\b/g, (hash) => [...hash].reverse().join('')) : source;
  const relay = createServer((incoming, outgoing) => {
    if (site.drops?.test(incoming.url)) return incoming.destroy();
    const isApi = incoming.url.startsWith('/api/');
    const options = { method: incoming.method, headers: isApi ? incoming.headers : {} };
    const onward = request(
      world.origin + (isApi ? incoming.url : renamed(incoming.url)),
      options,
      async (reply) => {
        const { 'content-type': type = '' } = reply.headers;
        outgoing.writeHead(reply.statusCode, reply.headers);
        if (/html|javascript/.test(type)) outgoing.end(renamed(await readText(reply)));
        else reply.pipe(outgoing);
      },
    );
    incoming.pipe(onward).on('error', () => incoming.destroy());
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(site, { origin: `http://127.0.0.1:${relay.address().port}`, relay });
}

const test = base.extend({
  site: async ({ world }, use) => {
    const site = await startSite(world);
    await use(site);
    site.relay.close().closeAllConnections();
  },
  baseURL: ({ site }, use) => use(site.origin),
  serviceWorkers: 'allow',
});

test('“Downloaded” waits for the PDF reader, which a new release brings with it', async ({
  page,
  world,
  site,
}) => {
  const church = await world.church();
  const course = await church.course({ lessons: [{ file: 'one-page.pdf' }] });
  const ruth = await church.member();
  await ruth.enroll(course);
  site.drops = /PdfPage/;
  await openAs(page, ruth, `/course/${course.id}`);
  for (const name of [/^Download · /, 'Download']) await button(page, name).click();
  await expect(text(page, /^Downloading · (\d+\sKB) of \1/)).toBeVisible();
  site.drops = undefined;
  await expect(text(page, /^Downloaded · /)).toBeVisible({ timeout: 40_000 });

  site.upgraded = true;
  await page.evaluate(async () => {
    const { serviceWorker } = navigator;
    const takenOver = new Promise((resolve) => (serviceWorker.oncontrollerchange = () => resolve()));
    await Promise.all([(await serviceWorker.ready).update(), takenOver]);
  });
  site.drops = /./;
  await page.goto('/');
  await button(page, 'Resume').click();
  await expect(page.getByRole('document').locator('canvas').first()).toBeVisible();
});

test('a tab that was open during an upgrade moves to the new release, with its draft', async ({
  context,
  world,
  site,
}) => {
  // Not the usual page, whose console must stay clean: the browser logs the file that is gone.
  const page = await context.newPage();
  const church = await world.church();
  const course = await church.course();
  await page.setViewportSize({ width: 1280, height: 800 });
  await openAs(page, church.admin, `/editor/${course.id}`);
  await titleField(page).fill('First Steps');
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  site.upgraded = true;
  await button(page, 'Add lesson').click();
  await expect(lessonText(page)).toBeVisible({ timeout: 40_000 });
  await page.goto(`/editor/${course.id}`);
  await expect(titleField(page)).toHaveValue('First Steps');
});

test('an unsaved follow-up note outlasts the move, and isn’t left in storage', async ({
  context,
  world,
  site,
}) => {
  const page = await context.newPage();
  const church = await world.church();
  const note = page.getByRole('dialog').getByRole('textbox');
  await openAs(page, church.admin, `/lead/members/${(await church.member()).id}`);
  await button(page, 'Mark followed up').click();
  await note.fill('Her mother is ill.');
  await button(page, 'Close').click();
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  site.upgraded = true;
  const reloaded = page.waitForEvent('load', { timeout: 40_000 });
  await button(page, /progress report/i).click();
  await reloaded;
  await button(page, 'Mark followed up').click();
  await expect(note).toHaveValue('Her mother is ill.');
  expect(await page.evaluate(() => JSON.stringify([sessionStorage, localStorage]))).not.toContain('mother');
});
