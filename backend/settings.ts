import path from 'node:path';
import * as z from 'zod';

const required = z.string('is not set');

function address(protocol: RegExp, example: string) {
  return required.refine((value) => URL.canParse(value) && protocol.test(value), `must look like ${example}`);
}

function wholeNumber(min: number, max: number) {
  const hint = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(hint).int(hint).min(min, hint).max(max, hint);
}

const schema = z.object({
  DATABASE_URL: required.regex(
    /^postgres(ql)?:\/\//,
    'must look like postgres://user:password@host/database',
  ),
  SECRET_KEY: required.min(32, 'needs 32 characters or more'),
  PUBLIC_URL: address(/^https?:\/\/[^/?#]+\/?$/i, 'https://learn.example.org, with no path').transform(
    (url) => new URL(url).origin,
  ),
  SMTP_URL: address(/^smtps?:\/\//, 'smtps://user:password@mail.example.org'),
  MAIL_FROM: required.includes('@', 'must hold an email address'),
  MEDIA_DIR: required.transform((folder) => path.resolve(folder)),
  PORT: wholeNumber(0, 65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_EMAIL: z.email('must be an email address').optional(),
  MEDIA_QUOTA_MB: wholeNumber(1, 100_000_000).default(20_480),
  TRUSTED_PROXIES: wholeNumber(0, 10).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error').default('info'),
});

export type Settings = z.output<typeof schema>;

/** A problem that the operator can mend, told in lines that need no stack trace. */
export class SetupError extends Error {}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()]] : [],
  );
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new SetupError(
    result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}.`).join('\n'),
  );
}
