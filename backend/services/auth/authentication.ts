import { setImmediate } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import type { Call, Session } from '../../context';
import { digestOf, liveSession, signedOut } from './sessions';

/** What a request shows of who sent it, and whether its rule of access asks about their churches. */
export interface Credentials {
  token: string | undefined;
  withChurches: boolean;
}

/** Each session as it was last found, in JSON. It admits nobody: it is only a guess at what the database will say. */
const lastFound = new LRUCache<string, string>({ max: 20_000 });

const asJson = ({ tokenDigest, ...session }: Session) => JSON.stringify(session);

/** Finding the whole token's digest proves that we issued it, so its signature needs no second check. */
function sessionOf(call: Call, { token, withChurches }: Credentials) {
  if (!token) throw signedOut();
  const tokenDigest = digestOf(call, token);
  const key = `${tokenDigest.toString('base64')} ${withChurches}`;
  return {
    tokenDigest,
    guess: lastFound.get(key),
    find: async () => {
      const session = await liveSession(call, tokenDigest, withChurches).catch((error: Error) => {
        lastFound.delete(key);
        throw error;
      });
      lastFound.set(key, asJson(session));
      return session;
    },
  };
}

export function authenticate(call: Call, credentials: Credentials) {
  return sessionOf(call, credentials).find();
}

/**
 * Saves a read that changes nothing the wait for its session. It starts from the session as it last was, and its
 * result counts only if the database still says the same. Else it is refused, or run again.
 */
export async function readWhileAuthenticating<Reply>(
  call: Call,
  credentials: Credentials,
  read: (session: Session) => Promise<Reply>,
) {
  const { tokenDigest, guess, find } = sessionOf(call, credentials);
  if (!guess) return read(await find());
  const early = read({ ...(JSON.parse(guess) as Session), tokenDigest });
  early.catch(() => undefined);
  // The read takes longer, so its first statement goes first.
  await setImmediate();
  const session = await find();
  return asJson(session) === guess ? early : read(session);
}
