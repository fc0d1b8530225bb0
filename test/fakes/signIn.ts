export const FIXED_TOKEN = 'fixed-test-token';

/** Signs anyone in as the fake API's one user. */
export function createFakeSignIn(api) {
  const signIn = async () => ({ token: FIXED_TOKEN, user: { ...api.state.user } });
  return { register: signIn, logIn: signIn, logOut: jest.fn(async () => undefined) };
}
