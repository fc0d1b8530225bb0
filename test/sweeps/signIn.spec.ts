import { readFile } from 'node:fs/promises';
import { ageSessions, isSignedIn, newEmail, openMail, otherThan, recoveryMail } from '../support/accounts';
import { button, expect, openAs, tab, test as base, text } from '../support/browser';
import { continueWith, field, withProviders } from '../support/socialBrowser';
import { PASSWORD } from '../support/world';

const test = base.extend(withProviders());
const NEW_PASSWORD = 'a lamp to my feet';

test('a first social sign-in leads to Onboarding, and that account is deleted with no password', async ({
  page,
  world,
}) => {
  const email = newEmail();
  await page.goto('/');
  await continueWith(page, 'Google');
  await expect(button(page, 'Continue with Google')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);

  await continueWith(page, 'Google', email);
  await expect(page).toHaveURL('/onboarding');
  await field(page, 'Your name').fill('Naomi Park');
  await button(page, 'Skip').click();
  await tab(page, 'Profile').click();
  await expect(text(page, email)).toBeVisible();
  await expect(text(page, 'Confirm your email')).toHaveCount(0);

  await button(page, /^Account/).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, /Download my data/).click(),
  ]);
  const { account } = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(account).toMatchObject({ email, displayName: 'Naomi Park' });

  await ageSessions(world, email);
  await button(page, 'Delete my account').click();
  await page.getByRole('checkbox', { name: /I understand/ }).click();
  await button(page, 'Delete my account').click();
  await continueWith(page, 'Google', newEmail());
  await expect(text(page, /isn’t the Google account/)).toBeVisible();
  await continueWith(page, 'Google', email);
  await expect(text(page, 'Your account is deleted')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(text(page, /want to delete/)).toHaveCount(0);
  expect(await world.sql('SELECT FROM users WHERE id = $1', [account.id])).toEqual([]);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(account.id);
});

test('a forgotten password is reset with the code from a mail received over SMTP, or with its link', async ({
  page,
  world,
}) => {
  const church = await world.church();
  const [ruth, course] = [await church.member(), await church.course()];
  await ruth.enroll(course);
  await ruth.complete(course.lessons[0]);

  await page.goto(`/course/${course.id}`);
  await field(page, 'Email').fill(ruth.email.toUpperCase());
  await button(page, 'Forgot password?').click();
  await button(page, 'Send code').click();
  const { code } = await openMail(world, ruth.email, /Reset/);
  await expect(field(page, 'Code')).toHaveAttribute('autocomplete', 'one-time-code');
  await expect(field(page, 'New password')).toHaveAttribute('autocomplete', 'new-password');
  await field(page, 'Code').fill(otherThan(code));
  await field(page, 'New password').fill(NEW_PASSWORD);
  await button(page, 'Save and sign in').click();
  await expect(text(page, /That code is wrong/)).toBeVisible();
  await field(page, 'Code').fill(` ${code.slice(0, 3)} ${code.slice(3)}`);
  await button(page, 'Save and sign in').click();
  await expect(text(page, '1 of 2 · 50%')).toBeVisible();
  expect(await isSignedIn(world, ruth)).toBe(false);
  await world.logIn(ruth.email, NEW_PASSWORD);

  const tagged = `ruth+${ruth.email}`;
  await world.sql('UPDATE users SET email = $2 WHERE id = $1', [ruth.id, tagged]);
  await page.goto((await recoveryMail(world, tagged)).link);
  await field(page, 'New password').fill(PASSWORD);
  await field(page, 'New password').press('Enter');
  await expect(button(page, /^Resume/)).toBeVisible();
  await world.logIn(tagged, PASSWORD);
});

test('an unverified account is joined to Apple once its owner enters an emailed code', async ({
  page,
  world,
}) => {
  const ruth = await world.person();
  await page.goto('/');
  await continueWith(page, 'Apple', ruth.email);
  await button(page, 'Email me a code').click();
  await field(page, 'Code').fill((await openMail(world, ruth.email, /Finish signing in/)).code);
  await button(page, 'Confirm').click();
  await button(page, 'Not now').click();
  await tab(page, 'Profile').click();
  await expect(text(page, 'Ruth Adeyemi')).toBeVisible();
});

test('a member registers, verifies, and changes their name, appearance, email and password', async ({
  page,
  world,
}) => {
  const [email, nextEmail] = [newEmail(), newEmail()];
  await page.goto('/');
  await button(page, 'Create an account').click();
  await field(page, 'Email').fill(email);
  await page.getByRole('link', { name: 'Privacy' }).click();
  await expect(text(page, 'hello@pathlamp.example')).toBeVisible();
  await button(page, 'Back').click();
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await field(page, 'Your name').fill('Ruth');
  await button(page, 'Skip').click();
  await tab(page, 'Profile').click();
  await button(page, 'Confirm now').click();
  await field(page, 'Code').fill((await openMail(world, email, /Confirm your email/)).code);
  await button(page, 'Confirm email').click();
  await expect(text(page, 'Confirm your email')).toHaveCount(0);

  const tablet = await world.logIn(email);
  await button(page, /^Account/).click();
  await button(page, /^Name/).click();
  await field(page, 'Your name').fill('Ruth Okoro');
  await button(page, 'Save').click();
  await expect(button(page, /^Name.*Ruth Okoro/)).toBeVisible();
  await button(page, /Sign out other devices/).click();
  await button(page, 'Sign them out').click();
  await expect(text(page, 'No other devices')).toBeVisible();
  expect(await isSignedIn(world, tablet)).toBe(false);
  await page.getByRole('radio', { name: 'Dark' }).click();

  await button(page, /^Email/).click();
  await field(page, 'New email').fill(nextEmail);
  await button(page, 'Send code').click();
  await field(page, 'Code').fill((await openMail(world, nextEmail, /Confirm your email/)).code);
  await button(page, 'Confirm email').click();
  await expect(text(page, nextEmail)).toBeVisible();

  await ageSessions(world, nextEmail);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Account' })).toHaveCSS('color', 'rgb(241, 245, 249)');
  await button(page, 'Change password').click();
  await field(page, 'New password').fill(NEW_PASSWORD);
  await button(page, 'Save password').click();
  await field(page, 'Your Pathlamp password').fill('not it');
  await button(page, 'Confirm').click();
  await expect(text(page, 'That password isn’t right.')).toBeVisible();
  await field(page, 'Your Pathlamp password').fill(PASSWORD);
  await button(page, 'Confirm').click();
  await expect(text(page, 'Your new password is saved')).toBeVisible();
  await world.logIn(nextEmail, NEW_PASSWORD);
});

test('a last admin is told to hand over first, and is taken to where that is done', async ({
  page,
  world,
}) => {
  const church = await world.church();
  await church.member();
  await openAs(page, church.admin, '/account/delete');
  await expect(text(page, 'Hand over Riverside Chapel first')).toBeVisible();
  await page.getByRole('checkbox', { name: /I understand/ }).click();
  await button(page, 'Delete my account').click();
  await expect(text(page, /Riverside Chapel needs an admin/)).toBeVisible();
  await button(page, 'Choose an admin').click();
  await expect(text(page, 'Ruth Adeyemi')).toBeVisible();
});
