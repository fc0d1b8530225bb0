import { getLinkingURL } from 'expo-linking';
import { act, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';
import { launchPath } from '@/lib/navigation';
import { createFakeServices } from '../fakes/services';
import { launch } from './launch';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), getLinkingURL: jest.fn() }));

test.each([
  ['https://learn.example.org/join/ACDE3467', '/join/ACDE3467'],
  ['pathlamp://join/ACDE3467', '/join/ACDE3467'],
  ['https://learn.example.org', '/'],
  [null, '/'],
])('the app started by %s leads to %s', (url, path) => {
  getLinkingURL.mockReturnValueOnce(url);
  expect(launchPath()).toBe(path);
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
