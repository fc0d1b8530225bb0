import { act, fireEvent, screen } from 'expo-router/testing-library';
import { i18n } from '@/lib/i18n';
import { createFakeServices } from '../fakes/services';
import { launch } from './launch';

afterEach(() => act(() => i18n.changeLanguage('en')));

test('an open screen follows a change of language, and keeps what was typed', async () => {
  await launch(createFakeServices(), { signedIn: false });
  fireEvent.changeText(await screen.findByLabelText('Email'), 'ruth@example.org');

  i18n.addResourceBundle('de', 'translation', { auth: { email: 'E-Mail' } });
  await act(() => i18n.changeLanguage('de'));

  expect(screen.getByLabelText('E-Mail').props.value).toBe('ruth@example.org');
});
