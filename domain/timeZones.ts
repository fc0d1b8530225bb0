import { message } from '@pathlamp/locales/message';
import { endpoint, type Page, replies } from './endpoint';
import { noInput } from './fields';
import * as z from './zod';

export const UNKNOWN_ZONE = message('timeZones.errors.unknown');

// Not an offset or an abbreviation, which PostgreSQL and JavaScript read differently.
const ZONE_NAME = /^(UTC|GMT|[A-Z][A-Za-z]{1,15}(\/[A-Z][\w+-]{1,30}){1,2})$/;

function isTimeZone(name: string) {
  try {
    return ZONE_NAME.test(name) && Boolean(new Intl.DateTimeFormat('en-US', { timeZone: name }));
  } catch {
    return false;
  }
}

/** An IANA name, such as America/New_York. */
export const timeZone = z.string(UNKNOWN_ZONE).refine(isTimeZone, UNKNOWN_ZONE);

export const timeZonesApi = {
  list: endpoint({
    method: 'GET',
    path: '/time-zones',
    access: 'signedIn',
    input: noInput,
    reply: replies<Page<string>>(),
  }),
};
