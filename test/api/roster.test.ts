import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findMiscounts } from '../../bench/recount';
import { tablesMentioning } from '../support/accounts';
import { makePathway, startGroups, tickPath } from '../support/groups';
import { addPerson, mergePath } from '../support/people';
import { rosterOf } from '../support/roster';
import { MINUTE, startWorld } from '../support/server';
import { trackingAs } from '../support/tracking';

const world = await startWorld();

const csv = (...rows) => ['Name,Email,Phone,Groups', ...rows].join('\n');
const outcomes = ({ people }) => people.map(({ name, outcome }) => `${name}: ${outcome}`);

async function start(church = undefined) {
  church ??= await world.church();
  const lead = trackingAs(church.admin, church);
  const named = async (query) => ({ id: (await lead.members({ joined: false, query }))[0].userId });
  const groups = async () =>
    (await church.admin.get(`/churches/${church.id}/groups`)).items.map(
      (group) => `${group.name} ${group.memberCount}`,
    );
  return { church, lead, named, groups, ...rosterOf(church) };
}

const FAMILY = `Name,Email,Phone,Groups,Medical notes
Tom Ashby,ashbys@example.org,,Tuesday,
Sue Ashby,ashbys@example.org,,"Tuesday, Choir",Nut allergy
John Smith,john1@example.org,,,
John Smith,john2@example.org,,,
sue ashby,,202 555 0102,Youth,
Inés Ibáñez,ines at example,,Coro,`;

test('a dry run changes nothing, an import does what it showed, and a second one changes nothing', async () => {
  const { lead, groups, preview, run } = await start();
  const shown = await preview(FAMILY);
  expect(shown.people).toMatchObject([
    { name: 'Tom Ashby', email: 'ashbys@example.org', phone: null, groups: ['Tuesday'], outcome: 'add' },
    { name: 'Sue Ashby', phone: '202 555 0102', groups: ['Tuesday', 'Choir', 'Youth'], outcome: 'add' },
    { name: 'John Smith', email: 'john1@example.org', outcome: 'add' },
    { name: 'John Smith', email: 'john2@example.org', outcome: 'add' },
    { rows: [7], outcome: 'problem', reason: expect.stringContaining('isn’t an email address') },
  ]);
  expect([await lead.names({ joined: false }), await groups()]).toEqual([[], []]);

  expect((await run(FAMILY)).people).toEqual(shown.people);
  expect(await lead.names({ joined: false })).toHaveLength(4);
  expect(await groups()).toEqual(['Choir 1', 'Tuesday 2', 'Youth 1']);
  expect(await run(FAMILY)).toMatchObject({
    importId: null,
    totals: { add: 0, update: 0, same: 4, problem: 1 },
  });
  expect(JSON.stringify(shown)).not.toContain('Nut allergy');
  expect(await tablesMentioning(world, 'Nut allergy')).toEqual([]);
  expect(await world.sql('SELECT FROM invitations')).toEqual([]);
});

test('a later list fills in and adds, and a blank cell erases nothing', async () => {
  const { lead, named, groups, run } = await start();
  await run(csv('Edna Pruitt,,07700 900123,Choir', 'Tom Ashby,tom@example.org,202 555 0101,'));
  expect(outcomes(await run(csv('Edna Pruitt,,,', 'Tom Ashby,,,')))).toEqual([
    'Edna Pruitt: same',
    'Tom Ashby: same',
  ]);
  await run(
    csv(
      'EDNA PRUITT,edna@example.org,+44 7700 900123,choir; Tuesday',
      'Tom Ashby,tom@example.org,202 555 0199,',
    ),
  );
  expect((await lead.member(await named('edna'))).contact).toEqual({
    email: 'edna@example.org',
    phone: '07700 900123',
  });
  expect((await lead.member(await named('tom'))).contact.phone).toBe('202 555 0199');
  expect(await groups()).toEqual(['Choir 1', 'Tuesday 1']);
});

test('a leader corrects the columns, mends a row and leaves another out', async () => {
  const { lead, groups, preview, run } = await start();
  const file = 'Wer,E-Mail,Kreis\nAnna Roth,anna(at)example.org,Montag\nBen Roth,,\nCarl Roth,,Montag';
  expect((await preview(file)).totals.problem).toBe(3);
  await expect(run(file)).rejects.toThrow('No column of names');
  await run(file, {
    columns: ['name', 'email', 'groups'],
    mends: [{ row: 2, name: 'Anna Roth', email: 'anna@example.org', phone: '', groups: 'Montag' }],
    leftOutRows: [3],
  });
  expect(await lead.names({ joined: false, order: 'name' })).toEqual(['Anna Roth', 'Carl Roth']);
  expect(await groups()).toEqual(['Montag 2']);
});

test('an import does only what was seen, and a retry of it is answered as done', async () => {
  const { church, lead, preview, run } = await start();
  const file = csv('Edna Pruitt,,,', 'Tom Ashby,,,');
  const stale = await preview(file);
  await addPerson(church);
  await expect(run(file, { seen: stale.digest })).rejects.toThrow('409');
  const { digest: seen } = await preview(file);
  const [first, second] = await Promise.all([run(file, { seen }), run(file, { seen })]);
  expect([first.importId, second.importId]).toEqual([expect.any(String), first.importId]);
  expect(await lead.names({ joined: false })).toHaveLength(2);
});

test('a member is matched only by contact that they share, and nothing tells of other addresses', async () => {
  const { church, ruth, daniel, mei } = await startGroups(world);
  const { lead, preview, run } = await start(church);
  const outsider = await world.person('Olive Outside');
  await ruth.put(`/churches/${church.id}/my-contact`, { sharesContact: true });

  const verdictOn = async (email) => ({
    ...(await preview(csv(`Olive Outside,${email},,`))).people[0],
    email: '',
  });
  for (const { email } of [daniel, outsider])
    expect(await verdictOn(email)).toEqual(await verdictOn('nobody@example.org'));

  const file = csv(
    `Ruth A.,${ruth.email},202 555 0100,Choir`,
    `Femi Adeyemi,${ruth.email},,`,
    `Mei Lin,${mei.email},,Choir`,
    `Olive Outside,${outsider.email},,`,
  );
  expect((await preview(file, { leaveOutDuplicates: true })).people[2]).toMatchObject({
    outcome: 'same',
    leftOut: true,
  });
  const { people } = await run(file);
  expect(people.map(({ outcome, possibleDuplicate }) => [outcome, possibleDuplicate])).toEqual([
    ['update', undefined],
    ['add', undefined],
    ['add', true],
    ['add', undefined],
  ]);
  expect((await lead.member(ruth)).contact.phone).toBeNull();
  expect((await mei.get('/me/data')).groups).toEqual([]);
  expect((await outsider.get('/me')).memberships).toEqual([]);
});

test.each(['Edna Pruitt,edna@example.org,,', 'Edna Pruitt,,07700 900123,', 'Edna Pruitt,,,'])(
  'the row “%s” doesn’t add her again once she has been given an address and has joined',
  async (row) => {
    const { church, named, run } = await start();
    await run(csv(row));
    const { id: fromId } = await named('edna');
    await church.admin.patch(`/churches/${church.id}/people/${fromId}`, { email: 'edna@example.org' });
    await church.admin.post(mergePath(church, await church.member('Edna')), { fromId });
    expect(outcomes(await run(csv(row)))).toEqual(['Edna Pruitt: same']);
    expect(outcomes(await run(csv('Edna Pruitt,other@example.org,,')))).toEqual(['Edna Pruitt: add']);
  },
);

test('undoing leaves someone in their new group if an earlier day’s meeting has been marked since', async () => {
  const { church, groups, run, undo } = await start();
  const [course, edna] = [await church.course(), await addPerson(church)];
  const imported = await run(csv('Edna Pruitt,,,Choir'));
  await church.admin.post('/attendance', {
    lessonId: course.lessons[0].id,
    heldOn: '2020-01-07',
    memberIds: [edna.id],
  });
  expect([(await undo(imported)).kept, await groups()]).toEqual([1, ['Choir 1']]);
});

test('undoing takes an import back, for those who have done nothing since', async () => {
  const { church, lead, named, groups, run, undo } = await start();
  const [course, pathway] = [await church.course(), await makePathway(church, ['Baptised'])];
  const edna = await addPerson(church);
  world.clock.advance(MINUTE);
  const imported = await run(
    csv('Edna Pruitt,edna@example.org,,Choir', 'Quiet,,,Choir', 'Came,,,Tuesday', 'Called,,,', 'Ticked,,,'),
  );
  await church.admin.post('/attendance', {
    lessonId: course.lessons[0].id,
    memberIds: [(await named('came')).id],
  });
  await lead.followUp(await named('called'));
  await church.admin.put(tickPath(pathway, 'Baptised', await named('ticked')), { done: true });

  await expect(rosterOf(await world.church()).undo(imported)).rejects.toThrow('404');
  const undone = await undo(imported);
  expect(undone).toMatchObject({ added: 4, updated: 1, kept: 3 });
  expect(await undo(imported)).toEqual(undone);
  expect(await lead.names({ joined: false, order: 'name' })).toEqual([
    'Called',
    'Came',
    'Edna Pruitt',
    'Ticked',
  ]);
  expect((await lead.member(edna)).contact.email).toBeNull();
  expect(await groups()).toEqual(['Tuesday 1']);
  expect(await findMiscounts(world.services.db, [])).toEqual([]);
});

test(
  'whatever two lists hold, importing the second again changes nothing',
  { timeout: 120_000 },
  async () => {
    const { church, run } = await start();
    const row = fc
      .tuple(
        fc.constantFrom('John Smith', 'john smith', 'Jo Smith'),
        fc.constantFrom('', '', 'a@example.org', 'b@example.org'),
        fc.constantFrom('', '', '202 555 0101', '202 555 0102'),
        fc.constantFrom('', 'Choir', 'Youth'),
      )
      .map((cells) => cells.join());
    const file = fc.array(row, { minLength: 1, maxLength: 6 }).map((rows) => csv(...rows));
    await fc.assert(
      fc.asyncProperty(file, file, async (first, second) => {
        await world.sql('DELETE FROM users WHERE id IN (SELECT user_id FROM people WHERE church_id = $1)', [
          church.id,
        ]);
        await world.sql('DELETE FROM rate_limits');
        await run(first);
        await run(second);
        expect((await run(second)).totals).toMatchObject({ add: 0, update: 0 });
      }),
      { numRuns: 30 },
    );
  },
);
