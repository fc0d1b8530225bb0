import { readdirSync, readFileSync } from 'node:fs';
import { createI18n } from '@pathlamp/locales/i18n';
import { LANGUAGES } from '@pathlamp/locales/languages';
import { loadLanguage } from '@pathlamp/locales/loadLanguage';
import { expect, test } from 'vitest';
import { unusedAmong, wordingIn } from '../support/sourceWording';
import { baseOf, faultsIn, flatten } from '../support/wording';

const i18n = createI18n();
await Promise.all(LANGUAGES.map((language) => loadLanguage(i18n, language)));
const catalogueOf = (language) => flatten(i18n.getResourceBundle(language, 'translation'));

const entriesIn = (folder) =>
  readdirSync(folder, { withFileTypes: true }).filter(
    ({ name }) => !/^(\..*|node_modules|dist|ios|android)$/.test(name),
  );

function sourcesIn(folder) {
  return entriesIn(folder).flatMap((entry) => {
    const file = `${folder}/${entry.name}`;
    if (entry.isDirectory()) return sourcesIn(file);
    return /\.tsx?$/.test(file) ? { file, ...wordingIn(file, readFileSync(file, 'utf8')) } : [];
  });
}

const [app, ...others] = ['mobile', 'domain', 'backend', 'scripts', 'locales'].map(sourcesIn);

test('every folder of wording is a language on offer', () => {
  const folders = entriesIn('locales').filter((entry) => entry.isDirectory());
  expect(folders.map(({ name }) => name).sort()).toEqual([...LANGUAGES].sort());
});

test.each(LANGUAGES)(
  '%s has every key and plural form, with the same placeholders as English',
  (language) => {
    expect(faultsIn(language, catalogueOf(language), catalogueOf('en'))).toEqual([]);
  },
);

test('every key is used', () => {
  // The app's config has no translator, and reads this one from the catalogue itself.
  const named = ['device.photosPermission', ...[app, ...others].flat().flatMap(({ keys }) => keys)];
  expect(unusedAmong([...new Set(Object.keys(catalogueOf('en')).map(baseOf))], named)).toEqual([]);
});

test('no screen has words of its own', () => {
  expect(app.flatMap(({ file, literals }) => literals.map((text) => `${file}: ${text}`))).toEqual([]);
});

test('these checks catch what they are for', () => {
  const english = { hello: 'Hello, {{name}}', bye: 'Bye', days_one: '1 day', days_other: '{{count}} days' };
  const polish = {
    hello: 'Cześć, {{imię}}',
    old: 'Stary',
    days_one: '{{count}} dzień',
    days_few: '{{count}} dni',
    days_other: '{{count}} dnia',
  };
  expect(faultsIn('pl', polish, english)).toEqual([
    'days_many is missing',
    'hello has other placeholders',
    'bye is missing',
    'old is not in English',
  ]);

  const { keys, literals } = wordingIn(
    'Screen.tsx',
    '<Row title={ok ? "Save" : t(`a.${b}`)} className="flex grow" onPress={() => toast(`It is ${x}`)}>Hello</Row>',
  );
  expect(literals).toEqual(['Save', 'It is *', 'Hello']);
  expect(unusedAmong(['a.one', 'a.one.deeper', 'b.one'], keys)).toEqual(['a.one.deeper', 'b.one']);
});
