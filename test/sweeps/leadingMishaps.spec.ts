import { button, expect, loseReplies, openAs, tab, test, text } from '../support/browser';
import { parseCsv, receiveFile } from '../support/exports';
import { assign, finish, forGroups, makePathway, startGroups } from '../support/groups';
import { readPdf } from '../support/pdf';
import { trackingAs } from '../support/tracking';

const sheet = (page) => page.getByRole('dialog');
const checkbox = (page, name) => page.getByRole('checkbox', { name });
const radio = (page, name) => page.getByRole('radio', { name });
const inDays = (days) => new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);

test('a batch shows and keeps a reminder, has Save in view beside a calendar, and goes on without someone who left', async ({
  page,
  world,
}) => {
  const { church, admin, ruth, mei } = await startGroups(world);
  const lead = trackingAs(admin, church);
  await lead.followUp(ruth, { checkAgainOn: inDays(5) });
  await page.setViewportSize({ width: 360, height: 640 });
  await openAs(page, admin, '/lead/members');
  await button(page, 'Select').click();
  for (const name of ['Ruth Adeyemi', 'Mei Lin']) await checkbox(page, name).click();
  await button(page, 'Mark 2 followed up').click();
  await expect(text(page, /^Ruth Adeyemi is to be checked on again/)).toBeVisible();
  await radio(page, 'Pick a day').click();
  await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
  await radio(page, 'Keep as set').click();

  await mei.delete(`/churches/${church.id}/members/${mei.id}`);
  await button(page, 'Save').click();
  await expect(text(page, /^Mei Lin is no longer among your members/)).toBeInViewport();
  await button(page, 'Save').click();
  await expect(text(page, 'Follow-up saved')).toBeVisible();
  expect(await lead.member(ruth)).toMatchObject({ checkAgainOn: inDays(5), followUps: [{}, {}] });
});

test('two John Smiths are told apart, and a double tap lets one back in', async ({ page, world }) => {
  const church = await world.church();
  const johns = [await church.member('John Smith'), await church.member('John Smith')];
  const tagged = `John Smith #${johns[1].id.slice(0, 4).toUpperCase()}`;
  await johns[1].put(`/churches/${church.id}/my-contact`, { sharesContact: true, phone: null });
  await openAs(page, church.admin, '/lead/settings');
  await button(page, new RegExp(tagged)).click();
  await button(page, 'Remove from church').click();
  await expect(sheet(page)).toContainText(`Remove ${tagged}?${johns[1].email}`);

  for (const { id } of johns) await church.admin.delete(`/churches/${church.id}/members/${id}`);
  await page.goto('/lead/removed');
  const rows = button(page, /^Let back in/);
  const { x, y } = await rows.first().boundingBox();
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 5000);
  await page.mouse.click(x + 9, y + 9);
  // Time stands all but still, so the second tap comes just as the next row has slid up.
  await expect.poll(() => page.clock.runFor(16).then(() => rows.count()), { intervals: [50] }).toBe(1);
  await page.mouse.click(x + 9, y + 9);
  await page.clock.resume();
  await rows.hover();
  expect((await church.admin.get(`/churches/${church.id}/removed-members`)).items).toHaveLength(1);
});

test('exports say who is missing, follow any filter, and print the live code', async ({
  page,
  context,
  world,
}) => {
  const { church, admin, foundations, baptism, daniel, friday } = await startGroups(world);
  await admin.delete(`/courses/${baptism.id}`);
  await assign(church, foundations, forGroups(friday));
  await daniel.enroll(foundations);
  const namesIn = async (label) =>
    parseCsv((await receiveFile(page, () => button(page, label).click())).bytes).map(({ name }) => name);

  await openAs(page, admin, '/lead');
  await button(page, 'Export CSV').click();
  await expect(sheet(page)).toContainText(
    /4 members have no row, since no course is assigned.*Grace Mensah, Joel Haddad, Mei Lin/,
  );
  expect(await namesIn('Share CSV')).toEqual(['Daniel Okoro']);

  await admin.enroll(foundations);
  await daniel.complete(foundations.lessons[0]);
  await page.goto(`/lead/members?courseId=${foundations.id}&lessonId=${foundations.lessons[0].id}`);
  expect(await namesIn('Export this list')).toEqual(['Grace Mensah']);

  await page.goto('/lead/settings');
  await expect(button(page, 'Invite sheet')).toBeVisible();
  const { inviteCode } = await admin.post(`/churches/${church.id}/invite-code`);
  const { bytes } = await receiveFile(page, () => button(page, 'Invite sheet').click());
  expect((await readPdf(context, bytes)).pages[0].text).toContain(`/join/${inviteCode}`);
});

test('at a desk, Lead drops a removed member, and says when it couldn’t be refreshed', async ({
  page,
  world,
}) => {
  const church = await world.church();
  for (const name of ['Ann', 'Ben']) await church.member(name);
  await page.setViewportSize({ width: 1280, height: 800 });
  await openAs(page, church.admin, '/lead');
  for (const name of [/^Church settings/, /Ann/, 'Remove from church', 'Remove'])
    await button(page, name).click();
  await expect(sheet(page)).toBeHidden();
  const json = { error: { code: 'unavailable', message: 'Try again soon.' } };
  await page.route('**/dashboard*', (route) =>
    route.fulfill({ status: 503, headers: { 'pathlamp-api': '1' }, json }),
  );
  await button(page, 'Back').click();
  await expect(button(page, /Ben/)).toBeVisible();
  await expect(button(page, /Ann/)).toBeHidden();
  await expect(text(page, 'This couldn’t be refreshed')).toBeVisible();
});

test('a misspelt certificate is corrected from its holder’s page', async ({ page, world }) => {
  const church = await world.church();
  const ruth = await church.member('Rtuh');
  await finish(ruth, await church.course());
  await ruth.patch('/me', { displayName: 'Ruth' });
  await openAs(page, church.admin, `/lead/members/${ruth.id}`);
  for (const name of ['Correct the name', 'Correct it']) await button(page, name).click();
  await expect(text(page, 'Certificate corrected')).toBeVisible();
  await page.goto(`/certificate/${(await ruth.get('/certificates')).items[0].serial}`);
  await expect(page.getByRole('heading', { name: 'Ruth' })).toBeVisible();
  await expect(text(page, /^The holder’s name was corrected on/)).toBeVisible();
});

test('a marking whose reply is lost is retried for the same lesson', async ({ page, world }) => {
  const { joel, ruth } = await startGroups(world);
  await openAs(page, joel, '/attendance');
  await loseReplies(page, 'PATCH', '/churches/*/attendance');
  await checkbox(page, 'Ruth Adeyemi').click();
  await expect(text(page, 'Saved')).toBeVisible();
  await expect(text(page, /^Lesson 1 of 2/)).toBeVisible();
  expect(await ruth.points()).toBe(10);
});

test('a course that was given to everyone stays theirs, and a due one shows however far along it is', async ({
  page,
  world,
}) => {
  const { church, admin, baptism, ruth, mei, tuesday } = await startGroups(world);
  await openAs(page, admin, `/editor/${baptism.id}`);
  await tab(page, 'Visibility').click();
  await button(page, /^Everyone/).click();
  await page.getByRole('switch', { name: /^Due date/ }).click();
  await expect(button(page, 'Save assignment')).toBeInViewport({ ratio: 1 });
  await button(page, 'Save assignment').click();
  await expect(sheet(page)).toBeHidden();
  await makePathway(church, ['Welcomed', 'Serving', 'Giving', 'Praying', baptism], forGroups(tuesday));
  expect((await mei.get('/home')).assigned).toHaveLength(2);

  await openAs(page, ruth);
  await expect(button(page, /Preparing for Baptism.*Due /).last()).toBeVisible();
});

test('removing a notice or a group’s leader can be undone', async ({ page, world }) => {
  const { church, admin, tuesday } = await startGroups(world);
  await admin.put(`/churches/${church.id}/notice`, { text: 'Lunch on Sunday' });
  await openAs(page, admin, '/notice');
  for (const name of ['Remove notice', 'Undo']) await button(page, name).click();
  await expect(text(page, 'Undone')).toBeVisible();
  expect((await admin.get('/home')).notice.text).toBe('Lunch on Sunday');

  await page.goto(`/groups/${tuesday.id}`);
  for (const name of [/Joel Haddad/, 'Remove from group', 'Undo']) await button(page, name).click();
  await expect(text(page, 'Undone')).toBeVisible();
  expect((await admin.get(`/groups/${tuesday.id}`)).leaders).toMatchObject([{ displayName: 'Joel Haddad' }]);
});
