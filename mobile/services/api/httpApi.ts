import {
  type Endpoint,
  type InputOf,
  locate,
  type ReplyOf,
  SLOW_TIMEOUT_MS,
  takesBody,
} from '@pathlamp/domain/endpoint';
import axios, { AxiosError } from 'axios';
import { i18n } from '@/lib/i18n';
import { checkReply, Unreachable } from './errors';

export const TIMEOUT_MS = 15_000;

interface CallOptions {
  token?: string;
  idempotencyKey?: string;
}

/** The backend. A call rejects with `Unreachable` or `Refused`. */
export interface Api {
  call: <E extends Endpoint>(endpoint: E, input: InputOf<E>, options?: CallOptions) => Promise<ReplyOf<E>>;
}

export function bearer(token: string) {
  return { Authorization: `Bearer ${token}` };
}

/** Without it, a refusal would come in the device's language and not the app's. */
export const inOwnLanguage = () => ({ 'Accept-Language': i18n.language });

export function createHttpApi(origin: string): Api {
  const http = axios.create({
    baseURL: `${origin}/api`,
    responseType: 'json',
    validateStatus: null,
    // A reply that was cut short must fail, not arrive as text.
    transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
  });
  return {
    async call<E extends Endpoint>(
      endpoint: E,
      input: InputOf<E>,
      { token, idempotencyKey }: CallOptions = {},
    ) {
      const { url, fields } = locate(endpoint, input);
      const response = await http
        .request<ReplyOf<E>>({
          url,
          method: endpoint.method,
          timeout: endpoint.slow ? SLOW_TIMEOUT_MS : TIMEOUT_MS,
          headers: {
            ...(token && bearer(token)),
            'Idempotency-Key': idempotencyKey,
            ...inOwnLanguage(),
          },
          ...(takesBody(endpoint) ? { data: fields } : { params: fields }),
        })
        .catch((error: AxiosError) => Promise.reject(new Unreachable(error.code === AxiosError.ETIMEDOUT)));
      checkReply(response);
      return response.data;
    },
  };
}
