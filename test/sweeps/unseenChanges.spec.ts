import { button, expect, loseReplies, openAs, test, text } from '../support/browser';
import { startGroups } from '../support/groups';
import { addPerson } from '../support/people';
import { answer, startAnswering } from '../support/questions';

const field = (page, name) => page.getByRole('dialog').getByRole('textbox', { name });

async function startCorrecting(page, world) {
  const church = await world.church();
  const { id, path } = await addPerson(church, 'Edna');
  await openAs(page, church.admin, `/lead/members/${id}`);
  await button(page, 'Correct their details').click();
  return { church, id, path };
}

test('another leader’s name for a group is shown before it is replaced', async ({ page, world }) => {
  const { admin, tuesday } = await startGroups(world);
  const path = `/groups/${tuesday.id}`;
  await openAs(page, admin, path);
  await button(page, 'Rename group').click();
  await field(page, /name/i).fill('Tuesday at Joel’s');
  await admin.patch(path, { name: 'Wednesday evening' });
  await button(page, 'Save').click();
  await expect(text(page, /^It is now “Wednesday evening”/)).toBeVisible();
  expect((await admin.get(path)).name).toBe('Wednesday evening');

  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Tuesday at Joel’s' })).toBeVisible();
});

test('another leader’s correction is shown before it is replaced, and the rest of it stands', async ({
  page,
  world,
}) => {
  const { church, id, path } = await startCorrecting(page, world);
  await field(page, 'Name').fill('Edna Pruitt');
  await church.admin.patch(path, { displayName: 'Edna Prewitt', phone: '202 555 0103' });
  await button(page, 'Save').click();
  await expect(text(page, /^It is now “Edna Prewitt/)).toBeVisible();
  await expect(field(page, /phone/i)).toHaveValue('202 555 0103');

  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await church.admin.get(`/churches/${church.id}/members/${id}`)).toMatchObject({
    displayName: 'Edna Pruitt',
    contact: { phone: '202 555 0103' },
  });
});

test('a correction warns neither of its own lost save nor of a field that it leaves alone', async ({
  page,
  world,
}) => {
  const { church, id, path } = await startCorrecting(page, world);
  await field(page, /email/i).fill('Edna@Example.org');
  await church.admin.patch(path, { displayName: 'Edna Pruitt' });
  await loseReplies(page, 'PATCH', path);
  await button(page, 'Save').click();
  await expect(field(page, 'Name')).toHaveValue('Edna Pruitt');
  await field(page, /phone/i).fill('202 555 0103');
  await expect(text(page, /^It is now/)).toHaveCount(0);

  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await church.admin.get(`/churches/${church.id}/members/${id}`)).toMatchObject({
    displayName: 'Edna Pruitt',
    contact: { email: 'edna@example.org', phone: '202 555 0103' },
  });
});

test('another admin’s time zone is shown before it is replaced', async ({ page, world }) => {
  const { id, admin } = await world.church();
  await admin.patch(`/churches/${id}`, { timeZone: 'Europe/London' });
  await openAs(page, admin, '/lead/settings');
  await button(page, /^Time zone/).click();
  await admin.patch(`/churches/${id}`, { timeZone: 'America/Lima' });
  await button(page, /^Use London/).click();
  await expect(text(page, /^It is now “Lima/)).toBeVisible();
  await button(page, /^Use London/).click();
  await expect.poll(async () => (await admin.get(`/churches/${id}`)).timeZone).toBe('Europe/London');
});

test('My notes shows what another device added before it deletes an answer', async ({ page, world }) => {
  const { ruth, lesson } = await startAnswering(world);
  await answer(ruth, lesson, 'At camp');
  await openAs(page, ruth, '/notes');
  await button(page, /^Delete/).click();
  await answer(ruth, lesson, 'At camp, in 1998');
  const confirm = () => button(page.getByRole('dialog'), /^Delete/).click();
  await confirm();
  await expect(text(page, /changed on another device/)).toBeVisible();
  await expect(text(page, 'At camp, in 1998')).toBeVisible();

  await button(page, /^Delete/).click();
  await confirm();
  await expect.poll(async () => (await ruth.get('/me/answers')).items).toEqual([]);
});
