import { createPrivateKey } from 'node:crypto';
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

const issuer = address(/^https?:\/\//, 'https://accounts.example.org').transform((url) =>
  url.replace(/\/$/, ''),
);

/** The text of a .p8 file. Its line breaks may be written as \n. */
const signingKey = z.string().transform((pem, context) => {
  try {
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue('must hold the whole text of the .p8 file');
    return z.NEVER;
  }
});

const fingerprints = z
  .string()
  .transform((list) =>
    list
      .toUpperCase()
      .split(/[\s,]+/)
      .filter(Boolean),
  )
  .refine(
    (list) => list.every((fingerprint) => /^([\dA-F]{2}:){31}[\dA-F]{2}$/.test(fingerprint)),
    'must be SHA-256 fingerprints such as 14:6D:…:E5, parted by commas',
  );

const fields = z.object({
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
  MAIL_PER_HOUR: wholeNumber(1, 10_000_000).default(300),
  INVITATIONS_PER_DAY: wholeNumber(0, 1_000_000).default(50),
  MEDIA_DIR: required.transform((folder) => path.resolve(folder)),
  PORT: wholeNumber(0, 65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  SIGN_UP: z.enum(['open', 'invited'], 'must be open or invited').default('open'),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_EMAIL: z.email('must be an email address').optional(),
  GOOGLE_CLIENT_ID: z.string().optional(),
  GOOGLE_ISSUER: issuer.default('https://accounts.google.com'),
  APPLE_CLIENT_ID: z.string().optional(),
  APPLE_ISSUER: issuer.default('https://appleid.apple.com'),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: signingKey.optional(),
  APP_ID: z.string().default('org.pathlamp.app'),
  IOS_TEAM_ID: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z\d]{10}$/, 'must be 10 letters and digits')
    .optional(),
  ANDROID_CERT_SHA256: fingerprints.optional(),
  MEDIA_QUOTA_MB: wholeNumber(1, 100_000_000).default(20_480),
  TRUSTED_PROXIES: wholeNumber(0, 10).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error').default('info'),
});

const APPLE_KEY = ['APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'] as const;

const schema = fields.superRefine((settings, context) => {
  const given = APPLE_KEY.find((name) => settings[name]);
  for (const name of APPLE_KEY) {
    if (given && !settings[name])
      context.addIssue({ code: 'custom', path: [name], message: `must be set with ${given}` });
  }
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
