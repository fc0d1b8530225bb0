import { cleanLine, line, paragraphs } from '@pathlamp/domain/fields';
import { message } from '@pathlamp/locales/message';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const name = line('yourName', { min: 1, max: 40 });

test.each([
  '  José Álvarez ',
  'Jose\u0301 A\u0301lvarez',
  'José\u00A0\u00A0Álvarez\r\n',
  '\uFEFFJosé\tÁl\u00ADvarez\u200B\0',
])('%j is stored as it would be if typed cleanly', (typed) => expect(name.parse(typed)).toBe('José Álvarez'));

test('lengths count characters, not UTF-16 units', () => {
  expect(name.safeParse('𠮷'.repeat(40)).success).toBe(true);
  expect(name.safeParse('𠮷'.repeat(41)).error.issues[0].message).toBe(
    message('fields.yourName.tooLong', { max: 40 }),
  );
  expect(name.safeParse(' \u200B ').error.issues[0].message).toBe(
    message('fields.yourName.required', { min: 1 }),
  );
});

test('joiners survive, and so do the line breaks of a description', () => {
  expect(name.parse('علی\u200Cرضا 👩\u200D🌾')).toBe('علی\u200Cرضا 👩\u200D🌾');
  expect(paragraphs('About', { max: 100 }).parse('One \r\n\r\nTwo\vThree')).toBe('One\n\nTwo\nThree');
});

test('cleaning twice changes nothing more', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => cleanLine(cleanLine(text)) === cleanLine(text)),
  );
});
