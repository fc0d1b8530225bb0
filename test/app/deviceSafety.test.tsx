import { usersApi } from '@pathlamp/domain/accounts/user';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { aMembership } from '../fakes/records';
import { createFakeServices } from '../fakes/services';
import { disk } from './doubles/fileSystem';
import { setNetwork } from './doubles/netinfo';
import { launch } from './launch';

const TITLE = 'Sum ${6*7} of the "I am" sayings';

async function openChurchPdf() {
  const services = createFakeServices();
  const membership = aMembership();
  services.api.state.memberships = [membership];
  const course = services.api.addCourse({
    enrolled: true,
    canEdit: true,
    churchId: membership.churchId,
    visibility: 'church',
    lessons: [
      { title: TITLE, bodyHtml: `<p>${TITLE}</p>`, mediaKey: 'plan.pdf', mediaType: 'pdf', mediaBytes: 4 },
    ],
  });
  disk.serve = async () => '%PDF';
  await launch(services, { at: `/course/${course.id}/lesson/${course.lessons[0].id}` });
  await waitFor(() => expect(screen.getByTestId('dom-component').props.label).toBe(TITLE));
  return { ...services, course };
}

const storedText = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function reconnect() {
  await act(async () => setNetwork('none'));
  await act(async () => setNetwork('wifi'));
}

test('neither the PDF reader nor the editor gets any text in its first props', async () => {
  const { course } = await openChurchPdf();
  expect(screen.getByTestId('dom-component').props.firstProps).toEqual({ ready: false });

  await act(async () => router.replace(`/editor/${course.id}/lesson/${course.lessons[0].id}`));
  await waitFor(() => expect(screen.getByTestId('dom-component').props.html).toContain(TITLE));
  expect(screen.getByTestId('dom-component').props.firstProps).toEqual({ ready: false });
});

test('a church’s lessons leave the phone once it learns that its owner was removed', async () => {
  const { api } = await openChurchPdf();
  expect(disk.files.size).toBe(2);

  api.state.memberships = [];
  api.state.courses.clear();
  await reconnect();

  await waitFor(() => expect(disk.files.size).toBe(0));
  await waitFor(async () => expect(await storedText()).not.toContain('plan.pdf'));
});

test('a phone whose sign-in was ended elsewhere drops its content', async () => {
  const { api } = await openChurchPdf();
  api.refuse(usersApi.me, 401, 'Please sign in again.');
  await reconnect();

  await screen.findByText(/You were signed out/);
  await waitFor(() => expect(disk.files.size).toBe(0));
  await waitFor(async () => expect(await storedText()).not.toContain('/reads/'));
});
