import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fileNameOf } from '../../mobile/services/exports/fileName';
import { NAMES } from '../support/exports';

const nameFor = (...parts) => fileNameOf({ name: ['Certificate', ...parts], format: 'pdf' });

test.each([
  ...NAMES.map((name) => [name, name]),
  ['Faith & <Works>', 'Faith & Works'],
  ['Основы 1/2', 'Основы 1-2'],
  ['John 3:16 [Part 2]: Why?', 'John 3 16 Part 2 Why'],
  ['../../secrets...', '..-..-secrets'],
])('%s is filed as %s', (title, stem) => {
  expect(nameFor(title)).toBe(`Certificate - ${stem}.pdf`);
});

test('a part with nothing left in it is dropped', () => {
  expect(nameFor('???', undefined)).toBe('Certificate.pdf');
});

test('any title gives a name that every file system takes', () => {
  const unit = fc.oneof(fc.constantFrom(...'<>:"/\\|?*[]^. 김'), fc.string({ unit: 'binary', maxLength: 1 }));
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 300, size: 'max' }), (title) => {
      const name = nameFor(title);
      expect(name).toMatch(/^Certificate[^<>:"/\\|?*[\]^\p{Cc}\p{Cs}]*(?<![ .])\.pdf$/u);
      expect(Buffer.byteLength(name.normalize('NFD'))).toBeLessThan(240);
    }),
  );
});
