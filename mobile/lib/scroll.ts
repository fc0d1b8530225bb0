/** How far a page has scrolled, how tall it is, and how much of it shows. */
export type Scroll = Pick<Element, 'scrollTop' | 'scrollHeight' | 'clientHeight'>;

/** A page ends in about this much blank space. */
const END_MARGIN = 32;

export function isAtEnd({ scrollTop, scrollHeight, clientHeight }: Scroll) {
  return scrollHeight - clientHeight - scrollTop <= END_MARGIN;
}
