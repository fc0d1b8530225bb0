import { button, consent, expect, openAs, tab, test, text } from '../support/browser';
import { forGroups, makePathway, startGroups } from '../support/groups';
import { completeAndGoOn, figure, fillCredentials, markComplete } from '../support/player';

const sheet = (page) => page.getByRole('dialog');
const checkbox = (page, name) => page.getByRole('checkbox', { name });
const radio = (page, name) => page.getByRole('radio', { name });

test('a leader builds a pathway for one group, and a newcomer on its link sees the first step', async ({
  page,
  world,
}) => {
  const { church, admin, daniel } = await startGroups(world);
  await openAs(page, admin, '/lead');
  await button(page, /^Groups/).click();
  await button(page, 'New group').click();
  await page.getByLabel('Group name').fill('Newcomers');
  await button(page, 'Create group').click();
  await button(page, 'Add people').click();
  await checkbox(page, 'Mei Lin').click();
  await button(page, 'Done').click();
  await button(page, /Mei Lin/).click();
  await page.getByRole('switch', { name: 'Group leader' }).click();
  await button(page, 'Close').click();
  await expect(text(page, '1 person · led by Mei Lin')).toBeVisible();
  await button(page, 'Invite').click();
  const code = (await text(page, /^[A-Z\d]{4} [A-Z\d]{4}$/).innerText()).replace(' ', '');

  await page.goto('/lead');
  await button(page, /^Pathways/).click();
  await button(page, /New pathway/).click();
  await button(page, 'Save').click();
  await expect(text(page, 'Add at least one step.')).toBeVisible();
  await page.getByLabel('Pathway name').fill('First steps');
  for (const course of [/Preparing for Baptism/, /Foundations of Faith/]) {
    await button(page, 'Add a course').click();
    await button(sheet(page), course).click();
  }
  await button(page, /Foundations of Faith/).click();
  await button(page, 'Move up').click();
  await button(page, 'Add a real-life step').click();
  await page.getByLabel('Step name').fill('Baptised');
  await button(page, 'Add step').click();
  await button(page, /^Everyone/).click();
  await radio(page, 'Chosen groups').click();
  await checkbox(page, 'Newcomers').click();
  await button(page, 'Done').click();
  await expect(
    text(page, /^Some people will no longer be asked.*Foundations of Faith and Preparing for Baptism/),
  ).toBeVisible();
  await page.goBack();
  await button(page, /New pathway/).click();
  await button(page, 'Save').click();
  await expect(button(page, /Foundations of Faith.*1 person/)).toBeVisible();

  await page.evaluate(() => localStorage.clear());
  await page.goto(`/join/${code}`);
  await fillCredentials(page, `amara-${church.id}@example.org`);
  await button(page, 'Create account').click();
  await page.getByLabel('Your name').fill('Amara Eze');
  await button(page, 'Continue').click();
  await consent(page, 'Yes').click();
  await button(page, 'Join Riverside Chapel').click();
  await expect(text(page, 'Baptised')).toBeVisible();
  await button(page, /Foundations of Faith.*Next step/).click();
  await button(page, 'Enroll').click();
  await button(page, /Lesson 1/).click();
  await completeAndGoOn(page);
  await markComplete(page).click();
  await button(page, 'Go to the next course').click();
  await expect(page.getByRole('heading', { name: 'Preparing for Baptism' })).toBeVisible();

  await openAs(page, daniel);
  await expect(text(page, 'No courses yet – browse the marketplace')).toBeVisible();
  await expect(text(page, 'When Riverside Chapel has a course for you, it appears here.')).toBeVisible();
  await expect(text(page, /Foundations|First steps/)).toHaveCount(0);

  await openAs(page, admin, '/lead');
  for (const name of [/^Pathways/, /^First steps/, 'Edit pathway', 'Delete pathway', 'Delete'])
    await button(page, name).click();
  await expect(button(page, /^Groups/)).toBeVisible();
  await expect(button(page, /^First steps/)).toHaveCount(0);
});

test('a group leader marks who was there for two lessons, and ticks a real-life step', async ({
  page,
  world,
}) => {
  const { church, foundations, joel, ruth, tuesday } = await startGroups(world);
  await makePathway(church, [foundations, 'Baptised'], forGroups(tuesday));
  await openAs(page, joel, '/lead');
  await button(page, 'Attendance').click();
  await checkbox(page, 'Ruth Adeyemi').click();
  await expect(text(page, 'Saved')).toBeVisible();
  await button(page, /^Lesson 1/).click();
  await radio(page, '2. Lesson 2').click();
  await button(page, 'Add as a second lesson').click();
  await checkbox(page, 'Ruth Adeyemi').click();
  await expect(text(page, 'Saved')).toBeVisible();
  await button(page, 'Done').click();
  await button(page, /^Pathways/).click();
  await expect(button(page, /First steps/)).toBeVisible();
  await expect(button(page, /^(New pathway|Groups|Notice)/)).toHaveCount(0);
  await button(page, /First steps/).click();
  await button(page, /Baptised.*1 person/).click();

  const tick = checkbox(page, 'Ruth Adeyemi');
  await page.route('**/steps/**', (route) => route.abort(), { times: 1 });
  await tick.click();
  await expect(text(page, /can’t be reached/)).toBeVisible();
  await expect(tick).not.toBeChecked();
  await tick.click();
  await button(page, 'Back').click();
  await expect(button(page, /Finished.*1 person/)).toBeVisible();

  await openAs(page, ruth);
  await expect(figure(page, '70 Points')).toBeVisible();
  await expect(text(page, 'Finished')).toBeVisible();
});

test('attendance opens on a group’s first step, and each group has its own ticks', async ({
  page,
  world,
}) => {
  const { church, admin, foundations, baptism, tuesday, friday } = await startGroups(world);
  await makePathway(church, [foundations, baptism], forGroups(tuesday));
  await makePathway(church, [baptism, foundations], forGroups(friday));
  await openAs(page, admin, `/attendance?groupId=${tuesday.id}`);
  await expect(button(page, /1 of 2 · Foundations of Faith/)).toBeVisible();
  await checkbox(page, 'Ruth Adeyemi').click();
  await button(page, 'Showing Tuesday evening').click();
  await radio(page, /Friday youth/).click();
  await expect(button(page, /1 of 2 · Preparing for Baptism/)).toBeVisible();
  await expect(text(page, 'Nobody yet')).toBeVisible();
});

test('a course’s editor shows the due date of its pathway', async ({ page, world }) => {
  const church = await world.church();
  const course = await church.course();
  await makePathway(church, [course], { dueOn: '2090-04-02' });
  await openAs(page, church.admin, `/editor/${course.id}`);
  await tab(page, 'Visibility').click();
  await expect(text(page, '“First steps” is due 2 April 2090')).toBeVisible();
});

test('a church that uses none of this finds one quiet way in, and posts and removes a notice', async ({
  page,
  world,
}) => {
  const church = await world.church();
  await church.admin.enroll(await church.course());
  const notice = 'Baptisms are on Sunday. Bring a towel! '.repeat(7).trim();
  await page.setViewportSize({ width: 320, height: 640 });
  await openAs(page, church.admin, '/lead');
  await button(page, /^More tools/).click();
  await button(page, /^Notice/).click();
  await page.getByLabel('What should everyone know?').fill(notice);
  await church.admin.put(`/churches/${church.id}/notice`, { text: 'No service tonight.' });
  await page.reload();
  await expect(text(page, 'No service tonight.')).toBeVisible();
  await button(page, 'Post notice').click();
  await button(page, 'Keep mine').click();

  await tab(page, 'Home').click();
  await expect(page.getByRole('note')).toContainText(notice);
  await expect(button(page, 'Resume')).toBeInViewport({ ratio: 1 });

  await tab(page, 'Lead').click();
  await button(page, /^Notice/).click();
  await button(page, 'Remove notice').click();
  await tab(page, 'Home').click();
  await expect(button(page, 'Resume')).toBeVisible();
  await expect(page.getByRole('note')).toHaveCount(0);
});

test('a course goes to one group with a due date, and is for nobody once that group is deleted', async ({
  page,
  world,
}) => {
  const { admin, baptism, ruth, daniel, tuesday } = await startGroups(world);
  await openAs(page, admin, `/editor/${baptism.id}`);
  await tab(page, 'Visibility').click();
  await button(page, /^Everyone/).click();
  await radio(page, 'Chosen groups').click();
  await checkbox(page, 'Tuesday evening').click();
  await page.getByRole('switch', { name: /^Due date/ }).click();
  await radio(page, /^21 /).click();
  await button(page, 'Save assignment').click();
  await expect(button(page, /Tuesday evening.*Due 21 /)).toBeVisible();
  expect((await daniel.get('/home')).assigned).toHaveLength(1);

  await openAs(page, ruth);
  await expect(button(page, /Preparing for Baptism.*Due 21 /)).toBeVisible();

  await openAs(page, admin, `/groups/${tuesday.id}`);
  await button(page, 'Rename group').click();
  await page.getByLabel('Group name').fill('Last year');
  await button(page, 'Save').click();
  await button(page, 'Delete group').click();
  await expect(text(page, 'Delete Last year?')).toBeVisible();
  await button(page, 'Delete').click();
  await expect(text(page, 'Friday youth')).toBeVisible();
  expect((await ruth.get('/home')).assigned).toHaveLength(1);
});

test('a pathway’s draft can be saved after one of its groups was deleted', async ({ page, world }) => {
  const { church, admin, tuesday, friday } = await startGroups(world);
  const pathway = await makePathway(church, ['Baptised'], forGroups(tuesday, friday));
  await openAs(page, admin, `/pathways/${pathway.id}/edit`);
  await page.getByLabel('Pathway name').fill('Next steps');
  await admin.delete(`/groups/${friday.id}`);
  await page.reload();
  await expect(button(page, /^Tuesday evening/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Next steps' })).toBeVisible();
});
