import { writeFile } from 'node:fs/promises';
import path from 'node:path';

export const WORDING_SCRIPT = 'keepWording.js';

/** Each language's script has a cache of its own, whose being there says that this browser uses it. */
export function wordingRoutes(scripts: Record<string, string>) {
  return Object.entries(scripts).map(([language, address]) => ({
    urlPattern: address,
    handler: 'CacheFirst' as const,
    options: { cacheName: `wording-${language}` },
  }));
}

/** A part of the service worker. A new release takes over only once it holds the languages that the last one did. */
const script = (scripts: Record<string, string>) => `function forHeldWording(work) {
  return Promise.all(Object.entries(${JSON.stringify(scripts)}).map(async ([language, address]) => {
    if (await caches.has('wording-' + language)) await work(await caches.open('wording-' + language), address);
  }));
}

async function keepWording(cache, address) {
  if (!(await cache.match(address))) await cache.add(address);
}

async function dropEarlierWording(cache, address) {
  for (const request of await cache.keys()) if (!request.url.endsWith(address)) await cache.delete(request);
}

addEventListener('install', (event) => event.waitUntil(forHeldWording(keepWording)));
addEventListener('activate', (event) => event.waitUntil(forHeldWording(dropEarlierWording)));
`;

export function writeWordingScript(folder: string, scripts: Record<string, string>) {
  return writeFile(path.join(folder, WORDING_SCRIPT), script(scripts));
}
