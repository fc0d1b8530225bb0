import { remindersApi } from '@pathlamp/domain/reminders';
import { message } from '@pathlamp/locales/message';
import type { Call } from '../context';
import { operatorOf } from '../operator';
import { asHtml, type Letter } from '../platform/mailLayout';
import { Refusal } from '../refusal';
import { getMailSettings, updateMailSettings } from '../services/reminders/settings';
import { askToUnsubscribe, deadLinkPage, unsubscribe } from '../services/reminders/unsubscribing';
import { rawRoute, route } from './route';

type Page = Letter | undefined;

/** A plain page, which needs neither the app nor a sign-in. */
function pageRoute(
  endpoint: typeof remindersApi.unsubscribe,
  pageFor: (call: Call, token: string) => Page | Promise<Page>,
) {
  return rawRoute(endpoint, async (call, { token }, _grant, { request, response }) => {
    const { language, settings, t } = call;
    const page = await pageFor(call, token);
    if (!page && request.accepts('json', 'html') !== 'html')
      throw new Refusal(404, 'not_found', message('reminders.errors.deadLink'));
    const letter = { language, ...(page ?? deadLinkPage(call)) };
    response.status(page ? 200 : 404).send(asHtml(letter, t('mail.signature', operatorOf(settings))));
  });
}

export const reminderRoutes = [
  route(remindersApi.settings, getMailSettings),
  route(remindersApi.update, updateMailSettings),
  pageRoute(remindersApi.askToUnsubscribe, askToUnsubscribe),
  pageRoute(remindersApi.unsubscribe, unsubscribe),
];
