import type { ComponentProps } from 'react';
import type { RecyclingList } from './flashList';

// Metro puts whatever the learners' and the leaders' screens both import into the first visit. So they share
// FlashList by fetching it, along with their own code.
let List: typeof RecyclingList | undefined;

export async function loadLongList() {
  List = (await import('./flashList')).RecyclingList;
}

export function LongList<Item>(props: ComponentProps<typeof RecyclingList<Item>>) {
  if (!List) throw new Error('A LongList belongs on a screen that is fetched on demand.');
  return <List {...props} />;
}
