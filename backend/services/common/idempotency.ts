import { message } from '@pathlamp/locales/message';
import PQueue from 'p-queue';
import type { UserCall } from '../../context';
import type { Database } from '../../platform/database';
import { claimKey, selectKeyUse, storeReply } from '../../queries/common/idempotency';
import { invalid, Refusal } from '../../refusal';
import { digestOf } from '../auth/sessions';

const MAX_KEY_LENGTH = 200;

/** A keyed write holds a connection from start to end, so one person gets only a few at a time. */
const WRITES_AT_ONCE = 2;
const writers = new Map<string, PQueue>();

function queueOf(userId: string) {
  const queue =
    writers.get(userId) ??
    new PQueue({ concurrency: WRITES_AT_ONCE }).on('idle', () => writers.delete(userId));
  writers.set(userId, queue);
  return queue;
}

/** Runs a write once per key. The key commits with the write, so a retry waits for it and gets its reply. */
export function once(
  call: UserCall,
  key: string,
  request: unknown,
  write: (call: UserCall) => Promise<unknown>,
) {
  if (key.length > MAX_KEY_LENGTH)
    throw invalid(message('request.errors.keyTooLong', { max: MAX_KEY_LENGTH }));
  const digest = digestOf(call, JSON.stringify(request));
  async function writeOrRepeat(db: Database) {
    if (await claimKey(db, call.userId, key, digest, call.now)) {
      const reply = await write({ ...call, db });
      await storeReply(db, call.userId, key, reply);
      return reply;
    }
    const earlier = await selectKeyUse(db, call.userId, key);
    if (!earlier.requestDigest.equals(digest)) {
      throw new Refusal(409, 'key_reused', message('request.errors.keyReused'), {
        earlierReply: earlier.reply,
      });
    }
    return earlier.reply ?? undefined;
  }

  return queueOf(call.userId).add(() => call.db.transaction(writeOrRepeat));
}
