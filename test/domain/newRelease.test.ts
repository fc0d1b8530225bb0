import { runInNewContext } from 'node:vm';
import { build } from 'esbuild';
import { expect, test } from 'vitest';

const { outputFiles } = await build({
  stdin: {
    contents: `export * from './loadCode.web'; export * from './unsentWords';`,
    resolveDir: 'mobile/services/code',
  },
  bundle: true,
  external: ['@/*'],
  globalName: 'page',
  write: false,
});

/** Starts the code afresh, as a tab does on each load. */
function openPage(stored, reload) {
  return runInNewContext(`${outputFiles[0].text}; page`, {
    require: () => ({ Unreachable: Error }),
    navigator: {},
    location: { reload },
    fetch: async () => ({ status: 404 }),
    sessionStorage: {
      getItem: (key) => stored.get(key) ?? null,
      setItem: (key, value) => stored.set(key, value),
      removeItem: (key) => stored.delete(key),
    },
  });
}

test('an unsaved note outlasts the move to a new release, and then neither storage nor a sign-out keeps it', async () => {
  const stored = new Map();
  await new Promise((reload) => {
    const { unsentWords, loadCode } = openPage(stored, reload);
    unsentWords.set('grace/ruth', 'Her mother is ill.');
    loadCode(() => Promise.reject({ request: '/editor.js' }));
  });

  const { unsentWords, forgetUnsentWords } = openPage(stored);
  expect(unsentWords.get('grace/ruth')).toBe('Her mother is ill.');
  expect([...stored.values()]).toEqual(['/editor.js']);
  forgetUnsentWords('grace');
  expect(unsentWords.size).toBe(0);
});
