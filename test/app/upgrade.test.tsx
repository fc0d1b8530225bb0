import { progressApi } from '@pathlamp/domain/progress';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { createFakeServices } from '../fakes/services';
import { recordedRelease } from '../upgrade/release';
import { Directory, disk, Paths } from './doubles/fileSystem';
import { setNetwork } from './doubles/netinfo';
import { press, relaunch } from './launch';

const { device, people } = recordedRelease('1.0.0');

test('a phone that 1.0.0 left with an unsent completion and a download opens both, and then sends', async () => {
  const services = createFakeServices();
  for (const [key, value] of Object.entries(device.storage)) await AsyncStorage.setItem(key, value);
  const folder = new Directory(Paths.document, 'pathlamp-v1', people.ruth.id);
  folder.create({ intermediates: true });
  for (const { name, bytes } of device.files) disk.files.set(`${folder.uri}${name}`, bytes);
  services.api.fail();
  setNetwork('none');

  await relaunch(services);
  await screen.findByText('1 lesson waiting to sync');
  await press('Resume');
  const reader = await screen.findByTestId('dom-component');
  await waitFor(() => expect(reader.props.ready).toBe(true));
  expect(atob(await reader.props.readRange(0, 4))).toBe('%PDF');

  services.api.fail(false);
  await act(async () => setNetwork('wifi'));
  const { write, key } = JSON.parse(
    Object.entries(device.storage).find(([name]) => name.includes('/queue/'))[1],
  );
  const sent = () => services.api.calls.find(({ endpoint }) => endpoint === progressApi.save);
  await waitFor(() => expect(sent()).toMatchObject({ input: write, idempotencyKey: key }));
});
