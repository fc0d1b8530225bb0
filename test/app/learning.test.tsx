import { screen } from 'expo-router/testing-library';
import { createFakeServices } from '../fakes/services';
import { launch, press } from './launch';

test('a member enrolls in a course from Home', async () => {
  const services = createFakeServices();
  services.api.addCourse();
  await launch(services);
  await press(/Foundations of Faith/);
  await press('Enroll');
  expect(await screen.findByText('0 of 2 · 0%')).toBeOnTheScreen();
});
