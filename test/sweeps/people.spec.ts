import { newEmail, outcome, verifyEmail } from '../support/accounts';
import { button, expect, loseReplies, openAs, test, text } from '../support/browser';
import { receiveFile } from '../support/exports';
import { makeGroup, startGroups } from '../support/groups';
import { addPerson } from '../support/people';
import { trackingAs } from '../support/tracking';

test('a leader corrects a record, prints its certificate, and merges it through a lost reply', async ({
  page,
  world,
}) => {
  const church = await world.church();
  const [course, edna, record] = [
    await church.course({ lessons: 1 }),
    await church.member('Edna P'),
    await addPerson(church),
  ];
  await church.admin.post('/attendance', { lessonId: course.lessons[0].id, memberIds: [record.id] });
  await openAs(page, church.admin, '/lead');
  await button(page, '1 person hasn’t joined yet').click();
  await button(page, /Edna Pruitt/).click();
  await button(page, 'Correct their details').click();
  await page.getByLabel('Phone number (optional)').fill('07700 900301');
  await button(page, 'Save').click();
  await expect(button(page, 'Call')).toBeVisible();
  const certificate = await receiveFile(page, () => button(page, 'Print certificate').click());
  expect(certificate.bytes.subarray(0, 5).toString()).toBe('%PDF-');

  await button(page, /^Merge into a member/).click();
  await button(page, /^Edna P\b/).click();
  await button(page, 'These are the same person').click();
  await loseReplies(page, 'POST', '/churches/*/members/*/merge');
  await button(page, 'Merge').click();
  await expect(text(page, /can’t be reached/)).toBeVisible();
  await button(page, 'Merge').click();
  await expect(text(page, 'Edna Pruitt was merged into Edna P')).toBeVisible();
  expect(await edna.points()).toBe(60);
});

test('pasted rows are imported, one person is erased, and the import is undone', async ({ page, world }) => {
  const church = await world.church();
  await openAs(page, church.admin, '/lead/people');
  await button(page, 'Paste rows').click();
  await page.getByLabel('One person on each line').fill('Edna Pruitt\t07700 900301\nTom Ashby\t');
  await button(page, 'Check the list').click();
  await button(page, 'Import 2 people').click();
  await button(page, 'See who hasn’t joined').click();
  await button(page, /Tom Ashby/).click();
  await button(page, 'Erase this person').click();
  await button(page, 'Erase').click();
  await expect(text(page, '1 person')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Undo').click();
  await button(page, 'Undo import').click();
  await expect(text(page, 'The import was undone')).toBeVisible();
  expect(await trackingAs(church.admin, church).names({ joined: false })).toEqual([]);
});

test('a group’s leader adds a guest by name, and can only remove them again', async ({ page, world }) => {
  const church = await world.church();
  const joel = await church.member('Joel Haddad');
  await makeGroup(church, 'Tuesday', { leaders: [joel] });
  await openAs(page, joel, '/lead/members');
  await button(page, 'Add a guest').click();
  await expect(page.getByRole('dialog').getByRole('textbox')).toHaveCount(1);
  await page.getByLabel('Name', { exact: true }).fill('Sam Reid');
  await button(page, 'Add').click();
  await button(page, 'Status').click();
  await page.getByRole('radio', { name: 'Not joined yet' }).click();
  await button(page, /Sam Reid.*Added/).click();
  await expect(button(page, 'Mark followed up')).toBeVisible();
  await expect(button(page, /^(Invite|Correct|Merge|Erase)/)).toHaveCount(0);
  await button(page, 'Remove this guest').click();
  await button(page, 'Remove guest').click();
  await expect(text(page, 'Sam Reid was removed')).toBeVisible();
  expect(await trackingAs(church.admin, church).names({ joined: false })).toEqual([]);
});

test('a mistyped guest is removed at the meeting, unless someone has recorded more meanwhile', async ({
  page,
  world,
}) => {
  const { church, admin, joel } = await startGroups(world);
  const lead = trackingAs(admin, church);
  await openAs(page, joel, '/attendance');
  for (const name of ['Carmne Ortiz', 'Sam Reid']) {
    await button(page, 'Add a guest').click();
    await page.getByLabel('Guest’s name').fill(name);
    await button(page, 'Mark as present').click();
    await expect(button(page, `Remove ${name}`)).toBeVisible();
  }
  await expect(button(page, /^Remove/)).toHaveCount(2);
  await button(page, 'Remove Carmne Ortiz').click();
  await button(page, 'Remove guest').click();
  await expect(text(page, '1 present')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Carmne Ortiz' })).toHaveCount(0);

  await button(page, 'Remove Sam Reid').click();
  const { userIds } = await admin.get(`/churches/${church.id}/guests`);
  await lead.followUp({ id: userIds[0] });
  await button(page, 'Remove guest').click();
  await expect(text(page, /^More is recorded about this person/)).toBeVisible();
  expect(await lead.names({ joined: false })).toEqual(['Sam Reid']);
});

test('a guest whom another leader has just removed leaves the roll, and it says so', async ({
  page,
  world,
}) => {
  const { admin, joel, tuesday } = await startGroups(world);
  const { userId } = await joel.post(`/churches/${tuesday.churchId}/people`, { displayName: 'Sam Reid' });
  await openAs(page, joel, '/attendance');
  await button(page, 'Remove Sam Reid').click();
  await admin.delete(`/churches/${tuesday.churchId}/guests/${userId}`);
  await button(page, 'Remove guest').click();
  await expect(text(page, 'Someone else has already removed or moved Sam Reid.')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('checkbox', { name: 'Sam Reid' })).toHaveCount(0);
});

test('a long name leaves room for its status on a narrow phone', async ({ page, world }) => {
  const church = await world.church();
  await church.member('Maximiliana Wolfeschlegelsteinhausen');
  await page.setViewportSize({ width: 320, height: 700 });
  await openAs(page, church.admin, '/lead/members');
  await expect(button(page, /Maximiliana/).getByText(/^(On track|Done)$/)).toBeInViewport({ ratio: 1 });
});

test('Home offers the record that holds a verified address', async ({ page, world }) => {
  const church = await world.church();
  const [course, edna] = [await church.course(), await verifyEmail(world, await church.member('Edna'))];
  const record = await addPerson(church, 'Edna Pruitt', { email: edna.email });
  await church.admin.post('/attendance', { lessonId: course.lessons[0].id, memberIds: [record.id] });
  await openAs(page, edna);
  await expect(text(page, `You’re signed in as Edna (${edna.email}).`)).toBeVisible();
  await button(page, 'Yes, that’s me').click();
  await expect(button(page, /Resume/)).toBeVisible();
  await expect(text(page, 'Are you Edna Pruitt?')).toBeHidden();
});

test('a leader shares a person’s link, cancels it, mails a new one, and invites everyone else', async ({
  page,
  world,
}) => {
  const [church, stranger] = [await world.church(), await world.person()];
  await verifyEmail(world, church.admin);
  for (const name of ['Edna Pruitt', 'Tom Ashby']) await addPerson(church, name, { email: newEmail() });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openAs(page, church.admin, '/lead/members?joined=false');
  await button(page, /Edna Pruitt/).click();
  await button(page, /^Invite.*a link of their own/).click();
  await button(page, 'Share their link').click();
  const copied = () => page.evaluate(() => navigator.clipboard.readText());
  await expect.poll(copied).toMatch(/^Edna Pruitt, here is your own link/);
  const link = `/invitations/${(await copied()).split('/').at(-1)}`;
  expect(await stranger.get(link)).toMatchObject({ displayName: 'Edna Pruitt' });

  await button(page, 'Cancel their link').click();
  await expect(text(page, 'Cancel their link?')).toBeVisible();
  await button(page, 'Cancel their link').click();
  await expect(text(page, 'Their link no longer works')).toBeVisible();
  expect(await outcome(stranger.send('GET', link))).toBe('404 not_found');

  await button(page, /^Invite.*a link of their own/).click();
  await button(page, /^Send by email/).click();
  await expect(button(page, /^Invite.*(waiting to go out|Emailed)/)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Invite everyone by email').click();
  await button(page, 'Send invitations').click();
  await expect(text(page, '1 invitation is waiting to go out')).toBeVisible();
});
