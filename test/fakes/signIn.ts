export const FIXED_TOKEN = 'fixed-test-token';

/** Signs anyone in as the fake API's one user. */
export function createFakeSignIn(api) {
  const signIn = async () => ({ token: FIXED_TOKEN, user: { ...api.state.user } });
  return {
    about: async () => ({
      operator: { name: 'Riverside Chapel', email: 'office@riverside.example' },
      signUp: 'open',
      providers: ['google', 'apple'],
    }),
    register: signIn,
    logIn: signIn,
    revoke: jest.fn(async () => undefined),
    sendRecoveryCode: async () => undefined,
    recover: signIn,
    askProvider: async (provider) => ({ provider, idToken: 'fixed-id-token', nonce: 'a fixed test nonce' }),
    social: signIn,
    sendLinkingCode: async () => ({ email: api.state.user.email }),
  };
}
