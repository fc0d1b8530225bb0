import { screen, waitFor } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { createFakeServices } from '../fakes/services';
import { launch, press } from './launch';

const phone = Dimensions.get('window');
const setWindow = (window) => Dimensions.set({ window: { ...phone, ...window } });
afterAll(() => setWindow({}));

test('on a tablet, a screen above the tabs keeps the rail, which leads to any tab', async () => {
  setWindow({ width: 1180, height: 820, fontScale: 1 });
  await launch(createFakeServices(), { at: '/profile' });
  await press(/^Downloads/);
  await waitFor(() => expect(screen).toHavePathname('/downloads'));
  expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('Profile');
  await press('Home', 'tab');
  await waitFor(() => expect(screen).toHavePathname('/'));
  expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('Home');
});

test('where large text leaves no room for two columns beside it, there is no rail', async () => {
  setWindow({ width: 820, height: 1180, fontScale: 1.4 });
  await launch(createFakeServices(), { at: '/downloads' });
  await screen.findByRole('button', { name: 'Back' });
  expect(screen.queryByRole('tab')).toBeNull();
});
