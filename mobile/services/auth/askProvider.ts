import type { Provider } from '@pathlamp/domain/auth';
import { randomUUID } from 'expo-crypto';
import { isInstalledWindow } from '@/lib/installation';
import { loadProviderRequest } from './loadProviderRequest';
import { beginTrip, takeReturned } from './providerTrip';

/**
 * Opens the provider's page by way of our server. Gives null when the person backs out. An installed web app
 * leaves for the page, and gets the answer when it asks again on its return.
 */
export async function askProvider(origin: string, provider: Provider) {
  const returned = takeReturned();
  const { answerIn, providerFailure, requestFor } = await loadProviderRequest();
  if (returned) return answerIn(returned.result, returned.trip);

  const attempt = { provider, state: randomUUID(), nonce: randomUUID() };
  if (isInstalledWindow()) return beginTrip(origin, attempt).then(() => null);

  const { request, discovery } = requestFor(origin, attempt);
  const result = await request.promptAsync(discovery).catch((error: { code?: string }) => {
    throw providerFailure(
      provider,
      error.code === 'ERR_WEB_BROWSER_BLOCKED' ? 'windowBlocked' : 'providerFailed',
    );
  });
  return answerIn(result, attempt);
}
