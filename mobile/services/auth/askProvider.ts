import {
  authApi,
  type Provider,
  PROVIDER_NAMES,
  type ProviderAnswer,
  returnAddresses,
} from '@pathlamp/domain/auth';
import { AuthRequest, ResponseType } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { t } from '@/lib/i18n';
import { UserFacingError } from '@/services/api/errors';

const CANCELLATIONS = ['access_denied', 'user_cancelled_authorize'];

/** Opens the provider's page by way of our server. Gives null when the person backs out. */
export async function askProvider(origin: string, provider: Provider): Promise<ProviderAnswer | null> {
  const nonce = randomUUID();
  const request = new AuthRequest({
    clientId: 'pathlamp',
    redirectUri: returnAddresses(origin)[Platform.OS === 'web' ? 'web' : 'phone'],
    responseType: ResponseType.IdToken,
    state: randomUUID(),
    usePKCE: false,
    // Only the secret's hash passes through the browser, so a token that is caught on its way back is useless.
    extraParams: { nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce) },
  });
  const failure = (reason: 'providerFailed' | 'windowBlocked') =>
    new UserFacingError(t(`auth.${reason}`, { provider: PROVIDER_NAMES[provider] }));

  const authorizationEndpoint = `${origin}/api${authApi.goToProvider.path.replace(':provider', provider)}`;
  const result = await request.promptAsync({ authorizationEndpoint }).catch((error: { code?: string }) => {
    throw failure(error.code === 'ERR_WEB_BROWSER_BLOCKED' ? 'windowBlocked' : 'providerFailed');
  });
  if (!('params' in result)) return null;
  const { id_token: idToken, code: authorizationCode, error = '' } = result.params;
  if (CANCELLATIONS.includes(error)) return null;
  if (result.type === 'error' || !idToken) throw failure('providerFailed');
  return { provider, idToken, nonce, authorizationCode };
}
