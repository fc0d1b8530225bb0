/**
 * A place in a text is the share of its blocks that lie above the screen, which holds at any size of text or screen.
 * `marks` gives, in pixels, the top of the page, the top of each block, and the foot of the page.
 */
export const TEXT_BLOCKS = 'body > :not(header), :is(li, tr):not(tr *)';

function blockAt(marks: number[], index: number) {
  const [top = 0, foot = top] = marks.slice(index, index + 2);
  return { top, height: foot - top };
}

export function placeAt(marks: number[], offset: number) {
  const index = marks.findIndex((mark) => mark > offset) - 1;
  if (index < 0) return Number(offset > 0);
  const { top, height } = blockAt(marks, index);
  return (index + (offset - top) / height) / (marks.length - 1);
}

export function offsetOf(marks: number[], place: number) {
  const blocks = place * (marks.length - 1);
  const { top, height } = blockAt(marks, Math.floor(blocks));
  return top + (blocks % 1) * height;
}
