import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { generateSW } from 'workbox-build';
import { READER_CACHE, READER_FILE, READER_SCRIPT, writeReaderScript } from './pdfReaderCache';
import { WORDING_SCRIPT, wordingRoutes, writeWordingScript } from './wordingCache';

/** The page without the sign-in forms, which take time to parse. The worker serves it in place of index.html. */
export const RETURN_PAGE = 'return.html';

/** Anything larger that the page doesn't name, such as the editor or the PDF reader, is cached on first use. */
const SMALL_FILE_BYTES = 60 * 1024;
const EVERY_LEARNER_NEEDS = /\/(learnerScreens|flashList)-/;

/** What the page fetched before the worker took over, such as its language, is handed to the worker to keep. */
const HAND_OVER = `navigator.serviceWorker?.controller ?? navigator.serviceWorker?.ready.then(({ active }) => {
  new PerformanceObserver((fetched) => {
    const urlsToCache = fetched.getEntries().map(({ name }) => name).filter((name) => name.includes('/_expo/'));
    if (urlsToCache.length) active.postMessage({ type: 'CACHE_URLS', payload: { urlsToCache } });
  }).observe({ type: 'resource', buffered: true });
});
`;

async function addHandOver(pageFile: string) {
  const page = await readFile(pageFile, 'utf8');
  await writeFile(pageFile, page.replace('</body>', '<script src="/offline.js" defer></script></body>'));
  return page;
}

/** Lets the exported web app start with no network after one visit. */
export async function addServiceWorker(folder: string, wordingScripts: Record<string, string>) {
  await addHandOver(path.join(folder, 'index.html'));
  const page = await addHandOver(path.join(folder, RETURN_PAGE));
  await writeFile(path.join(folder, 'offline.js'), HAND_OVER);
  await generateSW({
    swDest: path.join(folder, 'worker.js'),
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,woff2,ico}'],
    // Expo files the fonts under assets/…/node_modules, which the default would skip.
    globIgnores: ['index.html'],
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
    manifestTransforms: [
      (files) => ({
        manifest: files
          .filter(({ url }) => !Object.values(wordingScripts).includes(`/${url}`))
          .filter(
            ({ url, size }) =>
              size < SMALL_FILE_BYTES || page.includes(`="/${url}"`) || EVERY_LEARNER_NEEDS.test(url),
          ),
      }),
    ],
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    navigateFallback: `/${RETURN_PAGE}`,
    navigateFallbackDenylist: [/^\/(api|\.well-known)\//],
    importScripts: [READER_SCRIPT, WORDING_SCRIPT],
    runtimeCaching: [
      ...wordingRoutes(wordingScripts),
      { urlPattern: READER_FILE, handler: 'CacheFirst', options: { cacheName: READER_CACHE } },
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
  await writeReaderScript(folder);
  await writeWordingScript(folder, wordingScripts);
}
