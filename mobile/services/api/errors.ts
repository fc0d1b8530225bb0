import { API_HEADER, type ErrorDetails, type ErrorReply } from '@pathlamp/domain/endpoint';
import { t } from '@/lib/i18n';

/** A failure whose message is fit to show. */
export class UserFacingError extends Error {}

export class DiskFull extends UserFacingError {
  constructor() {
    super(t('common.diskFull'));
  }
}

/** No answer came from our server: no network, a timeout, or someone else's page. */
export class Unreachable extends UserFacingError {
  constructor(readonly timedOut = false) {
    super(t(timedOut ? 'common.timedOut' : 'common.unreachable'));
  }
}

/** Our server answered with an error. */
export class Refused extends UserFacingError {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

/** Whether our server answered with this status or code. */
export function isRefusal(error: unknown, kind: number | string): error is Refused {
  return error instanceof Refused && (error.status === kind || error.code === kind);
}

/** Whether the same request may well succeed later. */
export function isRetryable(error: unknown) {
  return !(error instanceof Refused) || error.status === 408 || error.status === 429 || error.status >= 500;
}

export function messageOf(error: unknown) {
  return error instanceof UserFacingError ? error.message : t('common.unexpected');
}

/** Throws unless the reply is a success from our own API. */
export function checkReply({ status, headers, data }: { status: number; headers: object; data: unknown }) {
  if (!Object.keys(headers).some((name) => name.toLowerCase() === API_HEADER)) throw new Unreachable();
  if (status < 400) return;
  const error = (data as Partial<ErrorReply> | null)?.error;
  throw error ? new Refused(status, error.code, error.message, error) : new Unreachable();
}
