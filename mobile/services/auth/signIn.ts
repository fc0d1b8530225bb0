import { authApi, type Provider } from '@pathlamp/domain/auth';
import type { InputOf, ReplyOf } from '@pathlamp/domain/endpoint';
import { isRefusal, Unreachable } from '@/services/api/errors';
import type { Api } from '@/services/api/httpApi';
import { askProvider } from './askProvider';
import { loadProviderRequest } from './loadProviderRequest';
import type { NamedAnswer } from './providerRequest';

type AuthApi = typeof authApi;
type Request<Name extends keyof AuthApi> = (input: InputOf<AuthApi[Name]>) => Promise<ReplyOf<AuthApi[Name]>>;

export interface SignIn {
  about: () => Promise<ReplyOf<AuthApi['about']>>;
  register: Request<'register'>;
  logIn: Request<'logIn'>;
  revoke: Request<'revoke'>;
  sendRecoveryCode: Request<'sendRecoveryCode'>;
  recover: Request<'recover'>;
  askProvider: (provider: Provider) => Promise<NamedAnswer | null>;
  social: Request<'social'>;
  sendLinkingCode: Request<'sendLinkingCode'>;
}

export function createSignIn(api: Api, origin: string): SignIn {
  let unanswered: string | undefined;

  /** A reply that was lost, now or on the last try, may have been a success. Then the new password works. */
  const orSignIn =
    ({ email, password }: InputOf<AuthApi['logIn']>) =>
    (error: Error) => {
      if (error instanceof Unreachable) unanswered = email;
      if (unanswered !== email && !isRefusal(error, 'wrong_code')) throw error;
      return api.call(authApi.logIn, { email, password }).catch(() => Promise.reject(error));
    };

  return {
    async about() {
      const about = await api.call(authApi.about, {});
      // Before their buttons show, since Safari blocks a window that opens after a wait.
      if (about.providers.length > 0) await loadProviderRequest();
      return about;
    },
    register: (input) => api.call(authApi.register, input).catch(orSignIn(input)),
    logIn: (input) => api.call(authApi.logIn, input),
    revoke: (input) => api.call(authApi.revoke, input),
    sendRecoveryCode: (input) => api.call(authApi.sendRecoveryCode, input),
    recover: (input) => api.call(authApi.recover, input).catch(orSignIn(input)),
    askProvider: (provider) => askProvider(origin, provider),
    social: (input) => api.call(authApi.social, input),
    sendLinkingCode: (input) => api.call(authApi.sendLinkingCode, input),
  };
}
