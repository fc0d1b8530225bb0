import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { LANGUAGES } from '@pathlamp/locales/languages';
import { translatorFor } from '../backend/wording';
import { TALL_FROM } from '../mobile/constants/theme';
import { addPageScript } from './pageScript';
import { openRenderer } from './renderScreen';

/** The addresses at which a newcomer arrives, each of which words the form its own way. */
const WAYS_IN = {
  '^/(sign-in)?$': '/sign-in',
  '^/join/[^/]+$': '/join/any',
  '^/course/[^/]+$': '/course/any',
};

/** The first that matches is shown. */
const LOOKS = [
  { dark: true, height: TALL_FROM, media: `(prefers-color-scheme: dark) and (min-height: ${TALL_FROM}px)` },
  { dark: true, height: TALL_FROM - 1, media: '(prefers-color-scheme: dark)' },
  { dark: false, height: TALL_FROM, media: `(min-height: ${TALL_FROM}px)` },
  { dark: false, height: TALL_FROM - 1, media: 'all' },
];

const NO_SCRIPT = LANGUAGES.map(
  (language) => `<p lang="${language}">${translatorFor(language)('device.needsScripts')}</p>`,
);

/**
 * Puts the sign-in form into the exported page, as the app renders it, so that it shows before the app arrives.
 * Gives the script that the app fetched for each language but the default.
 */
export async function addEarlyForm(folder: string) {
  const render = await openRenderer(folder);
  const templates: string[] = [];
  const wordingScripts: Record<string, string> = {};
  let styles = '';
  for (const language of LANGUAGES)
    for (const [pattern, address] of Object.entries(WAYS_IN))
      for (const { media, ...look } of LOOKS) {
        const { markup, css, fetched } = await render({ address, language, ...look }, 'input[type=password]');
        const [wording = ''] = fetched;
        if (wording) wordingScripts[language] = wording;
        templates.push(
          `<template lang="${language}" data-path="${pattern}" data-media="${media}" data-wording="${wording}">${markup}</template>`,
        );
        styles = css;
      }

  const pageFile = path.join(folder, 'index.html');
  const page = await readFile(pageFile, 'utf8');
  await writeFile(
    pageFile,
    page.replace('</noscript>', (end) => NO_SCRIPT.join('') + end),
  );
  const style = `<template id="early-style"><style>${styles}</style></template>`;
  await addPageScript(pageFile, 'earlyForm', templates.join('') + style);
  return wordingScripts;
}
