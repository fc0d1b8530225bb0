// eslint-disable-next-line no-restricted-imports -- the one import, which LongList fetches
import { FlashList, type FlashListProps, type FlashListRef, useFlashListContext } from '@shopify/flash-list';
import type { Ref, RefObject } from 'react';
import { View, type ViewProps } from 'react-native';
import { useRowOrder } from './useRowOrder';

/**
 * A row's size can be reported after the list has shrunk past its place, and FlashList throws on that:
 * https://github.com/Shopify/flash-list/issues/2291, which 2.3.3 still has.
 */
function Cell({ index, onLayout, ...view }: ViewProps & { index: number; ref: RefObject<View | null> }) {
  useRowOrder(view.ref, index);
  const list = useFlashListContext();
  return <View {...view} onLayout={(event) => list?.getRef()?.getLayout(index) && onLayout?.(event)} />;
}

export function RecyclingList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return <FlashList {...props} CellRendererComponent={Cell} />;
}
