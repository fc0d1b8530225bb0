import { randomUUID } from 'node:crypto';
import { attendanceApi } from '@pathlamp/domain/attendance';
import { editorApi } from '@pathlamp/domain/editor';
import { groupsApi } from '@pathlamp/domain/groups';
import { pathwaysApi } from '@pathlamp/domain/pathways';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { aMembership } from '../fakes/records';
import { createFakeServices } from '../fakes/services';
import { launch, press } from './launch';

const page =
  (...items) =>
  () => ({ items, nextCursor: null });

function startLeader() {
  const services = createFakeServices();
  const { api } = services;
  const course = api.addCourse();
  api.state.memberships.push(aMembership({ role: 'leader' }));
  api.on(groupsApi.list, page());
  const sent = (endpoint) => api.calls.filter((call) => call.endpoint === endpoint).map(({ input }) => input);
  return { services, api, course, sent };
}

test('a leader’s changes to a pathway outlast someone else’s newer save', async () => {
  const { services, api, course, sent } = startLeader();
  const baptised = {
    id: randomUUID(),
    courseId: null,
    title: 'Baptised',
    lessonCount: null,
    published: true,
  };
  const pathway = {
    id: randomUUID(),
    churchId: course.churchId,
    title: 'First steps',
    audience: 'everyone',
    groupIds: [],
    dueOn: null,
    version: 1,
    steps: [{ ...baptised, standing: 0 }],
    finished: 0,
  };
  api.on(editorApi.courses, page(course));
  api.on(pathwaysApi.get, () => pathway);
  api.on(pathwaysApi.update, () => pathway);
  await launch(services, { at: `/pathways/${pathway.id}/edit` });

  await press('Add a real-life step');
  fireEvent.changeText(await screen.findByLabelText('Step name'), ' BAPTISED');
  await press('Add step');
  expect(await screen.findByText('This pathway already has that step.')).toBeOnTheScreen();
  await press('Close');
  await press('Add a course');
  await press(/Foundations of Faith/);
  await press(/Baptised/);
  await press('Move down');

  api.refuse(
    pathwaysApi.update,
    409,
    'Someone else saved this pathway after you opened it.',
    'stale_version',
  );
  api.on(pathwaysApi.get, () => ({ ...pathway, title: 'Next steps', version: 2 }));
  await press('Save');
  expect(await screen.findByText('Next steps')).toBeOnTheScreen();
  await press('Keep mine');
  expect(await screen.findByText('Where people stand')).toBeOnTheScreen();
  expect(sent(pathwaysApi.update)).toMatchObject([
    { version: 1 },
    { version: 2, steps: [{ courseId: course.id }, { id: baptised.id, title: 'Baptised' }] },
  ]);
  expect(sent(pathwaysApi.update)[1]).not.toHaveProperty('title');
});

test('a tick that fails to send is kept and sent again, and carries the phone’s time zone', async () => {
  const { services, api, course, sent } = startLeader();
  const daniel = { userId: randomUUID(), displayName: 'Daniel Okoro' };
  const offered = { ...course.lessons[0], courseTitle: course.title, lessonCount: 2, isTest: false };
  const meetings = () => sent(attendanceApi.change).map(({ add }) => ({ lesson: offered, userIds: add }));
  api.on(attendanceApi.roll, page(daniel));
  api.on(attendanceApi.sheet, () => ({ meetings: meetings(), people: [], offered }));
  api.on(attendanceApi.change, () => ({ guests: [], leftOut: [] }));
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(480);
  await launch(services, { at: '/attendance' });

  await screen.findByText('Daniel Okoro');
  api.fail();
  await press(/Daniel Okoro/, 'checkbox');
  expect(await screen.findByText('1 present')).toBeOnTheScreen();
  expect(screen.queryByText('Saved')).toBeNull();
  api.fail(false);
  await waitFor(() => expect(screen.getByText('Saved')).toBeOnTheScreen(), {
    timeout: 20_000,
    interval: 500,
  });
  expect(screen.getByRole('checkbox', { name: /Daniel Okoro/ })).toBeChecked();
  expect(sent(attendanceApi.change)).toMatchObject([
    { lessonId: offered.id, add: [daniel.userId], utcOffsetMin: -480 },
  ]);
});
