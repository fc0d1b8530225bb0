import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A connection between the browser and the test's server, which the test can ration and cut. */
async function startUplink(world) {
  const { hostname, port } = new URL(world.origin);
  const browsers = new Set();
  let allowance = Infinity;
  let isCut = false;

  const relay = createServer((browser) => {
    if (isCut) return browser.destroy();
    const server = connect(Number(port), hostname);
    let carried = 0;
    browsers.add(browser);
    server.pipe(browser);
    browser.on('data', (chunk) => {
      server.write(chunk);
      allowance -= chunk.length;
      // Only an upload carries this much. Other requests are never held up.
      if ((carried += chunk.length) > 100_000 && allowance <= 0) browser.pause();
    });
    browser.on('error', () => undefined).on('close', () => server.destroy());
    server.on('error', () => browser.destroy());
  });
  await once(relay.listen(0, hostname), 'listening');

  return {
    origin: `http://${hostname}:${relay.address().port}`,
    /** Lets this many more bytes of an upload through. */
    allow(bytes) {
      [allowance, isCut] = [bytes, false];
      for (const browser of browsers) browser.resume();
    },
    close: () => relay.close(),
    cut() {
      isCut = true;
      for (const browser of browsers) browser.destroy();
    },
  };
}

/** Fixtures that send a test's page through its `uplink`. */
export const THROUGH_UPLINK = {
  uplink: async ({ world }, use) => {
    const uplink = await startUplink(world);
    await use(uplink);
    uplink.cut();
    uplink.close();
  },
  baseURL: ({ uplink }, use) => use(uplink.origin),
};
