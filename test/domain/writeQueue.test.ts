import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Refused } from '@/services/api/errors';
import { openWriteQueue } from '@/services/sync/queue';
import { createSync } from '@/services/sync/sync';
import { pendingPayloads } from '@/services/sync/writes';
import { memoryStore } from '../fakes/keyValueStore';

async function openDevice(stored = new Map(), refuses = () => false) {
  const sent = [];
  const kindNamed = (name, merge = () => undefined) => ({
    name,
    merge,
    subjectOf: ({ about }) => about,
    async send(payload) {
      if (refuses(payload)) throw new Refused(400, 'invalid', 'No');
      sent.push(payload);
    },
  });
  const kinds = {
    attempt: kindNamed('attempt', (_older, newer) => newer),
    completion: kindNamed('completion'),
  };
  const queue = await openWriteQueue(memoryStore(stored), []);
  const sync = createSync({
    queue,
    kinds: Object.values(kinds),
    async onSent() {},
    onRefused() {},
    onDrained() {},
  });
  return { ...kinds, queue, sync, sent, writes: () => queue.state.getState().writes };
}

test('a write goes after the one that it waits for, and a refusal holds back only those that wait for it', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.record({ kind: fc.constantFrom('attempt', 'completion'), about: fc.constantFrom('a', 'b', 'c') }),
      ),
      fc.subarray(['a', 'b', 'c']),
      async (payloads, failing) => {
        const stored = new Map();
        const before = await openDevice(stored);
        for (const payload of payloads) {
          const waitsFor =
            payload.kind === 'completion' ? { kind: 'attempt', subject: payload.about } : undefined;
          await before.queue.add(before[payload.kind], payload, waitsFor);
        }

        const device = await openDevice(
          stored,
          ({ kind, about }) => kind === 'attempt' && failing.includes(about),
        );
        await device.sync.run();

        for (const subject of ['a', 'b', 'c']) {
          const kindsIn = (list) => list.filter(({ about }) => about === subject).map(({ kind }) => kind);
          const attempted = kindsIn(payloads).includes('attempt');
          const all = [
            ...(attempted ? ['attempt'] : []),
            ...kindsIn(payloads).filter((kind) => kind === 'completion'),
          ];
          expect(kindsIn(device.sent)).toEqual(attempted && failing.includes(subject) ? [] : all);
        }
        expect(pendingPayloads(device.writes(), device.completion)).toEqual([]);
      },
    ),
  ));

test('a kind from a newer release is kept, and holds up nothing', async () => {
  const unknown = { key: 'k', order: 1, kind: 'prayer', subject: 'a', payload: {} };
  const device = await openDevice(new Map([['k', unknown]]));
  await device.queue.add(device.completion, { about: 'a' });
  await device.sync.run();
  expect([device.sent, device.writes()]).toEqual([[{ about: 'a' }], [unknown]]);
});
