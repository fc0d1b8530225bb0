import {
  type Endpoint,
  type InputOf,
  locate,
  type ReplyOf,
  SLOW_TIMEOUT_MS,
} from '@pathlamp/domain/endpoint';
import axios from 'axios';
import { checkReply, Unreachable } from '@/services/api/errors';
import { bearer, inOwnLanguage, TIMEOUT_MS } from '@/services/api/httpApi';
import type { ChosenFile } from '@/services/media/pickDocument';
import { postForm } from '@/services/media/postForm';
import { type TransferOptions, withStallTimeout } from '@/services/media/transfer';

interface Sending extends TransferOptions {
  origin: string;
  token: string;
  idempotencyKey?: string;
  /** Fields that are too long for the query. */
  form?: Record<string, string>;
}

export async function sendDocument<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  file: ChosenFile,
  sending: Sending,
) {
  const { origin, token, idempotencyKey, form } = sending;
  const { url, fields: params } = locate(endpoint, input);
  const target = {
    url: axios.getUri({ url: `${origin}/api${url}`, params }),
    headers: {
      ...bearer(token),
      ...inOwnLanguage(),
      ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
    },
  };
  const reply = await withStallTimeout(
    sending,
    (transfer) =>
      postForm(file, { ...target, ...transfer }, form).catch(() => Promise.reject(new Unreachable())),
    (sent) => (sent >= file.bytes ? SLOW_TIMEOUT_MS : TIMEOUT_MS),
  );
  checkReply(reply);
  return reply.data as ReplyOf<E>;
}
