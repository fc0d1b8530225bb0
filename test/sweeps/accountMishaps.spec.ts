import { ageSessions, isSignedIn, newEmail, openMail, recoveryMail, verifyEmail } from '../support/accounts';
import { button, expect, loseReplies, openAs, test, text } from '../support/browser';
import { field } from '../support/socialBrowser';
import { PASSWORD } from '../support/world';

async function register(page, email = newEmail()) {
  await button(page, 'Create an account').click();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
}

test('signing out offline keeps no usable token, and ends the sign-in on reconnecting', async ({
  page,
  world,
  context,
}) => {
  const ruth = await world.person();
  await openAs(page, ruth, '/profile');
  await button(page, 'Sign out').click();
  await context.setOffline(true);
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(ruth.token);
  expect(await isSignedIn(world, ruth)).toBe(true);

  await context.setOffline(false);
  await expect.poll(() => isSignedIn(world, ruth)).toBe(false);
});

test('the next person to register isn’t led to a deletion, and can leave Onboarding', async ({ page }) => {
  await page.goto('/account/delete');
  const mistyped = newEmail();
  await loseReplies(page, 'POST', '/auth/register');
  await register(page, mistyped);
  await expect(text(page, `Signed in as ${mistyped}`)).toBeVisible();
  await button(page, 'Sign out').click();

  await page.goto('/account/delete');
  await register(page);
  await field(page, 'Your name').fill('Sam Reid');
  await button(page, 'Skip').click();
  await expect(text(page, /No courses yet/)).toBeVisible();
});

test('a link that waited too long is forgotten', async ({ page, world }) => {
  const { email } = await world.person();
  await page.goto('/account/delete');
  await expect(text(page, /that you want to delete/)).toBeVisible();
  await page.clock.setSystemTime(Date.now() + 31 * 60_000);
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(text(page, /No courses yet/)).toBeVisible();
});

test('a deletion whose reply was lost is reported as done, and the device is erased', async ({
  page,
  world,
}) => {
  const ruth = await world.person();
  await openAs(page, ruth, '/account/delete');
  await loseReplies(page, 'DELETE', '/me');
  await page.getByRole('checkbox').click();
  await button(page, 'Delete my account').click();
  await expect(text(page, 'Your account is deleted')).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(ruth.id);
});

test('a recovery whose reply was lost signs in', async ({ page, world }) => {
  const { email } = await world.person();
  await page.goto((await recoveryMail(world, email)).link);
  await loseReplies(page, 'POST', '/auth/recovery');
  await field(page, 'New password').fill('a new and better one');
  await button(page, 'Save and sign in').click();
  await expect(text(page, /No courses yet/)).toBeVisible();
});

test('an email change outlasts a reload at its code, and a lost reply', async ({ page, world }) => {
  const email = newEmail();
  await openAs(page, await verifyEmail(world, await world.person()), '/account/email');
  await field(page, 'New email').fill(email);
  await button(page, 'Send code').click();
  await expect(field(page, 'Code')).toBeVisible();
  await page.reload();
  await loseReplies(page, 'PUT', '/me/email');
  await field(page, 'Code').fill((await openMail(world, email, /Confirm/)).code);
  await button(page, 'Confirm email').click();
  await expect(text(page, 'Your email is changed')).toBeVisible();
});

test('a proof by code whose reply was lost counts on the next try', async ({ page, world }) => {
  const ruth = await verifyEmail(world, await world.person());
  await ageSessions(world, ruth.email);
  await openAs(page, ruth, '/account/password');
  await field(page, 'New password').fill('a new and better one');
  await button(page, 'Save password').click();
  await button(page, 'Email me a code').click();
  await field(page, 'Code').fill((await openMail(world, ruth.email, /./)).code);
  await loseReplies(page, 'POST', '/me/proof');
  await button(page, 'Confirm').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await button(page, 'Confirm').click();
  await expect(text(page, 'Your new password is saved')).toBeVisible();
});

test('a removal that renews the code shows the new one, though its reply was lost', async ({
  page,
  world,
}) => {
  const church = await world.church();
  await church.member();
  await openAs(page, church.admin, '/lead/settings');
  await button(page, /Ruth Adeyemi/).click();
  await button(page, 'Remove from church').click();
  await page.getByRole('switch', { name: /Also renew the invite code/ }).click();
  await loseReplies(page, 'DELETE', '/churches/*/members/*');
  await button(page, 'Remove').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  const { inviteCode } = await church.admin.get(`/churches/${church.id}`);
  expect(inviteCode).not.toBe(church.inviteCode);

  await button(page, 'Remove').click();
  await expect(button(page, /Ruth Adeyemi/)).toBeHidden();
  await expect(text(page, `${inviteCode.slice(0, 4)} ${inviteCode.slice(4)}`)).toBeVisible();
});
