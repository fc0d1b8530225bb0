import { randomUUID } from 'node:crypto';
import { churchesApi } from '@pathlamp/domain/churches';
import { followUpsApi } from '@pathlamp/domain/followUps';
import { trackingApi } from '@pathlamp/domain/tracking';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Linking, Platform, Share } from 'react-native';
import { aMembership } from '../fakes/records';
import { createFakeServices } from '../fakes/services';
import { calendarDialog } from './doubles/androidCalendar';
import { installApps } from './doubles/otherApps';
import { launch, press } from './launch';

const daniel = {
  userId: randomUUID(),
  displayName: 'Daniel Okoro',
  role: 'disciple',
  joined: true,
  status: 'idle',
  lastActivityAt: null,
  joinedAt: '2026-01-05T10:00:00.000Z',
  followedUpAt: null,
  checkAgainOn: null,
  due: 'not-contacted',
  contact: { email: 'daniel+church@example.org', phone: '+44 (0)7700 900123' },
  courses: [],
  followUps: [],
};
const course = {
  id: randomUUID(),
  title: 'Foundations of Faith',
  topic: 'foundations',
  coverKey: null,
  visibility: 'church',
  enrolled: 1,
  active: 0,
  completed: 0,
};

function servicesFor(membership) {
  const services = createFakeServices();
  const { api } = services;
  api.state.memberships.push(aMembership(membership));
  api.on(trackingApi.dashboard, () => ({
    members: { onTrack: 1, idle: 1, done: 0 },
    followUpsDue: 1,
    courses: [course],
  }));
  api.on(trackingApi.activity, () => ({ weeks: [] }));
  api.on(trackingApi.members, () => ({ items: [daniel], nextCursor: null }));
  api.on(trackingApi.member, () => daniel);
  api.on(followUpsApi.createMany, ({ memberIds }) => ({ marked: memberIds.length }));
  api.on(churchesApi.get, ({ churchId }) => ({
    id: churchId,
    name: 'Riverside Chapel',
    city: null,
    inviteCode: 'ACDE3467',
  }));
  return services;
}

/** Answers the system's calendar as its native side would. */
async function pickDay(date) {
  if (Platform.OS === 'ios')
    return fireEvent(screen.getByLabelText('Pick a day'), 'change', {
      nativeEvent: { timestamp: date.getTime() },
    });
  calendarDialog.mockResolvedValueOnce({ action: 'dateSetAction', timestamp: date.getTime(), utcOffset: 0 });
  await press(/^\d+ \w+ \d{4}$/);
}

test('a leader reaches a member through the phone’s own apps, and a refused save keeps the note', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const services = servicesFor({ role: 'leader' });
  await launch(services, { at: '/lead' });
  await press(/Daniel Okoro/);
  for (const way of ['Call', 'Text', 'Email']) await press(way);
  expect(openURL.mock.calls.flat()).toEqual([
    'tel:+447700900123',
    'sms:+447700900123',
    'mailto:daniel%2Bchurch@example.org',
  ]);
  openURL.mockRejectedValue(new Error('No dialler'));
  await press('Call');
  expect(await screen.findByText('No app on this device can do that.')).toBeOnTheScreen();

  await press('Mark followed up');
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Working nights.');
  expect(await screen.findByText('15 / 500')).toBeOnTheScreen();
  await press('Pick a day', 'radio');
  await pickDay(new Date(2031, 2, 9, 23, 30));
  services.api.refuse(followUpsApi.createMany, 503, 'The server is busy.');
  await press('Save');
  expect(await screen.findByText('The server is busy.')).toBeOnTheScreen();
  await press('Save');
  expect(await screen.findByText('Follow-up saved')).toBeOnTheScreen();
  const saves = services.api.calls.filter(({ endpoint }) => endpoint === followUpsApi.createMany);
  expect(saves.at(-1).input).toMatchObject({
    memberIds: [daniel.userId],
    note: 'Working nights.',
    checkAgainOn: '2031-03-09',
  });
});

test('a tablet with no dialler says so, and still hands the member to its messages and its mail', async () => {
  const opened = installApps('sms', 'mailto');
  await launch(servicesFor({ role: 'leader' }), { at: `/lead/members/${daniel.userId}` });
  for (const way of ['Text', 'Email']) await press(way);
  expect(screen.queryByText('No app on this device can do that.')).toBeNull();
  await press('Call');
  expect(await screen.findByText('No app on this device can do that.')).toBeOnTheScreen();
  expect(opened).toEqual([
    ['sms', '+447700900123'],
    ['mailto', 'daniel+church@example.org'],
  ]);
});

test('the system’s calendar offers tomorrow to a year ahead, and dismissing it changes nothing', async () => {
  await launch(servicesFor({ role: 'leader' }), { at: `/lead/members/${daniel.userId}` });
  jest.setSystemTime(new Date(2031, 2, 9, 23, 30));
  await press('Mark followed up');
  await press('Pick a day', 'radio');
  if (Platform.OS === 'ios') fireEvent(screen.getByLabelText('Pick a day'), 'pickerDismiss');
  else await press('23 March 2031');

  expect(
    Platform.OS === 'ios' ? screen.getByLabelText('Pick a day').props : calendarDialog.mock.lastCall[0],
  ).toMatchObject({
    minimumDate: new Date(2031, 2, 10).getTime(),
    maximumDate: new Date(2032, 2, 9).getTime() - 1,
  });
  expect(screen.getByText(/.23 March 2031/)).toBeOnTheScreen();
  await pickDay(new Date(2031, 2, 10, 0, 5));
  expect(await screen.findByText(/.10 March 2031/)).toBeOnTheScreen();
});

test('a leader shares the invite link through the share sheet, but cannot regenerate it', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await launch(servicesFor({ role: 'leader' }), { at: '/lead' });
  await press(/Church settings/);
  await press('Share link');
  await waitFor(() =>
    expect(share).toHaveBeenCalledWith({
      message: expect.stringContaining('https://pathlamp.test/join/ACDE3467'),
    }),
  );
  expect(screen.queryByText('Regenerate code')).toBeNull();
});

test('someone who leads only a group is offered no settings, invitations or editing', async () => {
  await launch(servicesFor({ leadsGroup: true }), { at: '/lead' });
  expect(await screen.findByText('Daniel Okoro')).toBeOnTheScreen();
  expect(screen.getByText('Foundations of Faith')).toBeOnTheScreen();
  for (const control of ['Church settings', 'Invite people', 'New course', 'Manage'])
    expect(screen.queryByText(control)).toBeNull();
});
