import { expect, test as base } from '@playwright/test';
import { createSandbox, startBuiltServer } from '../../dev/sandbox';
import { createWorld } from './world';

export async function withBuiltServer(sandbox, use) {
  const server = await startBuiltServer(sandbox.environment);
  const world = createWorld(sandbox);
  await use(world);
  await Promise.all([world.close(), server.stop('SIGKILL')]);
  await sandbox.remove();
}

/** Each worker has the production server and web build, on a database of its own. */
export const test = base.extend({
  world: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => withBuiltServer(await createSandbox('browser'), use),
    { scope: 'worker' },
  ],
  baseURL: ({ world }, use) => use(world.origin),
  page: async ({ page, baseURL }, use) => {
    const faults = [];
    page.on('request', (request) => {
      const { protocol, origin } = new URL(request.url());
      if (protocol.startsWith('http') && origin !== baseURL) faults.push(`It contacted ${origin}`);
    });
    page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
    page.on('console', (message) => {
      // Chromium logs every refused or failed request, which many tests cause on purpose.
      const noisy = message.text().startsWith('Failed to load resource');
      if (message.type() === 'error' && !noisy) faults.push(message.text());
    });
    await use(page);
    expect(faults, 'the console is clean, and no other host was contacted').toEqual([]);
  },
});

/** Opens the app on a device where this person has already signed in. */
export async function openAs(page, { token, user }, path = '/') {
  await page.goto('/api/health');
  await page.evaluate(
    (session) =>
      localStorage.setItem('pathlamp-v1/session', JSON.stringify({ state: { session }, version: 0 })),
    { token, user },
  );
  await page.goto(path);
}

/** Lets the server do the next such requests, and loses their replies. */
export async function loseReplies(page, method, path, times = 1) {
  await page.route(`**/api${path}`, async (route) => {
    if (route.request().method() !== method || times-- <= 0) return route.fallback();
    await route.fetch();
    await route.abort();
  });
}

export function button(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' });
}

/** Screens further back in the stack stay in the page, hidden. */
export function text(page, wording) {
  return page.getByText(wording, { exact: typeof wording === 'string' }).filter({ visible: true });
}

/** An answer to "May your leaders contact you?". */
export const consent = (page, answer) => page.getByRole('radio', { name: answer, exact: true });

export function tab(page, name) {
  return page.getByRole('tab', { name, exact: true });
}

/** Sets the browser's own text size, as its settings page does. */
export async function setTextSize(page, percent) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Page.setFontSizes', { fontSizes: { standard: (16 * percent) / 100 } });
}

export { expect };
