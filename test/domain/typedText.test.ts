import { isPlainlyAnAddress } from '@pathlamp/domain/lessons/links';
import { expect, test } from 'vitest';
import { lackedBy, paragraphsOf } from '@/lib/paragraphs';

test.each(['love.So', 'love.so', 'pray.In', 'the.church', 'him.Come', 'and.so/or', 'a.Net'])(
  '“%s” only lacks a space, and stays text',
  (typed) => expect(isPlainlyAnAddress(typed)).toBe(false),
);

test.each([
  'example.org',
  'example.org.uk/give',
  'www.example.church',
  'https://love.so',
  'ruth@example.org',
])('“%s” becomes a link', (typed) => expect(isPlainlyAnAddress(typed)).toBe(true));

test('a deleted paragraph is found, also when it was one of two alike', () => {
  const before = paragraphsOf('<p>Ask</p><p>Amen</p><h2>Seek &amp; find</h2><p>Amen</p>');
  const after = paragraphsOf('<p>Amen</p><p><em>Ask</em></p><p>Knock</p>');
  expect([lackedBy(after, before), lackedBy(before, after)]).toEqual([['Seek & find', 'Amen'], ['Knock']]);
});
