import { timingSafeEqual } from 'node:crypto';
import { locate } from '@pathlamp/domain/endpoint';
import { type MailSettings, remindersApi } from '@pathlamp/domain/reminders';
import type { Call } from '../../context';
import type { Letter } from '../../platform/mailLayout';
import { saveMailSettings } from '../../queries/reminders/settings';
import { digestOf } from '../auth/sessions';

/** What leaving each list turns off. A learner's mail mixes its kinds, so they all stop together. */
const LISTS = {
  learning: { assigned: false, due: false, lesson: false, away: false, reminder: null },
  leading: { digest: false },
} satisfies Record<string, Partial<MailSettings>>;

export type MailList = keyof typeof LISTS;
type Keyed = Pick<Call, 'settings'>;

/** It can only turn this mail off. It signs nobody in, and proves no address. */
function tokenFor(keyed: Keyed, list: string, userId: string) {
  const signature = digestOf(keyed, `unsubscribe ${list} ${userId}`).subarray(0, 16);
  return `${list}.${userId}.${signature.toString('hex')}`;
}

export function unsubscribeUrl(keyed: Keyed, list: MailList, userId: string) {
  const { url } = locate(remindersApi.unsubscribe, { token: tokenFor(keyed, list, userId) });
  return `${keyed.settings.PUBLIC_URL}/api${url}`;
}

function readToken(call: Call, token: string) {
  const [list = '', userId = ''] = token.split('.');
  const genuine = timingSafeEqual(digestOf(call, token), digestOf(call, tokenFor(call, list, userId)));
  return genuine ? { list: list as MailList, userId } : undefined;
}

const settingsLink = ({ t, settings }: Call) => ({
  label: t('reminderLetters.unsubscribe.choose'),
  url: `${settings.PUBLIC_URL}/reminders`,
});

export const deadLinkPage = (call: Call): Letter => ({
  subject: call.t('reminderLetters.unsubscribe.deadLink'),
  paragraphs: [call.t('reminders.errors.deadLink')],
  link: settingsLink(call),
});

export function askToUnsubscribe(call: Call, token: string): Letter | undefined {
  const { t } = call;
  const list = readToken(call, token)?.list;
  if (!list) return undefined;
  const choice = { ...settingsLink(call), detail: t('reminderLetters.unsubscribe.chooseHelp') };
  return {
    subject: t(`reminderLetters.unsubscribe.${list}.question`),
    paragraphs: [t(`reminderLetters.unsubscribe.${list}.effect`)],
    confirm: t('reminderLetters.unsubscribe.link'),
    lists: [{ title: t('reminderLetters.unsubscribe.instead'), items: [choice] }],
  };
}

export async function unsubscribe(call: Call, token: string): Promise<Letter | undefined> {
  const { db, now, t } = call;
  const holder = readToken(call, token);
  if (!holder) return undefined;
  await saveMailSettings(db, holder.userId, LISTS[holder.list], now);
  return {
    subject: t('reminderLetters.unsubscribe.done'),
    paragraphs: [t(`reminderLetters.unsubscribe.${holder.list}.effect`)],
    link: settingsLink(call),
  };
}
