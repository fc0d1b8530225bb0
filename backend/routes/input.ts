import { type Endpoint, takesBody } from '@pathlamp/domain/endpoint';
import { MEDIA_COOKIE } from '@pathlamp/domain/media';
import { message, type Message } from '@pathlamp/locales/message';
import { parse as parseCookies } from 'cookie';
import type { Request } from 'express';
import type * as z from 'zod';
import { invalid, notFound } from '../refusal';

export function readToken(request: Request, { access }: Endpoint) {
  const bearer = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (bearer || access !== 'mediaViewer') return bearer;
  return parseCookies(request.headers.cookie ?? '')[MEDIA_COOKIE];
}

function sentFields(request: Request, endpoint: Endpoint): object {
  if (!takesBody(endpoint)) {
    return Object.fromEntries(Object.entries(request.query).filter(([, value]) => value !== ''));
  }
  const body: unknown = request.body ?? {};
  if (typeof body !== 'object' || !body || Array.isArray(body))
    throw invalid(message('request.errors.notObject'));
  return body;
}

/** For the fields whose schemas bring no wording of their own. */
function describe(issue: z.core.$ZodRawIssue) {
  const field = issue.path?.join('.') ?? '';
  return message(issue.input === undefined ? 'request.errors.fieldMissing' : 'request.errors.fieldInvalid', {
    field,
  });
}

export function readInput(request: Request, endpoint: Endpoint) {
  const result = endpoint.input.safeParse(
    { ...sentFields(request, endpoint), ...request.params },
    { error: describe },
  );
  if (result.success) return result.data;
  const { issues } = result.error;
  if (issues.some(({ path }) => String(path[0]) in request.params)) throw notFound('address');
  throw invalid((issues[0]?.message as Message | undefined) ?? message('request.errors.unreadable'));
}
