import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { APP_FOLDER, runExpo } from './expo';
import { addServiceWorker } from './serviceWorker';

const OUTPUT = path.join(APP_FOLDER, 'dist');

/** Compressed once here, so that the server only picks a file. */
async function compress(name: string) {
  const file = path.join(OUTPUT, name);
  const content = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(content));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
}

runExpo('export', '--platform', 'web', '--output-dir', OUTPUT);
await addServiceWorker(OUTPUT);
const files = await readdir(OUTPUT, { recursive: true });
await Promise.all(files.filter((name) => /\.(js|css|html|wasm)$/.test(name)).map(compress));
