import { createContext, runInContext } from 'node:vm';
import { API_HEADER } from '@pathlamp/domain/endpoint';
import { mediaApi, MEGABYTE } from '@pathlamp/domain/media';
import axios from 'axios';
import { getDocumentAsync } from 'expo-document-picker';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { createFakeServices } from '../fakes/services';
import { disk } from './doubles/fileSystem';
import { players } from './doubles/video';
import { injectJavaScript } from './doubles/webView';
import { launch, press } from './launch';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const choose = (name, size) =>
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/picked', name, size }] });

async function open(where, lessonFrom) {
  const services = createFakeServices();
  const course = services.api.addCourse({
    enrolled: true,
    canEdit: true,
    lessons: [lessonFrom(services.media)],
  });
  services.api.on(mediaApi.storage, () => ({ usedBytes: 0, quotaBytes: 1000 * MEGABYTE }));
  disk.serve = async (url) => services.media.bytesAt(url);
  await launch(services, { at: `/${where}/${course.id}/lesson/${course.lessons[0].id}` });
  return services;
}

test('a picture is handed into the page from the phone’s own copy, and a tap enlarges it', async () => {
  await open('course', (media) => {
    const { mediaKey: key, mediaBytes: bytes } = media.add('image.png');
    return { bodyHtml: `<img src="/api/media/${key}" alt="A map" />`, extraFiles: [{ key, bytes }] };
  });
  const view = await screen.findByTestId('web-view');
  expect(view.props.source.html).not.toContain('/api/media');
  const image = { dataset: {} };
  const documentElement = { querySelectorAll: () => [image] };
  const page = createContext({
    document: { documentElement },
    ReactNativeWebView: { postMessage: (data) => fireEvent(view, 'message', { nativeEvent: { data } }) },
  });
  page.window = page;
  injectJavaScript.mockImplementation((script) => runInContext(script, page));
  fireEvent(view, 'loadEnd');
  await waitFor(() => expect(image.src).toMatch(/^data:image\/png;base64,iVBOR/));

  const [, value] = /data-value="([^"]+)"/.exec(view.props.source.html);
  documentElement.onchange({ target: { dataset: { kind: 'picture', value, title: 'A map' } } });
  expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
  injectJavaScript.mockReset();
});

test('a handout opens, goes through the share sheet under its name, and unlocks nothing', async () => {
  const { shareFile } = await open('course', (media) => {
    const { mediaKey: key, mediaBytes: bytes, mediaType } = media.add('one-page.pdf');
    return { handouts: [{ key, bytes, mediaType, name: 'Notes', durationSec: null }] };
  });
  await press('Handout: Notes');
  const reader = await screen.findByTestId('dom-component');
  await act(async () => reader.props.onOpened(1));
  await act(async () => reader.props.onFootSeen(1));
  await press('Save or share');
  await waitFor(() =>
    expect(shareFile.shared).toMatchObject([
      { path: expect.stringMatching(/Notes.pdf$/), mime: 'application/pdf' },
    ]),
  );
  expect(shareFile.shared[0].bytes.toString('latin1', 0, 4)).toBe('%PDF');
  await press('Close');
  expect(screen.getByRole('button', { name: 'Mark complete' })).toBeDisabled();
});

test('a phone that lacks a video’s codec says so, and hands over the file', async () => {
  const { shareFile } = await open('course', (media) => media.add('video-hevc.mov'));
  await screen.findByRole('button', { name: 'Play' });
  players.at(-1).availableVideoTracks = [{ isSupported: false }];
  act(() => players.at(-1).load(2));
  expect(await screen.findByText(/can’t show this video’s picture/)).toBeOnTheScreen();
  await press('Save the file');
  await waitFor(() => expect(shareFile.shared).toMatchObject([{ mime: 'video/quicktime' }]));
});

test('a phone says how to shrink a sermon, and uploads a pasted picture', async () => {
  await open('editor', () => ({}));
  const editor = await screen.findByTestId('dom-component');
  choose('Sermon.mp3', 43 * MEGABYTE);
  await press(/^Add media/);
  await press('Audio');
  expect(await screen.findByText(/Open Pathlamp in a browser/)).toBeOnTheScreen();
  expect(await act(() => editor.props.storePicture('data:image/png;base64,iVBORw=='))).toMatchObject({
    src: expect.stringContaining('/api/media/'),
  });
});

test('a phone sends a document, and shows the lessons that it would make', async () => {
  const data = {
    title: null,
    pictures: 0,
    picturesLeftOut: 0,
    suggested: '1',
    splits: [{ splitAt: '1', titles: ['Week 1', 'Week 2'] }],
  };
  jest.spyOn(axios, 'post').mockResolvedValue({ status: 200, headers: { [API_HEADER]: '1' }, data });
  await launch(createFakeServices(), { at: '/editor/import' });
  choose('Prayer guide.docx', 1000);
  await press('Choose a document');
  expect(await screen.findByText('Week 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Prayer guide');
});
