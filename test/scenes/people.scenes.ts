import { verifyEmail } from '../support/accounts';
import { button, expect, openAs, text } from '../support/browser';
import { makeGroup, makePathway } from '../support/groups';
import { addPerson, inviteByLink } from '../support/people';
import { chooseRoster, OFFICE_LIST, rosterOf } from '../support/roster';
import { scene } from '../support/scenes';
import { startCongregation } from '../support/tracking';

const dialog = (page) => page.getByRole('dialog');

scene('a leader imports the church’s list', async ({ page, world, capture }) => {
  const church = await world.church();
  await Promise.all([church.member('Ruth Adeyemi'), makeGroup(church, 'Tuesday')]);
  await openAs(page, church.admin, '/lead/people');
  await expect(button(page, 'Choose a file')).toBeVisible();
  await capture('people-add');
  await button(page, /Add a person/).click();
  await page.getByLabel('Name', { exact: true }).fill('Ruth Adeyemi');
  await expect(text(page, /You already have someone/)).toBeVisible();
  await capture('people-add-one');
  await button(dialog(page), 'Close').click();

  await button(page, 'Paste rows').click();
  await page.getByLabel('One person on each line').fill('Name,Email\n"Edna Pruitt,\nTom Ashby,');
  await capture('people-paste');
  await button(page, 'Check the list').click();
  await expect(text(page, /quotation mark in row 2/)).toBeVisible();
  await capture('people-import-refused');
  await button(page, 'Choose another list').click();

  await chooseRoster(page, OFFICE_LIST);
  await expect(button(page, /Inés Ibáñez/)).toBeVisible();
  await capture('people-import');
  await button(page, /^Columns/).click();
  await button(dialog(page), /^Medical/).click();
  await capture('people-import-columns');
  await button(page, 'Done').click();
  await button(page, /Inés Ibáñez/).click();
  await capture('people-import-mend');
  await button(page, 'Leave out').click();
  await expect(button(page, /Inés Ibáñez.*Left out/)).toBeAttached();
  await button(page, 'Import 5 people').click();
  await expect(button(page, 'Undo')).toBeVisible();
  await capture('people-imported');
});

scene('a leader looks after people with no account', async ({ page, world, capture }) => {
  const { church, foundations, baptism, daniel, ruth } = await startCongregation(world);
  const group = await makeGroup(church, 'Tuesday', { members: [daniel, ruth] });
  await makePathway(church, [foundations, baptism, 'Baptised']);
  await verifyEmail(world, church.admin);
  const contact = { email: 'edna@example.org', phone: '07700 900301', groupIds: [group.id] };
  const edna = await addPerson(church, 'Edna Pruitt', contact);
  for (const { id } of baptism.lessons)
    await church.admin.post('/attendance', { lessonId: id, memberIds: [edna.id] });
  await rosterOf(church).run(OFFICE_LIST);

  await openAs(page, church.admin, '/lead/members');
  await expect(text(page, '7 people')).toBeVisible();
  await capture('people-members');
  await page.goto('/lead/members?joined=false');
  await button(page, 'Select').click();
  await button(page, 'Select all').click();
  await capture('people-selected');
  await button(page, 'To group').click();
  await capture('people-to-group');
  await button(dialog(page), 'Close').click();
  await button(page, 'Invite').click();
  await button(page, 'Send invitations').click();
  await expect(text(page, '3 invitations are waiting to go out')).toBeVisible();
  await capture('people-invited');

  await page.goto(`/lead/members/${edna.id}`);
  await expect(text(page, /Their link works until/)).toBeVisible();
  await capture('people-record');
  await button(page, /^Invite/).click();
  await capture('people-invite');
  await button(dialog(page), 'Close').click();
  await button(page, /^Merge into a member/).click();
  await button(page, /Daniel Okoro/).click();
  await expect(text(page, 'Has an account')).toBeVisible();
  await capture('people-merge');
});

scene('members are a table at a desk', async ({ page, world, capture }) => {
  const { church } = await startCongregation(world);
  await page.setViewportSize({ width: 1280, height: 800 });
  await openAs(page, church.admin, '/lead/members?order=activity&descending=true');
  await page.getByRole('checkbox', { name: 'Mei Lin' }).click();
  await capture('people-table');
});

scene('someone takes over their record', async ({ page, world, capture }) => {
  const church = await world.church();
  const edna = await verifyEmail(world, await world.person('Edna'));
  const record = await addPerson(church, 'Edna Pruitt', { email: edna.email });
  const { code } = await inviteByLink(church, record);
  await openAs(page, edna, `/join/${code}`);
  await expect(text(page, 'Are you Edna Pruitt?')).toBeVisible();
  await capture('people-claim');

  await church.admin.delete(`${record.path}/invitation`);
  await page.reload();
  await expect(text(page, 'This invitation is no longer open')).toBeVisible();
  await capture('people-claim-gone');

  await edna.post('/churches/join', { code: church.inviteCode });
  await page.goto('/');
  await expect(text(page, 'Are you Edna Pruitt?')).toBeVisible();
  await capture('people-claim-home');
});
