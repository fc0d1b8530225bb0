import type { ErrorDetails } from '@pathlamp/domain/endpoint';
import { type Message, message, type Thing, translate } from '@pathlamp/locales/message';
import { translatorFor } from './wording';

/** A request that the server declines, with a reason fit to show to its maker. `message` gives it in English. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly reason: Message,
    readonly details?: ErrorDetails,
  ) {
    super(translate(translatorFor(), reason));
  }
}

export const invalid = (reason: Message) => new Refusal(400, 'invalid', reason);

export const forbidden = (reason: Message) => new Refusal(403, 'forbidden', reason);

export const notFound = (thing: Thing) => new Refusal(404, 'not_found', message(`notFound.${thing}`));

export const conflict = (code: string, reason: Message) => new Refusal(409, code, reason);

export const diskFull = () => new Refusal(507, 'storage_full', message('media.errors.diskFull'));

export function found<Value>(value: Value | null | undefined, thing: Thing): Value {
  if (value === undefined || value === null) throw notFound(thing);
  return value;
}
