import { authApi, type Provider, type ProviderAnswer } from '@pathlamp/domain/auth';
import type { InputOf, ReplyOf } from '@pathlamp/domain/endpoint';
import type { Api } from './api';
import { askProvider } from './askProvider';

type AuthApi = typeof authApi;
type Request<Name extends keyof AuthApi> = (input: InputOf<AuthApi[Name]>) => Promise<ReplyOf<AuthApi[Name]>>;

export interface SignIn {
  about: () => Promise<ReplyOf<AuthApi['about']>>;
  register: Request<'register'>;
  logIn: Request<'logIn'>;
  logOut: (token: string) => Promise<void>;
  sendRecoveryCode: Request<'sendRecoveryCode'>;
  recover: Request<'recover'>;
  askProvider: (provider: Provider) => Promise<ProviderAnswer | null>;
  social: Request<'social'>;
  sendLinkingCode: Request<'sendLinkingCode'>;
}

export function createSignIn(api: Api, origin: string): SignIn {
  return {
    about: () => api.call(authApi.about, {}),
    register: (input) => api.call(authApi.register, input),
    logIn: (input) => api.call(authApi.logIn, input),
    logOut: (token) => api.call(authApi.logOut, {}, { token }),
    sendRecoveryCode: (input) => api.call(authApi.sendRecoveryCode, input),
    recover: (input) => api.call(authApi.recover, input),
    askProvider: (provider) => askProvider(origin, provider),
    social: (input) => api.call(authApi.social, input),
    sendLinkingCode: (input) => api.call(authApi.sendLinkingCode, input),
  };
}
