import { button, consent, expect, openAs, tab, test, text } from '../support/browser';
import { trackingAs } from '../support/tracking';
import { PASSWORD } from '../support/world';

test('an invite link survives sign-up, names the church, and asks before sharing contact details', async ({
  page,
  world,
}) => {
  const church = await world.church();
  const lead = trackingAs(church.admin, church);
  await church.course();
  await page.goto(`/join/${church.inviteCode}`);
  await page.getByRole('textbox', { name: 'Email' }).fill('invited@example.org');
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await button(page, 'Create account').click();
  await page.getByLabel('Your name').fill('Mei Lin');
  await button(page, 'Continue').click();

  await expect(page.getByRole('heading', { name: 'Riverside Chapel' })).toBeVisible();
  expect(await lead.names()).toEqual(['Grace Mensah']);
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await button(page, 'Join Riverside Chapel').click();
  await expect(text(page, 'Choose Yes or No.')).toBeVisible();
  expect(await lead.names()).toEqual(['Grace Mensah']);
  await consent(page, 'Yes').click();
  await page.getByLabel('Phone number (optional)').fill('ask me');
  await button(page, 'Join Riverside Chapel').click();
  await expect(text(page, /Enter a phone number/)).toBeVisible();
  await page.getByLabel('Phone number (optional)').fill('07700 900123');
  await consent(page, 'No').click();
  await consent(page, 'Yes').click();
  await button(page, 'Join Riverside Chapel').click();
  await expect(button(page, /Foundations of Faith/)).toBeVisible();
  const mei = await world.logIn('invited@example.org');
  expect((await lead.member(mei)).contact).toEqual({ email: mei.email, phone: '07700 900123' });

  await tab(page, 'Profile').click();
  await button(page, /Contact sharing/).click();
  await expect(page.getByLabel('Phone number (optional)')).toHaveValue('07700 900123');
  await expect(consent(page, 'Yes')).toBeChecked();
  await consent(page, 'No').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Contact sharing saved')).toBeVisible();
  expect((await lead.member(mei)).contact).toBeNull();
});

test('one account leads in one church and learns in another, and can leave it', async ({ page, world }) => {
  const [riverside, hillside] = [await world.church(), await world.church('Hillside Fellowship')];
  await hillside.course({ title: 'Faith at Home' });
  await openAs(page, riverside.admin, '/profile');
  await button(page, 'Join or create a church').click();
  await page.getByLabel('Invite code').fill(hillside.inviteCode.toLowerCase());
  await consent(page, 'Yes').click();
  await button(page, 'Continue').click();
  await expect(page.getByRole('radio', { name: /Hillside/ })).toBeChecked();
  await expect(tab(page, 'Lead')).toBeHidden();
  expect((await trackingAs(hillside.admin, hillside).member(riverside.admin)).contact).not.toBeNull();

  await tab(page, 'Home').click();
  await expect(button(page, /Faith at Home/)).toBeVisible();
  await button(page, /Switch church/).click();
  await page.getByRole('radio', { name: /Riverside/ }).click();
  await expect(button(page, /Faith at Home/)).toBeHidden();
  await tab(page, 'Lead').click();
  await button(page, /Switch church/).click();
  await page.getByRole('radio', { name: /Hillside/ }).click();
  await expect(button(page, /Faith at Home/)).toBeVisible();

  await tab(page, 'Profile').click();
  await button(page, 'Leave Hillside Fellowship').click();
  await button(page, 'Leave church').click();
  await expect(text(page, 'You left Hillside Fellowship')).toBeVisible();
  await expect(tab(page, 'Lead')).toBeVisible();
});

test('an admin renames the church, renews its code, changes roles, removes someone and lets them back in', async ({
  page,
  world,
}) => {
  const church = await world.church();
  const ruth = await church.member();
  await page.setViewportSize({ width: 820, height: 1180 });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openAs(page, church.admin, '/lead/settings');
  await button(page, 'Change name and city').click();
  await page.getByLabel('Church name').fill('New Life');
  await button(page, 'Save').click();
  await expect(page.getByRole('img', { name: 'QR code to join New Life' }).locator('svg')).toBeVisible();

  await button(page, 'Regenerate code').click();
  await button(page, 'Regenerate').click();
  await expect(text(page, 'The new code is ready')).toBeVisible();
  await button(page, 'Copy code').click();
  await expect(text(page, 'Copied')).toBeVisible();
  const code = await page.evaluate(() => navigator.clipboard.readText());
  expect(code).not.toBe(church.inviteCode);

  async function makeLeader(name) {
    await button(page, name).click();
    await page.getByRole('radio', { name: /^Leader Also/ }).click();
    await button(page, 'Save role').click();
  }
  await makeLeader(/Grace Mensah/);
  await expect(text(page, /New Life needs an admin/)).toBeVisible();
  await button(page, 'Close').click();
  await makeLeader(/Ruth Adeyemi/);
  await button(page, /Ruth Adeyemi.*Leader/).click();
  await button(page, 'Remove from church').click();
  await button(page, 'Remove').click();
  await expect(button(page, /Ruth Adeyemi/)).toBeHidden();

  await button(page, /Removed members/).click();
  await button(page, 'Let back in: Ruth Adeyemi').click();
  await expect(text(page, 'Nobody has been removed')).toBeVisible();
  expect(await ruth.post('/churches/join', { code })).toMatchObject({
    churchName: 'New Life',
    role: 'disciple',
  });
});
