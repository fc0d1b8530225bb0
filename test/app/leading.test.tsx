import { randomUUID } from 'node:crypto';
import { churchesApi } from '@pathlamp/domain/churches';
import { pathwaysApi } from '@pathlamp/domain/pathways';
import { STEP_PEOPLE_HEADER } from '@pathlamp/domain/reports';
import { trackingApi } from '@pathlamp/domain/tracking';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { aMembership } from '../fakes/records';
import { createFakeServices } from '../fakes/services';
import { disk } from './doubles/fileSystem';
import { launch, press } from './launch';

const nobody = () => ({ items: [], nextCursor: null });

function startAdmin() {
  const services = createFakeServices();
  const membership = aMembership({ role: 'admin' });
  services.api.state.memberships.push(membership);
  return { services, api: services.api, churchId: membership.churchId };
}

test('another admin’s change to the church is shown before it can be replaced, and what was typed stays', async () => {
  const { services, api, churchId } = startAdmin();
  const church = { id: churchId, name: 'Riverside Chapel', city: null, inviteCode: 'ACDE3467' };
  api.on(trackingApi.members, nobody);
  api.on(churchesApi.get, () => church);
  api.on(churchesApi.update, ({ name, city }) => ({ ...church, name, city }));
  await launch(services, { at: '/lead/settings' });
  await press('Change name and city');
  fireEvent.changeText(await screen.findByLabelText('Church name'), 'Harbour Chapel');

  api.on(churchesApi.get, () => ({ ...church, city: 'Whitby' }));
  api.refuse(churchesApi.update, 409, 'Someone has just changed this.', 'stale_version');
  await press('Save');
  expect(await screen.findByText(/^It is now “Riverside Chapel · Whitby”/)).toBeOnTheScreen();
  await press('Save');
  await waitFor(() => expect(screen.queryByLabelText('Church name')).toBeNull());
  expect(api.calls.filter(({ endpoint }) => endpoint === churchesApi.update)).toMatchObject([
    { input: { name: 'Harbour Chapel', replaces: { city: null } } },
    { input: { name: 'Harbour Chapel', city: 'Whitby', replaces: { city: 'Whitby' } } },
  ]);
});

test('a step’s people go to the share sheet as they are filtered', async () => {
  const { services, api, churchId } = startAdmin();
  const step = { id: randomUUID(), courseId: null, title: 'Baptised', published: true };
  const pathway = { id: randomUUID(), churchId, title: 'First steps', audience: 'optional', steps: [step] };
  api.on(pathwaysApi.get, () => pathway);
  api.on(pathwaysApi.people, nobody);
  disk.serve = jest.fn(async () => STEP_PEOPLE_HEADER);
  await launch(services, { at: `/pathways/${pathway.id}/people?stepId=${step.id}` });
  fireEvent.changeText(await screen.findByLabelText('Search by name'), 'Ruth');
  await press('Export this list');
  await waitFor(() => expect(services.shareFile.shared).toMatchObject([{ mime: 'text/csv' }]));
  expect(disk.serve.mock.lastCall[0]).toContain(
    `/pathways/${pathway.id}/people.csv?stepId=${step.id}&who=everyone&query=Ruth`,
  );
});
