import iconv from 'iconv-lite';
import { newEmail } from '../support/accounts';
import { button, consent, expect, loseReplies, openAs, test, text } from '../support/browser';
import { parseCsv, receiveFile } from '../support/exports';
import { addPerson, inviteByLink } from '../support/people';
import { chooseRoster, FORMULA, OFFICE_LIST } from '../support/roster';
import { addSilentMembers, trackingAs } from '../support/tracking';
import { PASSWORD } from '../support/world';

test('at a desk, a spreadsheet becomes people in their groups, who are sorted, grouped and exported', async ({
  page,
  world,
}) => {
  const church = await world.church();
  await church.member('Ruth Adeyemi');
  await page.setViewportSize({ width: 1280, height: 800 });
  await openAs(page, church.admin, '/lead');
  await button(page, /^Add people/).click();
  await chooseRoster(page, iconv.encode(OFFICE_LIST, 'windows-1252'));
  await page.getByRole('switch', { name: /Leave out possible duplicates/ }).click();
  await button(page, /Inés Ibáñez.*isn’t an email address/).click();
  await page.getByLabel('Email (optional)').fill('ines@example.org');
  await button(page, 'Save').click();
  await loseReplies(page, 'POST', '/churches/*/roster?dryRun=false');
  await button(page, 'Import 5 people').click();
  await expect(text(page, /can’t be reached/)).toBeVisible();
  await button(page, 'Import 5 people').click();
  await expect(text(page, '5 added, 0 updated')).toHaveCount(2);

  await button(page, 'See who hasn’t joined').click();
  const firstRow = page.getByRole('row').nth(1);
  await button(page, 'Name').click();
  await expect(page.getByRole('columnheader', { name: 'Name' })).toHaveAttribute('aria-sort', 'ascending');
  await button(page, 'Name').click();
  await expect(page).toHaveURL(/descending=true/);
  await page.reload();
  await expect(firstRow).toContainText(/Thomas Ashby.*Not joined yet.*Tuesday/);
  for (const name of ['Edna Pruitt', FORMULA]) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Export').click();
  const file = await receiveFile(page, () => button(page, 'Share full records').click());
  expect(parseCsv(file.bytes).map(({ name }) => name)).toEqual([`'${FORMULA}`, 'Edna Pruitt']);

  await button(page, 'To group').click();
  await page.getByRole('radio', { name: /Choir/ }).click();
  await button(page, 'Add 2 people').click();
  await expect(page.getByRole('row', { name: /Edna Pruitt/ })).toContainText('Choir');
});

test('Tab and screen readers meet a long list’s rows as they are drawn, after sorting and scrolling', async ({
  page,
  world,
}) => {
  const church = await world.church();
  const names = Array.from({ length: 90 }, (_, index) => `Sam ${index + 10}`);
  await addSilentMembers(world, church, names, 20);
  await page.setViewportSize({ width: 1280, height: 800 });
  await openAs(page, church.admin, '/lead/members');
  const ticks = page.getByRole('checkbox', { name: /^Sam/ });
  const isInOrder = async () => {
    const tops = await ticks.evaluateAll((all) => all.map((tick) => tick.getBoundingClientRect().top));
    return tops.length > 5 && tops.every((top, turn) => turn === 0 || top > tops[turn - 1]);
  };
  for (const first of ['Sam 10', 'Sam 99']) {
    await button(page, 'Name').click();
    await expect(ticks.first()).toHaveAccessibleName(first);
    expect(await isInOrder()).toBe(true);
  }
  await ticks.nth(2).hover();
  for (const [distance, reached] of [
    [1500, 'Sam 72'],
    [-1500, 'Sam 99'],
  ]) {
    await page.mouse.wheel(0, distance);
    await expect(page.getByRole('checkbox', { name: reached })).toBeAttached();
    await expect.poll(isInOrder).toBe(true);
  }
});

test('a person’s own link leads through signing up to their record', async ({ page, world }) => {
  const church = await world.church();
  const [course, record] = [await church.course(), await addPerson(church)];
  await church.admin.post('/attendance', { lessonId: course.lessons[0].id, memberIds: [record.id] });
  const { url } = await inviteByLink(church, record);

  await openAs(page, await world.person('Her grandson'), url);
  await expect(text(page, /You’re signed in as Her grandson/)).toBeVisible();
  await button(page, 'Use another account').click();
  await page.getByLabel('Email', { exact: true }).fill(newEmail());
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, 'Create account').click();
  await page.getByLabel('Your name').fill('Edna');
  await button(page, 'Continue').click();
  await expect(text(page, 'Are you Edna Pruitt?')).toBeVisible();
  await consent(page, 'No').click();
  await button(page, 'Yes, that’s me').click();
  await expect(button(page, /Resume/)).toBeVisible();
  expect(await trackingAs(church.admin, church).names({ joined: 'any', order: 'name' })).toEqual([
    'Edna',
    'Grace Mensah',
  ]);
});
