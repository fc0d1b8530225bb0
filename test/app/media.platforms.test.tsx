import { randomBytes } from 'node:crypto';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { createFakeServices } from '../fakes/services';
import { FIXED_TOKEN } from '../fakes/signIn';
import { disk } from './doubles/fileSystem';
import { setNetwork } from './doubles/netinfo';
import { players } from './doubles/video';
import { launch, press } from './launch';

const MEGABYTE = 1024 * 1024;
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const mediaOnDisk = () => [...disk.files].filter(([uri]) => uri.includes('/talk.'));
const requestedFrom = () => disk.serve.mock.calls.map(([, { from }]) => from);

function courseWith(mediaType, extension, bytes) {
  const services = createFakeServices();
  const content = randomBytes(bytes);
  const lessons = [{ mediaKey: `talk.${extension}`, mediaType, mediaBytes: bytes, textLength: 0 }, {}];
  const course = services.api.addCourse({ enrolled: true, canEdit: true, lessons });
  disk.serve = jest.fn(async () => content);
  return {
    services,
    content,
    coursePath: `/course/${course.id}`,
    lessonPath: `/course/${course.id}/lesson/${course.lessons[0].id}`,
    isWhole: () =>
      expect(mediaOnDisk().map(([uri, held]) => [uri.split('.').at(-1), held.equals(content)])).toEqual([
        [extension, true],
      ]),
  };
}

async function startDownload({ services, coursePath }, line) {
  disk.line = line;
  const app = await launch(services, { at: coursePath });
  await press(/^Download · /);
  await press('Download');
  await waitFor(() => expect(disk.serve).toHaveBeenCalled());
  return app;
}

describe('a download', () => {
  test.each(['quietAt', 'breaksAt'])(
    'goes on from where the line stopped it (%s), twice over',
    async (mishap) => {
      const video = courseWith('video', 'mp4', 9000);
      const lines = [{ [mishap]: 2000 }, { [mishap]: 7000 }, {}];
      disk.serve.mockImplementation(async () => {
        disk.line = lines.shift();
        return video.content;
      });
      await startDownload(video, {});
      await waitFor(video.isWhole, { timeout: 120_000, interval: 5000 });
      expect(requestedFrom()).toEqual([0, 2000, 7000]);
      expect(disk.serve.mock.lastCall[1].sessionType).toBe('background');
    },
  );

  test('pauses on mobile data, and resumes on Wi-Fi after a restart', async () => {
    const video = courseWith('video', 'mp4', 9000);
    const app = await startDownload(video, { quietAt: 4000 });
    await act(async () => setNetwork('cellular'));
    await waitFor(() => expect(mediaOnDisk()).toHaveLength(1));
    app.unmount();

    disk.line = {};
    setNetwork('wifi');
    await launch(video.services);
    await waitFor(video.isWhole);
    expect(requestedFrom()).toEqual([0, 4000]);
  });

  test('that was paused under an earlier token signs nobody out', async () => {
    const video = courseWith('video', 'mp4', 9000);
    const app = await startDownload(video, { quietAt: 4000 });
    await act(async () => setNetwork('cellular'));
    app.unmount();

    disk.line = {};
    disk.serve.mockImplementation(async (_url, { headers }) => {
      if (headers.Authorization.endsWith(FIXED_TOKEN)) throw new Error('server returned HTTP 401');
      return video.content;
    });
    setNetwork('wifi');
    const { signIn, api } = video.services;
    await launch({
      ...video.services,
      signIn: { ...signIn, logIn: () => ({ token: 'new', user: api.state.user }) },
    });
    await waitFor(video.isWhole);
    expect(screen).toHavePathname('/');
  });

  test('leaves nothing behind when it is cancelled part-way', async () => {
    await startDownload(courseWith('video', 'mp4', 9000), { quietAt: 4000 });
    await press('Cancel download');
    await pass(1000);
    expect(mediaOnDisk()).toEqual([]);
  });
});

test('iOS’s player doesn’t cache a large video, which is downloaded on Wi-Fi once it has been left', async () => {
  const video = courseWith('video', 'mp4', 26 * MEGABYTE);
  setNetwork('cellular');
  const app = await launch(video.services, { at: video.lessonPath });
  await screen.findByRole('button', { name: 'Play' });
  const player = players.at(-1);
  act(() => player.load(100));
  await press('Play');
  act(() => player.advanceTo(5));
  expect(player.source.useCaching).toBe(Platform.OS === 'android');
  await press('Next');
  app.unmount();
  expect(disk.serve).not.toHaveBeenCalled();

  setNetwork('wifi');
  await launch(video.services);
  await screen.findByRole('button', { name: /^Resume/ });
  await pass(1000);
  if (Platform.OS === 'ios') video.isWhole();
  else expect(disk.serve).not.toHaveBeenCalled();
});

test('a phone that is too full to keep a picture still shows it', async () => {
  const { services, lessonPath } = courseWith('image', 'png', 9000);
  disk.capacity = 20 * MEGABYTE;
  await launch(services, { at: lessonPath });
  await screen.findByRole('button', { name: 'Enlarge the picture' });
  fireEvent(screen.getByLabelText('Lesson 1'), 'load', {
    nativeEvent: { source: { width: 40, height: 30 } },
  });
  await press('Mark complete');
  expect(mediaOnDisk().map(([uri]) => uri)).toEqual(['file:///cache/borrowed/talk.png']);
});

test('the PDF reader and the editor get a new web view, as they were, when the system ends theirs', async () => {
  const { services, lessonPath } = courseWith('pdf', 'pdf', 9000);
  const view = () => screen.getByTestId('dom-component').props;
  async function endRenderer() {
    const { dom, firstProps } = view();
    await act(async () => dom.onRenderProcessGone({ nativeEvent: { didCrash: false } }));
    expect(view().firstProps).not.toBe(firstProps);
    expect(view().firstProps).toEqual({ ready: false });
  }

  await launch(services, { at: lessonPath });
  await waitFor(() => expect(view().page).toBe(1));
  act(() => view().onOpened(40));
  await press('Next page');
  await endRenderer();
  expect(view()).toMatchObject({ ready: true, page: 2 });

  await act(async () => router.replace(lessonPath.replace('/course/', '/editor/')));
  await waitFor(() => expect(view().html).toBeDefined());
  act(() => view().onChange('<p>Not saved yet</p>'));
  await endRenderer();
  expect(view()).toMatchObject({ ready: true, html: '<p>Not saved yet</p>' });
});
