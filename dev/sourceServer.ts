import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { build } from 'esbuild';
import { WORKER_BUNDLING } from '../backend/bundling';
import { type ServerParts, startServer } from '../backend/server';
import { readSettings } from '../backend/settings';

/** A thread can't load TypeScript. Servers that start side by side write the same files, so each arrives whole. */
async function bundleWorker() {
  const { outputFiles } = await build({
    ...WORKER_BUNDLING,
    outdir: 'node_modules/.cache/worker',
    entryNames: 'entry-[hash]',
    outExtension: { '.js': '.mjs' },
    write: false,
  });
  for (const file of outputFiles) {
    const partial = `${file.path}.${randomUUID()}`;
    await mkdir(path.dirname(partial), { recursive: true });
    await writeFile(partial, file.contents);
    await rename(partial, file.path);
  }
  return outputFiles.map((file) => pathToFileURL(file.path)).find(({ href }) => href.includes('/entry-'));
}

/** Runs the server in this process, from its TypeScript source. */
export async function startSourceServer(environment: Record<string, string>, parts: ServerParts = {}) {
  return startServer(readSettings(environment), { ...parts, workerEntry: await bundleWorker() });
}
