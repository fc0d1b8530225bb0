import { leaderboardApi } from '@pathlamp/domain/leaderboard';
import { marketplaceApi } from '@pathlamp/domain/marketplace';
import { moderationApi } from '@pathlamp/domain/moderation';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Share } from 'react-native';
import { aMembership } from '../fakes/records';
import { createFakeServices } from '../fakes/services';
import { setNetwork } from './doubles/netinfo';
import { launch, press } from './launch';

const HILLSIDE = { churchId: '11111111-1111-4111-8111-111111111111', churchName: 'Hillside Fellowship' };

function marketplaceWith(blocks = []) {
  const services = createFakeServices();
  services.api.on(moderationApi.blocks, () => ({ items: blocks, nextCursor: null }));
  return services;
}

test('offline, the marketplace searches the public courses on the phone, less those of blocked authors', async () => {
  const services = marketplaceWith([{ publisherId: HILLSIDE.churchId }]);
  const { api } = services;
  api.addCourse({ title: 'Le Baptême chrétien', visibility: 'public', enrolled: true });
  api.addCourse({ title: 'Baptême chrétien, privé', visibility: 'church', enrolled: true });
  api.addCourse({ title: 'Baptême chrétien, bloqué', visibility: 'public', enrolled: true, ...HILLSIDE });
  const listed = api.addCourse({ title: 'Faith at Home', visibility: 'public' });
  api.on(marketplaceApi.search, () => ({ items: [listed], nextCursor: null }));
  await launch(services);
  await screen.findByText('Le Baptême chrétien');
  await press('Marketplace', 'tab');
  await screen.findByText('Faith at Home');

  api.fail();
  act(() => setNetwork('none'));
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Search courses'), ' CHRETIEN batpeme');
  await waitFor(() => expect(screen.queryByText('Faith at Home')).not.toBeOnTheScreen());
  expect((await screen.findAllByText(/Baptême/)).map(({ props }) => props.children)).toEqual([
    'Le Baptême chrétien',
  ]);
});

test('a refused search says why, and Retry brings the courses', async () => {
  const services = marketplaceWith();
  services.api.addCourse({ visibility: 'public' });
  services.api.refuse(marketplaceApi.search, 503, 'Pathlamp is busy.');
  await launch(services, { at: '/marketplace' });
  await screen.findByText('Pathlamp is busy.');
  await press('Retry');
  expect(await screen.findByText('Foundations of Faith')).toBeOnTheScreen();
});

test('a course’s link goes to the share sheet, and a report keeps its note through a failure', async () => {
  const services = marketplaceWith();
  const { id: courseId } = services.api.addCourse({ visibility: 'public', ...HILLSIDE });
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const received = jest.fn();
  services.api.on(moderationApi.reportCourse, received);
  await launch(services, { at: `/course/${courseId}` });
  await press('Share');
  expect(share.mock.calls[0][0].message).toContain(`https://pathlamp.test/course/${courseId}`);

  await press('Report or block');
  await press(/Report this course/);
  await press('Spam or a scam', 'radio');
  fireEvent.changeText(screen.getByLabelText('Anything to add? (optional)'), 'It sells coins.');
  services.api.refuse(moderationApi.reportCourse, 503, 'Pathlamp is busy.');
  await press('Send report');
  await screen.findByText('Pathlamp is busy.');
  for (const step of ['Close', 'Report or block', /Report this course/, 'Send report']) await press(step);
  await waitFor(() =>
    expect(received).toHaveBeenCalledWith({ courseId, reason: 'spam', note: 'It sells coins.' }),
  );
});

test('the leaderboard pins the viewer however far down, and tells someone who was hidden', async () => {
  const services = createFakeServices();
  services.api.state.memberships.push(aMembership());
  services.api.on(leaderboardApi.get, ({ scope }) => ({
    items: [{ rank: 1, name: 'Grace Mensah', points: 920, isMe: false }],
    me: scope === 'church' ? { rank: 5000, name: 'Ruth Adeyemi', points: 10, isMe: true } : null,
  }));
  await launch(services, { at: '/leaderboard' });
  expect(await screen.findByText('5,000')).toBeOnTheScreen();
  await press('Global', 'tab');
  expect(await screen.findByText(/have hidden your account/)).toBeOnTheScreen();
});
