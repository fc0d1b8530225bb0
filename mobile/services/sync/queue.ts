import { randomUUID } from 'expo-crypto';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStore } from '../device/keyValueStore';
import { isNamed, type QueuedWrite, type WriteKind, type WriteName } from './writes';

/** An account's unsent writes. Each change is on the device before it shows in `state`. */
export async function openWriteQueue(
  storage: KeyValueStore<QueuedWrite>,
  waysToMakeRoom: (() => Promise<unknown>)[],
) {
  const read = async () =>
    (await storage.readAll()).map(([, write]) => write).sort((a, b) => a.order - b.order);
  const stored = await read();
  const state = createStore(() => ({ writes: stored }));
  const inTurn = pLimit(1);

  /** Changes take turns, so that each sees the one before. */
  const change = (work: (writes: QueuedWrite[]) => Promise<QueuedWrite[]>) =>
    inTurn(async () => state.setState({ writes: await work(state.getState().writes) }));

  async function store(write: QueuedWrite, [makeRoom, ...furtherWays] = waysToMakeRoom) {
    try {
      await storage.write(write.key, write);
    } catch (error) {
      if (!makeRoom) throw error;
      await makeRoom().catch(() => undefined);
      await store(write, furtherWays);
    }
  }

  function add<Payload>(kind: WriteKind<Payload>, newest: Payload, waitsFor?: WriteName) {
    return change(async (writes) => {
      const name = { kind: kind.name, subject: kind.subjectOf(newest) };
      const added = {
        ...name,
        payload: newest,
        waitsFor,
        key: randomUUID(),
        order: (writes.at(-1)?.order ?? 0) + 1,
      };
      const replaced: string[] = [];
      for (const older of writes.filter((write) => isNamed(write, name)).reverse()) {
        const payload = kind.merge(older.payload as Payload, added.payload);
        if (payload === undefined) continue;
        Object.assign(added, { payload, waitsFor: added.waitsFor ?? older.waitsFor });
        replaced.push(older.key);
      }
      await store(added);
      await storage.remove(replaced);
      return [...writes.filter(({ key }) => !replaced.includes(key)), added];
    });
  }

  return {
    state,
    add,
    /** Takes in what a browser's other tabs have queued or sent. */
    reread: () => change(read),
    remove: (key: string) =>
      change(async (writes) => {
        await storage.remove([key]);
        return writes.filter((write) => write.key !== key);
      }),
    /** Sets a write aside with the server's message or, without one, puts it back in line. */
    setRefusal: (key: string, refusal: string | undefined) =>
      change(async (writes) => {
        const changed = writes.map((write) => (write.key === key ? { ...write, refusal } : write));
        for (const write of changed) if (write.key === key) await store(write);
        return changed;
      }),
  };
}

export type WriteQueue = Awaited<ReturnType<typeof openWriteQueue>>;
