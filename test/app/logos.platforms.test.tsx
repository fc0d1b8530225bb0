import { API_HEADER } from '@pathlamp/domain/endpoint';
import { logosApi } from '@pathlamp/domain/logos';
import axios from 'axios';
import { printToFileAsync } from 'expo-print';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { Image } from 'react-native';
import { churchesApi } from '@pathlamp/domain/churches';
import { trackingApi } from '@pathlamp/domain/tracking';
import { aMembership } from '../fakes/records';
import { createFakeServices } from '../fakes/services';
import { print } from './doubles/printing';
import { launch, press } from './launch';

jest.mock('expo-print', () => require('./doubles/printing'));
jest.mock('@/services/media/pickFromLibrary', () => ({
  pickFromLibrary: async () => ({
    uri: 'file:///photos/logo.png',
    name: 'logo.png',
    bytes: 900,
    kind: 'image',
  }),
}));

const REF = { key: 'ab'.repeat(16), aspect: 2 };
const LOGO = { ...REF, image: 'data:image/png;base64,iVBORw0KGgo=' };

const logoShows = () =>
  waitFor(() =>
    expect(screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri)).toContain(LOGO.image),
  );

beforeEach(() => printToFileAsync.mockReset().mockImplementation(print));

test('the logo is on Home and on a certificate after a restart with no signal', async () => {
  const services = createFakeServices();
  const { api } = services;
  api.state.memberships.push(aMembership({ churchLogo: REF }));
  api.state.certificates.push({
    id: 'c1',
    courseTitle: 'Foundations of Faith',
    holderName: 'Ruth Adeyemi',
    churchName: 'Riverside Chapel',
    churchLogo: REF,
    issuedOn: '2027-01-03',
    serial: '7K2M-9QXR-4TB8-HD3W',
  });
  api.on(logosApi.get, () => LOGO);
  const app = await launch(services, { at: '/profile' });
  await screen.findByRole('button', { name: /Foundations of Faith/ });
  await waitFor(() => expect(api.calls.some(({ endpoint }) => endpoint === logosApi.get)).toBe(true));
  await act(() => jest.advanceTimersByTimeAsync(500));
  app.unmount();

  api.fail();
  await launch(services);
  await logoShows();
  await press('Profile', 'tab');
  await press(/Foundations of Faith/);
  await waitFor(() => expect(printToFileAsync).toHaveBeenCalled());
  expect(printToFileAsync.mock.lastCall[0].html).toContain(`<img src="${LOGO.image}"`);
});

test('an admin picks a logo from the phone’s photos', async () => {
  const services = createFakeServices();
  const own = aMembership({ role: 'admin' });
  services.api.state.memberships.push(own);
  services.api.on(churchesApi.get, () => ({
    id: own.churchId,
    name: own.churchName,
    inviteCode: 'ACDE3467',
  }));
  services.api.on(trackingApi.members, () => ({ items: [], nextCursor: null }));
  const post = jest.spyOn(axios, 'post').mockImplementation(async () => {
    own.churchLogo = REF;
    return { status: 200, headers: { [API_HEADER]: '1' }, data: LOGO };
  });
  await launch(services, { at: '/lead/settings' });
  await press(/^Logo/);
  await press('Add a logo');
  await logoShows();
  await screen.findByRole('button', { name: 'Replace logo' });
  expect(post.mock.lastCall[0]).toBe(`${services.origin}/api/churches/${own.churchId}/logo?replaces=none`);
});
