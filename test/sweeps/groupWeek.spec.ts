import { button, expect, openAs, test, text } from '../support/browser';
import { startGroups } from '../support/groups';
import { meetingsAs } from '../support/meetings';
import { figure, markComplete } from '../support/player';

const radio = (page, name) => page.getByRole('radio', { name });

test('what a leader sets for the group shows on a member’s Home, offline too', async ({
  page,
  context,
  world,
}) => {
  const { joel, ruth } = await startGroups(world);
  await openAs(page, joel, '/lead');
  await button(page, /^Choose a course/).click();
  await button(page.getByRole('dialog'), 'Preparing for Baptism').click();
  await button(page, 'Save pace').click();
  await expect(text(page, 'Lesson 1 of 2 · Preparing for Baptism')).toBeVisible();
  await button(page, /^When it meets/).click();
  await radio(page, 'Tue').click();
  await page.getByLabel('Place or other details').fill('At Joel’s');
  await button(page, 'Save').click();
  await button(page, /^Group notice/).click();
  await page.getByLabel('What should everyone know?').fill('Bring soup.');
  await button(page, 'Post notice').click();
  await expect(button(page, /^Group notice.*Bring soup/)).toBeVisible();

  await openAs(page, ruth);
  await expect(page.getByRole('note')).toContainText('Bring soup.');
  await context.route('**/api/**', (route) => route.abort());
  await page.reload();
  for (const words of ['Tuesdays at 19:30 · At Joel’s', 'Led by Joel Haddad', /^This week · Lesson 1 of 2/])
    await expect(text(page, words)).toBeVisible();
});

test('ticks move to the right day and lesson, and the meeting can be deleted', async ({ page, world }) => {
  const { joel, ruth, foundations, tuesday } = await startGroups(world);
  const { sheet } = meetingsAs(joel, tuesday);
  await openAs(page, joel, `/attendance?groupId=${tuesday.id}&day=2025-03-05`);
  await button(page, 'Everyone came').click();
  await expect(text(page, '2 present')).toBeVisible();
  await button(page, /^5.Mar/).click();
  await radio(page, /^4 March/).click();
  await button(page, 'Move these ticks to that day').click();
  await expect(button(page, /^4.Mar/)).toBeVisible();
  await button(page, /^Lesson 1/).click();
  await radio(page, '2. Lesson 2').click();
  await button(page, 'Move these ticks to that lesson').click();
  await expect
    .poll(() => sheet('2025-03-04'))
    .toMatchObject({ meetings: [{ lesson: { id: foundations.lessons[1].id } }] });
  expect([(await sheet('2025-03-05')).meetings, await ruth.points()]).toEqual([[], 10]);

  for (const name of ['Delete meeting', 'Delete']) await button(page, name).click();
  await expect(text(page, 'Nobody yet')).toBeVisible();
  await expect.poll(ruth.points).toBe(0);
});

test('a member’s device follows an undoing, and what they did meanwhile stays theirs', async ({
  page,
  context,
  world,
}) => {
  const { joel, ruth, foundations, tuesday } = await startGroups(world);
  const { mark, remove } = meetingsAs(joel, tuesday);
  const [first, second] = await Promise.all(
    foundations.lessons.map((lesson) => mark(undefined, lesson, ruth)),
  );
  await openAs(page, ruth);
  await expect(figure(page, '70 Points')).toBeVisible();
  const [{ serial }] = (await ruth.get('/certificates')).items;
  const onDevice = async () => JSON.stringify(await context.storageState({ indexedDB: true }));
  await expect.poll(onDevice).toContain(serial);
  await remove(second);
  await page.reload();
  await expect(figure(page, '10 Points')).toBeVisible();
  await expect.poll(onDevice).not.toContain(serial);

  await button(page, /^Resume/).click();
  await expect(markComplete(page)).toBeEnabled();
  await remove(first);
  expect(await ruth.points()).toBe(0);
  await markComplete(page).click();
  await expect.poll(ruth.points).toBe(10);
});
