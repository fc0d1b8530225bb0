import { usersApi } from '@pathlamp/domain/accounts/user';
import type { Endpoint, InputOf, ReplyOf } from '@pathlamp/domain/endpoint';
import { homeApi, homesOf } from '@pathlamp/domain/home';
import type { Api } from './httpApi';

const FRESH_MS = 5000;

const nameOf = ({ path }: Endpoint, input: unknown, token: string | undefined) =>
  JSON.stringify([path, input, token]);

/**
 * Reads the account and Home while the first screen is still being put together. Each reply answers the first call
 * for it, unless anything has been written meanwhile.
 */
export function withHeadStart(api: Api, signedInWith: Promise<string | undefined>): Api {
  const replies = new Map<string, Promise<unknown>>();
  const asked = new Set<string>();
  let freshUntil = Date.now() + FRESH_MS;

  function start<E extends Endpoint>(endpoint: E, input: InputOf<E>, token: string) {
    const name = nameOf(endpoint, input, token);
    if (asked.has(name) || Date.now() >= freshUntil) return undefined;
    const reply = api.call(endpoint, input, { token });
    replies.set(name, reply);
    reply.catch(() => replies.delete(name));
    return reply;
  }

  async function readAhead() {
    const token = await signedInWith;
    const me = token && (await start(usersApi.me, {}, token));
    if (me) for (const input of homesOf(me)) void start(homeApi.get, input, token);
  }
  // The screen's own call meets any failure again.
  readAhead().catch(() => undefined);

  return {
    call<E extends Endpoint>(...request: Parameters<typeof api.call<E>>) {
      const [endpoint, input, options] = request;
      if (endpoint.method !== 'GET') freshUntil = 0;
      if (Date.now() >= freshUntil) return api.call(...request);
      const name = nameOf(endpoint, input, options?.token);
      const reply = replies.get(name) as Promise<ReplyOf<E>> | undefined;
      replies.delete(name);
      asked.add(name);
      return reply ?? api.call(...request);
    },
  };
}
