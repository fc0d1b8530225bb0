import type { AnswerWrite } from '@pathlamp/domain/answers';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';

const STORE_EVERY_MS = 300;
const SEND_AFTER_MS = 1000;

type Edit = Pick<AnswerWrite, 'baseVersion' | 'editId' | 'editNumber'>;

/** A spell of changes to one answer. Typing is stored on the device as it goes, and sent in its pauses. */
export function createSitting(store: (write: AnswerWrite) => Promise<void>, send: () => unknown) {
  const state = createStore(() => ({ text: undefined as string | undefined, stored: true, failed: false }));
  let edit: Edit | undefined;
  let latest: AnswerWrite | undefined;
  let held: AnswerWrite | undefined;
  let resting: ReturnType<typeof setTimeout> | undefined;
  let pause: ReturnType<typeof setTimeout> | undefined;

  async function storeHeld() {
    const write = held;
    if (!write) return;
    held = undefined;
    try {
      await store(write);
      state.setState({ stored: write === latest, failed: false });
    } catch {
      if (write === latest) held = write;
      state.setState({ failed: true });
    }
  }

  function storeAndRest() {
    resting = held && !state.getState().failed ? setTimeout(storeAndRest, STORE_EVERY_MS) : undefined;
    void storeHeld();
  }

  async function flush() {
    clearTimeout(pause);
    await storeHeld();
    if (latest) send();
  }

  return {
    state,
    flush,
    hasBegun: () => edit !== undefined,

    /** Starts from a version that the server has, or carries on from a write that is still unsent. */
    begin({ baseVersion, editId = randomUUID(), editNumber }: Edit) {
      if (!state.getState().stored) return;
      edit = { baseVersion, editId, editNumber };
      state.setState({ text: undefined });
    },

    change(write: AnswerWrite) {
      edit = { ...edit, editNumber: (edit?.editNumber ?? 0) + 1 };
      latest = held = { ...held, ...write, ...edit };
      state.setState(({ text }) => ({ text: write.text ?? text, stored: false }));
      if (!resting) storeAndRest();
      clearTimeout(pause);
      pause = setTimeout(() => void flush(), write.text === undefined ? 0 : SEND_AFTER_MS);
    },
  };
}
