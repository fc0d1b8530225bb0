import { RECORDS_HEADER } from '@pathlamp/domain/reports';
import { trackingApi } from '@pathlamp/domain/tracking';
import axios from 'axios';
import { getDocumentAsync } from 'expo-document-picker';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { aMembership } from '../fakes/records';
import { createFakeServices } from '../fakes/services';
import { disk, File } from './doubles/fileSystem';
import { launch, press } from './launch';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const ROWS = 'Name,Medical notes\nEdna Pruitt,Diabetes';
const ROSTER = {
  digest: 'd'.repeat(43),
  columns: [{ label: 'Name', role: 'name' }],
  totals: { add: 1, update: 0, same: 0, problem: 0 },
  newGroups: [],
  warnings: [],
  people: [
    { rows: [2], name: 'Edna Pruitt', email: null, phone: null, groups: [], outcome: 'add', reason: null },
  ],
};

function aLeader() {
  const services = createFakeServices();
  services.api.state.memberships.push(aMembership({ role: 'leader' }));
  return services;
}

const SOURCES = {
  async 'a picked file'() {
    const copy = new File('file:///cache/members.csv');
    copy.write(ROWS);
    getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: copy.uri, name: copy.name, size: copy.size }] });
    await press('Choose a file');
  },
  async 'pasted rows'() {
    await press('Paste rows');
    fireEvent.changeText(await screen.findByLabelText('One person on each line'), ROWS);
    await press('Check the list');
  },
};

test.each(Object.entries(SOURCES))(
  'a phone imports %s by its address, and keeps no copy',
  async (_kind, bring) => {
    const append = jest.spyOn(FormData.prototype, 'append').mockImplementation(() => undefined);
    const sent = [];
    jest.spyOn(axios, 'post').mockImplementation(async (url) => {
      const { file, choices } = Object.fromEntries(append.mock.calls);
      sent.push([url.split('?')[1], await new File(file.uri).text(), JSON.parse(choices)]);
      return { status: 200, headers: { 'pathlamp-api': '1' }, data: ROSTER };
    });
    await launch(aLeader(), { at: '/lead/people' });
    await bring();
    await press('Import 1 person');
    expect(await screen.findByText('1 added, 0 updated')).toBeOnTheScreen();
    expect(sent).toEqual([
      ['dryRun=true', ROWS, {}],
      ['dryRun=false', ROWS, { seen: ROSTER.digest }],
    ]);
    expect([...disk.files.values()].join()).not.toContain('Diabetes');
  },
);

test('full records go to the share sheet', async () => {
  const services = aLeader();
  services.api.on(trackingApi.dashboard, () => ({ members: { onTrack: 2, idle: 0, done: 0 }, courses: [] }));
  disk.serve = async (url) => (url.includes('/reports/records.csv') ? RECORDS_HEADER : '');
  await launch(services, { at: '/lead' });
  await press(/^More tools/);
  await press(/Full records/);
  await waitFor(() => expect(services.shareFile.shared).toMatchObject([{ mime: 'text/csv' }]));
});
