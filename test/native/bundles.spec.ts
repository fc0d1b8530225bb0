import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';

const EXPORT = 'mobile/.expo/export';
const STAND_IN = /^(\.\.\/|\/)*(dev|test|bench)\//;

function sourcesUnder(folder) {
  const maps = readdirSync(`${EXPORT}/${folder}`, { recursive: true }).filter((name) =>
    name.endsWith('.map'),
  );
  return maps.flatMap((name) => JSON.parse(readFileSync(`${EXPORT}/${folder}/${name}`, 'utf8')).sources);
}

for (const platform of ['ios', 'android', 'web']) {
  test(`the ${platform} bundle holds the app and nothing from dev/ or test/`, () => {
    const sources = sourcesUnder(`_expo/static/js/${platform}`);
    expect(sources).toEqual(
      expect.arrayContaining(['/mobile/services/api/httpApi.ts', '/domain/progress.ts']),
    );
    expect(sources.filter((source) => STAND_IN.test(source))).toEqual([]);
  });
}

test('the server’s bundle holds nothing from dev/ or test/', () => {
  const sources = [...readFileSync('backend/dist/main.js', 'utf8').matchAll(/^\/\/ (\S+\.ts)$/gm)].map(
    ([, source]) => source,
  );
  expect(sources).toContain('../domain/progress.ts');
  expect(sources.filter((source) => STAND_IN.test(source))).toEqual([]);
});
