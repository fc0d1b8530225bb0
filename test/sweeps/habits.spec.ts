import { button, expect, openAs, test, text } from '../support/browser';
import { markComplete, signOut } from '../support/player';

test('a course just enrolled in is on Home offline, and can be reviewed once finished', async ({
  page,
  context,
  world,
}) => {
  const church = await world.church();
  const course = await church.course({ title: 'Rest and Work', lessons: 1 });
  await openAs(page, await church.member());
  await text(page, 'Rest and Work').click();
  await button(page, 'Enroll').click();
  await expect(button(page, 'Resume')).toBeVisible();
  await context.setOffline(true);
  await page.goBack();
  await expect(text(page, 'Continue learning')).toBeVisible();

  await context.setOffline(false);
  await button(page, /^Resume/).click();
  await markComplete(page).click();
  await button(page, 'Go to Home').click();
  await text(page, 'Review the lessons').click();
  await expect(button(page, 'Review')).toBeVisible();

  await church.admin.post(`/courses/${course.id}/lessons`, { title: 'Sabbath', bodyHtml: '<p>Rest.</p>' });
  await page.goto('/');
  await expect(button(page, /Rest and Work.*1 new lesson/)).toBeVisible();
});

test('signing out reaches the browser’s other tabs', async ({ page, context, world }) => {
  await openAs(page, await world.person());
  const other = await context.newPage();
  await other.goto('/profile');
  await expect(button(other, 'Sign out')).toBeVisible();
  await signOut(page);
  await expect(button(other, 'Sign in')).toBeVisible();
});

test('a double tap opens a sheet without answering it', async ({ page, world }) => {
  const church = await world.church();
  const member = await church.member();
  await openAs(page, church.admin, `/lead/members/${member.id}`);
  await button(page, 'Mark followed up').dblclick({ delay: 40 });
  await button(page.getByRole('dialog'), 'Close').click();
  expect((await church.admin.get(`/churches/${church.id}/members/${member.id}`)).followUps).toEqual([]);
});

test('at a desk, a search opens the person that it finds', async ({ page, world }) => {
  const church = await world.church();
  await page.setViewportSize({ width: 1280, height: 800 });
  const names = ['Zelda Quist', 'Yusuf Oram'];
  for (const displayName of names) await (await church.member()).patch('/me', { displayName });
  await openAs(page, church.admin, '/lead/members');
  for (const name of names) {
    await page.getByLabel('Search by name').fill(name);
    await expect(text(page, name)).toHaveCount(2);
  }
});

test('an unsent note outlasts turning a tablet', async ({ page, world }) => {
  const [wide, narrow] = [
    { width: 1024, height: 700 },
    { width: 700, height: 1024 },
  ];
  await page.setViewportSize(wide);
  const church = await world.church();
  const daniel = await church.member('Daniel Okoro');
  await world.sql(`UPDATE memberships SET joined_at = now() - interval '20 days' WHERE user_id = $1`, [
    daniel.id,
  ]);
  await openAs(page, church.admin, '/lead/members');
  await button(page, 'Mark followed up').click();
  await page.getByLabel('Note (optional)').fill('Coffee on Thursday');
  await page.setViewportSize(narrow);
  await expect(page.getByLabel('Note (optional)')).toHaveValue('Coffee on Thursday');
  await page.setViewportSize(wide);
  await expect(page.getByLabel('Note (optional)')).toHaveValue('Coffee on Thursday');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Mark followed up').click();
  await expect(page.getByLabel('Note (optional)')).toHaveValue('');
});
