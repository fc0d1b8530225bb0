import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { createFakeServices } from '../fakes/services';
import { phone } from './doubles/localization';
import { setNetwork } from './doubles/netinfo';
import { launch, press } from './launch';

test('Sign-in starts in the phone’s language, and changes it without losing what was typed', async () => {
  phone.languageTag = 'es-MX';
  await launch(createFakeServices(), { signedIn: false });
  fireEvent.changeText(await screen.findByLabelText('Correo'), 'ruth@example.org');

  await press('English');

  expect((await screen.findByLabelText('Email')).props.value).toBe('ruth@example.org');
});

test('an account’s language applies on any phone, and its owner is greeted by their whole name', async () => {
  const services = createFakeServices();
  Object.assign(services.api.state.user, { locale: 'es', displayName: 'عبد الرحمن' });
  await launch(services);
  expect(await screen.findByText('Explorar el catálogo')).toBeOnTheScreen();
  expect(screen.getByText(/عبد الرحمن$/)).toBeOnTheScreen();
});

test('a language chosen offline applies at once, and reaches the account on reconnecting', async () => {
  const services = createFakeServices();
  const { user } = services.api.state;
  await launch(services, { at: '/account' });
  await waitFor(() => expect(user.locale).toBe('en'));

  act(() => setNetwork('none'));
  await press('Español', 'radio');
  expect(await screen.findByText('Eliminar mi cuenta')).toBeOnTheScreen();
  expect(user.locale).toBe('en');

  act(() => setNetwork('wifi'));
  await waitFor(() => expect(user.locale).toBe('es'));
  expect(screen.getByText('Eliminar mi cuenta')).toBeOnTheScreen();
});
