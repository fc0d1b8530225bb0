import { useState } from 'react';

/** Props for a list. Its spinner shows only for a pull, not for a read in the background. */
export function usePullToRefresh(refetch: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh() {
    setRefreshing(true);
    void refetch().finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}
