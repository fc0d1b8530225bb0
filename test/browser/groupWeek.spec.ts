import { button, expect, openAs, tab, test, text } from '../support/browser';
import { assign, makePathway, startGroups } from '../support/groups';

const checkbox = (page, name) => page.getByRole('checkbox', { name });
const radio = (page, name) => page.getByRole('radio', { name });

test('a group’s leader takes attendance in two taps and one a person, through a lost signal', async ({
  page,
  context,
  world,
}) => {
  const { joel, ruth } = await startGroups(world);
  await openAs(page, joel);
  await tab(page, 'Lead').click();
  await button(page, 'Attendance').click();
  await checkbox(page, 'Ruth Adeyemi').click();
  await expect(text(page, 'Saved')).toBeVisible();
  expect(await ruth.points()).toBe(10);

  await context.setOffline(true);
  await checkbox(page, 'Joel Haddad').click();
  await button(page, 'Add a guest').click();
  await page.getByLabel('Guest’s name').fill('Carmen Ortiz');
  await button(page, 'Mark as present').click();
  await expect(text(page, 'Kept here until you reconnect')).toBeVisible();
  expect(JSON.stringify(await context.storageState({ indexedDB: true }))).not.toContain('Adeyemi');
  await context.setOffline(false);
  await expect(checkbox(page, 'Carmen Ortiz')).toBeChecked();
  await expect(text(page, 'Saved')).toBeVisible();

  await page.reload();
  await expect(text(page, '3 present')).toBeVisible();
  await checkbox(page, 'Ruth Adeyemi').click();
  await expect.poll(ruth.points).toBe(0);
  await button(page, 'Done').click();
  await expect(page.getByRole('row', { name: /Ruth Adeyemi.*Missed/ })).toBeVisible();
  await expect(page.getByRole('row', { name: /Carmen Ortiz.*Came/ })).toBeVisible();
});

test('a pastor hands on a call, ticks a step and assigns a course from a member’s page', async ({
  page,
  world,
}) => {
  const { church, admin, foundations, baptism, joel, ruth } = await startGroups(world);
  await assign(church, baptism, { audience: 'optional' });
  await makePathway(church, ['Baptised', foundations]);
  await openAs(page, admin, `/lead/members/${ruth.id}`);
  await button(page, 'Ask someone to call').click();
  await expect(radio(page, /Joel Haddad/)).toBeChecked();
  await button(page, 'Hand over the call').click();
  await expect(button(page, /Joel Haddad is to call/)).toBeVisible();
  await button(page, /Next: Baptised · step 1 of 2/).click();
  await checkbox(page, /Baptised/).click();
  await expect(text(page, /ticked by Grace Mensah/)).toBeVisible();
  await button(page, 'Assign a course').click();
  await checkbox(page, 'Preparing for Baptism').click();
  await expect(checkbox(page, 'Preparing for Baptism')).toBeChecked();
  expect((await ruth.get('/home')).assigned).toHaveLength(2);

  await openAs(page, joel, '/lead');
  await button(page, '1 call was handed to you').click();
  await expect(checkbox(page, 'Mine')).toBeChecked();
  await button(page, /Ruth Adeyemi.*You are to call/).click();
  for (const name of ['Mark followed up', 'Save', 'Back']) await button(page, name).click();
  await expect(text(page, 'No call has been handed to you')).toBeVisible();
});
