import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Refused, Unreachable } from '@/services/api/errors';
import { createAttempts } from '@/services/client/attempts';
import { createDraftWriter } from '@/services/editor/draftWriter';
import { memoryStore } from '../fakes/keyValueStore';

/** A device, and a server that keeps idempotency keys as ours does. */
function start({ amends = true, storage = memoryStore(new Map()) } = {}) {
  const [made, keys] = [[], new Map()];
  let now = 0;
  const open = () => createAttempts(storage, () => new Date(now));
  let sendOnce = open();

  function save(text, fate = 'heard') {
    async function request(key, change) {
      if (fate === 'never sent') throw new Unreachable();
      if (!keys.has(key)) keys.set(key, { text, reply: change() });
      const first = keys.get(key);
      if (fate === 'reply lost') throw new Unreachable();
      if (first.text !== text) throw new Refused(409, 'key_reused', '', { earlierReply: first.reply });
      return first.reply;
    }
    const put = (index) => () => (made[index] = text) && { index };
    return sendOnce({
      name: 'lesson',
      lifetimeMs: 1000,
      creates: true,
      send: (key) => request(key, put(made.length)),
      amend: amends ? ({ index }, key) => request(key, put(index)) : undefined,
    });
  }

  return { made, save, restart: () => (sendOnce = open()), wait: (ms) => (now += ms) };
}

test('after any lost requests, lost replies, typing and restarts, there is one, as it was last typed', async () => {
  const text = fc.constantFrom('Grace', 'Grace alone', 'Faith');
  const tries = fc.array(fc.tuple(text, fc.constantFrom('never sent', 'reply lost'), fc.boolean()));
  await fc.assert(
    fc.asyncProperty(tries, text, async (failed, last) => {
      const { made, save, restart } = start();
      for (const [typed, fate, restarts] of failed) {
        await expect(save(typed, fate)).rejects.toThrow(Unreachable);
        if (restarts) restart();
      }
      await save(last);
      expect(made).toEqual([last]);
    }),
  );
});

test('a write that can’t be amended says that its earlier try went through, and a further try is another', async () => {
  const { made, save } = start({ amends: false });
  await expect(save('Tuesday', 'reply lost')).rejects.toThrow(Unreachable);
  await expect(save('Friday')).rejects.toThrow('Your earlier try was saved after all');
  expect(made).toEqual(['Tuesday']);
  await save('Friday');
  expect(made).toEqual(['Tuesday', 'Friday']);
});

test('the same words are a second write once the first was heard, or long afterwards', async () => {
  const { made, save, wait } = start();
  await save('Called');
  await expect(save('Called', 'reply lost')).rejects.toThrow(Unreachable);
  wait(1000);
  await save('Called');
  expect(made).toHaveLength(3);
});

test('a full device still writes once', async () => {
  const storage = { ...memoryStore(new Map()), write: () => Promise.reject(new Error('Full')) };
  const { made, save } = start({ storage });
  await expect(save('Grace', 'reply lost')).rejects.toThrow(Unreachable);
  await save('Grace alone');
  expect(made).toEqual(['Grace alone']);
});

test('however three tabs type in one draft and save it, each one’s latest unsaved words are stored', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(fc.nat(2), fc.boolean())), async (steps) => {
      const stored = new Map();
      const tabs = [0, 1, 2].map(() =>
        createDraftWriter(memoryStore(stored), { name: 'new' }, () => undefined),
      );
      const unsaved = [];
      for (const [step, [tab, saves]] of steps.entries()) {
        unsaved[tab] = saves ? undefined : `words ${step}`;
        await tabs[tab](saves ? undefined : { words: unsaved[tab] });
      }
      expect([...stored.values()].map(({ words }) => words).sort()).toEqual(unsaved.filter(Boolean).sort());
    }),
  );
});
