import { authApi, type SignedIn } from '@pathlamp/domain/auth';
import type { InputOf } from '@pathlamp/domain/endpoint';
import type { Api } from './api';

export type Credentials = InputOf<typeof authApi.logIn>;

export interface SignIn {
  register: (credentials: Credentials) => Promise<SignedIn>;
  logIn: (credentials: Credentials) => Promise<SignedIn>;
  logOut: (token: string) => Promise<void>;
}

export function createSignIn(api: Api, _origin: string): SignIn {
  return {
    register: (credentials) => api.call(authApi.register, credentials),
    logIn: (credentials) => api.call(authApi.logIn, credentials),
    logOut: (token) => api.call(authApi.logOut, {}, { token }),
  };
}
