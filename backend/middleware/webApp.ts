import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import express from 'express';
import serveCompressed from 'express-static-gzip';
import { languageOf } from './language';

const HASHED_FILE = /[.-][0-9a-f]{32}[.@]/;

function serveManifest(folder: string) {
  return express.Router().get('/manifest.webmanifest', async (request, response) => {
    const { language, t } = languageOf(request);
    const manifest = JSON.parse(await readFile(path.join(folder, 'manifest.webmanifest'), 'utf8')) as object;
    response.type('webmanifest').vary('Accept-Language').set('Cache-Control', 'no-cache');
    response.json({ ...manifest, lang: language, description: t('device.description') });
  });
}

/** Serves the built web app, if there is one. Any address that isn't a file is one of its screens. */
export function serveWebApp(folder: string) {
  if (!existsSync(path.join(folder, 'index.html'))) return undefined;
  const files = serveCompressed(folder, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      cacheControl: false,
      setHeaders(response, file) {
        const hashed = HASHED_FILE.test(path.basename(file));
        response.setHeader('Cache-Control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
        response.setHeader('X-Robots-Tag', 'noindex');
      },
    },
  });
  return express.Router().use(serveManifest(folder), files, (request, response, next) => {
    if (HASHED_FILE.test(request.path)) return next();
    request.url = '/index.html';
    return files(request, response, next);
  });
}
