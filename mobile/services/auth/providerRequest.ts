import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import {
  authApi,
  type Provider,
  PROVIDER_NAMES,
  type ProviderAnswer,
  returnAddresses,
} from '@pathlamp/domain/auth';
import { AuthRequest, type AuthSessionResult, ResponseType } from 'expo-auth-session';
import { Platform } from 'react-native';
import { t } from '@/lib/i18n';
import { UserFacingError } from '@/services/api/errors';

export { maybeCompleteAuthSession } from 'expo-web-browser';

const CANCELLATIONS = ['access_denied', 'user_cancelled_authorize'];

/** One try at a provider, with the two secrets that tie its answer to this device. */
export interface ProviderTry {
  provider: Provider;
  state: string;
  nonce: string;
}

/** Apple gives the person's name, the first time only. */
export type NamedAnswer = ProviderAnswer & { name?: string };

export function requestFor(origin: string, { provider, state, nonce }: ProviderTry) {
  const request = new AuthRequest({
    clientId: 'pathlamp',
    redirectUri: returnAddresses(origin)[Platform.OS === 'web' ? 'web' : 'phone'],
    responseType: ResponseType.IdToken,
    state,
    usePKCE: false,
    // Only the secret's hash passes through the browser, so a token that is caught on its way back is useless.
    // The browser's own hashing is asynchronous, and Safari blocks a window that opens after such a wait.
    extraParams: { nonce: bytesToHex(sha256(utf8ToBytes(nonce))) },
  });
  const authorizationEndpoint = `${origin}/api${authApi.goToProvider.path.replace(':provider', provider)}`;
  return { request, discovery: { authorizationEndpoint } };
}

export function providerFailure(provider: Provider, reason: 'providerFailed' | 'windowBlocked') {
  return new UserFacingError(t(`auth.${reason}`, { provider: PROVIDER_NAMES[provider] }));
}

/** Gives null when the person backed out. */
export function answerIn(result: AuthSessionResult, { provider, nonce }: ProviderTry): NamedAnswer | null {
  if (!('params' in result)) return null;
  const { id_token: idToken, code: authorizationCode, name, error = '' } = result.params;
  if (CANCELLATIONS.includes(error)) return null;
  if (result.type === 'error' || !idToken) throw providerFailure(provider, 'providerFailed');
  return { provider, idToken, nonce, authorizationCode, name };
}
