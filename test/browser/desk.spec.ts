import { button, expect, openAs, tab, test, text } from '../support/browser';
import { makePathway, startGroups } from '../support/groups';
import { startCongregation } from '../support/tracking';

test.use({ viewport: { width: 1280, height: 800 } });

const expectMarked = (page, name) => expect(page.getByRole('tab', { selected: true })).toHaveText(name);

test('a new church starts on Lead, where three steps tick themselves off', async ({ page, world }) => {
  const grace = await world.person('Grace Mensah');
  await openAs(page, grace, '/profile');
  await button(page, /^Join or create/).click();
  await page.getByRole('radio', { name: /Create a church/ }).click();
  await page.getByLabel('Church name').fill('Harbour Chapel');
  await button(page, 'Continue').click();
  await expectMarked(page, 'Lead');
  await expect(text(page, 'Nobody else has started yet')).toBeVisible();
  await expect(button(page, /Grace Mensah|followed up|marketplace|Export/)).toHaveCount(0);

  for (const name of [/^Add your people/, 'Add a person']) await button(page, name).click();
  await page.getByLabel('Name', { exact: true }).fill('Edna Pruitt');
  await button(page, 'Add').click();
  await tab(page, 'Lead').click();
  await expect(button(page, /^Add your people.*Done/)).toBeVisible();
  await expect(text(page, 'On track')).toBeHidden();

  await button(page, /^Add a course/).click();
  await page.getByLabel('Title').fill('Learning to Pray');
  await button(page, 'Create').click();
  await expect(button(page, 'Add lesson')).toBeVisible();
  await tab(page, 'Lead').click();
  await expect(button(page, /^Add a course.*“Learning to Pray” is a draft/)).toBeVisible();

  const { churchId } = (await grace.get('/me')).memberships[0];
  await world.course(grace, { churchId, visibility: 'church' });
  await page.reload();
  await expect(button(page, /^Add a course.*Done/)).toBeVisible();
  await button(page, /^Invite people.*Share a link/).click();
  await expect(button(page, 'Invite everyone by email')).toBeVisible();
  await button(page, 'See who hasn’t joined').click();
  await expect(text(page, /has joined with the church’s code, open them/)).toBeVisible();
  await tab(page, 'Lead').click();

  const { inviteCode: code } = await grace.get(`/churches/${churchId}`);
  await (await world.person('Ruth Adeyemi')).post('/churches/join', { code });
  await page.reload();
  await expect(button(page, /Ruth Adeyemi/)).toBeVisible();
  await expect(text(page, 'First steps')).toBeHidden();
});

test('Lead opens with the people to call and the courses in view, and reads nothing for a closed tool', async ({
  page,
  world,
}) => {
  const { church } = await startCongregation(world);
  const read = new Set();
  page.on('request', (request) => read.add(/\/api\/churches\/[^/]+\/([^?]+)/.exec(request.url())?.[1]));
  await openAs(page, church.admin, '/lead');
  for (const name of [/Daniel Okoro/, /Hannah Kim/, /^Foundations of Faith/, /^Preparing for Baptism/])
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  await expect(button(page, /^(Groups|Pathways|Attendance|Notice|Full records)/)).toHaveCount(0);
  await page.waitForLoadState('networkidle');
  expect([...read].filter(Boolean).sort()).toEqual([
    'activity',
    'dashboard',
    'groups',
    'member-counts',
    'members',
  ]);

  await button(page, 'All 6').click();
  await expect(page.getByRole('columnheader', { name: 'Name' })).toBeVisible();
  await expect(page.getByRole('columnheader', { name: /Group|step/i })).toHaveCount(0);
  await expect(page.getByRole('checkbox', { name: 'Mine' })).toBeHidden();
});

test('the rail stays on every screen but a lesson, and marks the tab that led there', async ({
  page,
  world,
}) => {
  const { admin, foundations, tuesday } = await startGroups(world);
  await admin.enroll(foundations);
  await openAs(page, admin, '/lead');
  await button(page, 'Showing Whole church').click();
  await page.getByRole('radio', { name: /Tuesday/ }).click();
  await button(page, /^Foundations of Faith/).click();
  await button(page, 'Edit course').click();
  await expectMarked(page, 'Lead');
  await tab(page, 'Lead').click();
  await expect(button(page, 'Showing Tuesday evening')).toBeVisible();
  await expect(page).toHaveURL(/\/lead\?churchId=[^&]+&groupId=[^&]+$/);

  await button(page, /Ruth Adeyemi/).click();
  await tab(page, 'Profile').click();
  await expect(page).toHaveURL(/\/profile$/);
  await page.goBack();
  await expect(page).toHaveURL(/\/lead\?churchId=[^&]+&groupId=[^&]+$/);
  await expectMarked(page, 'Lead');
  await page.goForward();
  await expectMarked(page, 'Profile');

  for (const [address, marked] of [
    [`/groups/${tuesday.id}`, 'Lead'],
    ['/account', 'Profile'],
    [`/course/${foundations.id}`, 'Home'],
  ]) {
    await page.goto(address);
    await expectMarked(page, marked);
  }
  await page.keyboard.press('Tab');
  await expect(page.locator(':focus')).toHaveRole('tab');
  await button(page, 'Resume').click();
  await expect(button(page, 'Mark complete')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await page.goBack();
  await tab(page, 'Marketplace').click();
  await expect(page).toHaveURL(/\/marketplace$/);
});

test('the rail asks before it leaves work that would be lost', async ({ page, world }) => {
  const church = await world.church();
  await openAs(page, church.admin, '/lead');
  for (const name of [/^Add your people/, /^Paste/]) await button(page, name).click();
  await page.getByRole('dialog').getByRole('textbox').fill('Name\tEmail\nEdna Pruitt\tnot an address');
  await button(page, /^Check/).click();
  await button(page, /Edna Pruitt/).click();
  await page.getByLabel('Email (optional)').fill('edna@example.org');
  await button(page, 'Save').click();

  await tab(page, 'Home').click();
  await button(page.getByRole('dialog'), 'Cancel').click();
  await expect(button(page, 'Import 1 person')).toBeVisible();
  await tab(page, 'Home').click();
  await button(page.getByRole('dialog'), /^Leave/).click();
  await expect(page).toHaveURL(/\/$/);
  await expectMarked(page, 'Home');
});

test('a pathway’s people stand beside its steps, and turning a tablet keeps an open sheet', async ({
  page,
  world,
}) => {
  const { church, admin, foundations } = await startGroups(world);
  const pathway = await makePathway(church, ['Welcomed', foundations]);
  await openAs(page, admin, `/pathways/${pathway.id}`);
  await page.getByRole('checkbox', { name: 'Mei Lin' }).click();
  await button(page, /^Foundations of Faith.*1 person/).click();
  await page.reload();
  await expect(button(page, /^Mei Lin/)).toBeVisible();

  await page.goto('/lead/settings');
  await button(page, 'Change name and city').click();
  await page.getByLabel('Church name').fill('New Life');
  await page.setViewportSize({ width: 700, height: 1024 });
  await expect(page.getByRole('tablist', { includeHidden: true })).toHaveCount(0);
  await button(page, 'Save').click();
  await expect(text(page, 'New Life')).toBeVisible();
});

test('a church with one leader and no group is offered nobody to ask and no group to choose', async ({
  page,
  world,
}) => {
  const church = await world.church();
  const [ruth, joel, course] = [await church.member(), await church.member(), await church.course()];
  await openAs(page, church.admin, `/editor/${course.id}`);
  await button(page, /^Everyone/).click();
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([/^Everyone/, /^Optional/]);

  const asked = page.waitForResponse(/takers/);
  await page.goto(`/lead/members?churchId=${church.id}&member=${ruth.id}`);
  await asked;
  await expect(button(page, 'Share progress report')).toBeAttached();
  await expect(button(page, 'Ask someone to call')).toBeHidden();
  await church.admin.patch(`/churches/${church.id}/members/${joel.id}`, { role: 'leader' });
  await page.reload();
  await expect(button(page, 'Ask someone to call')).toBeVisible();
});

test('turning a tablet keeps a note that is being written beside the members', async ({ page, world }) => {
  const { church } = await startCongregation(world);
  await openAs(page, church.admin, '/lead/members');
  await button(page, 'Mark followed up').click();
  await page.getByLabel('Note (optional)').fill('Back on day shifts.');
  await page.setViewportSize({ width: 700, height: 1024 });
  await expect(page.getByRole('tablist', { includeHidden: true })).toHaveCount(0);
  await expect(page.getByLabel('Note (optional)')).toHaveValue('Back on day shifts.');
  await button(page, 'Save').click();
  await expect(button(page, /Daniel Okoro.*followed up today/)).toBeVisible();
});
