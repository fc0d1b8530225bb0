import { authApi } from '@pathlamp/domain/auth';
import { churchesApi } from '@pathlamp/domain/churches';
import { invitationsApi } from '@pathlamp/domain/invitations';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { openAuthSessionAsync } from 'expo-web-browser';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import { launchPath } from '@/lib/navigation';
import { createSignIn } from '@/services/auth/signIn';
import { aMembership } from '../fakes/records';
import { createFakeServices } from '../fakes/services';
import { launch, press } from './launch';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));

/** Expo knows the link at once. On Android the router asks React Native instead, which answers a moment later. */
function startedBy(url) {
  jest.requireMock('expo-linking').getLinkingURL = () => url;
  Linking.getInitialURL.mockResolvedValue(url);
}

function openClosedApp(services, url, { signedIn = false } = {}) {
  startedBy(url);
  return launch(services, { at: null, signedIn });
}

afterEach(() => startedBy(null));

const type = async (label, words) => fireEvent.changeText(await screen.findByLabelText(label), words);

function anInvitation() {
  const services = createFakeServices();
  const { churchId } = aMembership();
  const preview = jest.fn(() => ({
    churchId,
    churchName: 'Riverside Chapel',
    churchCity: 'Leeds',
    groupName: null,
    outcome: 'joins-church',
  }));
  services.api.on(churchesApi.previewInvite, preview);
  services.api.on(invitationsApi.church, () => ({ name: 'Riverside Chapel', logo: null }));
  return { services, preview };
}

test.each([
  ['https://learn.example.org/join/ACDE3467', '/join/ACDE3467'],
  ['pathlamp://join/ACDE3467', '/join/ACDE3467'],
  ['https://learn.example.org', '/'],
  [null, '/'],
])('the app started by %s leads to %s', (url, path) => {
  startedBy(url);
  expect(launchPath()).toBe(path);
});

test.each(['https://pathlamp.test/join/ACDE3467', 'pathlamp://join/ACDE3467'])(
  '%s opens the closed app at its invitation',
  async (url) => {
    const { services, preview } = anInvitation();
    await openClosedApp(services, url, { signedIn: true });
    await screen.findByRole('button', { name: 'Join Riverside Chapel' });
    expect(preview).toHaveBeenCalledWith({ code: 'ACDE3467' });
  },
);

test('an invitation that opens the closed app outlasts signing up with Apple, which suggests the name', async () => {
  const { services } = anInvitation();
  const { api, origin } = services;
  api.state.user.displayName = null;
  api.on(authApi.about, () => ({ providers: ['apple'] }));
  api.on(authApi.social, () => ({ token: 'a.b.c', user: { ...api.state.user } }));
  openAuthSessionAsync.mockImplementationOnce(async (url, returnUrl) => {
    const answer = { state: new URL(url).searchParams.get('state'), id_token: 'a.b.c', name: 'María Park' };
    return { type: 'success', url: `${returnUrl}#${new URLSearchParams(answer)}` };
  });
  await openClosedApp({ ...services, signIn: createSignIn(api, origin) }, `${origin}/join/ACDE3467`);

  await screen.findByText('Create your account');
  await screen.findByRole('heading', { name: 'Riverside Chapel' });
  await screen.findByText('Continue with Apple');
  await press('Continue with Apple');
  expect((await screen.findByLabelText('Your name')).props.value).toBe('María Park');
  await press('Continue');
  await screen.findByRole('button', { name: 'Join Riverside Chapel' });
  expect(screen).toHavePathname('/join/ACDE3467');
});

test('the link in a recovery mail opens the closed app at choosing a password', async () => {
  const services = createFakeServices();
  const recover = jest.fn(services.signIn.recover);
  const [email, code] = ['ruth+church@example.org', '0123456789abcdef'.repeat(2)];
  const link = `${services.origin}/reset-password?email=${encodeURIComponent(email)}#${code}`;
  await openClosedApp({ ...services, signIn: { ...services.signIn, recover } }, link);

  await type('New password', 'a lamp to my feet');
  await press('Save and sign in');
  await waitFor(() => expect(screen).toHavePathname('/'));
  expect(recover.mock.lastCall[0]).toEqual({ email, code, password: 'a lamp to my feet' });
});

if (Platform.OS === 'android') {
  test('the back button leads Home from a screen that a link opened', async () => {
    const services = createFakeServices();
    await launch(services, { at: `/course/${services.api.addCourse().id}` });
    await screen.findByRole('button', { name: 'Enroll' });
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(screen).toHavePathname('/');
  });
}
