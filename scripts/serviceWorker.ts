import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { generateSW } from 'workbox-build';

/** Anything larger that the page doesn't name, such as the editor or the PDF reader, is cached on first use. */
const SMALL_FILE_BYTES = 60 * 1024;

/** Lets the exported web app start with no network after one visit. */
export async function addServiceWorker(folder: string) {
  const pageFile = path.join(folder, 'index.html');
  const page = await readFile(pageFile, 'utf8');
  await writeFile(pageFile, page.replace('</body>', '<script src="/offline.js" defer></script></body>'));
  await writeFile(
    path.join(folder, 'offline.js'),
    `addEventListener('load', () => navigator.serviceWorker?.register('/worker.js').catch(() => {}));\n`,
  );
  await generateSW({
    swDest: path.join(folder, 'worker.js'),
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,woff2,ico}'],
    // Expo files the fonts under assets/…/node_modules, which the default would skip.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
    manifestTransforms: [
      (files) => ({
        manifest: files.filter(({ url, size }) => size < SMALL_FILE_BYTES || page.includes(url)),
      }),
    ],
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(api|\.well-known)\//],
    runtimeCaching: [
      {
        urlPattern: /\/(_expo|assets)\//,
        handler: 'CacheFirst',
        options: { cacheName: 'on-demand', expiration: { maxEntries: 30 } },
      },
    ],
    clientsClaim: true,
    skipWaiting: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
}
