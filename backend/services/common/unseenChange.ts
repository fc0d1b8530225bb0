import { isDeepStrictEqual } from 'node:util';
import { message } from '@pathlamp/locales/message';
import { conflict } from '../../refusal';

interface Replacement<Fields> {
  /** As stored, and read under a lock. */
  present: Fields;
  /** As the caller saw them, if they say. */
  replaces: Fields | undefined;
  wanted: Partial<Fields>;
}

/** Refuses to save over a change that the caller hasn't seen, unless they want the very same. */
export function refuseUnseenChange<Fields extends object>({
  present,
  replaces,
  wanted,
}: Replacement<Fields>) {
  if (!replaces) return;
  const names = Object.keys(replaces) as (keyof Fields)[];
  const isPresent = (fields: Partial<Fields>) =>
    names.every((name) => isDeepStrictEqual(fields[name], present[name]));
  if (!isPresent(replaces) && !isPresent(wanted))
    throw conflict('stale_version', message('request.errors.justChanged'));
}
