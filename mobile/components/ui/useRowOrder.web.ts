import { type RefObject, useEffect, useLayoutEffect } from 'react';
import type { View } from 'react-native';

const indexes = new WeakMap<Element, number>();

/** Moving an element takes the focus or the pointer from it, so the others are moved around the one in use. */
function putInOrder(list: Element) {
  const rows = [...list.children].sort((a, b) => (indexes.get(a) ?? 0) - (indexes.get(b) ?? 0));
  if (rows.every((row, turn) => row === list.children[turn])) return;
  const inUse = rows.findIndex((row) => row.matches(':focus-within, :active'));
  const fixed = inUse < 0 ? rows.length >> 1 : inUse;
  for (const [turn, row] of rows.entries()) {
    const above = rows[turn - 1];
    if (turn > fixed && above?.nextSibling !== row) above?.after(row);
  }
  for (const [turn, row] of [...rows.entries()].reverse()) {
    const below = rows[turn + 1];
    if (turn < fixed && below?.previousSibling !== row) below?.before(row);
  }
}

/** FlashList redraws a row in another place, and leaves it where it was in the page. Tab and screen readers follow the page. */
export function useRowOrder(row: RefObject<View | null>, index: number) {
  const element = row as RefObject<Element | null>;
  useLayoutEffect(() => {
    if (element.current) indexes.set(element.current, index);
  }, [element, index]);
  useEffect(() => {
    if (element.current?.parentElement) putInOrder(element.current.parentElement);
  }, [element, index]);
}
