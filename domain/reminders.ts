import { message } from '@pathlamp/locales/message';
import { endpoint, replies } from './endpoint';
import { listOf, noInput } from './fields';
import * as z from './zod';

export const LEARNER_MAILS = ['assigned', 'due', 'lesson', 'away'] as const;

const DAYS_HINT = message('reminders.errors.days');

const reminder = z.object({
  /** From 1 for Monday to 7 for Sunday. */
  days: listOf(z.int(DAYS_HINT).min(1, DAYS_HINT).max(7, DAYS_HINT), 7, {
    empty: DAYS_HINT,
    tooMany: DAYS_HINT,
  }),
  time: z.iso.time({ precision: -1, error: message('reminders.errors.time') }),
});
export type Reminder = z.output<typeof reminder>;

const mailSettings = z.object({
  assigned: z.boolean(),
  due: z.boolean(),
  lesson: z.boolean(),
  away: z.boolean(),
  /** Monday's mail, for a leader. */
  digest: z.boolean(),
  /** By mail. A phone keeps its own to itself. */
  reminder: reminder.nullable(),
});
export type MailSettings = z.output<typeof mailSettings>;

export const DEFAULT_MAIL_SETTINGS: MailSettings = {
  assigned: true,
  due: true,
  lesson: true,
  away: true,
  digest: true,
  reminder: null,
};

const unsubscribing = {
  path: '/unsubscribe/:token',
  access: 'anyone',
  input: z.object({ token: z.string().max(200) }),
  reply: replies(),
} as const;

export const remindersApi = {
  settings: endpoint({
    method: 'GET',
    path: '/me/mail',
    access: 'signedIn',
    input: noInput,
    reply: replies<MailSettings>(),
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/me/mail',
    access: 'signedIn',
    input: mailSettings.partial(),
    reply: replies<MailSettings>(),
    repeatable: true,
  }),
  /** A page that only asks, since link scanners open every address in a mail. */
  askToUnsubscribe: endpoint({ ...unsubscribing, method: 'GET' }),
  unsubscribe: endpoint({ ...unsubscribing, method: 'POST', repeatable: true }),
};
