import { expect, test } from 'vitest';
import { blocksOf } from '@/lib/passageBlocks';

test('a paragraph that opens before a Psalm’s title leaves no blank line', () => {
  const breaks = [
    { at: 0, kind: 'paragraph' },
    { at: 0, kind: 'title', text: 'A Psalm by David.' },
    { at: 0, kind: 'line' },
  ];
  const blocks = blocksOf([{ chapter: 23, verse: 1, text: 'Yahweh is my shepherd', breaks }]);
  expect(blocks.map(({ kind }) => kind)).toEqual(['title', 'line']);
});
