import { progressApi } from '@pathlamp/domain/progress';
import { CSV_HEADER, reportsApi } from '@pathlamp/domain/reports';
import { trackingApi } from '@pathlamp/domain/tracking';
import { printToFileAsync } from 'expo-print';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Platform, View } from 'react-native';
import { shareFile } from '@/services/exports/shareFile';
import { aMembership } from '../fakes/records';
import { aChurchReport } from '../fakes/reports';
import { createFakeServices } from '../fakes/services';
import { FIXED_TOKEN } from '../fakes/signIn';
import { disk } from './doubles/fileSystem';
import { setNetwork } from './doubles/netinfo';
import { print } from './doubles/printing';
import { shareSheet } from './doubles/sharing';
import { launch, press } from './launch';

jest.mock('expo-print', () => require('./doubles/printing'));
jest.mock('expo-sharing', () => require('./doubles/sharing'));

beforeEach(() => printToFileAsync.mockReset().mockImplementation(print));
afterEach(() => act(async () => shareSheet.close()));

const cached = () => [...disk.files.keys()].filter((uri) => uri.startsWith('file:///cache'));
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function shared({ shareFile: recorder }, count = 1) {
  await waitFor(() => expect(recorder.shared).toHaveLength(count));
  const { path, bytes, ...call } = recorder.shared.at(-1);
  return { ...call, path: decodeURI(path).replace(/\/\d+\//, '/…/'), content: bytes?.toString() };
}

async function aGraduate() {
  const services = createFakeServices();
  const [{ id: lessonId }] = services.api.addCourse({ enrolled: true, lessons: [{}] }).lessons;
  await services.api.call(progressApi.save, {
    lessonId,
    positionSec: 0,
    completed: true,
    completedAt: '2026-07-03T12:00:00Z',
  });
  return services;
}

function aLeader() {
  const services = createFakeServices();
  services.api.state.memberships.push(aMembership({ role: 'leader' }));
  return services;
}

test('Acceptance check 6: Share certificate', async () => {
  const services = await aGraduate();
  await launch(services);
  await waitFor(() =>
    expect(services.api.calls.map(({ endpoint }) => endpoint.path)).toContain('/certificates'),
  );
  services.api.fail();
  await act(async () => setNetwork('none'));
  await press('Profile', 'tab');
  const row = await screen.findByRole('button', { name: /Foundations of Faith/ });
  fireEvent.press(row);
  fireEvent.press(row);

  expect(await shared(services)).toMatchObject({
    path: 'file:///cache/exports/…/Certificate - Foundations of Faith.pdf',
    mime: 'application/pdf',
    content: expect.stringMatching(/Ruth Adeyemi.*Foundations of Faith.*Riverside Chapel.*3 July 2026/s),
  });
  expect(printToFileAsync.mock.calls).toEqual([
    [{ html: expect.any(String), width: 792, height: 612, textZoom: 100 }],
  ]);
});

test('the system’s share sheet gets the file, its type, and the place that an iPad points at', async () => {
  await launch({ ...(await aGraduate()), shareFile }, { at: '/profile' });
  const row = await screen.findByRole('button', { name: /Foundations of Faith/ });
  View.prototype.measureInWindow.mockImplementationOnce((report) => report(20, 300, 350, 60));
  fireEvent.press(row);
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(cached()[0], {
      mimeType: 'application/pdf',
      anchor: { x: 20, y: 300, width: 350, height: 60 },
    }),
  );
});

test('one share sheet is open at a time, with the printed file under its name, and closing it claims nothing', async () => {
  await launch({ ...(await aGraduate()), shareFile }, { at: '/profile' });
  await press(/Foundations of Faith/);
  await waitFor(() => expect(shareSheet.showing).toBeDefined());
  const { file, type } = shareSheet.showing;
  expect([file.name, type]).toEqual([
    'Certificate - Foundations of Faith.pdf',
    Platform.OS === 'ios' ? 'pdf' : 'application/pdf',
  ]);
  expect(await file.text()).toMatch(/print-color-adjust: exact.*Ruth Adeyemi/s);

  await pass(5000);
  await press(/Foundations of Faith/);
  await act(async () => shareSheet.close());
  expect(printToFileAsync).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(/Preparing your file|wasn’t shared|^Saved|^Sent/)).toBeNull();
  expect(cached()).toEqual([file.uri]);

  await pass(1000);
  await press(/Foundations of Faith/);
  await waitFor(() => expect(shareSheet.showing).toBeDefined());
  expect(file.exists).toBe(true);
});

test('a slow export can be cancelled, a failed one retried, and old ones are cleared', async () => {
  const services = await aGraduate();
  await launch(services, { at: '/profile' });

  let finishPrinting;
  printToFileAsync.mockImplementationOnce(
    (page) => new Promise((done) => (finishPrinting = () => done(print(page)))),
  );
  await press(/Foundations of Faith/);
  await pass(2000);
  await screen.findByText('Preparing your file');
  await press('Cancel');
  finishPrinting();
  await pass(1000);
  expect([services.shareFile.shared, cached()]).toEqual([[], []]);

  printToFileAsync.mockRejectedValueOnce(new Error('Error occurred while printing to PDF'));
  await press(/Foundations of Faith/);
  await press('Retry');
  await shared(services);

  jest.setSystemTime(Date.now() + 2 * 60 * 60 * 1000);
  await press(/Foundations of Faith/);
  await shared(services, 2);
  expect(cached()).toEqual([services.shareFile.shared[1].path]);

  await press('Sign out');
  fireEvent.press((await screen.findAllByRole('button', { name: 'Sign out' })).at(-1));
  await waitFor(() => expect(cached()).toEqual([]));
});

test('Acceptance check 9: CSV export', async () => {
  const services = aLeader();
  const csv = `${CSV_HEADER}José,Prayer,50,2027-01-05T10:00:00.000Z,on-track\r\n李明,Prayer,0,,idle\r\n`;
  disk.serve = jest.fn(async () => csv);
  await launch(services, { at: '/lead' });
  await press('Export CSV');

  expect(await shared(services)).toMatchObject({
    path: expect.stringMatching(
      /^file:\/\/\/cache\/exports\/…\/Members - Riverside Chapel - [\d-]{10}\.csv$/,
    ),
    mime: 'text/csv',
    content: csv,
  });
  expect([...services.shareFile.shared[0].bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(disk.serve).toHaveBeenCalledWith(
    `${services.origin}/api/reports/members.csv?churchId=${aMembership().churchId}`,
    expect.objectContaining({ headers: { Authorization: `Bearer ${FIXED_TOKEN}` } }),
  );
});

test('neither a Wi-Fi login page nor a stalled download is shared as the CSV', async () => {
  const services = aLeader();
  await launch(services, { at: '/lead' });
  disk.serve = async () => '<html>Welcome to the café. Please accept our terms of use.</html>';
  await press('Export CSV');
  await screen.findByText('The file wasn’t shared');
  await press('Cancel');
  await pass(1000);

  disk.serve = (_url, { onProgress }) => new Promise(() => onProgress({ bytesWritten: 3 * 1024 * 1024 }));
  await press('Export CSV');
  await pass(2000);
  await screen.findByText('3 MB so far');
  await pass(15_000);
  expect(screen.getByText(/This is taking too long/)).toBeOnTheScreen();
  expect([services.shareFile.shared, cached()]).toEqual([[], []]);
});

test('a church report is asked for by the church’s calendar, and printed upright', async () => {
  const services = aLeader();
  const answer = jest.fn(() => aChurchReport({ churchName: 'Riverside Chapel', titles: ['Prayer'] }));
  services.api.on(reportsApi.church, answer);
  services.api.on(trackingApi.dashboard, () => ({
    members: { onTrack: 2, idle: 0, done: 0 },
    followUpsDue: 0,
    courses: [],
  }));
  await launch(services, { at: '/lead' });
  jest.setSystemTime(new Date(2027, 2, 31, 0, 30));
  await press(/Church report/);
  await press('Last month', 'radio');
  await waitFor(() => expect(answer).toHaveBeenCalledTimes(2));
  await press('Share PDF');

  expect(await shared(services)).toMatchObject({
    path: 'file:///cache/exports/…/Church report - Riverside Chapel - 2027-02-01 to 2027-02-28.pdf',
    content: expect.stringContaining('1 February 2027 to 28 February 2027'),
  });
  // Each period's figures were read as it was chosen, and not again for the file.
  expect(answer).toHaveBeenCalledTimes(2);
  expect(answer.mock.lastCall[0]).toMatchObject({ from: '2027-02-01', to: '2027-02-28' });
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width: 612, height: 792 }));
});
