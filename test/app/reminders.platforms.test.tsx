import { remindersApi, DEFAULT_MAIL_SETTINGS } from '@pathlamp/domain/reminders';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { createFakeServices } from '../fakes/services';
import { calendarDialog } from './doubles/androidCalendar';
import { notifications } from './doubles/notifications';
import { launch, press } from './launch';

async function openReminders() {
  const services = createFakeServices();
  services.api.addCourse({ enrolled: true });
  services.api.on(remindersApi.settings, () => DEFAULT_MAIL_SETTINGS);
  const app = await launch(services, { at: '/profile' });
  await press(/^Reminders/);
  await press(/Remind me to learn/, 'switch');
  return { services, app };
}

async function pickTime(hours, minutes) {
  const timestamp = +new Date(2025, 0, 15, hours, minutes);
  if (Platform.OS === 'ios')
    return act(async () =>
      fireEvent(screen.getByLabelText('Time'), 'change', { nativeEvent: { timestamp } }),
    );
  calendarDialog.mockResolvedValueOnce({ action: 'timeSetAction', timestamp, utcOffset: 0 });
  await press(/8:00/);
}

const triggers = () =>
  notifications.scheduled.map(({ type, weekday, hour, minute }) => `${type} ${weekday} ${hour}:${minute}`);

test('a reminder asks permission only when it is set, is scheduled on the phone, and is silent while signed out', async () => {
  const { services, app } = await openReminders();
  for (const day of ['Tue', 'Wed', 'Thu', 'Fri', 'Sat']) await press(day, 'checkbox');
  await pickTime(19, 45);
  expect(notifications).toMatchObject({ asked: 0, scheduled: [] });

  services.api.fail();
  await press('Set reminder');
  await screen.findByText(/^Mon.*Sun at /);
  const mondayAndSunday = ['weekly 2 19:45', 'weekly 1 19:45'];
  await waitFor(() => expect(triggers()).toEqual(mondayAndSunday));
  expect(services.api.state.user.timeZone).toBe('America/New_York');

  await press('Back');
  await press('Sign out');
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)));
  await waitFor(() => expect(triggers()).toEqual([]));

  app.unmount();
  services.api.fail(false);
  await launch(services, { at: '/reminders' });
  await waitFor(() => expect(triggers()).toEqual(mondayAndSunday));
  await press(/Remind me to learn/, 'switch');
  await waitFor(() => expect(triggers()).toEqual([]));
  expect(notifications.asked).toBe(1);
});

test('without permission the reminder stays off, and the way to Settings shows', async () => {
  notifications.allows = false;
  await openReminders();
  await press('Set reminder');
  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /Remind me to learn/ })).not.toBeChecked();
  expect(triggers()).toEqual([]);
});
