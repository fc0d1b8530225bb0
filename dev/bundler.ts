import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { APP_FOLDER, EXPO_CLI, EXPO_ENVIRONMENT } from '../scripts/expo';
import { LOOPBACK } from './network';

// Expo's own address serves the app without its API, so the lines that name it are left out.
const BANNER = /Starting |Waiting on|Logs for your project|Networking has been disabled|offline.mode|^\s*$/;

/** Starts Expo's dev server, and gives a proxy through which our server serves the web app from it. */
export function startBundler({ port, lan, publicUrl }: { port: number; lan: boolean; publicUrl: string }) {
  const origin = `http://${LOOPBACK}:${port}`;
  const expo = spawn(
    process.execPath,
    [EXPO_CLI, 'start', lan ? '--lan' : '--localhost', '--port', String(port)],
    {
      cwd: APP_FOLDER,
      // Headless, it neither announces itself on the network nor downloads a debugger.
      env: { ...EXPO_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: '1', PUBLIC_URL: publicUrl },
      stdio: ['ignore', 'pipe', 'pipe'],
    },
  );
  const exited = once(expo, 'exit');
  process.on('exit', () => expo.kill());
  for (const input of [expo.stdout, expo.stderr]) {
    createInterface({ input }).on('line', (line) => {
      if (!BANNER.test(line) && !expo.killed) console.log(line);
    });
  }

  async function fetchPage(): Promise<string> {
    const response = await fetch(origin, { headers: { 'expo-platform': 'web' } }).catch(() => undefined);
    return response ? response.text() : sleep(250).then(fetchPage);
  }

  return {
    exited,
    proxy: createProxyMiddleware({
      target: origin,
      ws: true,
      // In development, fast refresh and lazy screens arrive through eval.
      on: { proxyRes: (_reply, _request, response) => response.removeHeader('Content-Security-Policy') },
    }),
    /** Asks for the page's scripts as a browser would, so that the first visit finds them built. */
    async warmUp() {
      for (const [, source = ''] of (await fetchPage()).matchAll(/<script src="([^"]+)"/g)) {
        // With this, Metro reports progress as it goes, so a long first build never looks like a dead server.
        const response = await fetch(new URL(source, origin), { headers: { Accept: 'multipart/mixed' } });
        await response.arrayBuffer();
      }
    },
    async stop() {
      expo.kill();
      await exited;
    },
  };
}
