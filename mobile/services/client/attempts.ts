import { randomUUID } from 'expo-crypto';
import { t } from '@/lib/i18n';
import { isRefusal, UserFacingError } from '@/services/api/errors';
import type { KeyValueStore } from '@/services/device/keyValueStore';

/** A write whose outcome this device has yet to hear. It holds nothing that was typed. */
export interface Attempt {
  key: string;
  expiresAt: number;
  /** The reply to an earlier try, once that is known to have gone through. */
  earlier?: unknown;
}

interface Write<Reply> {
  /** All tries under one name are one write, whatever their input. */
  name: string;
  lifetimeMs: number;
  /** Whether it makes something, so that a second run would make a second. */
  creates: boolean;
  send: (key: string) => Promise<Reply>;
  /** Brings what an earlier try saved into line with this one. */
  amend?: (earlier: Reply, key: string) => Promise<Reply>;
}

/** Keeps each write's idempotency key on the device until the server's answer has been heard. */
export function createAttempts(storage: KeyValueStore<Attempt>, clock: () => Date) {
  // A full device still sends its writes, and remembers them until it restarts.
  const unstored = new Map<string, Attempt>();

  async function recall(name: string) {
    const all = [...(await storage.readAll()), ...unstored];
    const expired = all.flatMap(([each, { expiresAt }]) => (expiresAt <= clock().getTime() ? [each] : []));
    await forget(...expired);
    return expired.includes(name) ? undefined : new Map(all).get(name);
  }

  async function begin({ name, lifetimeMs }: Pick<Write<unknown>, 'name' | 'lifetimeMs'>, earlier?: unknown) {
    const attempt = { key: randomUUID(), expiresAt: clock().getTime() + lifetimeMs, earlier };
    await storage.write(name, attempt).catch(() => unstored.set(name, attempt));
    return attempt;
  }

  async function forget(...names: string[]) {
    for (const name of names) unstored.delete(name);
    await storage.remove(names);
  }

  async function sendOnce<Reply>(write: Write<Reply>): Promise<Reply> {
    const { name, creates, send, amend } = write;
    const { key, earlier } = (await recall(name)) ?? (await begin(write));
    try {
      const reply = await (amend && earlier ? amend(earlier as Reply, key) : send(key));
      await forget(name);
      return reply;
    } catch (error) {
      const wentThrough = isRefusal(error, 'key_reused');
      const made = creates && earlier !== undefined;
      if (wentThrough && amend && error.details.earlierReply) await begin(write, error.details.earlierReply);
      // What the earlier try made has been deleted since, so it is made again.
      else if (made && isRefusal(error, 404)) await forget(name);
      else if (wentThrough || (made && isRefusal(error, 'stale_version'))) {
        await forget(name);
        throw new UserFacingError(t('common.savedEarlier'));
      } else throw error;
      return sendOnce(write);
    }
  }

  return sendOnce;
}
