import type { FlashList, FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';

// Metro puts whatever the learners' and the leaders' screens both import into the first visit. So they share
// this library by fetching it, along with their own code.
let List: typeof FlashList | undefined;

export async function loadLongList() {
  List = (await import('./flashList')).FlashList;
}

export function LongList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  if (!List) throw new Error('A LongList belongs on a screen that is fetched on demand.');
  return <List {...props} />;
}
