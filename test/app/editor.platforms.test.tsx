import { lessonsApi } from '@pathlamp/domain/lessons';
import { mediaApi, MEGABYTE } from '@pathlamp/domain/media';
import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import nativePicker from 'expo-image-picker/src/ExponentImagePicker';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';
import { createMedia } from '@/services/media/media';
import { createFakeServices } from '../fakes/services';
import { disk, File } from './doubles/fileSystem';
import { setNetwork } from './doubles/netinfo';
import { launch, press } from './launch';

// Only the native side is replaced. The library's own code runs, as does all of ours.
jest.mock('expo-image-picker/src/ExponentImagePicker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const NOTES = '<p>Sunday’s notes</p>';
const textEditor = () => screen.findByTestId('dom-component');
const type = (field, text, event = 'changeText') => act(async () => fireEvent(field, event, text));

afterEach(() => jest.clearAllMocks());

async function startWriting(quotaBytes = 1000 * MEGABYTE) {
  const services = createFakeServices();
  const { api } = services;
  const { id, lessons } = api.addCourse({ canEdit: true });
  const [lesson] = lessons;
  api.on(mediaApi.storage, () => ({ usedBytes: 0, quotaBytes }));
  api.on(lessonsApi.update, (change) => Object.assign(lesson, change, { version: lesson.version + 1 }));
  const open = () => launch(services, { at: `/editor/${id}/lesson/${lesson.id}` });
  let app = await open();
  await type(await screen.findByLabelText('Title'), 'Why we pray');
  await type(await textEditor(), NOTES, 'change');

  async function restart() {
    app.unmount();
    app = await open();
  }
  return { services, api, lesson, restart };
}

async function expectDraft() {
  expect(await textEditor()).toHaveProp('html', NOTES);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Why we pray');
}

async function pick(kind, fileName, converted) {
  const uri = `file:///cache/${converted}`;
  disk.files.set(uri, Buffer.alloc(2 * MEGABYTE));
  nativePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({
    granted: true,
    accessPrivileges: 'limited',
  });
  nativePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri, fileName, fileSize: 900 * MEGABYTE }],
  });
  await press(/^Add media/);
  await press(kind);
}

test('Acceptance check 11: Denied access', async () => {
  const { lesson, restart } = await startWriting();
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  nativePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });
  await press(/^Add media/);
  expect(nativePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  await press('Image');

  expect(await screen.findByText(/allow photo access in Settings/)).toBeOnTheScreen();
  expect(nativePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
  await expectDraft();
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();

  // Changing a permission makes the system end the app.
  await restart();
  await expectDraft();
  await pick('Image', 'IMG_0042.HEIC', 'converted.jpg');
  expect(await screen.findByText('IMG_0042.jpg')).toBeOnTheScreen();
  expect(nativePicker.launchImageLibraryAsync.mock.calls[0][0]).toMatchObject({
    preferredAssetRepresentationMode: 'compatible',
  });
  await press('Save');
  await screen.findByRole('button', { name: 'Add lesson' });
  expect(lesson).toMatchObject({
    title: 'Why we pray',
    bodyHtml: NOTES,
    mediaKey: expect.stringMatching(/jpg$/),
  });
  expect((await AsyncStorage.getAllKeys()).join()).not.toContain('/drafts/');
});

test('a video may take minutes while it moves, and offers Retry after standing still for 15 s', async () => {
  const { services } = await startWriting();
  services.media.upload = createMedia(services.origin).upload;
  const uploaded = {
    key: 'sermon.mp4',
    mediaType: 'video',
    bytes: 1,
    durationSec: 60,
    playsEverywhere: true,
  };
  const transfers = [];
  const transfer = ({ signal, headers }, moved, content) =>
    new Promise((resolve, reject) => {
      signal.addEventListener('abort', reject);
      transfers.push({
        headers,
        moved,
        finish: () => resolve({ status: 201, headers: { 'Pathlamp-Api': '1' }, ...content }),
      });
    });
  // An iPhone streams video from its disk, and Android sends a form.
  if (Platform.OS === 'ios') {
    File.prototype.upload = (_url, options) =>
      transfer(options, (bytesSent) => options.onProgress({ bytesSent }), { body: JSON.stringify(uploaded) });
  }
  const post = jest
    .spyOn(axios, 'post')
    .mockImplementation((_url, _form, options) =>
      transfer(options, (loaded) => options.onUploadProgress({ loaded }), { data: uploaded }),
    );
  const wait = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

  await pick('Video', 'IMG_0043.MOV', 'converted.mp4');
  await waitFor(() => expect(transfers).toHaveLength(1));
  await wait(15);
  await expectDraft();
  await press('Retry');
  await waitFor(() => expect(transfers).toHaveLength(2));
  for (let eighth = 1; eighth <= 8; eighth++) {
    await wait(10);
    act(() => transfers[1].moved((eighth * MEGABYTE) / 8));
  }
  expect(screen.getByText('1 MB of 2 MB · 50%')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  await act(async () => transfers[1].finish());
  expect(await screen.findByRole('button', { name: 'Remove media' })).toBeOnTheScreen();
  expect(transfers[1].headers).toEqual({
    Authorization: expect.stringMatching(/^Bearer /),
    'Accept-Language': 'en',
  });
  expect(post).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 2);
});

test('a draft outlasts a full quota, a refusal and a restart offline, and belongs to one account', async () => {
  const { api, restart } = await startWriting(MEGABYTE);
  await pick('Image', null, 'converted.jpeg');
  expect(await screen.findByText(/storage has no room/)).toBeOnTheScreen();
  api.refuse(lessonsApi.update, 403, 'Only this course’s leaders can change it.');
  await press('Save');
  expect(await screen.findByText('Only this course’s leaders can change it.')).toBeOnTheScreen();

  api.fail();
  act(() => setNetwork('none'));
  await restart();
  await expectDraft();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();

  api.fail(false);
  api.state.user = { ...api.state.user, id: '7c1f3a52-9d0e-4b8a-b6c4-2e5d8f0a1b03' };
  await restart();
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Lesson 1');
});

test('an author is told when the device has no room for their draft', async () => {
  await startWriting();
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('database or disk is full'));
  await type(screen.getByLabelText('Title'), 'Why we pray daily');
  expect(await screen.findByText(/no room to keep your draft/)).toBeOnTheScreen();
});
