import { button, expect, openAs, tab, test, text } from '../support/browser';
import { addSilentMembers, startCongregation } from '../support/tracking';

const checkbox = (page, name) => page.getByRole('checkbox', { name });

test('Acceptance check 8: Idle members', async ({ page, world }) => {
  const { church, lead, jose } = await startCongregation(world);
  await openAs(page, church.admin, '/lead');
  await expect(button(page, /Ruth Adeyemi/)).toBeVisible();
  await checkbox(page, '3 Idle').click();
  await expect(button(page, /Ruth Adeyemi/)).toBeHidden();
  await expect(button(page, /Mei Lin/)).toContainText('Not started');
  await button(page, /José Álvarez.*not contacted/).click();
  await expect(text(page, /Stopped at lesson 3, Learning to pray/)).toBeVisible();

  const note = page.getByLabel('Note (optional)');
  await button(page, 'Mark followed up').click();
  await note.fill('New baby at home. <3');
  await page.getByRole('radio', { name: 'Pick a day' }).click();
  const day = page.getByRole('radio', { name: /^\d/, checked: false, disabled: false }).last();
  const checkAgainOn = new Date(`${await day.getAttribute('aria-label')} UTC`).toISOString().slice(0, 10);
  await day.click();

  await test.step('neither a lost reply nor closing the sheet loses the note, and trying again saves it once', async () => {
    await page.route('**/api/followups/batch', (route) => route.fetch().then(() => route.abort()), {
      times: 1,
    });
    await button(page, 'Save').click();
    await expect(text(page, /can’t be reached/)).toBeVisible();
    await page.keyboard.press('Escape');
    await button(page, 'Mark followed up').click();
    await expect(note).toHaveValue('New baby at home. <3');
    await button(page, 'Save').click();
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  await expect(text(page, 'No activity since')).toBeVisible();
  await expect(text(page, 'New baby at home. <3')).toBeVisible();
  expect((await lead.member(jose)).followUps).toMatchObject([{ note: 'New baby at home. <3', checkAgainOn }]);
  await button(page, 'Back').click();
  await expect(button(page, /José Álvarez.*Idle.*followed up today/)).toBeVisible();
  const stored = JSON.stringify(await page.context().storageState({ indexedDB: true }));
  expect(stored).toContain('Grace Mensah');
  expect(stored).not.toMatch(/New baby|Álvarez/);
});

test('a leader records a follow-up for the member who most needs one in four taps', async ({
  page,
  world,
}) => {
  const { church, lead, daniel } = await startCongregation(world);
  await openAs(page, church.admin);
  await tab(page, 'Lead').click();
  const first = button(page, /\D (Idle|On track|Done) /).first();
  await expect(first).toBeInViewport({ ratio: 1 });
  await first.click();
  await button(page, 'Mark followed up').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Follow-up saved')).toBeVisible();
  expect(await lead.member(daniel)).toMatchObject({ due: null, followUps: [{ note: '' }, {}] });
});

test('at a desk, a bar opens its people beside their detail, and several are marked at once', async ({
  page,
  world,
}) => {
  const { church, lead } = await startCongregation(world);
  await page.setViewportSize({ width: 1280, height: 800 });
  await openAs(page, church.admin, '/lead');
  await button(page, /Foundations of Faith.*4 enrolled · 2 active · 1\scompleted/).click();
  await button(page, /3\. Learning to pray.*2 stalled/).click();
  await expect(text(page, '2 people')).toBeVisible();
  await page.reload();
  await expect(button(page, 'At lesson 3 · Foundations of Faith')).toBeVisible();
  await button(page, /José Álvarez/).click();
  await expect(page.getByRole('heading', { name: 'José Álvarez' })).toBeVisible();

  await checkbox(page, 'Not yet followed up').click();
  await button(page, 'Select').click();
  await button(page, 'Select all').click();
  await button(page, 'Mark 2 followed up').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Nobody here is waiting for a follow-up')).toBeVisible();
  expect(await lead.names({ followUp: 'due' })).toEqual(['Mei Lin']);

  await button(page, 'Show everyone').click();
  await button(page, /José Álvarez/).click();
  await button(page, 'Delete follow-up').click();
  await button(page, 'Delete').click();
  await expect(button(page, /José Álvarez.*not contacted/)).toBeVisible();
  await expect(text(page, '6 people')).toBeVisible();
  await page.getByRole('searchbox').pressSequentially('kim HANN');
  await expect(text(page, '1 person')).toBeVisible();
  await expect(button(page, /Hannah Kim/)).toBeVisible();
});

test('a long member list loads as it scrolls and keeps few rows mounted', async ({ page, world }) => {
  const church = await world.church();
  await addSilentMembers(world, church, Array(200).fill('Sam Reid'), 20);
  await openAs(page, church.admin, '/lead/members');
  await button(page, /Sam Reid/)
    .first()
    .hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(text(page, 'Grace Mensah')).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [50] });
  expect(await page.getByText('Sam Reid').count()).toBeLessThan(60);
});
