import type { ErrorDetails } from '@pathlamp/domain/endpoint';

/** A request that the server declines, with a message fit to show to the person who made it. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details?: ErrorDetails,
  ) {
    super(message);
  }
}

export const invalid = (message: string) => new Refusal(400, 'invalid', message);

export const forbidden = (message: string) => new Refusal(403, 'forbidden', message);

export const notFound = (thing: string) => new Refusal(404, 'not_found', `${thing} not found`);

export const conflict = (code: string, message: string) => new Refusal(409, code, message);

export const diskFull = () =>
  new Refusal(507, 'storage_full', 'The server has no room for more files. Tell whoever runs it.');

export function found<Value>(value: Value | null | undefined, thing: string): Value {
  if (value === undefined || value === null) throw notFound(thing);
  return value;
}
