import { useMemo } from 'react';
import { useStore } from 'zustand';
import { isRefused, pendingPayloads, type WriteKind } from '@/services/sync/writes';
import { useClient } from '../client/useServices';

const useQueue = () => useStore(useClient().queue.state, (state) => state.writes);

/** The writes of one kind that are on their way to the server, oldest first. */
export function usePendingWrites<Payload>(kind: WriteKind<Payload>) {
  const queue = useQueue();
  return useMemo(() => pendingPayloads(queue, kind), [queue, kind]);
}

export function useRefusedWrites() {
  const kinds: WriteKind[] = Object.values(useClient().writeKinds);
  return useQueue()
    .filter(isRefused)
    .map((write) => ({
      ...write,
      title: kinds.find(({ name }) => name === write.kind)?.describeRefused(write.payload),
    }));
}
