import { hash } from 'node:crypto';
import { accountApi } from '@pathlamp/domain/accounts';
import { authApi } from '@pathlamp/domain/auth';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Appearance } from 'react-native';
import { askProvider } from '@/services/auth/askProvider';
import { createSignIn } from '@/services/auth/signIn';
import { openKeyValueStore } from '@/services/device/keyValueStore';
import { createFakeServices } from '../fakes/services';
import { FIXED_TOKEN } from '../fakes/signIn';
import { launch, press } from './launch';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));

/** The system's browser comes back with these fields. Returns what it was asked. */
function browserAnswers(fields) {
  const asked = {};
  openAuthSessionAsync.mockImplementationOnce(async (url, returnUrl) => {
    Object.assign(asked, { url, returnUrl }, Object.fromEntries(new URL(url).searchParams));
    return { type: 'success', url: `${returnUrl}#${new URLSearchParams({ state: asked.state, ...fields })}` };
  });
  return asked;
}

test('backing out of the provider’s page is no error, and an answer to another request is not used', async () => {
  const ask = () => askProvider('https://pathlamp.test', 'apple');
  openAuthSessionAsync.mockResolvedValueOnce({ type: 'cancel' });
  expect(await ask()).toBeNull();
  browserAnswers({ error: 'user_cancelled_authorize' });
  expect(await ask()).toBeNull();
  browserAnswers({ state: 'another', id_token: 'a.b.c' });
  await expect(ask()).rejects.toThrow('Apple couldn’t sign you in.');
});

test('a social sign-in keeps its secret from the browser, and outlasts Android’s return link', async () => {
  const fakes = createFakeServices();
  const { api } = fakes;
  api.on(authApi.about, () => ({ providers: ['apple'] }));
  api.on(authApi.social, () => ({ token: FIXED_TOKEN, user: api.state.user }));
  api.refuse(authApi.social, 409, 'Show that it is yours.', 'proof_needed');
  const asked = browserAnswers({ id_token: 'a.b.c', code: 'granted' });
  await launch({ ...fakes, signIn: createSignIn(api, fakes.origin) }, { signedIn: false });

  await screen.findByRole('button', { name: 'Continue with Apple' });
  expect(screen.queryByRole('button', { name: 'Continue with Google' })).toBeNull();
  await press('Continue with Apple');
  await screen.findByText('Show that it is yours.');
  await act(async () => router.navigate('/signing-in'));
  await waitFor(() => expect(screen).toHavePathname('/sign-in'));
  fireEvent.changeText(screen.getByLabelText('Your Pathlamp password'), 'a long walk home');
  await press('Confirm');
  await screen.findByRole('button', { name: 'Browse the marketplace' });

  const { input } = api.calls.findLast(({ endpoint }) => endpoint === authApi.social);
  expect(input).toMatchObject({
    idToken: 'a.b.c',
    authorizationCode: 'granted',
    password: 'a long walk home',
  });
  expect(asked).toMatchObject({ returnUrl: 'pathlamp://signing-in', nonce: hash('sha256', input.nonce) });
  expect(asked.url).toContain('https://pathlamp.test/api/auth/social/apple/start?');
  expect(asked.url).not.toContain(input.nonce);
});

test('a member sets the appearance, shares their data, and deletes their account from the phone too', async () => {
  const services = createFakeServices();
  const { user } = services.api.state;
  services.api.on(accountApi.details, () => ({
    hasPassword: true,
    providers: [],
    otherDevices: 0,
    soleAdminOf: [],
  }));
  services.api.on(accountApi.data, () => ({ account: user }));
  services.api.on(accountApi.remove, () => undefined);
  for (const owner of [user.id, 'someone-else'])
    await openKeyValueStore(owner, 'notes').write('draft', 'Grace');
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await launch(services, { at: '/account' });

  await press('Dark', 'radio');
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  await press('Automatic', 'radio');
  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');

  await press(/Download my data/);
  await waitFor(() => expect(services.shareFile.shared).toHaveLength(1));
  const [{ mime, bytes }] = services.shareFile.shared;
  expect([mime, JSON.parse(bytes.toString())]).toEqual(['application/json', { account: user }]);

  await press('Delete my account');
  await press(/I understand/, 'checkbox');
  await press('Delete my account');
  await screen.findByText('Welcome');
  await waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).not.toContain(user.id));
  expect(await openKeyValueStore('someone-else', 'notes').read('draft')).toBe('Grace');
});

test('someone who comes to confirm their email days later is sent a fresh code', async () => {
  const services = createFakeServices();
  const { user } = services.api.state;
  const sendCode = jest.fn();
  user.emailVerified = false;
  services.api.on(accountApi.sendEmailCode, sendCode);
  services.api.on(accountApi.confirmEmail, () => Object.assign(user, { emailVerified: true }));
  await launch(services, { at: '/profile' });

  await press('Confirm now');
  fireEvent.changeText(await screen.findByLabelText('Code'), '123 456');
  expect(sendCode).toHaveBeenCalledWith({ email: user.email });
  await press('Confirm email');
  await waitFor(() => expect(screen.queryAllByText('Confirm your email').length).toBe(0));
});
