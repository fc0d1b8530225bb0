import type { Endpoint, InputOf } from '@pathlamp/domain/endpoint';
import { isRefusal, type Refused, Unreachable } from '@/services/api/errors';
import type { Api } from '@/services/api/httpApi';

export interface SessionLink {
  /** This account's token, or nothing once someone else, or nobody, is signed in. */
  token: () => string | undefined;
  onTokenRefused: (token: string, refusal: Refused) => void;
  onContact: (reached: boolean) => void;
}

/** Reaches the server as one account. */
export function createCaller(api: Api, session: SessionLink) {
  /** Lends the token to a request or transfer, and acts on what its outcome says about the session. */
  async function withToken<Result>(request: (token: string) => Promise<Result>) {
    const token = session.token();
    if (!token) throw new Unreachable();
    try {
      const result = await request(token);
      session.onContact(true);
      return result;
    } catch (error) {
      if (error instanceof Unreachable) session.onContact(false);
      if (isRefusal(error, 401)) session.onTokenRefused(token, error);
      throw error;
    }
  }

  function call<E extends Endpoint>(endpoint: E, input: InputOf<E>, idempotencyKey?: string) {
    return withToken((token) => api.call(endpoint, input, { token, idempotencyKey }));
  }

  return { call, withToken };
}

export type Caller = ReturnType<typeof createCaller>;
