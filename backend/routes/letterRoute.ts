import type { Endpoint, ParsedInputOf } from '@pathlamp/domain/endpoint';
import type { Call } from '../context';
import { operatorOf } from '../operator';
import { asHtml, type Letter } from '../platform/mailLayout';
import { rawRoute } from './route';

/** For a link in a mail that needs neither the app nor a sign-in: it answers with a page laid out as the mail was. */
export function letterRoute<E extends Endpoint>(
  endpoint: E,
  write: (call: Call, input: ParsedInputOf<E>) => Letter | Promise<Letter>,
) {
  return rawRoute(endpoint, async (call, input, _grant, { response }) => {
    const signature = call.t('mail.signature', operatorOf(call.settings));
    const page = { ...(await write(call, input)), language: call.language };
    response.type('html').send(asHtml(page, signature));
  });
}
