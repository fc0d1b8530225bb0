import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** The reader's code, its decoders for scans, and its character maps. */
export const READER_FILE = /\/PdfPage-\w+\.js$|\.(wasm|bcmap|pfb)$/;
export const READER_CACHE = 'pdf-reader';
export const READER_SCRIPT = 'keepPdfReader.js';

/**
 * A part of the service worker, which stores the whole reader when the app asks. Where the last release's
 * reader is held, a new release takes over only once its own is, so a download goes on opening offline.
 */
const script = (addresses: string[]) => `const READER = ${JSON.stringify(addresses)};

async function keepReader() {
  const cache = await caches.open('${READER_CACHE}');
  await Promise.all(READER.map(async (address) => (await cache.match(address)) ?? cache.add(address)));
}

async function holdsAReader() {
  const held = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
  return held.flat().some(({ url }) => ${String(READER_FILE)}.test(url));
}

async function dropEarlierReaders() {
  const cache = await caches.open('${READER_CACHE}');
  for (const request of await cache.keys())
    if (!READER.includes(decodeURI(new URL(request.url).pathname))) await cache.delete(request);
}

addEventListener('install', (event) => event.waitUntil(holdsAReader().then((holds) => holds && keepReader())));
addEventListener('activate', (event) => event.waitUntil(dropEarlierReaders()));
addEventListener('message', (event) => {
  const answer = (kept) => () => event.ports[0].postMessage(kept);
  if (event.data?.type === 'KEEP_PDF_READER') event.waitUntil(keepReader().then(answer(true), answer(false)));
});
`;

export async function writeReaderScript(folder: string) {
  const addresses = (await readdir(folder, { recursive: true })).map(
    (name) => `/${name.replaceAll(path.sep, '/')}`,
  );
  await writeFile(
    path.join(folder, READER_SCRIPT),
    script(addresses.filter((address) => READER_FILE.test(address))),
  );
}
