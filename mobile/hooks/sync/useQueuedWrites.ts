import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import {
  isNamed,
  isRefused,
  pendingPayloads,
  type QueuedWrite,
  type WriteKind,
  type WriteName,
} from '@/services/sync/writes';
import { useClient } from '../client/useServices';

/** Only a change in the chosen part draws the screen again, so typing an answer leaves the rest alone. */
function useQueuePart<Item>(choose: (writes: QueuedWrite[]) => Item[]) {
  return useStore(
    useClient().queue.state,
    useShallow(({ writes }) => choose(writes)),
  );
}

/** The writes of one kind that are on their way to the server, oldest first. */
export function usePendingWrites<Payload>(kind: WriteKind<Payload>) {
  return useQueuePart((writes) => pendingPayloads(writes, kind));
}

export const useHasUnsentWrites = () => useStore(useClient().queue.state, ({ writes }) => writes.length > 0);

export const useWritesNamed = (name: WriteName) =>
  useQueuePart((writes) => writes.filter((write) => isNamed(write, name)));

export function useRefusedWrites() {
  const kinds: WriteKind[] = Object.values(useClient().writeKinds);
  return useQueuePart((writes) => writes.filter(isRefused)).map((write) => {
    const kind = kinds.find(({ name }) => name === write.kind);
    return { ...write, title: kind?.describeRefused(write.payload), isFinal: kind?.refusalIsFinal };
  });
}
