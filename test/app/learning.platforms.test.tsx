import { createContext, runInContext } from 'node:vm';
import { homeApi } from '@pathlamp/domain/home';
import { progressApi } from '@pathlamp/domain/progress';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { AppState, Linking, Platform } from 'react-native';
import { aMembership } from '../fakes/records';
import { createFakeServices } from '../fakes/services';
import { FIXED_TOKEN } from '../fakes/signIn';
import { storedBytes } from './doubles/asyncStorage';
import { disk } from './doubles/fileSystem';
import { setNetwork } from './doubles/netinfo';
import { players } from './doubles/video';
import { injectJavaScript } from './doubles/webView';
import { launch, press } from './launch';

const MEGABYTE = 1024 * 1024;

function enrolledIn(lessonsFrom) {
  const services = createFakeServices();
  const course = services.api.addCourse({ enrolled: true, lessons: lessonsFrom(services.media) });
  disk.serve = jest.fn(async (url) => services.media.bytesAt(url));
  return {
    ...services,
    services,
    course,
    open: (index = 0) => launch(services, { at: `/course/${course.id}/lesson/${course.lessons[index].id}` }),
    onServer: (index = 0) => services.api.lessonOf(course.lessons[index].id),
  };
}

const filesEnding = (ending) => [...disk.files.keys()].filter((uri) => uri.endsWith(ending));

async function reportScroll(top, range) {
  fireEvent(await screen.findByTestId('web-view'), 'message', {
    nativeEvent: { data: JSON.stringify({ scrollTop: top, scrollHeight: range + 400, clientHeight: 400 }) },
  });
}

/** Runs the app's watching script, and its answer, in a stand-in for the lesson's page. */
function runPage(view, { blocks, height }) {
  const documentElement = {
    clientHeight: 400,
    scrollHeight: height,
    querySelectorAll: () => blocks.map((offsetTop) => ({ offsetTop })),
  };
  const page = createContext({
    document: { documentElement },
    scrollTo: (_x, y) => (page.scrollY = y),
    ReactNativeWebView: { postMessage: (data) => fireEvent(view, 'message', { nativeEvent: { data } }) },
  });
  page.window = page;
  const [watch] = injectJavaScript.mock.lastCall;
  injectJavaScript.mockImplementationOnce((script) => runInContext(script, page));
  runInContext(watch, page);
  return page;
}

async function loadRecording(seconds) {
  await screen.findByRole('button', { name: 'Play' });
  const player = players.at(-1);
  act(() => player.load(seconds));
  return player;
}

test('a member enrolls, and every text is then on the phone and can be finished offline', async () => {
  const services = createFakeServices();
  services.api.state.memberships = [aMembership()];
  services.api.addCourse();
  await launch(services);
  await press(/Foundations of Faith/);
  await press('Enroll');
  await waitFor(() => expect(filesEnding('.json')).toHaveLength(2));
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: `${services.origin}/api/health` }),
  );

  services.api.fail();
  act(() => setNetwork('none'));
  await press('Resume');
  await reportScroll(0, 0);
  await press('Mark complete');
  await press('Next lesson');
  await reportScroll(0, 0);
  await press('Mark complete');
  expect(await screen.findByText('Well done, Ruth Adeyemi')).toBeOnTheScreen();

  services.api.fail(false);
  act(() => setNetwork('cellular'));
  await waitFor(() => expect(services.api.state.user.totalPoints).toBe(70));
});

test('a text opens at its place, is saved after 10 s, unlocks at its end, and sends links outside', async () => {
  const { open, onServer } = enrolledIn(() => [{ scrollRatio: 0.4, title: 'Faith & <Works>' }]);
  await open();
  const view = await screen.findByTestId('web-view');
  fireEvent(view, 'loadEnd');
  const page = runPage(view, { blocks: [100, 200, 1200, 1300], height: 1400 });
  expect(page.scrollY).toBe(200);
  expect(view.props.source.html).toMatch(/default-src 'none'.*Faith &#38; &#60;Works/s);

  page.scrollY = 700;
  page.onscroll();
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  await waitFor(() => expect(onServer().scrollRatio).toBe(0.5));
  expect(screen.getByRole('button', { name: 'Mark complete' })).toBeDisabled();
  await reportScroll(990, 1000);
  expect(screen.getByRole('button', { name: 'Mark complete' })).toBeEnabled();

  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const loads = ['about:blank', 'https://example.org/', 'intent://app'].map((url) =>
    view.props.onShouldStartLoadWithRequest({ url }),
  );
  expect([loads, openURL.mock.calls]).toEqual([[true, false, false], [['https://example.org/']]]);
});

test('a recording waits for Play, also after a change of speed, and a retry on iOS goes round its cache', async () => {
  await enrolledIn((media) => [media.add('video-100s.mp4')]).open();
  const player = await loadRecording(100);
  await press(/speed/i);
  expect(player).toMatchObject({ playbackRate: 1.25, playing: false });

  act(() => player.setStatus('error'));
  await press('Retry');
  await waitFor(() => expect(players.at(-1)).not.toBe(player));
  expect(players.at(-1).source.useCaching).toBe(Platform.OS === 'android');
});

test('a network that the system takes for offline counts as online once our server answers', async () => {
  await launch(createFakeServices());
  act(() => setNetwork('none'));
  expect(await screen.findByText(/You.re offline/)).toBeOnTheScreen();
  const [{ reachabilityTest }] = NetInfo.configure.mock.lastCall;
  await act(() => reachabilityTest({ headers: new Set(['pathlamp-api']) }));
  expect(screen.queryByText(/You.re offline/)).toBeNull();
});

test('a video resumes, and saves on pause, in the background and on leaving, never touching a released player', async () => {
  const { open, onServer } = enrolledIn((media) => [{ ...media.add('video-100s.mp4'), positionSec: 83 }, {}]);
  await open();
  const player = await loadRecording(100);
  expect(player).toMatchObject({
    currentTime: 83,
    source: { useCaching: true, headers: { Authorization: `Bearer ${FIXED_TOKEN}` } },
  });

  const toBackground = () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background'));
  const stops = [
    [85, () => act(async () => player.pause())],
    [87, () => act(async () => toBackground())],
    [89, () => press('Next')],
  ];
  for (const [second, stop] of stops) {
    act(player.play);
    act(() => player.advanceTo(second));
    await stop();
    await waitFor(() => expect(onServer().positionSec).toBe(second), { timeout: 1000 });
  }
  expect([player.released, onServer().played]).toEqual([true, [[83, 89]]]);
});

test('audio goes on under the lock screen, and stays on the phone once played', async () => {
  const { open } = enrolledIn((media) => [media.add('audio-4s.mp3')]);
  await open();
  const player = await loadRecording(4);
  await press('Play');
  act(() => player.advanceTo(4));
  expect(screen.getByRole('button', { name: 'Mark complete' })).toBeEnabled();
  expect(player).toMatchObject({
    staysActiveInBackground: true,
    showNowPlayingNotification: true,
    source: { useCaching: Platform.OS === 'android' },
  });
  await waitFor(() => expect(filesEnding('.mp3')).toHaveLength(Platform.OS === 'ios' ? 1 : 0));
});

test('a picture heads its text, and the lesson unlocks once the picture is there and the text is read', async () => {
  const { open, course, media } = enrolledIn((sample) => [sample.add('image.png'), {}]);
  const { mediaKey } = course.lessons[0];
  disk.serve = jest.fn(() => Promise.reject(new Error('No signal')));
  await open();
  const view = await screen.findByTestId('web-view');
  expect(view.props.source.html).toMatch(new RegExp(`data-key="${mediaKey}".*</header>`, 's'));
  const handed = (data) =>
    waitFor(() => expect(injectJavaScript.mock.lastCall[0]).toContain(`showPicture("${mediaKey}", "${data}`));
  fireEvent(view, 'loadEnd');
  await handed('"');
  await reportScroll(900, 900);
  await screen.findByText('See the picture to complete this lesson');

  disk.serve = jest.fn(async (url) => media.bytesAt(url));
  const tap = { kind: 'picture', value: mediaKey, title: 'Lesson 1' };
  fireEvent(view, 'message', { nativeEvent: { data: JSON.stringify(tap) } });
  await screen.findByLabelText('Lesson 1');
  await press('Close');
  await handed('data:image/png;base64,iVBOR');
  expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled();
  await press('Mark complete');
  await screen.findByRole('button', { name: 'Next lesson' });
  expect(screen.queryByRole('button', { name: 'Next' })).toBeNull();
});

test('a picture can be enlarged, and a PDF is read in pieces from the phone and unlocks on its last page', async () => {
  const { open, onServer } = enrolledIn((media) => [
    { ...media.add('image.png'), textLength: 0 },
    { ...media.add('forty-pages.pdf'), page: 39 },
  ]);
  await open();
  await press('Enlarge the picture');
  await press('Zoom in');
  expect(screen.getByRole('button', { name: 'Zoom out' })).toBeEnabled();
  await press('Close');
  fireEvent(screen.getByLabelText('Lesson 1'), 'load', { nativeEvent: { source: { width: 4, height: 3 } } });
  await press('Mark complete');
  await press('Next lesson');

  const reader = async () => (await screen.findByTestId('dom-component')).props;
  expect(atob(await (await reader()).readRange(1, 4))).toBe('PDF');
  const { onOpened } = await reader();
  act(() => onOpened(40));
  await press('Next page');
  const { page, onFootSeen } = await reader();
  act(() => void onFootSeen(page));
  await press('Mark complete');
  await waitFor(() => expect(onServer(1)).toMatchObject({ page: 40, completed: true }));
});

test('a download waits for Wi-Fi, says when the disk is full, rejects a login page, and can be cancelled', async () => {
  const { services, course, media } = enrolledIn((store) => [
    store.add('image.png'),
    store.add('video-100s.mp4'),
  ]);
  setNetwork('cellular');
  await launch(services, { at: `/course/${course.id}` });
  await press(/^Download · 11 KB/);
  await press('Download');
  expect(await screen.findByText(/^Waiting for Wi-Fi ·/)).toBeOnTheScreen();

  disk.capacity = 20 * MEGABYTE;
  act(() => setNetwork('wifi'));
  expect(await screen.findByText(/There isn’t enough space on this device/)).toBeOnTheScreen();
  expect(disk.serve).not.toHaveBeenCalled();

  disk.capacity = 200 * MEGABYTE;
  disk.serve
    .mockResolvedValueOnce('<h1>Café Wi-Fi</h1>')
    .mockImplementation((url) => (url.endsWith('.png') ? media.bytesAt(url) : new Promise(() => {})));
  await press('Retry');
  expect(
    await screen.findByText('Downloading · 5 KB of 11 KB', {}, { timeout: 30_000, interval: 1000 }),
  ).toBeOnTheScreen();
  await press('Cancel download');
  await waitFor(() => expect([...disk.files.keys()]).toEqual(filesEnding('.json')));
  expect(disk.serve.mock.lastCall[1].signal.aborted).toBe(true);
});

test('with storage full at 6 MB, a completion is still stored, and is sent after a restart', async () => {
  const { services, api, open, onServer } = enrolledIn(() => [{}, {}]);
  const app = await open();
  await reportScroll(0, 0);
  api.fail();
  for (let piece = 0; storedBytes() < 6 * MEGABYTE - 10; piece++) {
    await AsyncStorage.setItem(`${piece}`, 'x'.repeat(Math.min(MEGABYTE, 6 * MEGABYTE - storedBytes() - 1)));
  }
  await press('Mark complete');
  expect(await screen.findByText('Lesson complete')).toBeOnTheScreen();

  app.unmount();
  api.fail(false);
  await launch(services);
  await waitFor(() => expect(onServer().completed).toBe(true));
  expect(api.calls.find(({ endpoint }) => endpoint === progressApi.save).idempotencyKey).toMatch(
    /^[\da-f-]{36}$/,
  );
});

test('a slow call shows a spinner, a refusal its message, and a 401 returns to Sign-in', async () => {
  const { services, api } = enrolledIn(() => [{}]);
  api.delay(3000);
  api.refuse(homeApi.get, 403, 'Not today.');
  await launch(services);
  await screen.findByText(/, Ruth Adeyemi$/);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(await screen.findByText('Not today.')).toBeOnTheScreen();

  api.refuse(homeApi.get, 401, 'Please sign in again.');
  await press('Retry');
  expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
  expect(await AsyncStorage.getItem('pathlamp-v1/session')).not.toContain(FIXED_TOKEN);
});
